import { getLocales } from 'expo-localization';
import xor from 'lodash/xor';
import { useState } from 'react';
import { View } from 'react-native';

import { useChooseCountries } from '~/data/actions.categories';
import {
  useCountryChoice,
  useCountryOptions,
  useKeptChannelCount,
  type CountryOption,
} from '~/data/query.countries';
import type { CountryCode } from '~/db/user/countryChoices';
import type { Language } from '~/i18n/types';
import { useTranslator } from '~/i18n/useTranslator';
import { logError } from '~/utils/diagnostics';

import { CountryList } from './CountryList';
import { CatalogError } from '../catalog/CatalogError';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { PickerSheet } from '../common/PickerSheet';
import { PillButton } from '../common/PillButton';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollingStatus } from '../common/ScrollingStatus';
import { showToast } from '../common/showToast';
import { RowSkeleton } from '../common/Skeleton';
import { StatusMessage } from '../common/StatusMessage';
import { goBack } from '../navigation/goBack';

type FormProps = { options: CountryOption[]; keptCodes: CountryCode[] | null };

export function CountrySheet() {
  const { t } = useTranslator();
  const options = useCountryOptions();
  const choice = useCountryChoice();
  const countryCount = options.data?.filter(({ code }) => code !== null).length;

  function renderContent() {
    const failedQuery = [options, choice].find(({ isError }) => isError);
    if (failedQuery) {
      return (
        <ScrollingStatus>
          <CatalogError error={failedQuery.error} onRetry={failedQuery.refetch} />
        </ScrollingStatus>
      );
    }
    if (!options.isSuccess || !choice.isSuccess) return <RowSkeleton />;

    const keptCodes = choice.data?.codes ?? null;
    if (countryCount || keptCodes)
      return <CountryForm options={options.data} keptCodes={keptCodes} />;
    return (
      <ScrollingStatus>
        <StatusMessage
          icon="globe-outline"
          title={t('countries.emptyTitle')}
          hint={t('countries.emptyHint')}
        />
      </ScrollingStatus>
    );
  }

  return (
    <PickerSheet
      title={t('countries.title')}
      subtitle={countryCount ? t('countries.subtitle', { count: countryCount }) : undefined}>
      {renderContent()}
    </PickerSheet>
  );
}

function CountryForm({ options, keptCodes }: FormProps) {
  const { t, language } = useTranslator();
  const chooseCountries = useChooseCountries();
  const [initialCodes] = useState(() => keptCodes ?? suggestCodes(options, language));
  const [codes, setCodes] = useState(initialCodes);
  const selectedCount = options.filter(({ code }) => codes.includes(code)).length;
  const totalChannelCount = useKeptChannelCount(null);

  // The button keeps the previous number until the next one has been counted.
  const countedChannels = useKeptChannelCount(codes);
  const [channelCount, setChannelCount] = useState(countedChannels);
  if (countedChannels !== undefined && countedChannels !== channelCount)
    setChannelCount(countedChannels);

  function saveChoice(newCodes: CountryCode[] | null): void {
    // The second press of a double tap.
    if (chooseCountries.isPending || chooseCountries.isSuccess) return;
    // Saving resets the queries of this sheet, so it closes first.
    goBack();
    chooseCountries.mutateAsync(newCodes).catch((error: unknown) => {
      logError('chooseCountries', error);
      showToast(t('categories.saveFailed'));
    });
  }

  return (
    <>
      <CountryList
        options={options}
        leadingCodes={initialCodes}
        selectedCodes={codes}
        onToggle={(code) => setCodes((current) => xor(current, [code]))}
      />
      <View className="border-t border-border pt-1">
        <ScreenFooter>
          <PillButton
            label={
              channelCount
                ? t('countries.showChannels', { count: channelCount })
                : t('countries.showSelected')
            }
            isDisabled={selectedCount === 0}
            // With every option selected, a country that arrives later stays visible too.
            onPress={() => saveChoice(selectedCount === options.length ? null : codes)}
          />
          <AppPressable
            onPress={() => saveChoice(null)}
            hitSlop={2}
            className="-my-2 min-h-11 justify-center">
            <AppText
              variant="headline"
              color="primary"
              maxFontSizeMultiplier={1.3}
              className="text-center">
              {totalChannelCount
                ? t('countries.keepChannels', { count: totalChannelCount })
                : t('countries.keepAll')}
            </AppText>
          </AppPressable>
        </ScreenFooter>
      </View>
    </>
  );
}

/** Can include codes that `options` lacks, because movies and series arrive after the channels. */
function suggestCodes(options: CountryOption[], language: Language): CountryCode[] {
  const [{ regionCode, languageCode }] = getLocales();
  const favoriteCodes = options.filter(({ hasFavorite }) => hasFavorite).map(({ code }) => code);
  const codes = [language === 'tr' ? 'TR' : null, regionCode, languageCode, ...favoriteCodes];
  return [...new Set(codes.filter((code) => code !== null)), null];
}
