import { screen } from '@testing-library/react-native';

import { getPlayerHref } from '~/components/navigation/hrefs';
import { lockPolicy } from '~/data/lockPolicy';

import { installLockedLibrary, installLockedPlaylist } from '../../lockedLibrary';
import { waitForConnection } from '../../playerActions';
import { renderApp } from '../../renderApp';

export const CHANNELS = [
  { name: 'Kuzey News', group: 'News' },
  { name: 'Ring TV', group: 'DÖVÜŞ SPORLARI' },
  { name: 'Midnight Chess', group: 'XXX' },
];

export const findPinPrompt = () => screen.findByText('Enter your PIN');
export const startUnlock = () => lockPolicy.startUnlock();

/** Launches at `initialUrl` with `CHANNELS` and parental controls on. */
export async function renderScreen(initialUrl) {
  const installation = await installLockedPlaylist(CHANNELS);
  await renderApp({ services: installation.services, initialUrl });
  return installation;
}

/** Launches the locked library from the link that `getHref` builds from its item ids. */
export async function renderLink(getHref) {
  const { services, ids } = await installLockedLibrary();
  const { pathname, params } = getHref(ids);
  return renderApp({ services, initialUrl: `${pathname}?${new URLSearchParams(params)}` });
}

export async function startPlayback(itemType, title) {
  const { player } = await renderLink((ids) => getPlayerHref(itemType, ids[title]));
  await waitForConnection(player, 1);
  await player.startStream(itemType === 'live' ? null : 3600);
  return player;
}
