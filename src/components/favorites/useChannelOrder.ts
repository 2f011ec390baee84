import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useMoveFavorite } from '~/data/actions.favorites';
import type { LiveChannel } from '~/db/catalog/items';
import type { ListId } from '~/db/user/favorites';
import { describeItem } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';

import { showToast } from '../common/showToast';

type ChannelOrder = {
  channels: LiveChannel[];
  moveChannel: (fromIndex: number, toIndex: number) => void;
};

/** A move is displayed before it is saved, and reverts when the save fails. */
export function useChannelOrder(listId: ListId, storedChannels: LiveChannel[]): ChannelOrder {
  const { t } = useTranslator();
  const saveMove = useMoveFavorite(listId).mutate;
  const [unsavedIndexes, setUnsavedIndexes] = useState<Map<string, number> | null>(null);
  const channels = unsavedIndexes
    ? sortBy(storedChannels, ({ id }) => unsavedIndexes.get(id))
    : storedChannels;

  function moveChannel(fromIndex: number, toIndex: number): void {
    const newChannels = [...channels];
    const [channel] = newChannels.splice(fromIndex, 1);
    if (!channel || fromIndex === toIndex) return;
    newChannels.splice(toIndex, 0, channel);
    setUnsavedIndexes(new Map(newChannels.map(({ id }, index) => [id, index])));
    AccessibilityInfo.announceForAccessibility(
      t('lists.position', { number: toIndex + 1, total: channels.length })
    );

    const previousChannel = newChannels[toIndex - 1];
    saveMove(
      {
        target: describeItem(channel),
        previousTarget: previousChannel ? describeItem(previousChannel) : null,
      },
      {
        onError: () => showToast(t('favorites.saveFailed')),
        // These callbacks run for the last of several moves only.
        onSettled: () => setUnsavedIndexes(null),
      }
    );
  }

  return { channels, moveChannel };
}
