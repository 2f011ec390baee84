import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { listPlaylistDownloads } from '~/db/user/downloads';
import { saveWatchedMarks } from '~/db/user/watchedMarks';
import { retainDownloadedFiles } from '~/importer/downloadedFiles';

import { openDetails } from './openDetails';
import { formatPlaylist } from '../../formatPlaylist';
import { installLockedPlaylist, listLockedContent } from '../../lockedLibrary';
import { waitForConnection } from '../../playerActions';
import { installPlaylist, renderApp } from '../../renderApp';
import { saveDownloads, saveEpisodes, saveMovie } from '../../saveDownloads';
import { leaveAppAndReturn } from '../../setAppState';
import { describeFirstEpisode } from '../../subscription';
import { provider, serveBody } from '../../testProvider';
import { purgeCatalog } from '../../testStorage';
import { findButton, navigateTo, pressButton } from '../../userActions';
import { describeVersions } from '../../viewerLibrary';

const MOVIE = 'The Last Harbor Light';

const getMovieUrl = (id) => `${provider.url}/movie/demo/seyir-demo/${id}.mp4`;
const openDownloads = ({ services }) => renderApp({ services, initialUrl: '/downloads' });

async function downloadMovie(installation) {
  await openDetails(installation ?? (await installPlaylist()), 'movie', MOVIE);
  await pressButton('Download');
}

describe('downloads', () => {
  it('downloads a movie, which then plays from its file', async () => {
    const installation = await installPlaylist();
    await downloadMovie(installation);
    await findButton(/^Saved/);

    await pressButton('Play');

    expect((await waitForConnection(installation.services.player, 1)).uri).toMatch(/^file:/);
  });

  it('opens a title at its saved version', async () => {
    const entries = ['TR Dublaj', '4K'].map((label, index) => ({
      name: `${MOVIE} (2024) ${label}`,
      url: getMovieUrl(index),
    }));
    const installation = await installPlaylist(serveBody(formatPlaylist(entries)));
    await saveDownloads(installation, await describeVersions(installation, [entries[1].name]));

    await openDetails(installation, 'movie', MOVIE);

    expect(await findButton(/^Saved/)).toBeOnTheScreen();
  });

  it('pauses and resumes a transfer', async () => {
    provider.mediaFaults.interruption = { type: 'stall', offset: 300_000 };
    await downloadMovie();
    await findButton(/^31%/);
    await navigateTo('/downloads');
    expect(
      await screen.findByText('Keep Seyir open until your downloads finish.')
    ).toBeOnTheScreen();

    await pressButton(/^Pause\b/);
    delete provider.mediaFaults.interruption;
    await pressButton(/^Resume download/);

    expect(await findButton(/^Play.+The Last Harbor Light/)).toBeOnTheScreen();
  });

  it('names the cause of a failure, and retries', async () => {
    provider.mediaFaults.body = Buffer.from('<html>');
    await downloadMovie();
    await findButton(/^The provider sent no video/);
    await navigateTo('/downloads');

    delete provider.mediaFaults.body;
    await pressButton('Retry');

    expect(await findButton(/^Play.+The Last Harbor Light/)).toBeOnTheScreen();
  });

  it('waits for Wi-Fi until the viewer allows mobile data', async () => {
    const installation = await installPlaylist();
    installation.services.connectivity.setState({ isMetered: true });
    await downloadMovie(installation);
    await findButton(/^Waiting for Wi-Fi/);
    await navigateTo('/downloads');

    await fireEvent(await screen.findByLabelText('Use mobile data'), 'valueChange', true);

    expect(await findButton(/^Play.+The Last Harbor Light/)).toBeOnTheScreen();
  });

  it('says that an HLS movie cannot be downloaded', async () => {
    const entry = { name: MOVIE, url: 'http://tv.example/movie/1.m3u8?token=a' };

    await openDetails(await installPlaylist(serveBody(formatPlaylist([entry]))), 'movie', MOVIE);

    expect(await findButton('Can’t be downloaded')).toBeOnTheScreen();
  });

  it('queues the next three episodes that are neither watched nor saved', async () => {
    const installation = await installPlaylist();
    const { storage, playlistId, services } = installation;
    services.connectivity.setState({ isMetered: true });
    const targets = [await describeFirstEpisode(storage, playlistId, 'Harbor Crossing')];
    await saveWatchedMarks(storage.userDatabase, playlistId, {
      targets,
      isWatched: true,
      mergesVersions: true,
    });
    await saveEpisodes(installation, 'Harbor Crossing', [3]);
    await openDetails(installation, 'series', 'Harbor Crossing');

    await pressButton('Download next 3');

    await findButton(/^Waiting for Wi-Fi.+Episode 2$/);
    const downloads = await listPlaylistDownloads(storage.userDatabase, playlistId);
    expect(downloads.map(({ reference }) => reference.number)).toEqual([3, 2, 4, 5]);
  });

  it('leads from the offline banner to a saved episode, without a catalog', async () => {
    const installation = await installPlaylist();
    const { services, storage, playlistId } = installation;
    await saveEpisodes(installation, 'Harbor Crossing', [1]);
    await purgeCatalog(storage, playlistId);
    services.connectivity.setState({ isConnected: false });
    await renderApp({ services });

    await pressButton(/No connection/);
    await pressButton(/^Play.+Last Departure/);

    expect((await waitForConnection(services.player, 1)).uri).toMatch(/^file:/);
    expect(screen.getByRole('heading', { name: 'Harbor Crossing' })).toBeOnTheScreen();
  });

  it('deletes all episodes of a series', async () => {
    const installation = await installPlaylist();
    await saveEpisodes(installation, 'Harbor Crossing', [1, 2]);
    await openDownloads(installation);

    await pressButton('Edit');
    await pressButton(/^Delete.+Harbor Crossing$/);

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
    expect(await installation.storage.files.listFileNames('media')).toEqual([]);
  });

  it('shows the size of the files that a restore has left, and deletes them', async () => {
    const installation = await installPlaylist();
    const { files } = installation.storage;
    await files.writeText({ directory: 'media', name: 'gone-1.mp4' }, 'x'.repeat(3072));
    await retainDownloadedFiles(files);
    await openDownloads(installation);
    expect(await screen.findByText('3 KB that the restored copy doesn’t list')).toBeOnTheScreen();

    await pressButton(/^Delete.+Files from before the restore/);

    await waitFor(() => expect(screen.getByText('0 KB in Seyir')).toBeOnTheScreen());
  });

  async function installLockedDownload() {
    const installation = await installLockedPlaylist([
      { name: 'Harbor Film', group: 'Drama', url: getMovieUrl(1) },
      { name: 'Midnight Film', group: 'XXX', url: getMovieUrl(2) },
    ]);
    await saveMovie(installation, 'Midnight Film');
    await saveMovie(installation, 'Harbor Film');
    return installation;
  }

  it('omits a locked download when the unlock ends', async () => {
    lockPolicy.startUnlock();
    await openDownloads(await installLockedDownload());
    await screen.findByText('Midnight Film');

    await leaveAppAndReturn();

    await screen.findByText('Harbor Film');
    expect(listLockedContent()).toEqual([]);
  });

  it('closes a locked file when the unlock ends', async () => {
    lockPolicy.startUnlock();
    const { player } = await openDownloads(await installLockedDownload());
    await pressButton(/^Play.+Midnight Film/);
    await waitForConnection(player, 1);

    await leaveAppAndReturn();

    await screen.findByText('Enter your PIN');
    expect(player.props).toBeNull();
    expect(listLockedContent()).toEqual([]);
  });
});
