import {JobPriority} from '../../../types/jobs';
import type {FetchResult} from '../../../types/postSource';
import {
  selectNextFetchJob,
  selectPendingUserPostIds,
  type FetchJob,
} from '../../Database/fetchJobs';
import {clearJobDelays, selectNextJobDelay} from '../../Database/jobs';
import {setFetchOutcome} from '../../Database/postWrites';
import {updatePosts} from '../Vault/updatePosts';
import {isOnline, type Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';
import {getSignedInAccess} from '../XSession/xSession';
import {recordFetchResult} from './fetchJob';
import {getMaxUnpausedPriority} from './pause';

/** The least time between paced fetches. It doubles with each consecutive `network` outcome. */
export const FETCH_INTERVAL_MS = 1000;
const MAX_FETCH_INTERVAL_MS = 15 * 60_000;

const markPendingPostsOffline = async (vault: Vault): Promise<void> => {
  const postIds = await selectPendingUserPostIds(vault.database);
  if (postIds.length > 0) {
    await updatePosts(vault, postIds, (transaction, posts) =>
      setFetchOutcome(transaction, posts, 'network'),
    );
  }
};

const runFetchJob = async (
  vault: Vault,
  job: FetchJob,
): Promise<FetchResult['outcome']> => {
  const signedInAccess =
    job.priority <= JobPriority.selection
      ? await getSignedInAccess(vault)
      : null;
  const result = await vault.postSource.fetchPost(job.postId, signedInAccess);
  try {
    await recordFetchResult(vault, job, result);
    return result.outcome;
  } catch (error) {
    // A post that cannot be stored is retried later, so that it does not block the jobs behind it.
    vault.logError(error);
    await recordFetchResult(vault, job, {outcome: 'network'});
    return 'network';
  }
};

/** Fetches the queued posts one at a time. Only jobs of `user` priority skip the pacing. */
export const startFetchQueue = (vault: Vault): BackgroundTask => {
  let intervalMs = FETCH_INTERVAL_MS;
  let cancelInterval: (() => void) | null = null;
  let shouldClearDelays = true;

  const endInterval = (): void => {
    cancelInterval?.();
    cancelInterval = null;
  };

  // A timer rather than a timestamp, because the user can change the clock.
  const beginInterval = (outcome: FetchResult['outcome']): void => {
    endInterval();
    intervalMs =
      outcome === 'network'
        ? Math.min(2 * intervalMs, MAX_FETCH_INTERVAL_MS)
        : FETCH_INTERVAL_MS;
    cancelInterval = vault.clock.setTimer(() => {
      endInterval();
      worker.wake();
    }, intervalMs);
  };

  const runStep = async (): Promise<number | null> => {
    if (!isOnline(vault)) {
      await markPendingPostsOffline(vault);
      return null;
    }
    if (shouldClearDelays) {
      await clearJobDelays(vault.database, 'fetch_jobs', JobPriority.bulk);
      shouldClearDelays = false;
      endInterval();
    }
    const nowMs = vault.clock.now();
    const job = await selectNextFetchJob(
      vault.database,
      cancelInterval ? JobPriority.user : getMaxUnpausedPriority(vault),
      nowMs,
    );
    if (!job) {
      return selectNextJobDelay(vault.database, 'fetch_jobs', nowMs);
    }
    beginInterval(await runFetchJob(vault, job));
    return 0;
  };

  const worker = startWorker(vault, {
    runStep,
    subscribe: wake => [
      vault.changes.subscribe(wake),
      vault.settings.subscribe(wake),
      vault.network.subscribe((current, previous) => {
        shouldClearDelays ||= current.networkType !== previous.networkType;
        wake();
      }),
    ],
  });

  return {
    waitUntilIdle: worker.waitUntilIdle,
    stop: async () => {
      await worker.stop();
      endInterval();
    },
  };
};
