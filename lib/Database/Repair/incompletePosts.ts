import {ContentLevel} from '../../../types/content';
import type {SqlExecutor} from '../database';
import {filterPosts, type PostSet} from '../postSet';

const MISSING_MEDIA = `
  main.media_items CROSS JOIN main.posts ON posts.id = postId WHERE status = 'missing' AND deleted = 0`;

export const selectMissingMediaCount = async (
  executor: SqlExecutor,
): Promise<number> => {
  const [row] = await executor.query<{mediaCount: number}>(
    `SELECT count(*) AS mediaCount FROM ${MISSING_MEDIA}`,
  );
  return row.mediaCount;
};

/** The set stays the same while the statuses change. */
export const selectPostsWithMissingMedia = async (
  executor: SqlExecutor,
): Promise<PostSet> => {
  const [row] = await executor.query<{postIdsJson: string}>(
    `SELECT json_group_array(DISTINCT postId) AS postIdsJson FROM ${MISSING_MEDIA}`,
  );
  return {sql: 'SELECT value FROM json_each(?)', parameters: [row.postIdsJson]};
};

/** Enqueuing a job again would lift its Wi-Fi restriction, so these are the posts that may get new ones. */
export const excludeQueuedPosts = (posts: PostSet): PostSet =>
  filterPosts(
    posts,
    `posts.id NOT IN (SELECT postId FROM main.fetch_jobs)
     AND posts.id NOT IN (
       SELECT postId FROM main.download_jobs AS job CROSS JOIN main.media_items AS item ON item.id = mediaId
       WHERE job.kind = 'media')`,
  );

export const filterUnfetchedPosts = (posts: PostSet): PostSet =>
  filterPosts(posts, `fetchOutcome <> 'fetched'`);

export const filterTruncatedPosts = (posts: PostSet): PostSet =>
  filterPosts(posts, `contentLevel = ${ContentLevel.truncated}`);

export const filterPostsLackingImages = (posts: PostSet): PostSet =>
  filterPosts(
    posts,
    `(avatarUrl IS NOT NULL AND avatarPath IS NULL)
     OR EXISTS (SELECT 1 FROM main.media_items WHERE postId = posts.id AND thumbnailUrl IS NOT NULL AND thumbnailPath IS NULL)`,
  );
