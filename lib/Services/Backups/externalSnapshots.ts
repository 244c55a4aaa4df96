import type {ExternalDirectory, FileSystem} from '../../../types/files';
import type {SnapshotManifest} from '../../../types/snapshot';
import {
  checkFileSize,
  getSnapshotBytes,
  listParts,
  MANIFEST_NAME,
  readManifest,
} from './manifest';
import type {ProgressOptions} from './progress';
import {requireFreeSpace} from './snapshotErrors';

/** A snapshot's two directories: one in the cloud or in a picked directory, and one in the app. */
interface SnapshotTransfer extends ProgressOptions {
  externalDirectory: ExternalDirectory;
  relativePath: string;
  localDirectory: string;
}

const copyFileToLocal = async (
  {externalDirectory, relativePath, localDirectory}: SnapshotTransfer,
  name: string,
): Promise<void> => {
  const path = `${relativePath}/${name}`;
  checkFileSize(await externalDirectory.getFileSize(path));
  await externalDirectory.copyToLocal(path, `${localDirectory}/${name}`);
};

/** Replaces the content of `localDirectory` with the manifest alone. */
export const copyManifestToLocal = async (
  fileSystem: FileSystem,
  transfer: SnapshotTransfer,
): Promise<SnapshotManifest> => {
  await fileSystem.remove(transfer.localDirectory);
  await fileSystem.createDirectory(transfer.localDirectory);
  await copyFileToLocal(transfer, MANIFEST_NAME);
  return readManifest(fileSystem, transfer.localDirectory);
};

/** Copies only the files that the manifest names. Loading the copy verifies it. */
export const copySnapshotToLocal = async (
  fileSystem: FileSystem,
  transfer: SnapshotTransfer,
): Promise<SnapshotManifest> => {
  const manifest = await copyManifestToLocal(fileSystem, transfer);
  const parts = listParts(manifest);
  parts.forEach(part => checkFileSize(part.bytes));
  await requireFreeSpace(
    fileSystem,
    getSnapshotBytes(manifest),
    'copy this backup',
  );
  for (const [partIndex, part] of parts.entries()) {
    await copyFileToLocal(transfer, part.name);
    transfer.onProgress?.((partIndex + 1) / parts.length);
  }
  return manifest;
};

/** The manifest goes first, so that no reader takes the remaining parts for a snapshot. */
export const removeExternalSnapshot = async (
  externalDirectory: ExternalDirectory,
  relativePath: string,
): Promise<void> => {
  await externalDirectory.remove(`${relativePath}/${MANIFEST_NAME}`);
  await externalDirectory.remove(relativePath);
};

/** Replaces the content of `relativePath`, and writes the manifest last. */
export const copySnapshotToExternal = async (
  manifest: SnapshotManifest,
  {
    externalDirectory,
    relativePath,
    localDirectory,
    onProgress,
  }: SnapshotTransfer,
): Promise<void> => {
  await removeExternalSnapshot(externalDirectory, relativePath);
  const names = [...listParts(manifest).map(part => part.name), MANIFEST_NAME];
  for (const [fileIndex, name] of names.entries()) {
    await externalDirectory.copyFromLocal(
      `${localDirectory}/${name}`,
      `${relativePath}/${name}`,
    );
    onProgress?.((fileIndex + 1) / names.length);
  }
};
