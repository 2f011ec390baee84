import type { ReactNode } from 'react';

import { useTranslator } from '~/i18n/useTranslator';

import { PillButton } from './PillButton';
import { StatusMessage } from './StatusMessage';

type Props = {
  onRetry: () => void;
  /** Further actions. */
  children?: ReactNode;
};

/** The error state of a local query. */
export function ReadError({ onRetry, children }: Props) {
  const { t } = useTranslator();
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.readErrorTitle')}
      hint={t('common.readErrorHint')}>
      <PillButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
      {children}
    </StatusMessage>
  );
}
