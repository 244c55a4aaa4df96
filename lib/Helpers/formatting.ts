import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

/** An ISO 8601 string or milliseconds since the Unix epoch. */
type DateValue = string | number;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

const numberFormat = new Intl.NumberFormat('en-US');

/** `1,284` */
export const formatNumber = (value: number): string =>
  numberFormat.format(value);

/** `1 post`, `1,284 posts` */
export const formatCount = (
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** `4.8 MB`, in decimal units as the storage settings of iOS and Android show them. */
export const formatBytes = (bytes: number): string => {
  let value = bytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 100 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
};

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** `0:06`, `1:02:03` */
export const formatDuration = (durationSec: number): string => {
  const totalSeconds = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

/** `Jan 9, 2027` */
export const formatDate = (date: DateValue): string =>
  format(date, 'MMM d, yyyy');

/** `Jan 9, 2027, 6:42 AM` */
export const formatDateTime = (date: DateValue): string =>
  format(date, 'MMM d, yyyy, h:mm a');

/** `Jan 9`, with the year when it is not the current one. */
export const formatShortDate = (date: DateValue, nowMs: number): string =>
  isSameYear(date, nowMs) ? format(date, 'MMM d') : formatDate(date);

/** `now`, `5m`, `2h`, `Dec 2` within the past year, otherwise `Sep 2023`. A future date shows as a date. */
export const formatRelativeDate = (date: DateValue, nowMs: number): string => {
  const elapsedMs = nowMs - new Date(date).getTime();
  if (Math.abs(elapsedMs) < MINUTE_MS) {
    return 'now';
  }
  if (elapsedMs < 0) {
    return formatShortDate(date, nowMs);
  }
  if (elapsedMs >= DAY_MS) {
    return format(date, elapsedMs < 360 * DAY_MS ? 'MMM d' : 'MMM yyyy');
  }
  return elapsedMs < HOUR_MS
    ? `${Math.floor(elapsedMs / MINUTE_MS)}m`
    : `${Math.floor(elapsedMs / HOUR_MS)}h`;
};

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

/** `Today, 8:10 AM`, `Yesterday, 8:10 AM`, `Jan 3, 9:02 PM` */
export const formatRelativeDateTime = (
  date: DateValue,
  nowMs: number,
): string => {
  const day =
    RELATIVE_DAY_NAMES[differenceInCalendarDays(nowMs, date)] ??
    formatShortDate(date, nowMs);
  return `${day}, ${format(date, 'h:mm a')}`;
};

/** `Less than a minute left`, `About 5 min left`, `About 2 h 5 min left` */
export const formatTimeRemaining = (remainingMs: number): string => {
  if (remainingMs < MINUTE_MS) {
    return 'Less than a minute left';
  }
  const totalMinutes = Math.round(remainingMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`];
  return `About ${parts.filter(Boolean).join(' ')} left`;
};

/** `x.com/demo/status/1` */
export const formatUrl = (url: string): string =>
  url.replace(/^https?:\/\//, '');
