import type {
  RestoreCounts,
  RestoreMode,
  RestorePreview,
  RestoreResult,
  SnapshotManifest,
} from '../../../types/snapshot';
import {
  LIST_INDEX_NAMES,
  runWithoutIndexes,
} from '../../Database/Backups/indexes';
import {selectMaxRowId} from '../../Database/Backups/snapshotParts';
import {selectMissingMediaCount} from '../../Database/Repair/incompletePosts';
import {UserError} from '../../Helpers/userError';
import {purgeDeletedPosts} from '../Posts/purgePosts';
import {requestPostFileBackfill} from '../Repair/postFileBackfill';
import {reconcileVault} from '../Repair/reconcileVault';
import type {Vault} from '../Vault/vault';
import {applyRestorePlan, runWithRestorePlan} from './applySnapshot';
import {runBackupOperation} from './backupContext';
import {writeSafetySnapshot} from './createSnapshot';
import {requestDailySnapshot} from './dailySnapshots';
import {runWithAttachedSnapshot} from './loadSnapshot';
import {removeDownloadedSnapshots, runWithSnapshot} from './locateSnapshot';
import {getSnapshotBytes} from './manifest';
import {scaleProgress, type ProgressOptions} from './progress';
import {pruneLocalSnapshots} from './retention';
import {requireFreeSpace, rethrowAsUserError} from './snapshotErrors';

const FAILURE_MESSAGE =
  "Couldn't restore this snapshot, so your vault is unchanged. Free some space if this phone is full, then try again.";

/** The share of a restore's progress at which the snapshot is loaded, and the vault is backed up. */
const LOADED_FRACTION = 0.45;
const BACKED_UP_FRACTION = 0.6;

/** An added row is written to the write-ahead log and to the database, each with its indexes. */
const ADDED_BYTES_FACTOR = 4;

const commitRestore = (
  vault: Vault,
  manifest: SnapshotManifest,
  mode: RestoreMode,
  {onProgress}: ProgressOptions,
): Promise<RestoreResult> =>
  runWithRestorePlan(vault, manifest, mode, async (transaction, plan) => {
    const addedShare = plan.counts.addedCount / Math.max(manifest.postCount, 1);
    await requireFreeSpace(
      vault.fileSystem,
      ADDED_BYTES_FACTOR * addedShare * getSnapshotBytes(manifest),
      'restore this snapshot',
    );
    const previousMaxRowId = await selectMaxRowId(transaction);
    await runWithoutIndexes(
      transaction,
      plan.shouldRebuildIndexes ? LIST_INDEX_NAMES : [],
      async () => {
        await applyRestorePlan(vault, transaction, plan);
        onProgress?.(0.5);
        await reconcileVault(vault, transaction, {previousMaxRowId});
      },
    );
    return {
      ...plan.counts,
      missingCount: await selectMissingMediaCount(transaction),
    };
  });

const restoreAttachedSnapshot = async (
  vault: Vault,
  manifest: SnapshotManifest,
  mode: RestoreMode,
  {onProgress}: ProgressOptions,
): Promise<RestoreResult> => {
  if (manifest.scope === 'export' && mode === 'overwrite') {
    throw new UserError('An exported vault can only be merged.');
  }
  await purgeDeletedPosts(vault);
  await writeSafetySnapshot(
    vault,
    manifest.scope === 'export' ? 'beforeImport' : 'beforeRestore',
    {
      onProgress: scaleProgress(
        onProgress,
        LOADED_FRACTION,
        BACKED_UP_FRACTION,
      ),
    },
  );
  const result = await commitRestore(vault, manifest, mode, {
    onProgress: scaleProgress(onProgress, BACKED_UP_FRACTION, 1),
  });
  vault.changes.emit({postIds: 'all'});
  requestPostFileBackfill(vault);
  await requestDailySnapshot(vault);
  await pruneLocalSnapshots(vault);
  onProgress?.(1);
  return result;
};

/** Verifies the snapshot and counts what each mode would do. It changes nothing. */
export const previewRestore = (
  vault: Vault,
  snapshotId: string,
  options: ProgressOptions = {},
): Promise<RestorePreview> =>
  runBackupOperation(vault, () =>
    runWithSnapshot(vault, snapshotId, options, async manifest => {
      const countChanges = (mode: RestoreMode): Promise<RestoreCounts> =>
        runWithRestorePlan(
          vault,
          manifest,
          mode,
          async (_, plan) => plan.counts,
        );
      return {
        merge: await countChanges('merge'),
        overwrite: await countChanges('overwrite'),
      };
    }),
  ).catch(
    rethrowAsUserError(
      "Couldn't open this snapshot. Free some space if this phone is full, then try again.",
    ),
  );

/** Restores a local or cloud snapshot, all or nothing, after taking a snapshot of the vault. */
export const restoreSnapshot = (
  vault: Vault,
  snapshotId: string,
  mode: RestoreMode,
  options: ProgressOptions = {},
): Promise<RestoreResult> =>
  runBackupOperation(vault, async () => {
    const result = await runWithSnapshot(
      vault,
      snapshotId,
      {onProgress: scaleProgress(options.onProgress, 0, LOADED_FRACTION)},
      manifest => restoreAttachedSnapshot(vault, manifest, mode, options),
    );
    await removeDownloadedSnapshots(vault).catch(vault.logError);
    return result;
  }).catch(rethrowAsUserError(FAILURE_MESSAGE));

/** Merges the snapshot in a local `directory`, such as the copy of a vault export. */
export const mergeSnapshotDirectory = (
  vault: Vault,
  directory: string,
  options: ProgressOptions = {},
): Promise<RestoreResult> =>
  runBackupOperation(vault, () =>
    runWithAttachedSnapshot(
      vault,
      directory,
      {onProgress: scaleProgress(options.onProgress, 0, LOADED_FRACTION)},
      manifest => restoreAttachedSnapshot(vault, manifest, 'merge', options),
    ),
  ).catch(rethrowAsUserError(FAILURE_MESSAGE));
