import type {DateField} from '../../../types/postQuery';
import type {TimeInterval} from '../../Helpers/localDays';
import type {SqlExecutor} from '../database';
import {buildDateCriterion} from './filterCriteria';
import {buildMatchSource} from './postLists';
import type {QueryPlan} from './queryPlan';
import {getDateOrder} from './sortOrders';
import {createRawSql, queryFragment, sql} from './sqlFragment';

/** `field` names the index to scan, which is best the one of the filter's date range. */
export const countMatches = async (
  executor: SqlExecutor,
  plan: QueryPlan,
  field: DateField,
): Promise<number> => {
  const [{postCount}] = await queryFragment<{postCount: number}>(
    executor,
    sql`SELECT count(*) AS postCount FROM ${buildMatchSource(plan, getDateOrder(field))}`,
  );
  return postCount;
};

/** The number of matches whose `field` lies in each of `intervals`. */
export const countMatchesByInterval = async (
  executor: SqlExecutor,
  plan: QueryPlan,
  field: DateField,
  intervals: readonly TimeInterval[],
): Promise<number[]> => {
  const {condition} = buildDateCriterion(
    field,
    sql`interval.value ->> 'start'`,
    sql`interval.value ->> 'end'`,
  );
  const source = buildMatchSource(
    {...plan, hasFewCandidates: false},
    getDateOrder(field),
  );
  const rows = await queryFragment<{postCount: number}>(
    executor,
    sql`SELECT (SELECT count(*) FROM ${source} AND ${condition}) AS postCount
      FROM json_each(${JSON.stringify(intervals)}) AS interval ORDER BY interval.key`,
  );
  return rows.map(row => row.postCount);
};

/** The earliest and the latest known value of `field`. Null when no post has one. */
export const selectDateBounds = async (
  executor: SqlExecutor,
  field: DateField,
): Promise<{earliest: string; latest: string} | null> => {
  const {indexedPosts, key} = getDateOrder(field);
  const knownDates = sql`SELECT ${createRawSql(field)} FROM ${indexedPosts}
    WHERE deleted = 0 AND ${key} < '~' ORDER BY ${key}`;
  const [bounds] = await queryFragment<{earliest: string; latest: string}>(
    executor,
    sql`SELECT (${knownDates} ASC LIMIT 1) AS earliest, (${knownDates} DESC LIMIT 1) AS latest
      WHERE earliest IS NOT NULL`,
  );
  return bounds ?? null;
};
