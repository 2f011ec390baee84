import { useTranslator } from '~/i18n/useTranslator';

import type { GuideChannels } from './useGuideChannels';
import { CatalogEmpty } from '../browse/CatalogEmpty';
import { CatalogError } from '../catalog/CatalogError';
import { PillButton } from '../common/PillButton';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';

/** Explains why the grid has no rows. */
export function GuideStatus({ channels }: { channels: GuideChannels }) {
  const { t } = useTranslator();
  const { pages, favoritesFilter } = channels;
  if (pages.status === 'pending') return <RowSkeleton />;
  if (pages.status === 'error') {
    return (
      <ScrollingStatus>
        <CatalogError error={pages.error} onRetry={pages.refetch} />
      </ScrollingStatus>
    );
  }
  if (!favoritesFilter.isSelected) return <CatalogEmpty kind="live" />;
  return (
    <ScrollingStatus>
      <StatusMessage
        icon="heart-outline"
        title={t('epg.noFavoritesTitle')}
        hint={t('epg.noFavoritesHint')}>
        <PillButton
          variant="soft"
          label={t('epg.showChannels')}
          onPress={() => favoritesFilter.onChange(false)}
        />
      </StatusMessage>
    </ScrollingStatus>
  );
}
