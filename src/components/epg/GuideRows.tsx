import { LegendList } from '@legendapp/list/react-native';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedItems } from '~/data/useCatalogQuery';
import type { LiveChannel } from '~/db/catalog/items';

import { EpgPageProvider } from './EpgPageProvider';
import { ROW_HEIGHT } from './guideLayout';
import { GuideRow } from './GuideRow';
import type { GuideViewport } from './useGuideScroll';

type Props = { pages: PagedItems<LiveChannel>; viewport: GuideViewport; nowSec: number };

// Android's stretch effect draws the list into a texture, which cannot be this wide.
const OVERSCROLL_PROPS = Platform.select({ android: { overScrollMode: 'never' } as const });

const getChannelKey = ({ id }: LiveChannel) => id;
const getRowHeight = () => ROW_HEIGHT;

/** The vertical list of the grid. It is as wide as the timeline. */
export function GuideRows({ pages, viewport, nowSec }: Props) {
  const { bottom } = useSafeAreaInsets();
  const rowProps = useMemo(() => ({ viewport, nowSec }), [viewport, nowSec]);
  return (
    <LegendList
      data={pages.items}
      extraData={rowProps}
      renderItem={({ item, index }) => (
        <EpgPageProvider channels={pages.items} rowIndex={index}>
          <GuideRow channel={item} {...rowProps} />
        </EpgPageProvider>
      )}
      keyExtractor={getChannelKey}
      getFixedItemSize={getRowHeight}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={2}
      showsVerticalScrollIndicator={false}
      {...OVERSCROLL_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}
