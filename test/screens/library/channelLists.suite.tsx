import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { saveHistoryEntry } from '~/db/user/history';
import { saveNamedList } from '~/db/user/namedLists';

import { formatPlaylist } from '../../formatPlaylist';
import { startConnection } from '../../playerActions';
import { installPlaylist, renderApp } from '../../renderApp';
import { serveBody } from '../../testProvider';
import {
  findButton,
  listButtonLabels,
  pressButton,
  queryButton,
  typeText,
  waitForToast,
} from '../../userActions';
import { addFavoriteVersions, describeVersions, listFavoriteNames } from '../../viewerLibrary';

const NAMES = ['TV Ada', 'TV Bora', 'TV Çınar', 'TV Deniz'];

function installChannels(names) {
  return installPlaylist(serveBody(formatPlaylist(names.map((name) => ({ name })))));
}

/** Favorites, the list Sports and Recent each have their own channels and order. */
async function renderLists(initialUrl) {
  const installation = await installChannels(NAMES);
  const { services, storage, playlistId } = installation;
  await addFavoriteVersions(installation, ['TV Çınar', 'TV Ada', 'TV Deniz']);
  const { id } = await saveNamedList(storage.userDatabase, { playlistId, name: 'Sports' });
  await addFavoriteVersions(installation, ['TV Deniz', 'TV Bora'], id);
  for (const target of await describeVersions(installation, ['TV Ada', 'TV Bora', 'TV Çınar']))
    await saveHistoryEntry(storage.userDatabase, playlistId, target);
  await renderApp({ services, initialUrl });
  return installation;
}

function expectRows(names) {
  const listNames = () => listButtonLabels(/^TV /).map((label) => label.split(' · ')[0]);
  return waitFor(() => expect(listNames()).toEqual(names));
}

async function runRowAction(label, actionName) {
  await fireEvent(await screen.findByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function checkChannel(name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

describe("the viewer's lists in Live", () => {
  it('are the first chips', async () => {
    await renderLists('/');

    await waitFor(() =>
      expect(listButtonLabels(/^(Favorites|Sports|Recent|All|General)$/)).toEqual([
        'Favorites',
        'Sports',
        'Recent',
        'All',
        'General',
      ])
    );
  });

  it.each([
    ['Favorites', ['TV Ada', 'TV Deniz', 'TV Çınar']],
    ['Sports', ['TV Bora', 'TV Deniz', 'TV Bora']],
    ['Recent', ['TV Bora', 'TV Ada', 'TV Çınar']],
  ])('make Next channel follow %s', async (chipLabel, expectedNames) => {
    const { player } = (await renderLists('/')).services;
    await pressButton(chipLabel);
    const playedNames = [];

    for (const label of [new RegExp(`^${expectedNames[0]}`), 'Next channel', 'Next channel']) {
      await pressButton(label);
      await startConnection(player, playedNames.length + 1);
      playedNames.push(player.props.nowPlaying.title);
    }

    expect(playedNames).toEqual(expectedNames);
  });
});

it.each([
  ['the Guide', '/guide'],
  ['the Player', '/player?itemType=live&itemId=live:101'],
])('lists the channels of a named list in %s', async (_title, initialUrl) => {
  const installation = await installPlaylist();
  const { services, storage, playlistId } = installation;
  const { id } = await saveNamedList(storage.userDatabase, { playlistId, name: 'Evening' });
  await addFavoriteVersions(installation, ['Volta Sport 2'], id);
  await renderApp({ services, initialUrl });
  await findButton(/^Volta Sport 1/);

  await pressButton('Evening');

  await waitFor(() => expect(listButtonLabels(/^Volta Sport 1/)).toEqual([]));
  expect(await findButton(/^Volta Sport 2/)).toBeOnTheScreen();
});

describe('editing Favorites', () => {
  it.each([
    ['moveUp', 'TV Deniz · 3 of 3', ['TV Çınar', 'TV Deniz', 'TV Ada']],
    ['moveDown', 'TV Çınar · 1 of 3', ['TV Ada', 'TV Çınar', 'TV Deniz']],
    ['moveToTop', 'TV Deniz · 3 of 3', ['TV Deniz', 'TV Çınar', 'TV Ada']],
  ])('saves the screen-reader action %s', async (actionName, label, expectedNames) => {
    const installation = await renderLists('/favorites');
    await pressButton('Edit');

    await runRowAction(label, actionName);

    await waitFor(async () => expect(await listFavoriteNames(installation)).toEqual(expectedNames));
  });

  it('reports a failed move, and restores the order', async () => {
    const { storage } = await renderLists('/favorites');
    await storage.userDatabase.executeSql(
      "CREATE TRIGGER fail_update BEFORE UPDATE ON favorites BEGIN SELECT RAISE(FAIL, 'disk full'); END"
    );
    await pressButton('Edit');

    await runRowAction('TV Deniz · 3 of 3', 'moveToTop');

    await waitForToast('Could not update Favorites');
    expect(await screen.findByLabelText('TV Deniz · 3 of 3')).toBeOnTheScreen();
  });

  it('moves row 101 to the top with its button', async () => {
    const names = range(1, 102).map((number) => `TV ${number}`);
    const installation = await installChannels(names);
    await addFavoriteVersions(installation, names);
    await renderApp({ services: installation.services, initialUrl: '/favorites' });
    await pressButton('Edit');

    await fireEvent.press(await screen.findByLabelText(/^Move to top/));

    await waitFor(async () => expect((await listFavoriteNames(installation))[0]).toBe('TV 101'));
  });
});

describe('a named list', () => {
  it('is created, and gets several channels in the order in which they are checked', async () => {
    await renderLists('/favorites');
    await pressButton('New list');
    await typeText('List name', 'News');
    await pressButton('Save');

    await pressButton('Add channels');
    await checkChannel(/^TV Çınar/);
    await checkChannel(/^TV Bora/);
    await pressButton('Add 2 channels');

    await expectRows(['TV Çınar', 'TV Bora']);
  });

  it('cannot take the name of another list', async () => {
    await renderLists('/modals/list-editor');

    await typeText('List name', ' sports ');
    await pressButton('Save');

    expect(await screen.findByText('Another list has this name')).toBeOnTheScreen();
  });

  it('is renamed', async () => {
    await renderLists('/favorites');
    for (const label of ['Sports', 'Edit', 'Rename']) await pressButton(label);

    await typeText('List name', 'Football');
    await pressButton('Save');

    expect(await findButton('Football')).toBeSelected();
  });

  it('is deleted after a confirmation', async () => {
    await renderLists('/favorites');

    for (const label of ['Sports', 'Edit', 'Delete list']) await pressButton(label);

    await waitFor(() => expect(queryButton('Sports')).not.toBeOnTheScreen());
  });
});
