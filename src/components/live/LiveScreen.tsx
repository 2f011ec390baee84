import { useItemPages } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';

import { ChannelList } from './ChannelList';
import { CatalogEmpty } from '../catalog/CatalogEmpty';
import { CategoryChips } from '../categories/CategoryChips';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenHeader } from '../common/ScreenHeader';

export function LiveScreen() {
  const { t } = useTranslator();
  const filter = useCategoryFilter('live');
  const { categoryId } = filter;
  const pages = useItemPages({ kind: 'live', categoryId });

  return (
    <>
      <ScreenHeader title={t('common.live')} />
      <CategoryChips filter={filter} />
      <OfflineBanner />
      <ChannelList key={categoryId} pages={pages} emptyState={<CatalogEmpty kind="live" />} />
    </>
  );
}
