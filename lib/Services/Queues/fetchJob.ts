import {JobPriority} from '../../../types/jobs';
import type {FetchResult} from '../../../types/postSource';
import type {SqlExecutor} from '../../Database/database';
import {enqueueDownloadJobs} from '../../Database/downloadJobs';
import {
  selectFetchJob,
  setFetchJobPriority,
  type FetchJob,
} from '../../Database/fetchJobs';
import {delayJob, deleteJob} from '../../Database/jobs';
import {storeContentRecords} from '../../Database/postContent';
import {setFetchOutcome} from '../../Database/postWrites';
import {buildContentRecord} from '../../Helpers/contentRecord';
import {writePostFiles} from '../Posts/postFiles';
import {updatePosts} from '../Vault/updatePosts';
import {isOnline, type Vault} from '../Vault/vault';

const MINUTE_MS = 60_000;

/** After a `network` outcome. The last delay repeats without limit. */
const RETRY_DELAYS_MS = [
  15_000,
  MINUTE_MS,
  5 * MINUTE_MS,
  30 * MINUTE_MS,
  120 * MINUTE_MS,
];

/** Before each further attempt at the full text of a truncated post. */
const REFETCH_DELAYS_MS = [10 * MINUTE_MS, 60 * MINUTE_MS, 24 * 60 * MINUTE_MS];

const rescheduleJob = async (
  vault: Vault,
  transaction: SqlExecutor,
  job: FetchJob,
  result: FetchResult,
): Promise<void> => {
  const delayBy = (delayMs: number, attemptCount: number): Promise<void> =>
    delayJob(transaction, 'fetch_jobs', job.id, {
      attemptCount,
      notBeforeMs: vault.clock.now() + delayMs,
    });
  const isRefetch = job.priority === JobPriority.refetch;
  const isTruncated = result.outcome === 'post' && result.post.isTextTruncated;
  const refetchCount = isRefetch ? job.attemptCount + 1 : 0;

  if (result.outcome === 'network' && !isOnline(vault)) {
    // The job stays due and runs on reconnect.
    return;
  }
  if (result.outcome === 'network' && !isRefetch) {
    await delayBy(
      RETRY_DELAYS_MS[Math.min(job.attemptCount, RETRY_DELAYS_MS.length - 1)],
      job.attemptCount + 1,
    );
  } else if (
    (isTruncated || result.outcome === 'network') &&
    refetchCount < REFETCH_DELAYS_MS.length
  ) {
    await setFetchJobPriority(transaction, job.id, JobPriority.refetch);
    await delayBy(REFETCH_DELAYS_MS[refetchCount], refetchCount);
  } else {
    await deleteJob(transaction, 'fetch_jobs', job.id);
  }
};

export const recordFetchResult = (
  vault: Vault,
  {id, postId}: FetchJob,
  result: FetchResult,
): Promise<void> =>
  updatePosts(vault, [postId], async (transaction, posts) => {
    // During the request, the job can have been promoted, or its post purged.
    const job = await selectFetchJob(transaction, id);
    if (!job) {
      return;
    }
    if (result.outcome === 'post') {
      await storeContentRecords(transaction, [buildContentRecord(result)]);
      await writePostFiles(vault, transaction, posts);
    } else {
      await setFetchOutcome(transaction, posts, result.outcome);
    }
    // Also after a refusal: a restored post has media URLs, and X's media hosts can still serve them.
    if (result.outcome !== 'network') {
      await enqueueDownloadJobs(transaction, posts, job);
    }
    await rescheduleJob(vault, transaction, job, result);
  });
