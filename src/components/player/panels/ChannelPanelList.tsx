import { useState } from 'react';

import { useChannelPagesAround } from '~/data/query.channelPages';
import { usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getLiveChannel } from '~/playback/playbackState';

import { ChannelPanelRow, ROW_HEIGHT } from './ChannelPanelRow';
import { AppText } from '../../common/AppText';
import { PagedList } from '../../common/PagedList';
import { ReadError } from '../../common/ReadError';
import { ScrollingStatus } from '../../common/ScrollingStatus';
import { RowSkeleton } from '../../common/Skeleton';
import { EpgPageProvider } from '../../epg/EpgPageProvider';

const LEADING_ROW_COUNT = 2;

/** Opens at the playing channel, or at the top of a category that does not hold it. */
export function ChannelPanelList({ categoryId }: { categoryId: string | null }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const [initialChannel] = useState(() => getLiveChannel(playback.getState()));
  const isListed = initialChannel && [null, initialChannel.categoryId].includes(categoryId);
  const pages = useChannelPagesAround(isListed ? initialChannel.position : 0, categoryId);

  if (pages.status === 'pending') return <RowSkeleton />;
  if (pages.status === 'error')
    return (
      <ScrollingStatus>
        <ReadError onRetry={pages.refetch} />
      </ScrollingStatus>
    );
  if (pages.items.length === 0)
    return (
      <AppText color="textMuted" className="p-4">
        {t('categories.allExcludedHint')}
      </AppText>
    );
  const initialIndex = pages.items.findIndex(({ id }) => id === initialChannel?.id);
  return (
    <PagedList
      pages={pages}
      estimatedItemSize={ROW_HEIGHT}
      initialScrollIndex={Math.max(0, initialIndex - LEADING_ROW_COUNT)}
      maintainVisibleContentPosition
      onStartReached={pages.loadPreviousPage}
      onStartReachedThreshold={2}
      horizontalPadding={8}
      renderItem={({ item, index }) => (
        <EpgPageProvider channels={pages.items} rowIndex={index}>
          <ChannelPanelRow channel={item} categoryId={categoryId} />
        </EpgPageProvider>
      )}
    />
  );
}
