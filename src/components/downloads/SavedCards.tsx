import { router } from 'expo-router';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDownloadType, getPlaybackId } from '~/downloads/downloadItem';
import type { ListedDownload } from '~/downloads/listDownloads';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { formatDownloadCode, formatSize } from './describeDownload';
import { DownloadPoster } from './DownloadPoster';
import { useDownloadCommands } from './useDownloadCommands';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { getPlayerHref } from '../navigation/hrefs';

type FileProps = { download: ListedDownload; isEditing: boolean };

export function SavedMovieCard({ download, isEditing }: FileProps) {
  const size = formatSize(useTranslator(), download.receivedBytes);
  const caption = joinCaption([download.label, size]);
  return (
    <View className="mb-2 rounded-card bg-surface pl-2.5">
      <FileButton
        download={download}
        isEditing={isEditing}
        name={joinCaption([download.title, caption])}>
        <CardHeading download={download} caption={caption} />
      </FileButton>
    </View>
  );
}

type SeriesProps = FileProps & {
  episodes: ListedDownload[];
  isExpanded: boolean;
  onToggle: () => void;
};

/** `download` is any of `episodes`. */
export function SavedSeriesCard({
  download,
  episodes,
  isEditing,
  isExpanded,
  onToggle,
}: SeriesProps) {
  const translator = useTranslator();
  const { t } = translator;
  const { deleteSeries } = useDownloadCommands();
  const { title, label } = download;
  const caption = joinCaption([
    t('downloads.episodeCount', { count: episodes.length }),
    label,
    formatSize(translator, sumBy(episodes, 'receivedBytes')),
  ]);
  return (
    <View className="mb-2 rounded-card bg-surface pl-2.5">
      <View className="flex-row items-center">
        <AppPressable
          aria-label={joinCaption([title, caption])}
          aria-expanded={isExpanded}
          onPress={() => onToggle()}
          className="flex-1 flex-row items-center gap-3 py-2 pr-4">
          <CardHeading download={download} caption={caption} />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        </AppPressable>
        {isEditing && (
          <View className="pr-1">
            <IconButton
              icon="trash-outline"
              color="danger"
              background="none"
              label={joinCaption([t('downloads.delete'), title])}
              onPress={() => deleteSeries(title, episodes)}
            />
          </View>
        )}
      </View>
      {isExpanded &&
        episodes.map((episode) => (
          <SavedEpisode key={episode.id} download={episode} isEditing={isEditing} />
        ))}
    </View>
  );
}

function SavedEpisode({ download, isEditing }: FileProps) {
  const translator = useTranslator();
  const name = joinCaption([formatDownloadCode(translator, download), download.reference.title]);
  const size = formatSize(translator, download.receivedBytes);
  return (
    <View className="ml-[52px] border-t border-border">
      <FileButton download={download} isEditing={isEditing} name={joinCaption([name, size])}>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="label" numberOfLines={2} className="shrink">
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {size}
          </AppText>
        </View>
      </FileButton>
    </View>
  );
}

function CardHeading({ download, caption }: { download: ListedDownload; caption: string }) {
  return (
    <>
      <DownloadPoster url={download.posterUrl} />
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {download.title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {caption}
        </AppText>
      </View>
    </>
  );
}

/** Plays the file, or deletes it in edit mode. */
function FileButton(props: FileProps & { name: string; children: ReactNode }) {
  const { download, isEditing, name, children } = props;
  const { t } = useTranslator();
  const { deleteDownload } = useDownloadCommands();

  function handlePress(): void {
    if (isEditing) deleteDownload(download, download.receivedBytes);
    else router.navigate(getPlayerHref(getDownloadType(download), getPlaybackId(download)));
  }

  return (
    <AppPressable
      aria-label={joinCaption([t(isEditing ? 'downloads.delete' : 'downloads.play'), name])}
      onPress={handlePress}
      className="min-h-12 flex-row items-center gap-3 py-2 pr-3.5">
      {children}
      <Icon
        name={isEditing ? 'trash-outline' : 'play-circle-outline'}
        size={isEditing ? 22 : 24}
        color={isEditing ? 'danger' : 'textMuted'}
      />
    </AppPressable>
  );
}
