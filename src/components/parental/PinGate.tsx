import { useValue } from '@legendapp/state/react';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { isLockActive$ } from '~/store/store-lock';

import { PinPrompt } from './PinPrompt';

type Props = { isModal?: boolean; children: ReactNode };

/**
 * Displays the PIN prompt instead of the screen in `children` while the lock is active. A screen
 * that was open stays mounted and hidden, so a form keeps its text across a visit to another app.
 */
export function PinGate({ isModal, children }: Props) {
  const isLockActive = useValue(isLockActive$);
  const [hasOpened, setHasOpened] = useState(!isLockActive);
  if (!isLockActive && !hasOpened) setHasOpened(true);

  return (
    <>
      {hasOpened && (
        <View style={{ flex: 1, display: isLockActive ? 'none' : 'flex' }}>{children}</View>
      )}
      {isLockActive && <PinPrompt isModal={isModal} />}
    </>
  );
}
