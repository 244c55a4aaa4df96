import type {SqlExecutor} from '../database';
import type {PostSet} from '../postSet';

const IS_KEPT =
  'isMediaKept AND NOT EXISTS (SELECT 1 FROM posts WHERE id = postId)';

/** The posts that have no row and whose tombstone says that their files were kept. */
export const selectKeptPostIds = async (
  executor: SqlExecutor,
): Promise<string[]> => {
  const [{idsJson}] = await executor.query<{idsJson: string}>(
    `SELECT json_group_array(postId) AS idsJson FROM tombstones WHERE ${IS_KEPT}`,
  );
  return JSON.parse(idsJson);
};

/** Resolves with those of `posts` that were still kept. */
export const unmarkKeptPosts = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<string[]> => {
  const rows = await transaction.query<{postId: string}>(
    `UPDATE tombstones SET isMediaKept = 0 WHERE postId IN (${posts.sql}) AND ${IS_KEPT} RETURNING postId`,
    posts.parameters,
  );
  return rows.map(row => row.postId);
};
