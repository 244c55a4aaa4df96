import {addDays} from 'date-fns/addDays';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';

/** ISO 8601 timestamps in UTC; `end` is exclusive. */
export interface TimeInterval {
  start: string;
  end: string;
}

/** The time that the days (`YYYY-MM-DD`, both included) cover in the phone's time zone. */
export const getDayInterval = (
  firstDay: string,
  lastDay: string,
): TimeInterval => ({
  start: parseISO(firstDay).toISOString(),
  // Where daylight saving time skips midnight, lastDay starts at 01:00 and the next day does not.
  end: startOfDay(addDays(parseISO(lastDay), 1)).toISOString(),
});

/** The days of `month` (`YYYY-MM`). */
export const listDaysOfMonth = (month: string): string[] =>
  Array.from(
    {length: getDaysInMonth(parseISO(month))},
    (_, dayIndex) => `${month}-${String(dayIndex + 1).padStart(2, '0')}`,
  );

export const getLocalDay = (timestamp: string): string =>
  lightFormat(new Date(timestamp), 'yyyy-MM-dd');
