import type {SqlExecutor} from '../database';
import {SORT_KEYS} from '../searchSchema';
import {quoteIdentifier} from './tableSchemas';

export const LIST_INDEX_NAMES = Object.keys(SORT_KEYS);
export const MEDIA_INDEX_NAMES = ['media_items_by_post'];

/**
 * Drops the named indexes, runs `work`, and creates them again. For many new rows, one sort is faster
 * than an insert at a random key for each row. After a failure, the rollback restores the indexes.
 */
export const runWithoutIndexes = async (
  transaction: SqlExecutor,
  indexNames: readonly string[],
  work: () => Promise<void>,
): Promise<void> => {
  const indexes = await transaction.query<{name: string; sql: string}>(
    'SELECT name, sql FROM main.sqlite_schema WHERE name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(indexNames)],
  );
  for (const {name} of indexes) {
    await transaction.run(`DROP INDEX main.${quoteIdentifier(name)}`);
  }
  await work();
  for (const {sql} of indexes) {
    await transaction.run(sql);
  }
};
