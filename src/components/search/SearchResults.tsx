import { useState, type ReactElement } from 'react';

import { useGuideRange } from '~/data/query.epg';
import { useHiddenMatchCount, useItemPages, useSearchPreviews } from '~/data/query.items';
import { useHiddenProgrammeCount, useOnTv } from '~/data/query.onTv';
import type { MatchCount } from '~/db/catalog/search';
import { useTranslator } from '~/i18n/useTranslator';
import { CONTENT_KINDS } from '~/iptv/types';
import { ON_TV_LIMITS } from '~/reminders/searchOnTv';
import { joinCaption } from '~/utils/text';

import { formatMatchCount } from './formatMatchCount';
import { OnTvResults } from './OnTvResults';
import { SearchOverview, type ResultType } from './SearchOverview';
import { CatalogPoster } from '../catalog/CatalogPoster';
import { PosterGrid } from '../catalog/PosterGrid';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Icon } from '../common/Icon';
import { NoResults } from '../common/NoResults';
import { OfflineBanner } from '../common/OfflineBanner';
import { ChannelList } from '../live/ChannelList';
import { ChannelRow } from '../live/ChannelRow';

type MatchListProps = { search: string; includesHidden: boolean; hiddenRow?: ReactElement };

/** Null selects all types. */
const TYPE_OPTIONS: (ResultType | null)[] = [null, 'onTv', ...CONTENT_KINDS];

export function SearchResults({ search }: { search: string }) {
  const { t } = useTranslator();
  const [selectedType, setSelectedType] = useState<ResultType | null>(null);
  const [includesHidden, setIncludesHidden] = useState(false);
  const previews = useSearchPreviews(search, { includesHidden });
  // These two wait for `previews`, which shares their database connection.
  const { data: hiddenItems } = useHiddenMatchCount(search, previews.isSuccess);
  const onTv = useOnTv(
    search,
    { includesHidden, limitPerPeriod: ON_TV_LIMITS.preview },
    previews.isSuccess
  );
  const hiddenProgrammeCount = useHiddenProgrammeCount(search, !onTv.isPending);
  const hiddenMatches = {
    matchCount: (hiddenItems?.matchCount ?? 0) + hiddenProgrammeCount,
    hasMoreMatches: hiddenItems?.hasMoreMatches ?? false,
  };
  const offersOnTv =
    Boolean(useGuideRange().data) || onTv.matchCount > 0 || selectedType === 'onTv';

  const hiddenRow = hiddenMatches.matchCount ? (
    <HiddenMatchesRow
      matches={hiddenMatches}
      isExpanded={includesHidden}
      onPress={() => setIncludesHidden(!includesHidden)}
    />
  ) : undefined;
  const listProps = { search, includesHidden, hiddenRow };

  function getChipLabel(type: ResultType | null): string {
    if (type === null) return t('catalog.all');
    if (type === 'onTv')
      return joinCaption([
        t('search.onTv'),
        !onTv.isPending && !onTv.error && formatMatchCount(onTv),
      ]);
    const countLabel = previews.data && formatMatchCount(previews.data[type]);
    return joinCaption([t(`common.${type}`), countLabel]);
  }

  return (
    <>
      <ChipRow
        options={TYPE_OPTIONS.filter((type) => type !== 'onTv' || offersOnTv)}
        getKey={String}
        renderChip={(type) => (
          <Chip
            label={getChipLabel(type)}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        )}
      />
      <OfflineBanner />
      {selectedType === null && (
        <SearchOverview
          key={search}
          search={search}
          previews={previews}
          onTv={onTv}
          hiddenRow={hiddenRow}
          onShowAll={setSelectedType}
        />
      )}
      {selectedType === 'onTv' && <OnTvResults key={search} {...listProps} />}
      {selectedType === 'live' && <ChannelMatches key={search} {...listProps} />}
      {selectedType === 'movie' && <PosterMatches key={search} kind="movie" {...listProps} />}
      {selectedType === 'series' && <PosterMatches key={search} kind="series" {...listProps} />}
    </>
  );
}

type HiddenRowProps = { matches: MatchCount; isExpanded: boolean; onPress: () => void };

/** Adds the matches of hidden categories to the results, or removes them again. */
function HiddenMatchesRow({ matches, isExpanded, onPress }: HiddenRowProps) {
  const { t } = useTranslator();
  const label = t(isExpanded ? 'search.hiddenIncluded' : 'search.hiddenMatches', {
    total: formatMatchCount(matches),
  });
  return (
    <AppPressable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
      <Icon name={isExpanded ? 'eye-outline' : 'eye-off-outline'} color="textMuted" />
      <AppText variant="secondary" color="textMuted" className="flex-1">
        {label}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
    </AppPressable>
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
