import fs from 'node:fs';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';
import {enableCloudSync} from '../../lib/Services/Backups/cloudSync';
import {listSnapshots} from '../../lib/Services/Backups/snapshotList';
import {
  addPostsToCollection,
  createCollection,
  listCollections,
} from '../../lib/Services/Organizing/collections';
import {
  deletePosts,
  UNDO_DURATION_MS,
} from '../../lib/Services/Posts/deletePosts';
import {getPost} from '../../lib/Services/Posts/readPosts';
import {advanceTime, createTestVault, type TestVault} from './testVault';

export const PHOTO_ID = SAMPLE_POSTS.onePhoto.statusId;
export const TWO_PHOTOS_ID = SAMPLE_POSTS.twoPhotos.statusId;
export const TEXT_ID = SAMPLE_POSTS.textOnly.statusId;

const DUMPED_TABLES = {
  posts: 'id',
  media_items: 'id',
  tags: 'id',
  post_tags: 'postId, tagId',
  collections: 'id',
  collection_posts: 'postId, collectionId',
  tombstones: 'postId',
};

/** Every row of the user's data, for comparing a vault with an earlier state of it. */
export const dumpTables = async ({database}: Pick<TestVault, 'database'>) => {
  const tables: Record<string, object[]> = {};
  for (const [table, order] of Object.entries(DUMPED_TABLES)) {
    tables[table] = await database.query(
      `SELECT * FROM ${table} ORDER BY ${order}`,
    );
  }
  return tables;
};

export const listMediaFileNames = (vault: TestVault) =>
  fs.readdirSync(vault.directories.media).sort();

export const listSnapshotKinds = async (vault: TestVault) =>
  (await listSnapshots(vault)).map(snapshot => snapshot.kind);

export const purgePosts = async (
  vault: TestVault,
  postIds: readonly string[],
  {shouldKeepMedia = false} = {},
) => {
  await deletePosts(vault, postIds, {shouldKeepMedia});
  await advanceTime(vault, UNDO_DURATION_MS);
};

/** Removes rows as damage does: with no tombstone, and leaving every file. */
export const removePostRows = (vault: TestVault, postIds: readonly string[]) =>
  vault.database.run(
    'DELETE FROM posts WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(postIds)],
  );

/** Creates the collection when the vault has none of that name. */
export const addToNamedCollection = async (
  vault: TestVault,
  postIds: readonly string[],
  name: string,
) => {
  const collection =
    (await listCollections(vault)).find(other => other.name === name) ??
    (await createCollection(vault, name));
  await addPostsToCollection(vault, postIds, collection.id);
  return collection;
};

export const getPostEdits = async (vault: TestVault, postId: string) => {
  const post = await getPost(vault, postId);
  const collections = await listCollections(vault);
  return {
    rating: post.rating,
    note: post.note,
    tags: post.tags.map(tag => tag.name),
    collections: collections
      .filter(collection => post.collectionIds.includes(collection.id))
      .map(collection => collection.name)
      .sort(),
  };
};

export const turnOnCloudSync = async (vault: TestVault) => {
  await enableCloudSync(vault);
  await vault.waitUntilIdle();
};

/** Another installation that shares the cloud directory of `firstPhone`. Both then sync. */
export const createSecondPhone = async (
  firstPhone: TestVault,
  {postIds = []}: {postIds?: readonly string[]} = {},
) => {
  const secondPhone = await createTestVault({postIds});
  secondPhone.cloudDrive.directory = firstPhone.cloudDrive.directory;
  await turnOnCloudSync(firstPhone);
  await turnOnCloudSync(secondPhone);
  return secondPhone;
};
