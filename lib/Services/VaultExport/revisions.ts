import {validate as isUuid} from 'uuid';
import {z} from 'zod';
import type {FileGroup} from '../../Database/vaultExport';
import type {VaultFiles} from '../Vault/vaultFiles';
import {
  readExportJson,
  resolvePath,
  writeExportText,
  type ExportDirectory,
} from './exportDirectory';
import {getGroupPath, isGroupFileName} from './fileGroups';

// Each run writes a revision, `data/{id}/`: a snapshot, the inventories, and last the record that
// completes it. Until then the previous revision and all its files stay as they are.

const DATA_PATH = 'data';

const countSchema = z.int().nonnegative();

const recordSchema = z.object({
  sequenceNumber: countSchema,
  createdAt: z.iso.datetime(),
  postCount: countSchema,
  mediaFileCount: countSchema,
  mediaBytes: countSchema,
  /** The file groups that have an inventory. */
  groupPaths: z.array(z.string()),
});

export type Revision = z.infer<typeof recordSchema> & {id: string};

/** The sizes of a group's complete files by name. A file of another size is a partial copy. */
export type Inventory = Map<string, number>;

const inventorySchema = z.record(z.string(), z.int().positive());

const getRecordPath = (revisionId: string): string =>
  `${DATA_PATH}/${revisionId}/revision.json`;

const getInventoryPath = (revisionId: string, group: FileGroup): string =>
  `${DATA_PATH}/${revisionId}/${group.directory}-${group.shard}.json`;

export const getSnapshotPath = (
  directory: ExportDirectory,
  revisionId: string,
): string => resolvePath(directory, `${DATA_PATH}/${revisionId}/snapshot`);

const listRevisionIds = async (directory: ExportDirectory): Promise<string[]> =>
  (
    await directory.pickedDirectory.listNames(resolvePath(directory, DATA_PATH))
  ).filter(isUuid);

/** Null when no run has completed. */
export const readLatestRevision = async (
  files: VaultFiles,
  directory: ExportDirectory,
): Promise<Revision | null> => {
  let latest: Revision | null = null;
  for (const id of await listRevisionIds(directory)) {
    const path = getRecordPath(id);
    const record = await readExportJson(files, directory, path, recordSchema);
    if (record && (!latest || record.sequenceNumber > latest.sequenceNumber)) {
      latest = {...record, id};
    }
  }
  return latest;
};

export const completeRevision = (
  files: VaultFiles,
  directory: ExportDirectory,
  {id, ...record}: Revision,
): Promise<void> =>
  writeExportText(files, directory, getRecordPath(id), JSON.stringify(record));

export const removeOtherRevisions = async (
  directory: ExportDirectory,
  keptId: string,
): Promise<void> => {
  const ids = await listRevisionIds(directory);
  for (const id of ids.filter(other => other !== keptId)) {
    for (const path of [getRecordPath(id), `${DATA_PATH}/${id}`]) {
      await directory.pickedDirectory.remove(resolvePath(directory, path));
    }
  }
};

export const writeInventory = (
  files: VaultFiles,
  directory: ExportDirectory,
  revisionId: string,
  group: FileGroup,
  inventory: Inventory,
): Promise<void> =>
  writeExportText(
    files,
    directory,
    getInventoryPath(revisionId, group),
    JSON.stringify(Object.fromEntries(inventory)),
  );

/** Null when it is absent or damaged. A name that the app would not give a file is omitted. */
export const readInventory = async (
  files: VaultFiles,
  directory: ExportDirectory,
  revision: Revision,
  group: FileGroup,
): Promise<Inventory | null> => {
  if (!revision.groupPaths.includes(getGroupPath(group))) {
    return new Map();
  }
  const path = getInventoryPath(revision.id, group);
  const sizes = await readExportJson(files, directory, path, inventorySchema);
  return (
    sizes &&
    new Map(
      Object.entries(sizes).filter(([name]) => isGroupFileName(group, name)),
    )
  );
};
