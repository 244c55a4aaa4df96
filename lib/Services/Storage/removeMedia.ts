import {setArchiveRequested} from '../../Database/postWrites';
import {
  disconnectMedia,
  hasMediaRemovals,
  takeMediaRemovals,
} from '../../Database/Storage/mediaRemovals';
import {updatePosts} from '../Vault/updatePosts';
import type {Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';

/** Small, because every query waits while a batch removes its files. */
export const REMOVAL_BATCH_SIZE = 50;

/** Resolves with false when no removal was queued. */
const removeNextFiles = async (vault: Vault): Promise<boolean> => {
  if (!(await hasMediaRemovals(vault.database))) {
    return false;
  }
  await vault.database.runTransaction(async transaction => {
    const fileNames = await takeMediaRemovals(transaction, REMOVAL_BATCH_SIZE);
    for (const fileName of fileNames) {
      await vault.fileSystem.remove(`${vault.directories.media}/${fileName}`);
    }
  });
  return true;
};

/**
 * Removes the posts' media files and keeps their thumbnails. One transaction changes the rows and
 * queues the files, so no row ever names a removed file, and the next launch finishes after a kill.
 */
export const removeMedia = async (
  vault: Vault,
  postIds: readonly string[],
): Promise<void> => {
  await updatePosts(vault, postIds, async (transaction, posts) => {
    await setArchiveRequested(transaction, posts, false);
    await disconnectMedia(transaction, posts);
  });
  let hasRemovals = true;
  while (hasRemovals) {
    hasRemovals = await removeNextFiles(vault);
  }
  // The free space has changed.
  vault.changes.emit({postIds: []});
};

/** Finishes the removals that the end of the app interrupted. */
export const startMediaRemoval = (vault: Vault): BackgroundTask =>
  startWorker(vault, {
    runStep: async () => ((await removeNextFiles(vault)) ? 0 : null),
    subscribe: () => [],
  });
