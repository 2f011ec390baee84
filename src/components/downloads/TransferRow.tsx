import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { useDownloadState } from '~/data/query.downloads';
import type { ListedDownload } from '~/downloads/listDownloads';
import { useTranslator } from '~/i18n/useTranslator';
import type { DownloadState } from '~/jobs/downloadState';
import { joinCaption } from '~/utils/text';

import { describeTransfer, formatDownloadTitle, getProgressRatio } from './describeDownload';
import { DownloadPoster } from './DownloadPoster';
import { useDownloadCommands } from './useDownloadCommands';
import { AppText } from '../common/AppText';
import { CompactButton } from '../common/CompactButton';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

type Props = { download: ListedDownload; isEditing: boolean };

/** A download that is not saved yet. */
export function TransferRow({ download, isEditing }: Props) {
  const translator = useTranslator();
  const state = useDownloadState(download);
  const hasFailed = state.name === 'failed';
  const isActive = state.name === 'active';
  return (
    <View className="min-h-[76px] flex-row items-center gap-3 py-2">
      {isActive && <KeepAwake />}
      <DownloadPoster url={download.posterUrl} />
      <View accessible className="flex-1">
        <AppText variant="rowTitle" numberOfLines={3}>
          {formatDownloadTitle(translator, download)}
        </AppText>
        <View className="flex-row items-center gap-1">
          {hasFailed && <Icon name="alert-circle" size={16} color="danger" />}
          <AppText
            variant="secondary"
            color={hasFailed ? 'danger' : 'textMuted'}
            className="shrink">
            {describeTransfer(translator, state)}
          </AppText>
        </View>
        {!hasFailed && (
          <View className="pt-1.5">
            <ProgressBar ratio={getProgressRatio(state)} isMuted={!isActive} />
          </View>
        )}
      </View>
      <TransferAction download={download} state={state} isEditing={isEditing} />
    </View>
  );
}

/** The screen lock would suspend the app. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function TransferAction({ download, state, isEditing }: Props & { state: DownloadState }) {
  const translator = useTranslator();
  const { t } = translator;
  const { pauseDownload, resumeDownload, deleteDownload } = useDownloadCommands();
  const getLabel = (action: 'pause' | 'resume' | 'cancel') =>
    joinCaption([t(`downloads.${action}`), formatDownloadTitle(translator, download)]);

  const cancelButton = (
    <IconButton
      icon={isEditing ? 'trash-outline' : 'close'}
      color={isEditing ? 'danger' : 'textMuted'}
      label={getLabel('cancel')}
      onPress={() => deleteDownload(download, state.receivedBytes)}
    />
  );
  if (isEditing) return cancelButton;
  if (state.name === 'failed')
    return (
      <CompactButton
        variant="soft"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => resumeDownload(download)}
      />
    );
  if (state.name === 'active')
    return (
      <IconButton icon="pause" label={getLabel('pause')} onPress={() => pauseDownload(download)} />
    );
  if (download.status === 'paused')
    return (
      <IconButton
        icon="download-outline"
        label={getLabel('resume')}
        onPress={() => resumeDownload(download)}
      />
    );
  return cancelButton;
}
