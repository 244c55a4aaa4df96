import type {SqlExecutor} from '../database';
import type {QueryPlan} from './queryPlan';
import type {SortOrder} from './sortOrders';
import {queryFragment, sql, type SqlFragment} from './sqlFragment';

/** The number of posts whose documents are read in sort order before the candidates take over. */
const MAX_SCANNED_POST_COUNT = 5000;

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

export interface SortedPost {
  id: string;
  sortKey: string;
}

export interface ListRange {
  order: SortOrder;
  /** The list starts after this sort key. */
  afterKey: string | null;
  limit: number;
}

const buildSortedSelect = (
  table: SqlFragment,
  condition: SqlFragment,
  {order, afterKey, limit}: ListRange,
): SqlFragment => {
  const {key, isDescending} = order;
  const keysetCondition =
    afterKey === null
      ? sql`TRUE`
      : sql`${key} ${isDescending ? sql`<` : sql`>`} ${afterKey}`;
  return sql`SELECT rowId, id, ${key} AS sortKey FROM ${table}
    WHERE ${keysetCondition} AND ${condition}
    ORDER BY sortKey ${isDescending ? sql`DESC` : sql`ASC`} LIMIT ${limit}`;
};

/** Up to `range.limit` matches, in order. */
export const selectSortedPosts = async (
  executor: SqlExecutor,
  {filterCondition, textCondition, candidates, hasFewCandidates}: QueryPlan,
  range: ListRange,
): Promise<SortedPost[]> => {
  const {indexedPosts, isDescending} = range.order;

  // The text is verified after sorting, so only the documents up to the end of the page are read.
  const selectVerified = (sortedSelect: SqlFragment): Promise<SortedPost[]> =>
    queryFragment<SortedPost>(
      executor,
      sql`SELECT id, sortKey FROM (${sortedSelect}) AS posts
        WHERE ${textCondition ?? sql`TRUE`}
        ORDER BY sortKey ${isDescending ? sql`DESC` : sql`ASC`} LIMIT ${range.limit}`,
    );

  if (!hasFewCandidates) {
    const limit = textCondition ? MAX_SCANNED_POST_COUNT : range.limit;
    const posts = await selectVerified(
      buildSortedSelect(indexedPosts, filterCondition, {...range, limit}),
    );
    if (!textCondition || posts.length === range.limit) {
      return posts;
    }
  }
  return selectVerified(
    buildSortedSelect(
      sql`posts NOT INDEXED`,
      sql`rowId IN (${candidates}) AND ${filterCondition}`,
      {...range, limit: NO_LIMIT},
    ),
  );
};

/** The matches as a table and its condition, for use after FROM. */
export const buildMatchSource = (
  {filterCondition, textCondition, candidates, hasFewCandidates}: QueryPlan,
  order: SortOrder,
): SqlFragment => {
  const table = hasFewCandidates
    ? sql`posts NOT INDEXED WHERE rowId IN (${candidates}) AND`
    : sql`${order.indexedPosts} WHERE`;
  return sql`${table} ${filterCondition} AND ${textCondition ?? sql`TRUE`}`;
};

export const selectAllPostIds = async (
  executor: SqlExecutor,
  plan: QueryPlan,
  order: SortOrder,
): Promise<string[]> => {
  // One JSON value crosses the native boundary far faster than 100,000 rows.
  const [{idsJson}] = await queryFragment<{idsJson: string}>(
    executor,
    sql`SELECT json_group_array(id) AS idsJson FROM (
      SELECT id FROM ${buildMatchSource(plan, order)}
      ORDER BY ${order.key} ${order.isDescending ? sql`DESC` : sql`ASC`})`,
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
