import type { QueryKey } from '@tanstack/react-query';

/** A write invalidates only the area that it changes. A refresh invalidates the whole playlist. */
export type QueryArea =
  | 'categories'
  | 'items'
  | 'episodes'
  | 'favorites'
  | 'history'
  | 'details'
  | 'downloads'
  | 'epg'
  | 'reminders'
  | 'subtitles'
  | 'secrets';

export const queryKeys = {
  launch: ['launch'],
  playlists: ['playlists'],
  pin: ['pin'],
  notificationPermission: ['notificationPermission'],
  getPlaylistKey: (playlistId: string): QueryKey => ['playlist', playlistId],
  getAreaKey: (playlistId: string, area: QueryArea, ...parts: unknown[]): QueryKey => [
    'playlist',
    playlistId,
    area,
    ...parts,
  ],
  getTmdbKey: (...parts: unknown[]): QueryKey => ['tmdb', ...parts],
  getSubtitleServiceKey: (...parts: unknown[]): QueryKey => ['subtitleService', ...parts],
};
