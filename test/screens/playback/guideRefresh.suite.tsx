import { screen } from '@testing-library/react-native';

import * as importThrottle from '~/db/importThrottle';
import { getEpgLocation } from '~/db/storage';
import { findPlaylist, updatePlaylist } from '~/db/user/playlists';

import {
  countRequests,
  expectStreamUri,
  fakeScheduleDate,
  formatSchedule,
  installImportedGuide,
  PLAYER_URL,
  servePlaylistWithGuide,
} from './guideSchedule';
import { renderApp, renderAppWithPlaylist } from '../../renderApp';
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

  it('starts no import during playback', async () => {
    const { services } = await renderAppWithPlaylist({
      playlistUrl: servePlaylistWithGuide(),
      initialUrl: PLAYER_URL,
    });

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8');

    expect(countRequests('/guide.xml')).toBe(0);
  });

  it('is throttled until a stream has started', async () => {
    const { services } = await installImportedGuide();
    const releaseThrottle = jest.fn();
    jest
      .spyOn(importThrottle, 'createImportThrottle')
      .mockReturnValueOnce({ engage: () => releaseThrottle });
    await renderApp({ services, initialUrl: PLAYER_URL });
    await expectStreamUri(services, 'http://tv.example/live/0.m3u8');
    expect(releaseThrottle).not.toHaveBeenCalled();

    await services.player.startStream();

    expect(releaseThrottle).toHaveBeenCalledTimes(1);
  });
});
