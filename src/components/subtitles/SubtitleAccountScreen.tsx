import { Redirect } from 'expo-router';

import { useSubtitleQuota } from '~/data/query.subtitles';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';

import { SubtitleAccountSummary } from './SubtitleAccountSummary';
import { SubtitleSignInForm } from './SubtitleSignInForm';
import { SubtitleSignOutButton } from './SubtitleSignOutButton';
import { ReadError } from '../common/ReadError';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { TitleBar } from '../common/TitleBar';

export function SubtitleAccountScreen() {
  const { t } = useTranslator();
  const { subtitles } = useServices();
  if (!subtitles) return <Redirect href="/" />;
  return (
    <Screen>
      <TitleBar title={t('subtitles.serviceName')} />
      <AccountContent />
    </Screen>
  );
}

function AccountContent() {
  const { data: quota, isPending, refetch } = useSubtitleQuota();
  if (isPending) return <RowSkeleton />;
  if (!quota) {
    return (
      <ScrollingStatus>
        <ReadError onRetry={refetch} />
      </ScrollingStatus>
    );
  }
  return (
    <ScrollBody>
      <SubtitleAccountSummary quota={quota} />
      {quota.signedIn ? <SubtitleSignOutButton /> : <SubtitleSignInForm />}
    </ScrollBody>
  );
}
