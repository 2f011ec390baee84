import { useItemPages } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';

import { ChannelList } from './ChannelList';
import { CatalogEmpty } from '../catalog/CatalogEmpty';
import { CategoryChips } from '../catalog/CategoryChips';
import { useCategoryFilter } from '../catalog/useCategoryFilter';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenHeader } from '../common/ScreenHeader';

export function LiveScreen() {
  const { t } = useTranslator();
  const { categories, selectedCategory, selectCategory } = useCategoryFilter('live');
  const categoryId = selectedCategory?.id ?? null;
  const pages = useItemPages({ kind: 'live', categoryId });

  return (
    <>
      <ScreenHeader title={t('common.live')} />
      <CategoryChips categories={categories} selectedId={categoryId} onSelect={selectCategory} />
      <OfflineBanner />
      <ChannelList key={categoryId} pages={pages} emptyState={<CatalogEmpty kind="live" />} />
    </>
  );
}
