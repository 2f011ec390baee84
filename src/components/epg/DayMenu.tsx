import { useState, type ComponentProps } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { useTranslator } from '~/i18n/useTranslator';

import { DayPicker } from './DayPicker';
import { formatDay } from './formatGuideTime';
import { CHANNEL_COLUMN_WIDTH, RULER_HEIGHT } from './guideLayout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The corner of the grid, which names the displayed day and opens the day picker over the rows. */
export function DayMenu({ onSelect, ...pickerProps }: ComponentProps<typeof DayPicker>) {
  const translator = useTranslator();
  const { t } = translator;
  const [isOpen, setIsOpen] = useState(false);
  const dayText = formatDay(translator, pickerProps.selectedSec, pickerProps.nowSec);

  function handleSelect(timeSec: number): void {
    setIsOpen(false);
    onSelect(timeSec);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('epg.chooseDay')}
        aria-valuetext={dayText}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={{ width: CHANNEL_COLUMN_WIDTH, height: RULER_HEIGHT }}
        className="absolute left-0 top-0 flex-row items-center justify-center gap-1 bg-background px-1 active:bg-surface">
        <AppText variant="label" className="shrink" numberOfLines={1}>
          {dayText}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={14} color="textMuted" />
      </Pressable>
      {isOpen && (
        <ScrollView
          bounces={false}
          className="absolute bottom-0 left-0 right-0"
          style={{ top: RULER_HEIGHT }}
          contentContainerStyle={{ flexGrow: 1 }}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => setIsOpen(false)}
            className="absolute inset-0 bg-scrim"
          />
          <DayPicker {...pickerProps} onSelect={handleSelect} />
        </ScrollView>
      )}
    </>
  );
}
