import {v4 as createUuid} from 'uuid';
import type {CollectionSummary} from '../../types/organizing';
import type {Collection} from '../../types/post';
import {getNameKey} from '../Helpers/userText';
import type {SqlExecutor} from './database';
import {DELETED_POST_IDS_SQL} from './memberships';
import type {PostSet} from './postSet';

const MAX_COVER_COUNT = 4;

/** The row id of the first media item with a thumbnail, for the post `member.postId`. */
const COVER_ROW_ID_SQL = `
  SELECT rowid FROM media_items
  WHERE postId = member.postId AND thumbnailPath IS NOT NULL ORDER BY sortIndex LIMIT 1`;

/** In the user's order. */
export const selectCollectionsWithCovers = async (
  executor: SqlExecutor,
): Promise<Omit<CollectionSummary, 'postCount'>[]> => {
  const rows = await executor.query<Collection & {coversJson: string}>(
    `SELECT id, name, sortIndex, (
       SELECT json_group_array(json_object('kind', kind, 'thumbnailPath', thumbnailPath)) FROM (
         SELECT kind, thumbnailPath
         FROM collection_posts AS member CROSS JOIN media_items AS cover ON cover.rowid = (${COVER_ROW_ID_SQL})
         WHERE collectionId = collections.id AND member.postId NOT IN (${DELETED_POST_IDS_SQL})
         ORDER BY addedAt DESC, member.postId DESC LIMIT ${MAX_COVER_COUNT})) AS coversJson
     FROM collections ORDER BY sortIndex, nameKey`,
  );
  return rows.map(({coversJson, ...collection}) => ({
    ...collection,
    covers: JSON.parse(coversJson),
  }));
};

const selectCollectionBy = async (
  executor: SqlExecutor,
  column: 'id' | 'nameKey',
  value: string,
): Promise<Collection | null> => {
  const [collection] = await executor.query<Collection>(
    `SELECT id, name, sortIndex FROM collections WHERE ${column} = ?`,
    [value],
  );
  return collection ?? null;
};

export const selectCollection = (
  executor: SqlExecutor,
  collectionId: string,
): Promise<Collection | null> =>
  selectCollectionBy(executor, 'id', collectionId);

export const selectCollectionByName = (
  executor: SqlExecutor,
  name: string,
): Promise<Collection | null> =>
  selectCollectionBy(executor, 'nameKey', getNameKey(name));

/** `name` is a result of `parseCollectionName`. A new collection comes last. */
export const findOrCreateCollection = async (
  transaction: SqlExecutor,
  name: string,
): Promise<Collection> => {
  const existingCollection = await selectCollectionByName(transaction, name);
  if (existingCollection) {
    return existingCollection;
  }
  const [collection] = await transaction.query<Collection>(
    `INSERT INTO collections (id, name, nameKey, sortIndex)
     SELECT ?, ?, ?, coalesce(max(sortIndex) + 1, 0) FROM collections
     RETURNING id, name, sortIndex`,
    [createUuid(), name, getNameKey(name)],
  );
  return collection;
};

/** Leaves `updatedAt` unchanged, and `addedAt` of the posts that are already in the collection. */
export const attachToCollection = async (
  transaction: SqlExecutor,
  posts: PostSet,
  collectionId: string,
  addedAt: string,
): Promise<void> => {
  await transaction.run(
    `INSERT INTO collection_posts (postId, collectionId, addedAt)
     SELECT id, ?, ? FROM posts WHERE id IN (${posts.sql}) ON CONFLICT DO NOTHING`,
    [collectionId, addedAt, ...posts.parameters],
  );
};

export const updateCollectionName = async (
  transaction: SqlExecutor,
  collectionId: string,
  name: string,
): Promise<void> => {
  await transaction.run(
    'UPDATE collections SET name = ?, nameKey = ? WHERE id = ?',
    [name, getNameKey(name), collectionId],
  );
};

/** Collections that `collectionIds` omits follow the others, in their previous order. */
export const updateCollectionOrder = async (
  transaction: SqlExecutor,
  collectionIds: readonly string[],
): Promise<void> => {
  await transaction.run(
    `UPDATE collections SET sortIndex = newIndex FROM (
       SELECT collections.id AS collectionId,
         row_number() OVER (ORDER BY listed.key NULLS LAST, sortIndex, nameKey) - 1 AS newIndex
       FROM collections LEFT JOIN json_each(?) AS listed ON listed.value = collections.id)
     WHERE id = collectionId`,
    [JSON.stringify(collectionIds)],
  );
};

export const deleteCollectionRow = async (
  transaction: SqlExecutor,
  collectionId: string,
): Promise<void> => {
  await transaction.run('DELETE FROM collections WHERE id = ?', [collectionId]);
};
