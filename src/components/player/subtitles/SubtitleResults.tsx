import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useApplyOnlineSubtitle } from '~/data/actions.subtitles';
import { useSavedSubtitles, useSubtitleSearch, type SubtitleTarget } from '~/data/query.subtitles';
import { useNetworkState } from '~/data/useNetworkState';
import { usePlayback, usePlaybackController } from '~/data/usePlayback';
import type { SubtitleLanguage } from '~/i18n/subtitleLanguages';
import { useTranslator } from '~/i18n/useTranslator';
import { getEngineWith, hasCapability } from '~/playback/engineCapabilities';
import { getCurrentAttempt } from '~/playback/playbackState';
import { hasSubtitleErrorCode, type SubtitleSubject } from '~/services/subtitles';
import type { SubtitleQuota } from '~/subtitles/quota';

import { LimitNotice, SearchStatus, SignOutNotice } from './SubtitleNotices';
import { SubtitleResultRow } from './SubtitleResultRow';
import { createSubtitleRows } from './subtitleRows';
import { SubtitleTimingBar } from './SubtitleTimingBar';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { InlineError } from '../../common/InlineMessage';
import { PagedList } from '../../common/PagedList';
import { PillButton } from '../../common/PillButton';
import { useIsKeyboardVisible } from '../../common/useIsKeyboardVisible';
import { describeSubtitleError } from '../../subtitles/describeSubtitleError';

type Props = {
  target: SubtitleTarget;
  subject: SubtitleSubject;
  language: SubtitleLanguage;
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

  function renderNotice(): ReactElement {
    if (quota.isLoginRejected && isLimitReached)
      return <SignOutNotice onSignInPress={onSignInPress} />;
    if (quota.isLoginRejected && hasSubtitleErrorCode(search.error, 'invalid-session'))
      return <SignOutNotice onSignInPress={onSignInPress} onContinue={search.retry} />;
    if (isLimitReached) return <LimitNotice quota={quota} onSignInPress={onSignInPress} />;
    return <SearchStatus search={search} isConnected={isConnected} />;
  }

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
        ListEmptyComponent={renderNotice()}
        ListFooterComponent={
          rows.length > 0 ? <View className="pt-3">{renderNotice()}</View> : null
        }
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
