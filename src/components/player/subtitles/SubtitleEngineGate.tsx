import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getEngineWith, hasCapability } from '~/playback/engineCapabilities';
import { getCurrentAttempt } from '~/playback/playbackState';

import { InlineError } from '../../common/InlineMessage';
import { PillButton } from '../../common/PillButton';

/** Replaces `children` on the native engine, to which a failed VLC stream falls back. */
export function SubtitleEngineGate({ children }: { children: ReactNode }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const engine = usePlayback((state) => getCurrentAttempt(state)?.engine);

  if (!engine || hasCapability(engine, 'subtitleFiles')) return children;
  return (
    <View className="gap-2 border-t border-border px-4 py-2">
      <InlineError message={t('subtitles.vlcRequired')} />
      <PillButton
        variant="soft"
        label={t('subtitles.switchToVlc')}
        onPress={() =>
          playback.dispatch({ type: 'switch-engine', engine: getEngineWith('subtitleFiles') })
        }
      />
    </View>
  );
}
