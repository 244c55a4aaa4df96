import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';

export interface MediaTotals {
  fileCount: number;
  bytes: number;
}

export const selectLocalMediaTotals = async (
  executor: SqlExecutor,
  posts: PostSet,
): Promise<MediaTotals> => {
  const [totals] = await executor.query<MediaTotals>(
    `SELECT count(*) AS fileCount, total(bytes) AS bytes FROM media_items
     WHERE postId IN (${posts.sql}) AND status = 'done'`,
    posts.parameters,
  );
  return totals;
};
