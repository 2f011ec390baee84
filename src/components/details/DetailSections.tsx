import { router } from 'expo-router';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSimilarTitles } from '~/data/query.details';
import { useServices } from '~/data/useServices';
import type { Movie, Series } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { TitleDetails } from '~/iptv/titleDetails';
import type { CastMember } from '~/services/tmdb';

import { TmdbTitleCard } from '../catalog/TmdbTitleCard';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { CardRow } from '../common/CardRow';
import { Icon } from '../common/Icon';
import { SectionHeading } from '../common/SectionHeading';
import { getPersonHref } from '../navigation/hrefs';

const SIMILAR_CARD_WIDTH = 104;
const MAX_WIDTH_SCALE = 1.5;

const openPerson = (member: CastMember) => router.navigate(getPersonHref(member));

/** The cast and the similar titles. A section without content is omitted. */
export function DetailSections({ item, details }: { item: Movie | Series; details: TitleDetails }) {
  const { t } = useTranslator();
  const hasTmdb = useServices().tmdb !== null;
  const cardWidth = SIMILAR_CARD_WIDTH * clamp(useWindowDimensions().fontScale, 1, MAX_WIDTH_SCALE);
  const similarTitles = useSimilarTitles(item, details.similarTitles);
  return (
    <View className="gap-3 pt-1">
      <CastSection cast={details.cast} onSelect={hasTmdb ? openPerson : undefined} />
      {similarTitles.length > 0 && (
        <Section title={t('details.similarTitles')}>
          <CardRow
            items={similarTitles}
            getKey={({ id }) => String(id)}
            renderCard={(title) => <TmdbTitleCard resolvedTitle={title} width={cardWidth} />}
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

type CastProps = {
  cast: CastMember[];
  /** Makes each member a button. */
  onSelect?: (member: CastMember) => void;
};

export function CastSection({ cast, onSelect }: CastProps) {
  const { t } = useTranslator();
  if (cast.length === 0) return null;

  function renderCard(member: CastMember) {
    const card = <CastCard member={member} />;
    if (!onSelect) return card;
    return (
      <AppPressable
        aria-label={member.name}
        accessibilityHint={t('person.opensTitles')}
        onPress={() => onSelect(member)}>
        {card}
      </AppPressable>
    );
  }

  return (
    <Section title={t('details.cast')}>
      <CardRow items={cast} getKey={(_member, index) => String(index)} renderCard={renderCard} />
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
