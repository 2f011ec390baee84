import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';

import { lockPolicy } from '~/data/lockPolicy';
import { useCategories } from '~/data/query.categories';
import { useTranslator } from '~/i18n/useTranslator';
import { isAwaitingReview } from '~/parental/lockPolicy';

import { AppPressable } from '../common/AppPressable';
import { Banner } from '../common/Banner';

/** Leads to Parental Controls while categories wait for the guardian's review. */
export function ReviewBanner() {
  const { t } = useTranslator();
  const parentalEnabled = useValue(lockPolicy.isEnabled);
  const unreviewedCategories = useCategories().data?.filter(isAwaitingReview) ?? [];
  // A provider adds categories to hidden countries every day, and those affect no list.
  const affectsLists = unreviewedCategories.some(
    ({ hidden, mayBeRenamedLock }) => !hidden || mayBeRenamedLock
  );

  if (!parentalEnabled || !affectsLists) return null;
  return (
    <AppPressable onPress={() => router.navigate('/parental-controls')}>
      <Banner
        icon="lock-closed-outline"
        title={t('parental.reviewTitle', { count: unreviewedCategories.length })}
        hint={t('parental.reviewBannerHint')}
        hasChevron
      />
    </AppPressable>
  );
}
