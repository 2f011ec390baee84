import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { FadeInDown, FadeInRight } from 'react-native-reanimated';

import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { useHardwareBack } from '../../common/useHardwareBack';
import { useIsKeyboardVisible } from '../../common/useIsKeyboardVisible';
import { NextEpisodeRow } from '../controls/NextEpisodeCard';
import { layerStyles, usePlayerLayout, type PanelName } from '../layout';
import { usePlayerHost } from '../usePlayerHost';

type Props = {
  name: PanelName;
  /** A string is displayed as the heading. */
  title: ReactNode;
  children: ReactNode;
};

const DISMISS_DISTANCE = 40;

/** A sheet below the video in portrait, and a panel on the right in landscape. */
export function PlayerPanel({ name, title, children }: Props) {
  const { setPanelName } = usePlayerHost();
  const closePanel = () => setPanelName(null);
  const { pane, isLandscape, insets, videoHeight, getPanelWidth } = usePlayerLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  useHardwareBack(closePanel);

  const fitsHeader = !(isLandscape && isKeyboardVisible);
  const frame = isLandscape
    ? ({ width: getPanelWidth(name), alignSelf: 'flex-end' } as const)
    : { marginTop: insets.top + (isKeyboardVisible ? 0 : videoHeight) };
  const padding = {
    paddingTop: isLandscape ? insets.top : 0,
    paddingRight: insets.right,
    paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={pane?.top}
      style={[StyleSheet.absoluteFill, layerStyles.transparent]}>
      <Animated.View entering={isLandscape ? FadeInRight : FadeInDown} style={[{ flex: 1 }, frame]}>
        <View
          onAccessibilityEscape={closePanel}
          style={padding}
          className={`flex-1 overflow-hidden bg-background ${isLandscape ? 'rounded-l-sheet' : 'rounded-t-sheet border-t border-border'}`}>
          {fitsHeader && <PanelHeader title={title} onClose={closePanel} />}
          <NextEpisodeRow />
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function PanelHeader({ title, onClose }: { title: ReactNode; onClose: () => void }) {
  const { t } = useTranslator();
  const { isLandscape } = usePlayerLayout();
  const dismissSwipe = usePanGesture({
    disableReanimated: true,
    activeOffsetY: DISMISS_DISTANCE,
    onActivate: onClose,
  });

  return (
    <GestureDetector gesture={dismissSwipe}>
      <View collapsable={false} className="px-4 pb-2 pt-4">
        {!isLandscape && (
          <View className="absolute top-1.5 h-[5px] w-9 self-center rounded-full bg-border" />
        )}
        <View className="flex-row items-center justify-between gap-3">
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant="section"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1">
              {title}
            </AppText>
          ) : (
            title
          )}
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
}
