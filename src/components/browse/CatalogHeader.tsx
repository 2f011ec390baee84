import { router } from 'expo-router';
import { View } from 'react-native';

import { useHasGuide } from '~/data/query.epg';
import { useTranslator } from '~/i18n/useTranslator';

import { CategoryChips } from '../categories/CategoryChips';
import type { CategoryFilter } from '../categories/useCategoryFilter';
import type { OwnListFilter } from '../categories/useOwnListFilter';
import { useBreakpoint } from '../common/breakpoints';
import { CompactButton } from '../common/CompactButton';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenHeader } from '../common/ScreenHeader';
import { useCountryOffer } from '../countries/useCountryOffer';
import { HistoryButton } from '../history/HistoryButton';
import { ReviewBanner } from '../parental/ReviewBanner';
import { MissingSecretsBanner } from '../playlists/MissingSecretsBanner';
import { PlaylistButton } from '../playlists/PlaylistButton';

type Props = {
  filter: CategoryFilter;
  ownLists?: OwnListFilter;
  channelCount?: number;
  onSearch: (search: string) => void;
};

/** The title row of the Live, Movies and Series tabs. */
export function CatalogHeader({ kind }: Pick<CategoryFilter, 'kind'>) {
  const { t } = useTranslator();
  return (
    <ScreenHeader title={t(`common.${kind}`)}>
      {kind === 'live' && <GuideButton />}
      <HistoryButton />
      <PlaylistButton />
    </ScreenHeader>
  );
}

/** The search field, the chips and the banners above a tab's list. */
export function CatalogFilters({ filter, ownLists, channelCount = 0, onSearch }: Props) {
  const { t } = useTranslator();
  const { kind, selectedCategory } = filter;
  const isCompact = useBreakpoint() === 'compact';
  useCountryOffer();

  function getSearchLabel(): string {
    const selection = ownLists?.selectedOption ?? selectedCategory;
    if (selection) return t('search.fieldInCategory', { name: selection.label });
    return channelCount > 1
      ? t('search.fieldWithChannelCount', { count: channelCount })
      : t(`search.field-${kind}`);
  }

  return (
    <>
      <View className="max-w-[768px] px-4 pb-1.5">
        <DebouncedSearchField label={getSearchLabel()} onSearch={onSearch} />
      </View>
      <View className={isCompact ? 'pr-0' : 'pr-4'}>
        <CategoryChips filter={filter} ownLists={ownLists} />
      </View>
      <OfflineBanner />
      <MissingSecretsBanner />
      <ReviewBanner />
    </>
  );
}

const openGuide = () => router.navigate('/guide');

/** Renders nothing while the playlist has no guide. */
function GuideButton() {
  const { t } = useTranslator();
  const hasGuide = useHasGuide();
  if (!hasGuide) return null;
  return <CompactButton icon="calendar-outline" label={t('epg.guide')} onPress={openGuide} />;
}
