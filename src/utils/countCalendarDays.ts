import dayjs from 'dayjs';

type Time = Date | number | string;

/** Counts the local midnights from `from` to `to`. The result is negative when `to` is earlier. */
export function countCalendarDays(from: Time, to: Time): number {
  return dayjs(to).startOf('day').diff(dayjs(from).startOf('day'), 'day');
}
