import type {SqlExecutor} from './database';

export type JobTable = 'fetch_jobs' | 'download_jobs';

/** Enqueuing a job again never demotes it, and makes it due at once. */
export const JOB_CONFLICT_CLAUSE = `
  ON CONFLICT DO UPDATE SET
    priority = min(priority, excluded.priority),
    isWifiOnly = min(isWifiOnly, excluded.isWifiOnly),
    attemptCount = 0,
    notBeforeMs = 0`;

/** False when the job was cancelled, as by the purge of its post. */
export const hasJob = async (
  executor: SqlExecutor,
  table: JobTable,
  jobId: number,
): Promise<boolean> => {
  const rows = await executor.query(`SELECT 1 FROM ${table} WHERE id = ?`, [
    jobId,
  ]);
  return rows.length > 0;
};

export const deleteJob = async (
  transaction: SqlExecutor,
  table: JobTable,
  jobId: number,
): Promise<void> => {
  await transaction.run(`DELETE FROM ${table} WHERE id = ?`, [jobId]);
};

export const delayJob = async (
  transaction: SqlExecutor,
  table: JobTable,
  jobId: number,
  {attemptCount, notBeforeMs}: {attemptCount: number; notBeforeMs: number},
): Promise<void> => {
  await transaction.run(
    `UPDATE ${table} SET attemptCount = ?, notBeforeMs = ? WHERE id = ?`,
    [attemptCount, notBeforeMs, jobId],
  );
};

/** Makes the delayed jobs up to `maxPriority` due at once. */
export const clearJobDelays = async (
  executor: SqlExecutor,
  table: JobTable,
  maxPriority: number,
): Promise<void> => {
  await executor.run(
    `UPDATE ${table} SET notBeforeMs = 0 WHERE notBeforeMs > 0 AND +priority <= ?`,
    [maxPriority],
  );
};

/** Milliseconds until the next delayed job is due; null when none is delayed. */
export const selectNextJobDelay = async (
  executor: SqlExecutor,
  table: JobTable,
  nowMs: number,
): Promise<number | null> => {
  const [row] = await executor.query<{dueMs: number | null}>(
    `SELECT min(notBeforeMs) AS dueMs FROM ${table} WHERE notBeforeMs > 0 AND notBeforeMs > ?`,
    [nowMs],
  );
  return row.dueMs === null ? null : row.dueMs - nowMs;
};
