import { DEMO_CHANNELS, DEMO_MOVIES, DEMO_SERIES } from './demoLibrary';
import type { ProviderLibrary } from './library';
import { createRandom, type Random } from './random';

const CHANNEL_RATIO = 0.1;
const MOVIE_RATIO = 0.25;
const EPISODES_PER_SEASON = 12;

export const ENGLISH_WORDS =
  `Amber Anchor Autumn Bridge Canyon Cedar Compass Copper Crossing Delta Echo Ember Fable
  Ferry Glass Harvest Hollow Lantern Meadow Mirror North Orchard Paper Quarry Raven Signal Summit
  Thunder Valley Velvet`.split(/\s+/);
export const TURKISH_WORDS =
  `Akşam Ayna Bozkır Çınar Defter Düş Eylül Fener Göçmen Güneşli Hasret Ilgaz
  Işık İskele Kervan Liman Mevsim Nehir Öykü Poyraz Sığınak Şafak Tılsım Ufuk Ülke Vapur Yayla Zeytin`.split(
    /\s+/
  );
const TITLE_WORDS = [...ENGLISH_WORDS, ...TURKISH_WORDS];
const COUNTRY_CODES = ['TR', 'DE', 'UK', 'FR', 'NL', 'US', 'AZ', 'ES'];
const CHANNEL_GENRES = ['Ulusal', 'Haber', 'Spor', 'Belgesel', 'Çocuk', 'Müzik', 'News', 'Sports'];
const VIDEO_GENRES = ['Aksiyon', 'Komedi', 'Dram', 'Gerilim', 'Animasyon', 'Crime', 'Family'];
const CHANNEL_TAGS = ['', ' HD', ' FHD', ' SD', ' 4K'];
const MOVIE_TAGS = ['', '', '', ' [TR Dublaj]', ' [Altyazılı]', ' 4K'];

/** Generates `entryCount` M3U entries on demand: 10% channels, 25% movies and 65% episodes. */
export function generateLibrary(entryCount: number, seed = 1): ProviderLibrary {
  const channelCount = Math.round(entryCount * CHANNEL_RATIO);
  const movieCount = Math.round(entryCount * MOVIE_RATIO);

  return {
    *listChannels() {
      const random = createRandom(seed);
      for (let streamId = 1; streamId <= channelCount; streamId++) {
        const countryCode = random.pickItem(COUNTRY_CODES);
        yield {
          streamId,
          name: `${countryCode}: ${generateTitle(random, 2)}${random.pickItem(CHANNEL_TAGS)}`,
          group: `${countryCode} | ${random.pickItem(CHANNEL_GENRES)}`,
          artwork: random.pickItem(DEMO_CHANNELS).artwork,
          epgChannelId: `channel-${streamId}.generated`,
          archiveDays: streamId % 20 === 0 ? 3 : 0,
        };
      }
    },
    *listMovies() {
      const random = createRandom(seed + 1);
      for (let index = 1; index <= movieCount; index++) {
        yield {
          streamId: channelCount + index,
          name: `${generateTitle(random, random.getInteger(1, 4))} (${random.getInteger(1970, 2026)})${random.pickItem(MOVIE_TAGS)}`,
          group: `${random.pickItem(COUNTRY_CODES)} | Film ${random.pickItem(VIDEO_GENRES)}`,
          artwork: random.pickItem(DEMO_MOVIES).artwork,
        };
      }
    },
    *listSeries() {
      const random = createRandom(seed + 2);
      let lastStreamId = channelCount + movieCount;
      for (let seriesId = 1; lastStreamId < entryCount; seriesId++) {
        const length = Math.min(random.getInteger(4, 60), entryCount - lastStreamId);
        yield {
          seriesId,
          name: `${generateTitle(random, 3)} (${random.getInteger(1990, 2026)})`,
          group: `${random.pickItem(COUNTRY_CODES)} | Dizi ${random.pickItem(VIDEO_GENRES)}`,
          artwork: random.pickItem(DEMO_SERIES).artwork,
          episodes: Array.from({ length }, (_, index) => ({
            streamId: ++lastStreamId,
            season: Math.floor(index / EPISODES_PER_SEASON) + 1,
            number: (index % EPISODES_PER_SEASON) + 1,
            title: '',
          })),
        };
      }
    },
  };
}

export function generateTitle(random: Random, wordCount: number): string {
  return Array.from({ length: wordCount }, () => random.pickItem(TITLE_WORDS)).join(' ');
}
