import { router, useCanGoBack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';

import { CopyDiagnosticsButton } from '../about/CopyDiagnosticsButton';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';

/** Replaces a screen that threw while rendering. It omits the error, which can quote a URL. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslator();
  const canGoBack = useCanGoBack();
  useEffect(() => logError('renderScreen', error), [error]);

  return (
    <Screen>
      <ScrollingStatus>
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crashTitle')}
          hint={t('common.crashHint')}>
          <PillButton icon="refresh" label={t('common.retry')} onPress={retry} />
          {canGoBack && (
            <PillButton variant="secondary" label={t('common.back')} onPress={router.back} />
          )}
          <CopyDiagnosticsButton />
        </StatusMessage>
      </ScrollingStatus>
    </Screen>
  );
}
