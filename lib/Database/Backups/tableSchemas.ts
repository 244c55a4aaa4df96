import type {SqlExecutor} from '../database';

export interface TableSchema {
  name: string;
  columns: string[];
  /** The columns in whose order SQLite stores the rows. */
  keyColumns: string[];
  foreignKeys: {column: string; parentTable: string}[];
}

/** These describe the queues and the files of one phone. */
const DEVICE_TABLES = [
  'fetch_jobs',
  'download_jobs',
  'import_posts',
  'media_removals',
  'tombstones',
];

export const quoteIdentifier = (name: string): string =>
  `"${name.replace(/"/g, '""')}"`;

export const buildColumnList = (columns: readonly string[]): string =>
  columns.map(quoteIdentifier).join(', ');

const selectColumns = (
  executor: SqlExecutor,
  tableName: string,
): Promise<{name: string; pk: number}[]> =>
  executor.query(
    `SELECT name, pk FROM pragma_table_info(?, 'main') ORDER BY cid`,
    [tableName],
  );

export const selectColumnNames = async (
  executor: SqlExecutor,
  tableName: string,
): Promise<string[]> =>
  (await selectColumns(executor, tableName)).map(column => column.name);

/** The tables that a snapshot holds, read from the database so that any schema version works. */
export const selectSnapshotTables = async (
  executor: SqlExecutor,
): Promise<TableSchema[]> => {
  const tables = await executor.query<{name: string; isWithoutRowId: number}>(
    `SELECT list.name, wr AS isWithoutRowId
     FROM main.sqlite_schema AS entry JOIN pragma_table_list AS list ON list.name = entry.name
     WHERE schema = 'main' AND list.type = 'table' AND entry.type = 'table'
       AND list.name NOT GLOB 'sqlite_*' AND list.name NOT GLOB 'search_*'
       AND list.name NOT IN (SELECT value FROM json_each(?))
     ORDER BY entry.rowid`,
    [JSON.stringify(DEVICE_TABLES)],
  );
  const schemas: TableSchema[] = [];
  for (const {name, isWithoutRowId} of tables) {
    const columns = await selectColumns(executor, name);
    const primaryKey = columns
      .filter(column => column.pk > 0)
      .sort((first, second) => first.pk - second.pk);
    schemas.push({
      name,
      columns: columns.map(column => column.name),
      keyColumns: isWithoutRowId
        ? primaryKey.map(column => column.name)
        : ['rowid'],
      foreignKeys: await executor.query(
        `SELECT "from" AS "column", "table" AS parentTable FROM pragma_foreign_key_list(?, 'main')`,
        [name],
      ),
    });
  }
  return schemas;
};
