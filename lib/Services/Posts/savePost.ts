import {JobPriority} from '../../../types/jobs';
import {
  selectPurgedPostIds,
  unmarkPostsDeleted,
} from '../../Database/deletions';
import {enqueueDownloadJobs} from '../../Database/downloadJobs';
import {enqueueFetchJobs} from '../../Database/fetchJobs';
import {insertPosts, setArchiveRequested} from '../../Database/postWrites';
import {findStatusLink, MAX_LINK_TEXT_LENGTH} from '../../Helpers/statusLinks';
import {UserError} from '../../Helpers/userError';
import {restoreKeptFiles} from '../Repair/restoreKeptFiles';
import {updatePosts} from '../Vault/updatePosts';
import {getCurrentTimestamp, type Vault} from '../Vault/vault';

const USER_JOB_OPTIONS = {priority: JobPriority.user, isWifiOnly: false};

export interface SaveResult {
  postId: string;
  /** False when the post was in the vault already. */
  isNew: boolean;
}

/**
 * Commits the first post link in `text` and queues its fetch. It makes no request itself, so the
 * post survives any failure that follows. Saving a post during its undo time cancels the delete.
 */
export const savePost = async (
  vault: Vault,
  text: string,
  {
    shouldArchive = vault.settings.getState().autoArchive,
  }: {shouldArchive?: boolean} = {},
): Promise<SaveResult> => {
  if (text.length > MAX_LINK_TEXT_LENGTH) {
    throw new UserError('That text is over 1 MB. Paste just the link.');
  }
  const link = findStatusLink(text);
  if (!link) {
    throw new UserError('Not a post link');
  }
  return updatePosts(vault, [link.statusId], async (transaction, posts) => {
    const keptIds = await selectPurgedPostIds(transaction, posts, {
      isMediaKept: true,
    });
    const insertedIds = await insertPosts(
      transaction,
      [link],
      getCurrentTimestamp(vault),
    );
    const isNew = insertedIds.length > 0;
    if (isNew) {
      await setArchiveRequested(transaction, posts, shouldArchive);
    } else {
      await unmarkPostsDeleted(transaction, posts);
    }
    if (keptIds.length > 0) {
      // X may no longer have the post, so its kept files come first.
      await restoreKeptFiles(vault, transaction, keptIds);
    }
    // For an imported post that still waits in a queue, this moves its jobs to the front.
    await enqueueFetchJobs(transaction, posts, USER_JOB_OPTIONS);
    await enqueueDownloadJobs(transaction, posts, USER_JOB_OPTIONS);
    return {postId: link.statusId, isNew};
  });
};
