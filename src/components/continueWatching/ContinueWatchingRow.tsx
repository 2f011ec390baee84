import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { useContinueWatching } from '~/data/query.continueWatching';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContinueWatchingItem } from '~/playback/continueWatching';

import { describeProgress } from '../catalog/describeProgress';
import { PosterCard } from '../catalog/PosterCard';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { CardRow } from '../common/CardRow';
import { Icon } from '../common/Icon';
import { getDetailHref, getPlayerHref } from '../navigation/hrefs';

/** Extends over its parent's screen margin of 16. Renders nothing when no title is in progress. */
export function ContinueWatchingRow({ kind }: { kind: 'movie' | 'series' }) {
  const { t } = useTranslator();
  const items = useContinueWatching(kind);
  if (items.length === 0) return null;
  return (
    <View className="-mx-4 pb-1">
      <AppPressable
        aria-label={t('details.continueWatching')}
        accessibilityHint={t('details.opensHistory')}
        onPress={() => router.navigate('/history')}
        className="min-h-11 max-w-full flex-row items-center gap-1 self-start px-4">
        <AppText variant="section" className="shrink">
          {t('details.continueWatching')}
        </AppText>
        <Icon name="chevron-forward" color="textMuted" />
      </AppPressable>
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

const CARD_WIDTH = 150;

/** The poster plays the title, and the button below it opens the details. */
const ContinueWatchingCard = memo(function ContinueWatchingCard({
  item,
  episode,
  progress,
}: ContinueWatchingItem) {
  const translator = useTranslator();
  const { t } = translator;
  const description = progress && describeProgress(translator, progress);
  return (
    <View>
      <PosterCard
        item={item}
        width={CARD_WIDTH}
        href={episode ? getPlayerHref('episode', episode.id) : getPlayerHref('movie', item.id)}
        caption={
          episode
            ? t('common.episodeCode', { season: episode.season, number: episode.number })
            : undefined
        }
        badge={{ icon: 'play', label: description?.timeLeft ?? t('details.upNext') }}
        progressRatio={description?.ratio}
      />
      <AppPressable
        aria-label={t('details.openDetails', { title: item.title })}
        onPress={() => router.navigate(getDetailHref(item.kind, item.id))}
        className="absolute bottom-0 right-0 size-11 items-end justify-end">
        <View className="bg-background pl-1">
          <Icon name="information-circle-outline" size={18} color="textMuted" />
        </View>
      </AppPressable>
    </View>
  );
});
