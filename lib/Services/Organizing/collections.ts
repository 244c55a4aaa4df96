import type {CollectionSummary} from '../../../types/organizing';
import type {Collection} from '../../../types/post';
import {
  attachToCollection,
  deleteCollectionRow,
  findOrCreateCollection,
  selectCollection,
  selectCollectionByName,
  selectCollectionsWithCovers,
  updateCollectionName,
  updateCollectionOrder,
} from '../../Database/collections';
import type {SqlExecutor} from '../../Database/database';
import {
  COLLECTION_MEMBERSHIPS,
  countMemberships,
  createGroupPostSet,
  deleteMemberships,
  filterByMembership,
} from '../../Database/memberships';
import {advanceUpdatedAt} from '../../Database/postEdits';
import {createPostSet} from '../../Database/postSet';
import {UserError} from '../../Helpers/userError';
import {parseCollectionName} from '../../Helpers/userText';
import type {Vault} from '../Vault/vault';
import {runEdit} from './runEdit';

/** In the user's order. */
export const listCollections = async ({
  database,
}: Vault): Promise<CollectionSummary[]> => {
  const collections = await selectCollectionsWithCovers(database);
  const postCounts = await countMemberships(database, COLLECTION_MEMBERSHIPS);
  return collections.map(collection => ({
    ...collection,
    postCount: postCounts[collection.id] ?? 0,
  }));
};

export const getCollection = (
  vault: Vault,
  collectionId: string,
): Promise<Collection | null> => selectCollection(vault.database, collectionId);

/** How many of the posts each collection holds, by collection id. A count of 0 is omitted. */
export const countPostsByCollection = (
  vault: Vault,
  postIds: readonly string[],
): Promise<Record<string, number>> =>
  countMemberships(
    vault.database,
    COLLECTION_MEMBERSHIPS,
    createPostSet(postIds),
  );

const checkCollectionExists = async (
  executor: SqlExecutor,
  collectionId: string,
): Promise<void> => {
  if (!(await selectCollection(executor, collectionId))) {
    throw new UserError('That collection no longer exists. Choose another.');
  }
};

/** Rejects a name that a collection other than `ownId` has. */
const parseUniqueName = async (
  executor: SqlExecutor,
  typedName: string,
  ownId?: string,
): Promise<string> => {
  const name = parseCollectionName(typedName);
  const namesake = await selectCollectionByName(executor, name);
  if (namesake && namesake.id !== ownId) {
    throw new UserError(
      `A collection named “${namesake.name}” already exists. Choose another name.`,
    );
  }
  return name;
};

export const createCollection = (
  vault: Vault,
  typedName: string,
): Promise<Collection> =>
  runEdit(vault, [], async transaction =>
    findOrCreateCollection(
      transaction,
      await parseUniqueName(transaction, typedName),
    ),
  );

/** Edits no post, because a restore matches collections by id. */
export const renameCollection = (
  vault: Vault,
  collectionId: string,
  typedName: string,
): Promise<void> =>
  runEdit(vault, [], async transaction => {
    await checkCollectionExists(transaction, collectionId);
    const name = await parseUniqueName(transaction, typedName, collectionId);
    await updateCollectionName(transaction, collectionId, name);
  });

export const reorderCollections = (
  vault: Vault,
  collectionIds: readonly string[],
): Promise<void> =>
  runEdit(vault, [], transaction =>
    updateCollectionOrder(transaction, collectionIds),
  );

/** The posts stay in the vault. */
export const deleteCollection = (
  vault: Vault,
  collectionId: string,
): Promise<void> =>
  runEdit(vault, 'all', async (transaction, now) => {
    const posts = createGroupPostSet(COLLECTION_MEMBERSHIPS, collectionId);
    await advanceUpdatedAt(transaction, posts, now);
    await deleteCollectionRow(transaction, collectionId);
  });

export const addPostsToCollection = (
  vault: Vault,
  postIds: readonly string[],
  collectionId: string,
): Promise<void> =>
  runEdit(vault, postIds, async (transaction, now) => {
    await checkCollectionExists(transaction, collectionId);
    const posts = createPostSet(postIds);
    await advanceUpdatedAt(
      transaction,
      filterByMembership(COLLECTION_MEMBERSHIPS, posts, collectionId, false),
      now,
    );
    await attachToCollection(transaction, posts, collectionId, now);
  });

export const removePostsFromCollection = (
  vault: Vault,
  postIds: readonly string[],
  collectionId: string,
): Promise<void> =>
  runEdit(vault, postIds, async (transaction, now) => {
    const posts = createPostSet(postIds);
    await advanceUpdatedAt(
      transaction,
      filterByMembership(COLLECTION_MEMBERSHIPS, posts, collectionId, true),
      now,
    );
    await deleteMemberships(
      transaction,
      COLLECTION_MEMBERSHIPS,
      posts,
      collectionId,
    );
  });
