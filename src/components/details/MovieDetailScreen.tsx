import { router } from 'expo-router';

import { useItem } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';

import { DetailHeading } from './DetailHeading';
import { ItemFallback } from '../common/ItemFallback';
import { OfflineBanner } from '../common/OfflineBanner';
import { PillButton } from '../common/PillButton';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { TitleBar } from '../common/TitleBar';
import { getPlayerHref } from '../navigation/hrefs';

export function MovieDetailScreen({ movieId }: { movieId: string }) {
  const { t } = useTranslator();
  const movie = useItem('movie', movieId);

  if (!movie.data) return <ItemFallback query={movie} />;
  return (
    <Screen>
      <TitleBar />
      <OfflineBanner />
      <ScrollBody>
        <DetailHeading item={movie.data} />
        <PillButton
          icon="play"
          label={t('details.play')}
          onPress={() => router.navigate(getPlayerHref('movie', movieId))}
        />
      </ScrollBody>
    </Screen>
  );
}
