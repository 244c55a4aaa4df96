import type {SnapshotManifest, SnapshotTable} from '../../../types/snapshot';
import {
  selectMaxRowId,
  selectPartJson,
  selectPartRanges,
  type PartRange,
} from '../../Database/Backups/snapshotParts';
import {selectSnapshotTables} from '../../Database/Backups/tableSchemas';
import {getSchemaVersion} from '../../Database/migrations';
import {getCurrentTimestamp} from '../Vault/vault';
import type {BackupContext} from './backupContext';
import {loadInstallationId} from './installation';
import {buildPartName, checkFileSize, writeManifest} from './manifest';
import type {ProgressOptions} from './progress';
import {requireFreeSpace} from './snapshotErrors';

type SnapshotIdentity = Pick<
  SnapshotManifest,
  'id' | 'kind' | 'scope' | 'collectionId' | 'sequenceNumber'
>;

const writeTables = async (
  {database, fileSystem}: BackupContext,
  directory: string,
  collectionId: string | null,
  {onProgress}: ProgressOptions,
): Promise<SnapshotTable[]> => {
  const schemas = await selectSnapshotTables(database);
  const ranges: PartRange[] = [];
  for (const schema of schemas) {
    ranges.push(...(await selectPartRanges(database, schema, collectionId)));
  }
  await requireFreeSpace(
    fileSystem,
    ranges.reduce((bytes, range) => bytes + range.estimatedBytes, 0),
    'make a snapshot of your vault',
  );

  await fileSystem.createDirectory(directory);
  const tables = schemas.map(({name, columns}): SnapshotTable => ({
    name,
    columns,
    parts: [],
  }));
  for (const [partIndex, range] of ranges.entries()) {
    const name = buildPartName(partIndex);
    const path = `${directory}/${name}`;
    await fileSystem.writeText(path, await selectPartJson(database, range));
    tables[schemas.indexOf(range.table)].parts.push({
      name,
      rowCount: range.rowCount,
      bytes: checkFileSize(await fileSystem.getFileSize(path)),
      sha256: await fileSystem.hashFile(path),
    });
    onProgress?.((partIndex + 1) / ranges.length);
  }
  return tables;
};

const countPosts = (tables: readonly SnapshotTable[]): number =>
  tables
    .filter(table => table.name === 'posts')
    .flatMap(table => table.parts)
    .reduce((rowCount, part) => rowCount + part.rowCount, 0);

/** Writes the database, as of one moment, to a new `directory`. A failure removes the directory. */
export const writeSnapshot = async (
  context: BackupContext,
  directory: string,
  identity: SnapshotIdentity,
  options: ProgressOptions = {},
): Promise<SnapshotManifest> => {
  const {database, fileSystem} = context;
  try {
    const installationId = await loadInstallationId(context);
    const manifest = await database.runWithWritesPaused(async () => {
      // Taken first, so that a save that waits for the snapshot counts as newer.
      const createdAt = getCurrentTimestamp(context);
      const tables = await writeTables(
        context,
        directory,
        identity.collectionId,
        options,
      );
      return {
        ...identity,
        createdAt,
        installationId,
        schemaVersion: await getSchemaVersion(database),
        postCount: countPosts(tables),
        maxRowId: await selectMaxRowId(database),
        tables,
      };
    });
    await writeManifest(context, directory, manifest);
    return manifest;
  } catch (error) {
    // Pruning removes a directory that this leaves behind.
    await fileSystem.remove(directory).catch(() => undefined);
    throw error;
  }
};
