import { useRecyclingState } from '@legendapp/list/react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';

import { useSaveFavorite } from '~/data/actions.favorites';
import type { ItemTarget } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';

import { showToast } from '../common/showToast';

type FavoriteRemoval = {
  /** For the `Animated.View` around the card. */
  fadeStyle: CSSStyle<ViewStyle>;
  startRemoval: () => void;
};

const FADE_DURATION_MS = 200;

/** Fades a list cell out, then removes its favorite. A failure brings the cell back. */
export function useFavoriteRemoval(target: ItemTarget): FavoriteRemoval {
  const { t } = useTranslator();
  const saveFavorite = useSaveFavorite();
  // An exiting animation would never run: the list recycles the cell instead of unmounting it.
  const [isRemoving, setIsRemoving] = useRecyclingState(false);

  async function finishRemoval(): Promise<void> {
    try {
      await saveFavorite(target, false);
    } catch (error) {
      logError('removeFavorite', error);
      showToast(t('favorites.saveFailed'));
    }
    // A tab that lost focus keeps the cell, which must be visible if its favorite is added again.
    setIsRemoving(false);
  }

  return {
    fadeStyle: {
      opacity: isRemoving ? 0 : 1,
      transitionProperty: 'opacity',
      transitionDuration: FADE_DURATION_MS,
    },
    startRemoval() {
      void impactAsync(ImpactFeedbackStyle.Light);
      setIsRemoving(true);
      setTimeout(finishRemoval, FADE_DURATION_MS);
    },
  };
}
