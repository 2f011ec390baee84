import range from 'lodash/range';

import { parseCategoryName } from './categories';
import { parseChannelName } from './channels';
import { parseHeading } from './headings';
import { normalizeName } from './normalizeName';
import { parseTitleName } from './titles';
import { generateTitle } from '../../../dev/provider/generateLibrary';
import { createRandom } from '../../../dev/provider/random';

const CASE_COUNT = 500;
const LIVE_CATEGORY = parseCategoryName('live', 'General');
const MOVIE_CATEGORY = parseCategoryName('movie', 'Drama');

const COUNTRY_CODES = ['TR', 'DE', 'PL', 'HU', 'BR'];
const SEPARATORS = ['|', ':', '➤', '┃', '●', '»', '▶️', '🔹', '✦✦'];
const FEED_TAGS = ['HD', 'fhd', '4K', '(720p)', '[HEVC]', 'ᴿᴬᵂ', '⁵⁰ᶠᵖˢ', 'YEDEK', '(BK)', '◉'];
const FRAGMENTS = [
  ...'()[]|:-+/.#$ İß½😀𠮷',
  ...COUNTRY_CODES,
  ...SEPARATORS,
  ...FEED_TAGS,
  ' ',
  ' ',
  '2020',
  'Kum',
];

/** Runs `checkCase` on the same pseudo-random cases each time. */
function forEachCase(checkCase) {
  const random = createRandom(7);
  range(CASE_COUNT).forEach(() => checkCase(random));
}

function pickItems(random, items, maxCount) {
  return range(random.getInteger(0, maxCount)).map(() => random.pickItem(items));
}

function generatePrefix(random, code) {
  const pickSpace = () => random.pickItem(['', ' ']);
  const separatedCode = `${code}${pickSpace()}${random.pickItem(SEPARATORS)}${pickSpace()}`;
  return random.pickItem([separatedCode, separatedCode, `[${code}] `, `|${code}| `, `${code} - `]);
}

function generateNoise(random) {
  return normalizeName(pickItems(random, FRAGMENTS, 12).join('')) || 'Kum';
}

it("recovers a channel's name and code from any prefix and tags", () => {
  forEachCase((random) => {
    const displayName = `${generateTitle(random, 2)} ${random.getInteger(1, 30)}`;
    const code = random.pickItem(COUNTRY_CODES);
    const name =
      generatePrefix(random, code) + [displayName, ...pickItems(random, FEED_TAGS, 3)].join(' ');

    expect({ name, ...parseChannelName(name, LIVE_CATEGORY) }).toMatchObject({
      name,
      displayName,
      code,
    });
  });
});

it("recovers a category's name and country from any prefix and tags", () => {
  forEachCase((random) => {
    const displayName = generateTitle(random, 2);
    const country = random.pickItem(COUNTRY_CODES);
    const name =
      generatePrefix(random, country) + [displayName, ...pickItems(random, FEED_TAGS, 2)].join(' ');

    expect({ name, ...parseCategoryName('live', name) }).toMatchObject({
      name,
      displayName,
      country,
    });
  });
});

it("recovers a movie's title and year from any prefix and tags", () => {
  forEachCase((random) => {
    const title = generateTitle(random, random.getInteger(1, 4));
    const year = random.getInteger(1950, 2025);
    const yearText = random.pickItem([`(${year})`, `- ${year}`, `${year}`, `[${year}]`]);
    const tags = pickItems(random, ['4K', '[TR Dublaj]', 'Altyazılı', '1080p', 'ᴴᴰ'], 2);
    const name =
      generatePrefix(random, random.pickItem(COUNTRY_CODES)) + [title, yearText, ...tags].join(' ');

    expect({ name, ...parseTitleName(name, MOVIE_CATEGORY) }).toMatchObject({ name, title, year });
  });
});

it('recognizes a heading with a run of any symbol', () => {
  forEachCase((random) => {
    // Box drawing, blocks, shapes and miscellaneous symbols.
    const run = String.fromCharCode(random.getInteger(0x2500, 0x26ff)).repeat(
      random.getInteger(2, 60)
    );

    expect(parseHeading(`${run} SPOR ${run}`)).toBe('SPOR');
  });
});

it.each([
  ['category', (name) => parseCategoryName('live', name).displayName],
  ['channel', (name) => parseChannelName(name, LIVE_CATEGORY).displayName],
  ['movie', (name) => parseTitleName(name, MOVIE_CATEGORY).title],
])('displays any %s name as text without half a surrogate pair', (_, getDisplayName) => {
  forEachCase((random) => {
    expect(getDisplayName(generateNoise(random))).toMatch(/^\P{Surrogate}+$/u);
  });
});

it('puts one qualifier separator in the key of any name', () => {
  forEachCase((random) => {
    const name = generateNoise(random);
    const keys = [
      parseCategoryName('live', name).nameKey,
      parseChannelName(name, LIVE_CATEGORY).nameKey,
      parseTitleName(name, MOVIE_CATEGORY).nameKey,
    ];

    expect(keys.filter((key) => key !== null && key.split('|').length !== 2)).toEqual([]);
  });
});
