import type {SqlValue} from '../../../types/database';
import type {SqlExecutor} from '../database';
import {
  buildColumnList,
  quoteIdentifier,
  type TableSchema,
} from './tableSchemas';

const TARGET_PART_BYTES = 1024 * 1024;

/** The quotes and the comma, or `null`, around a value. */
const VALUE_OVERHEAD_BYTES = 4;

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** Consecutive rows of a table that make up one part. */
export interface PartRange {
  table: TableSchema;
  filter: Condition;
  firstKey: SqlValue[];
  rowCount: number;
  estimatedBytes: number;
}

const DELETED_POST_IDS = 'SELECT id FROM posts WHERE deletionId IS NOT NULL';

const COLLECTION_POST_IDS = `
  SELECT postId FROM collection_posts WHERE collectionId = ? AND postId NOT IN (${DELETED_POST_IDS})`;

/** The columns of `table` that hold an id of `parentTable`. The `+` keeps the scan in key order. */
const listIdColumns = (table: TableSchema, parentTable: string): string[] =>
  (table.name === parentTable
    ? ['id']
    : table.foreignKeys
        .filter(foreignKey => foreignKey.parentTable === parentTable)
        .map(foreignKey => foreignKey.column)
  ).map(column => `+${quoteIdentifier(column)}`);

const buildVaultFilter = (table: TableSchema): Condition => ({
  sql:
    listIdColumns(table, 'posts')
      .map(column => `${column} NOT IN (${DELETED_POST_IDS})`)
      .join(' AND ') || 'TRUE',
  parameters: [],
});

/** A table with no relation to the collection contributes no row. */
const buildCollectionFilter = (
  table: TableSchema,
  collectionId: string,
): Condition => {
  const conditions = [
    ...listIdColumns(table, 'posts').map(
      column => `${column} IN (${COLLECTION_POST_IDS})`,
    ),
    ...listIdColumns(table, 'collections').map(column => `${column} = ?`),
    ...listIdColumns(table, 'tags').map(
      column =>
        `${column} IN (SELECT tagId FROM post_tags WHERE postId IN (${COLLECTION_POST_IDS}))`,
    ),
  ];
  return {
    sql: conditions.join(' AND ') || 'FALSE',
    parameters: conditions.map(() => collectionId),
  };
};

/** Splits a table by the size of its rows, so that long posts make no large part. */
export const selectPartRanges = async (
  executor: SqlExecutor,
  table: TableSchema,
  collectionId: string | null,
): Promise<PartRange[]> => {
  const filter =
    collectionId === null
      ? buildVaultFilter(table)
      : buildCollectionFilter(table, collectionId);
  const keyList = buildColumnList(table.keyColumns);
  const rowBytes = table.columns
    .map(column => `ifnull(octet_length(${quoteIdentifier(column)}), 0)`)
    .concat(String(table.columns.length * VALUE_OVERHEAD_BYTES))
    .join(' + ');
  // Beside min(), SQLite takes the bare key columns from the row that holds the minimum.
  const rows = await executor.query<{
    firstKeyJson: string;
    rowCount: number;
    estimatedBytes: number;
  }>(
    `SELECT json_array(${keyList}) AS firstKeyJson, min(endOffset),
       count(*) AS rowCount, sum(rowBytes) AS estimatedBytes
     FROM (
       SELECT *, sum(rowBytes) OVER (ORDER BY ${keyList} ROWS UNBOUNDED PRECEDING) AS endOffset
       FROM (SELECT ${keyList}, ${rowBytes} AS rowBytes FROM main.${quoteIdentifier(table.name)} WHERE ${filter.sql}))
     GROUP BY endOffset / ${TARGET_PART_BYTES} ORDER BY 2`,
    filter.parameters,
  );
  return rows.map(({firstKeyJson, rowCount, estimatedBytes}) => ({
    table,
    filter,
    firstKey: JSON.parse(firstKeyJson),
    rowCount,
    estimatedBytes,
  }));
};

export const selectPartJson = async (
  executor: SqlExecutor,
  {table, filter, firstKey, rowCount}: PartRange,
): Promise<string> => {
  const keyList = buildColumnList(table.keyColumns);
  const columnList = buildColumnList(table.columns);
  const [row] = await executor.query<{partJson: string}>(
    `SELECT json_group_array(json_array(${columnList})) AS partJson FROM (
       SELECT ${columnList} FROM main.${quoteIdentifier(table.name)}
       WHERE (${keyList}) >= (${firstKey.map(() => '?').join(', ')}) AND ${filter.sql}
       ORDER BY ${keyList} LIMIT ?)`,
    [...firstKey, ...filter.parameters, rowCount],
  );
  return row.partJson;
};

/**
 * Resolves with the number of inserted rows. A row of another length is not inserted. Without
 * MATERIALIZED, SQLite would render and parse a row again for each of its columns.
 */
export const insertPartJson = (
  transaction: SqlExecutor,
  {name, columns}: Pick<TableSchema, 'name' | 'columns'>,
  partJson: string,
): Promise<number> =>
  transaction.run(
    `INSERT INTO main.${quoteIdentifier(name)} (${buildColumnList(columns)})
     WITH part AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     SELECT ${columns.map((_, index) => `fields ->> '$[${index}]'`).join(', ')}
     FROM part WHERE json_array_length(fields) = ${columns.length}`,
    [partJson],
  );

export const selectMaxRowId = async (
  executor: SqlExecutor,
): Promise<number> => {
  const [row] = await executor.query<{maxRowId: number}>(
    'SELECT ifnull(max(rowId), 0) AS maxRowId FROM main.posts',
  );
  return row.maxRowId;
};

/** True when the vault holds no post, tag or collection. */
export const isVaultEmpty = async (executor: SqlExecutor): Promise<boolean> => {
  const rows = await executor.query(
    `SELECT 1 FROM main.posts WHERE deleted = 0
     UNION ALL SELECT 1 FROM main.tags UNION ALL SELECT 1 FROM main.collections LIMIT 1`,
  );
  return rows.length === 0;
};
