import type { ReactNode } from 'react';

import { useNeedsNewPin } from '~/data/query.parental';
import { useTranslator } from '~/i18n/useTranslator';

import { PinSetup } from './PinSetup';
import { Screen } from '../common/Screen';
import { TitleBar } from '../common/TitleBar';

/** After a restore to a new phone, asks for a new PIN before any credentials can be entered. */
export function NewPinGate({ children }: { children: ReactNode }) {
  const { t } = useTranslator();
  const needsNewPin = useNeedsNewPin();
  if (!needsNewPin) return children;
  return (
    <Screen>
      <TitleBar leading="none" title={t('parental.title')} />
      <PinSetup hint={t('parental.restoredHint')} />
    </Screen>
  );
}
