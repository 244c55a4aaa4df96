import {v4 as createUuid} from 'uuid';
import {
  hasTables,
  passesIntegrityCheck,
} from '../../Database/Backups/integrity';
import {
  isCorruptionError,
  isUnreadableTableError,
} from '../../Database/Backups/sqliteErrors';
import {openDatabase, type Database} from '../../Database/database';
import {getSchemaVersion} from '../../Database/migrations';
import type {BackupContext} from '../Backups/backupContext';
import {renewInstallationId} from '../Backups/installation';
import {loadSnapshot} from '../Backups/loadSnapshot';
import {
  getSnapshotDirectory,
  readLocalManifests,
  writeLocalSnapshot,
} from '../Backups/localSnapshots';
import {ignoreRefusal} from '../Backups/snapshotErrors';
import type {Vault} from '../Vault/vault';
import {hasMarker, removeMarker, writeMarker} from './recoveryMarkers';
import {NewerDatabaseError} from './startupErrors';

export type OpenContext = Omit<BackupContext, 'database'> &
  Pick<Vault, 'databaseDriver' | 'logError'> & {databaseName: string};

/** For `catch`: maps corruption to null. Any other error may be transient, and is rethrown. */
const ignoreCorruption = (error: unknown): null => {
  if (isCorruptionError(error)) {
    return null;
  }
  throw error;
};

/** When only an index is damaged the tables are still readable, and the rebuild then loses no edit. */
const salvageTables = async (context: BackupContext): Promise<void> => {
  await writeLocalSnapshot(context, 'beforeRebuild').catch(error =>
    isUnreadableTableError(error) ? null : ignoreRefusal(error),
  );
};

const checkDatabase = async (context: BackupContext): Promise<boolean> => {
  const {database, fileSystem, migrations} = context;
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError();
  }
  const isVersioned = schemaVersion > 0;
  if ((await hasTables(database)) !== isVersioned) {
    return false;
  }
  if (!(await hasMarker(fileSystem, 'suspected-corruption'))) {
    return true;
  }
  if (await passesIntegrityCheck(database).catch(ignoreCorruption)) {
    await removeMarker(fileSystem, 'suspected-corruption');
    return true;
  }
  await salvageTables(context);
  return false;
};

/** Null when the database is corrupt. It is then closed. */
const openIntactDatabase = async (
  context: OpenContext,
): Promise<Database | null> => {
  const database = await openDatabase(
    context.databaseDriver,
    context.databaseName,
  ).catch(ignoreCorruption);
  let isIntact: boolean | null = null;
  try {
    isIntact =
      database &&
      (await checkDatabase({...context, database}).catch(ignoreCorruption));
    return isIntact ? database : null;
  } finally {
    if (!isIntact) {
      await database?.close();
    }
  }
};

const replaceCorruptDatabase = async ({
  databaseDriver,
  databaseName,
  fileSystem,
}: OpenContext): Promise<Database> => {
  await writeMarker(fileSystem, 'pending-rebuild');
  await databaseDriver.rename(databaseName, `corrupt-${createUuid()}.sqlite`);
  return openDatabase(databaseDriver, databaseName);
};

const hasVaultFiles = async ({
  fileSystem,
  directories,
}: BackupContext): Promise<boolean> => {
  const listings = await Promise.all(
    [directories.snapshots, directories.posts, directories.media].map(
      directory => fileSystem.listNames(directory),
    ),
  );
  return listings.some(names => names.length > 0);
};

/** An empty database beside vault files was lost or set aside. It starts from the latest valid snapshot. */
const initializeEmptyDatabase = async (
  context: BackupContext,
): Promise<void> => {
  await renewInstallationId(context);
  await removeMarker(context.fileSystem, 'suspected-corruption');
  if (await hasVaultFiles(context)) {
    await writeMarker(context.fileSystem, 'pending-rebuild');
    for (const {id} of await readLocalManifests(context)) {
      const directory = getSnapshotDirectory(context, id);
      if (await loadSnapshot(context, directory).catch(ignoreRefusal)) {
        return;
      }
    }
  }
};

/**
 * Opens the database at the schema version that it has, and refuses a newer one. A corrupt one is
 * renamed, never removed, and replaced from a snapshot; `finishRebuild` then adds the later posts.
 */
export const openOrRecoverDatabase = async (
  context: OpenContext,
): Promise<Database> => {
  const database =
    (await openIntactDatabase(context)) ??
    (await replaceCorruptDatabase(context));
  try {
    if ((await getSchemaVersion(database)) === 0) {
      await initializeEmptyDatabase({...context, database});
    }
    return database;
  } catch (error) {
    await database.close().catch(context.logError);
    throw error;
  }
};
