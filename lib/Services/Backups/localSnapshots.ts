import {v4 as createUuid, validate as isUuid} from 'uuid';
import type {
  SnapshotKind,
  SnapshotManifest,
  StoredSnapshot,
} from '../../../types/snapshot';
import type {VaultFiles} from '../Vault/vaultFiles';
import type {BackupContext} from './backupContext';
import {listParts, MANIFEST_NAME, readManifest} from './manifest';
import type {ProgressOptions} from './progress';
import {ignoreRefusal, SnapshotRefusal} from './snapshotErrors';
import {writeSnapshot} from './writeSnapshot';

/** `snapshotId` can come from a directory listing, so it is checked before it enters a path. */
export const joinSnapshotPath = (
  parentPath: string,
  snapshotId: string,
): string => {
  if (!isUuid(snapshotId)) {
    throw new SnapshotRefusal('absent');
  }
  return `${parentPath}/${snapshotId}`;
};

export const getSnapshotDirectory = (
  {directories}: VaultFiles,
  snapshotId: string,
): string => joinSnapshotPath(directories.snapshots, snapshotId);

const listSnapshotIds = async ({
  fileSystem,
  directories,
}: VaultFiles): Promise<string[]> =>
  (await fileSystem.listNames(directories.snapshots)).filter(isUuid);

export const compareLatestFirst = (
  first: SnapshotManifest,
  second: SnapshotManifest,
): number => second.sequenceNumber - first.sequenceNumber;

/** Latest first. Sequence numbers continue across the installations that share the local directory. */
export const readLocalManifests = async (
  files: VaultFiles,
): Promise<SnapshotManifest[]> => {
  const manifests: SnapshotManifest[] = [];
  for (const snapshotId of await listSnapshotIds(files)) {
    const manifest = await readManifest(
      files.fileSystem,
      getSnapshotDirectory(files, snapshotId),
    ).catch(ignoreRefusal);
    if (manifest?.id === snapshotId && manifest.scope === 'vault') {
      manifests.push(manifest);
    }
  }
  return manifests.sort(compareLatestFirst);
};

/** Latest first. It compares sizes only: the checksums are verified when a snapshot is used. */
export const listLocalSnapshots = async (
  files: VaultFiles,
): Promise<StoredSnapshot[]> => {
  const snapshots: StoredSnapshot[] = [];
  for (const manifest of await readLocalManifests(files)) {
    const directory = getSnapshotDirectory(files, manifest.id);
    const matches = await Promise.all(
      listParts(manifest).map(
        async ({name, bytes}) =>
          (await files.fileSystem.getFileSize(`${directory}/${name}`)) ===
          bytes,
      ),
    );
    snapshots.push({manifest, isComplete: matches.every(Boolean)});
  }
  return snapshots;
};

export const writeLocalSnapshot = async (
  context: BackupContext,
  kind: SnapshotKind,
  options?: ProgressOptions,
): Promise<SnapshotManifest> => {
  const [latest] = await readLocalManifests(context);
  const id = createUuid();
  return writeSnapshot(
    context,
    getSnapshotDirectory(context, id),
    {
      id,
      kind,
      scope: 'vault',
      collectionId: null,
      sequenceNumber: (latest?.sequenceNumber ?? 0) + 1,
    },
    options,
  );
};

/** The manifest goes first, so that an interrupted removal leaves no snapshot that looks damaged. */
export const removeLocalSnapshot = async (
  files: VaultFiles,
  snapshotId: string,
): Promise<void> => {
  const directory = getSnapshotDirectory(files, snapshotId);
  await files.fileSystem.remove(`${directory}/${MANIFEST_NAME}`);
  await files.fileSystem.remove(directory);
};

/** Removes the directories of interrupted writes and removals. No snapshot may be in progress. */
export const removeUnfinishedSnapshots = async (
  files: VaultFiles,
): Promise<void> => {
  for (const snapshotId of await listSnapshotIds(files)) {
    const directory = getSnapshotDirectory(files, snapshotId);
    const manifestPath = `${directory}/${MANIFEST_NAME}`;
    if ((await files.fileSystem.getFileSize(manifestPath)) === null) {
      await files.fileSystem.remove(directory);
    }
  }
};
