import { useRootNavigationState } from 'expo-router';

const OVERLAY_ROUTE_PATTERN = /^(?:sheets|modals)\//;

export function isOverlayRoute(routeName: string): boolean {
  return OVERLAY_ROUTE_PATTERN.test(routeName);
}

/** Returns the route name of the stack's top screen, and whether a sheet or a modal is above it. */
export function useVisibleScreen(): { screenName: string | undefined; hasOverlay: boolean } {
  const routeNames =
    useRootNavigationState().routes[0]?.state?.routes.map(({ name }) => name) ?? [];
  const screenName = routeNames.findLast((name) => !isOverlayRoute(name));
  return { screenName, hasOverlay: screenName !== routeNames.at(-1) };
}
