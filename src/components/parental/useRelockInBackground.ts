import { isUnlocked$ } from '~/store/store-lock';

import { useAppSwitcherCover } from './useAppSwitcherCover';
import { useBackgroundListener } from './useBackgroundListener';

export function useRelockInBackground(): void {
  useBackgroundListener(() => isUnlocked$.set(false));
  useAppSwitcherCover();
}
