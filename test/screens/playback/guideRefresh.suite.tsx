import { screen } from '@testing-library/react-native';

import { getEpgLocation } from '~/db/storage';
import { findPlaylist, updatePlaylist } from '~/db/user/playlists';

import {
  fakeScheduleDate,
  formatSchedule,
  installImportedGuide,
  SCHEDULE,
  servePlaylistWithGuide,
} from './guideSchedule';
import { installPlaylist, renderApp } from '../../renderApp';
import { provider, serveBody } from '../../testProvider';
import { pressButton, queryButton } from '../../userActions';

describe('a guide refresh', () => {
  beforeEach(fakeScheduleDate);

  it('imports a guide that is over 12 hours old', async () => {
    const { services, storage, playlistId } = await installImportedGuide();
    await updatePlaylist(storage.userDatabase, playlistId, {
      lastRefreshedAt: '2030-03-10T05:00:00Z',
      epgRefreshedAt: '2030-03-10T06:00:00Z',
    });
    serveBody(
      formatSchedule([['kuzey.tr', 'Breaking News', '10T21:00', '10T22:00']]),
      '/guide.xml'
    );

    await renderApp({ services });

    expect(await screen.findByText('Breaking News')).toBeOnTheScreen();
  });

  it('imports the guide again after the system purged its file', async () => {
    const { services, storage, playlistId } = await installImportedGuide();
    const { epgGeneration } = await findPlaylist(storage.userDatabase, playlistId);
    await storage.files.deleteFile(getEpgLocation(playlistId, epgGeneration));

    await renderApp({ services });

    expect(await screen.findByText('Evening Bulletin')).toBeOnTheScreen();
  });
});

describe('a failed guide import', () => {
  beforeEach(fakeScheduleDate);

  /** Without `body`, the guide's URL answers 404. */
  async function renderWithGuideBody(initialUrl, body) {
    const { services } = await installPlaylist(servePlaylistWithGuide());
    if (body) serveBody(Buffer.from(body, 'latin1'), '/guide.xml');
    else provider.bodiesByPath.delete('/guide.xml');
    await renderApp({ services, initialUrl });
  }

  it.each([
    ['/', 'The guide was not found (404)', null],
    ['/', 'Seyir cannot open XZ guides', '\xfd7zXZ\0\0'],
    ['/playlists', 'Seyir cannot open ZIP guides', 'PK\x03\x04\x14'],
  ])('is explained on %s as "%s"', async (initialUrl, expectedText, body) => {
    await renderWithGuideBody(initialUrl, body);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is repeated by Retry', async () => {
    await renderWithGuideBody('/');
    await screen.findByText('The guide was not found (404)');
    serveBody(formatSchedule(SCHEDULE), '/guide.xml');

    await pressButton('Retry loading the guide');

    await screen.findByText('Evening Bulletin');
    expect(queryButton('Retry loading the guide')).toBeNull();
  });
});
