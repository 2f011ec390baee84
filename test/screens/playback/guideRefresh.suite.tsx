import { screen } from '@testing-library/react-native';

import { getEpgLocation } from '~/db/storage';
import { findPlaylist, updatePlaylist } from '~/db/user/playlists';

import { fakeScheduleDate, formatSchedule, installImportedGuide } from './guideSchedule';
import { renderApp } from '../../renderApp';
import { serveBody } from '../../testProvider';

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
