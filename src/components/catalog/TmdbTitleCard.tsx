import { View } from 'react-native';

import type { ResolvedTitle } from '~/db/catalog/tmdbTitles';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { CatalogPoster } from './CatalogPoster';
import { AppText } from '../common/AppText';
import { Poster } from '../common/Poster';

type Props = {
  resolvedTitle: ResolvedTitle;
  /** Defaults to the width of the parent. */
  width?: number;
};

/** Opens the title's details, or is dimmed when the playlist does not have it. */
export function TmdbTitleCard({ resolvedTitle: { item, title, posterUrl }, width }: Props) {
  const { t } = useTranslator();
  if (item) {
    return (
      <CatalogPoster item={{ ...item, posterUrl: item.posterUrl ?? posterUrl }} width={width} />
    );
  }
  return (
    <View accessible aria-label={joinCaption([title, t('details.unavailable')])} style={{ width }}>
      <View className="opacity-40">
        <Poster title={title} posterUrl={posterUrl} />
      </View>
      <AppText variant="label" color="textMuted" numberOfLines={1} className="mt-1.5">
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {t('details.unavailable')}
      </AppText>
    </View>
  );
}
