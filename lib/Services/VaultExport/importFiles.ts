import type {ProgressListener} from '../../../types/snapshot';
import type {FileDirectory, FileGroup} from '../../Database/vaultExport';
import {SnapshotRefusal} from '../Backups/snapshotErrors';
import type {Vault} from '../Vault/vault';
import {resolvePath} from './exportDirectory';
import {FILE_GROUPS, getGroupPath} from './fileGroups';
import type {FoundExport} from './findExports';
import {readInventory} from './revisions';

export interface ImportedFile {
  group: FileGroup;
  name: string;
  bytes: number;
}

const getVaultPath = (vault: Vault, {group, name}: ImportedFile): string =>
  `${vault.directories[group.directory]}/${name}`;

const getStagedPath = (
  stagingDirectory: string,
  {group, name}: ImportedFile,
): string => `${stagingDirectory}/${group.directory}-${name}`;

export const countFiles = (
  files: readonly ImportedFile[],
  directory: FileDirectory,
): number => files.filter(file => file.group.directory === directory).length;

/** The export's files that the vault lacks. A file of the vault is never replaced. */
export const listLackingFiles = async (
  vault: Vault,
  {directory, revision}: FoundExport,
  onProgress: ProgressListener,
): Promise<ImportedFile[]> => {
  const files: ImportedFile[] = [];
  for (const [index, group] of FILE_GROUPS.entries()) {
    onProgress(index / FILE_GROUPS.length);
    const inventory = await readInventory(vault, directory, revision, group);
    if (!inventory) {
      throw new SnapshotRefusal('incomplete');
    }
    for (const [name, bytes] of inventory) {
      const file = {group, name, bytes};
      if (!(await vault.fileSystem.getFileSize(getVaultPath(vault, file)))) {
        files.push(file);
      }
    }
  }
  return files;
};

export const sumBytes = (files: readonly ImportedFile[]): number =>
  files.reduce((sum, file) => sum + file.bytes, 0);

/** Copies `files` to `stagingDirectory`, and resolves with those that have the size of the inventory. */
export const stageFiles = async (
  {fileSystem}: Vault,
  {directory}: FoundExport,
  files: readonly ImportedFile[],
  stagingDirectory: string,
  onProgress: ProgressListener,
): Promise<ImportedFile[]> => {
  const {pickedDirectory} = directory;
  const totalBytes = sumBytes(files);
  const stagedFiles: ImportedFile[] = [];
  let doneBytes = 0;
  for (const file of files) {
    onProgress(doneBytes / totalBytes);
    const path = resolvePath(
      directory,
      `${getGroupPath(file.group)}/${file.name}`,
    );
    const stagedPath = getStagedPath(stagingDirectory, file);
    if ((await pickedDirectory.getFileSize(path)) === file.bytes) {
      await pickedDirectory.copyToLocal(path, stagedPath);
      if ((await fileSystem.getFileSize(stagedPath)) === file.bytes) {
        stagedFiles.push(file);
      }
    }
    doneBytes += file.bytes;
  }
  return stagedFiles;
};

/** Moves the staged files into the vault and runs `connectFiles`. A failure takes them out again. */
export const runWithInstalledFiles = async <Result>(
  vault: Vault,
  stagedFiles: readonly ImportedFile[],
  stagingDirectory: string,
  connectFiles: () => Promise<Result>,
): Promise<Result> => {
  const {fileSystem} = vault;
  const installedFiles: ImportedFile[] = [];
  try {
    for (const file of stagedFiles) {
      const path = getVaultPath(vault, file);
      // A download can have stored the file since it was listed.
      const existingBytes = await fileSystem.getFileSize(path);
      if (existingBytes === 0) {
        await fileSystem.remove(path);
      }
      if (!existingBytes) {
        await fileSystem.moveFile(getStagedPath(stagingDirectory, file), path);
        installedFiles.push(file);
      }
    }
    return await connectFiles();
  } catch (error) {
    for (const file of installedFiles) {
      await fileSystem.remove(getVaultPath(vault, file));
    }
    throw error;
  }
};
