import type {SqlExecutor} from '../database';
import type {PostSet} from '../postSet';

/** Cancels the posts' media downloads, makes their media `pending`, and queues their files for removal. */
export const disconnectMedia = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  await transaction.run(
    `DELETE FROM download_jobs
     WHERE kind = 'media' AND postRowId IN (SELECT rowId FROM posts WHERE id IN (${posts.sql}))`,
    posts.parameters,
  );
  await transaction.run(
    `INSERT OR IGNORE INTO media_removals
     SELECT localPath, id FROM media_items WHERE postId IN (${posts.sql}) AND status = 'done'`,
    posts.parameters,
  );
  await transaction.run(
    `UPDATE media_items SET status = 'pending', errorCode = NULL, localPath = NULL, bytes = 0
     WHERE postId IN (${posts.sql})`,
    posts.parameters,
  );
};

export const hasMediaRemovals = async (
  executor: SqlExecutor,
): Promise<boolean> =>
  (await executor.query('SELECT 1 FROM media_removals LIMIT 1')).length > 0;

/** Dequeues up to `limit` removals. A file that was reconnected or requested again is not returned. */
export const takeMediaRemovals = async (
  transaction: SqlExecutor,
  limit: number,
): Promise<string[]> => {
  const rows = await transaction.query<{fileName: string; isInUse: number}>(
    `DELETE FROM media_removals WHERE fileName IN (SELECT fileName FROM media_removals LIMIT ?)
     RETURNING fileName, EXISTS (
       SELECT 1 FROM media_items JOIN posts ON posts.id = postId
       WHERE media_items.id = mediaId AND (status = 'done' OR isArchiveRequested)) AS isInUse`,
    [limit],
  );
  return rows.filter(row => !row.isInUse).map(row => row.fileName);
};
