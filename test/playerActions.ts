import { act, screen, waitFor } from '@testing-library/react-native';

import { getPlayerHref } from '~/components/navigation/hrefs';
import { listEpisodePage } from '~/db/catalog/episodes';
import { findItemsByTitle } from '~/db/catalog/itemPages';

import { installPlaylist, renderApp } from './renderApp';
import { openScope } from './testStorage';
import { navigateTo } from './userActions';

const readSystemTime = Date.now;
let clockOffsetMs = 0;

afterEach(() => {
  Date.now = readSystemTime;
  clockOffsetMs = 0;
});

/** Moves `Date.now`, which the player's timeouts read on their next tick. */
export function advanceClock(durationMs) {
  clockOffsetMs += durationMs;
  Date.now = () => readSystemTime() + clockOffsetMs;
}

export async function findItemByTitle({ storage, playlistId }, kind, title) {
  const [item] = await findItemsByTitle(await openScope(storage, playlistId), kind, title);
  return item;
}

/** Waits until `connectionCount` streams have been opened, and returns the last one. */
export async function waitForConnection(player, connectionCount) {
  await waitFor(() => expect(player.connections).toHaveLength(connectionCount));
  await act(async () => {});
  return player.connections.at(-1);
}

export async function expectPlayback({ services }, fileName, startPositionSec) {
  await waitFor(() =>
    expect(services.player.connections).toMatchObject([
      { uri: expect.stringContaining(`/${fileName}`), startPositionSec },
    ])
  );
}

/** Launches the app at the Player's link, which renders no tab. Returns the fake player. */
export async function launchPlayer(itemType, itemId, { installation, ...start } = {}) {
  const { services } = installation ?? (await installPlaylist());
  const { pathname, params } = getPlayerHref(itemType, itemId, start);
  await renderApp({ services, initialUrl: `${pathname}?${new URLSearchParams(params)}` });
  return services.player;
}

/** Starts the stream that brings the number of connections to `connectionCount`. */
export async function startConnection(player, connectionCount, durationSec = null) {
  await waitForConnection(player, connectionCount);
  await player.startStream(durationSec);
  return player;
}

async function openPlayer(installation, href) {
  await screen.findByRole('heading', { name: 'Live' });
  await navigateTo(href);
  return installation.services.player;
}

/** Opens the Player by its link, and returns the fake player. */
export async function openItem(installation, kind, title, start) {
  const item = await findItemByTitle(installation, kind, title);
  return openPlayer(installation, getPlayerHref(kind, item.id, start));
}

/** Like `openItem`, and starts the stream. */
export async function playItem(installation, kind, title, durationSec = null) {
  const player = await openItem(installation, kind, title);
  return startConnection(player, 1, durationSec);
}

export async function findEpisodeId(installation, seriesTitle, { season, number }) {
  const scope = await openScope(installation.storage, installation.playlistId);
  const series = await findItemByTitle(installation, 'series', seriesTitle);
  const { items } = await listEpisodePage(scope, { seriesId: series.id, season }, null);
  return items.find((episode) => episode.number === number).id;
}

export async function playEpisode(installation, seriesTitle, { durationSec, ...numbering }) {
  const episodeId = await findEpisodeId(installation, seriesTitle, numbering);
  const player = await openPlayer(installation, getPlayerHref('episode', episodeId));
  return startConnection(player, 1, durationSec);
}
