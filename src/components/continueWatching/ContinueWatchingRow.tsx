import { router } from 'expo-router';
import clamp from 'lodash/clamp';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useContinueWatching } from '~/data/query.continueWatching';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContinueWatchingItem } from '~/playback/continueWatching';
import { joinCaption } from '~/utils/text';

import { describeProgress } from '../catalog/describeProgress';
import { formatEpisodeCode } from '../catalog/formatEpisodeCode';
import { NewBadge } from '../catalog/NewBadge';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { CardRow } from '../common/CardRow';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { SectionLink } from '../common/SectionLink';
import { getDetailHref, getPlayerHref } from '../navigation/hrefs';

/** Extends over its parent's screen margin of 16. Renders nothing when no title is in progress. */
export function ContinueWatchingRow({ kind }: { kind: 'movie' | 'series' }) {
  const { t } = useTranslator();
  const items = useContinueWatching(kind);
  if (items.length === 0) return null;
  return (
    <View className="-mx-4 pb-1">
      <SectionLink
        title={t('details.continueWatching')}
        href="/history"
        hint={t('details.opensHistory')}
      />
      <CardRow
        // The title that was played last moves to the front, so the row scrolls back to it.
        key={items[0]?.item.id}
        items={items}
        getKey={({ item }) => item.id}
        renderCard={(item) => <ContinueWatchingCard {...item} />}
      />
    </View>
  );
}

const CARD_WIDTH = 272;
// The margin before the card, and enough after it to show that the row continues.
const MIN_FREE_WIDTH = 48;

/** The card opens the details, and its button plays the title. */
const ContinueWatchingCard = memo(function ContinueWatchingCard(props: ContinueWatchingItem) {
  const { item, episode, progress, newEpisodeCount } = props;
  const translator = useTranslator();
  const { t } = translator;
  const { width, fontScale } = useWindowDimensions();
  const description = progress && describeProgress(translator, progress);
  const episodeCode = episode && formatEpisodeCode(translator, episode);
  const status = description?.timeLeft ?? (episode?.isNew ? null : t('details.upNext'));
  const newLabel =
    newEpisodeCount > 0 &&
    t(episode?.isNew ? 'details.new' : 'details.newCount', { count: newEpisodeCount });

  return (
    <View
      className="min-h-[72px] flex-row overflow-hidden rounded-poster bg-surface"
      style={{ width: clamp(CARD_WIDTH * fontScale, CARD_WIDTH, width - MIN_FREE_WIDTH) }}>
      <AppPressable
        aria-label={t('details.openDetails', { title: item.title })}
        onPress={() => router.navigate(getDetailHref(item.kind, item.id))}
        className="flex-1 flex-row gap-3">
        <Artwork url={item.posterUrl} className="w-12">
          <Icon name="film-outline" color="textMuted" />
        </Artwork>
        <View className="flex-1 justify-center gap-0.5 py-1.5">
          <AppText variant="label" numberOfLines={1}>
            {item.title}
          </AppText>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <AppText variant="caption" color="textMuted" className="shrink">
              {joinCaption([episodeCode, status])}
            </AppText>
            {newLabel && <NewBadge label={newLabel} />}
          </View>
          {description && (
            <View className="pt-1">
              <ProgressBar ratio={description.ratio} />
            </View>
          )}
        </View>
      </AppPressable>
      <AppPressable
        aria-label={joinCaption([item.title, episodeCode ?? item.year, status, newLabel])}
        accessibilityHint={t('details.startsPlayback')}
        onPress={() =>
          router.navigate(getPlayerHref(episode ? 'episode' : 'movie', (episode ?? item).id))
        }
        className="w-14 items-center justify-center">
        <View className="size-9 items-center justify-center rounded-full bg-primarySoft pl-0.5">
          <Icon name="play" size={18} color="primary" />
        </View>
      </AppPressable>
    </View>
  );
});
