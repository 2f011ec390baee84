import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import { pinRequest$ } from '~/store/store-lock';

import { PinPrompt } from './PinPrompt';
import { goBack } from '../navigation/goBack';

/** The modal of `useRequirePin`. Closing it in any way ends the request. */
export function PinRequestScreen() {
  const request = useValue(pinRequest$);
  useEffect(() => () => pinRequest$.set(null), []);
  return <PinPrompt isModal subjectName={request?.subjectName} onUnlocked={goBack} />;
}
