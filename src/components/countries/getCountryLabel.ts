import type { CountryCode } from '~/db/user/countryChoices';
import { getRegionName } from '~/i18n/regionNames';
import type { Translator } from '~/i18n/translator';

export function getCountryLabel({ t, language }: Translator, code: CountryCode): string {
  return code === null ? t('countries.other') : getRegionName(code, language);
}
