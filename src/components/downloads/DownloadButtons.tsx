import type { ComponentType, ReactNode } from 'react';

import { useDownloadState, useItemDownload, useNextEpisodes } from '~/data/query.downloads';
import type { Episode } from '~/db/catalog/episodes';
import type { Movie, Series } from '~/db/catalog/items';
import { describeEpisode, describeItem, type ItemTarget } from '~/db/user/itemTargets';
import { isDownloadable } from '~/downloads/downloadItem';
import type { ListedDownload } from '~/downloads/listDownloads';
import { useTranslator } from '~/i18n/useTranslator';
import type { DownloadState } from '~/jobs/downloadState';
import type { StoredStream } from '~/playback/streamSource';
import { joinCaption } from '~/utils/text';

import { describeState, getProgressRatio } from './describeDownload';
import { ProgressRing } from './ProgressRing';
import { useDownloadCommands } from './useDownloadCommands';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { showToast } from '../common/showToast';

type ButtonProps = {
  icon: ReactNode;
  /** Absent while the item has no download. */
  status?: string;
  /** The cause of a failure. */
  error?: string;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
};

type ControlProps = {
  Button: ComponentType<ButtonProps>;
  /** Tells screen readers which row the control belongs to. */
  itemName?: string;
};

export function MovieDownloadButton({ movie }: { movie: Movie }) {
  return <DownloadControl Button={Pill} target={describeItem(movie)} stream={movie} />;
}

export function EpisodeDownloadButton({ series, episode }: { series: Series; episode: Episode }) {
  const { t } = useTranslator();
  return (
    <DownloadControl
      Button={TrailingButton}
      itemName={t('details.episode', { number: episode.number })}
      target={describeEpisode(series, episode)}
      stream={episode}
    />
  );
}

type DownloadNextProps = { series: Series; unwatchedEpisodes: Pick<Episode, 'id'>[] };

/** Renders nothing when none of `unwatchedEpisodes` is left to download. */
export function DownloadNextButton({ series, unwatchedEpisodes }: DownloadNextProps) {
  const { t } = useTranslator();
  const { queueDownloads } = useDownloadCommands();
  const episodes = useNextEpisodes(unwatchedEpisodes);
  if (episodes.length === 0) return null;
  const label = t('downloads.downloadNext', { count: episodes.length });
  return (
    <AppPressable
      aria-label={label}
      hitSlop={2}
      onPress={() => queueDownloads(episodes.map((episode) => describeEpisode(series, episode)))}
      className="min-h-11 shrink flex-row items-center gap-1.5">
      <Icon name="download-outline" size={18} color="primary" />
      <AppText variant="label" color="primary" className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}

function DownloadControl(props: ControlProps & { target: ItemTarget; stream: StoredStream }) {
  const { Button, itemName, target, stream } = props;
  const { t } = useTranslator();
  const { queueDownloads } = useDownloadCommands();
  const download = useItemDownload(target.itemId);
  if (download) return <StateControl Button={Button} itemName={itemName} download={download} />;
  if (!isDownloadable(stream)) {
    return (
      <Button
        icon={<Icon name="ban-outline" size={22} color="textMuted" />}
        status={t('downloads.unsupported')}
        label={joinCaption([t('downloads.unsupported'), itemName])}
        onPress={() => showToast(t('downloads.stream-only'))}
      />
    );
  }
  return (
    <Button
      icon={<Icon name="download-outline" size={22} />}
      label={joinCaption([t('downloads.download'), itemName])}
      onPress={() => queueDownloads([target])}
    />
  );
}

function StateControl({ Button, itemName, download }: ControlProps & { download: ListedDownload }) {
  const translator = useTranslator();
  const { t } = translator;
  const { resumeDownload, deleteDownload } = useDownloadCommands();
  const state = useDownloadState(download);
  const description = describeState(translator, state);
  const hasFailed = state.name === 'failed';
  const canResume = hasFailed || download.status === 'paused';
  const resumeKey = hasFailed ? 'common.retry' : 'downloads.resume';
  const deleteKey = state.name === 'saved' ? 'downloads.delete' : 'downloads.cancel';
  return (
    <Button
      icon={<StateIcon state={state} />}
      status={hasFailed ? t('common.retry') : description}
      error={hasFailed ? description : undefined}
      label={joinCaption([description, t(canResume ? resumeKey : deleteKey), itemName])}
      onPress={() =>
        canResume ? resumeDownload(download) : deleteDownload(download, state.receivedBytes)
      }
    />
  );
}

function StateIcon({ state }: { state: DownloadState }) {
  switch (state.name) {
    case 'saved':
      return <Icon name="arrow-down-circle" size={24} color="primary" />;
    case 'failed':
      return <Icon name="refresh" size={22} color="danger" />;
    case 'queued':
    case 'paused':
      return <ProgressRing ratio={getProgressRatio(state)} color="textMuted" />;
    case 'active':
      return (
        <ProgressRing ratio={getProgressRatio(state)} color="primary">
          <Icon name="stop" size={11} color="primary" />
        </ProgressRing>
      );
  }
}

function Pill({ icon, status, error, label, onPress }: ButtonProps) {
  const { t } = useTranslator();
  return (
    <AppPressable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center justify-center gap-2 rounded-full bg-surfaceRaised px-5 py-2">
      {icon}
      <AppText variant={error ? 'label' : 'headline'} className="shrink text-center">
        {joinCaption([error, status ?? t('downloads.download')])}
      </AppText>
    </AppPressable>
  );
}

function TrailingButton({ icon, status, error, label, onPress }: ButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      hitSlop={2}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-24 items-center justify-center gap-0.5 py-1">
      {icon}
      {status !== undefined && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'textMuted'}
          maxFontSizeMultiplier={1.3}
          className="text-center">
          {joinCaption([error, status])}
        </AppText>
      )}
    </AppPressable>
  );
}
