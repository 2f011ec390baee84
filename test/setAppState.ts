import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

beforeEach(() => {
  AppState.currentState = 'active';
});

/** Calls the listeners that are subscribed to the preset's `AppState` mock. */
export async function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  AppState.currentState = appState;
  await act(() => listeners.forEach((listener) => listener(appState)));
}

export async function leaveAppAndReturn() {
  await setAppState('background');
  await setAppState('active');
}
