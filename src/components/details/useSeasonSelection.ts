import { useMemo, useState } from 'react';

import type { EpisodeProgress, SeriesProgress } from '~/playback/seriesProgress';

/** The list displays `season` from the episode with `startNumber` on. */
export type SeasonSelection = { season: number; startNumber: number };

type SeasonSelectionState = {
  /** Undefined while the series has no episodes. */
  selection: SeasonSelection | undefined;
  setSelection: (selection: SeasonSelection | undefined) => void;
  selectSeason: (season: number) => void;
};

const MIN_LONG_SEASON_LENGTH = 14;

/** Follows the current episode until the viewer selects something. */
export function useSeasonSelection(progress: SeriesProgress | undefined): SeasonSelectionState {
  const [choice, setSelection] = useState<SeasonSelection>();
  const selection = useMemo(() => {
    if (!progress) return undefined;
    const hasChoice = progress.episodes.some(
      ({ season, number }) => season === choice?.season && number >= choice.startNumber
    );
    if (hasChoice) return choice;
    const season = getFocusedEpisode(progress)?.season;
    return season === undefined ? undefined : openSeason(progress, season);
  }, [progress, choice]);

  return {
    selection,
    setSelection,
    selectSeason: (season) => setSelection(progress && openSeason(progress, season)),
  };
}

function getFocusedEpisode(progress: SeriesProgress): EpisodeProgress | undefined {
  return progress.currentEpisode ?? progress.episodes.at(-1);
}

/** A long season starts at the current episode, so that it and Play are both in view. */
function openSeason(progress: SeriesProgress, season: number): SeasonSelection {
  const focusedEpisode = getFocusedEpisode(progress);
  const seasonEpisodes = progress.episodes.filter((episode) => episode.season === season);
  const startsAtFocus =
    focusedEpisode?.season === season && seasonEpisodes.length >= MIN_LONG_SEASON_LENGTH;
  return { season, startNumber: startsAtFocus ? focusedEpisode.number : 0 };
}
