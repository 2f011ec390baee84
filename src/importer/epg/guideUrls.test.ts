import { listGuideUrls } from './guideUrls';
import { DEMO_ACCOUNT } from '../../../dev/provider/accounts';
import { provider, serveBody } from '../../../test/testProvider';
import { addApiPlaylist, addM3uPlaylist, createTestStorage } from '../../../test/testStorage';

const NO_SECRETS = { password: null, m3uUrl: null, epgUrl: null };
const LINK_SECRETS = {
  password: 'a&b',
  m3uUrl: 'http://tv.example/iptv/get.php?username=ada&password=a%26b',
};
const LINK_GUIDE_URL = 'http://tv.example/iptv/xmltv.php?username=ada&password=a%26b';

it.each([
  ['nothing for a plain playlist', '', {}, []],
  [
    'the first three url-tvg guides',
    'http://a/1,http://a/2,http://a/3,http://a/4',
    {},
    ['http://a/1', 'http://a/2', 'http://a/3'],
  ],
  [
    'the xmltv.php of a get.php link after url-tvg',
    'http://a/1',
    LINK_SECRETS,
    ['http://a/1', LINK_GUIDE_URL],
  ],
  ['xmltv.php once', 'http://a/xmltv.php?token=1', LINK_SECRETS, ['http://a/xmltv.php?token=1']],
  [
    'only the entered guide URL',
    'http://a/1',
    { ...LINK_SECRETS, epgUrl: 'http://b/1' },
    ['http://b/1'],
  ],
])('lists %s', async (_, urlTvg, secrets, expectedUrls) => {
  const storage = await createTestStorage();
  const playlistId = await addM3uPlaylist(
    storage,
    serveBody(`#EXTM3U url-tvg="${urlTvg}"\n#EXTINF:-1,Kuzey\nhttp://a/1.ts\n`)
  );

  expect(await listGuideUrls(storage, playlistId, { ...NO_SECRETS, ...secrets })).toEqual(
    expectedUrls
  );
});

it('lists the xmltv.php of an API playlist', async () => {
  const storage = await createTestStorage();
  const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);

  expect(
    await listGuideUrls(storage, playlistId, { ...NO_SECRETS, password: 'seyir-demo' })
  ).toEqual([`${provider.url}/xmltv.php?username=demo&password=seyir-demo`]);
});
