import { findCatchupEntry, saveCatchupEntry } from './catchupHistory';
import { clearHistory } from './clearHistory';
import { deleteHistoryEntries, saveHistoryEntry } from './history';
import { listHistoryPage } from './historyPages';
import { describeItem } from './itemTargets';
import { createGuideFixture } from '../../../test/guideFixture';
import { openScope } from '../../../test/testStorage';

const PROGRESS = { positionSec: 938, durationSec: 3600, finished: false };
const DERBY = { title: 'Derby', startSec: Math.floor(Date.now() / 1000) - 7200, durationSec: 3600 };

/** Stores an old entry of the channel, and a new one of `DERBY`. */
async function watchChannelAndProgramme() {
  const { storage, playlistId, channels } = await createGuideFixture([
    { name: 'Volta' },
    { name: 'Volta HD', attributes: 'catchup="shift" catchup-days="1"' },
  ]);
  const database = storage.userDatabase;
  const scope = await openScope(storage, playlistId);
  const [target, otherVersion] = channels.map(describeItem);
  await saveHistoryEntry(database, playlistId, target, { updatedAt: '2020-01-01T00:00:00Z' });
  await saveCatchupEntry(database, playlistId, { ...target, programme: DERBY }, PROGRESS);
  async function listTitles(listScope = scope) {
    const { items } = await listHistoryPage(database, playlistId, listScope, null);
    return items.map(({ entry, item }) => entry.programme?.title ?? item.name);
  }
  const lockedScope = { ...scope, lockedCategoryIds: [channels[0].categoryId] };
  return { database, playlistId, scope, lockedScope, target, otherVersion, listTitles };
}

it('lists a programme beside its channel, newest first', async () => {
  const { listTitles } = await watchChannelAndProgramme();

  expect(await listTitles()).toEqual(['Derby', 'Volta']);
});

it('omits a programme that has left the archive', async () => {
  const { database, playlistId, target, listTitles } = await watchChannelAndProgramme();
  const programme = { ...DERBY, title: 'Old', startSec: DERBY.startSec - 86_400 };

  await saveCatchupEntry(database, playlistId, { ...target, programme }, PROGRESS);

  expect(await listTitles()).toEqual(['Derby', 'Volta']);
});

it("omits a locked channel's programme", async () => {
  const { listTitles, lockedScope } = await watchChannelAndProgramme();

  expect(await listTitles(lockedScope)).toEqual([]);
});

it.each([
  ['the same', DERBY.startSec, 938],
  ['the next', DERBY.startSec + 3600, undefined],
])('gives another version %s programme with positionSec=%s', async (_, startSec, expected) => {
  const { database, playlistId, otherVersion } = await watchChannelAndProgramme();

  const entry = await findCatchupEntry(database, playlistId, {
    ...otherVersion,
    programme: { startSec },
  });

  expect(entry?.positionSec).toBe(expected);
});

it("removes a programme without its channel's entry", async () => {
  const { database, playlistId, target, listTitles } = await watchChannelAndProgramme();

  await deleteHistoryEntries(database, playlistId, [{ ...target, programme: DERBY }]);

  expect(await listTitles()).toEqual(['Volta']);
});

it.each([
  ['scope', []],
  ['lockedScope', ['Derby', 'Volta']],
])('clearing the history in %s leaves %j', async (scopeName, expectedTitles) => {
  const { database, playlistId, listTitles, ...scopes } = await watchChannelAndProgramme();

  await clearHistory(database, playlistId, { scope: scopes[scopeName] });

  expect(await listTitles()).toEqual(expectedTitles);
});
