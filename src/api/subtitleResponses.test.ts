import { array, assert, jsonValue, property } from 'fast-check';

import { parseLinkUrl, parseSession, parseSubtitlePage } from './subtitleResponses';

const QUERY = { title: 'Ninety Pines', episode: { season: 1, number: 3 } };

function createEntry(attributes = {}) {
  const feature_details = { season_number: 1, episode_number: 3 };
  return { id: '9', attributes: { feature_details, files: [{ file_id: 7 }], ...attributes } };
}

function parseResults(data) {
  return parseSubtitlePage({ total_pages: 1, total_count: data.length, data }, QUERY).results;
}

it('uses defaults for the fields that a result omits', () => {
  expect(parseResults([createEntry({ release: null })])).toEqual([
    {
      fileId: 7,
      releaseName: 'Ninety Pines',
      title: null,
      year: null,
      downloadCount: 0,
      isHearingImpaired: false,
    },
  ]);
});

it.each([
  ['no file', { files: [] }],
  ['one file per disc', { files: [{ file_id: 1 }, { file_id: 2 }] }],
  ['another episode', { feature_details: { season_number: 1, episode_number: 4 } }],
  ['another season', { feature_details: { season_number: 2, episode_number: 3 } }],
])('omits a result with %s', (_title, attributes) => {
  expect(parseResults([createEntry(attributes)])).toEqual([]);
});

it('lists the most downloaded result first', () => {
  const entries = [createEntry({ download_count: 2 }), createEntry({ download_count: 30 })];

  expect(parseResults(entries).map(({ downloadCount }) => downloadCount)).toEqual([30, 2]);
});

it('keeps a valid result among arbitrary entries', () => {
  assert(
    property(array(jsonValue()), (entries) => {
      expect(parseResults([...entries, createEntry()])).toMatchObject([{ fileId: 7 }]);
    }),
    { seed: 1 }
  );
});

it('replaces an unknown base_url with the default host', () => {
  const body = { token: 't', base_url: 'other.example', user: { allowed_downloads: 20 } };

  expect(parseSession(body).host).toBe('api.opensubtitles.com');
});

it('rejects a link that is not HTTP', () => {
  expect(() => parseLinkUrl({ link: 'file:///user.db' })).toThrow('does not match its schema');
});
