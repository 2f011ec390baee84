import { Platform } from 'react-native';

import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import { listDiagnosticEntries, logError, type DiagnosticEntry } from '~/utils/diagnostics';

import { APP_VERSION } from './appVersion';
import { PillButton } from '../common/PillButton';
import { showToast } from '../common/showToast';

export function CopyDiagnosticsButton() {
  const { t } = useTranslator();
  const { clipboard } = useServices();

  async function copyDiagnostics(): Promise<void> {
    const heading = `Seyir ${APP_VERSION}, ${Platform.OS} ${Platform.Version}`;
    try {
      await clipboard.writeText([heading, ...listDiagnosticEntries().map(formatEntry)].join('\n'));
      showToast(t('about.diagnosticsCopied'));
    } catch (error) {
      logError('copyDiagnostics', error);
      showToast(t('about.copyFailed'));
    }
  }

  return (
    <PillButton
      variant="secondary"
      icon="copy-outline"
      label={t('about.copyDiagnostics')}
      onPress={() => void copyDiagnostics()}
    />
  );
}

function formatEntry({
  loggedAt,
  operation,
  errorName,
  errorCode,
  frames,
}: DiagnosticEntry): string {
  return [
    `${loggedAt} ${operation} ${errorName} code=${errorCode}`,
    ...frames.map((frame) => `  at ${frame}`),
  ].join('\n');
}
