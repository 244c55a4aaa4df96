import {JobPriority, type JobOptions} from '../../../types/jobs';
import type {SqlExecutor} from '../../Database/database';
import {enqueueDownloadJobs} from '../../Database/downloadJobs';
import {enqueueFetchJobs, enqueueRefetchJobs} from '../../Database/fetchJobs';
import {resetUnavailableMedia} from '../../Database/mediaWrites';
import type {PostSet} from '../../Database/postSet';
import {setArchiveRequested, setFetchOutcome} from '../../Database/postWrites';
import {updatePosts} from '../Vault/updatePosts';
import type {Vault} from '../Vault/vault';

const getJobOptions = (postIds: readonly string[]): JobOptions => ({
  priority: postIds.length === 1 ? JobPriority.user : JobPriority.selection,
  isWifiOnly: false,
});

const enqueueIncompleteWork = async (
  transaction: SqlExecutor,
  posts: PostSet,
  options: JobOptions,
): Promise<void> => {
  await enqueueRefetchJobs(transaction, posts, options);
  await setFetchOutcome(transaction, posts, 'pending');
  await enqueueFetchJobs(transaction, posts, options);
  await resetUnavailableMedia(transaction, posts);
  await enqueueDownloadJobs(transaction, posts, options);
};

/** Fetches the posts that lack content, and downloads the requested media that failed or is missing. */
export const retryPosts = (
  vault: Vault,
  postIds: readonly string[],
): Promise<void> =>
  updatePosts(vault, postIds, (transaction, posts) =>
    enqueueIncompleteWork(transaction, posts, getJobOptions(postIds)),
  );

/** Requests the posts' media, then does what `retryPosts` does. */
export const archivePosts = (
  vault: Vault,
  postIds: readonly string[],
): Promise<void> =>
  updatePosts(vault, postIds, async (transaction, posts) => {
    await setArchiveRequested(transaction, posts, true);
    await enqueueIncompleteWork(transaction, posts, getJobOptions(postIds));
  });
