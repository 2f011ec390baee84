import { useValue } from '@legendapp/state/react';
import { selectionAsync } from 'expo-haptics';
import { useWindowDimensions, View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { settingsStore$ } from '~/store/store-settings';
import { PALETTES, type Palette } from '~/theme/palettes';
import { ThemeProvider, useTheme } from '~/theme/ThemeProvider';

import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { SegmentPicker } from '../common/SegmentPicker';

// Each language has its own name, so that a viewer who cannot read the current one finds it.
const LANGUAGE_OPTIONS = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
] as const;

export function AppearanceSection() {
  const { t, language } = useTranslator();
  const theme = useValue(settingsStore$.theme);

  return (
    <ListSection title={t('settings.appearance')}>
      <ListRow icon="contrast-outline" title={t('settings.theme')}>
        <SegmentPicker
          isCompact
          label={t('settings.theme')}
          options={[
            { value: 'dark', label: t('settings.dark') },
            { value: 'light', label: t('settings.light') },
          ]}
          value={theme}
          onChange={(value) => settingsStore$.theme.set(value)}
        />
      </ListRow>
      <PalettePicker />
      <ListRow icon="language-outline" title={t('settings.language')}>
        <SegmentPicker
          isCompact
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => settingsStore$.language.set(value)}
        />
      </ListRow>
    </ListSection>
  );
}

const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;

function PalettePicker() {
  const { t } = useTranslator();
  const { palette: selectedPalette } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('settings.palette')} className="flex-row flex-wrap p-2">
      {PALETTES.map((palette) => (
        <Swatch key={palette.id} palette={palette} isSelected={palette === selectedPalette} />
      ))}
    </View>
  );
}

function Swatch({ palette, isSelected }: { palette: Palette; isSelected: boolean }) {
  const { language } = useTranslator();
  const { fontScale } = useWindowDimensions();

  function selectPalette(): void {
    void selectionAsync();
    settingsStore$.palette.set(palette.index);
  }

  return (
    <AppPressable
      role="radio"
      aria-label={palette.name[language]}
      aria-checked={isSelected}
      onPress={selectPalette}
      className={`items-center gap-0.5 py-0.5 ${fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? 'w-1/2' : 'w-1/4'}`}>
      <View
        className={`rounded-full border-2 p-[3px] ${isSelected ? 'border-primary' : 'border-surface'}`}>
        <ThemeProvider mode="dark" palette={palette}>
          <View className="size-[34px] items-center justify-center rounded-full bg-primary">
            {isSelected && <Icon name="checkmark" size={22} color="onPrimary" />}
          </View>
        </ThemeProvider>
      </View>
      <AppText variant="caption" color={isSelected ? 'text' : 'textMuted'}>
        {palette.name[language]}
      </AppText>
    </AppPressable>
  );
}
