import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import noop from 'lodash/noop';
import { createContext, use, useState, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';

import { useRemoveFavorite, useRestoreFavorites } from '~/data/actions.favorites';
import { useFavoriteList } from '~/data/query.favorites';
import type { ListId } from '~/db/user/favorites';
import type { ItemTarget } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { waitMs } from '~/utils/clock';
import { logError } from '~/utils/diagnostics';

import { showToast } from '../common/showToast';
import { UndoBar, useUndoState } from '../common/UndoBar';

type Removal = { removedItemId: string | null; startRemoval: (target: ItemTarget) => void };

const FADE_DURATION_MS = 200;
// The next card moves under the finger, so the second tap of a double tap would remove it too.
const DOUBLE_TAP_GUARD_MS = 400;

const RemovalContext = createContext<Removal>({ removedItemId: null, startRemoval: noop });

type Props = { listId: ListId; footerHeight?: number; children: ReactNode };

/** Removes one card of `children` at a time: fades it out, deletes it, and offers Undo. */
export function FavoriteRemoval({ listId, footerHeight, children }: Props) {
  const { t } = useTranslator();
  const list = useFavoriteList(listId);
  const removeFavorite = useRemoveFavorite().mutateAsync;
  const restoreFavorites = useRestoreFavorites().mutateAsync;
  const undoState = useUndoState();
  const [removedItemId, setRemovedItemId] = useState<string | null>(null);

  async function removeCard(target: ItemTarget): Promise<void> {
    if (removedItemId !== null) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    setRemovedItemId(target.itemId);
    undoState.setOffer(null);
    await waitMs(FADE_DURATION_MS);
    try {
      const [rows] = await Promise.all([
        removeFavorite({ list, target }),
        waitMs(DOUBLE_TAP_GUARD_MS),
      ]);
      undoState.setOffer({
        message: t(listId === null ? 'favorites.removed' : 'lists.removed'),
        undo: () => restoreFavorites(rows),
      });
    } catch (error) {
      logError('removeFavorite', error);
      showToast(t('favorites.saveFailed'));
    }
    setRemovedItemId(null);
  }

  return (
    <RemovalContext value={{ removedItemId, startRemoval: (target) => void removeCard(target) }}>
      {children}
      <UndoBar {...undoState} footerHeight={footerHeight} />
    </RemovalContext>
  );
}

export function useStartRemoval(): Removal['startRemoval'] {
  return use(RemovalContext).startRemoval;
}

/** An exiting animation would never run: a list recycles its cell instead of unmounting it. */
export function RemovableCard({ itemId, children }: { itemId: string; children: ReactNode }) {
  const isRemoved = use(RemovalContext).removedItemId === itemId;
  return (
    <Animated.View
      style={{
        opacity: isRemoved ? 0 : 1,
        transitionProperty: 'opacity',
        transitionDuration: isRemoved ? FADE_DURATION_MS : 0,
      }}>
      {children}
    </Animated.View>
  );
}
