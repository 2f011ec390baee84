import { useRootNavigationState } from 'expo-router';

/** Unlike `usePathname`, also finds a screen of the root stack that is under a sheet or a modal. */
export function useIsRouteOpen(routeNames: string[]): boolean {
  const [rootLayout] = useRootNavigationState().routes;
  return rootLayout?.state?.routes.some(({ name }) => routeNames.includes(name)) ?? false;
}
