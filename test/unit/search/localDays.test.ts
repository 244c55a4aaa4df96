import {execFileSync} from 'node:child_process';

/** A process has one time zone, so each case runs in its own. */
const getDayIntervalIn = (timeZone: string, day: string) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [
        '--require=tsx/cjs',
        '--print',
        `JSON.stringify(require('./lib/Helpers/localDays').getDayInterval('${day}', '${day}'))`,
      ],
      {env: {...process.env, TZ: timeZone}, encoding: 'utf8'},
    ),
  );

test('the day on which daylight saving time ends has 25 hours', () => {
  expect(getDayIntervalIn('America/New_York', '2026-11-01')).toEqual({
    start: '2026-11-01T04:00:00.000Z',
    end: '2026-11-02T05:00:00.000Z',
  });
});

test('a day that skips its midnight ends at the next midnight', () => {
  expect(getDayIntervalIn('America/Sao_Paulo', '2018-11-04')).toEqual({
    start: '2018-11-04T03:00:00.000Z',
    end: '2018-11-05T02:00:00.000Z',
  });
});
