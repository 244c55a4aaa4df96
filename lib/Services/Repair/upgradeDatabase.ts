import {isCorruptionError} from '../../Database/Backups/sqliteErrors';
import type {Database} from '../../Database/database';
import {getSchemaVersion, migrateDatabase} from '../../Database/migrations';
import type {BackupContext} from '../Backups/backupContext';
import {TEMPORARY_DATABASE_NAME} from '../Backups/loadSnapshot';
import {
  getSnapshotDirectory,
  readLocalManifests,
  writeLocalSnapshot,
} from '../Backups/localSnapshots';
import {verifyParts} from '../Backups/manifest';
import {ignoreRefusal} from '../Backups/snapshotErrors';
import {openOrRecoverDatabase, type OpenContext} from './recoverDatabase';
import {writeMarker} from './recoveryMarkers';
import {MigrationFailure} from './startupErrors';

/** The vault cannot change between two attempts, so a retry reuses the first attempt's snapshot. */
const ensureMigrationSnapshot = async (
  context: BackupContext,
  schemaVersion: number,
): Promise<void> => {
  const [latest] = await readLocalManifests(context);
  const isReusable =
    latest?.kind === 'beforeMigration' &&
    latest.schemaVersion === schemaVersion &&
    (await verifyParts(
      context.fileSystem,
      getSnapshotDirectory(context, latest.id),
      latest,
    ).then(() => true, ignoreRefusal));
  if (!isReusable) {
    await writeLocalSnapshot(context, 'beforeMigration');
  }
};

const upgradeDatabase = async (context: BackupContext): Promise<void> => {
  const {database, migrations} = context;
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion === 0) {
    await migrateDatabase(database, migrations);
  } else if (schemaVersion < migrations.length) {
    await ensureMigrationSnapshot(context, schemaVersion);
    await migrateDatabase(database, migrations).catch(error => {
      throw new MigrationFailure(error);
    });
  }
};

/** The rollback normally leaves the snapshot's state. When the database is damaged instead, the snapshot replaces it. */
const recoverAfterFailure = async (context: OpenContext): Promise<void> => {
  await writeMarker(context.fileSystem, 'suspected-corruption');
  const database = await openOrRecoverDatabase(context);
  await database.close();
};

/** Opens the database and brings it to the current schema version, after taking a snapshot. */
export const openCurrentDatabase = async (
  context: OpenContext,
): Promise<Database> => {
  // Left behind when the app ended during a restore or a repair.
  await context.databaseDriver.remove(TEMPORARY_DATABASE_NAME);
  const database = await openOrRecoverDatabase(context);
  try {
    await upgradeDatabase({...context, database});
    return database;
  } catch (error) {
    await database.close().catch(context.logError);
    if (error instanceof MigrationFailure || isCorruptionError(error)) {
      await recoverAfterFailure(context).catch(context.logError);
    }
    throw error;
  }
};
