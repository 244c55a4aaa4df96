import {
  formatBytes,
  formatCount,
  formatDateTime,
  formatDuration,
  formatRelativeDate,
  formatRelativeDateTime,
  formatTimeRemaining,
} from '../../../lib/Helpers/formatting';

/** Parses `text` in the local time zone, which the formatters use. */
const parseLocalTime = text => new Date(text).getTime();

const NOW_MS = parseLocalTime('2027-01-10T12:00:00');

test.each([
  [0, '0 posts'],
  [1, '1 post'],
  [1284, '1,284 posts'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'post')).toBe(expected);
});

test('formatCount uses an irregular plural', () => {
  expect(formatCount(2, 'entry', 'entries')).toBe('2 entries');
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 KB'],
  [999_600, '1 MB'],
  [4_830_000, '4.8 MB'],
  [482_400_000, '482 MB'],
  [3_400_000_000, '3.4 GB'],
])('formatBytes formats %d as %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});

test.each([
  [6, '0:06'],
  [59.7, '1:00'],
  [134, '2:14'],
  [3723, '1:02:03'],
])('formatDuration formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test('formatDateTime shows an ISO date in the local time zone', () => {
  expect(formatDateTime(new Date(2027, 0, 9, 6, 42).toISOString())).toBe(
    'Jan 9, 2027, 6:42 AM',
  );
});

test.each([
  ['2027-01-10T11:59:30', 'now'],
  ['2027-01-10T11:55:00', '5m'],
  ['2027-01-10T09:30:00', '2h'],
  ['2027-01-08T12:00:00', 'Jan 8'],
  ['2026-12-02T12:00:00', 'Dec 2'],
  ['2023-09-08T12:00:00', 'Sep 2023'],
  ['2027-01-12T12:00:00', 'Jan 12'],
])('formatRelativeDate formats %s as %s', (date, expected) => {
  expect(formatRelativeDate(parseLocalTime(date), NOW_MS)).toBe(expected);
});

test.each([
  ['2027-01-10T08:10:00', 'Today, 8:10 AM'],
  ['2027-01-09T23:59:00', 'Yesterday, 11:59 PM'],
  ['2027-01-03T21:02:00', 'Jan 3, 9:02 PM'],
  ['2027-01-11T08:10:00', 'Jan 11, 8:10 AM'],
])('formatRelativeDateTime formats %s as %s', (date, expected) => {
  expect(formatRelativeDateTime(parseLocalTime(date), NOW_MS)).toBe(expected);
});

test.each([
  [59_000, 'Less than a minute left'],
  [300_000, 'About 5 min left'],
  [3_590_000, 'About 1 h left'],
  [7_500_000, 'About 2 h 5 min left'],
])('formatTimeRemaining formats %d ms as %s', (remainingMs, expected) => {
  expect(formatTimeRemaining(remainingMs)).toBe(expected);
});
