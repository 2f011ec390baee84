import { selectionAsync } from 'expo-haptics';
import clamp from 'lodash/clamp';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';
import type { PlaylistFormValues } from '~/iptv/playlistForm';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const STEP_MINUTES = 30;
const MAX_OFFSET_MINUTES = 12 * 60;

/** A stepper, because the numeric keypad of iOS has no minus sign. */
export function GuideOffsetField() {
  const { t, formatDuration } = useTranslator();
  const {
    field: { value, onChange },
  } = useController<PlaylistFormValues, 'epgOffsetMinutes'>({ name: 'epgOffsetMinutes' });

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
        {t('editor.epgOffset')}
      </AppText>
      <View className="min-h-[52px] flex-row items-center rounded-poster border-[1.5px] border-border bg-surface px-1">
        <IconButton
          icon="remove"
          label={t('editor.decreaseOffset')}
          color="primary"
          background="none"
          onPress={() => changeOffset(-STEP_MINUTES)}
        />
        <AppText className="flex-1 text-center">{formatOffset(value)}</AppText>
        <IconButton
          icon="add"
          label={t('editor.increaseOffset')}
          color="primary"
          background="none"
          onPress={() => changeOffset(STEP_MINUTES)}
        />
      </View>
    </View>
  );
}
