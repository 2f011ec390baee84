import range from 'lodash/range';

import { importPlaylist } from './importPlaylist';
import { savePlaylist } from './savePlaylist';
import { formatPlaylist } from '../../test/formatPlaylist';
import { serveBody } from '../../test/testProvider';
import { createTestStorage } from '../../test/testStorage';

const PLAYLIST_PATH = '/library.m3u';
const CHANNELS = range(100).map((index) => ({ name: `Channel ${index}` }));
const EPISODES = range(1, 101).map((number) => ({ name: `Pines S01E${number}`, kind: 'series' }));

let storage;
let playlistId;

beforeEach(async () => {
  storage = await createTestStorage();
  const m3uUrl = serveBody('', PLAYLIST_PATH);
  playlistId = await savePlaylist(storage, { name: 'Home', type: 'm3u', m3uUrl });
});

/** Resolves to the import's result or error. An array `body` has no declared length. */
function importBody(body, acceptedCounts) {
  serveBody(body, PLAYLIST_PATH);
  return importPlaylist(storage, playlistId, { acceptedCounts }).catch((error) => error);
}

const importEntries = (entries, acceptedCounts) =>
  importBody([formatPlaylist(entries)], acceptedCounts);

const expectSuccess = (outcome, counts) =>
  expect(outcome).toMatchObject({ counts, skippedCount: expect.any(Number) });

describe('a first import that ends inside an entry', () => {
  const body = `${formatPlaylist(CHANNELS)}#EXTINF:-1,Last`;

  it('fails as incomplete without a declared length', async () => {
    expect(await importBody([body])).toMatchObject({ code: 'incomplete' });
  });

  it('skips that entry with a declared length', async () => {
    expect(await importBody(body)).toMatchObject({ skippedCount: 1 });
  });

  it('succeeds after the viewer has accepted it', async () => {
    const { counts } = await importBody([body]);

    expectSuccess(await importBody([body], counts), { live: 100 });
  });
});

describe('a refresh of 100 channels', () => {
  beforeEach(() => importEntries(CHANNELS));

  it('succeeds with the last 51', async () => {
    expectSuccess(await importEntries(CHANNELS.slice(49)), { live: 51 });
  });

  it('fails as incomplete with the last 50', async () => {
    expect(await importEntries(CHANNELS.slice(50))).toMatchObject({ code: 'incomplete' });
  });

  it.each([60, 95])('fails as incomplete with the first %i', async (channelCount) => {
    expect(await importEntries(CHANNELS.slice(0, channelCount))).toMatchObject({
      code: 'incomplete',
    });
  });

  it('succeeds with the first 96', async () => {
    expectSuccess(await importEntries(CHANNELS.slice(0, 96)), { live: 96 });
  });

  it('succeeds with the first 81 and a declared length', async () => {
    expectSuccess(await importBody(formatPlaylist(CHANNELS.slice(0, 81))), { live: 81 });
  });

  it('succeeds with 60 in another order', async () => {
    expectSuccess(await importEntries(CHANNELS.slice(40).reverse()), { live: 60 });
  });

  it.each([
    '#EXTI',
    '#EXTINF:-1 group-ti',
    '#EXTINF:-1,Channel 99\n',
    '#EXTINF:-1,Channel 99\nhtt',
  ])('fails as incomplete when the last entry is cut to %j', async (cutEntry) => {
    expect(await importBody([formatPlaylist(CHANNELS.slice(0, 99)), cutEntry])).toMatchObject({
      code: 'incomplete',
    });
  });

  it('succeeds when all are reclassified as movies', async () => {
    const movies = CHANNELS.map((entry) => ({ ...entry, kind: 'movie' }));

    expectSuccess(await importEntries(movies), { live: 0, movie: 100 });
  });

  it('succeeds with 40 after the viewer has accepted them', async () => {
    const { counts } = await importEntries(CHANNELS.slice(0, 40));

    expectSuccess(await importEntries(CHANNELS.slice(0, 40), counts), { live: 40 });
  });

  it('fails as incomplete with 5 after the viewer has accepted 40', async () => {
    const { counts } = await importEntries(CHANNELS.slice(0, 40));

    expect(await importEntries(CHANNELS.slice(0, 5), counts)).toMatchObject({ code: 'incomplete' });
  });
});

it('fails as incomplete when a refresh is cut inside the URL of an episode', async () => {
  await importEntries([...CHANNELS, ...EPISODES]);

  const cutBody = formatPlaylist([...CHANNELS, ...EPISODES.slice(0, 20)]).slice(0, -15);

  expect(await importBody([cutBody])).toMatchObject({ code: 'incomplete' });
});
