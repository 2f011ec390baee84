import { router } from 'expo-router';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import { useCategories } from '~/data/query.categories';
import { useCountryChoice } from '~/data/query.countries';
import { useTranslator } from '~/i18n/useTranslator';
import { listCodes } from '~/parental/categories';

import { getCountryLabel } from './getCountryLabel';
import { ListRow } from '../common/ListRow';

const MAX_NAME_COUNT = 2;

/** The row in Settings that names the kept countries. */
export function CountriesRow() {
  const translator = useTranslator();
  const { t } = translator;
  const keptCodes = useCountryChoice().data?.codes;
  const { data: categories = [] } = useCategories();

  function describeChoice(): string {
    if (!keptCodes) return t('catalog.all');
    const codes = sortBy(intersection(keptCodes, listCodes(categories)), (code) => code === null);
    const names = codes
      .slice(0, MAX_NAME_COUNT)
      .map((code) => getCountryLabel(translator, code))
      .join(', ');
    return codes.length > MAX_NAME_COUNT ? `${names} +${codes.length - MAX_NAME_COUNT}` : names;
  }

  return (
    <ListRow
      icon="globe-outline"
      title={t('countries.rowTitle')}
      value={describeChoice()}
      onPress={() => router.navigate('/sheets/countries')}
    />
  );
}
