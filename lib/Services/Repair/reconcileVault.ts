import {JobPriority} from '../../../types/jobs';
import type {SqlExecutor} from '../../Database/database';
import {enqueueDownloadJobs} from '../../Database/downloadJobs';
import {enqueueFetchJobs, enqueueRefetchJobs} from '../../Database/fetchJobs';
import {ALL_POSTS} from '../../Database/postSet';
import {refreshPostStates} from '../../Database/postStates';
import {
  createNewTruncatedPostSet,
  UNQUEUED_POSTS,
} from '../../Database/Repair/incompletePosts';
import type {Vault} from '../Vault/vault';
import {reconnectFiles, type ReconnectOptions} from './reconnectFiles';

interface ReconcileOptions extends ReconnectOptions {
  /** The highest row id before the restore or the repair added its posts. */
  previousMaxRowId: number;
}

/**
 * The last step of a restore and of a repair: reconnects the files, derives the states, and queues
 * the absent content and thumbnails. Resolves with the number of reconnected media files.
 */
export const reconcileVault = async (
  vault: Vault,
  transaction: SqlExecutor,
  {previousMaxRowId, ...options}: ReconcileOptions,
): Promise<number> => {
  const reconnectedCount = await reconnectFiles(
    vault,
    transaction,
    ALL_POSTS,
    options,
  );
  await refreshPostStates(transaction, ALL_POSTS);
  // A fetch starts the downloads of its post's media, for which the user did not ask just now.
  await enqueueFetchJobs(transaction, UNQUEUED_POSTS, {
    priority: JobPriority.bulk,
    isWifiOnly: true,
  });
  await enqueueDownloadJobs(transaction, UNQUEUED_POSTS, {
    priority: JobPriority.bulk,
    isWifiOnly: false,
  });
  await enqueueRefetchJobs(
    transaction,
    createNewTruncatedPostSet(previousMaxRowId),
    {
      priority: JobPriority.refetch,
      isWifiOnly: true,
    },
  );
  return reconnectedCount;
};
