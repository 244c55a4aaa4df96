import type {SqlExecutor} from '../../Database/database';
import {createPostSet, type PostSet} from '../../Database/postSet';
import {refreshPostStates} from '../../Database/postStates';
import type {Vault} from './vault';

/** Runs `work` in a transaction, derives the posts' states in it, and announces the commit. */
export const updatePosts = async <Result>(
  vault: Vault,
  postIds: readonly string[],
  work: (transaction: SqlExecutor, posts: PostSet) => Promise<Result>,
): Promise<Result> => {
  const posts = createPostSet(postIds);
  const result = await vault.database.runTransaction(async transaction => {
    const workResult = await work(transaction, posts);
    await refreshPostStates(transaction, posts);
    return workResult;
  });
  vault.changes.emit({postIds});
  return result;
};
