import type {RepairSummary} from '../../../types/snapshot';
import {createPlannedPostSet} from '../../Database/Backups/restorePlan';
import {selectMaxRowId} from '../../Database/Backups/snapshotParts';
import {runWithSmallCache} from '../../Database/database';
import {storeContentRecords} from '../../Database/postContent';
import {createPostSet} from '../../Database/postSet';
import {refreshPostStates} from '../../Database/postStates';
import {selectMissingMediaCount} from '../../Database/Repair/incompletePosts';
import {
  createCandidateTable,
  dropCandidateTable,
  hasLostPosts,
  insertCandidates,
  insertLostPosts,
  insertSnapshotCandidates,
  selectFileCandidates,
  type Candidate,
  type LostPostRow,
} from '../../Database/Repair/lostPosts';
import {splitIntoBatches} from '../../Helpers/batches';
import {buildStatusUrl, isStatusId} from '../../Helpers/statusLinks';
import {applyRestorePlan, runWithRestorePlan} from '../Backups/applySnapshot';
import {runBackupOperation} from '../Backups/backupContext';
import {runWithAttachedSnapshot} from '../Backups/loadSnapshot';
import {
  getSnapshotDirectory,
  readLocalManifests,
} from '../Backups/localSnapshots';
import {scaleProgress, type ProgressOptions} from '../Backups/progress';
import {ignoreRefusal, rethrowAsUserError} from '../Backups/snapshotErrors';
import {purgeDeletedPosts} from '../Posts/purgePosts';
import {getCurrentTimestamp, type Vault} from '../Vault/vault';
import {parseMediaFileNames} from './mediaFileNames';
import {requestPostFileBackfill} from './postFileBackfill';
import {readPostFile} from './readPostFile';
import {reconcileVault} from './reconcileVault';
import {
  FILE_BATCH_SIZE,
  NAME_BATCH_SIZE,
  readMediaFileSizes,
} from './reconnectFiles';

/** Records the posts that have media files, and resolves with the names of the empty files. */
const scanMediaFiles = async (
  vault: Vault,
  {onProgress}: ProgressOptions,
): Promise<Set<string>> => {
  const emptyFileNames = new Set<string>();
  const names = await vault.fileSystem.listNames(vault.directories.media);
  const batches = splitIntoBatches(names, FILE_BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    const sizes = await readMediaFileSizes(vault, parseMediaFileNames(batch));
    sizes
      .filter(({bytes}) => bytes === 0)
      .forEach(({file}) => emptyFileNames.add(file.name));
    await insertCandidates(
      vault.database,
      sizes.filter(({bytes}) => bytes > 0).map(({file}) => file.postId),
      'mediaFile',
    );
    onProgress?.((batchIndex + 1) / batches.length);
  }
  return emptyFileNames;
};

const scanPostFiles = async (vault: Vault): Promise<void> => {
  const names = await vault.fileSystem.listNames(vault.directories.posts);
  for (const batch of splitIntoBatches(names, NAME_BATCH_SIZE)) {
    const postIds = batch
      .filter(name => name.endsWith('.json'))
      .map(name => name.slice(0, -'.json'.length))
      .filter(isStatusId);
    await insertCandidates(vault.database, postIds, 'postFile');
  }
};

/** The latest valid snapshot also names lost posts. Older ones are read only while posts are lost. */
const restoreFromSnapshots = async (
  vault: Vault,
  {onProgress}: ProgressOptions,
): Promise<number> => {
  let restoredCount = 0;
  let isLatest = true;
  const manifests = await readLocalManifests(vault);
  for (const [index, {id}] of manifests.entries()) {
    if (!isLatest && !(await hasLostPosts(vault.database))) {
      break;
    }
    await runWithAttachedSnapshot(
      vault,
      getSnapshotDirectory(vault, id),
      // The number of snapshots to read is unknown, so each takes half of what remains.
      {
        onProgress: scaleProgress(
          onProgress,
          1 - 2 ** -index,
          1 - 2 ** -(index + 1),
        ),
      },
      async manifest => {
        if (isLatest) {
          await insertSnapshotCandidates(vault.database);
          isLatest = false;
        }
        restoredCount += await runWithRestorePlan(
          vault,
          manifest,
          'repair',
          async (transaction, plan) => {
            await applyRestorePlan(vault, transaction, plan);
            await refreshPostStates(transaction, createPlannedPostSet(['add']));
            return plan.counts.addedCount;
          },
        );
      },
    ).catch(ignoreRefusal);
  }
  return restoredCount;
};

/** With no valid post file, only the id in a media file's name is known: the post is degraded until a fetch. */
const restoreBatchFromFiles = async (
  vault: Vault,
  candidates: readonly Candidate[],
): Promise<number> => {
  const contents = await Promise.all(
    candidates.map(({postId}) => readPostFile(vault, postId)),
  );
  const rows = candidates.map(({postId, hasMediaFile}, index): LostPostRow => ({
    id: postId,
    url: contents[index]?.url ?? buildStatusUrl(postId),
    savedAt: contents[index]?.savedAt ?? getCurrentTimestamp(vault),
    fetchOutcome: 'network',
    isArchiveRequested: hasMediaFile === 1,
  }));
  return vault.database.runTransaction(async transaction => {
    const restoredCount = await insertLostPosts(transaction, rows);
    await storeContentRecords(
      transaction,
      contents.filter(content => content !== null),
    );
    await refreshPostStates(
      transaction,
      createPostSet(rows.map(row => row.id)),
    );
    return restoredCount;
  });
};

const restoreFromFiles = async (vault: Vault): Promise<number> => {
  let restoredCount = 0;
  let candidates: Candidate[] = [];
  do {
    candidates = await selectFileCandidates(
      vault.database,
      candidates[candidates.length - 1]?.postId ?? '',
      FILE_BATCH_SIZE,
    );
    restoredCount += await restoreBatchFromFiles(vault, candidates);
  } while (candidates.length === FILE_BATCH_SIZE);
  return restoredCount;
};

const runRepair = async (
  vault: Vault,
  {onProgress}: ProgressOptions,
): Promise<RepairSummary> => {
  await purgeDeletedPosts(vault);
  const previousMaxRowId = await selectMaxRowId(vault.database);
  await createCandidateTable(vault.database);
  const emptyFileNames = await scanMediaFiles(vault, {
    onProgress: scaleProgress(onProgress, 0, 0.3),
  });
  await scanPostFiles(vault);
  const snapshotPostCount = await restoreFromSnapshots(vault, {
    onProgress: scaleProgress(onProgress, 0.3, 0.8),
  });
  const filePostCount = await restoreFromFiles(vault);
  await dropCandidateTable(vault.database);
  onProgress?.(0.85);
  return vault.database.runTransaction(async transaction => ({
    restoredCount: snapshotPostCount + filePostCount,
    reconnectedCount: await reconcileVault(vault, transaction, {
      previousMaxRowId,
      emptyFileNames,
    }),
    missingCount: await selectMissingMediaCount(transaction),
  }));
};

/** Restores lost posts and reconnects files. It removes no file, and another run completes an interrupted one. */
export const repairVault = (
  vault: Vault,
  options: ProgressOptions = {},
): Promise<RepairSummary> =>
  runBackupOperation(vault, async () => {
    try {
      const summary = await runWithSmallCache(vault.database, () =>
        runRepair(vault, options),
      );
      requestPostFileBackfill(vault);
      options.onProgress?.(1);
      return summary;
    } finally {
      vault.changes.emit({postIds: 'all'});
    }
  }).catch(
    rethrowAsUserError(
      "Couldn't finish the repair. Nothing was lost. Free some space if this phone is full, then try again.",
    ),
  );
