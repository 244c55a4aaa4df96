import {parseISO} from 'date-fns/parseISO';
import {getInteger, getString} from './jsonAccess';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const LEGACY_DATE_REGEXP =
  /^\w{3} (\w{3}) (\d{2}) (\S{8}) ([+-]\d{4}) (\d{4})$/;
const ZONED_DATE_REGEXP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d+)?) ?(Z|[+-]\d\d:?\d\d)$/;

const YEAR_10000_MS = 253402300800000;

const SNOWFLAKE_EPOCH_MS = 1288834974657;
const SNOWFLAKE_IDS_PER_MS = 2 ** 22;
/** Smaller ids are sequence numbers and hold no time. */
const MIN_SNOWFLAKE_ID = 3e14;

/**
 * Rewrites `Wed Oct 10 20:19:24 +0000 2018` and leaves other text unchanged. The `parse` of date-fns
 * goes through local time, which shifts a time in the local daylight saving gap by an hour.
 */
const convertLegacyDateToIso = (dateText: string): string =>
  dateText.replace(LEGACY_DATE_REGEXP, (_, month, day, time, offset, year) => {
    const monthNumber = String(MONTHS.indexOf(month) + 1).padStart(2, '0');
    return `${year}-${monthNumber}-${day}T${time}${offset}`;
  });

/** NaN unless the date is in X's legacy format, or year-first with a time zone. Any other is ambiguous. */
const parseTimeMs = (dateText: string): number => {
  const match = ZONED_DATE_REGEXP.exec(convertLegacyDateToIso(dateText));
  return match ? parseISO(`${match[1]}T${match[2]}${match[3]}`).getTime() : NaN;
};

const getSnowflakeTimeMs = (statusId: string): number =>
  Number(statusId) >= MIN_SNOWFLAKE_ID
    ? Math.floor(Number(statusId) / SNOWFLAKE_IDS_PER_MS) + SNOWFLAKE_EPOCH_MS
    : NaN;

/** Returns an ISO 8601 date in UTC, from the post's own date or else from its id. */
export const readPostedAt = (
  tweet: unknown,
  statusId: string,
): string | null => {
  const dateText = getString(tweet, 'legacy.created_at', 'created_at') ?? '';
  const timeMs = [
    getInteger(tweet, 'details.created_at_ms') ?? NaN,
    parseTimeMs(dateText),
    getSnowflakeTimeMs(statusId),
  ].find(candidate => candidate > 0 && candidate < YEAR_10000_MS);
  return timeMs === undefined ? null : new Date(timeMs).toISOString();
};
