import {ContentLevel} from '../../../types/content';
import type {FetchOutcome} from '../../../types/post';
import type {SqlExecutor} from '../database';
import type {PostSet} from '../postSet';

/** Where Repair found a trace of a post. */
type PostEvidence = 'mediaFile' | 'postFile';

/**
 * The posts that Repair restores. Only a media file that was kept on purpose outweighs a tombstone.
 * It is evaluated by each statement, so a post that is saved or deleted meanwhile is respected.
 */
export const LOST_POSTS: PostSet = {
  sql: `SELECT postId FROM temp.repair_candidates AS candidate
        WHERE NOT EXISTS (SELECT 1 FROM main.posts WHERE id = candidate.postId)
          AND NOT EXISTS (
            SELECT 1 FROM main.tombstones WHERE postId = candidate.postId AND NOT (isMediaKept AND hasMediaFile))`,
  parameters: [],
};

export const dropCandidateTable = async (
  executor: SqlExecutor,
): Promise<void> => {
  await executor.run('DROP TABLE IF EXISTS temp.repair_candidates');
};

export const createCandidateTable = async (
  executor: SqlExecutor,
): Promise<void> => {
  await dropCandidateTable(executor);
  await executor.run(
    `CREATE TEMP TABLE repair_candidates (
       postId TEXT PRIMARY KEY, hasMediaFile INTEGER NOT NULL DEFAULT 0, hasPostFile INTEGER NOT NULL DEFAULT 0
     ) WITHOUT ROWID`,
  );
};

export const insertCandidates = async (
  executor: SqlExecutor,
  postIds: readonly string[],
  evidence: PostEvidence,
): Promise<void> => {
  const column = evidence === 'mediaFile' ? 'hasMediaFile' : 'hasPostFile';
  await executor.run(
    `INSERT INTO temp.repair_candidates (postId, ${column}) SELECT value, 1 FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET ${column} = 1`,
    [JSON.stringify(postIds)],
  );
};

/** Adds the posts of the attached snapshot that have no row. */
export const insertSnapshotCandidates = async (
  executor: SqlExecutor,
): Promise<void> => {
  await executor.run(
    `INSERT INTO temp.repair_candidates (postId)
     SELECT id FROM snapshot.posts WHERE id NOT IN (SELECT id FROM main.posts) ON CONFLICT DO NOTHING`,
  );
};

export const hasLostPosts = async (executor: SqlExecutor): Promise<boolean> =>
  (await executor.query(`${LOST_POSTS.sql} LIMIT 1`)).length > 0;

export interface Candidate {
  postId: string;
  hasMediaFile: number;
}

/** The next lost posts, and the posts whose file can hold more content than their row. */
export const selectFileCandidates = (
  executor: SqlExecutor,
  afterPostId: string,
  limit: number,
): Promise<Candidate[]> =>
  executor.query<Candidate>(
    `SELECT postId, hasMediaFile FROM temp.repair_candidates AS listed
     WHERE postId > ? AND (
       EXISTS (${LOST_POSTS.sql} AND candidate.postId = listed.postId)
       OR (hasPostFile AND (SELECT contentLevel FROM main.posts WHERE id = listed.postId) < ${ContentLevel.complete}))
     ORDER BY postId LIMIT ?`,
    [afterPostId, limit],
  );

export interface LostPostRow {
  id: string;
  url: string;
  savedAt: string;
  fetchOutcome: FetchOutcome;
  isArchiveRequested: boolean;
}

/** Inserts those of `rows` that are still lost, and resolves with their number. */
export const insertLostPosts = async (
  transaction: SqlExecutor,
  rows: readonly LostPostRow[],
): Promise<number> => {
  const insertedRows = await transaction.query<{id: string}>(
    `INSERT INTO main.posts (id, url, savedAt, fetchOutcome, isArchiveRequested)
     SELECT value ->> 'id', value ->> 'url', value ->> 'savedAt', value ->> 'fetchOutcome', value ->> 'isArchiveRequested'
     FROM json_each(?) WHERE EXISTS (${LOST_POSTS.sql} AND candidate.postId = value ->> 'id')
     RETURNING id`,
    [JSON.stringify(rows)],
  );
  await transaction.run(
    `DELETE FROM main.tombstones WHERE postId IN (SELECT value ->> 'id' FROM json_each(?))`,
    [JSON.stringify(insertedRows)],
  );
  return insertedRows.length;
};

/** The next fetched posts, in the order of their ids. */
export const selectFetchedPostIds = async (
  executor: SqlExecutor,
  afterPostId: string,
  limit: number,
): Promise<string[]> => {
  const rows = await executor.query<{id: string}>(
    `SELECT id FROM main.posts WHERE id > ? AND fetchOutcome = 'fetched' ORDER BY id LIMIT ?`,
    [afterPostId, limit],
  );
  return rows.map(row => row.id);
};
