import type {SnapshotManifest} from '../../../types/snapshot';
import type {Vault} from '../Vault/vault';
import {createCloudStore} from './cloudStore';
import {runWithAttachedSnapshot} from './loadSnapshot';
import {getSnapshotDirectory, joinSnapshotPath} from './localSnapshots';
import {readManifest, verifyParts} from './manifest';
import {scaleProgress, type ProgressOptions} from './progress';
import {ignoreRefusal, SnapshotRefusal} from './snapshotErrors';

const DOWNLOADED_FRACTION = 0.5;

/** Apart from the local snapshots: Repair must not take another phone's posts for lost ones. */
const getDownloadsDirectory = (vault: Vault): string =>
  `${vault.directories.temporary}/cloud-snapshots`;

export const removeDownloadedSnapshots = (vault: Vault): Promise<void> =>
  vault.fileSystem.remove(getDownloadsDirectory(vault));

const hasIntactSnapshot = (
  {fileSystem}: Vault,
  directory: string,
): Promise<boolean | null> =>
  readManifest(fileSystem, directory)
    .then(manifest => verifyParts(fileSystem, directory, manifest))
    .then(() => true, ignoreRefusal);

/** The copy that a preview downloaded serves the restore that follows. */
const downloadSnapshot = async (
  vault: Vault,
  snapshotId: string,
  {onProgress}: ProgressOptions,
): Promise<string> => {
  const directory = joinSnapshotPath(getDownloadsDirectory(vault), snapshotId);
  if (!(await hasIntactSnapshot(vault, directory))) {
    await removeDownloadedSnapshots(vault);
    await createCloudStore(vault).get(snapshotId, directory, onProgress);
  }
  return directory;
};

/** As `runWithAttachedSnapshot`, for the local copy of a snapshot or, when that is refused, the cloud copy. */
export const runWithSnapshot = async <Result>(
  vault: Vault,
  snapshotId: string,
  {onProgress}: ProgressOptions,
  work: (manifest: SnapshotManifest) => Promise<Result>,
): Promise<Result> => {
  const localDirectory = getSnapshotDirectory(vault, snapshotId);
  const isLocal = (await vault.fileSystem.listNames(localDirectory)).length > 0;
  const runWithCloudCopy = async (download: Promise<string>): Promise<Result> =>
    runWithAttachedSnapshot(
      vault,
      await download,
      {onProgress: scaleProgress(onProgress, DOWNLOADED_FRACTION, 1)},
      work,
    );
  const startDownload = (): Promise<string> =>
    downloadSnapshot(vault, snapshotId, {
      onProgress: scaleProgress(onProgress, 0, DOWNLOADED_FRACTION),
    });

  if (!isLocal) {
    return runWithCloudCopy(startDownload());
  }
  return runWithAttachedSnapshot(
    vault,
    localDirectory,
    {onProgress},
    work,
  ).catch(error => {
    if (!(
      error instanceof SnapshotRefusal && vault.settings.getState().cloudSync
    )) {
      throw error;
    }
    // When the cloud has no copy either, the local cause is the one to report.
    return runWithCloudCopy(startDownload().catch(() => Promise.reject(error)));
  });
};
