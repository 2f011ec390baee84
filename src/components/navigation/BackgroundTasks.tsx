import { useBackgroundRefresh } from '~/data/useBackgroundRefresh';

/** A leaf component, so that the state of these hooks re-renders no screen. */
export function BackgroundTasks() {
  useBackgroundRefresh();
  return null;
}
