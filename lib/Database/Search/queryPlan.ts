import type {PostQuery} from '../../../types/postQuery';
import {parseSearchText} from '../../Helpers/searchText';
import type {Database, SqlExecutor} from '../database';
import {selectTags} from '../tags';
import {buildFilterCriteria} from './filterCriteria';
import {updateAllDocuments} from './indexing';
import {joinWithAnd, queryFragment, sql, type SqlFragment} from './sqlFragment';
import {buildTextCriteria, type TextCriteria} from './textCriteria';

/** Up to this many candidates, sorting them is faster than scanning a sort index for a page. */
const MAX_SORTED_CANDIDATE_COUNT = 1500;
const MAX_PROBE_COUNT = 4;

/** How to find the posts of a query. The phone has no ANALYZE data, so the code picks the indexes. */
export interface QueryPlan {
  /** The filter, on a row of `posts`. */
  filterCondition: SqlFragment;
  /** The search text, on `posts.rowId` and `posts.id`. Null without search text. */
  textCondition: SqlFragment | null;
  /** A SELECT of row ids that includes every match. Null when no index narrows the query. */
  candidates: SqlFragment | null;
  hasFewCandidates: boolean;
}

const prepareTextCriteria = async (
  database: Database,
  searchText: string,
): Promise<TextCriteria | null> => {
  const parsedText = parseSearchText(searchText);
  if (parsedText.terms.length + parsedText.authorHandles.length === 0) {
    return null;
  }
  await updateAllDocuments(database);
  return buildTextCriteria(parsedText, await selectTags(database));
};

/** The row ids of the first source that has few, or null. */
const findFewCandidates = async (
  executor: SqlExecutor,
  sources: readonly SqlFragment[],
): Promise<SqlFragment | null> => {
  for (const source of sources.slice(0, MAX_PROBE_COUNT)) {
    const [{rowIdsJson}] = await queryFragment<{rowIdsJson: string | null}>(
      executor,
      sql`SELECT iif(count(*) <= ${MAX_SORTED_CANDIDATE_COUNT}, json_group_array(postRowId), NULL) AS rowIdsJson
        FROM (${source} LIMIT ${MAX_SORTED_CANDIDATE_COUNT + 1})`,
    );
    if (rowIdsJson !== null) {
      return sql`SELECT value FROM json_each(${rowIdsJson})`;
    }
  }
  return null;
};

export const planQuery = async (
  database: Database,
  {searchText, filter}: PostQuery,
): Promise<QueryPlan> => {
  const textCriteria = await prepareTextCriteria(database, searchText);
  const filterCriteria = buildFilterCriteria(filter);
  const sources = [
    ...(textCriteria?.candidateSources ?? []),
    ...filterCriteria.flatMap(criterion => criterion.candidates ?? []),
  ];
  const fewCandidates = await findFewCandidates(database, sources);
  return {
    filterCondition: joinWithAnd([
      sql`deleted = 0`,
      ...filterCriteria.map(criterion => criterion.condition),
    ]),
    textCondition:
      textCriteria &&
      sql`(SELECT ${textCriteria.condition} FROM search_documents WHERE postRowId = posts.rowId)`,
    candidates: fewCandidates ?? sources[0] ?? null,
    hasFewCandidates: fewCandidates !== null,
  };
};
