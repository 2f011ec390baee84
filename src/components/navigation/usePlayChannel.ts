import { router } from 'expo-router';
import { createContext, use } from 'react';

import { ALL_CHANNELS, type ChannelList } from '~/playback/channelLists';

import { getPlayerHref } from './hrefs';

/** Names the list that the rows below belong to. Provide a memoized value. */
export const ChannelListContext = createContext<ChannelList>(ALL_CHANNELS);

/** Returns a function that opens the Player, whose Next and Previous then follow the row's list. */
export function usePlayChannel(channelId: string): () => void {
  const channelList = use(ChannelListContext);
  return () => router.navigate(getPlayerHref('live', channelId, { channelList }));
}
