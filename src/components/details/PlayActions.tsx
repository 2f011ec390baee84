import { router } from 'expo-router';
import { View } from 'react-native';

import type { Progress } from '~/db/user/history';
import { useTranslator } from '~/i18n/useTranslator';

import { openTrailer } from './openTrailer';
import { TextButton } from './TextButton';
import { describeProgress } from '../catalog/describeProgress';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { ProgressBar } from '../common/ProgressBar';
import { getPlayerHref, type PlayerStart } from '../navigation/hrefs';

type Props = {
  label: string;
  itemType: 'movie' | 'episode';
  /** Undefined while the episode to play is loading. */
  itemId: string | undefined;
  /** Null when playback starts from the beginning. */
  progress: Progress | null;
  trailerKey: string | null | undefined;
};

export function PlayActions({ label, itemType, itemId, progress, trailerKey }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const description = progress && describeProgress(translator, progress);

  function openPlayer(start?: PlayerStart): void {
    if (itemId !== undefined) router.navigate(getPlayerHref(itemType, itemId, start));
  }

  return (
    <View className={`px-4 pt-4 ${description ? 'pb-0' : 'pb-3'}`}>
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full grow-[99]">
          <PillButton
            icon="play"
            label={label}
            isBusy={itemId === undefined}
            onPress={openPlayer}
          />
        </View>
        {trailerKey ? (
          <View className="grow">
            <PillButton
              variant="secondary"
              icon="film-outline"
              label={t('details.trailer')}
              onPress={() => openTrailer(translator, trailerKey)}
            />
          </View>
        ) : null}
      </View>
      {description && (
        <View className="flex-row items-center gap-3">
          <View className="min-w-10 flex-1">
            <ProgressBar ratio={description.ratio} />
          </View>
          <AppText variant="secondary" color="textMuted" className="mr-3 shrink">
            {description.timeLeft}
          </AppText>
          <TextButton label={t('details.startOver')} onPress={() => openPlayer({ startSec: 0 })} />
        </View>
      )}
    </View>
  );
}
