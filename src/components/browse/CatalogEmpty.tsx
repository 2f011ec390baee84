import { useActivePlaylist } from '~/data/query.playlists';
import { describeImportFailure } from '~/i18n/describeImportFailure';
import { useTranslator } from '~/i18n/useTranslator';
import type { ContentKind } from '~/iptv/types';

import { SearchEverywhereRow } from './SearchEverywhereRow';
import { RefreshPlaylistButton } from '../catalog/RefreshPlaylistButton';
import { openCategoryPicker } from '../categories/openCategoryPicker';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { NoResults } from '../common/NoResults';
import { PillButton } from '../common/PillButton';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { StatusMessage } from '../common/StatusMessage';

type Props = { kind: ContentKind; search?: string };

const ICONS = { live: 'tv-outline', movie: 'film-outline', series: 'albums-outline' } as const;

export function CatalogEmpty({ kind, search = '' }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const failure = useActivePlaylist()?.kindFailures[kind];
  const { categories } = useCategoryFilter(kind);
  if (search !== '') {
    return (
      <>
        <SearchEverywhereRow query={search} />
        <NoResults />
      </>
    );
  }
  if (failure) {
    const cause = describeImportFailure(translator, failure).title;
    return (
      <ScrollingStatus>
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t(`catalog.failed-${kind}`)}
          hint={t('catalog.failedHint', { cause })}>
          <RefreshPlaylistButton />
        </StatusMessage>
      </ScrollingStatus>
    );
  }
  return (
    <ScrollingStatus>
      {categories.length === 0 ? (
        <StatusMessage
          icon={ICONS[kind]}
          title={t(`catalog.empty-${kind}`)}
          hint={t('catalog.emptyHint')}>
          <RefreshPlaylistButton />
        </StatusMessage>
      ) : (
        <StatusMessage
          icon="eye-off-outline"
          title={t('categories.allExcludedTitle')}
          hint={t('categories.allExcludedHint')}>
          <PillButton
            variant="soft"
            icon="list"
            label={t('categories.choose')}
            onPress={() => openCategoryPicker(kind)}
          />
        </StatusMessage>
      )}
    </ScrollingStatus>
  );
}
