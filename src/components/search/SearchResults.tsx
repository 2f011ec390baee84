import { useState } from 'react';

import { useItemPages, useSearchPreviews } from '~/data/query.items';
import { useTranslator } from '~/i18n/useTranslator';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { joinCaption } from '~/utils/text';

import { formatMatchCount } from './formatMatchCount';
import { SearchOverview } from './SearchOverview';
import { CatalogPoster } from '../catalog/CatalogPoster';
import { PosterGrid } from '../catalog/PosterGrid';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { NoResults } from '../common/NoResults';
import { OfflineBanner } from '../common/OfflineBanner';
import { ChannelList } from '../live/ChannelList';
import { ChannelRow } from '../live/ChannelRow';

/** Null stands for All. */
const KIND_OPTIONS = [null, ...CONTENT_KINDS];

export function SearchResults({ search }: { search: string }) {
  const { t } = useTranslator();
  const [selectedKind, setSelectedKind] = useState<ContentKind | null>(null);
  const previews = useSearchPreviews(search);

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
          onShowAll={setSelectedKind}
        />
      )}
      {selectedKind === 'live' && <ChannelMatches key={search} search={search} />}
      {selectedKind === 'movie' && <PosterMatches key={search} kind="movie" search={search} />}
      {selectedKind === 'series' && <PosterMatches key={search} kind="series" search={search} />}
    </>
  );
}

function ChannelMatches({ search }: { search: string }) {
  const pages = useItemPages({ kind: 'live', categoryId: null, search });
  return (
    <ChannelList
      pages={pages}
      renderChannel={(channel) => <ChannelRow channel={channel} search={search} />}
      emptyState={<NoResults />}
    />
  );
}

function PosterMatches({ kind, search }: { kind: 'movie' | 'series'; search: string }) {
  const pages = useItemPages({ kind, categoryId: null, search });
  return (
    <PosterGrid
      pages={pages}
      renderCard={(item) => <CatalogPoster item={item} search={search} />}
      emptyState={<NoResults />}
    />
  );
}
