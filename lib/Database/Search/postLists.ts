import type {SqlExecutor} from '../database';
import {
  buildIndexScan,
  FEW_CANDIDATE_COUNT,
  findCandidates,
  getTextCondition,
  MANY_CANDIDATE_COUNT,
  type QueryPlan,
} from './queryPlan';
import {getDirection, type SortOrder} from './sortOrders';
import {queryFragment, sql, type SqlFragment} from './sqlFragment';

/** The number of documents that are read in sort order before more candidates are tried. */
const MAX_SCANNED_POST_COUNT = 4000;

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

export interface SortedPost {
  id: string;
  sortKey: string;
}

export interface ListRange {
  /** The range starts after this sort key. */
  afterKey: string | null;
  limit: number;
}

/** `rowId`, `id` and `sortKey` of a range of `source`, which is `table WHERE condition`. */
export const buildSortedSelect = (
  source: SqlFragment,
  order: SortOrder,
  {afterKey, limit}: ListRange,
): SqlFragment => {
  const comparison = order.isDescending ? sql`<` : sql`>`;
  const keysetCondition =
    afterKey === null ? sql`TRUE` : sql`${order.key} ${comparison} ${afterKey}`;
  return sql`SELECT rowId, id, ${order.key} AS sortKey FROM ${source} AND ${keysetCondition}
    ORDER BY sortKey ${getDirection(order)} LIMIT ${limit}`;
};

/** Up to `range.limit` matches, in order. */
export const selectSortedPosts = async (
  executor: SqlExecutor,
  plan: QueryPlan,
  range: ListRange,
): Promise<SortedPost[]> => {
  // The text is verified after sorting, so only the documents up to the end of the page are read.
  const selectFrom = (
    source: SqlFragment,
    maxPostCount: number,
  ): Promise<SortedPost[]> =>
    queryFragment<SortedPost>(
      executor,
      sql`SELECT id, sortKey
        FROM (${buildSortedSelect(source, plan.order, {...range, limit: maxPostCount})}) AS posts
        WHERE ${getTextCondition(plan)}
        ORDER BY sortKey ${getDirection(plan.order)} LIMIT ${range.limit}`,
    );

  const indexScan = buildIndexScan(plan);
  const fewCandidates = await findCandidates(
    executor,
    plan,
    FEW_CANDIDATE_COUNT,
  );
  if (!plan.textCondition) {
    return selectFrom(fewCandidates ?? indexScan, range.limit);
  }
  if (fewCandidates) {
    return selectFrom(fewCandidates, NO_LIMIT);
  }
  // Common terms fill the page early, unless they seldom occur together.
  const posts = await selectFrom(indexScan, MAX_SCANNED_POST_COUNT);
  if (posts.length === range.limit) {
    return posts;
  }
  const candidates = await findCandidates(executor, plan, MANY_CANDIDATE_COUNT);
  return selectFrom(candidates ?? indexScan, NO_LIMIT);
};

export const selectAllPostIds = async (
  executor: SqlExecutor,
  plan: QueryPlan,
): Promise<string[]> => {
  const candidates = await findCandidates(executor, plan, MANY_CANDIDATE_COUNT);
  // One JSON value crosses the native boundary far faster than 100,000 rows.
  const [{idsJson}] = await queryFragment<{idsJson: string}>(
    executor,
    sql`SELECT json_group_array(id) AS idsJson FROM (
      SELECT id FROM ${candidates ?? buildIndexScan(plan)} AND ${getTextCondition(plan)}
      ORDER BY ${plan.order.key} ${getDirection(plan.order)})`,
  );
  return JSON.parse(idsJson);
};

/** The position that the post has or would have in `order`. Null when it has no row. */
export const selectSortKey = async (
  executor: SqlExecutor,
  order: SortOrder,
  postId: string,
): Promise<string | null> => {
  const [row] = await queryFragment<{sortKey: string}>(
    executor,
    sql`SELECT ${order.key} AS sortKey FROM posts WHERE id = ${postId}`,
  );
  return row?.sortKey ?? null;
};
