import type {MediaKind} from '../../../types/post';
import type {FileTotals, PostUsage} from '../../../types/storage';
import type {SqlExecutor} from '../database';
import {DELETED_POST_IDS_SQL} from '../memberships';

const DONE_MEDIA = `media_items INDEXED BY media_items_done WHERE status = 'done'`;

/** A post in its undo time still counts, as its files are still present. Kinds with no file are omitted. */
export const selectMediaTotalsByKind = (
  executor: SqlExecutor,
): Promise<(FileTotals & {kind: MediaKind})[]> =>
  executor.query(
    `SELECT kind, count(*) AS fileCount, total(bytes) AS bytes FROM ${DONE_MEDIA} GROUP BY kind`,
  );

export const selectLargestPosts = (
  executor: SqlExecutor,
  limit: number,
): Promise<PostUsage[]> =>
  executor.query(
    `SELECT postId, count(*) AS fileCount, total(bytes) AS bytes
     FROM ${DONE_MEDIA} AND postId NOT IN (${DELETED_POST_IDS_SQL})
     GROUP BY postId ORDER BY 3 DESC, postId LIMIT ?`,
    [limit],
  );
