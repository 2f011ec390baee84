import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import { pinRequest$ } from '~/store/store-pinRequest';

import { PinPrompt } from './PinPrompt';
import { goBack } from '../navigation/goBack';

/** The modal of `useRequirePin`. Closing it in any way ends the request. */
export function PinRequestScreen() {
  const categoryName = useValue(pinRequest$.categoryName);
  useEffect(() => () => pinRequest$.isOpen.set(false), []);

  function acceptRequest(): void {
    pinRequest$.isAccepted.set(true);
    goBack();
  }

  return <PinPrompt isModal categoryName={categoryName} onAccepted={acceptRequest} />;
}
