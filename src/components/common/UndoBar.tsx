import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { showToast } from './showToast';
import { usePinnedBottomOffset } from './useScrollBottomPadding';

/** `message` must name no item, because the bar can outlast an unlock. */
export type UndoOffer = { message: string; undo: () => Promise<unknown> };

export type UndoState = {
  offer: UndoOffer | null;
  /** Replaces the previous offer. Null withdraws it. */
  setOffer: (offer: UndoOffer | null) => void;
};

const OFFER_DURATION_MS = 6000;

/** An offer ends when its screen loses focus, and after 6 s unless a screen reader is on. */
export function useUndoState(): UndoState {
  const [offer, setOffer] = useState<UndoOffer | null>(null);
  const { player } = useServices();

  useFocusEffect(useCallback(() => () => setOffer(null), []));
  useEffect(() => {
    if (!offer) return;
    AccessibilityInfo.announceForAccessibility(offer.message);
    const timer = setTimeout(async () => {
      if (!(await player.isScreenReaderEnabled())) setOffer(null);
    }, OFFER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [offer, player]);

  return { offer, setOffer };
}

type Props = UndoState & {
  /** The height of a pinned control that the bar must not cover. */
  footerHeight?: number;
};

/** Floats above the bottom of its screen. Render it after the screen's list. */
export function UndoBar({ offer, setOffer, footerHeight = 0 }: Props) {
  const { t } = useTranslator();
  const bottom = usePinnedBottomOffset() + footerHeight;
  if (!offer) return null;

  async function runUndo({ undo }: UndoOffer): Promise<void> {
    setOffer(null);
    try {
      await undo();
    } catch (error) {
      logError('undo', error);
      showToast(t('common.undoFailed'));
    }
  }

  return (
    <View className="absolute inset-x-4 items-center" style={{ bottom, pointerEvents: 'box-none' }}>
      <View className="w-full max-w-[560px] flex-row items-center rounded-card border border-border bg-surfaceRaised pl-4">
        <AppText variant="secondary" className="flex-1 py-2">
          {offer.message}
        </AppText>
        <AppPressable
          aria-label={t('common.undo')}
          onPress={() => runUndo(offer)}
          className="min-h-[52px] justify-center px-4">
          <AppText variant="headline" color="primary">
            {t('common.undo')}
          </AppText>
        </AppPressable>
      </View>
    </View>
  );
}
