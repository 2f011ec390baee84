import type { ProviderChannel, ProviderLibrary, ProviderMovie, ProviderSeries } from './library';

type DemoRow = [name: string, group: string, artworkSlug?: string];

const CHANNEL_ROWS: DemoRow[] = [
  ['Kuzey News', 'News', 'kuzey-news'],
  ['Volta Sport 1', 'Sports', 'volta-sport-1'],
  ['Yaban Nature', 'Documentary', 'yaban-nature'],
  ['Lodos Cinema', 'Entertainment', 'lodos-cinema'],
  ['Pofuduk Kids', 'Kids', 'pofuduk-kids'],
  ['Harborview TV', 'News', 'harborview-tv'],
  ['Tambur Music', 'Entertainment', 'tambur-music'],
  ['Kepçe Kitchen', 'Entertainment', 'kepce-kitchen'],
  ['Usturlap TV', 'Documentary', 'usturlap-tv'],
  ['Volta Sport 2', 'Sports', 'volta-sport-2'],
  ['Volta Sport 2 HD', 'Sports', 'volta-sport-2'],
  ['Işıklı Yerel', 'TR | Yerel'],
  ['Midnight Chess', 'Adult 18+'],
];

const MOVIE_ROWS: DemoRow[] = [
  ['The Last Harbor Light (2024)', 'Drama', 'the-last-harbor-light'],
  ['Salt and Ember (2022) 4K', 'Adventure', 'salt-and-ember'],
  ['Deep Hush (2023)', 'Documentary', 'deep-hush'],
  ['Above the Tuff (2024)', 'Adventure', 'above-the-tuff'],
  ['Orbit of Ash (2025)', 'Thriller', 'orbit-of-ash'],
  ['A Borrowed Alibi (2020)', 'Thriller', 'a-borrowed-alibi'],
  ['Harbor Nocturne (2025) [TR Dublaj]', 'Drama', 'harbor-nocturne'],
  ['No Harbor in June (2021)', 'Drama', 'no-harbor-in-june'],
  ['A Winter in Ayvalık (2019)', 'Drama'],
  ['The Tin Orchard (2022)', 'Drama'],
  ['Letters to Nobody Street, or the Long Way Round the Golden Horn (2018)', 'Drama'],
  ['Tax Returns Explained (2021)', 'Adult 18+'],
];

const SERIES_ROWS: [...row: Required<DemoRow>, episodeCounts: number[]][] = [
  ['Harbor Crossing (2023)', 'Drama', 'harbor-crossing', [8, 6, 4]],
  ['Ninety Pines (2022)', 'Crime', 'ninety-pines', [6, 6]],
  ['The 6:10 East (2023)', 'Drama', 'the-6-10-east', [5]],
  ['Polar Static (2025)', 'Documentary', 'polar-static', [4, 4]],
  ['Quince Summer (2024)', 'Drama', 'quince-summer', [3, 3, 3, 3]],
  ['The Ninth Arch (2021)', 'Crime', 'the-ninth-arch', [6]],
];

export const EPISODE_TITLES = [
  'Last Departure',
  'Slack Water',
  'The Far Pier',
  'Fog Signal',
  'A Change of Plan',
  'The Spare Key',
  'Low Season',
  'First Light',
  'Old Debts',
  'The Long Night',
  'Homeward',
];
const ARCHIVED_CHANNEL_COUNT = 4;

export const DEMO_CHANNELS: ProviderChannel[] = CHANNEL_ROWS.map(([name, group, slug], index) => ({
  streamId: 101 + index,
  name,
  group,
  artwork: slug ? `logo-${slug}.webp` : null,
  epgChannelId: `channel-${101 + index}.demo`,
  archiveDays: index < ARCHIVED_CHANNEL_COUNT ? 3 : 0,
}));

export const DEMO_MOVIES: ProviderMovie[] = MOVIE_ROWS.map(([name, group, slug], index) => ({
  streamId: 201 + index,
  name,
  group,
  artwork: slug ? `poster-${slug}.webp` : null,
}));

export const DEMO_SERIES: ProviderSeries[] = SERIES_ROWS.map(
  ([name, group, slug, episodeCounts], seriesIndex) => ({
    seriesId: 301 + seriesIndex,
    name,
    group,
    artwork: `poster-${slug}.webp`,
    episodes: episodeCounts
      .flatMap((length, seasonIndex) =>
        Array.from({ length }, (_, index) => ({ season: seasonIndex + 1, number: index + 1 }))
      )
      .map((episode, index) => ({
        ...episode,
        streamId: (301 + seriesIndex) * 100 + index,
        title: EPISODE_TITLES[(index + seriesIndex * 2) % EPISODE_TITLES.length] ?? '',
      })),
  })
);

export const demoLibrary: ProviderLibrary = {
  listChannels: () => DEMO_CHANNELS,
  listMovies: () => DEMO_MOVIES,
  listSeries: () => DEMO_SERIES,
};
