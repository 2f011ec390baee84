import { escapePlaceholder, PASSWORD_PLACEHOLDER } from '~/iptv/credentials';
import type { FileLocation } from '~/services/files';
import type { SqlService } from '~/services/sql';

import type { Playlist } from '../user/playlists';
import { getProviderOrigin } from '../user/playlistSecrets';

const VERSION_1_MIGRATION_COUNT = 2;

/** The columns of version 1.0 whose text can reach a request. */
const COLUMNS_BY_TABLE = {
  items: ['stream_url', 'image_url', 'stream_options'],
  episodes: ['stream_url', 'image_url', 'stream_options'],
  guide_sources: ['url'],
  provider_details: ['details'],
};

/** Returns SQL for the text before a URL's path. The search starts after `https://`. */
const formatOrigin = (column: string) =>
  `substr(${column}, 1, 7 + instr(substr(${column}, 9) || '/', '/'))`;

// A provider can serve its streams from another host than its playlist.
const SELECT_STREAM_ORIGINS = `
  WITH streams AS (
    SELECT kind, stream_url FROM items UNION ALL SELECT 'episode', stream_url FROM episodes
  ), origins AS (
    SELECT ${formatOrigin('stream_url')} AS origin,
      sum(instr(stream_url, ?) > 0) AS login_count,
      sum(count(*)) OVER (PARTITION BY kind) AS kind_count
    FROM streams WHERE instr(stream_url, ?) GROUP BY kind, origin
  )
  SELECT origin FROM origins WHERE login_count * 2 > kind_count`;

/**
 * A catalog of version 1.0 does not distinguish a masked password from a playlist's own
 * `{password}`. Before its migration, this escapes every placeholder outside the URLs of the
 * provider's origin, and of an origin that serves most streams of a kind under the username.
 */
export async function escapeStoredPlaceholders(
  sql: SqlService,
  location: FileLocation,
  playlist: Playlist
): Promise<void> {
  const connection = await sql.openConnection(location);
  try {
    const [versionRow] = await connection.executeSql('PRAGMA user_version');
    if (versionRow?.[0] !== VERSION_1_MIGRATION_COUNT) return;

    const streamOrigins = await connection.executeSql(SELECT_STREAM_ORIGINS, [
      playlist.username || null,
      PASSWORD_PLACEHOLDER,
    ]);
    const trustedOrigins = JSON.stringify([
      getProviderOrigin(playlist) ?? '',
      ...streamOrigins.flat(),
    ]);
    for (const [table, columns] of Object.entries(COLUMNS_BY_TABLE)) {
      for (const column of columns) {
        await connection.executeSql(
          `UPDATE ${table} SET ${column} = replace(${column}, ?, ?)
          WHERE instr(${column}, ?) AND ${formatOrigin(column)} NOT IN (SELECT value FROM json_each(?))`,
          [
            PASSWORD_PLACEHOLDER,
            escapePlaceholder(PASSWORD_PLACEHOLDER),
            PASSWORD_PLACEHOLDER,
            trustedOrigins,
          ]
        );
      }
    }
  } finally {
    await connection.close();
  }
}
