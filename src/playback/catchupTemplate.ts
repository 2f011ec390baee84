import dayjs from 'dayjs';

export type TemplateValues = {
  startSec: number;
  durationSec: number;
  nowSec: number;
  catchupId: string | null;
};

// Matches `{name}`, `${name}` and `{name:argument}`.
const PLACEHOLDER_PATTERN = /\$?\{([a-zA-Z-]+)(?::([^}]+))?\}/g;
const DATE_FIELD_PATTERN = /[YmdHMS]/g;
const FORMAT_BY_DATE_FIELD: Record<string, string> = {
  Y: 'YYYY',
  m: 'MM',
  d: 'DD',
  H: 'HH',
  M: 'mm',
  S: 'ss',
};

/** Replaces the catch-up placeholders of `template`. Any other, such as `{password}`, stays. */
export function fillCatchupTemplate(
  template: string,
  { startSec, durationSec, nowSec, catchupId }: TemplateValues
): string {
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string, argument?: string) => {
    switch (name) {
      case 'utc':
      case 'start':
        return formatTime(startSec, argument);
      case 'utcend':
      case 'end':
        return formatTime(startSec + durationSec, argument);
      case 'lutc':
      case 'now':
      case 'timestamp':
        return formatTime(nowSec, argument);
      case 'duration':
        return divideSeconds(durationSec, argument);
      case 'offset':
        return divideSeconds(nowSec - startSec, argument);
      case 'catchup-id':
        return catchupId ?? placeholder;
      default:
        return Object.hasOwn(FORMAT_BY_DATE_FIELD, name) ? formatTime(startSec, name) : placeholder;
    }
  });
}

/** Returns Unix seconds, or the device's time in `format`, such as `Y-m-d`. */
function formatTime(timeSec: number, format: string | undefined): string {
  if (format === undefined) return String(timeSec);
  const time = dayjs.unix(timeSec);
  return format.replace(DATE_FIELD_PATTERN, (field) => time.format(FORMAT_BY_DATE_FIELD[field]));
}

function divideSeconds(seconds: number, divisor: string | undefined): string {
  return String(Math.ceil(seconds / (Number(divisor) || 1)));
}
