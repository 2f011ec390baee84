import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

const MAX_QUERY_LENGTH = 200;

export function SearchField({ label, value, onChangeText, autoFocus }: Props) {
  const { t } = useTranslator();
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-full bg-surface pl-3.5 ${value === '' ? 'pr-4' : 'pr-0.5'}`}>
      <Icon name="search" color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="textMuted"
          background="none"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
