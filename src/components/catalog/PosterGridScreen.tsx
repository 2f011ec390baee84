import { useItemPages } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';

import { CatalogEmpty } from './CatalogEmpty';
import { PosterGrid } from './PosterGrid';
import { CategoryChips } from '../categories/CategoryChips';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionHeading } from '../common/SectionHeading';

export function PosterGridScreen({ kind }: { kind: 'movie' | 'series' }) {
  const { t, formatNumber } = useTranslator();
  const filter = useCategoryFilter(kind);
  const { categoryId, selectedCategory } = filter;
  const pages = useItemPages({ kind, categoryId });
  const title = selectedCategory
    ? (selectedCategory.name ?? t('common.uncategorized'))
    : t(`catalog.all-${kind}`);
  const itemCount = selectedCategory?.itemCount ?? filter.totalItemCount;

  return (
    <>
      <ScreenHeader title={t(`common.${kind}`)} />
      <CategoryChips filter={filter} />
      <OfflineBanner />
      <PosterGrid
        key={categoryId}
        pages={pages}
        header={<SectionHeading title={title} detail={formatNumber(itemCount)} />}
        emptyState={<CatalogEmpty kind={kind} />}
      />
    </>
  );
}
