import range from 'lodash/range';

import type { ProviderLibrary } from './library';

export const LONG_GROUP = 'TR | Ulusal Belgesel, Kültür ve Sanat Yayınları (Yüksek Çözünürlük)';

const GROUPS = [LONG_GROUP, 'Donaudampfschifffahrtsgesellschaftsfernsehen', `${LONG_GROUP} +18`];
const TITLES = [
  'Letters to Nobody Street, or the Long Way Round the Golden Horn in Eleven Ferries',
  'Afyonkarahisarlılaştıramadıklarımızdanmışsınızcasına',
  'Gece Yarısından Sonra Vergi Beyannamesi Nasıl Doldurulur',
  'رسائل إلى شارع لا يسكنه أحد على الضفة الأخرى من المضيق',
  'Z',
];

const ITEMS = TITLES.map((name, index) => ({
  name,
  group: GROUPS[index % GROUPS.length]!,
  // Providers omit artwork, or link to a file that does not exist.
  artwork: index % 2 === 0 ? null : 'missing.webp',
}));

/** Long names and no artwork, for checking layouts. */
export const longTitleLibrary: ProviderLibrary = {
  listChannels: () =>
    ITEMS.map((item, index) => ({
      ...item,
      streamId: 101 + index,
      epgChannelId: index < 3 ? `channel-${101 + index}.long` : null,
      archiveDays: 3,
    })),
  listMovies: () =>
    ITEMS.map((item, index) => ({
      ...item,
      streamId: 201 + index,
      name: `${item.name} (2018) [TR Altyazılı]`,
    })),
  listSeries: () =>
    ITEMS.map((item, index) => ({
      ...item,
      seriesId: 301 + index,
      episodes: range(36).map((episodeIndex) => ({
        streamId: (301 + index) * 100 + episodeIndex,
        season: 1 + Math.floor(episodeIndex / 3),
        number: 998 + (episodeIndex % 3),
        title: TITLES[episodeIndex % 2]!,
      })),
    })),
};
