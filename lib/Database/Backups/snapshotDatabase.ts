import type {Database, SqlExecutor} from '../database';
import {quoteIdentifier} from './tableSchemas';

/** The name under which the temporary database is attached to the vault's connection. */
export const SNAPSHOT_SCHEMA = 'snapshot';

/** For the temporary database, to bound the memory of a restore. */
const CACHE_SIZE_KIB = 6144;

/** For a database that is discarded after any failure. */
export const disableDurability = async (database: Database): Promise<void> => {
  await database.query('PRAGMA journal_mode = MEMORY');
  await database.query('PRAGMA synchronous = OFF');
  await database.query(`PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
};

/** Drops the triggers and the partial indexes, which a restore does not read. */
export const dropDerivedObjects = async (
  transaction: SqlExecutor,
): Promise<void> => {
  const objects = await transaction.query<{type: string; name: string}>(
    `SELECT type, name FROM sqlite_schema
     WHERE type = 'trigger' OR (type = 'index' AND sql GLOB 'CREATE INDEX*WHERE*')`,
  );
  for (const {type, name} of objects) {
    await transaction.run(`DROP ${type} ${quoteIdentifier(name)}`);
  }
};

/** Removes the rows that a migration seeded, and lets the tables load in any order. */
export const prepareTablesForLoad = async (
  transaction: SqlExecutor,
  tableNames: readonly string[],
): Promise<void> => {
  await transaction.query('PRAGMA defer_foreign_keys = ON');
  for (const tableName of tableNames) {
    await transaction.run(`DELETE FROM ${quoteIdentifier(tableName)}`);
  }
};

/** `toISOString` writes a year beyond 9999 with a sign, and one such date must not make a snapshot unusable. */
const buildTimestampCheck = (column: string): string =>
  `((${column} GLOB '????-??-??T*Z' AND unixepoch(${column}) IS NOT NULL) OR ${column} GLOB '[+-]??????-??-??T*Z')`;

const buildTextMembersCheck = (column: string, members: string[]): string =>
  `(${column} IS NULL OR (${members
    .map(member => `json_type(${column}, '$.${member}') IS 'text'`)
    .join(' AND ')}))`;

/** Checks the values that the app relies on and that no constraint of the schema covers. */
export const hasInvalidPosts = async (
  executor: SqlExecutor,
): Promise<boolean> => {
  const rows = await executor.query(
    `SELECT 1 FROM posts WHERE NOT (
       deleted = 0 AND length(id) <= 20 AND url GLOB 'https://x.com/*'
       AND ${buildTimestampCheck('savedAt')} AND ${buildTimestampCheck('updatedAt')}
       AND (postedAt IS NULL OR ${buildTimestampCheck('postedAt')})
       AND ${buildTextMembersCheck('quotedPost', ['id', 'authorHandle', 'authorName', 'text'])}
       AND ${buildTextMembersCheck('article', ['title', 'previewText'])})
     LIMIT 1`,
  );
  return rows.length > 0;
};

export const attachSnapshotDatabase = async (
  database: Database,
  attachPath: string,
): Promise<void> => {
  await database.run(`ATTACH DATABASE ? AS ${SNAPSHOT_SCHEMA}`, [attachPath]);
  await database.query(
    `PRAGMA ${SNAPSHOT_SCHEMA}.cache_size = -${CACHE_SIZE_KIB}`,
  );
};

/** Resolves when nothing is attached. */
export const detachSnapshotDatabase = async (
  database: Database,
): Promise<void> => {
  const rows = await database.query(
    'SELECT 1 FROM pragma_database_list WHERE name = ?',
    [SNAPSHOT_SCHEMA],
  );
  if (rows.length > 0) {
    await database.run(`DETACH DATABASE ${SNAPSHOT_SCHEMA}`);
  }
};
