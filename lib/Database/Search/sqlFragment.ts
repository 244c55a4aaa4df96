import type {SqlValue} from '../../../types/database';
import type {SqlExecutor} from '../database';

/** SQL text with the values of its `?` placeholders, in order. */
export interface SqlFragment {
  sql: string;
  parameters: readonly SqlValue[];
}

/** For SQL that the code defines, such as a column name. Never for user text. */
export const createRawSql = (text: string): SqlFragment => ({
  sql: text,
  parameters: [],
});

export const joinSql = (
  fragments: readonly SqlFragment[],
  separator: string,
): SqlFragment => ({
  sql: fragments.map(fragment => fragment.sql).join(separator),
  parameters: fragments.flatMap(fragment => fragment.parameters),
});

const toFragment = (value: SqlValue | SqlFragment): SqlFragment =>
  typeof value === 'object' && value !== null
    ? value
    : {sql: '?', parameters: [value]};

/** A template tag that inlines fragments and binds every other value as a parameter. */
export const sql = (
  texts: TemplateStringsArray,
  ...values: (SqlValue | SqlFragment)[]
): SqlFragment =>
  joinSql(
    texts.flatMap((text, index) =>
      index === 0
        ? [createRawSql(text)]
        : [toFragment(values[index - 1]), createRawSql(text)],
    ),
    '',
  );

/** The parenthesized right side of IN. */
export const buildValueList = (values: readonly SqlValue[]): SqlFragment =>
  sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;

export const joinWithAnd = (conditions: readonly SqlFragment[]): SqlFragment =>
  conditions.length > 0 ? joinSql(conditions, ' AND ') : sql`TRUE`;

export const joinWithOr = (conditions: readonly SqlFragment[]): SqlFragment =>
  sql`(${joinSql(conditions, ' OR ')})`;

export const queryFragment = <Row>(
  executor: SqlExecutor,
  statement: SqlFragment,
): Promise<Row[]> => executor.query<Row>(statement.sql, statement.parameters);
