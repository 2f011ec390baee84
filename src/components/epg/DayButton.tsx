import { router } from 'expo-router';

import { useTranslator } from '~/i18n/useTranslator';

import { formatDay } from './formatGuideTime';
import { CHANNEL_COLUMN_WIDTH, RULER_HEIGHT } from './guideLayout';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

type Props = { timeSec: number; nowSec: number };

/** The corner of the grid. It names the day of `timeSec`, and opens the day picker. */
export function DayButton({ timeSec, nowSec }: Props) {
  const translator = useTranslator();
  const dayText = formatDay(translator, timeSec, nowSec);
  return (
    <AppPressable
      aria-label={translator.t('epg.chooseDay')}
      aria-valuetext={dayText}
      onPress={() => router.navigate({ pathname: '/sheets/guide-day', params: { timeSec } })}
      style={{ width: CHANNEL_COLUMN_WIDTH, height: RULER_HEIGHT }}
      pressedClassName="active:bg-surface"
      className="absolute left-0 top-0 flex-row items-center justify-center gap-1 bg-background px-1">
      <AppText variant="label" className="shrink" numberOfLines={1} adjustsFontSizeToFit>
        {dayText}
      </AppText>
      <Icon name="chevron-down" size={14} color="textMuted" />
    </AppPressable>
  );
}
