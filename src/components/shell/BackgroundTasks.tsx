import { useBackgroundRefresh } from '~/data/useBackgroundRefresh';
import { useEpgRefresh } from '~/data/useEpgRefresh';

/** A leaf component, so that the state of these hooks re-renders no screen. */
export function BackgroundTasks() {
  useBackgroundRefresh();
  useEpgRefresh();
  return null;
}
