import type { Database } from './database';

export type DatabasePool = {
  /** Returns the playlist's open database, and opens it on first use. */
  getDatabase(playlistId: string): Promise<Database>;
  /** The next `getDatabase` call opens the file that the playlist's row names by then. */
  closeDatabase(playlistId: string): Promise<void>;
};

export function createDatabasePool(
  openPlaylistDatabase: (playlistId: string) => Promise<Database>
): DatabasePool {
  const databases = new Map<string, Promise<Database>>();

  return {
    getDatabase(playlistId) {
      const cachedDatabase = databases.get(playlistId);
      if (cachedDatabase) return cachedDatabase;

      const database = openPlaylistDatabase(playlistId);
      databases.set(playlistId, database);
      database.catch(() => {
        if (databases.get(playlistId) === database) databases.delete(playlistId);
      });
      return database;
    },
    async closeDatabase(playlistId) {
      const pendingDatabase = databases.get(playlistId);
      databases.delete(playlistId);
      const database = await pendingDatabase?.catch(() => undefined);
      await database?.close();
    },
  };
}
