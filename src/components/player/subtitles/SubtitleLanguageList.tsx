import {
  listSubtitleLanguages,
  SUBTITLE_LANGUAGE_NAMES,
  type SubtitleLanguage,
} from '~/i18n/subtitleLanguages';
import { useTranslator } from '~/i18n/useTranslator';

import { ChoiceCard } from '../panels/ChoiceCard';
import { ChoiceRow } from '../panels/ChoiceRow';

type Props = {
  selectedLanguage: SubtitleLanguage;
  onSelect: (language: SubtitleLanguage) => void;
};

export function SubtitleLanguageList({ selectedLanguage, onSelect }: Props) {
  const { t, language: interfaceLanguage } = useTranslator();
  return (
    <ChoiceCard label={t('subtitles.language')}>
      {listSubtitleLanguages(interfaceLanguage).map((language) => (
        <ChoiceRow
          key={language}
          label={SUBTITLE_LANGUAGE_NAMES[language][interfaceLanguage]}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
        />
      ))}
    </ChoiceCard>
  );
}
