import {findOrCreateCollection} from '../../lib/Database/collections';
import type {SqlExecutor} from '../../lib/Database/database';
import {createPostSet} from '../../lib/Database/postSet';
import {refreshPostStates} from '../../lib/Database/postStates';
import {findOrCreateTag} from '../../lib/Database/tags';
import {splitIntoBatches} from '../../lib/Helpers/batches';
import type {Vault} from '../../lib/Services/Vault/vault';
import {createRandom, repeat} from './random';
import {
  createAuthors,
  createPostRows,
  type SyntheticContext,
} from './syntheticPosts';
import {capitalizeWord, createVocabulary} from './vocabulary';

const TAG_COUNT = 200;
const COLLECTION_COUNT = 20;
const BATCH_SIZE = 2000;

/** The most frequent words, such as "the", make no believable names. */
const FIRST_NAME_RANK = 45;

/** The keys of each row are column names. A row that already exists is skipped. */
const insertRows = async (
  transaction: SqlExecutor,
  table: string,
  rows: readonly object[],
): Promise<void> => {
  if (rows.length > 0) {
    const columns = Object.keys(rows[0]);
    await transaction.run(
      `INSERT INTO ${table} (${columns.join(', ')})
       SELECT ${columns.map(column => `value ->> '${column}'`).join(', ')} FROM json_each(?)
       WHERE TRUE ON CONFLICT DO NOTHING`,
      [JSON.stringify(rows)],
    );
  }
};

interface GroupIds {
  tagIds: string[];
  collectionIds: string[];
}

const createGroups = async (
  transaction: SqlExecutor,
  {vocabulary}: SyntheticContext,
): Promise<GroupIds> => {
  const names = vocabulary.latinWords.slice(FIRST_NAME_RANK);
  const groupIds: GroupIds = {tagIds: [], collectionIds: []};
  for (const name of names.slice(0, TAG_COUNT)) {
    groupIds.tagIds.push((await findOrCreateTag(transaction, name)).id);
  }
  for (const name of names.slice(0, COLLECTION_COUNT).map(capitalizeWord)) {
    const collection = await findOrCreateCollection(transaction, name);
    groupIds.collectionIds.push(collection.id);
  }
  return groupIds;
};

const insertBatch = async (
  transaction: SqlExecutor,
  {random}: SyntheticContext,
  {tagIds, collectionIds}: GroupIds,
  rows: ReturnType<typeof createPostRows>[],
): Promise<void> => {
  const posts = rows.map(row => row.post);
  const postTags = posts
    .filter(() => random.isChance(0.4))
    .flatMap(post =>
      repeat(1 + random.getInteger(3), () => ({
        postId: post.id,
        tagId: random.pickByRank(tagIds),
      })),
    );
  const collectionPosts = posts
    .filter(() => random.isChance(0.2))
    .map(post => ({
      postId: post.id,
      collectionId: random.pickByRank(collectionIds),
      addedAt: post.savedAt,
    }));
  const mediaItems = rows.flatMap(row => row.media);
  await insertRows(transaction, 'posts', posts);
  await insertRows(transaction, 'media_items', mediaItems);
  await insertRows(transaction, 'post_tags', postTags);
  await insertRows(transaction, 'collection_posts', collectionPosts);
  await refreshPostStates(
    transaction,
    createPostSet(posts.map(post => post.id)),
  );
};

/**
 * Adds invented posts with media rows, tags, notes, collections, ratings and states. The same seed
 * gives the same posts. It writes no file and queues no fetch or download.
 */
export const seedSyntheticVault = async (
  vault: Vault,
  {postCount, seed}: {postCount: number; seed: number},
): Promise<void> => {
  const random = createRandom(seed);
  const context = {
    random,
    vocabulary: createVocabulary(random),
    authors: createAuthors(random),
  };
  const postIndexes = Array.from({length: postCount}, (_, index) => index);
  await vault.database.runTransaction(async transaction => {
    const groupIds = await createGroups(transaction, context);
    for (const batch of splitIntoBatches(postIndexes, BATCH_SIZE)) {
      const rows = batch.map(index =>
        createPostRows(context, index, postCount),
      );
      await insertBatch(transaction, context, groupIds, rows);
    }
  });
  vault.changes.emit({postIds: 'all'});
};
