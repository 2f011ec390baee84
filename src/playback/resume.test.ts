import { findHistoryEntry } from '~/db/user/history';
import { findItemTarget } from '~/db/user/itemTargets';

import { getResumePositionSec, isFinished, saveProgress } from './resume';
import { importEntries } from '../../test/importEntries';

it.each([
  [29, null],
  [30, 30],
  [950, 950],
  [951, null],
])('resumes positionSec=%d of 1000 at %p', (positionSec, expected) => {
  expect(getResumePositionSec({ positionSec, durationSec: 1000 })).toBe(expected);
});

it.each([
  [949, 1000, false],
  [950, 1000, true],
  [300, 0, false],
])('positionSec=%d of durationSec=%d has isFinished=%p', (positionSec, durationSec, expected) => {
  expect(isFinished({ positionSec, durationSec })).toBe(expected);
});

describe('saveProgress', () => {
  async function savePositions(...positionsSec) {
    const { storage, playlistId, scope } = await importEntries([{ name: 'Kum', kind: 'movie' }]);
    const target = await findItemTarget(scope, 'movie', 'movie;General;Kum');
    for (const positionSec of positionsSec)
      await saveProgress(storage.userDatabase, playlistId, target, {
        positionSec,
        durationSec: 1000,
      });
    return findHistoryEntry(storage.userDatabase, playlistId, target);
  }

  it('stores the last position in whole seconds', async () => {
    expect(await savePositions(500, 300.8)).toMatchObject({ positionSec: 300, finished: false });
  });

  it('sets finished at 95%', async () => {
    expect(await savePositions(950)).toMatchObject({ finished: true });
  });

  it('keeps finished during the first 30 s of a replay', async () => {
    expect(await savePositions(1000, 29)).toMatchObject({ finished: true });
  });

  it('clears finished when a replay reaches 30 s', async () => {
    expect(await savePositions(1000, 30)).toMatchObject({ finished: false });
  });
});
