import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Movie, Series } from '~/db/catalog/items';
import type { TitleDetails } from '~/iptv/titleDetails';

import { TOP_BAR_HEIGHT } from './DetailTopBar';
import { ROW_MARGIN, useBreakpoint, useSidePadding } from '../common/breakpoints';
import { Poster } from '../common/Poster';
import { useScrollBottomPadding } from '../common/useScrollBottomPadding';

type PosterProps = { item: Movie | Series; details: TitleDetails | null };
type DetailLayout = { hasSidebar: boolean; paddingLeft: number; paddingRight: number };

const COLUMN_WIDTH = 300;
const SIDEBAR_WIDTH = COLUMN_WIDTH + 2 * ROW_MARGIN;
/** The version chips, two rows of buttons and the progress. */
const ACTIONS_HEIGHT = 220;

/** The paddings are those of the scrolling content, which stays mounted across breakpoints. */
export function useDetailLayout(): DetailLayout {
  const hasSidebar = useBreakpoint() === 'expanded';
  const { paddingLeft, paddingRight } = useSidePadding();
  const sidebarPadding = hasSidebar ? ROW_MARGIN + SIDEBAR_WIDTH : 0;
  return { hasSidebar, paddingLeft: paddingLeft + sidebarPadding, paddingRight };
}

export function DetailPoster({ item, details, width }: PosterProps & { width: number }) {
  return (
    <View style={{ width }}>
      <Poster title={item.title} posterUrl={item.posterUrl ?? details?.posterUrl ?? null} />
      <View className="absolute inset-x-0 top-0 aspect-[2/3] rounded-poster border border-border" />
    </View>
  );
}

/** The left column of an expanded window. The poster shrinks to keep `children` visible. */
export function DetailSidebar({ item, details, children }: PosterProps & { children: ReactNode }) {
  const top = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const left = useSidePadding().paddingLeft + ROW_MARGIN;
  const paddingBottom = useScrollBottomPadding(true);
  const maxPosterHeight = useWindowDimensions().height - top - ACTIONS_HEIGHT;
  const posterWidth = Math.min(COLUMN_WIDTH, (maxPosterHeight * 2) / 3);
  return (
    <ScrollView
      scrollsToTop={false}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      style={{ position: 'absolute', top, bottom: 0, left, width: SIDEBAR_WIDTH }}
      contentContainerStyle={{ paddingBottom }}>
      <View className="items-center pt-2">
        <DetailPoster item={item} details={details} width={posterWidth} />
      </View>
      {children}
    </ScrollView>
  );
}
