import type {Tag} from '../../../types/post';
import {foldText} from '../../Helpers/folding';
import type {ParsedSearchText} from '../../Helpers/searchText';
import {buildAuthorNeedle, buildStatusNeedle} from './documents';
import {buildRelationCriterion} from './filterCriteria';
import {
  buildValueList,
  joinSql,
  joinWithAnd,
  joinWithOr,
  sql,
  type SqlFragment,
} from './sqlFragment';

const TRIGRAM_LENGTH = 3;

/** Sorts after every character, so it ends a range of prefixes. */
const MAX_CHARACTER = '\u{10FFFF}';

/** A post satisfies a clause when its document contains one needle, or it has one of the tags. */
interface Clause {
  needles: string[];
  tagIds: string[];
}

export interface TextCriteria {
  /** True for the matching rows, given `posts.id` and `document`. */
  condition: SqlFragment;
  /** SELECTs of `postRowId`, each including every match, the likely smallest first. */
  candidateSources: SqlFragment[];
}

// Tags are matched by id and are not in the documents, so tagging and renaming index nothing.
const listClauses = (
  {terms, authorHandles, statusIds}: ParsedSearchText,
  tags: readonly Tag[],
): Clause[] => {
  const foldedTags = tags.map(({id, name}) => ({id, name: foldText(name)}));
  const clauses = terms.map(term => ({
    needles: [term, ...statusIds.map(buildStatusNeedle)],
    tagIds: foldedTags.filter(tag => tag.name.includes(term)).map(({id}) => id),
  }));
  return authorHandles.length > 0
    ? [...clauses, {needles: authorHandles.map(buildAuthorNeedle), tagIds: []}]
    : clauses;
};

/** The unary plus stops SQLite from seeking once for each of `tagIds`. */
const buildTagCondition = (tagIds: readonly string[]): SqlFragment =>
  buildRelationCriterion(
    sql`post_tags`,
    sql`+tagId IN ${buildValueList(tagIds)}`,
  ).condition;

const buildClauseCondition = ({needles, tagIds}: Clause): SqlFragment =>
  joinWithOr([
    ...needles.map(needle => sql`instr(document, ${needle})`),
    ...(tagIds.length > 0 ? [buildTagCondition(tagIds)] : []),
  ]);

const listTrigrams = (needle: string): string[] => {
  const characters = Array.from(needle);
  const trigrams = characters
    .slice(TRIGRAM_LENGTH - 1)
    .map((_, index) =>
      characters.slice(index, index + TRIGRAM_LENGTH).join(''),
    );
  return [...new Set(trigrams)];
};

const hasTrigrams = ({needles}: Clause): boolean =>
  needles.every(needle => Array.from(needle).length >= TRIGRAM_LENGTH);

const quoteTrigram = (trigram: string): string =>
  `"${trigram.replace(/"/g, '""')}"`;

const buildMatchExpression = ({needles}: Clause): string =>
  `(${needles
    .map(needle => `(${listTrigrams(needle).map(quoteTrigram).join(' AND ')})`)
    .join(' OR ')})`;

const selectByTrigrams = (clauses: readonly Clause[]): SqlFragment =>
  sql`SELECT rowid AS postRowId FROM search_trigrams
    WHERE search_trigrams MATCH ${clauses.map(buildMatchExpression).join(' AND ')}`;

const selectByPrefix = (prefix: string): SqlFragment =>
  sql`SELECT doc AS postRowId FROM search_trigram_instances
    WHERE term >= ${prefix} AND term <= ${prefix + MAX_CHARACTER.repeat(2)}`;

const selectByClause = (clause: Clause): SqlFragment[] => [
  ...(hasTrigrams(clause)
    ? [selectByTrigrams([clause])]
    : clause.needles.map(selectByPrefix)),
  ...(clause.tagIds.length > 0
    ? [
        buildRelationCriterion(
          sql`post_tags`,
          sql`tagId IN ${buildValueList(clause.tagIds)}`,
        ).candidates,
      ]
    : []),
];

const buildCandidateSource = (selects: readonly SqlFragment[]): SqlFragment =>
  joinSql(
    [sql`SELECT postRowId FROM search_unindexed`, ...selects],
    ' UNION ALL ',
  );

export const buildTextCriteria = (
  searchText: ParsedSearchText,
  tags: readonly Tag[],
): TextCriteria => {
  const clauses = listClauses(searchText, tags);
  // One MATCH intersects these clauses. Each of the others is a source of its own.
  const plainClauses = clauses.filter(
    clause => hasTrigrams(clause) && clause.tagIds.length === 0,
  );
  const otherClauses = clauses
    .filter(clause => !plainClauses.includes(clause))
    .sort((a, b) => b.needles[0].length - a.needles[0].length);
  return {
    condition: joinWithAnd(clauses.map(buildClauseCondition)),
    candidateSources: [
      ...(plainClauses.length > 0 ? [[selectByTrigrams(plainClauses)]] : []),
      ...otherClauses.map(selectByClause),
    ].map(buildCandidateSource),
  };
};
