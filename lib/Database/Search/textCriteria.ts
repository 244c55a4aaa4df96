import type {ParsedSearchText} from '../../Helpers/searchText';
import {buildAuthorNeedle, buildStatusNeedle} from './documents';
import {joinSql, joinWithOr, sql, type SqlFragment} from './sqlFragment';

const TRIGRAM_LENGTH = 3;

/** Sorts after every character, so it ends a range of prefixes. */
const MAX_CHARACTER = '\u{10FFFF}';

/** A document satisfies a clause when it contains one of these substrings. */
type Clause = string[];

export interface TextCriteria {
  /** True for a matching `document`. */
  condition: SqlFragment;
  /** SELECTs of `postRowId`, each including every match, the likely smallest first. */
  candidateSources: SqlFragment[];
}

const listClauses = ({
  terms,
  authorHandles,
  statusIds,
}: ParsedSearchText): Clause[] =>
  [
    ...terms.map(term => [term, ...statusIds.map(buildStatusNeedle)]),
    authorHandles.map(buildAuthorNeedle),
  ].filter(clause => clause.length > 0);

const buildClauseCondition = (clause: Clause): SqlFragment =>
  joinWithOr(clause.map(needle => sql`instr(document, ${needle})`));

const isShort = (needle: string): boolean =>
  Array.from(needle).length < TRIGRAM_LENGTH;

/** An FTS5 string, in which no character is syntax. */
const quoteNeedle = (needle: string): string =>
  `"${needle.replace(/"/g, '""')}"`;

const buildMatchExpression = (clause: Clause): string =>
  `(${clause.map(quoteNeedle).join(' OR ')})`;

const selectByTrigrams = (clauses: readonly Clause[]): SqlFragment =>
  sql`SELECT rowid AS postRowId FROM search_trigrams
    WHERE search_trigrams MATCH ${clauses.map(buildMatchExpression).join(' AND ')}`;

/** A term that is shorter than a trigram is the prefix of one wherever it occurs. */
const selectByPrefix = (prefix: string): SqlFragment =>
  sql`SELECT doc AS postRowId FROM search_trigram_instances
    WHERE term >= ${prefix} AND term <= ${prefix + MAX_CHARACTER.repeat(2)}`;

export const buildTextCriteria = (
  searchText: ParsedSearchText,
): TextCriteria => {
  const clauses = listClauses(searchText);
  const longClauses = clauses.filter(clause => !clause.some(isShort));
  const selects = [
    ...(longClauses.length > 0 ? [selectByTrigrams(longClauses)] : []),
    ...searchText.terms
      .filter(isShort)
      .sort((a, b) => b.length - a.length)
      .map(selectByPrefix),
  ];
  return {
    // A flat list, because a chain of hundreds of ANDs exceeds SQLite's expression depth.
    condition: sql`0 NOT IN (${joinSql(clauses.map(buildClauseCondition), ', ')})`,
    candidateSources: selects.map(
      select => sql`SELECT postRowId FROM search_unindexed UNION ALL ${select}`,
    ),
  };
};
