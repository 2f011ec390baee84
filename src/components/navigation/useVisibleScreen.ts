import { useRootNavigationState } from 'expo-router';

const OVERLAY_ROUTE_PATTERN = /^(?:sheets|modals)\//;

export function isOverlayRoute(routeName: string): boolean {
  return OVERLAY_ROUTE_PATTERN.test(routeName);
}

type VisibleScreen = {
  /** The route name of the stack's top screen. */
  screenName: string | undefined;
  isLiveTab: boolean;
  /** A sheet or a modal is above the screen. */
  hasOverlay: boolean;
};

export function useVisibleScreen(): VisibleScreen {
  const routes = useRootNavigationState().routes[0]?.state?.routes ?? [];
  const screen = routes.findLast(({ name }) => !isOverlayRoute(name));
  // A navigator reports no state until it leaves its first route.
  const tabName = screen?.state?.routes[screen.state.index ?? 0]?.name ?? 'index';
  return {
    screenName: screen?.name,
    isLiveTab: screen?.name === '(tabs)' && tabName === 'index',
    hasOverlay: screen !== routes.at(-1),
  };
}
