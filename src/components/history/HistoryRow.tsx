import { router } from 'expo-router';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDeleteHistoryEntries } from '~/data/actions.history';
import type { HistoryItem } from '~/db/user/historyPages';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import {
  describeHistoryEntry,
  findEpisodeCode,
  getHistoryAction,
  hasProgress,
  type HistoryAction,
} from './describeHistory';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { ChannelLogo } from '../common/ChannelLogo';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';
import { getPlayerHref } from '../navigation/hrefs';

type Props = Pick<HistoryItem, 'entry' | 'item'>;

export const HISTORY_ROW_HEIGHT = 100;

/** In a narrower window, or with larger text, the action moves below the title. */
const MIN_INLINE_ACTION_WIDTH = 350;

export const HistoryRow = memo(function HistoryRow({ entry, item }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const { width, fontScale } = useWindowDimensions();
  const confirmAndDelete = useConfirmedDeletion();
  const deleteEntries = useDeleteHistoryEntries();

  const { programme } = entry;
  const itemName = item.kind === 'live' ? item.name : item.title;
  const title = programme?.title ?? itemName;
  const fullTitle = joinCaption([title, findEpisodeCode(translator, entry)]);
  const caption = joinCaption([
    programme && (programme.title ? itemName : t('player.catchup')),
    describeHistoryEntry(translator, entry),
  ]);
  const playerStart = programme && {
    catchupStartSec: programme.startSec,
    catchupDurationSec: programme.durationSec,
  };
  const action = getHistoryAction(entry);
  const isActionInline = width / fontScale >= MIN_INLINE_ACTION_WIDTH;

  function requestRemoval(): Promise<void> {
    const confirmation = {
      title: t('history.removeTitle', { title: fullTitle }),
      message: t('history.removeMessage'),
      confirmLabel: t('history.remove'),
    };
    return confirmAndDelete(confirmation, () => deleteEntries([entry]));
  }

  return (
    <View className="flex-row items-center">
      <AppPressable
        aria-label={`${title}, ${caption}, ${t(`history.${action}`)}`}
        onPress={() => router.navigate(getPlayerHref(entry.itemType, entry.itemId, playerStart))}
        className="flex-1 flex-row items-center gap-3 py-2 pl-4">
        <Thumbnail item={item} />
        <View
          className={`flex-1 gap-2 ${isActionInline ? 'flex-row items-center' : 'items-start'}`}>
          <View className={isActionInline ? 'flex-1' : 'w-full'}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {title}
            </AppText>
            <View className="flex-row items-center gap-1">
              {entry.finished && <Icon name="checkmark-circle" size={16} color="primary" />}
              <AppText variant="secondary" color="textMuted" className="shrink">
                {caption}
              </AppText>
            </View>
            {hasProgress(entry) && (
              <View className="pt-2">
                <ProgressBar ratio={entry.finished ? 1 : entry.positionSec / entry.durationSec} />
              </View>
            )}
          </View>
          <ActionPill action={action} />
        </View>
      </AppPressable>
      <IconButton
        icon="close"
        label={t('history.removeLabel', { title: fullTitle })}
        color="textMuted"
        background="none"
        onPress={requestRemoval}
      />
    </View>
  );
});

function Thumbnail({ item }: Pick<HistoryItem, 'item'>) {
  if (item.kind === 'live') {
    return (
      <ChannelLogo name={item.name} logoUrl={item.logoUrl} className="size-14 rounded-poster" />
    );
  }
  return (
    <Artwork url={item.posterUrl} className="h-[84px] w-14 rounded-thumbnail">
      <Icon name="film-outline" color="textMuted" />
    </Artwork>
  );
}

function ActionPill({ action }: { action: HistoryAction }) {
  const { t } = useTranslator();
  const isResume = action === 'resume';
  return (
    <View
      className={`min-h-10 min-w-[76px] items-center justify-center rounded-full px-3 ${isResume ? 'bg-primarySoft' : 'bg-surfaceRaised'}`}>
      <AppText variant="label" color={isResume ? 'primary' : 'text'}>
        {t(`history.${action}`)}
      </AppText>
    </View>
  );
}
