import type {SqlExecutor} from '../../Database/database';
import {resetUnavailableMedia} from '../../Database/mediaWrites';
import {storeContentRecords} from '../../Database/postContent';
import {createPostSet} from '../../Database/postSet';
import type {Vault} from '../Vault/vault';
import {readPostFile} from './readPostFile';
import {reconnectFiles} from './reconnectFiles';

/**
 * For posts that were saved again after their files were kept: takes their content from the post files
 * and reconnects their files. Absent media is left `pending`, for the caller to enqueue.
 */
export const restoreKeptFiles = async (
  vault: Vault,
  transaction: SqlExecutor,
  postIds: readonly string[],
): Promise<void> => {
  for (const postId of postIds) {
    const content = await readPostFile(vault, postId);
    await storeContentRecords(transaction, content ? [content] : []);
  }
  const posts = createPostSet(postIds);
  await reconnectFiles(vault, transaction, posts);
  await resetUnavailableMedia(transaction, posts);
};
