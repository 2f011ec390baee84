import { selectionAsync } from 'expo-haptics';
import sumBy from 'lodash/sumBy';

import { useDownloadActions } from '~/data/actions.downloads';
import type { ItemTarget } from '~/db/user/itemTargets';
import type { ListedDownload } from '~/downloads/listDownloads';
import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';
import { isStorageFullError } from '~/utils/storageFull';

import { formatDownloadTitle, formatSize } from './describeDownload';
import { showToast } from '../common/showToast';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';

/** The download actions with their haptics, confirmations and failure messages. */
type DownloadCommands = {
  queueDownloads(targets: ItemTarget[]): void;
  pauseDownload(download: ListedDownload): void;
  resumeDownload(download: ListedDownload): void;
  /** Asks first, unless `receivedBytes` is 0. */
  deleteDownload(download: ListedDownload, receivedBytes: number): void;
  deleteSeries(title: string, downloads: ListedDownload[]): void;
  deleteUnreferencedFiles(byteCount: number): void;
};

export function useDownloadCommands(): DownloadCommands {
  const translator = useTranslator();
  const { t } = translator;
  const actions = useDownloadActions();
  const confirmAndDelete = useConfirmedDeletion();

  function observeChange(change: Promise<void>): void {
    void selectionAsync();
    change.catch((error: unknown) => {
      logError('changeDownloads', error);
      showToast(t(isStorageFullError(error) ? 'downloads.storage-full' : 'downloads.changeFailed'));
    });
  }

  function requestDeletion(
    title: string,
    byteCount: number,
    runDeletion: () => Promise<void>
  ): void {
    const confirmation = {
      title: t('downloads.deleteTitle', { title }),
      message: t('downloads.deleteMessage', { size: formatSize(translator, byteCount) }),
      confirmLabel: t('downloads.delete'),
    };
    void confirmAndDelete(confirmation, runDeletion);
  }

  return {
    queueDownloads: (targets) => observeChange(actions.queueDownloads(targets)),
    pauseDownload: (download) => observeChange(actions.pauseDownload(download)),
    resumeDownload: (download) => observeChange(actions.resumeDownload(download)),
    deleteDownload(download, receivedBytes) {
      const runDeletion = () => actions.deleteDownloads([download]);
      if (receivedBytes === 0) observeChange(runDeletion());
      else requestDeletion(formatDownloadTitle(translator, download), receivedBytes, runDeletion);
    },
    deleteSeries: (title, downloads) =>
      requestDeletion(title, sumBy(downloads, 'receivedBytes'), () =>
        actions.deleteDownloads(downloads)
      ),
    deleteUnreferencedFiles: (byteCount) =>
      requestDeletion(t('downloads.unreferencedTitle'), byteCount, actions.deleteUnreferencedFiles),
  };
}
