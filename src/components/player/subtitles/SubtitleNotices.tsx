import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SubtitleSearch } from '~/data/query.subtitles';
import { useTranslator } from '~/i18n/useTranslator';
import { SIGNED_IN_DAILY_LIMIT, type SubtitleQuota } from '~/subtitles/quota';

import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { PillButton } from '../../common/PillButton';
import { Spinner } from '../../common/Spinner';
import { useAnnouncement } from '../../common/useAnnouncement';
import { useIsCompactHeight } from '../../common/useTextScaleLayout';
import { describeSubtitleError } from '../../subtitles/describeSubtitleError';

type SignOutNoticeProps = {
  onSignInPress: () => void;
  /** Undefined when no download is left without an account. */
  onContinue?: () => void;
};

export function SignOutNotice({ onSignInPress, onContinue }: SignOutNoticeProps) {
  const { t } = useTranslator();
  return (
    <SubtitleNotice
      icon="log-out-outline"
      tone="warning"
      title={t('subtitles.signedOutTitle')}
      hint={t('subtitles.signedOutHint')}>
      <PillButton label={t('subtitles.signIn')} onPress={onSignInPress} />
      {onContinue && (
        <PillButton
          variant="secondary"
          label={t('subtitles.continueSignedOut')}
          onPress={onContinue}
        />
      )}
    </SubtitleNotice>
  );
}

type LimitNoticeProps = { quota: SubtitleQuota; onSignInPress: () => void };

export function LimitNotice({
  quota: { signedIn, serviceResetAt },
  onSignInPress,
}: LimitNoticeProps) {
  const { t, formatDate } = useTranslator();
  const resetText = serviceResetAt
    ? t('subtitles.resetAtTime', { time: formatDate(serviceResetAt, 'HH:mm') })
    : t('subtitles.resetAtMidnight');
  const signInOffer = t('subtitles.signInOffer', { limit: SIGNED_IN_DAILY_LIMIT });

  return (
    <SubtitleNotice
      icon="hourglass-outline"
      tone="warning"
      title={t('subtitles.limitTitle')}
      hint={signedIn ? resetText : `${resetText} ${signInOffer}`}>
      <PillButton
        variant="secondary"
        icon="download-outline"
        label={t('subtitles.download')}
        isDisabled
        onPress={() => undefined}
      />
      {!signedIn && <PillButton label={t('subtitles.signIn')} onPress={onSignInPress} />}
    </SubtitleNotice>
  );
}

type SearchStatusProps = { search: SubtitleSearch; isConnected: boolean };

/** The offline, loading, error or empty state below the results. */
export function SearchStatus({ search, isConnected }: SearchStatusProps) {
  const { t } = useTranslator();

  if (!isConnected)
    return (
      <SubtitleNotice
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        hint={t('subtitles.offlineHint')}
      />
    );

  if (search.isLoading)
    return (
      <View className="py-8">
        <Spinner />
      </View>
    );

  if (search.error)
    return (
      <SubtitleNotice
        icon="alert-circle-outline"
        tone="danger"
        title={t('subtitles.searchFailedTitle')}
        hint={describeSubtitleError(t, search.error)}>
        <PillButton icon="refresh" label={t('common.retry')} onPress={search.retry} />
      </SubtitleNotice>
    );

  if (search.totalCount !== 0) return null;
  return (
    <SubtitleNotice
      icon="search"
      tone="primary"
      title={t('subtitles.emptyTitle')}
      hint={t('subtitles.emptyHint')}
    />
  );
}

type SubtitleNoticeProps = {
  icon: IconName;
  tone: 'primary' | 'warning' | 'danger';
  title: string;
  hint: string;
  /** The actions. */
  children?: ReactNode;
};

/** A status card for the Player's sheet. At a compact height, it has no icon. */
function SubtitleNotice({ icon, tone, title, hint, children }: SubtitleNoticeProps) {
  useAnnouncement(title);
  const isCompact = useIsCompactHeight();
  return (
    <View className="gap-3">
      <View className={`items-center gap-1 rounded-card bg-surface ${isCompact ? 'p-3' : 'p-6'}`}>
        {!isCompact && (
          <View className="mb-2 size-14 items-center justify-center rounded-full bg-surfaceRaised">
            <Icon name={icon} size={26} color={tone} />
          </View>
        )}
        <AppText role="heading" variant="headline" className="text-center">
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" className="text-center">
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}
