import isEqual from 'fast-deep-equal';
import type {SnapshotManifest} from '../../../types/snapshot';
import {
  MEDIA_INDEX_NAMES,
  runWithoutIndexes,
} from '../../Database/Backups/indexes';
import {
  attachSnapshotDatabase,
  detachSnapshotDatabase,
  disableDurability,
  dropDerivedObjects,
  hasInvalidPosts,
  prepareTablesForLoad,
} from '../../Database/Backups/snapshotDatabase';
import {insertPartJson} from '../../Database/Backups/snapshotParts';
import {isDataError} from '../../Database/Backups/sqliteErrors';
import {selectSnapshotTables} from '../../Database/Backups/tableSchemas';
import {openDatabase, type SqlExecutor} from '../../Database/database';
import {migrateDatabase, runPendingMigrations} from '../../Database/migrations';
import type {Vault} from '../Vault/vault';
import type {BackupContext} from './backupContext';
import {
  getSnapshotBytes,
  listParts,
  readManifest,
  verifyParts,
} from './manifest';
import type {ProgressOptions} from './progress';
import {
  requireFreeSpace,
  rethrowAsUserError,
  SnapshotRefusal,
} from './snapshotErrors';

export const TEMPORARY_DATABASE_NAME = 'restore.sqlite';

/** The rows and their indexes take about this multiple of the parts' size. */
const DATABASE_SIZE_FACTOR = 2;

interface LoadOptions extends ProgressOptions {
  /** The database is only read from, so it needs no search index. */
  isTemporary?: boolean;
}

const describeTables = (
  tables: readonly {name: string; columns: string[]}[],
): string[] =>
  tables
    .map(({name, columns}) => JSON.stringify([name, [...columns].sort()]))
    .sort();

const insertParts = async (
  {fileSystem}: BackupContext,
  transaction: SqlExecutor,
  directory: string,
  manifest: SnapshotManifest,
  {onProgress}: ProgressOptions,
): Promise<void> => {
  // From here on, every table and column name of the manifest is one of the schema's.
  const schemas = await selectSnapshotTables(transaction);
  if (!isEqual(describeTables(manifest.tables), describeTables(schemas))) {
    throw new SnapshotRefusal('foreign');
  }
  await prepareTablesForLoad(
    transaction,
    schemas.map(schema => schema.name),
  );
  const parts = listParts(manifest);
  for (const table of manifest.tables) {
    for (const part of table.parts) {
      const rowCount = await fileSystem
        .readText(`${directory}/${part.name}`)
        .then(partJson => insertPartJson(transaction, table, partJson));
      if (rowCount !== part.rowCount) {
        throw new SnapshotRefusal('altered');
      }
      onProgress?.((parts.indexOf(part) + 1) / parts.length);
    }
  }
};

/**
 * Verifies the snapshot and loads it, at its own schema version, into the empty `context.database`.
 * One transaction does so: after a failure the database is still empty.
 */
export const loadSnapshot = async (
  context: BackupContext,
  directory: string,
  options: LoadOptions = {},
): Promise<SnapshotManifest> => {
  const {database, fileSystem, migrations} = context;
  const manifest = await readManifest(fileSystem, directory);
  if (manifest.schemaVersion > migrations.length) {
    throw new SnapshotRefusal('newer');
  }
  await verifyParts(fileSystem, directory, manifest);
  await requireFreeSpace(
    fileSystem,
    DATABASE_SIZE_FACTOR * getSnapshotBytes(manifest),
    'open this snapshot',
  );
  await database
    .runTransaction(async transaction => {
      await runPendingMigrations(
        transaction,
        migrations.slice(0, manifest.schemaVersion),
      );
      // A pending migration can refer to any object of its schema.
      if (options.isTemporary && manifest.schemaVersion === migrations.length) {
        await dropDerivedObjects(transaction);
      }
      await runWithoutIndexes(transaction, MEDIA_INDEX_NAMES, () =>
        insertParts(context, transaction, directory, manifest, options),
      );
    })
    .catch(error => {
      throw isDataError(error)
        ? new SnapshotRefusal('altered', {cause: error})
        : error;
    });
  return manifest;
};

const buildTemporaryDatabase = async (
  vault: Vault,
  directory: string,
  {onProgress}: ProgressOptions,
): Promise<SnapshotManifest> => {
  const database = await openDatabase(
    vault.databaseDriver,
    TEMPORARY_DATABASE_NAME,
  );
  try {
    await disableDurability(database);
    const manifest = await loadSnapshot({...vault, database}, directory, {
      onProgress,
      isTemporary: true,
    });
    await migrateDatabase(database, vault.migrations).catch(
      rethrowAsUserError(
        "Couldn't convert this snapshot from an older version of Nuthatch. Your vault is unchanged. Try again, or choose another snapshot.",
      ),
    );
    if (await hasInvalidPosts(database)) {
      throw new SnapshotRefusal('altered');
    }
    return manifest;
  } finally {
    await database.close();
  }
};

const discardTemporaryDatabase = async (vault: Vault): Promise<void> => {
  await detachSnapshotDatabase(vault.database);
  await vault.databaseDriver.remove(TEMPORARY_DATABASE_NAME);
};

/**
 * Runs `work` while the snapshot, verified and migrated, is attached to the vault's connection.
 * Call it in a backup operation.
 */
export const runWithAttachedSnapshot = async <Result>(
  vault: Vault,
  directory: string,
  options: ProgressOptions,
  work: (manifest: SnapshotManifest) => Promise<Result>,
): Promise<Result> => {
  await discardTemporaryDatabase(vault);
  try {
    const manifest = await buildTemporaryDatabase(vault, directory, options);
    await attachSnapshotDatabase(
      vault.database,
      vault.databaseDriver.getAttachPath(TEMPORARY_DATABASE_NAME),
    );
    return await work(manifest);
  } finally {
    // A failure here must not report a committed restore as failed.
    await discardTemporaryDatabase(vault).catch(vault.logError);
  }
};
