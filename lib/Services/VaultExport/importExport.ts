import type {RestoreCounts} from '../../../types/snapshot';
import {UserError} from '../../Helpers/userError';
import {copySnapshotToLocal} from '../Backups/externalSnapshots';
import {getSnapshotBytes, verifyParts} from '../Backups/manifest';
import {mergeSnapshotDirectory} from '../Backups/restoreSnapshot';
import {requireFreeSpace, SnapshotRefusal} from '../Backups/snapshotErrors';
import {purgeDeletedPosts} from '../Posts/purgePosts';
import type {Vault} from '../Vault/vault';
import {runWithTemporaryPath} from '../Vault/vaultFiles';
import {NEWER_VERSION_MESSAGE, type FoundExport} from './findExports';
import {
  countFiles,
  listLackingFiles,
  runWithInstalledFiles,
  stageFiles,
  sumBytes,
} from './importFiles';
import {getSnapshotPath} from './revisions';
import {createStepListener, type TransferControl} from './transferProgress';

/** The temporary database and the added rows take about this multiple of the snapshot's size. */
const MERGE_SIZE_FACTOR = 6;

export interface ExportImportResult extends Pick<
  RestoreCounts,
  'addedCount' | 'changedCount'
> {
  /** Media files, as is `skippedCount`. */
  copiedCount: number;
  /** Absent from the export's directory, or incomplete there. */
  skippedCount: number;
}

const describeRefusal = ({reason}: SnapshotRefusal): string =>
  reason === 'newer'
    ? NEWER_VERSION_MESSAGE
    : 'This export is incomplete or was changed: files in its data folder are missing or damaged. If it is still being copied or synced, wait and try again. Your vault is unchanged.';

const stageAndMerge = async (
  vault: Vault,
  foundExport: FoundExport,
  stagingDirectory: string,
  control: TransferControl,
): Promise<ExportImportResult> => {
  const {directory, revision} = foundExport;
  const localDirectory = `${stagingDirectory}/snapshot`;
  const manifest = await copySnapshotToLocal(vault.fileSystem, {
    externalDirectory: directory.pickedDirectory,
    relativePath: getSnapshotPath(directory, revision.id),
    localDirectory,
    onProgress: createStepListener(control, 'snapshot', [0, 0.05]),
  });
  // The merge checks both again, but only after the media was copied.
  if (manifest.schemaVersion > vault.migrations.length) {
    throw new SnapshotRefusal('newer');
  }
  await verifyParts(vault.fileSystem, localDirectory, manifest);

  // The merge would purge these posts' files after they were counted as present.
  await purgeDeletedPosts(vault);
  const files = await listLackingFiles(
    vault,
    foundExport,
    createStepListener(control, 'snapshot', [0.05, 0.1]),
  );
  await requireFreeSpace(
    vault.fileSystem,
    sumBytes(files) + MERGE_SIZE_FACTOR * getSnapshotBytes(manifest),
    'import this export',
  );
  const onFileProgress = createStepListener(control, 'files', [0.1, 0.8]);
  const stagedFiles = await stageFiles(
    vault,
    foundExport,
    files,
    stagingDirectory,
    onFileProgress,
  );
  onFileProgress(1);

  const onProgress = createStepListener(control, 'merge', [0.8, 1]);
  onProgress(0);
  const {addedCount, changedCount} = await runWithInstalledFiles(
    vault,
    stagedFiles,
    stagingDirectory,
    () => mergeSnapshotDirectory(vault, localDirectory, {onProgress}),
  );
  const copiedCount = countFiles(stagedFiles, 'media');
  const skippedCount = countFiles(files, 'media') - copiedCount;
  return {addedCount, changedCount, copiedCount, skippedCount};
};

/** Merges an export into the vault. After a failure or a cancellation the vault is unchanged. */
export const importExport = (
  vault: Vault,
  foundExport: FoundExport,
  control: TransferControl = {},
): Promise<ExportImportResult> =>
  runWithTemporaryPath(vault, stagingDirectory =>
    stageAndMerge(vault, foundExport, stagingDirectory, control),
  ).catch(error => {
    throw error instanceof SnapshotRefusal
      ? new UserError(describeRefusal(error), {cause: error})
      : error;
  });
