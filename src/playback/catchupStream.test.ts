import { findItem } from '~/db/catalog/items';
import { updatePlaylist } from '~/db/user/playlists';
import { savePlaylist } from '~/importer/savePlaylist';

import { findCatchupStream } from './catchupStream';
import { formatGuide, formatProgramme } from '../../test/formatGuide';
import { createGuideFixture, NOW_SEC } from '../../test/guideFixture';
import { getDemoPlaylistUrl, provider } from '../../test/testProvider';
import { addM3uPlaylist, createTestStorage, openScope } from '../../test/testStorage';

it("resolves the programme's catchup-id, with the password masked", async () => {
  const entry = { name: 'Kuzey News', attributes: 'tvg-id="kuzey.tr" catchup="vod"' };
  const { storage, playlistId, channels, importGuides } = await createGuideFixture(
    [entry],
    '?username=ada&password=s3cret'
  );
  const attributes = 'catchup-id="http://tv.example/movie/ada/s3cret/9.mp4"';
  await importGuides([
    formatGuide([formatProgramme({ title: 'Bulletin', startSec: NOW_SEC, attributes })]),
  ]);

  const stream = await findCatchupStream(storage, playlistId, channels[0], {
    startSec: NOW_SEC,
    durationSec: 60,
  });

  expect(stream).toMatchObject({
    streamUrl: 'http://tv.example/movie/ada/{password}/9.mp4',
    programmeTitle: 'Bulletin',
  });
});

describe('for a get.php link', () => {
  const TOKYO_ACCOUNT = '{"user_info":{"auth":1},"server_info":{"timezone":"Asia/Tokyo"}}';

  async function openDemoChannel() {
    const storage = await createTestStorage();
    const playlistId = await addM3uPlaylist(storage, getDemoPlaylistUrl());
    const channel = await findItem(await openScope(storage, playlistId), 'live', 'live:101');
    const range = { startSec: NOW_SEC, durationSec: 60 };
    return {
      savePlaylistUrl: (m3uUrl) =>
        savePlaylist(storage, { name: 'Home', type: 'm3u', m3uUrl }, playlistId),
      async findStreamUrl(accountBody) {
        provider.bodiesByAction.set('', accountBody);
        return (await findCatchupStream(storage, playlistId, channel, range)).streamUrl;
      },
    };
  }

  it.each([
    ["the server's time zone", TOKYO_ACCOUNT, '21-00'],
    ["the device's time zone when the API fails", 'Blocked', '15-00'],
  ])('uses %s', async (_, accountBody, expectedTime) => {
    const { findStreamUrl } = await openDemoChannel();

    expect(await findStreamUrl(accountBody)).toContain(`/2030-03-10:${expectedTime}/`);
  });

  it("stores the server's time zone", async () => {
    const { findStreamUrl } = await openDemoChannel();
    await findStreamUrl(TOKYO_ACCOUNT);

    expect(await findStreamUrl('Blocked')).toContain('/2030-03-10:21-00/');
  });

  it('requests the time zone again for another account', async () => {
    const { savePlaylistUrl, findStreamUrl } = await openDemoChannel();
    await findStreamUrl(TOKYO_ACCOUNT);

    await savePlaylistUrl(getDemoPlaylistUrl().replace('username=demo', 'username=large'));

    expect(await findStreamUrl(TOKYO_ACCOUNT.replace('Asia/Tokyo', 'UTC'))).toContain(':12-00/');
  });
});

it('requests the remainder of the same programme from offsetSec', async () => {
  const attributes = 'tvg-id="kuzey.tr" catchup-source="http://tv.example/{H}{M}/{duration:60}"';
  const { storage, playlistId, channels, importGuides } = await createGuideFixture([
    { name: 'Kuzey News', attributes },
  ]);
  await importGuides([formatGuide([formatProgramme({ title: 'Bulletin', startSec: NOW_SEC })])]);
  const range = { startSec: NOW_SEC, durationSec: 3600 };

  const stream = await findCatchupStream(storage, playlistId, channels[0], range);

  expect(stream.getStreamUrl(600, NOW_SEC)).toBe('http://tv.example/1510/50');
});

describe('without a time zone from the server', () => {
  async function findStreamUrl(startAttribute, playlistChanges = { catchupOffsetMinutes: 0 }) {
    const { storage, playlistId, channels, importGuides } = await createGuideFixture();
    await importGuides([
      formatGuide([
        `<programme channel="kuzey.tr" start="${startAttribute}"><title>A</title></programme>`,
      ]),
    ]);
    await updatePlaylist(storage.userDatabase, playlistId, playlistChanges);
    const channel = {
      ...channels[0],
      streamUrl: 'http://tv.example/ada/token/1.ts',
      streamOptions: { catchup: { mode: 'xc' } },
    };
    const range = { startSec: NOW_SEC, durationSec: 60 };
    return (await findCatchupStream(storage, playlistId, channel, range, 'en')).streamUrl;
  }

  it.each([
    ["the guide's UTC offset", '20300310130000 +0100', '13-00'],
    ["the device's time zone for a guide that states none", '20300310120000', '15-00'],
  ])('uses %s', async (_, startAttribute, expectedTime) => {
    expect(await findStreamUrl(startAttribute)).toContain(`/2030-03-10:${expectedTime}/`);
  });

  it("adds the playlist's catch-up offset", async () => {
    const streamUrl = await findStreamUrl('20300310130000 +0100', { catchupOffsetMinutes: -90 });

    expect(streamUrl).toContain('/2030-03-10:11-30/');
  });
});
