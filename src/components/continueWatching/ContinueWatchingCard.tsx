import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { ContinueWatchingItem } from '~/playback/continueWatching';

import { describeProgress } from '../catalog/describeProgress';
import { PosterCard } from '../catalog/PosterCard';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { getDetailHref, getPlayerHref } from '../navigation/hrefs';

const CARD_WIDTH = 150;

/** The poster plays the title, and the button below it opens the details. */
export const ContinueWatchingCard = memo(function ContinueWatchingCard({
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
