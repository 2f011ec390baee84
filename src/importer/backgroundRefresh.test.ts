import { createBackgroundRefresh } from './backgroundRefresh';
import { deleteFiles } from './deleteFiles';
import { importPlaylist } from './importPlaylist';
import { savePlaylist } from './savePlaylist';
import { pauseNextRead } from '../../test/subscription';
import { getDemoPlaylistUrl } from '../../test/testProvider';
import { addM3uPlaylist, createTestStorage } from '../../test/testStorage';

let storage;
let playlistId;
let runRefresh;
let refreshIfDue;

beforeEach(async () => {
  storage = await createTestStorage();
  playlistId = await addM3uPlaylist(storage, getDemoPlaylistUrl());
  runRefresh = jest.fn();
  refreshIfDue = createBackgroundRefresh(storage, runRefresh);
});

afterEach(() => jest.restoreAllMocks());

function advanceClock({ hours = 0, minutes = 0 }) {
  const timeMs = Date.now() + (hours * 60 + minutes) * 60_000;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

function requestRefresh({ isMetered = false, signal = new AbortController().signal } = {}) {
  return refreshIfDue({ playlistId, isMetered, signal });
}

it.each([
  { hours: 23, isMetered: false, refreshCount: 0 },
  { hours: 25, isMetered: false, refreshCount: 1 },
  { hours: 25, isMetered: true, refreshCount: 0 },
  { hours: -25, isMetered: false, refreshCount: 1 },
])(
  'starts $refreshCount refreshes after $hours hours with isMetered=$isMetered',
  async ({ hours, isMetered, refreshCount }) => {
    advanceClock({ hours });

    await requestRefresh({ isMetered });

    expect(runRefresh).toHaveBeenCalledTimes(refreshCount);
  }
);

it('refreshes a purged catalog on a metered connection', async () => {
  await deleteFiles(storage.files, 'catalogs', () => true);

  await requestRefresh({ isMetered: true });

  expect(runRefresh).toHaveBeenCalledTimes(1);
});

it('skips a playlist that was never imported', async () => {
  const form = { name: 'Travel', type: 'm3u', m3uUrl: getDemoPlaylistUrl() };
  playlistId = await savePlaylist(storage, form);

  await requestRefresh();

  expect(runRefresh).not.toHaveBeenCalled();
});

it('skips a playlist that is being imported', async () => {
  advanceClock({ hours: 25 });
  const pause = pauseNextRead(storage.files);
  const runningImport = importPlaylist(storage, playlistId);

  await requestRefresh();
  pause.resume();
  await runningImport;

  expect(runRefresh).not.toHaveBeenCalled();
});

it.each([
  { outcome: 'failure', minutes: 59, retryCount: 0 },
  { outcome: 'failure', minutes: 60, retryCount: 1 },
  { outcome: 'cancel', minutes: 4, retryCount: 0 },
  { outcome: 'cancel', minutes: 5, retryCount: 1 },
])(
  'starts $retryCount retries $minutes minutes after a $outcome',
  async ({ outcome, minutes, retryCount }) => {
    const controller = new AbortController();
    runRefresh.mockImplementationOnce(async () => {
      if (outcome === 'cancel') controller.abort();
      throw new Error(outcome);
    });
    advanceClock({ hours: 25 });
    await requestRefresh({ signal: controller.signal });
    runRefresh.mockClear();
    advanceClock({ minutes });

    await requestRefresh();

    expect(runRefresh).toHaveBeenCalledTimes(retryCount);
  }
);
