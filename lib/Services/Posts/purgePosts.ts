import type {SqlExecutor} from '../../Database/database';
import {
  deletePostRows,
  selectDeletedPosts,
  selectExclusiveAvatarPaths,
  selectMediaFileRows,
  type MediaFileRow,
} from '../../Database/deletions';
import {createPostSet} from '../../Database/postSet';
import {
  buildMediaFileName,
  buildThumbnailFileName,
} from '../../Helpers/fileNames';
import {getCurrentTimestamp, type Vault} from '../Vault/vault';
import {getPostFilePath} from './postFiles';

/** Small, because every query waits while a batch removes its files. */
const PURGE_BATCH_SIZE = 50;

/** The file can exist without `localPath`, as when media kept from a deleted post is saved again. */
const getMediaFilePath = (vault: Vault, media: MediaFileRow): string =>
  `${vault.directories.media}/${media.localPath ?? buildMediaFileName(media)}`;

const removePostFiles = async (
  vault: Vault,
  transaction: SqlExecutor,
  postIds: readonly string[],
): Promise<void> => {
  const posts = createPostSet(postIds);
  const mediaRows = await selectMediaFileRows(transaction, posts);
  const avatarPaths = await selectExclusiveAvatarPaths(transaction, posts);
  const paths = [
    ...mediaRows.map(media => getMediaFilePath(vault, media)),
    ...mediaRows.map(
      media =>
        `${vault.directories.thumbnails}/${buildThumbnailFileName(media)}`,
    ),
    ...avatarPaths.map(
      avatarPath => `${vault.directories.avatars}/${avatarPath}`,
    ),
    ...postIds.map(postId => getPostFilePath(vault, postId)),
  ];
  for (const path of paths) {
    await vault.fileSystem.remove(path);
  }
};

/**
 * Removes the deleted posts for good, except those of the deletions that `getUndoableIds` returns.
 * Files go first: after a kill, the rows that remain name the files that remain. Each batch is one
 * transaction, so an undo cannot come between its files and its rows.
 */
export const purgeDeletedPosts = async (
  vault: Vault,
  getUndoableIds: () => readonly string[] = () => [],
): Promise<void> => {
  const purgeBatch = async (transaction: SqlExecutor): Promise<string[]> => {
    const deletedPosts = await selectDeletedPosts(
      transaction,
      getUndoableIds(),
      PURGE_BATCH_SIZE,
    );
    const postIds = deletedPosts.map(post => post.id);
    if (postIds.length > 0) {
      await removePostFiles(
        vault,
        transaction,
        deletedPosts.filter(post => !post.isMediaKept).map(post => post.id),
      );
      await deletePostRows(
        transaction,
        createPostSet(postIds),
        getCurrentTimestamp(vault),
      );
    }
    return postIds;
  };

  const purgedIds: string[] = [];
  let batchIds: string[];
  do {
    batchIds = await vault.database.runTransaction(purgeBatch);
    purgedIds.push(...batchIds);
  } while (batchIds.length > 0);
  // One event, because the posts are hidden already and each event makes the queues look for jobs.
  if (purgedIds.length > 0) {
    vault.changes.emit({postIds: purgedIds});
  }
};
