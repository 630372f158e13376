import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { MINUTE_MS, padTwoDigits, toTimestamp, type Instant } from './localDate';

dayjs.extend(utc);
dayjs.extend(timezone);

/** Returns the IANA name of the current time zone. */
export function getTimeZoneName(): string {
  return dayjs.tz.guess();
}

/** Formats `instant` in the current time zone, as in 2027-01-04T09:12:00+01:00. */
export function toOffsetTimestamp(instant: Instant): string {
  const date = new Date(instant);
  const offsetMinutes = -Math.round(date.getTimezoneOffset());
  const wallClock = toTimestamp(date.getTime() + offsetMinutes * MINUTE_MS).slice(0, 19);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const magnitude = Math.abs(offsetMinutes);
  return `${wallClock}${sign}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}
