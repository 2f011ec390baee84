import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSimilarTitles } from '~/data/query.details';
import type { Movie, Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { TitleDetails } from '~/iptv/titleDetails';

import { CastCard } from './CastCard';
import { SimilarTitleCard } from './SimilarTitleCard';
import { TrailerCard } from './TrailerCard';
import { AppText } from '../common/AppText';
import { CardRow } from '../common/CardRow';
import { SectionHeading } from '../common/SectionHeading';

/** The cast, the trailer and the similar titles. A section without content is omitted. */
export function DetailSections({ item, details }: { item: Movie | Series; details: TitleDetails }) {
  const { t } = useTranslator();
  const similarTitles = useSimilarTitles(item, details.similarTitles);
  return (
    <View className="gap-3 pt-1">
      {details.cast.length > 0 && (
        <Section title={t('details.cast')}>
          <CardRow
            items={details.cast}
            getKey={(_member, index) => String(index)}
            renderCard={(member) => <CastCard member={member} />}
          />
        </Section>
      )}
      {details.trailerKey !== null && (
        <Section title={t('details.trailer')}>
          <TrailerCard
            trailerKey={details.trailerKey}
            imageUrl={details.backdropUrl ?? item.posterUrl}
          />
        </Section>
      )}
      {similarTitles.length > 0 && (
        <Section title={t('details.similarTitles')}>
          <CardRow
            items={similarTitles}
            getKey={({ id }) => String(id)}
            renderCard={(similarTitle) => <SimilarTitleCard similarTitle={similarTitle} />}
          />
        </Section>
      )}
      {details.tmdbId !== undefined && (
        <AppText variant="caption" color="textMuted" className="px-4 pt-2 text-center">
          {t('details.attribution')}
        </AppText>
      )}
    </View>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <View className="px-4">
        <SectionHeading title={title} />
      </View>
      {children}
    </View>
  );
}
