import type {FetchOutcome} from '../../types/post';
import type {StatusLink} from '../Helpers/statusLinks';
import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';

/** Inserts the links that have no row, in order, and returns their ids. `links` holds no id twice. */
export const insertPosts = async (
  transaction: SqlExecutor,
  links: readonly StatusLink[],
  savedAt: string,
): Promise<string[]> => {
  const rows = await transaction.query<{id: string}>(
    `INSERT INTO posts (id, url, savedAt)
     SELECT value ->> 'statusId', value ->> 'url', ? FROM json_each(?)
     WHERE value ->> 'statusId' NOT IN (SELECT id FROM posts)
     ORDER BY key
     RETURNING id`,
    [savedAt, JSON.stringify(links)],
  );
  const postIds = rows.map(row => row.id);
  await transaction.run(
    'DELETE FROM tombstones WHERE postId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(postIds)],
  );
  return postIds;
};

export const setArchiveRequested = async (
  transaction: SqlExecutor,
  posts: PostSet,
  isArchiveRequested: boolean,
): Promise<void> => {
  await transaction.run(
    `UPDATE posts SET isArchiveRequested = ? WHERE id IN (${posts.sql})`,
    [Number(isArchiveRequested), ...posts.parameters],
  );
};

/** A post that was fetched before keeps its outcome, and so its state. */
export const setFetchOutcome = async (
  transaction: SqlExecutor,
  posts: PostSet,
  fetchOutcome: Exclude<FetchOutcome, 'fetched'>,
): Promise<void> => {
  await transaction.run(
    `UPDATE posts SET fetchOutcome = ? WHERE id IN (${posts.sql}) AND fetchOutcome <> 'fetched'`,
    [fetchOutcome, ...posts.parameters],
  );
};
