import type {PostQuery} from '../../../types/postQuery';
import {parseSearchText} from '../../Helpers/searchText';
import type {Database, SqlExecutor} from '../database';
import {buildFilterCriteria} from './filterCriteria';
import {updateAllDocuments} from './indexing';
import {getSortOrder, type SortOrder} from './sortOrders';
import {joinWithAnd, queryFragment, sql, type SqlFragment} from './sqlFragment';
import {buildTextCriteria} from './textCriteria';

/** Up to this many candidates, sorting them is faster than scanning a list index for one page. */
export const FEW_CANDIDATE_COUNT = 1500;

/** Up to this many candidates, reading them is faster than scanning a whole list index. */
export const MANY_CANDIDATE_COUNT = 15_000;

/** Bounds the work for a text of many short terms. */
const MAX_TEXT_SOURCE_COUNT = 3;

/** The parts of the statements for one query. The phone has no ANALYZE data, so code picks the indexes. */
export interface QueryPlan {
  order: SortOrder;
  /** The filter, on a row of `posts`. */
  filterCondition: SqlFragment;
  /** The search text, on `posts.rowId` alone. Null without search text. */
  textCondition: SqlFragment | null;
  /** SELECTs of `postRowId` through an index. Each includes every match. */
  candidateSources: SqlFragment[];
}

export const planQuery = async (
  database: Database,
  {searchText, filter, sort}: PostQuery,
): Promise<QueryPlan> => {
  const text = buildTextCriteria(parseSearchText(searchText));
  const hasText = text.candidateSources.length > 0;
  if (hasText) {
    await updateAllDocuments(database);
  }
  const criteria = buildFilterCriteria(filter, sort);
  return {
    order: getSortOrder(sort),
    filterCondition: joinWithAnd([
      sql`deleted = 0`,
      ...criteria.map(criterion => criterion.condition),
    ]),
    textCondition: hasText
      ? sql`(SELECT ${text.condition} FROM search_documents WHERE postRowId = posts.rowId)`
      : null,
    candidateSources: [
      ...text.candidateSources.slice(0, MAX_TEXT_SOURCE_COUNT),
      ...criteria.flatMap(criterion => criterion.candidates ?? []),
    ],
  };
};

/**
 * The candidates that pass the filter, as `table WHERE condition`, from the first source with at
 * most `maxCount` rows. Null when every source has more.
 */
export const findCandidates = async (
  executor: SqlExecutor,
  {candidateSources, filterCondition}: QueryPlan,
  maxCount: number,
): Promise<SqlFragment | null> => {
  for (const source of candidateSources) {
    const [{rowIdsJson}] = await queryFragment<{rowIdsJson: string | null}>(
      executor,
      sql`SELECT iif(count(*) <= ${maxCount}, json_group_array(postRowId), NULL) AS rowIdsJson
        FROM (${source} LIMIT ${maxCount + 1})`,
    );
    if (rowIdsJson !== null) {
      return sql`posts NOT INDEXED
        WHERE rowId IN (SELECT value FROM json_each(${rowIdsJson})) AND ${filterCondition}`;
    }
  }
  return null;
};

/** The posts that pass the filter, as `table WHERE condition`, through the index of the order. */
export const buildIndexScan = (plan: QueryPlan): SqlFragment =>
  sql`${plan.order.indexedPosts} WHERE ${plan.filterCondition}`;

export const getTextCondition = (plan: QueryPlan): SqlFragment =>
  plan.textCondition ?? sql`TRUE`;
