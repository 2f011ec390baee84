import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useLaunch } from '~/data/query.launch';
import { RuntimeContext } from '~/data/useRuntime';
import { useTranslator } from '~/i18n/useTranslator';
import { FONT_ASSETS } from '~/theme/typography';

import { CopyDiagnosticsButton } from '../about/CopyDiagnosticsButton';
import { ICON_FONT_ASSETS } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';

/** Keeps the splash screen up until the fonts are loaded and the storage is open. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { t } = useTranslator();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const launch = useLaunch();
  const runtime = launch.data;
  const isSettled = (areFontsLoaded || fontError !== null) && !launch.isPending;

  useEffect(() => runtime?.start(), [runtime]);
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return <Screen />;
  if (runtime) return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  return (
    <Screen>
      <ScrollingStatus>
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.storageErrorTitle')}
          hint={t('common.storageErrorHint')}>
          <PillButton icon="refresh" label={t('common.retry')} onPress={() => launch.refetch()} />
          <CopyDiagnosticsButton />
        </StatusMessage>
      </ScrollingStatus>
    </Screen>
  );
}
