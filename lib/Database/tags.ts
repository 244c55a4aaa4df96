import {v4 as createUuid} from 'uuid';
import type {Tag} from '../../types/post';
import {getNameKey} from '../Helpers/userText';
import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';

/** By name, ignoring case. */
export const selectTags = (executor: SqlExecutor): Promise<Tag[]> =>
  executor.query<Tag>('SELECT id, name FROM tags ORDER BY nameKey');

export const selectTag = async (
  executor: SqlExecutor,
  tagId: string,
): Promise<Tag | null> => {
  const [tag] = await executor.query<Tag>(
    'SELECT id, name FROM tags WHERE id = ?',
    [tagId],
  );
  return tag ?? null;
};

export const selectTagByName = async (
  executor: SqlExecutor,
  name: string,
): Promise<Tag | null> => {
  const [tag] = await executor.query<Tag>(
    'SELECT id, name FROM tags WHERE nameKey = ?',
    [getNameKey(name)],
  );
  return tag ?? null;
};

/** `name` is a result of `parseTagName`. An existing tag keeps its spelling. */
export const findOrCreateTag = async (
  transaction: SqlExecutor,
  name: string,
): Promise<Tag> => {
  const existingTag = await selectTagByName(transaction, name);
  if (existingTag) {
    return existingTag;
  }
  const id = createUuid();
  await transaction.run(
    'INSERT INTO tags (id, name, nameKey) VALUES (?, ?, ?)',
    [id, name, getNameKey(name)],
  );
  return {id, name};
};

/** Leaves `updatedAt` unchanged. */
export const attachTag = async (
  transaction: SqlExecutor,
  posts: PostSet,
  tagId: string,
): Promise<void> => {
  await transaction.run(
    `INSERT INTO post_tags (postId, tagId)
     SELECT id, ? FROM posts WHERE id IN (${posts.sql}) ON CONFLICT DO NOTHING`,
    [tagId, ...posts.parameters],
  );
};

export const updateTagName = async (
  transaction: SqlExecutor,
  tagId: string,
  name: string,
): Promise<void> => {
  await transaction.run('UPDATE tags SET name = ?, nameKey = ? WHERE id = ?', [
    name,
    getNameKey(name),
    tagId,
  ]);
};

export const deleteTagRow = async (
  transaction: SqlExecutor,
  tagId: string,
): Promise<void> => {
  await transaction.run('DELETE FROM tags WHERE id = ?', [tagId]);
};
