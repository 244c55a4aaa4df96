import {JobPriority} from '../../../types/jobs';
import {enqueueDownloadJobs} from '../../Database/downloadJobs';
import {resetUnavailableMedia} from '../../Database/mediaWrites';
import {refreshPostStates} from '../../Database/postStates';
import {
  selectMissingMediaCount,
  selectPostsWithMissingMedia,
} from '../../Database/Repair/incompletePosts';
import type {Vault} from '../Vault/vault';

export const countMissingMedia = (vault: Vault): Promise<number> =>
  selectMissingMediaCount(vault.database);

/** Queues every missing media file that has a URL, and resolves with their number. */
export const downloadMissingMedia = async (vault: Vault): Promise<number> => {
  const queuedCount = await vault.database.runTransaction(async transaction => {
    const missingCount = await selectMissingMediaCount(transaction);
    const posts = await selectPostsWithMissingMedia(transaction);
    await resetUnavailableMedia(transaction, posts);
    await enqueueDownloadJobs(transaction, posts, {
      priority: JobPriority.selection,
      isWifiOnly: false,
    });
    await refreshPostStates(transaction, posts);
    return missingCount - (await selectMissingMediaCount(transaction));
  });
  vault.changes.emit({postIds: 'all'});
  return queuedCount;
};
