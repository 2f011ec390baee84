import { useState } from 'react';
import { View } from 'react-native';

import { useEpisodePages, useSeasons } from '~/data/query.episodes';
import { useItem } from '~/data/query.items';
import type { Episode } from '~/db/catalog/episodes';
import { useTranslator } from '~/i18n/useTranslator';

import { DetailHeading } from './DetailHeading';
import { EPISODE_CELL_HEIGHT, EpisodeCell } from './EpisodeCell';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { ItemFallback } from '../common/ItemFallback';
import { OfflineBanner } from '../common/OfflineBanner';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { TitleBar } from '../common/TitleBar';

function renderEpisode({ item }: { item: Episode }) {
  return <EpisodeCell episode={item} />;
}

export function SeriesDetailScreen({ seriesId }: { seriesId: string }) {
  const { t } = useTranslator();
  const series = useItem('series', seriesId);
  const seasons = useSeasons(seriesId).data ?? [];
  const [chosenSeason, setChosenSeason] = useState<number>();
  const selectedSeason = chosenSeason ?? seasons[0]?.season;
  const pages = useEpisodePages(seriesId, selectedSeason);

  if (!series.data) return <ItemFallback query={series} />;
  const header = (
    <View className="gap-3 py-2">
      <View className="px-4">
        <DetailHeading item={series.data} />
      </View>
      <ChipRow
        options={seasons}
        getKey={({ season }) => String(season)}
        renderChip={({ season }) => (
          <Chip
            label={t('details.season', { season })}
            isSelected={season === selectedSeason}
            onPress={() => setChosenSeason(season)}
          />
        )}
      />
    </View>
  );
  return (
    <Screen>
      <TitleBar />
      <OfflineBanner />
      <PagedList
        pages={pages}
        estimatedItemSize={EPISODE_CELL_HEIGHT}
        renderItem={renderEpisode}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}
