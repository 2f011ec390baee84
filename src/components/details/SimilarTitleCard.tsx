import clamp from 'lodash/clamp';
import { useWindowDimensions, View } from 'react-native';

import type { SimilarTitle } from '~/db/catalog/similarTitles';
import { useTranslator } from '~/i18n/useTranslator';
import { joinCaption } from '~/utils/text';

import { PosterCard } from '../catalog/PosterCard';
import { AppText } from '../common/AppText';
import { Poster } from '../common/Poster';

const CARD_WIDTH = 104;
const MAX_WIDTH_SCALE = 1.5;

export function SimilarTitleCard({ similarTitle }: { similarTitle: SimilarTitle }) {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const width = CARD_WIDTH * clamp(fontScale, 1, MAX_WIDTH_SCALE);
  const { item, title, posterUrl } = similarTitle;

  if (item) {
    return <PosterCard item={{ ...item, posterUrl: item.posterUrl ?? posterUrl }} width={width} />;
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
