// Registers the Reanimated and Worklets mocks, which must precede Gesture Handler.
import 'expo-router/testing-library';

import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Takes the gesture with `testId` from its beginning to its end, with `event` in each state. */
export function performGesture(testId, event = {}) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...event }));
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}
