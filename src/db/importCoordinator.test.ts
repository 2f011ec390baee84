import { setImmediate as waitForTasks } from 'node:timers/promises';

import { createImportCoordinator } from './importCoordinator';

const REQUEST = { playlistId: 'a', kind: 'catalog' };

let coordinator;
let events;

beforeEach(() => {
  coordinator = createImportCoordinator();
  events = [];
});

/** Starts an import that runs until it is aborted, and then cleans up asynchronously. */
async function startImport(request) {
  void coordinator.runImport(request, async (signal) => {
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    await waitForTasks();
    events.push(`${request.kind} ended`);
  });
  await waitForTasks();
}

it('starts an import after the cleanup of the one that it cancels', async () => {
  await startImport(REQUEST);

  await coordinator.runImport(REQUEST, async () => events.push('catalog started'));

  expect(events).toEqual(['catalog ended', 'catalog started']);
});

it.each([{ playlistId: 'b' }, { kind: 'epg' }])(
  'keeps an import running beside one with %j',
  async (difference) => {
    await startImport(REQUEST);

    await coordinator.runImport({ ...REQUEST, ...difference }, async () => undefined);

    expect(coordinator.isImporting('a', 'catalog')).toBe(true);
  }
);

it('waits for every kind of import in cancelImports', async () => {
  await startImport(REQUEST);
  await startImport({ ...REQUEST, kind: 'epg' });

  await coordinator.cancelImports('a');

  expect(events).toEqual(['catalog ended', 'epg ended']);
});

it('passes on a signal that is already aborted', async () => {
  const request = { ...REQUEST, signal: AbortSignal.abort() };

  expect(await coordinator.runImport(request, async (signal) => signal.aborted)).toBe(true);
});

it('is not importing after a task has failed', async () => {
  await coordinator.runImport(REQUEST, () => Promise.reject(new Error())).catch(() => undefined);

  expect(coordinator.isImporting('a', 'catalog')).toBe(false);
});
