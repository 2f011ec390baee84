import { getTableColumns, getTableName } from 'drizzle-orm';
import difference from 'lodash/difference';
import set from 'lodash/set';

import { parseBackup } from './format';
import { SECTIONS } from './sections';
import { createBackupText, dumpUserDatabase } from '../../test/backupFixture';
import { createSubscription, PLAYLIST_TYPES } from '../../test/subscription';
import { createTestStorage } from '../../test/testStorage';

it('has a section for every table that is not named here', async () => {
  const tableNames = Object.keys(await dumpUserDatabase(await createTestStorage()));
  const sectionTables = Object.values(SECTIONS).map(({ table }) => getTableName(table));
  const tablesWithOwnRules = ['playlists', 'item_references', 'known_categories'];

  expect(difference(tableNames, sectionTables, tablesWithOwnRules).sort()).toEqual([
    'downloads',
    'reminders',
    'subtitle_files',
    'subtitle_quota',
    'subtitle_quota_reports',
    'tmdb_cache',
    'tmdb_matches',
  ]);
});

it.each(Object.keys(SECTIONS))('restores every column of the section %s', (name) => {
  const { table, fields, insertedColumns } = SECTIONS[name];
  const restoredColumns = [
    'playlistId',
    'referenceId',
    'id',
    ...Object.keys({ ...fields, ...insertedColumns }),
  ];

  expect(difference(Object.keys(getTableColumns(table)), restoredColumns)).toEqual([]);
});

it.each(PLAYLIST_TYPES)('holds no password, link or stream URL of an %s playlist', async (type) => {
  const text = await createBackupText((await createSubscription(type)).storage);

  expect(text).not.toMatch(/Zx9|password|:\/\/[^/"]+\//i);
});

describe('parseBackup', () => {
  let text;

  beforeEach(async () => {
    text ??= await createBackupText((await createSubscription('api')).storage);
  });

  const changeField = (path, value) => JSON.stringify(set(JSON.parse(text), path, value));

  it.each([
    ['a playlist', 'not-backup', () => '#EXTM3U'],
    ['the file of another app', 'not-backup', () => changeField('app', 'other')],
    ['a cut file', 'damaged-backup', () => text.slice(0, -9)],
    [
      'an invalid row',
      'damaged-backup',
      () => changeField('playlists[0].sections.history[0].positionSec', 'x'),
    ],
    ['a path as an id', 'damaged-backup', () => changeField('playlists[0].playlist.id', '../user')],
    [
      'a file as a server',
      'damaged-backup',
      () => changeField('playlists[0].playlist.serverUrl', 'file:///a'),
    ],
    ['a later format', 'newer-backup', () => '{"app":"seyir","version":2}'],
  ])('refuses %s as %s', (_, code, getText) => {
    expect(() => parseBackup(getText())).toThrow(expect.objectContaining({ code }));
  });

  it.each([
    ['playlist.id', '0f8fad5b'],
    ['playlist.name', '\u200b'],
    ['playlist.serverUrl', null],
    ['playlist.epgOffsetMinutes', 9e15],
    ['sections.favorites[0].listName', 'Deleted list'],
  ])('refuses a file that was edited to %s=%j', (path, value) => {
    expect(() => parseBackup(changeField(`playlists[0].${path}`, value))).toThrow(
      expect.objectContaining({ code: 'damaged-backup' })
    );
  });

  it('drops parentalEnabled and unknown values from the settings', () => {
    const settings = { parentalEnabled: false, language: 'xx', theme: 'light' };

    expect(
      parseBackup(changeField('preferences.settings', settings)).preferences.settings
    ).toStrictEqual({ theme: 'light' });
  });
});
