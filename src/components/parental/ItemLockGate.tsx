import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { lockPolicy } from '~/data/lockPolicy';
import { useProtectingCategory } from '~/data/query.parental';
import { useTranslator } from '~/i18n/useTranslator';
import type { ItemType } from '~/iptv/types';

import { PinPrompt } from './PinPrompt';

type Props = { itemType: ItemType; itemId: string; children: ReactNode };

/**
 * Replaces the screen in `children` with the PIN prompt while the item is locked. It need not wait
 * for the item's category, because no catalog query of `children` returns a locked item.
 */
export function ItemLockGate({ itemType, itemId, children }: Props) {
  const { t } = useTranslator();
  const isLockActive = useValue(lockPolicy.isLockActive);
  const category = useProtectingCategory(itemType, itemId);
  if (!isLockActive || !category) return children;
  return <PinPrompt categoryName={category.name ?? t('common.uncategorized')} />;
}
