import { selectionAsync } from 'expo-haptics';
import clamp from 'lodash/clamp';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import { EMPTY_FORM_VALUES, type PlaylistFormValues } from '~/iptv/playlistForm';
import { TEXT_ENCODINGS } from '~/iptv/textEncodings';

import { EditorField } from './EditorField';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const FIELD_NAMES = [
  'userAgent',
  'epgUrl',
  'epgOffsetMinutes',
  'catchupOffsetMinutes',
  'textEncoding',
] as const;
const STEP_MINUTES = 30;
const MAX_OFFSET_MINUTES = 12 * 60;

export function hasAdvancedSettings(values: PlaylistFormValues): boolean {
  return FIELD_NAMES.some((name) => values[name] !== EMPTY_FORM_VALUES[name]);
}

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
          <OffsetField
            name="epgOffsetMinutes"
            label={t('editor.epgOffset')}
            decreaseLabel={t('editor.decreaseOffset')}
            increaseLabel={t('editor.increaseOffset')}
          />
          <OffsetField
            name="catchupOffsetMinutes"
            label={t('editor.catchupOffset')}
            decreaseLabel={t('editor.decreaseCatchupOffset')}
            increaseLabel={t('editor.increaseCatchupOffset')}
          />
          <TextEncodingField />
        </View>
      )}
    </View>
  );
}

type OffsetFieldProps = {
  name: 'epgOffsetMinutes' | 'catchupOffsetMinutes';
  label: string;
  decreaseLabel: string;
  increaseLabel: string;
};

/** A stepper, because the numeric keypad of iOS has no minus sign. */
function OffsetField({ name, label, decreaseLabel, increaseLabel }: OffsetFieldProps) {
  const { t, formatDuration } = useTranslator();
  const {
    field: { value, onChange },
  } = useController<PlaylistFormValues, typeof name>({ name });

  function formatOffset(offsetMinutes: number): string {
    if (offsetMinutes === 0) return t('editor.noOffset');
    return `${offsetMinutes > 0 ? '+' : '−'}${formatDuration(Math.abs(offsetMinutes) * 60)}`;
  }

  function changeOffset(deltaMinutes: number): void {
    const offsetMinutes = clamp(value + deltaMinutes, -MAX_OFFSET_MINUTES, MAX_OFFSET_MINUTES);
    void selectionAsync();
    AccessibilityInfo.announceForAccessibility(formatOffset(offsetMinutes));
    onChange(offsetMinutes);
  }

  return (
    <View className="gap-1.5">
      <AppText variant="label" color="textMuted" className="px-1">
        {label}
      </AppText>
      <View className="min-h-[52px] flex-row items-center rounded-poster border-[1.5px] border-border bg-surface px-1">
        <IconButton
          icon="remove"
          label={decreaseLabel}
          color="primary"
          background="none"
          onPress={() => changeOffset(-STEP_MINUTES)}
        />
        <AppText className="flex-1 text-center">{formatOffset(value)}</AppText>
        <IconButton
          icon="add"
          label={increaseLabel}
          color="primary"
          background="none"
          onPress={() => changeOffset(STEP_MINUTES)}
        />
      </View>
    </View>
  );
}

function TextEncodingField() {
  const { t } = useTranslator();
  const {
    field: { value, onChange },
  } = useController<PlaylistFormValues, 'textEncoding'>({ name: 'textEncoding' });
  return (
    <View className="gap-1.5">
      <AppText role="heading" variant="label" color="textMuted" className="px-1">
        {t('editor.textEncoding')}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        {TEXT_ENCODINGS.map((textEncoding) => (
          <Chip
            key={textEncoding}
            label={t(`editor.encoding-${textEncoding}`)}
            isSelected={textEncoding === value}
            onPress={() => onChange(textEncoding)}
          />
        ))}
      </View>
    </View>
  );
}
