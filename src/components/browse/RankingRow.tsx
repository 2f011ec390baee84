import { View } from 'react-native';

import { useRankingPages } from '~/data/query.items';
import type { Ranking } from '~/db/catalog/itemPages';
import { useTranslator } from '~/i18n/useTranslator';

import { CatalogPoster } from '../catalog/CatalogPoster';
import { CardRow } from '../common/CardRow';
import { SectionLink } from '../common/SectionLink';

const POSTER_COUNT = 20;
const POSTER_WIDTH = 88;

/** Extends over its parent's screen margin of 16. Renders nothing when the ranking is empty. */
export function RankingRow({ kind, sortOrder }: Ranking) {
  const { t } = useTranslator();
  const { items } = useRankingPages({ kind, sortOrder });
  if (items.length === 0) return null;
  return (
    <View className="-mx-4 pb-1">
      <SectionLink
        title={t(`catalog.ranking-${sortOrder}`)}
        href={{ pathname: '/ranking', params: { kind, sortOrder } }}
        hint={t('catalog.opensRanking')}
      />
      <CardRow
        items={items.slice(0, POSTER_COUNT)}
        getKey={({ id }) => id}
        renderCard={(item) => (
          <CatalogPoster
            isCompact
            item={item}
            width={POSTER_WIDTH}
            showsRating={sortOrder === 'rating'}
          />
        )}
      />
    </View>
  );
}
