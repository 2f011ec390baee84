import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Progress } from '~/db/user/history';
import type { Translator } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';

import { TextButton } from './TextButton';
import { describeProgress } from '../catalog/describeProgress';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { ProgressBar } from '../common/ProgressBar';
import { showToast } from '../common/showToast';
import { getPlayerHref, type PlayerStart } from '../navigation/hrefs';

type Props = {
  label: string;
  itemType: 'movie' | 'episode';
  /** Undefined while the episode to play is loading, and null when there is none. */
  itemId: string | null | undefined;
  /** Null when playback starts from the beginning. */
  progress: Progress | null;
  trailerKey: string | null | undefined;
  /** A secondary button. With it, Play has a row of its own. */
  children?: ReactNode;
};

export function PlayActions({ label, itemType, itemId, progress, trailerKey, children }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const description = progress && describeProgress(translator, progress);

  function openPlayer(start?: PlayerStart): void {
    if (itemId) router.navigate(getPlayerHref(itemType, itemId, start));
  }

  return (
    <View className={`max-w-[592px] px-4 pt-4 ${description ? 'pb-0' : 'pb-3'}`}>
      <View className="flex-row flex-wrap gap-2">
        <View className={children ? 'w-full' : 'max-w-full grow-[99]'}>
          {itemId === null ? (
            <PlayPlaceholder label={label} />
          ) : (
            <PillButton
              icon="play"
              label={label}
              isBusy={itemId === undefined}
              onPress={openPlayer}
            />
          )}
        </View>
        {children ? <View className="min-w-[48%] grow">{children}</View> : null}
        {trailerKey ? (
          <View className={children ? 'min-w-[48%] grow' : 'grow'}>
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

function PlayPlaceholder({ label }: { label: string }) {
  return (
    <View className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-full border border-border px-5 py-2">
      <Icon name="checkmark-circle" color="primary" />
      <AppText variant="headline" color="textMuted" className="shrink text-center">
        {label}
      </AppText>
    </View>
  );
}

async function openTrailer({ t }: Translator, trailerKey: string): Promise<void> {
  try {
    await openBrowserAsync(`https://www.youtube.com/watch?v=${encodeURIComponent(trailerKey)}`);
  } catch (error) {
    // Android rejects when no browser is installed.
    logError('openTrailer', error);
    showToast(t('details.trailerFailed'));
  }
}
