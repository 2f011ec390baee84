import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import countBy from 'lodash/countBy';
import { Platform, View } from 'react-native';
import { AppText } from '~/components/common/AppText';
import { Icon } from '~/components/common/Icon';
import { ListRow } from '~/components/common/ListRow';
import { ListSection } from '~/components/common/ListSection';
import { PillButton } from '~/components/common/PillButton';
import { ProgressBar } from '~/components/common/ProgressBar';
import { Screen } from '~/components/common/Screen';
import { ScreenFooter } from '~/components/common/ScreenFooter';
import { ScrollBody } from '~/components/common/ScrollBody';
import { Spinner } from '~/components/common/Spinner';
import { TitleBar } from '~/components/common/TitleBar';
import { useServices } from '~/data/useServices';
import { useTheme } from '~/theme/ThemeProvider';

import type { CheckResult } from './check';
import { CONTRACTS } from './contracts';
import { CHECKS, useSelfTest, type SelfTest } from './useSelfTest';

// This file has styles instead of class names, because Tailwind scans only src/.

const STATUS_INDICATORS = {
  pending: <Icon name="ellipse-outline" size={24} color="textMuted" />,
  running: <Spinner />,
  passed: <Icon name="checkmark-circle" size={24} color="primary" />,
  failed: <Icon name="close-circle" size={24} color="danger" />,
  skipped: <Icon name="remove-circle-outline" size={24} color="textMuted" />,
};

const DESCRIPTION =
  Platform.OS === 'web'
    ? 'The browser preview runs stand-ins, so these results say nothing about a phone.'
    : 'Checks the native services against the stand-in provider. Your data is not touched.';

type Props = { providerUrl: string; onClose: () => void };

export function SelfTestScreen({ providerUrl, onClose }: Props) {
  const { mode } = useTheme();
  const selfTest = useSelfTest(providerUrl);
  const { results, runningCheck } = selfTest;
  return (
    <Screen>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <TitleBar
        title="Self-test"
        leading={runningCheck ? 'none' : 'close'}
        onLeadingPress={onClose}
      />
      <Summary {...selfTest} />
      <ScrollBody>
        <NotificationPermissionSection />
        <FailureSection results={results} />
        {CONTRACTS.map(({ title, checks }) => (
          <ListSection key={title} title={title}>
            {checks.map((check) => (
              <CheckRow
                key={check.title}
                title={check.title}
                result={results.get(check)}
                isRunning={check === runningCheck}
              />
            ))}
          </ListSection>
        ))}
      </ScrollBody>
      <ScreenFooter>
        {runningCheck ? (
          <PillButton label="Stop" variant="secondary" onPress={selfTest.stopRun} />
        ) : (
          <PillButton label="Run all checks" icon="play" onPress={selfTest.startRun} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

function Summary({ results, runningCheck, engineElement }: SelfTest) {
  const { passed = 0, failed = 0, skipped = 0 } = countBy([...results.values()], 'status');
  const pendingCount = CHECKS.length - results.size;
  return (
    <View style={{ gap: 12, paddingHorizontal: 16, paddingBottom: 8 }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 72 }}>
        <View style={{ flex: 1, gap: 4 }}>
          <AppText role="status" variant="headline" color={failed > 0 ? 'danger' : 'text'}>
            {results.size === 0
              ? `${CHECKS.length} checks`
              : `${passed} passed, ${failed} failed, ${skipped} skipped`}
            {results.size > 0 && pendingCount > 0 && !runningCheck && `, ${pendingCount} not run`}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {runningCheck?.title ?? DESCRIPTION}
          </AppText>
        </View>
        {engineElement && (
          <View style={{ width: 112, height: 63, backgroundColor: 'black' }}>{engineElement}</View>
        )}
      </View>
      <ProgressBar ratio={results.size / CHECKS.length} />
    </View>
  );
}

/** A check never asks for the permission itself, because iOS displays its prompt only once. */
function NotificationPermissionSection() {
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  if (permission !== 'requestable' && permission !== 'denied') return null;
  return (
    <ListSection>
      <ListRow
        icon="notifications-outline"
        title="Allow notifications"
        onPress={() => notifications.requestPermission().then(() => refetch())}
      />
    </ListSection>
  );
}

/** Repeats the failed checks above the list. */
function FailureSection({ results }: Pick<SelfTest, 'results'>) {
  const failures = CONTRACTS.flatMap(({ title, checks }) =>
    checks.map((check) => ({ title: `${title}: ${check.title}`, result: results.get(check) }))
  ).filter(({ result }) => result?.status === 'failed');
  if (failures.length === 0) return null;
  return (
    <ListSection title="Failures">
      {failures.map((failure) => (
        <CheckRow key={failure.title} {...failure} />
      ))}
    </ListSection>
  );
}

type CheckRowProps = { title: string; result: CheckResult | undefined; isRunning?: boolean };

function CheckRow({ title, result, isRunning = false }: CheckRowProps) {
  const status = result?.status ?? (isRunning ? 'running' : 'pending');
  const message = result?.message ?? null;
  return (
    <View
      accessible
      role="summary"
      aria-label={[title, status, message].filter(Boolean).join(', ')}
      style={{ flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 12 }}>
      <View style={{ width: 24, alignItems: 'center' }}>{STATUS_INDICATORS[status]}</View>
      <View style={{ flex: 1, gap: 2 }}>
        <AppText>{title}</AppText>
        {message !== null && (
          <AppText
            selectable
            variant="secondary"
            color={status === 'failed' ? 'danger' : 'textMuted'}>
            {status === 'skipped' ? `Skipped. ${message}` : message}
          </AppText>
        )}
      </View>
    </View>
  );
}
