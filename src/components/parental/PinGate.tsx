import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { lockPolicy } from '~/data/lockPolicy';
import { observePinExpiry } from '~/parental/lockPolicy';

import { PinPrompt } from './PinPrompt';

type Props = { isModal?: boolean; children: ReactNode };

/**
 * Asks for the PIN before the guardian's screen in `children`, even during an unlock, and again
 * after the background. The screen then stays mounted and hidden, so that a form keeps its text.
 */
export function PinGate({ isModal, children }: Props) {
  const [isOpen, setIsOpen] = useState(() => !lockPolicy.isEnabled());
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);

  useEffect(() => observePinExpiry(() => setIsOpen(!lockPolicy.isEnabled())), []);

  return (
    <>
      {hasOpened && <View style={{ flex: 1, display: isOpen ? 'flex' : 'none' }}>{children}</View>}
      {!isOpen && <PinPrompt isModal={isModal} onAccepted={() => setIsOpen(true)} />}
    </>
  );
}
