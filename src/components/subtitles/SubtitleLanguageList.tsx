import { selectionAsync } from 'expo-haptics';
import { Pressable } from 'react-native';

import {
  listSubtitleLanguages,
  SUBTITLE_LANGUAGE_NAMES,
  type SubtitleLanguage,
} from '~/i18n/subtitleLanguages';
import { useTranslator } from '~/i18n/useTranslator';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListSection } from '../common/ListSection';

type Props = {
  selectedLanguage: SubtitleLanguage;
  onSelect: (language: SubtitleLanguage) => void;
};

export function SubtitleLanguageList({ selectedLanguage, onSelect }: Props) {
  const { language: interfaceLanguage } = useTranslator();
  return (
    <ListSection>
      {listSubtitleLanguages(interfaceLanguage).map((language) => {
        const name = SUBTITLE_LANGUAGE_NAMES[language][interfaceLanguage];
        const isSelected = language === selectedLanguage;
        return (
          <Pressable
            key={language}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => {
              void selectionAsync();
              onSelect(language);
            }}
            className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:opacity-70">
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary' : 'textMuted'}
            />
            <AppText color={isSelected ? 'primary' : 'text'} className="flex-1">
              {name}
            </AppText>
          </Pressable>
        );
      })}
    </ListSection>
  );
}
