import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

/** Epoch milliseconds, an ISO 8601 string or a Date. All output is in the device's time zone. */
type Instant = number | string | Date;

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

export function formatDay(instant: Instant): string {
  return format(instant, 'd MMM');
}

export function formatDate(instant: Instant): string {
  return format(instant, 'd MMM yyyy');
}

export function formatDateTime(instant: Instant): string {
  return format(instant, 'd MMM HH:mm');
}

export function formatFullDateTime(instant: Instant): string {
  return format(instant, 'd MMM yyyy HH:mm');
}

export function formatDayHeading(instant: Instant, now: Instant = Date.now()): string {
  const ageInDays = differenceInCalendarDays(now, instant);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return format(instant, isSameYear(instant, now) ? 'd MMMM' : 'd MMMM yyyy');
}

export function formatAsOf(instant: Instant, now: Instant = Date.now()): string {
  return isSameDay(instant, now) ? formatTime(instant) : formatDateTime(instant);
}

export function formatRelativeTime(instant: Instant, now: Instant = Date.now()): string {
  const ageMs = new Date(now).getTime() - new Date(instant).getTime();
  return ageMs < MINUTE_MS ? 'just now' : formatDistanceStrict(instant, now, { addSuffix: true });
}

/** Shows the two largest units, rounding up to a minute so that a countdown never ends early. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const days = Math.floor(totalHours / HOURS_PER_DAY);
  const hours = totalHours % HOURS_PER_DAY;
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (days > 0) return hours > 0 ? `${days}d ${hours}h` : `${days}d`;
  if (hours > 0) return minutes > 0 ? `${hours}h ${minutes}m` : `${hours}h`;
  return `${minutes}m`;
}
