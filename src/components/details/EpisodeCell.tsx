import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable } from 'react-native';

import type { Episode } from '~/db/catalog/episodes';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { Icon } from '../common/Icon';
import { getPlayerHref } from '../navigation/hrefs';

export const EPISODE_CELL_HEIGHT = 80;

export const EpisodeCell = memo(function EpisodeCell({ episode }: { episode: Episode }) {
  const { t } = useTranslator();
  const title = episode.title
    ? `${episode.number}. ${episode.title}`
    : t('details.episode', { number: episode.number });
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => router.navigate(getPlayerHref('episode', episode.id))}
      className="min-h-20 flex-row items-center gap-3 px-4 py-2 active:opacity-70">
      <Artwork url={null} className="h-[63px] w-28 rounded-still">
        <AppText variant="section" color="textMuted">
          {episode.number}
        </AppText>
      </Artwork>
      <AppText variant="rowTitle" numberOfLines={2} className="flex-1">
        {title}
      </AppText>
      <Icon name="play-circle-outline" size={24} color="textMuted" />
    </Pressable>
  );
});
