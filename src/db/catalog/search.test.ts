import * as fc from 'fast-check';
import range from 'lodash/range';

import { readAllPages } from '~/db/paging';

import { listItemPage } from './itemPages';
import { readSearchPreviews } from './search';
import { importEntries } from '../../../test/importEntries';

async function importChannels(names) {
  const { scope } = await importEntries(names.map((name) => ({ name })));
  return scope;
}

async function searchChannels(scope, search, categoryId = null) {
  const channels = await readAllPages((cursor) =>
    listItemPage(scope, { kind: 'live', categoryId, search }, cursor)
  );
  return channels.map(({ providerName }) => providerName);
}

describe('matching', () => {
  it('matches word prefixes in any order', async () => {
    const scope = await importChannels(['Volta Sport Extra', 'Volta Motor', 'Kuzey Sport']);

    expect(await searchChannels(scope, 'spo vol')).toEqual(['Volta Sport Extra']);
  });

  it.each([3, 20])('finds each of %i words that start with the query', async (wordCount) => {
    const names = ['Sport', 'Sporçu', ...range(wordCount - 2).map((index) => `Sport${index}`)];

    expect(await searchChannels(await importChannels(names), 'spor')).toEqual(names);
  });

  it('does not match the middle of a word', async () => {
    expect(await searchChannels(await importChannels(['Harborview']), 'view')).toEqual([]);
  });

  it.each(['isik', 'IŞIK', 'ışık', 'İŞİK'])('folds the Turkish letters of %s', async (query) => {
    const scope = await importChannels(['Işık TV', 'ISIK 2', 'Kuzey']);

    expect(await searchChannels(scope, query)).toEqual(['Işık TV', 'ISIK 2']);
  });

  it.each(['keepers', "keeper's", 'keeper’s'])('ignores the apostrophe in %s', async (query) => {
    const names = ['Keeper’s Log', "Keeper's Map", 'Keepers Inn'];

    expect(await searchChannels(await importChannels(names), query)).toEqual(names);
  });

  it.each([
    ['"salt', 'Salt & Ember'],
    ['salt & ember', 'Salt & Ember'],
    ['M*A*P', 'M*A*P'],
    ['-ray', 'X-Ray'],
    ['NEAR(dark', 'Near Dark'],
    ['OR NOT', 'Like It or Not'],
    ['tokens: one', 'Tokens: One'],
  ])('reads %s as text instead of FTS5 syntax', async (query, expectedName) => {
    const scope = await importChannels([expectedName, 'Kuzey']);

    expect(await searchChannels(scope, query)).toEqual([expectedName]);
  });

  it.each(['Первый', 'ΕΙΔΗΣΕΙΣ', 'الأولى', 'समाचार', '뉴스'])(
    'finds the title %s',
    async (name) => {
      const scope = await importChannels([name, 'Kuzey']);

      expect(await searchChannels(scope, name.toLowerCase())).toEqual([name]);
    }
  );

  it.each(['"', '*', '\ue000live', 'live', '1'])('finds nothing for %j', async (query) => {
    expect(await searchChannels(await importChannels(['Kuzey']), query)).toEqual([]);
  });

  it('accepts any query text', async () => {
    const scope = await importChannels(['Kuzey']);
    const syntax = fc.constantFrom('"', '*', '-', '+', '^', ':', '(', ')', ' ', '\0', 'NEAR', 'OR');
    const query = fc.string({ unit: fc.oneof(syntax, fc.string({ unit: 'binary' })) });

    await fc.assert(
      fc.asyncProperty(query, async (text) => (await searchChannels(scope, text)).length <= 1),
      { seed: 1, numRuns: 300 }
    );
  });

  it('accepts a word of every letter and digit in the Basic Multilingual Plane', async () => {
    const letters = range(0x10000)
      .map((codePoint) => String.fromCharCode(codePoint))
      .filter((character) => /[\p{L}\p{N}]/u.test(character));

    expect(await searchChannels(await importChannels(['Kuzey']), letters.join(''))).toEqual([]);
  });
});

describe('spelling', () => {
  async function searchMovies(names, search) {
    const { scope } = await importEntries(names.map((name) => ({ name, kind: 'movie' })));
    const page = await listItemPage(scope, { kind: 'movie', categoryId: null, search }, null);
    return page.items.map(({ providerName }) => providerName);
  }

  it.each([
    ['trt1', 'TRT 1'],
    ['tv 8', 'TV8'],
    ['tv 8 5', 'TV8,5'],
    ['kuzey haber', 'KUZEYHABER'],
    ['gora', 'G.O.R.A.'],
    ['g.o.r.a', 'GORA'],
    ['spiderman', 'The Amazing Spider-Man 2'],
    ['avventura', "L'Avventura"],
    ['lavventura', 'L’Avventura'],
    ['ayla 2017', 'Ayla (2017)'],
    ['dublaj', 'Ayla [TR Dublaj]'],
    ['wonder woman 1984', 'Wonder Woman 1984'],
  ])('finds with %s the title %s beside a literal match', async (query, name) => {
    const names = [name, `Old ${query} Story`];

    expect((await searchMovies([...names, 'Kuzey'], query)).sort()).toEqual(names.sort());
  });

  it.each(['lanterm', 'xantern', 'lantrn', 'antern', 'lanntern', 'amber lanterm', 'amberlantern'])(
    'finds Amber Lantern with the misspelled %s',
    async (query) => {
      expect(await searchMovies(['Amber Lantern', 'Kuzey'], query)).toEqual(['Amber Lantern']);
    }
  );

  it.each([
    ['two wrong letters', 'lamterm'],
    ['a short word', 'orc'],
    ['a number', '2018'],
  ])('does not correct %s', async (_, query) => {
    expect(await searchMovies(['Arc Lantern (2017)'], query)).toEqual([]);
  });

  it('does not correct a word that matches', async () => {
    expect(await searchMovies(['Amber', 'Ember'], 'amber')).toEqual(['Amber']);
  });

  it('previews no correction when another kind matches', async () => {
    const { scope } = await importEntries([{ name: 'Ember' }, { name: 'Amber', kind: 'movie' }]);

    expect(await readSearchPreviews(scope, 'amber')).toMatchObject({
      live: { matchCount: 0 },
      movie: { matchCount: 1 },
    });
  });
});

describe('versions', () => {
  it.each([
    ['kuzey', 'Kuzey SD'],
    ['kuzey 4k', 'Kuzey 4K'],
  ])('lists a group once for %s, as its version %s', async (query, expectedName) => {
    const scope = await importChannels(['Kuzey SD', 'Kuzey 4K']);

    expect(await searchChannels(scope, query)).toEqual([expectedName]);
  });

  it('lists a group once when its versions are 600 matches apart', async () => {
    const names = range(600).map((index) => `Harbor ${index}`);
    const scope = await importChannels([...names, 'Harbor 0 HD']);

    expect(await searchChannels(scope, 'harbor')).toEqual(names);
  });

  it('counts groups in a preview', async () => {
    const scope = await importChannels(['Kuzey SD', 'Kuzey 4K', 'Kuzey Sport']);

    expect((await readSearchPreviews(scope, 'kuzey')).live.matchCount).toBe(2);
  });
});

describe('ranking', () => {
  const createInnerMatches = (count) => range(count).map((index) => `Old Harbor ${index}`);

  it('lists exact matches, then leading matches, then the rest in provider order', async () => {
    const scope = await importChannels(['Old Harbor', 'Harborview', 'New Harbor', 'Harbor']);

    expect(await searchChannels(scope, 'harbor')).toEqual([
      'Harbor',
      'Harborview',
      'Old Harbor',
      'New Harbor',
    ]);
  });

  it('ignores punctuation in an exact match', async () => {
    const scope = await importChannels(['Volta Sport 2', 'Volta: Sport!']);

    expect(await searchChannels(scope, 'volta sport')).toEqual(['Volta: Sport!', 'Volta Sport 2']);
  });

  it('ranks the 500th match', async () => {
    const scope = await importChannels([...createInnerMatches(499), 'Harbor']);

    expect(await searchChannels(scope, 'harbor')).toEqual(['Harbor', ...createInnerMatches(499)]);
  });

  it('ranks an exact title after the 500th match first', async () => {
    const scope = await importChannels([...createInnerMatches(600), 'Harbor']);

    expect(await searchChannels(scope, 'harbor')).toEqual(['Harbor', ...createInnerMatches(600)]);
  });

  it('lists every match after the 500th once, in provider order', async () => {
    const names = [...createInnerMatches(1100), 'Harborview'];

    expect(await searchChannels(await importChannels(names), 'harbor')).toEqual(names);
  });

  it('previews the three best matches with the match count', async () => {
    const scope = await importChannels([...createInnerMatches(4), 'Harbor']);

    expect((await readSearchPreviews(scope, 'harbor')).live).toMatchObject({
      items: [{ name: 'Harbor' }, { name: 'Old Harbor 0' }, { name: 'Old Harbor 1' }],
      matchCount: 5,
    });
  });
});

describe('filters', () => {
  const entries = [
    { name: 'Harbor News', group: 'News' },
    { name: 'Harbor Kids', group: 'Kids' },
    { name: 'Harbor Music', group: 'Music' },
    { name: 'Harbor Light', kind: 'movie' },
  ];

  it('omits other kinds', async () => {
    const { scope } = await importEntries(entries);

    expect(await searchChannels(scope, 'light')).toEqual([]);
  });

  it('omits other categories', async () => {
    const { scope } = await importEntries(entries);

    expect(await searchChannels(scope, 'harbor', 'live;Kids')).toEqual(['Harbor Kids']);
  });

  it.each(['lockedCategoryIds', 'hiddenCategoryIds'])('omits %s', async (field) => {
    const { scope } = await importEntries(entries);

    const foundNames = await searchChannels({ ...scope, [field]: ['live;Kids'] }, 'harbor');

    expect(foundNames).toEqual(['Harbor News', 'Harbor Music']);
  });

  it('does not count the matches of an excluded category', async () => {
    const { scope } = await importEntries(entries);
    const lockedScope = { ...scope, lockedCategoryIds: ['live;News'] };

    expect((await readSearchPreviews(lockedScope, 'news')).live).toMatchObject({
      items: [],
      matchCount: 0,
    });
  });
});
