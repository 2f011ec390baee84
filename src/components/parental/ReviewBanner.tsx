import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';

import { lockPolicy } from '~/data/lockPolicy';
import { useCategories } from '~/data/query.categories';
import { useTranslator } from '~/i18n/useTranslator';
import { isAwaitingReview } from '~/parental/lockPolicy';

import { AppPressable } from '../common/AppPressable';
import { Banner } from '../common/Banner';

/** Leads to Parental Controls while new categories wait for the guardian's review. */
export function ReviewBanner() {
  const { t } = useTranslator();
  const parentalEnabled = useValue(lockPolicy.isEnabled);
  const newCategories = useCategories().data?.filter(isAwaitingReview) ?? [];
  // A provider adds categories to hidden countries every day, and nobody misses those.
  const affectsLists = newCategories.some(
    ({ hidden, mayBeRenamedLock }) => !hidden || mayBeRenamedLock
  );

  if (!parentalEnabled || !affectsLists) return null;
  return (
    <AppPressable onPress={() => router.navigate('/parental-controls')}>
      <Banner
        icon="lock-closed-outline"
        title={t('parental.reviewTitle', { count: newCategories.length })}
        hint={t('parental.reviewBannerHint')}
        hasChevron
      />
    </AppPressable>
  );
}
