import {ContentLevel} from '../../../types/content';
import type {SqlExecutor} from '../database';
import {createScannedPostSet, type PostSet} from '../postSet';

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
export const UNQUEUED_POSTS = createScannedPostSet(
  `NOT EXISTS (SELECT 1 FROM main.fetch_jobs WHERE postRowId = posts.rowId)
   AND NOT EXISTS (SELECT 1 FROM main.download_jobs WHERE postRowId = posts.rowId AND kind = 'media')`,
);

/** The posts with truncated text that were inserted after the row `maxRowId`. */
export const createNewTruncatedPostSet = (maxRowId: number): PostSet =>
  createScannedPostSet(
    `posts.rowId > ? AND contentLevel = ${ContentLevel.truncated}`,
    [maxRowId],
  );
