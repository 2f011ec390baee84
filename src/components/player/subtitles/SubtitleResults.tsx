import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useApplyOnlineSubtitle } from '~/data/actions.subtitles';
import {
  useSavedSubtitles,
  useSubtitleSearch,
  type SubtitleSearch,
  type SubtitleTarget,
} from '~/data/query.subtitles';
import { useNetworkState } from '~/data/useNetworkState';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import { useTranslator } from '~/i18n/useTranslator';
import { getEngineWith, hasCapability } from '~/playback/engineCapabilities';
import { getCurrentAttempt } from '~/playback/playbackState';
import { hasSubtitleErrorCode, type SubtitleSubject } from '~/services/subtitles';
import { SIGNED_IN_DAILY_LIMIT, type SubtitleQuota } from '~/subtitles/quota';

import { SubtitleResultRow } from './SubtitleResultRow';
import { createSubtitleRows } from './subtitleRows';
import { SubtitleTimingBar } from './SubtitleTimingBar';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { InlineError } from '../../common/InlineMessage';
import { PagedList } from '../../common/PagedList';
import { PillButton } from '../../common/PillButton';
import { Spinner } from '../../common/Spinner';
import { useAnnouncement } from '../../common/useAnnouncement';
import { useIsKeyboardVisible } from '../../common/useIsKeyboardVisible';
import { useIsCompactHeight } from '../../common/useTextScaleLayout';
import { describeSubtitleError } from '../../subtitles/describeSubtitleError';

type Props = {
  target: SubtitleTarget;
  subject: SubtitleSubject;
  language: string;
  quota: SubtitleQuota;
  onSignInPress: () => void;
  /** The search controls, which scroll with the list. */
  children: ReactNode;
};

const ESTIMATED_ROW_HEIGHT = 64;

export function SubtitleResults({
  target,
  subject,
  language,
  quota,
  onSignInPress,
  children,
}: Props) {
  const { t } = useTranslator();
  const { isConnected } = useNetworkState();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLimitReached = quota.remaining === 0;
  const search = useSubtitleSearch(subject, { language, enabled: isConnected && !isLimitReached });
  const savedFiles = useSavedSubtitles(target).data;
  const {
    mutate: applySubtitle,
    isPending,
    variables,
    error,
    reset,
  } = useApplyOnlineSubtitle(target, language);

  // A download error belongs to the results that it occurred in.
  useEffect(() => reset, [reset, subject.title]);

  const isQuotaError = hasSubtitleErrorCode(error, 'quota-exhausted');
  // The day's last download stays listed, so that a failed transfer can be retried.
  const lastChoice = isLimitReached && !isQuotaError ? variables : undefined;
  const rows = useMemo(
    () => createSubtitleRows(lastChoice ? [lastChoice] : search.results, savedFiles),
    [lastChoice, search.results, savedFiles]
  );
  const pendingFileId = isPending ? variables.fileId : null;
  const appliedFile = savedFiles?.find(({ isApplied }) => isApplied);
  const notice = isLimitReached ? (
    <SubtitleLimitNotice quota={quota} onSignInPress={onSignInPress} />
  ) : (
    <SubtitleSearchStatus search={search} isConnected={isConnected} />
  );

  return (
    <>
      <PagedList
        pages={{ items: rows, loadNextPage: search.loadNextPage }}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        horizontalPadding={16}
        extraData={pendingFileId}
        renderItem={({ item, index }) => (
          <SubtitleResultRow
            row={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            isBusy={item.fileId === pendingFileId}
            isDisabled={isPending}
            onPress={applySubtitle}
          />
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-2 pt-1">
            {children}
            <SubtitleQuotaHeading resultCount={search.totalCount} quota={quota} />
          </View>
        }
        ListEmptyComponent={notice}
        ListFooterComponent={rows.length > 0 ? <View className="pt-3">{notice}</View> : null}
      />
      {error && !isQuotaError && (
        <View className="px-4 py-2">
          <InlineError message={describeSubtitleError(t, error)} />
        </View>
      )}
      {appliedFile && !isKeyboardVisible && (
        <SubtitleEngineGate>
          <SubtitleTimingBar target={target} offsetMs={appliedFile.offsetMs} />
        </SubtitleEngineGate>
      )}
    </>
  );
}

type SubtitleQuotaHeadingProps = { resultCount: number | null; quota: SubtitleQuota };

function SubtitleQuotaHeading({
  resultCount,
  quota: { remaining, limit },
}: SubtitleQuotaHeadingProps) {
  const { t } = useTranslator();
  const color = remaining > 0 ? 'primary' : 'warning';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pl-4">
      <AppText role="heading" variant="label" color="textMuted">
        {resultCount === null
          ? t('subtitles.downloadsToday')
          : t('subtitles.resultCount', { count: resultCount })}
      </AppText>
      <View
        className={`flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${remaining > 0 ? 'bg-primarySoft' : 'bg-surfaceRaised'}`}>
        <Icon name="download-outline" size={16} color={color} />
        <AppText variant="label" color={color}>
          {t('subtitles.quotaLeft', { remaining, limit })}
        </AppText>
      </View>
    </View>
  );
}

type SubtitleLimitNoticeProps = { quota: SubtitleQuota; onSignInPress: () => void };

function SubtitleLimitNotice({
  quota: { signedIn, serviceResetAt },
  onSignInPress,
}: SubtitleLimitNoticeProps) {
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

type SubtitleSearchStatusProps = { search: SubtitleSearch; isConnected: boolean };

/** The offline, loading, error or empty state below the results. */
function SubtitleSearchStatus({ search, isConnected }: SubtitleSearchStatusProps) {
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

/** Replaces `children` on the native engine, to which a failed VLC stream falls back. */
function SubtitleEngineGate({ children }: { children: ReactNode }) {
  const { t } = useTranslator();
  const playback = usePlaybackController();
  const engine = usePlayback((state) => getCurrentAttempt(state)?.engine);

  if (!engine || hasCapability(engine, 'subtitleFiles')) return children;
  return (
    <View className="gap-2 border-t border-border px-4 py-2">
      <InlineError message={t('subtitles.vlcRequired')} />
      <PillButton
        variant="soft"
        label={t('subtitles.switchToVlc')}
        onPress={() =>
          playback.dispatch({ type: 'switch-engine', engine: getEngineWith('subtitleFiles') })
        }
      />
    </View>
  );
}
