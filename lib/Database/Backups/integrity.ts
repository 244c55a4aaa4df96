import type {SqlExecutor} from '../database';

/** Reads the whole database, so it is too slow for every launch. */
export const passesIntegrityCheck = async (
  executor: SqlExecutor,
): Promise<boolean> => {
  const [row] = await executor.query<{integrity_check: string}>(
    'PRAGMA main.integrity_check(1)',
  );
  return row.integrity_check === 'ok';
};

/** Makes SQLite parse the schema, which rejects when it is corrupt. */
export const hasTables = async (executor: SqlExecutor): Promise<boolean> => {
  const rows = await executor.query('SELECT 1 FROM main.sqlite_schema LIMIT 1');
  return rows.length > 0;
};
