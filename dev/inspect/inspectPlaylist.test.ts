import { inspectPlaylist } from './inspectPlaylist';
import { parseOptions } from './options';
import { formatPlaylist } from '../../test/formatPlaylist';
import { serveBody } from '../../test/testProvider';
import { createDataDirectory } from '../../test/testStorage';

const ENTRIES = [
  { name: 'TR: Kuzey HD', group: 'TR | News' },
  { name: 'TR: Kuzey SD', group: 'TR | News' },
  { name: 'Ring', group: 'Sports' },
];

function inspectEntries(entries, ...options) {
  return inspectPlaylist(parseOptions([serveBody(formatPlaylist(entries)), ...options]));
}

it("lists every version under the provider's name and its clean name", async () => {
  const { live } = await inspectEntries(ENTRIES, '--search', 'kuzey');

  expect(live).toMatchObject([
    { name: 'TR: Kuzey HD', displayName: 'Kuzey' },
    { name: 'TR: Kuzey SD', displayName: 'Kuzey', groupKey: live[0].groupKey },
  ]);
});

it('lists a channel of two groups once', async () => {
  const { live } = await inspectEntries([{ name: 'Ring', group: 'Sports;News' }]);

  expect(live).toMatchObject([{ category: 'Sports' }]);
});

it('prints the country of each category', async () => {
  const { categories } = await inspectEntries(ENTRIES);

  expect(categories.map(({ country }) => country)).toEqual(['TR', null]);
});

it.each([
  ['--favorite=live;TR | News;TR: Kuzey SD', 'isFavorite', [false, true, true]],
  ['--lock=Sports', 'isLocked', [true, false, false]],
])('keeps %s through a refresh', async (option, field, expectedValues) => {
  const directoryOption = `--data-directory=${createDataDirectory()}`;
  await inspectEntries(ENTRIES, directoryOption, option);

  const { live } = await inspectEntries([...ENTRIES].reverse(), directoryOption);

  expect(live.map((channel) => channel[field])).toEqual(expectedValues);
});

it.each([
  ['--favorite=live:9', '--favorite=live:9 is not the id of an item'],
  ['--lock=Kids', '--lock=Kids is not the name of a category'],
])('rejects %s', async (option, expectedMessage) => {
  await expect(inspectEntries(ENTRIES, option)).rejects.toThrow(expectedMessage);
});
