import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { usePathname, type ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, type EdgeInsets } from 'react-native-safe-area-context';

type RouteModules = ComponentProps<typeof ExpoRoot>['context'];

/** The screenshot run sets these for each screen size. */
export const safeAreaInsets$ = observable<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

const NOTCH_LENGTH = 160;
const NOTCH_DEPTH = 33;
const HOME_BAR_WIDTH = 134;
const OVERLAY_STYLE: CSSProperties = {
  position: 'fixed',
  margin: 'auto',
  borderRadius: NOTCH_DEPTH / 2,
  background: 'gray',
  pointerEvents: 'none',
};

/** Provides the insets, and draws the notch and the home bar above the app. */
export function PhoneFrame({ isSheet, children }: { isSheet?: boolean; children: ReactNode }) {
  const insets = useValue(safeAreaInsets$);
  // A browser presents a sheet full screen. On a phone it starts below the status bar.
  const paddingTop = isSheet ? insets.top : 0;
  const overlayStyles = [
    insets.top > NOTCH_DEPTH && { inset: '0 0 auto', width: NOTCH_LENGTH, height: NOTCH_DEPTH },
    insets.left > NOTCH_DEPTH && { inset: '0 auto 0 0', width: NOTCH_DEPTH, height: NOTCH_LENGTH },
    insets.bottom > 0 && { inset: 'auto 0 8px', width: HOME_BAR_WIDTH, height: 5 },
  ];
  return (
    <SafeAreaInsetsContext value={insets}>
      <style>{`#root { --bottom-inset: ${insets.bottom}px }`}</style>
      <View style={{ flex: 1, paddingTop }}>{children}</View>
      {overlayStyles.map(
        (style, index) => style && <div key={index} style={{ ...OVERLAY_STYLE, ...style }} />
      )}
    </SafeAreaInsetsContext>
  );
}

/** Wraps the root layout, because in a browser `ExpoRoot` replaces outer insets with zero. */
export function addPhoneFrame(routeModules: RouteModules): RouteModules {
  const rootLayoutPath = './_layout.tsx';
  const rootLayoutModule = routeModules<{ default: ComponentType }>(rootLayoutPath);
  const { default: RootLayout } = rootLayoutModule;
  function FramedLayout() {
    return (
      <PhoneFrame isSheet={usePathname().startsWith('/sheets/')}>
        <RootLayout />
      </PhoneFrame>
    );
  }
  const framedModule = { ...rootLayoutModule, default: FramedLayout };
  const loadModule = (path: string) =>
    path === rootLayoutPath ? framedModule : routeModules(path);
  return Object.assign(loadModule, routeModules);
}
