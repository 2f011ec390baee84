import { Redirect } from 'expo-router';
import { View } from 'react-native';

import { useSubtitleSignOut } from '~/data/actions.subtitles';
import { useSubtitleQuota } from '~/data/query.subtitles';
import { useServices } from '~/data/useServices';
import { useTranslator } from '~/i18n/useTranslator';
import {
  SIGNED_IN_DAILY_LIMIT,
  SIGNED_OUT_DAILY_LIMIT,
  type SubtitleQuota,
} from '~/subtitles/quota';

import { describeSubtitleError } from './describeSubtitleError';
import { SubtitleSignInForm } from './SubtitleSignInForm';
import { AppText } from '../common/AppText';
import { InlineError } from '../common/InlineMessage';
import { PillButton } from '../common/PillButton';
import { ProgressBar } from '../common/ProgressBar';
import { ReadError } from '../common/ReadError';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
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

const DAILY_LIMITS = {
  signedOutLimit: SIGNED_OUT_DAILY_LIMIT,
  signedInLimit: SIGNED_IN_DAILY_LIMIT,
};

function SubtitleAccountSummary({ quota }: { quota: SubtitleQuota }) {
  const { t } = useTranslator();
  const { username, remaining, limit } = quota;
  const signInOffer = quota.isLoginRejected
    ? { title: t('subtitles.signedOutTitle'), hint: t('subtitles.signedOutHint') }
    : { title: t('subtitles.signInTitle'), hint: t('subtitles.signInHint', DAILY_LIMITS) };
  return (
    <>
      <StatusMessage
        icon="chatbox-ellipses-outline"
        title={username ? t('subtitles.signedInTitle', { username }) : signInOffer.title}
        hint={username ? t('subtitles.signedInHint') : signInOffer.hint}
      />
      <View accessible className="gap-2.5 rounded-card bg-surface p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText>{t('subtitles.downloadsToday')}</AppText>
          <AppText variant="label" color={remaining > 0 ? 'primary' : 'warning'}>
            {t('subtitles.quotaLeft', { remaining, limit })}
          </AppText>
        </View>
        <ProgressBar ratio={remaining / limit} />
      </View>
    </>
  );
}

function SubtitleSignOutButton() {
  const { t } = useTranslator();
  const { mutate: signOut, isPending, error } = useSubtitleSignOut();
  return (
    <>
      {error && <InlineError message={describeSubtitleError(t, error)} />}
      <PillButton
        variant="secondary"
        icon="log-out-outline"
        label={t('subtitles.signOut')}
        isBusy={isPending}
        onPress={signOut}
      />
    </>
  );
}
