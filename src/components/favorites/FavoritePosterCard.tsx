import { memo } from 'react';
import { View } from 'react-native';

import type { FavoriteItem } from '~/db/user/favoriteItems';
import { getNumbering } from '~/db/user/itemTargets';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { RemovableCard, useStartRemoval } from './FavoriteRemoval';
import { formatEpisodeCode } from '../catalog/formatEpisodeCode';
import { PosterCard } from '../catalog/PosterCard';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { getPlayerHref } from '../navigation/hrefs';

type Props = { favorite: FavoriteItem<'movie' | 'series'> };

/** An episode has the poster of its series, and plays instead of opening details. */
export const FavoritePosterCard = memo(function FavoritePosterCard({ favorite }: Props) {
  const { t } = useTranslator();
  const { item, target } = favorite;
  const episode = target.itemType === 'episode' ? target : undefined;
  const startRemoval = useStartRemoval();
  const episodeCode = episode && formatEpisodeCode({ t }, getNumbering(episode));

  const removeButton = (
    <AppPressable
      aria-label={t('favorites.removeItem', { title: joinCaption([item.title, episodeCode]) })}
      onPress={() => startRemoval(target)}
      className="size-12 items-end p-1.5">
      <View className="size-8 items-center justify-center rounded-full bg-scrim">
        <Icon name="heart" size={18} color="primary" />
      </View>
    </AppPressable>
  );

  return (
    <RemovableCard itemId={target.itemId}>
      <PosterCard
        item={item}
        caption={episode && joinCaption([episodeCode, episode.title])}
        href={episode && getPlayerHref('episode', target.itemId)}
        cornerButton={removeButton}
      />
    </RemovableCard>
  );
});
