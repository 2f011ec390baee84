import { View } from 'react-native';

import type { WatchedChange } from '~/data/actions.episodes';
import type { SeasonProgress } from '~/db/catalog/episodeProgress';
import { useTranslator } from '~/i18n/useTranslator';
import { SPECIALS_SEASON } from '~/playback/seriesProgress';

import { TextButton } from './TextButton';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

type Props = {
  seasons: SeasonProgress[];
  selectedSeason: SeasonProgress;
  onSelect: (season: number) => void;
  onSetWatched: (change: WatchedChange) => void;
};

export function SeasonPicker({ seasons, selectedSeason, onSelect, onSetWatched }: Props) {
  const { t, formatNumber } = useTranslator();
  const { watchedCount, episodeCount } = selectedSeason;
  const isWatched = watchedCount === episodeCount;
  return (
    <>
      <SeasonChips
        seasons={seasons.map(({ season }) => season)}
        selectedSeason={selectedSeason.season}
        onSelect={onSelect}
      />
      <View className="flex-row items-center justify-between gap-3 px-4">
        <AppText variant="caption" color="textMuted" className="shrink">
          {t('details.watchedCount', {
            watchedCount: formatNumber(watchedCount),
            count: episodeCount,
          })}
        </AppText>
        <TextButton
          label={t(isWatched ? 'details.markSeasonUnwatched' : 'details.markSeasonWatched')}
          onPress={() => onSetWatched({ season: selectedSeason.season, isWatched: !isWatched })}
        />
      </View>
    </>
  );
}

type SeasonChipsProps = {
  seasons: number[];
  selectedSeason: number;
  onSelect: (season: number) => void;
};

export function SeasonChips({ seasons, selectedSeason, onSelect }: SeasonChipsProps) {
  const { t } = useTranslator();
  return (
    <ChipRow
      options={seasons}
      selectedIndex={seasons.indexOf(selectedSeason)}
      getKey={String}
      renderChip={(season) => (
        <Chip
          label={t(season === SPECIALS_SEASON ? 'details.specials' : 'details.season', { season })}
          isSelected={season === selectedSeason}
          onPress={() => onSelect(season)}
        />
      )}
    />
  );
}
