import { View } from 'react-native';

import {
  listSubtitleLanguages,
  SUBTITLE_LANGUAGE_NAMES,
  type SubtitleLanguage,
} from '~/i18n/subtitleLanguages';
import { useTranslator } from '~/i18n/useTranslator';

import { ChoiceRow } from '../player/panels/ChoiceRow';

type Props = {
  selectedLanguage: SubtitleLanguage;
  onSelect: (language: SubtitleLanguage) => void;
};

export function SubtitleLanguageList({ selectedLanguage, onSelect }: Props) {
  const { language: interfaceLanguage } = useTranslator();
  return (
    <View role="radiogroup" className="overflow-hidden rounded-card bg-surface">
      {listSubtitleLanguages(interfaceLanguage).map((language) => (
        <ChoiceRow
          key={language}
          label={SUBTITLE_LANGUAGE_NAMES[language][interfaceLanguage]}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
        />
      ))}
    </View>
  );
}
