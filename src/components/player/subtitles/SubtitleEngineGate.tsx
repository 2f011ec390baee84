import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { getCurrentAttempt } from '~/playback/playbackState';

import { InlineError } from '../../common/InlineMessage';
import { PillButton } from '../../common/PillButton';
import { usePlayback, usePlayer } from '../usePlayback';

/** Replaces `children` on the native engine, to which a failed VLC stream falls back. */
export function SubtitleEngineGate({ children }: { children: ReactNode }) {
  const { t } = useTranslator();
  const { store } = usePlayer();
  const isNativeEngine = usePlayback((state) => getCurrentAttempt(state)?.engine === 'native');

  if (!isNativeEngine) return children;
  return (
    <View className="gap-2 border-t border-border px-4 py-2">
      <InlineError message={t('subtitles.vlcRequired')} />
      <PillButton
        variant="soft"
        label={t('subtitles.switchToVlc')}
        onPress={() => store.dispatch({ type: 'switch-engine', engine: 'alt' })}
      />
    </View>
  );
}
