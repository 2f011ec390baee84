import { createErrorLogger } from '~/utils/diagnostics';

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
    async getDatabase(playlistId) {
      const database = databases.get(playlistId) ?? openPlaylistDatabase(playlistId);
      databases.set(playlistId, database);
      try {
        return await database;
      } catch (error) {
        if (databases.get(playlistId) === database) databases.delete(playlistId);
        throw error;
      }
    },
    async closeDatabase(playlistId) {
      const pendingDatabase = databases.get(playlistId);
      databases.delete(playlistId);
      const database = await pendingDatabase?.catch(createErrorLogger('openPlaylistDatabase'));
      await database?.close();
    },
  };
}
