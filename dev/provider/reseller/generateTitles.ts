import { DAY_SEC, getNowSec } from '~/utils/clock';

import { DEMO_MOVIES, DEMO_SERIES, EPISODE_TITLES } from '../demoLibrary';
import { generateTitle } from '../generateLibrary';
import type { ProviderEpisode, ProviderMovie, ProviderSeries, ProviderTitle } from '../library';
import { createRandom } from '../random';

type Title = { title: string; year: number; genre: string };
type Listing = { artwork: string | null; isFeatured?: boolean };
type FormatVersion = (title: Title) => [name: string, group: string];

const MOVIE_COUNT = 40_000;
const SERIES_COUNT = 6000;
const ADULT_TITLE_COUNT = 20;
const FIRST_MOVIE_ID = 100_001;
const FIRST_SERIES_ID = 10_001;
const EPISODES_PER_SEASON = 8;
const FEATURED_AGE_DAYS = 10;
const MAX_AGE_DAYS = 900;

const GENRES = ['DRAM', 'AKSİYON', 'KOMEDİ', 'GERİLİM', 'ANİMASYON', 'BELGESEL', 'BİLİM KURGU'];
const FOREIGN_GENRES = [
  'DRAMA',
  'ACTION',
  'COMEDY',
  'THRILLER',
  'ANIMATION',
  'DOCUMENTARY',
  'SCI-FI',
];
const EPISODE_PLOTS = [
  'The last ferry leaves without its captain, and nobody on the pier admits to seeing him.',
  'An old ledger turns up in the lighthouse. Defne reads one page too many, and has until morning to decide whom to tell.',
  'Fog closes the strait.',
];

const translateGenre = (genre: string) => FOREIGN_GENRES[GENRES.indexOf(genre)];

function createForeignVersions(section: string): FormatVersion[] {
  return ['EN', 'DE', 'FR', 'NL', 'ES', 'IT', 'PL', 'AR'].map(
    (code, index) =>
      ({ title, year, genre }) => [
        index % 2 ? `|${code}| ${title} - ${year}` : `${code} - ${title} (${year})`,
        `${code} | ${translateGenre(genre)} ${section}`,
      ]
  );
}

const MOVIE_VERSIONS: FormatVersion[] = [
  ({ title, year, genre }) => [`TR:${title} ${year} Dublaj`, `TR/FILM ➤ ${genre}`],
  ({ title, year }) => [`TR:${title} (${year}) [Altyazılı]`, 'TR/FILM ➤ ALTYAZILI FİLMLER'],
  ({ title, year }) => [`4K-TR - ${title} (${year})`, 'TR/FILM ➤ SİNEMA SALONU ⁴ᴷ'],
  ({ title, year }) => [`NF - ${title} (${year}) DEFNE ARAL`, '⏩ NORTHFLIX MOVIES ⏪'],
  ...createForeignVersions('MOVIES'),
];

const SERIES_VERSIONS: FormatVersion[] = [
  ({ title, year, genre }) => [`TR:${title} (${year}) Dublaj`, `TR/DIZI ➤ ${genre}`],
  ({ title, year }) => [`TR:${title} (${year}) [Altyazılı]`, 'TR/DIZI ➤ ALTYAZILI DİZİLER'],
  ({ title, year }) => [`NF - ${title} (${year}) (4K)`, '⏩ NORTHFLIX SERIES ⏪'],
  ...createForeignVersions('SERIES'),
];

export function generateMovies(): ProviderMovie[] {
  return generateTitles(MOVIE_COUNT, DEMO_MOVIES, MOVIE_VERSIONS).map((title, index) => ({
    ...title,
    streamId: FIRST_MOVIE_ID + index,
  }));
}

export function generateSeries(): ProviderSeries[] {
  return generateTitles(SERIES_COUNT, DEMO_SERIES, SERIES_VERSIONS).map((title, index) => ({
    ...title,
    seriesId: FIRST_SERIES_ID + index,
    get episodes() {
      return generateEpisodes(FIRST_SERIES_ID + index, title);
    },
  }));
}

/**
 * The titles of `demoTitles` come first, in five versions each. Those with a poster are also the
 * newest and the best rated, because the other titles only borrow these posters.
 */
function generateTitles(
  rowCount: number,
  demoTitles: ProviderTitle[],
  versions: FormatVersion[]
): ProviderTitle[] {
  const random = createRandom(rowCount);
  const todaySec = Math.floor(getNowSec() / DAY_SEC) * DAY_SEC;
  const rows: ProviderTitle[] = [];
  const pickOrdinaryRating = () => (random.getInteger(0, 9) === 0 ? 0 : random.getInteger(35, 79));

  function addTitle(
    title: string,
    year: number,
    { artwork, isFeatured }: Listing,
    formats: FormatVersion[]
  ) {
    const genre = random.pickItem(GENRES);
    const rating = (isFeatured ? random.getInteger(80, 92) : pickOrdinaryRating()) / 10;
    const ageSec = isFeatured
      ? random.getInteger(0, FEATURED_AGE_DAYS * DAY_SEC)
      : random.getInteger(FEATURED_AGE_DAYS * DAY_SEC, MAX_AGE_DAYS * DAY_SEC);
    for (const formatVersion of formats) {
      const [name, group] = formatVersion({ title, year, genre });
      rows.push({ name, group, artwork, rating, addedAtSec: todaySec - ageSec });
    }
  }

  for (const { name, group, artwork } of demoTitles) {
    const [title = '', year] = name.split(/ \((\d{4})\)/);
    const listing = { artwork, isFeatured: artwork !== null };
    if (!group.startsWith('Adult')) addTitle(title, Number(year), listing, versions.slice(0, 5));
  }
  for (let index = 0; rows.length < rowCount - ADULT_TITLE_COUNT; index++) {
    const formats = Array.from({ length: random.pickItem([1, 1, 1, 2, 3, 5]) }, () =>
      random.pickItem(random.getInteger(0, 3) ? versions : versions.slice(0, 2))
    );
    const title = generateTitle(random, random.getInteger(1, 4));
    const { artwork } = demoTitles[index % demoTitles.length]!;
    addTitle(title, random.getInteger(1970, 2026), { artwork }, [...new Set(formats)]);
  }
  for (let number = 1; rows.length < rowCount; number++)
    addTitle(`Tax Returns Explained ${number}`, 2021, { artwork: null }, [
      ({ title, year }) => [`XXX - ${title} (${year})`, 'XXX | Adults +18'],
    ]);
  return rows;
}

function generateEpisodes(
  seriesId: number,
  { name, addedAtSec = 0 }: ProviderTitle
): ProviderEpisode[] {
  const year = Number(/\d{4}/.exec(name)?.[0]);
  // The versions of a series share `addedAtSec`. Every third one lacks the latest episode.
  const length = 6 + (addedAtSec % 15) - (seriesId % 3 === 0 ? 1 : 0);
  return Array.from({ length }, (_, index) => ({
    streamId: seriesId * 100 + index,
    season: Math.floor(index / EPISODES_PER_SEASON) + 1,
    number: (index % EPISODES_PER_SEASON) + 1,
    title: EPISODE_TITLES[index % EPISODE_TITLES.length]!,
    plot: EPISODE_PLOTS[index % EPISODE_PLOTS.length],
    airDate: new Date(Date.UTC(year, 0, 10 + index * 7)).toISOString().slice(0, 10),
  }));
}
