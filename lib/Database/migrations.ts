import type {Database, SqlExecutor} from './database';
import {SCHEMA_STATEMENTS} from './schema';
import {SEARCH_SCHEMA_STATEMENTS} from './searchSchema';

export type Migration = (transaction: SqlExecutor) => Promise<void>;

const createSchema: Migration = async transaction => {
  for (const statement of [...SCHEMA_STATEMENTS, ...SEARCH_SCHEMA_STATEMENTS]) {
    await transaction.run(statement);
  }
};

/** The migration at index N takes schema version N to N + 1. Append only. */
export const MIGRATIONS: readonly Migration[] = [createSchema];

export const getSchemaVersion = async (
  executor: SqlExecutor,
): Promise<number> => {
  const [row] = await executor.query<{user_version: number}>(
    'PRAGMA user_version',
  );
  return row.user_version;
};

export const runPendingMigrations = async (
  transaction: SqlExecutor,
  migrations: readonly Migration[],
): Promise<void> => {
  for (const migrate of migrations.slice(await getSchemaVersion(transaction))) {
    await migrate(transaction);
  }
  await transaction.run(`PRAGMA user_version = ${migrations.length}`);
};

/** Runs every pending migration in one transaction, so a failure leaves the database unchanged. */
export const migrateDatabase = async (
  database: Database,
  migrations: readonly Migration[],
): Promise<void> => {
  if ((await getSchemaVersion(database)) < migrations.length) {
    await database.runTransaction(transaction =>
      runPendingMigrations(transaction, migrations),
    );
  }
};
