import { useTranslator } from '~/i18n/useTranslator';

import { ScrollingStatus } from './ScrollingStatus';
import { openCategoryPicker } from '../categories/openCategoryPicker';
import type { CategoryFilter } from '../categories/useCategoryFilter';
import { PillButton } from '../common/PillButton';
import { StatusMessage } from '../common/StatusMessage';
import { RefreshPlaylistButton } from '../playlists/RefreshPlaylistButton';
import { NoResults } from '../search/NoResults';
import { SearchEverywhereRow } from '../search/SearchEverywhereRow';

type Props = { filter: CategoryFilter; search: string };

const ICONS = { live: 'tv-outline', movie: 'film-outline', series: 'albums-outline' } as const;

export function CatalogEmpty({ filter: { kind, categories }, search }: Props) {
  const { t } = useTranslator();
  if (search !== '') {
    return (
      <>
        <SearchEverywhereRow query={search} />
        <NoResults />
      </>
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
