import type {ProgressListener} from '../../../types/snapshot';
import {insertExportedFiles, type FileGroup} from '../../Database/vaultExport';
import {scaleProgress} from '../Backups/progress';
import type {Vault} from '../Vault/vault';
import {resolvePath, type ExportDirectory} from './exportDirectory';
import {
  FILE_GROUPS,
  getGroupPath,
  getStem,
  isGroupFileName,
} from './fileGroups';
import {listGroup} from './groupListing';
import {
  readInventory,
  writeInventory,
  type Inventory,
  type Revision,
} from './revisions';

export interface ExportRun {
  directory: ExportDirectory;
  collectionId: string | null;
  revisionId: string;
  previousRevision: Revision | null;
}

export interface ExportedFiles extends Pick<
  Revision,
  'groupPaths' | 'mediaFileCount' | 'mediaBytes'
> {
  /** Media files that this run copied. */
  copiedCount: number;
  /** Media items that have no file in the export. */
  absentCount: number;
  /** To remove once the revision is complete. Relative to the picked directory. */
  stalePaths: string[];
}

interface GroupResult {
  inventory: Inventory;
  copiedCount: number;
  absentCount: number;
  stalePaths: string[];
}

/** A complete file of the previous revision stays, also when the phone no longer has it. */
const exportGroup = async (
  vault: Vault,
  {directory, collectionId, previousRevision}: ExportRun,
  group: FileGroup,
  onProgress: ProgressListener,
): Promise<GroupResult> => {
  const {pickedDirectory} = directory;
  const getPath = (name: string): string =>
    resolvePath(directory, `${getGroupPath(group)}/${name}`);
  const previousInventory =
    previousRevision &&
    (await readInventory(vault, directory, previousRevision, group));
  const listing = await listGroup(vault, directory, collectionId, group);
  const presentNamesByStem = new Map(
    listing.presentNames.map(name => [getStem(name), name]),
  );
  const inventory: Inventory = new Map();
  let copiedCount = 0;

  for (const [index, localName] of listing.expectedNames.entries()) {
    onProgress(index / listing.expectedNames.length);
    const presentName = presentNamesByStem.get(getStem(localName));
    const presentBytes =
      presentName && (await pickedDirectory.getFileSize(getPath(presentName)));
    if (presentBytes && presentBytes === previousInventory?.get(presentName)) {
      inventory.set(presentName, presentBytes);
    } else if (isGroupFileName(group, localName)) {
      const localPath = `${vault.directories[group.directory]}/${localName}`;
      const bytes = await vault.fileSystem.getFileSize(localPath);
      if (bytes && (bytes !== presentBytes || localName !== presentName)) {
        await pickedDirectory.copyFromLocal(localPath, getPath(localName));
        copiedCount += 1;
      }
      if (bytes) {
        inventory.set(localName, bytes);
      }
    }
  }
  return {
    inventory,
    copiedCount,
    absentCount: listing.expectedNames.length - inventory.size,
    stalePaths: listing.staleNames.map(getPath),
  };
};

/** Copies the absent and partial files, and writes the revision's inventories. It removes nothing. */
export const exportFiles = async (
  vault: Vault,
  run: ExportRun,
  onProgress: ProgressListener,
): Promise<ExportedFiles> => {
  const files: ExportedFiles = {
    groupPaths: [],
    mediaFileCount: 0,
    mediaBytes: 0,
    copiedCount: 0,
    absentCount: 0,
    stalePaths: [],
  };
  for (const [index, group] of FILE_GROUPS.entries()) {
    const {inventory, ...result} = await exportGroup(
      vault,
      run,
      group,
      scaleProgress(
        onProgress,
        index / FILE_GROUPS.length,
        (index + 1) / FILE_GROUPS.length,
      ),
    );
    files.stalePaths = files.stalePaths.concat(result.stalePaths);
    if (inventory.size > 0) {
      await writeInventory(
        vault,
        run.directory,
        run.revisionId,
        group,
        inventory,
      );
      await insertExportedFiles(vault.database, group.directory, [
        ...inventory.keys(),
      ]);
      files.groupPaths.push(getGroupPath(group));
    }
    if (group.directory === 'media') {
      files.mediaFileCount += inventory.size;
      files.copiedCount += result.copiedCount;
      files.absentCount += result.absentCount;
      inventory.forEach(bytes => (files.mediaBytes += bytes));
    }
  }
  return files;
};
