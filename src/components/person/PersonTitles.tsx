import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import range from 'lodash/range';
import { useMemo } from 'react';
import { View } from 'react-native';

import { usePersonTitles } from '~/data/query.people';
import type { ResolvedTitle } from '~/db/catalog/tmdbTitles';
import { useTranslator } from '~/i18n/useTranslator';
import type { TmdbPerson } from '~/services/tmdb';

import { CatalogError } from '../catalog/CatalogError';
import { TmdbTitleCard } from '../catalog/TmdbTitleCard';
import { AppText } from '../common/AppText';
import { Artwork } from '../common/Artwork';
import { Icon } from '../common/Icon';
import { PagedList } from '../common/PagedList';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { SectionHeading } from '../common/SectionHeading';
import { GridSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { useColumnCount } from '../common/useTextScaleLayout';
import { Synopsis } from '../details/Synopsis';

/** One row of the grid. The first row of a section has its heading. */
type TitleRow = {
  id: string;
  heading: { section: 'inLibrary' | 'otherTitles'; titleCount: number } | null;
  /** One for each column. The last row can have empty ones. */
  cells: (ResolvedTitle | undefined)[];
};

const ESTIMATED_ROW_HEIGHT = 226;
const COLLAPSED_BIOGRAPHY_LENGTH = 160;

function createRows(titles: ResolvedTitle[], columnCount: number): TitleRow[] {
  const [inLibrary, otherTitles] = partition(titles, ({ item }) => item !== null);
  const titlesBySection = { inLibrary, otherTitles };
  return (['inLibrary', 'otherTitles'] as const).flatMap((section) =>
    chunk(titlesBySection[section], columnCount).map((rowTitles, rowIndex) => ({
      id: rowTitles.map(({ kind, id }) => kind + id).join(),
      heading: rowIndex === 0 ? { section, titleCount: titlesBySection[section].length } : null,
      cells: range(columnCount).map((columnIndex) => rowTitles[columnIndex]),
    }))
  );
}

/** The profile of `person`, the titles that the playlist has, and then the others. */
export function PersonTitles({ person }: { person: TmdbPerson }) {
  const { t } = useTranslator();
  const columnCount = useColumnCount();
  const { data: titles, error, refetch } = usePersonTitles(person);
  const rows = useMemo(() => titles && createRows(titles, columnCount), [titles, columnCount]);

  if (error) {
    return (
      <ScrollingStatus>
        <CatalogError error={error} onRetry={() => void refetch()} />
      </ScrollingStatus>
    );
  }
  if (!rows) return <GridSkeleton columnCount={columnCount} />;
  return (
    <PagedList
      pages={{ items: rows, loadNextPage: noop }}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      renderItem={({ item }) => <GridRow {...item} />}
      ListHeaderComponent={<Profile person={person} />}
      ListEmptyComponent={<NoTitles />}
      ListFooterComponent={
        <AppText variant="caption" color="textMuted" className="px-4 text-center">
          {t('details.attribution')}
        </AppText>
      }
    />
  );
}

export function NoTitles() {
  const { t } = useTranslator();
  return (
    <StatusMessage
      icon="film-outline"
      title={t('person.emptyTitle')}
      hint={t('person.emptyHint')}
    />
  );
}

function Profile({ person }: { person: TmdbPerson }) {
  const { t } = useTranslator();
  const { photoUrl, birthYear, deathYear, birthplace, biography } = person;
  return (
    <View className="gap-3">
      <View className="items-center px-4">
        <Artwork url={photoUrl} className="mb-2 size-24 rounded-full">
          <Icon name="person" size={40} color="textMuted" />
        </Artwork>
        {birthYear !== null && (
          <AppText variant="label" className="text-center">
            {deathYear ? `${birthYear}–${deathYear}` : t('person.born', { year: birthYear })}
          </AppText>
        )}
        {birthplace !== null && (
          <AppText variant="secondary" color="textMuted" className="text-center">
            {birthplace}
          </AppText>
        )}
      </View>
      {biography !== null && (
        <Synopsis text={biography} collapsedLength={COLLAPSED_BIOGRAPHY_LENGTH} />
      )}
    </View>
  );
}

function GridRow({ heading, cells }: TitleRow) {
  const { t, formatNumber } = useTranslator();
  return (
    <View className="px-4 pb-4">
      {heading && (
        <SectionHeading
          title={t(`person.${heading.section}`)}
          detail={formatNumber(heading.titleCount)}
        />
      )}
      <View className="flex-row gap-3">
        {cells.map((title, columnIndex) => (
          <View key={columnIndex} className="flex-1">
            {title && <TmdbTitleCard resolvedTitle={title} />}
          </View>
        ))}
      </View>
    </View>
  );
}
