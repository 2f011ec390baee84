import { LegendList } from '@legendapp/list/react-native';
import { selectionAsync } from 'expo-haptics';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { View } from 'react-native';

import type { CountryOption } from '~/data/query.countries';
import type { CountryCode } from '~/db/user/countryChoices';
import { formatRegionCode } from '~/i18n/regionNames';
import { useTranslator } from '~/i18n/useTranslator';
import { getRegionType } from '~/iptv/names/regions';
import { joinCaption } from '~/utils/text';

import { getCountryLabel } from './getCountryLabel';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LIST_SCROLL_PROPS } from '../common/PagedList';

type Props = {
  options: CountryOption[];
  /** These form the first card, so that no row moves when it is toggled. */
  leadingCodes: CountryCode[];
  selectedCodes: CountryCode[];
  onToggle: (code: CountryCode) => void;
};

type RowProps = { option: CountryOption; isSelected: boolean; onPress: () => void };

const ESTIMATED_ROW_HEIGHT = 57;

export function CountryList({ options, leadingCodes, selectedCodes, onToggle }: Props) {
  const { t } = useTranslator();
  const [leadingOptions, otherOptions] = partition(options, ({ code }) =>
    leadingCodes.includes(code)
  );
  const rows = [...sortBy(leadingOptions, ({ code }) => code === null), ...otherOptions];
  const isCardStart = (index: number) => [0, leadingOptions.length, rows.length].includes(index);

  return (
    <LegendList
      data={rows}
      extraData={[selectedCodes, t]}
      keyExtractor={({ code }) => String(code)}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      renderItem={({ item, index }) => (
        <>
          {index > 0 && isCardStart(index) && (
            <AppText role="heading" variant="label" color="textMuted" className="px-4 pb-2 pt-4">
              {t('countries.more')}
            </AppText>
          )}
          <View
            className={`overflow-hidden bg-surface ${isCardStart(index) ? 'rounded-t-card' : ''} ${isCardStart(index + 1) ? 'rounded-b-card' : ''}`}>
            {!isCardStart(index) && <View className="ml-16 h-px bg-border" />}
            <CountryRow
              option={item}
              isSelected={selectedCodes.includes(item.code)}
              onPress={() => onToggle(item.code)}
            />
          </View>
        </>
      )}
      ListHeaderComponent={
        <View className="pb-4 pt-1">
          <AppText>{t('countries.hint')}</AppText>
        </View>
      }
      {...LIST_SCROLL_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingLeft: 16, paddingRight: 16, paddingBottom: 16 }}
    />
  );
}

function CountryRow({ option: { code, channelCount }, isSelected, onPress }: RowProps) {
  const translator = useTranslator();
  const { t, formatNumber } = translator;
  const type = code === null ? 'none' : getRegionType(code);
  const label = getCountryLabel(translator, code);
  const caption = type !== 'country' && t(`countries.type-${type}`);
  const color = isSelected ? 'primary' : 'textMuted';

  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <AppPressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={joinCaption([
        label,
        caption,
        channelCount > 0 && t('categories.count-live', { count: channelCount }),
      ])}
      onPress={handlePress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2">
      <View
        className={`size-9 items-center justify-center rounded-full ${isSelected ? 'bg-primarySoft' : 'bg-surfaceRaised'}`}>
        {code === null || type === 'area' ? (
          <Icon name="globe-outline" color={color} />
        ) : (
          <AppText variant="label" color={color} allowFontScaling={false}>
            {formatRegionCode(code)}
          </AppText>
        )}
      </View>
      <View className="flex-1">
        <AppText variant={isSelected ? 'rowTitle' : 'body'} maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
        {caption && (
          <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.6}>
            {caption}
          </AppText>
        )}
      </View>
      {channelCount > 0 && (
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.3}>
          {formatNumber(channelCount)}
        </AppText>
      )}
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={26} color={color} />
    </AppPressable>
  );
}
