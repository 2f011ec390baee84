import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useApplyOnlineSubtitle } from '~/data/actions.subtitles';
import { useSavedSubtitles, useSubtitleSearch, type SubtitleTarget } from '~/data/query.subtitles';
import { useNetworkState } from '~/data/useNetworkState';
import { useTranslator } from '~/i18n/useTranslator';
import { hasSubtitleErrorCode, type SubtitleSubject } from '~/services/subtitles';
import type { SubtitleQuota } from '~/subtitles/quota';

import { SubtitleEngineGate } from './SubtitleEngineGate';
import { SubtitleLimitNotice } from './SubtitleLimitNotice';
import { SubtitleQuotaHeading } from './SubtitleQuotaHeading';
import { SubtitleResultRow } from './SubtitleResultRow';
import { createSubtitleRows } from './subtitleRows';
import { SubtitleSearchStatus } from './SubtitleSearchStatus';
import { SubtitleTimingBar } from './SubtitleTimingBar';
import { InlineError } from '../../common/InlineMessage';
import { PagedList } from '../../common/PagedList';
import { useIsKeyboardVisible } from '../../common/useIsKeyboardVisible';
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
