import type { Progress } from '~/db/user/history';
import type { Translator } from '~/i18n/translator';

export function describeProgress(
  { t, formatDuration }: Translator,
  { positionSec, durationSec }: Progress
): { ratio: number; timeLeft: string } {
  return {
    ratio: positionSec / durationSec,
    timeLeft: t('common.timeLeft', { duration: formatDuration(durationSec - positionSec) }),
  };
}
