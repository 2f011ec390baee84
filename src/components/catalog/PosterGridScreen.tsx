import sumBy from 'lodash/sumBy';

import { useItemPages } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';

import { CatalogEmpty } from './CatalogEmpty';
import { CategoryChips } from './CategoryChips';
import { PosterGrid } from './PosterGrid';
import { useCategoryFilter } from './useCategoryFilter';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionHeading } from '../common/SectionHeading';

export function PosterGridScreen({ kind }: { kind: 'movie' | 'series' }) {
  const { t, formatNumber } = useTranslator();
  const { categories, selectedCategory, selectCategory } = useCategoryFilter(kind);
  const categoryId = selectedCategory?.id ?? null;
  const pages = useItemPages({ kind, categoryId });
  const title = selectedCategory
    ? (selectedCategory.name ?? t('common.uncategorized'))
    : t(`catalog.all-${kind}`);
  const itemCount = selectedCategory?.itemCount ?? sumBy(categories, 'itemCount');

  return (
    <>
      <ScreenHeader title={t(`common.${kind}`)} />
      <CategoryChips categories={categories} selectedId={categoryId} onSelect={selectCategory} />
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
