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
  const { data: quota, isError, refetch } = useSubtitleQuota();
  if (!quota) return isError ? <ReadError onRetry={refetch} /> : <RowSkeleton />;
  return (
    <ScrollBody>
      <SubtitleAccountSummary quota={quota} />
      {quota.signedIn ? <SubtitleSignOutButton /> : <SubtitleSignInForm />}
    </ScrollBody>
  );
}
