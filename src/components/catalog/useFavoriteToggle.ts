import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useSaveFavorite } from '~/data/actions.favorites';
import { useIsFavorite } from '~/data/query.favorites';
import type { ItemTarget } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';

import { showToast } from '../common/showToast';

type FavoriteToggle = {
  isFavorite: boolean;
  /** Names what `toggleFavorite` does, for a button or an accessibility action. */
  actionLabel: string;
  toggleFavorite: () => Promise<void>;
};

/** `showsConfirmation` adds a toast, for gestures without a button. A failure always shows one. */
export function useFavoriteToggle(
  target: ItemTarget,
  { showsConfirmation = false } = {}
): FavoriteToggle {
  const { t } = useTranslator();
  const isFavorite = useIsFavorite(target);
  const saveFavorite = useSaveFavorite();

  async function toggleFavorite(): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    try {
      await saveFavorite(target, !isFavorite);
      if (showsConfirmation) showToast(t(isFavorite ? 'favorites.removed' : 'favorites.added'));
    } catch (error) {
      logError('toggleFavorite', error);
      showToast(t('favorites.saveFailed'));
    }
  }

  return {
    isFavorite,
    actionLabel: t(isFavorite ? 'favorites.remove' : 'favorites.add'),
    toggleFavorite,
  };
}
