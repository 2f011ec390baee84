import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable } from 'react-native';

import type { Movie, Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { AppText } from '../common/AppText';
import { Poster } from '../common/Poster';
import { getDetailHref } from '../navigation/hrefs';

export const PosterCard = memo(function PosterCard({ item }: { item: Movie | Series }) {
  const { t } = useTranslator();
  const seasonCount = item.kind === 'series' ? item.seasonCount : 0;
  const caption = joinCaption([
    item.year,
    item.label,
    seasonCount > 0 && t('catalog.seasonCount', { count: seasonCount }),
  ]);

  return (
    <Pressable
      role="button"
      aria-label={joinCaption([item.title, caption])}
      onPress={() => router.push(getDetailHref(item.kind, item.id))}
      className="active:opacity-70">
      <Poster title={item.title} posterUrl={item.posterUrl} />
      <AppText variant="label" numberOfLines={1} className="mt-1.5">
        {item.title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1} className="min-h-4">
        {caption}
      </AppText>
    </Pressable>
  );
});
