import type {JobOptions, JobPriority} from '../../types/jobs';
import type {MediaItem} from '../../types/post';
import type {SqlExecutor} from './database';
import {JOB_CONFLICT_CLAUSE} from './jobs';
import {DOWNLOAD_JOB_ORDER} from './jobSchema';
import {buildMembershipCondition, type PostSet} from './postSet';

export type DownloadJob = {
  id: number;
  url: string;
  priority: JobPriority;
  attemptCount: number;
} & (
  | {kind: 'avatar'}
  | {
      kind: 'thumbnail' | 'media';
      mediaId: string;
      postId: string;
      mediaKind: MediaItem['kind'];
    }
);

/** Enqueues the absent thumbnails and avatars, and the pending media of posts that request archiving. */
export const enqueueDownloadJobs = async (
  transaction: SqlExecutor,
  posts: PostSet,
  {priority, isWifiOnly}: JobOptions,
): Promise<void> => {
  const parameters = [priority, Number(isWifiOnly), ...posts.parameters];
  const enqueueMediaJobs = (
    kind: 'thumbnail' | 'media',
    condition: string,
  ): Promise<number> =>
    transaction.run(
      `INSERT INTO download_jobs (kind, postRowId, mediaId, priority, isWifiOnly)
       SELECT '${kind}', posts.rowId, media_items.id, ?, ? FROM posts CROSS JOIN media_items ON postId = posts.id
       WHERE ${buildMembershipCondition(posts)} AND ${condition}
       ORDER BY posts.rowId, isQuoted, sortIndex
       ${JOB_CONFLICT_CLAUSE}`,
      parameters,
    );
  await enqueueMediaJobs(
    'thumbnail',
    'thumbnailUrl IS NOT NULL AND thumbnailPath IS NULL',
  );
  await transaction.run(
    `INSERT INTO download_jobs (kind, avatarUrl, priority, isWifiOnly)
     SELECT DISTINCT 'avatar', avatarUrl, ?, ? FROM posts
     WHERE ${buildMembershipCondition(posts)} AND +avatarUrl IS NOT NULL AND avatarPath IS NULL
     ${JOB_CONFLICT_CLAUSE}`,
    parameters,
  );
  await enqueueMediaJobs(
    'media',
    `isArchiveRequested AND status IN ('pending', 'downloading')`,
  );
};

export interface DownloadConditions {
  isOnWifi: boolean;
  maxPriority: JobPriority;
}

/** `NOT isWifiOnly` is literal so that a partial index skips the jobs that wait for Wi-Fi. */
const buildRunnableJobSelect = (isOnWifi: boolean): string => `
  SELECT job.id, kind, priority, attemptCount, mediaId, posts.id AS postId, mediaKind,
    CASE kind WHEN 'avatar' THEN job.avatarUrl WHEN 'thumbnail' THEN thumbnailUrl ELSE remoteUrl END AS url
  FROM download_jobs AS job
    LEFT JOIN (SELECT id, kind AS mediaKind, thumbnailUrl, remoteUrl FROM media_items) AS item ON item.id = mediaId
    LEFT JOIN posts ON posts.rowId = postRowId
  WHERE deleted IS NOT 1 AND priority <= ? ${isOnWifi ? '' : 'AND NOT isWifiOnly'}`;

/** Those of `jobIds` that still exist and may run. */
export const selectRunnableJobIds = async (
  executor: SqlExecutor,
  {isOnWifi, maxPriority}: DownloadConditions,
  jobIds: readonly number[],
): Promise<number[]> => {
  const jobs = await executor.query<DownloadJob>(
    `${buildRunnableJobSelect(isOnWifi)} AND job.id IN (SELECT value FROM json_each(?))`,
    [maxPriority, JSON.stringify(jobIds)],
  );
  return jobs.map(job => job.id);
};

interface NextJobsRequest {
  nowMs: number;
  excludedJobIds: readonly number[];
  limit: number;
}

export const selectNextDownloadJobs = (
  executor: SqlExecutor,
  {isOnWifi, maxPriority}: DownloadConditions,
  {nowMs, excludedJobIds, limit}: NextJobsRequest,
): Promise<DownloadJob[]> =>
  executor.query<DownloadJob>(
    `${buildRunnableJobSelect(isOnWifi)} AND notBeforeMs <= ?
       AND job.id NOT IN (SELECT value FROM json_each(?))
     ORDER BY ${DOWNLOAD_JOB_ORDER}, job.id LIMIT ?`,
    [maxPriority, nowMs, JSON.stringify(excludedJobIds), limit],
  );
