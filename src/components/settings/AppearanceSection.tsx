import { useValue } from '@legendapp/state/react';

import { useTranslator } from '~/i18n/useTranslator';
import { settingsStore$ } from '~/store/store-settings';

import { PalettePicker } from './PalettePicker';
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
