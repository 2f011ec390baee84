import { parseShortEpg } from './shortEpg';

const encodeBase64 = (text) => Buffer.from(text).toString('base64');

function parseListing(fields) {
  const listing = { title: 'Haber Saati', start_timestamp: '100', stop_timestamp: 200, ...fields };
  return parseShortEpg({ epg_listings: [listing] });
}

it('decodes base64 text as UTF-8', () => {
  expect(parseListing({ title: encodeBase64('Işık'), description: encodeBase64('Gün') })).toEqual([
    { startSec: 100, endSec: 200, title: 'Işık', description: 'Gün' },
  ]);
});

it('decodes base64 that looks like a word', () => {
  expect(parseListing({ title: 'VUZD' })[0].title).toBe('UFC');
});

it.each(['News', 'Film', 'Kids', 'NCIS', 'Akşam Haberleri', 'TV 8'])(
  'keeps the plain title %s',
  (title) => {
    expect(parseListing({ title })[0].title).toBe(title);
  }
);

it.each([{ title: '' }, { start_timestamp: null }, { stop_timestamp: 100 }])(
  'drops a listing with %j',
  (fields) => {
    expect(parseListing(fields)).toEqual([]);
  }
);
