import { useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';

import { runCheck, type Check, type CheckEnvironment, type CheckResult } from './check';
import { CONTRACTS } from './contracts';

export type SelfTest = {
  results: Map<Check, CheckResult>;
  /** Null while no run is in progress. */
  runningCheck: Check | null;
  /** The player engine of the running check. */
  engineElement: ReactElement | null;
  startRun(): Promise<void>;
  stopRun(): void;
};

export const CHECKS = CONTRACTS.flatMap(({ checks }) => checks);

export function useSelfTest(providerUrl: string): SelfTest {
  const services = useServices();
  const { t } = useTranslator();
  const [results, setResults] = useState(new Map<Check, CheckResult>());
  const [runningCheck, setRunningCheck] = useState<Check | null>(null);
  const [engineElement, setEngineElement] = useState<ReactElement | null>(null);
  const controllerRef = useRef<AbortController>(null);

  async function startRun(): Promise<void> {
    const environment: CheckEnvironment = {
      services,
      platform: Platform.OS,
      providerUrl,
      notificationChannelName: t('reminders.title'),
      renderEngine: setEngineElement,
    };
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    setResults(new Map());
    for (const check of CHECKS) {
      setRunningCheck(check);
      const result = await runCheck(check, environment, signal);
      if (signal.aborted) break;
      setResults((previousResults) => new Map(previousResults).set(check, result));
    }
    setRunningCheck(null);
  }

  const stopRun = () => controllerRef.current?.abort();
  return { results, runningCheck, engineElement, startRun, stopRun };
}
