import {ContentLevel} from '../../types/content';
import {JobPriority, type JobOptions} from '../../types/jobs';
import type {SqlExecutor} from './database';
import {JOB_CONFLICT_CLAUSE} from './jobs';
import {FETCH_JOB_ORDER} from './jobSchema';
import {buildMembershipCondition, type PostSet} from './postSet';

export interface FetchJob extends JobOptions {
  id: number;
  postId: string;
  attemptCount: number;
}

const insertFetchJobs = async (
  transaction: SqlExecutor,
  posts: PostSet,
  {priority, isWifiOnly}: JobOptions,
  condition: string,
): Promise<void> => {
  await transaction.run(
    `INSERT INTO fetch_jobs (postRowId, priority, isWifiOnly)
     SELECT rowId, ?, ? FROM posts
     WHERE ${buildMembershipCondition(posts)} AND ${condition}
     ORDER BY rowId
     ${JOB_CONFLICT_CLAUSE}`,
    [priority, Number(isWifiOnly), ...posts.parameters],
  );
};

/** Enqueues the posts that await a fetch or failed by `network`. Other refusals are final. */
export const enqueueFetchJobs = (
  transaction: SqlExecutor,
  posts: PostSet,
  options: JobOptions,
): Promise<void> =>
  insertFetchJobs(
    transaction,
    posts,
    options,
    `fetchOutcome IN ('pending', 'network')`,
  );

/** Enqueues the fetched posts whose text is truncated or whose media URL no longer works. */
export const enqueueRefetchJobs = (
  transaction: SqlExecutor,
  posts: PostSet,
  options: JobOptions,
): Promise<void> =>
  insertFetchJobs(
    transaction,
    posts,
    options,
    `fetchOutcome = 'fetched'
     AND (contentLevel = ${ContentLevel.truncated} OR hasUnsupportedMedia OR failReason = 'not_found')`,
  );

const FETCH_JOB_SELECT = `
  SELECT fetch_jobs.id, posts.id AS postId, priority, isWifiOnly, attemptCount
  FROM fetch_jobs CROSS JOIN posts ON posts.rowId = postRowId`;

type FetchJobRow = Omit<FetchJob, 'isWifiOnly'> & {isWifiOnly: number};

const toFetchJob = (row: FetchJobRow | undefined): FetchJob | null =>
  row ? {...row, isWifiOnly: row.isWifiOnly === 1} : null;

export const selectFetchJob = async (
  executor: SqlExecutor,
  jobId: number,
): Promise<FetchJob | null> => {
  const [row] = await executor.query<FetchJobRow>(
    `${FETCH_JOB_SELECT} WHERE fetch_jobs.id = ?`,
    [jobId],
  );
  return toFetchJob(row);
};

export const selectNextFetchJob = async (
  executor: SqlExecutor,
  maxPriority: JobPriority,
  nowMs: number,
): Promise<FetchJob | null> => {
  const [row] = await executor.query<FetchJobRow>(
    `${FETCH_JOB_SELECT}
     WHERE priority <= ? AND notBeforeMs <= ? AND deleted = 0
     ORDER BY ${FETCH_JOB_ORDER}, fetch_jobs.id LIMIT 1`,
    [maxPriority, nowMs],
  );
  return toFetchJob(row);
};

export const setFetchJobPriority = async (
  transaction: SqlExecutor,
  jobId: number,
  priority: JobPriority,
): Promise<void> => {
  await transaction.run('UPDATE fetch_jobs SET priority = ? WHERE id = ?', [
    priority,
    jobId,
  ]);
};

/** The posts that the user saved or retried and whose fetch has no outcome yet. */
export const selectPendingUserPostIds = async (
  executor: SqlExecutor,
): Promise<string[]> => {
  const rows = await executor.query<FetchJobRow>(
    `${FETCH_JOB_SELECT} WHERE priority <= ${JobPriority.selection} AND fetchOutcome = 'pending'`,
  );
  return rows.map(row => row.postId);
};
