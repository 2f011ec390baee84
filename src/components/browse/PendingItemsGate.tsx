import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useActivePlaylist } from '~/data/query.playlists';
import { useJobState } from '~/data/useJobState';
import { useNetworkState } from '~/data/useNetworkState';
import { EMPTY_COUNTS } from '~/db/catalog/counts';
import type { Playlist } from '~/db/user/playlists';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import { getImportJobKey } from '~/jobs/catalogJobs';
import type { JobProgress } from '~/jobs/job';

import { AppText } from '../common/AppText';
import { IconBadge } from '../common/IconBadge';
import { ListSection } from '../common/ListSection';
import { OfflineBanner } from '../common/OfflineBanner';
import { PillButton } from '../common/PillButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StageRow, type StageStatus } from '../common/StageRow';
import { StatusMessage } from '../common/StatusMessage';
import { useIsCompactHeight } from '../common/useTextScaleLayout';
import { HistoryButton } from '../history/HistoryButton';
import { useOpenImport } from '../navigation/useOpenImport';
import { PlaylistButton } from '../playlists/PlaylistButton';

type PendingKind = 'movie' | 'series';

const ICONS = { movie: 'film-outline', series: 'albums-outline' } as const;
// On a shorter window, the icon would push the stages out of view.
const MIN_ICON_WINDOW_HEIGHT = 720;

/** Replaces `children` with the import's progress while the catalog has only channels. */
export function PendingItemsGate({ kind, children }: { kind: PendingKind; children: ReactNode }) {
  const playlist = useActivePlaylist();
  return playlist?.hasChannelsOnly ? <PendingItems kind={kind} playlist={playlist} /> : children;
}

function PendingItems({ kind, playlist }: { kind: PendingKind; playlist: Playlist }) {
  const translator = useTranslator();
  const { t } = translator;
  const { isConnected } = useNetworkState();
  const openImport = useOpenImport();
  const state = useJobState(getImportJobKey(playlist));
  const activeState = state?.status === 'active' ? state : null;
  const progress = activeState?.progress ?? {};
  const isRunning = activeState?.waitReason === null;
  const canStart = !activeState && isConnected;

  function getNote(): string {
    if (!isConnected) return t('pendingItems.offlineNote');
    if (!activeState) return t('pendingItems.retryNote');
    return t(
      activeState.waitReason === 'playback' ? 'loading.playbackNote' : 'pendingItems.watchNote'
    );
  }

  return (
    <>
      <ScreenHeader title={t(`common.${kind}`)}>
        <HistoryButton />
        <PlaylistButton />
      </ScreenHeader>
      <OfflineBanner />
      {canStart && playlist.lastError ? (
        <ScrollingStatus>
          <StatusMessage
            icon="alert-circle-outline"
            tone="danger"
            title={describeImportFailure(translator, playlist.lastError).title}
            hint={getNote()}>
            <PillButton
              icon="refresh"
              label={t('common.retry')}
              onPress={() => openImport(playlist.id)}
            />
          </StatusMessage>
        </ScrollingStatus>
      ) : (
        <ScrollBody>
          <FoundCount kind={kind} count={progress.counts?.[kind] ?? 0} />
          <KindStages channelCount={playlist.itemCount} progress={progress} isRunning={isRunning} />
          <AppText variant="secondary" color="textMuted" className="text-center">
            {getNote()}
          </AppText>
          <View className="items-center">
            {isRunning && (
              <PillButton
                variant="soft"
                icon="tv-outline"
                label={t('pendingItems.watchLive')}
                onPress={() => router.navigate('/')}
              />
            )}
            {canStart && (
              <PillButton
                icon="refresh"
                label={t('pendingItems.loadNow')}
                onPress={() => openImport(playlist.id)}
              />
            )}
          </View>
        </ScrollBody>
      )}
    </>
  );
}

function FoundCount({ kind, count }: { kind: PendingKind; count: number }) {
  const { t, formatNumber } = useTranslator();
  const isCompact = useIsCompactHeight(MIN_ICON_WINDOW_HEIGHT);
  return (
    <View accessible className={`items-center ${isCompact ? '' : 'pb-3 pt-6'}`}>
      {!isCompact && <IconBadge icon={ICONS[kind]} />}
      <AppText variant="counter">{formatNumber(count)}</AppText>
      <AppText color="textMuted" className="text-center">
        {t(`pendingItems.found-${kind}`, { count })}
      </AppText>
    </View>
  );
}

type KindStagesProps = { channelCount: number; progress: JobProgress; isRunning: boolean };

function KindStages({ channelCount, progress, isRunning }: KindStagesProps) {
  const { t, formatNumber } = useTranslator();
  const { counts = EMPTY_COUNTS } = progress;
  // The import reads the channels again, which is displayed as the start of the movies.
  const currentKind = progress.kind === 'series' ? 'series' : 'movie';

  function describeStage(kind: PendingKind): { status: StageStatus; detail: string } {
    if (kind !== currentKind) {
      return kind === 'movie'
        ? { status: 'completed', detail: formatNumber(counts.movie) }
        : { status: 'pending', detail: t('pendingItems.waiting') };
    }
    if (!isRunning) return { status: 'paused', detail: t('loading.paused') };
    const stage = counts[kind] > 0 ? 'processing' : 'downloading';
    return { status: 'running', detail: t(`pendingItems.${stage}`) };
  }

  return (
    <ListSection>
      <StageRow
        title={t('pendingItems.channels')}
        status="completed"
        detail={t('pendingItems.ready', { count: channelCount })}
      />
      <StageRow title={t('common.movie')} {...describeStage('movie')} />
      <StageRow title={t('common.series')} {...describeStage('series')} />
    </ListSection>
  );
}
