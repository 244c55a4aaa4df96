import {Mutex} from 'async-mutex';
import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlValue,
} from '../../types/database';

export interface SqlExecutor {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Resolves with the number of changed rows. */
  run(sql: string, parameters?: readonly SqlValue[]): Promise<number>;
}

/**
 * One connection with serialized access: no caller sees or joins another's open transaction.
 * Inside `runTransaction`, use only the executor that it passes; a call on `Database` deadlocks.
 */
export interface Database extends SqlExecutor {
  runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  /** Delays every write until `work` ends, so its queries see one state. Other queries still run. */
  runWithWritesPaused<Result>(work: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** The default of 2 MB holds not even one list index of 100,000 posts. */
const CACHE_SIZE_KIB = 16000;
const SMALL_CACHE_SIZE_KIB = 6000;

const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // With NORMAL, a power loss can roll back a commit that the user was told about.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  `PRAGMA cache_size = -${CACHE_SIZE_KIB}`,
  `PRAGMA temp.cache_size = -${SMALL_CACHE_SIZE_KIB}`,
  'PRAGMA journal_size_limit = 16777216',
];

const createExecutor = (connection: DatabaseConnection): SqlExecutor => ({
  query: async <Row>(sql: string, parameters?: readonly SqlValue[]) =>
    (await connection.execute(sql, parameters)).rows as Row[],
  run: async (sql, parameters) =>
    (await connection.execute(sql, parameters)).changedRowCount,
});

const createDatabase = (connection: DatabaseConnection): Database => {
  const executor = createExecutor(connection);
  const connectionMutex = new Mutex();
  const writeMutex = new Mutex();
  const runWrite = <Result>(work: () => Promise<Result>): Promise<Result> =>
    writeMutex.runExclusive(() => connectionMutex.runExclusive(work));

  return {
    query: (sql, parameters) =>
      connectionMutex.runExclusive(() => executor.query(sql, parameters)),
    run: (sql, parameters) => runWrite(() => executor.run(sql, parameters)),
    runTransaction: work =>
      runWrite(async () => {
        try {
          await executor.run('BEGIN IMMEDIATE');
          const result = await work(executor);
          await executor.run('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK rejects when SQLite has already rolled back, as it does on a full disk.
          await executor.run('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    runWithWritesPaused: work => writeMutex.runExclusive(work),
    close: () => runWrite(() => connection.close()),
  };
};

export const openDatabase = async (
  driver: DatabaseDriver,
  name: string,
): Promise<Database> => {
  const database = createDatabase(await driver.open(name));
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await database.query(pragma);
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
};

/** Bounds the memory of work that scans the whole vault. The cache size also limits each sort. */
export const runWithSmallCache = async <Result>(
  database: Database,
  work: () => Promise<Result>,
): Promise<Result> => {
  await database.query(`PRAGMA cache_size = -${SMALL_CACHE_SIZE_KIB}`);
  try {
    return await work();
  } finally {
    await database.query(`PRAGMA cache_size = -${CACHE_SIZE_KIB}`);
  }
};
