import { findItem } from '~/db/catalog/items';
import { saveChosenVersion, savePictureMode } from '~/db/user/channelPreferences';

import { readPlaybackItem } from './readPlaybackItem';
import { importEntries } from '../../test/importEntries';

const NEWS = 'live;TR | News';
const PREMIUM = 'live;TR | Premium';
const SD_ID = `${NEWS};Kanal 1 SD`;
const HD_ID = `${NEWS};Kanal 1 HD`;
const FHD_ID = `${PREMIUM};Kanal 1 FHD`;
const ENTRIES = [
  { name: 'Kanal 1', group: 'DE | News' },
  { name: 'Kanal 1 SD', group: 'TR | News' },
  { name: 'Kanal 1 HD', group: 'TR | News', attributes: 'catchup="shift" catchup-days="1"' },
  { name: 'Kanal 1 FHD', group: 'TR | Premium', attributes: 'catchup="shift" catchup-days="3"' },
  { name: 'Kanal 10', group: 'TR | News' },
];
const CATCHUP = { startSec: 1_700_000_000, durationSec: 3600 };
const PREMIUM_LOCK = { lockedCategoryIds: [PREMIUM] };

let library;

beforeEach(async () => {
  library = await importEntries(ENTRIES);
});

function readChannel({ itemId = SD_ID, catchup, scope, unprotectedScope = scope } = {}) {
  const { storage, playlistId } = library;
  const context = {
    storage,
    scope: { ...library.scope, ...scope },
    unprotectedScope: { ...library.scope, ...unprotectedScope },
    getLanguage: () => 'en',
    preferredEngine: 'native',
    platform: 'ios',
  };
  return readPlaybackItem(context, { playlistId, itemType: 'live', itemId, catchup });
}

const listQualities = async (options) =>
  (await readChannel(options)).streams.map(({ version }) => version.quality);

describe('the versions of a channel', () => {
  it("exclude another country's channel of the same name", async () => {
    expect(await listQualities()).toEqual(['SD', 'HD', 'FHD']);
  });

  it.each([
    ['locked', { scope: PREMIUM_LOCK }],
    ['protected, during an unlock', { unprotectedScope: PREMIUM_LOCK }],
    ['hidden', { scope: { hiddenCategoryIds: [PREMIUM] } }],
  ])('exclude one that is %s', async (_, options) => {
    expect(await listQualities(options)).toEqual(['SD', 'HD']);
  });

  it('include a protected one when the viewer has opened it during an unlock', async () => {
    expect(await listQualities({ itemId: FHD_ID, unprotectedScope: PREMIUM_LOCK })).toContain(
      'FHD'
    );
  });

  it('begin with the requested one while lists do not merge them', async () => {
    const item = await readChannel({ scope: { mergesVersions: false } });

    expect(item.chosenVersionId).toBe(SD_ID);
  });
});

it.each([
  ['FHD', {}],
  ['HD', PREMIUM_LOCK],
])('plays catch-up from the longest archive, %s, with the scope %j', async (quality, scope) => {
  expect(await listQualities({ catchup: CATCHUP, scope })).toEqual([quality]);
});

describe('a chosen version and picture mode', () => {
  async function chooseVersion(versionId) {
    const { storage, playlistId, scope } = library;
    const version = versionId && (await findItem(scope, 'live', versionId));
    await saveChosenVersion(
      storage.userDatabase,
      playlistId,
      await findItem(scope, 'live', SD_ID),
      version
    );
  }

  beforeEach(async () => {
    const { storage, playlistId, scope } = library;
    await savePictureMode(
      storage.userDatabase,
      playlistId,
      await findItem(scope, 'live', SD_ID),
      '4:3'
    );
    await chooseVersion(HD_ID);
  });

  it('apply to every version', async () => {
    expect(await readChannel({ itemId: FHD_ID })).toMatchObject({
      chosenVersionId: HD_ID,
      pictureMode: '4:3',
    });
  });

  it('are changed separately', async () => {
    await chooseVersion(null);

    expect(await readChannel()).toMatchObject({ chosenVersionId: undefined, pictureMode: '4:3' });
  });

  it('survive a refresh that renames every version', async () => {
    const entries = ENTRIES.map((entry) => ({ ...entry, name: entry.name.toUpperCase() }));
    library.scope = await library.refreshEntries(entries);

    expect(await readChannel({ itemId: `${NEWS};KANAL 1 SD` })).toMatchObject({
      chosenVersionId: `${NEWS};KANAL 1 HD`,
      pictureMode: '4:3',
    });
  });

  it('select no other quality after a refresh that removes the version', async () => {
    library.scope = await library.refreshEntries(
      ENTRIES.filter(({ name }) => name !== 'Kanal 1 HD')
    );

    expect((await readChannel()).chosenVersionId).toBeUndefined();
  });
});
