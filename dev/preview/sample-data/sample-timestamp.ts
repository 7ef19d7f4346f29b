import dayjs from 'dayjs';

/** Until this hour the newest sample is dated yesterday, so that none lies in the future. */
const DAY_START_HOUR = 15;

export function createPastTimestamp(
  dayCount: number,
  hour: number,
  minute: number,
): string {
  return dayjs()
    .subtract(DAY_START_HOUR, 'hour')
    .subtract(dayCount, 'day')
    .hour(hour)
    .minute(minute)
    .toISOString();
}
