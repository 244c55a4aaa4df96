import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {
  createDeletedPostSet,
  markPostsDeleted,
  unmarkPostsDeleted,
} from '../../Database/deletions';
import {updatePosts} from '../Vault/updatePosts';
import {memoizePerVault, type Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';
import {purgeDeletedPosts} from './purgePosts';

export const UNDO_DURATION_MS = 5000;

export interface Deletion {
  id: string;
  postIds: readonly string[];
}

/** The deletions that can still be undone. Every other deleted row is due for the purge. */
const getUndoableStore = memoizePerVault(() =>
  createStore<{deletionIds: string[]}>(() => ({deletionIds: []})),
);

/** Hides the posts and stops their downloads. `startPurging` removes them after the undo time. */
export const deletePosts = async (
  vault: Vault,
  postIds: readonly string[],
  {shouldKeepMedia}: {shouldKeepMedia: boolean},
): Promise<Deletion> => {
  const deletionId = createUuid();
  const store = getUndoableStore(vault);
  store.setState(({deletionIds}) => ({
    deletionIds: [...deletionIds, deletionId],
  }));
  await updatePosts(vault, postIds, (transaction, posts) =>
    markPostsDeleted(transaction, posts, deletionId, shouldKeepMedia),
  );
  vault.clock.setTimer(
    () =>
      store.setState(({deletionIds}) => ({
        deletionIds: deletionIds.filter(id => id !== deletionId),
      })),
    UNDO_DURATION_MS,
  );
  return {id: deletionId, postIds};
};

/** False when nothing was left to restore, as after the purge. */
export const undoDeletion = (
  vault: Vault,
  deletion: Deletion,
): Promise<boolean> =>
  updatePosts(
    vault,
    deletion.postIds,
    async transaction =>
      (await unmarkPostsDeleted(
        transaction,
        createDeletedPostSet(deletion.id),
      )) > 0,
  );

/** Purges each deletion when its undo time ends, and at launch those that a kill interrupted. */
export const startPurging = (vault: Vault): BackgroundTask => {
  const store = getUndoableStore(vault);
  return startWorker(vault, {
    subscribe: wake => [store.subscribe(wake)],
    runStep: async () => {
      await purgeDeletedPosts(vault, () => store.getState().deletionIds);
      return null;
    },
  });
};
