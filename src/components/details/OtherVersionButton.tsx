import { router } from 'expo-router';
import { View } from 'react-native';

import { useSeriesCheck } from '~/data/actions.episodes';
import { useUpcomingVersion } from '~/data/query.episodes';
import type { Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { listAlternativeVersions } from '~/playback/versionEpisodes';
import { joinCaption } from '~/utils/text';

import { listVersionLabels } from './versionLabels';
import { formatEpisodeCode } from '../catalog/formatEpisodeCode';
import { PillButton } from '../common/PillButton';
import { getPlayerHref } from '../navigation/hrefs';

/** Plays the next episode from another version: a subtitled one gets it days before a dubbed one. */
export function OtherVersionButton({ series, versions }: { series: Series; versions: Series[] }) {
  const translator = useTranslator();
  const alternatives = listAlternativeVersions(series, versions);
  useSeriesCheck(alternatives.map(({ id }) => id));
  const upcoming = useUpcomingVersion(alternatives);
  if (!upcoming) return null;

  const { version, episode } = upcoming;
  const versionIndex = versions.findIndex(({ id }) => id === version.id);
  const label = joinCaption([
    translator.t('details.playEpisode', { code: formatEpisodeCode(translator, episode) }),
    listVersionLabels(translator, versions)[versionIndex],
  ]);
  return (
    <View className="px-4 pb-3">
      <PillButton
        variant="soft"
        icon="play"
        label={label}
        onPress={() => router.navigate(getPlayerHref('episode', episode.id))}
      />
    </View>
  );
}
