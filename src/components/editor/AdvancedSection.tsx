import { View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { EditorField } from './EditorField';
import { GuideOffsetField } from './GuideOffsetField';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function AdvancedSection({
  isExpanded,
  onToggle,
}: {
  isExpanded: boolean;
  onToggle: () => void;
}) {
  const { t } = useTranslator();
  return (
    <View>
      <AppPressable
        aria-label={t('editor.advanced')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-12 flex-row items-center gap-1.5 px-1">
        <AppText variant="label" color="primary">
          {t('editor.advanced')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </AppPressable>
      {isExpanded && (
        <View className="gap-4">
          <AppText variant="secondary" color="textMuted" className="px-1">
            {t('editor.advancedNote')}
          </AppText>
          <EditorField
            name="userAgent"
            label={t('editor.userAgent')}
            placeholder={t('editor.automatic')}
            returnKeyType="done"
          />
          <EditorField
            name="epgUrl"
            label={t('editor.epgUrl')}
            placeholder={t('editor.automatic')}
            inputMode="url"
            returnKeyType="done"
          />
          <GuideOffsetField />
        </View>
      )}
    </View>
  );
}
