import { useState, type ReactElement } from 'react';

import { useHiddenMatchCount, useItemPages, useSearchPreviews } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { joinCaption } from '~/utils/text';

import { formatMatchCount } from './formatMatchCount';
import { HiddenMatchesRow } from './HiddenMatchesRow';
import { SearchOverview } from './SearchOverview';
import { CatalogPoster } from '../catalog/CatalogPoster';
import { PosterGrid } from '../catalog/PosterGrid';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { NoResults } from '../common/NoResults';
import { OfflineBanner } from '../common/OfflineBanner';
import { ChannelList } from '../live/ChannelList';
import { ChannelRow } from '../live/ChannelRow';

type MatchListProps = { search: string; includesHidden: boolean; hiddenRow?: ReactElement };

/** Null selects all kinds. */
const KIND_OPTIONS = [null, ...CONTENT_KINDS];

export function SearchResults({ search }: { search: string }) {
  const { t } = useTranslator();
  const [selectedKind, setSelectedKind] = useState<ContentKind | null>(null);
  const [includesHidden, setIncludesHidden] = useState(false);
  const previews = useSearchPreviews(search, { includesHidden });
  // The count waits for the results, which share its database connection.
  const { data: hiddenMatches } = useHiddenMatchCount(search, previews.isSuccess);

  const hiddenRow = hiddenMatches?.matchCount ? (
    <HiddenMatchesRow
      matches={hiddenMatches}
      isExpanded={includesHidden}
      onPress={() => setIncludesHidden(!includesHidden)}
    />
  ) : undefined;
  const listProps = { search, includesHidden, hiddenRow };

  function getChipLabel(kind: ContentKind | null): string {
    if (kind === null) return t('catalog.all');
    const countLabel = previews.data && formatMatchCount(previews.data[kind]);
    return joinCaption([t(`common.${kind}`), countLabel]);
  }

  return (
    <>
      <ChipRow
        options={KIND_OPTIONS}
        getKey={String}
        renderChip={(kind) => (
          <Chip
            label={getChipLabel(kind)}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        )}
      />
      <OfflineBanner />
      {selectedKind === null && (
        <SearchOverview
          key={search}
          search={search}
          previews={previews}
          hiddenRow={hiddenRow}
          onShowAll={setSelectedKind}
        />
      )}
      {selectedKind === 'live' && <ChannelMatches key={search} {...listProps} />}
      {selectedKind === 'movie' && <PosterMatches key={search} kind="movie" {...listProps} />}
      {selectedKind === 'series' && <PosterMatches key={search} kind="series" {...listProps} />}
    </>
  );
}

function ChannelMatches({ search, includesHidden, hiddenRow }: MatchListProps) {
  const pages = useItemPages({ kind: 'live', categoryId: null, search }, { includesHidden });
  return (
    <ChannelList
      pages={pages}
      renderChannel={(channel) => <ChannelRow channel={channel} search={search} />}
      header={hiddenRow}
      emptyState={
        <>
          {hiddenRow}
          <NoResults />
        </>
      }
    />
  );
}

function PosterMatches({
  kind,
  search,
  includesHidden,
  hiddenRow,
}: MatchListProps & { kind: 'movie' | 'series' }) {
  const pages = useItemPages({ kind, categoryId: null, search }, { includesHidden });
  return (
    <PosterGrid
      pages={pages}
      renderCard={(item) => <CatalogPoster item={item} search={search} />}
      header={hiddenRow}
      emptyState={
        <>
          {hiddenRow}
          <NoResults />
        </>
      }
    />
  );
}
