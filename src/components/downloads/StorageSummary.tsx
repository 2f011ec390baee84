import { View } from 'react-native';

import { useMediaUsage } from '~/data/query.downloads';
import { useTranslator } from '~/i18n/useTranslator';
import type { DiskSpace } from '~/services/files';
import { joinCaption } from '~/utils/text';

import { formatSize } from './describeDownload';
import { useDownloadCommands } from './useDownloadCommands';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export function StorageSummary() {
  const translator = useTranslator();
  const { t } = translator;
  const usage = useMediaUsage();
  if (!usage) return <View className="h-12" />;
  const { usedBytes, unreferencedBytes, diskSpace } = usage;
  return (
    <View className="min-h-12 gap-2 pb-2.5">
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="rowTitle">
          {t('downloads.usedSpace', { size: formatSize(translator, usedBytes) })}
        </AppText>
        {diskSpace && (
          <AppText variant="secondary" color="textMuted">
            {t('downloads.freeSpace', { size: formatSize(translator, diskSpace.availableBytes) })}
          </AppText>
        )}
      </View>
      {diskSpace && <UsageBar usedBytes={usedBytes} {...diskSpace} />}
      {unreferencedBytes > 0 && <UnreferencedFiles byteCount={unreferencedBytes} />}
    </View>
  );
}

function UsageBar({ usedBytes, availableBytes, totalBytes }: DiskSpace & { usedBytes: number }) {
  const otherBytes = Math.max(0, totalBytes - availableBytes - usedBytes);
  return (
    <View
      aria-hidden
      className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-surfaceRaised">
      {usedBytes > 0 && (
        <View
          className="min-w-1.5 bg-primary"
          style={{ width: `${(usedBytes / totalBytes) * 100}%` }}
        />
      )}
      <View
        className="bg-textMuted opacity-50"
        style={{ width: `${(otherBytes / totalBytes) * 100}%` }}
      />
    </View>
  );
}

function UnreferencedFiles({ byteCount }: { byteCount: number }) {
  const translator = useTranslator();
  const { t } = translator;
  const { deleteUnreferencedFiles } = useDownloadCommands();
  return (
    <View className="mt-2 flex-row items-center gap-3 rounded-card bg-surface py-2.5 pl-4 pr-1">
      <View accessible className="flex-1">
        <AppText variant="rowTitle">{t('downloads.unreferencedTitle')}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t('downloads.unreferencedHint', { size: formatSize(translator, byteCount) })}
        </AppText>
      </View>
      <IconButton
        icon="trash-outline"
        color="danger"
        background="none"
        label={joinCaption([t('downloads.delete'), t('downloads.unreferencedTitle')])}
        onPress={() => deleteUnreferencedFiles(byteCount)}
      />
    </View>
  );
}
