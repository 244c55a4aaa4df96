import type {MediaItem} from '../../types/post';
import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';

export const markPostsDeleted = async (
  transaction: SqlExecutor,
  posts: PostSet,
  deletionId: string,
  shouldKeepMedia: boolean,
): Promise<void> => {
  await transaction.run(
    `UPDATE posts SET deleted = 1, deletionId = ?,
       isMediaKept = ? AND EXISTS (SELECT 1 FROM media_items WHERE postId = posts.id AND status = 'done')
     WHERE id IN (${posts.sql}) AND deleted = 0`,
    [deletionId, Number(shouldKeepMedia), ...posts.parameters],
  );
};

/** Resolves with the number of posts that were deleted and are now restored. */
export const unmarkPostsDeleted = (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<number> =>
  transaction.run(
    `UPDATE posts SET deleted = 0, deletionId = NULL, isMediaKept = 0 WHERE id IN (${posts.sql}) AND deleted = 1`,
    posts.parameters,
  );

export const createDeletedPostSet = (deletionId: string): PostSet => ({
  sql: 'SELECT id FROM posts WHERE deletionId = ?',
  parameters: [deletionId],
});

export interface DeletedPost {
  id: string;
  isMediaKept: number;
}

export const selectDeletedPosts = (
  executor: SqlExecutor,
  excludedDeletionIds: readonly string[],
  limit: number,
): Promise<DeletedPost[]> =>
  executor.query<DeletedPost>(
    `SELECT id, isMediaKept FROM posts INDEXED BY posts_by_deletion
     WHERE deletionId IS NOT NULL AND deletionId NOT IN (SELECT value FROM json_each(?)) LIMIT ?`,
    [JSON.stringify(excludedDeletionIds), limit],
  );

export type MediaFileRow = Pick<
  MediaItem,
  'id' | 'postId' | 'kind' | 'remoteUrl' | 'localPath'
>;

export const selectMediaFileRows = (
  executor: SqlExecutor,
  posts: PostSet,
): Promise<MediaFileRow[]> =>
  executor.query<MediaFileRow>(
    `SELECT id, postId, kind, remoteUrl, localPath FROM media_items WHERE postId IN (${posts.sql})`,
    posts.parameters,
  );

/** The avatar files that no post outside `posts` uses. */
export const selectExclusiveAvatarPaths = async (
  executor: SqlExecutor,
  posts: PostSet,
): Promise<string[]> => {
  const rows = await executor.query<{avatarPath: string}>(
    `SELECT DISTINCT avatarPath FROM posts
     WHERE id IN (${posts.sql}) AND avatarPath IS NOT NULL AND NOT EXISTS (
       SELECT 1 FROM posts AS other WHERE other.avatarUrl = posts.avatarUrl AND other.id NOT IN (${posts.sql}))`,
    [...posts.parameters, ...posts.parameters],
  );
  return rows.map(row => row.avatarPath);
};

/** Removes the rows and records a tombstone for each, so that Repair does not restore them. */
export const deletePostRows = async (
  transaction: SqlExecutor,
  posts: PostSet,
  deletedAt: string,
): Promise<void> => {
  await transaction.run(
    `INSERT OR REPLACE INTO tombstones (postId, deletedAt, isMediaKept)
     SELECT id, ?, isMediaKept FROM posts WHERE id IN (${posts.sql})`,
    [deletedAt, ...posts.parameters],
  );
  // Avatar jobs have no foreign key, because posts share them.
  await transaction.run(
    `DELETE FROM download_jobs
     WHERE avatarUrl IN (SELECT avatarUrl FROM posts WHERE id IN (${posts.sql}))
       AND NOT EXISTS (
         SELECT 1 FROM posts WHERE avatarUrl = download_jobs.avatarUrl AND +id NOT IN (${posts.sql}))`,
    [...posts.parameters, ...posts.parameters],
  );
  await transaction.run(
    `DELETE FROM posts WHERE id IN (${posts.sql})`,
    posts.parameters,
  );
};

/** Those of `posts` that were purged with their media kept or, with `isMediaKept` false, removed. */
export const selectPurgedPostIds = async (
  executor: SqlExecutor,
  posts: PostSet,
  {isMediaKept}: {isMediaKept: boolean},
): Promise<string[]> => {
  const rows = await executor.query<{postId: string}>(
    `SELECT postId FROM tombstones WHERE postId IN (${posts.sql}) AND isMediaKept = ?`,
    [...posts.parameters, Number(isMediaKept)],
  );
  return rows.map(row => row.postId);
};
