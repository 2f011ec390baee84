import { saveGuideChoice } from '~/db/user/channelPreferences';
import { addFavorites } from '~/db/user/favorites';
import { describeItem } from '~/db/user/itemTargets';
import { getPlaylist, updatePlaylist } from '~/db/user/playlists';
import { updateCategories } from '~/parental/categories';

import { findDueGuideImport } from './guideJobs';
import { formatGuide, formatProgramme } from '../../test/formatGuide';
import { createGuideFixture, getTimeSec, KUZEY_ENTRY, NOW_SEC } from '../../test/guideFixture';

const IMPORTED_AT = new Date(NOW_SEC * 1000).toISOString();
// Each channel has programmes until hour 48.
const GUIDE = formatGuide(
  ['kuzey.tr', 'volta.tr', 'vadi.tr'].flatMap((channelId) =>
    [0, 16, 32].map((hour) =>
      formatProgramme({
        channelId,
        title: 'A',
        startSec: getTimeSec(hour),
        endSec: getTimeSec(hour + 16),
      })
    )
  )
);

/** Imports the guide while Volta is hidden. `vadi.tr` matches no channel. */
async function importGuide() {
  const fixture = await createGuideFixture([
    KUZEY_ENTRY,
    { name: 'Volta', group: 'Sports', attributes: 'tvg-id="volta.tr"' },
  ]);
  const { storage, playlistId, channels } = fixture;
  const { userDatabase } = storage;
  const setHidden = (hidden) =>
    updateCategories(storage, playlistId, [channels[1].categoryId], { hidden });
  async function refreshGuide() {
    await fixture.importGuides([GUIDE]);
    await updatePlaylist(userDatabase, playlistId, {
      lastRefreshedAt: IMPORTED_AT,
      epgRefreshedAt: IMPORTED_AT,
    });
  }
  await setHidden(true);
  await refreshGuide();

  return {
    refreshGuide,
    changes: {
      shown: () => setHidden(false),
      favorited: () => addFavorites(userDatabase, playlistId, [describeItem(channels[1])]),
      chosen: () =>
        saveGuideChoice(userDatabase, playlistId, channels[0], { id: 'vadi.tr', name: 'vadi.tr' }),
    },
    async findDueJob(hour) {
      const environment = { storage, listDeviceCountries: () => [] };
      const conditions = { nowMs: getTimeSec(hour) * 1000, isActivePlaylist: true };
      return findDueGuideImport(
        environment,
        await getPlaylist(userDatabase, playlistId),
        conditions
      );
    },
  };
}

it.each([
  { hour: 13, allowsMetered: false },
  { hour: 41, allowsMetered: false },
  { hour: 43, allowsMetered: true },
  { hour: 99, allowsMetered: true },
])('has allowsMetered=$allowsMetered at hour $hour', async ({ hour, allowsMetered }) => {
  const { findDueJob } = await importGuide();

  expect(await findDueJob(hour)).toMatchObject({ allowsMetered });
});

it.each([
  { hour: 1, allowsMetered: false },
  { hour: 11, allowsMetered: true },
])(
  "has allowsMetered=$allowsMetered at hour $hour of a chosen channel's preview",
  async ({ hour, allowsMetered }) => {
    const { changes, findDueJob } = await importGuide();

    await changes.chosen();

    expect(await findDueJob(hour)).toMatchObject({ allowsMetered });
  }
);

it('is not due for the channels that it skipped', async () => {
  const { findDueJob } = await importGuide();

  expect(await findDueJob(1)).toBeNull();
});

it.each(['shown', 'favorited', 'chosen'])(
  'is due once after a skipped channel is %s',
  async (changeName) => {
    const { changes, refreshGuide, findDueJob } = await importGuide();
    await changes[changeName]();
    expect(await findDueJob(1)).not.toBeNull();

    await refreshGuide();

    expect(await findDueJob(1)).toBeNull();
  }
);
