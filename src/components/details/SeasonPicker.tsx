import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import { SPECIALS_SEASON } from '~/iptv/types';
import type { EpisodeProgress } from '~/playback/seriesProgress';
import { joinCaption } from '~/utils/text';

import type { Menu, MenuAction } from './ActionMenu';
import { TextButton } from './TextButton';
import type { SeasonSelection } from './useSeasonSelection';
import type { SetWatched } from './useWatchedMarks';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { IconButton } from '../common/IconButton';

type Props = {
  /** The episodes of every season. */
  episodes: EpisodeProgress[];
  selection: SeasonSelection;
  onSelectSeason: (season: number) => void;
  onSelectStart: (startNumber: number) => void;
  onSetWatched: SetWatched;
  onOpenMenu: (menu: Menu) => void;
  /** Displayed before the menu's button. */
  children?: ReactNode;
};

function formatSeasonName({ t }: Translator, season: number): string {
  return t(season === SPECIALS_SEASON ? 'details.specials' : 'details.season', { season });
}

export function SeasonPicker(props: Props) {
  const { episodes, selection, onSelectSeason, onSelectStart, onSetWatched, onOpenMenu } = props;
  const translator = useTranslator();
  const { t, formatNumber } = translator;
  const seasonEpisodes = episodes.filter(({ season }) => season === selection.season);
  const watchedCount = seasonEpisodes.filter(({ isWatched }) => isWatched).length;

  function openMenu(): void {
    const actions: MenuAction[] = [];
    if (watchedCount < seasonEpisodes.length)
      actions.push({
        icon: 'checkmark-circle-outline',
        labelKey: 'details.markSeasonWatched',
        run: () => onSetWatched(seasonEpisodes, true),
      });
    if (watchedCount > 0)
      actions.push({
        icon: 'close-circle-outline',
        labelKey: 'details.markSeasonUnwatched',
        run: () => onSetWatched(seasonEpisodes, false),
      });
    onOpenMenu({ title: formatSeasonName(translator, selection.season), actions });
  }

  return (
    <>
      <SeasonChips
        episodes={episodes}
        selectedSeason={selection.season}
        onSelect={onSelectSeason}
      />
      <View className="flex-row items-center pl-4 pr-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="secondary" color="textMuted" className="shrink">
            {t('details.watchedCount', {
              watchedCount: formatNumber(watchedCount),
              count: seasonEpisodes.length,
            })}
          </AppText>
          {props.children}
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('details.seasonOptions')}
          color="textMuted"
          background="none"
          onPress={openMenu}
        />
      </View>
      <StartPicker
        numbers={seasonEpisodes.map(({ number }) => number)}
        startNumber={selection.startNumber}
        onSelect={onSelectStart}
      />
    </>
  );
}

type SeasonChipsProps = {
  episodes: Pick<EpisodeProgress, 'season' | 'isNew'>[];
  selectedSeason: number;
  onSelect: (season: number) => void;
};

export function SeasonChips({ episodes, selectedSeason, onSelect }: SeasonChipsProps) {
  const translator = useTranslator();
  const seasons = uniq(episodes.map(({ season }) => season));
  const newCounts = countBy(
    episodes.filter(({ isNew }) => isNew),
    'season'
  );

  function getLabel(season: number): string {
    const count = newCounts[season];
    return joinCaption([
      formatSeasonName(translator, season),
      count && translator.t('details.newCount', { count }),
    ]);
  }

  return (
    <ChipRow
      options={seasons}
      selectedIndex={seasons.indexOf(selectedSeason)}
      getKey={String}
      renderChip={(season) => (
        <Chip
          label={getLabel(season)}
          isSelected={season === selectedSeason}
          onPress={() => onSelect(season)}
        />
      )}
    />
  );
}

type StartPickerProps = {
  /** The episode numbers of the season, ascending. */
  numbers: number[];
  startNumber: number;
  onSelect: (startNumber: number) => void;
};

const RANGE_LENGTH = 50;
const EARLIER_EPISODE_COUNT = 10;

/** Moves the start of a long season's list: to a range of episodes, or back by a few. */
function StartPicker({ numbers, startNumber, onSelect }: StartPickerProps) {
  const { t } = useTranslator();
  const ranges = chunk(uniq(numbers), RANGE_LENGTH).map((rangeNumbers) => ({
    first: Math.min(...rangeNumbers),
    last: Math.max(...rangeNumbers),
  }));
  const selectedIndex = ranges.findIndex(({ last }) => last >= startNumber);
  const earlierNumbers = numbers.filter((number) => number < startNumber);
  const [earlierStart] = earlierNumbers.slice(-EARLIER_EPISODE_COUNT);
  return (
    <>
      {ranges.length > 1 && (
        <ChipRow
          options={ranges}
          selectedIndex={selectedIndex}
          getKey={({ first }) => String(first)}
          renderChip={({ first, last }) => (
            <Chip
              label={first === last ? String(first) : `${first}–${last}`}
              accessibilityLabel={t('details.episodeRange', { first, last })}
              isSelected={first === ranges[selectedIndex]?.first}
              isSoft
              onPress={() => onSelect(first)}
            />
          )}
        />
      )}
      {earlierStart !== undefined && (
        <View className="flex-row px-4">
          <TextButton label={t('details.showEarlier')} onPress={() => onSelect(earlierStart)} />
        </View>
      )}
    </>
  );
}
