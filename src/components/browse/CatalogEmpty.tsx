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
  const { t } = useTranslator();
  const { categories } = useCategoryFilter(kind);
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
