import { provider } from './testProvider';

/** Serves the episodes of every API series. A number is that episode of season 1. */
export function serveEpisodes(rows) {
  const episodes = rows
    .map((row) => (typeof row === 'number' ? { episode_num: row } : row))
    .map(({ season = 1, ...fields }) => ({
      id: season * 1000 + fields.episode_num,
      season,
      ...fields,
    }));
  provider.bodiesByAction.set('get_series_info', JSON.stringify({ episodes }));
}
