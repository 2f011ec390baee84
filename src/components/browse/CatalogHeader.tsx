import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { GuideButton } from './GuideButton';
import { CategoryChips } from '../categories/CategoryChips';
import type { CategoryFilter } from '../categories/useCategoryFilter';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenHeader } from '../common/ScreenHeader';
import { HistoryButton } from '../history/HistoryButton';
import { ReviewBanner } from '../parental/ReviewBanner';
import { MissingSecretsBanner } from '../playlists/MissingSecretsBanner';
import { PlaylistButton } from '../playlists/PlaylistButton';

type Props = { filter: CategoryFilter; onSearch: (search: string) => void };

/** Everything above the list of the Live, Movies and Series tabs. */
export function CatalogHeader({ filter, onSearch }: Props) {
  const { t } = useTranslator();
  const { kind, selectedCategory, totalItemCount } = filter;

  function getSearchLabel(): string {
    if (selectedCategory) return t('search.fieldInCategory', { name: selectedCategory.label });
    return kind === 'live' && totalItemCount > 1
      ? t('search.fieldWithChannelCount', { count: totalItemCount })
      : t(`search.field-${kind}`);
  }

  return (
    <>
      <ScreenHeader title={t(`common.${kind}`)}>
        {kind === 'live' && <GuideButton />}
        <HistoryButton />
        <PlaylistButton />
      </ScreenHeader>
      <View className="px-4 pb-1.5">
        <DebouncedSearchField label={getSearchLabel()} onSearch={onSearch} />
      </View>
      <CategoryChips filter={filter} />
      <OfflineBanner />
      <MissingSecretsBanner />
      <ReviewBanner />
    </>
  );
}
