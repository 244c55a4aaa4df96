import {ContentLevel} from '../../types/content';
import type {ImportCounts} from '../../types/import';
import {JobPriority} from '../../types/jobs';
import type {SqlExecutor} from './database';
import {buildImportStatus} from './importSchema';
import type {PostSet} from './postSet';

/** By post id, for those of `posts` that are in the vault and not deleted. */
export const selectContentLevels = async (
  executor: SqlExecutor,
  posts: PostSet,
): Promise<Map<string, ContentLevel>> => {
  const rows = await executor.query<{id: string; contentLevel: ContentLevel}>(
    `SELECT id, contentLevel FROM posts WHERE id IN (${posts.sql}) AND +deleted = 0`,
    posts.parameters,
  );
  return new Map(rows.map(row => [row.id, row.contentLevel]));
};

/** Cancels the bulk fetches of those of `posts` that have received their content from an import. */
export const deleteNeedlessFetchJobs = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  await transaction.run(
    `DELETE FROM fetch_jobs WHERE +priority >= ${JobPriority.bulk} AND postRowId IN (
       SELECT rowId FROM posts WHERE id IN (${posts.sql}) AND contentLevel = ${ContentLevel.complete})`,
    posts.parameters,
  );
};

export const insertImportPosts = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  await transaction.run(
    `INSERT INTO import_posts (postRowId, status)
     SELECT rowId, ${buildImportStatus('posts')} FROM posts WHERE id IN (${posts.sql}) ON CONFLICT DO NOTHING`,
    posts.parameters,
  );
};

/** Forgets which posts belong to the import. The posts stay. */
export const clearImportPosts = async (
  executor: SqlExecutor,
): Promise<void> => {
  await executor.run('DELETE FROM import_posts');
};

const BULK_DOWNLOADS_SQL = `download_jobs WHERE priority = ${JobPriority.bulk} AND (kind = 'media') = 1`;

export const selectImportCounts = async (
  executor: SqlExecutor,
): Promise<ImportCounts> => {
  const [row] = await executor.query<Record<keyof ImportCounts, number>>(
    `SELECT
       (SELECT count(*) FROM import_posts) AS totalCount,
       (SELECT count(*) FROM import_posts WHERE status = 'pending') AS remainingCount,
       (SELECT count(*) FROM import_posts WHERE status = 'retrying') AS retryingCount,
       (SELECT count(*) FROM import_posts WHERE status = 'failed') AS failedCount,
       (SELECT count(*) FROM ${BULK_DOWNLOADS_SQL}) AS downloadCount,
       (SELECT isWifiOnly FROM ${BULK_DOWNLOADS_SQL} LIMIT 1) AS areDownloadsWifiOnly`,
  );
  return {...row, areDownloadsWifiOnly: row.areDownloadsWifiOnly === 1};
};
