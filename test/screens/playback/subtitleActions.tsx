import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { AppProviders } from '~/AppProviders';
import { OnlineSubtitlesPanel } from '~/components/player/subtitles/OnlineSubtitlesPanel';
import { RuntimeContext } from '~/data/useRuntime';
import { incrementUsedDownloadCount } from '~/db/user/subtitleQuota';
import { createPlaybackStore } from '~/playback/playbackStore';
import { getQuotaDate } from '~/subtitles/quota';
import { systemClock } from '~/utils/clock';

import { formatPlaylist } from '../../formatPlaylist';
import { findItemByTitle, playItem } from '../../playerActions';
import { installPlaylist, renderApp } from '../../renderApp';
import { serveBody } from '../../testProvider';
import { pressButton } from '../../userActions';

export const MOVIE_TITLE = 'Harbor Nocturne';
export const FIRST_RESULT = /^Release\.1080p\.WEB/;

export function installTitles() {
  const entries = [
    { name: `${MOVIE_TITLE} (2025) [1080p]`, kind: 'movie' },
    { name: 'Harbor Crossing (2023) S01E03', kind: 'series' },
    { name: 'Harbor Crossing (2023) S01E04', kind: 'series' },
  ];
  return installPlaylist(serveBody(formatPlaylist(entries)));
}

/** Plays the movie to 12:00 and opens Online Subtitles. `prepare` receives the installation first. */
export async function openPanel(prepare = () => {}) {
  const installation = await installTitles();
  await prepare(installation);
  await renderApp(installation);
  const player = await playItem(installation, 'movie', MOVIE_TITLE, 5400);
  await player.emitProgress(720, 5400);
  await pressButton('Search online subtitles');
  return { ...installation, player, client: installation.services.subtitles };
}

/** Like `openPanel`, without the Player and the other routes, which take most of a test's time. */
export async function renderPanel(prepare = () => {}) {
  const installation = await installTitles();
  await prepare(installation);
  const movie = await findItemByTitle(installation, 'movie', MOVIE_TITLE);
  const PanelRoute = () => <OnlineSubtitlesPanel content={{ kind: 'movie', movie }} />;
  await render(
    <AppProviders services={installation.services}>
      <RuntimeContext
        value={{ storage: installation.storage, playback: createPlaybackStore(systemClock) }}>
        <ExpoRoot context={getMockContext({ index: PanelRoute })} location="/" />
      </RuntimeContext>
    </AppProviders>
  );
  return { ...installation, client: installation.services.subtitles };
}

export async function spendDownloads({ storage }, downloadCount = 5) {
  for (let count = 0; count < downloadCount; count++)
    await incrementUsedDownloadCount(storage.userDatabase, getQuotaDate(new Date()));
}
