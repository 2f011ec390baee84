import { useRankingPages } from '~/data/query.items';
import type { Ranking } from '~/db/catalog/itemPages';
import { useTranslator } from '~/i18n/useTranslator';

import { CatalogPoster } from '../catalog/CatalogPoster';
import { PosterGrid } from '../catalog/PosterGrid';
import { OfflineBanner } from '../common/OfflineBanner';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';
import { TitleBar } from '../common/TitleBar';

export function RankingScreen({ kind, sortOrder }: Ranking) {
  const { t } = useTranslator();
  const pages = useRankingPages({ kind, sortOrder });
  return (
    <Screen isFullWidth>
      <TitleBar title={t(`catalog.ranking-${sortOrder}`)} />
      <OfflineBanner />
      <PosterGrid
        pages={pages}
        renderCard={(item) => <CatalogPoster item={item} showsRating={sortOrder === 'rating'} />}
        emptyState={
          <ScrollingStatus>
            <StatusMessage
              icon="film-outline"
              title={t(`catalog.empty-${kind}`)}
              hint={t('catalog.emptyHint')}
            />
          </ScrollingStatus>
        }
      />
    </Screen>
  );
}
