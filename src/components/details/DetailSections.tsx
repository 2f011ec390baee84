import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSimilarTitles } from '~/data/query.details';
import type { Movie, Series } from '~/db/catalog/items';
import type { SimilarTitle } from '~/db/catalog/similarTitles';
import { useTranslator } from '~/i18n/useTranslator';
import type { TitleDetails } from '~/iptv/titleDetails';
import type { CastMember } from '~/services/tmdb';
import { joinCaption } from '~/utils/text';

import { PosterCard } from '../catalog/PosterCard';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { CardRow } from '../common/CardRow';
import { Icon } from '../common/Icon';
import { Poster } from '../common/Poster';
import { SectionHeading } from '../common/SectionHeading';

/** The cast and the similar titles. A section without content is omitted. */
export function DetailSections({ item, details }: { item: Movie | Series; details: TitleDetails }) {
  const { t } = useTranslator();
  const similarTitles = useSimilarTitles(item, details.similarTitles);
  return (
    <View className="gap-3 pt-1">
      <CastSection cast={details.cast} />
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

export function CastSection({ cast }: { cast: CastMember[] }) {
  const { t } = useTranslator();
  if (cast.length === 0) return null;
  return (
    <Section title={t('details.cast')}>
      <CardRow
        items={cast}
        getKey={(_member, index) => String(index)}
        renderCard={(member) => <CastCard member={member} />}
      />
    </Section>
  );
}

const CAST_CARD_WIDTH = 68;

function CastCard({ member }: { member: CastMember }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className="items-center gap-1.5"
      style={{ width: CAST_CARD_WIDTH * Math.max(1, fontScale) }}>
      <Artwork url={member.photoUrl} className="size-16 rounded-full">
        <Icon name="person" size={28} color="textMuted" />
      </Artwork>
      <AppText variant="caption" numberOfLines={3} className="text-center">
        {member.name}
      </AppText>
    </View>
  );
}

const SIMILAR_CARD_WIDTH = 104;
const MAX_WIDTH_SCALE = 1.5;

function SimilarTitleCard({ similarTitle }: { similarTitle: SimilarTitle }) {
  const { t } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const width = SIMILAR_CARD_WIDTH * clamp(fontScale, 1, MAX_WIDTH_SCALE);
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
