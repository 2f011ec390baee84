import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRecordCountryOffer } from '~/data/actions.categories';
import { useCategories } from '~/data/query.categories';
import { useCountryChoice } from '~/data/query.countries';
import { listCodes } from '~/parental/categories';

const MIN_COUNTRY_COUNT = 3;

/** Opens the sheet of countries once for a playlist that has several. */
export function useCountryOffer(): void {
  const isFocused = useIsFocused();
  const { data: categories = [] } = useCategories();
  const { data: choice } = useCountryChoice();
  const { mutate: recordOffer, isIdle } = useRecordCountryOffer();
  const isDue =
    isFocused &&
    isIdle &&
    choice === null &&
    listCodes(categories).filter((code) => code !== null).length >= MIN_COUNTRY_COUNT;

  useEffect(() => {
    if (!isDue) return;
    recordOffer();
    router.navigate('/sheets/countries');
  }, [isDue, recordOffer]);
}
