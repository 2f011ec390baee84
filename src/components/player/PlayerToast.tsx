import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePlaybackController } from '~/data/usePlayback';
import type { TextKey } from '~/i18n/translator';
import { useTranslator } from '~/i18n/useTranslator';
import { getSubstituteVersion } from '~/playback/playbackState';

import { Fade } from './Fade';
import { usePlayerLayout } from './layout';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { useAnnouncement } from '../common/useAnnouncement';

type Toast = {
  messageKey: TextKey;
  values?: Record<string, string>;
  action?: { labelKey: TextKey; onPress: () => void };
};

const TOAST_DURATION_MS = 6000;
const HEADER_HEIGHT = 76;

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Unlike the system's toast, this one fits two sentences and a button. */
export function useShowPlayerToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowPlayerToast requires PlayerToastProvider');
  return showToast;
}

/** Also tells the viewer when a channel changes its version. */
export function PlayerToastProvider({ children }: { children: ReactNode }) {
  const playback = usePlaybackController();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(
    () =>
      playback.subscribe((state, previousState) => {
        if (state.item !== previousState.item) setToast(null);
        const name = getSubstituteVersion(state)?.providerName;
        const hasStarted = state.status === 'started' && previousState.status !== 'started';
        if (name && hasStarted)
          setToast({ messageKey: 'player.substituteNotice', values: { name } });
        if (state.maxQualityRank < previousState.maxQualityRank)
          setToast({ messageKey: 'player.stepDownNotice' });
      }),
    [playback]
  );

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastCard toast={toast} onDismiss={() => setToast(null)} />}
    </ShowToastContext>
  );
}

function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }) {
  const { t } = useTranslator();
  const { insets, isLandscape } = usePlayerLayout();
  const { messageKey, values, action } = toast;
  const message = t(messageKey, values);
  useAnnouncement(message);
  return (
    <Fade
      style={{
        position: 'absolute',
        ...(isLandscape ? { top: insets.top + HEADER_HEIGHT } : { bottom: insets.bottom + 16 }),
        left: insets.left,
        right: insets.right,
        alignItems: 'center',
        paddingHorizontal: 16,
      }}>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-4 rounded-card border border-border bg-surfaceRaised px-4">
        <AppText role="alert" variant="secondary" className="max-w-full py-3">
          {message}
        </AppText>
        {action && (
          <AppPressable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            className="ml-auto min-h-12 justify-center">
            <AppText variant="label" color="primary">
              {t(action.labelKey)}
            </AppText>
          </AppPressable>
        )}
      </View>
    </Fade>
  );
}
