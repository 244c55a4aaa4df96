import type {DateField} from '../../../types/postQuery';
import type {TimeInterval} from '../../Helpers/localDays';
import type {SqlExecutor} from '../database';
import {buildSortedSelect} from './postLists';
import {
  buildIndexScan,
  findCandidates,
  getTextCondition,
  MANY_CANDIDATE_COUNT,
  type QueryPlan,
} from './queryPlan';
import {getDateOrder} from './sortOrders';
import {createRawSql, queryFragment, sql} from './sqlFragment';

const COUNT_BATCH_SIZE = 10_000;

interface BatchCount {
  postCount: number;
  /** Null when the batch was empty. */
  lastKey: string | null;
}

/** In batches, so that the page of the next keystroke does not wait for every document to be read. */
const countByScanningDocuments = async (
  executor: SqlExecutor,
  plan: QueryPlan,
): Promise<number> => {
  const order = {...plan.order, isDescending: false};
  let postCount = 0;
  let afterKey: string | null = null;
  do {
    const batchSelect = buildSortedSelect(buildIndexScan(plan), order, {
      afterKey,
      limit: COUNT_BATCH_SIZE,
    });
    const [batch]: BatchCount[] = await queryFragment<BatchCount>(
      executor,
      sql`SELECT count(*) FILTER (WHERE ${getTextCondition(plan)}) AS postCount, max(sortKey) AS lastKey
        FROM (${batchSelect}) AS posts`,
    );
    postCount += batch.postCount;
    afterKey = batch.lastKey;
  } while (afterKey !== null);
  return postCount;
};

export const countMatches = async (
  executor: SqlExecutor,
  plan: QueryPlan,
): Promise<number> => {
  const candidates = await findCandidates(executor, plan, MANY_CANDIDATE_COUNT);
  if (!candidates && plan.textCondition) {
    return countByScanningDocuments(executor, plan);
  }
  const [{postCount}] = await queryFragment<{postCount: number}>(
    executor,
    sql`SELECT count(*) AS postCount FROM ${candidates ?? buildIndexScan(plan)} AND ${getTextCondition(plan)}`,
  );
  return postCount;
};

/** The number of matches in each of `intervals`, for a plan that is sorted by a date. */
export const countMatchesByInterval = async (
  executor: SqlExecutor,
  plan: QueryPlan,
  intervals: readonly TimeInterval[],
): Promise<number[]> => {
  const {key} = plan.order;
  const rows = await queryFragment<{postCount: number}>(
    executor,
    sql`SELECT (
        SELECT count(*) FROM ${buildIndexScan(plan)} AND ${getTextCondition(plan)}
          AND ${key} >= interval.value ->> 'start' AND ${key} < interval.value ->> 'end') AS postCount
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
