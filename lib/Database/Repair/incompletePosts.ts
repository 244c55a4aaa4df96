import type {SqlExecutor} from '../database';
import type {PostSet} from '../postSet';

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
export const excludeQueuedPosts = (posts: PostSet): PostSet => ({
  sql: `${posts.sql}
        EXCEPT SELECT postId FROM main.fetch_jobs
        EXCEPT SELECT postId FROM main.download_jobs AS job CROSS JOIN main.media_items AS item ON item.id = mediaId
          WHERE job.kind = 'media'`,
  parameters: posts.parameters,
});
