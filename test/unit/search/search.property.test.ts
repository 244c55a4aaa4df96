import fc from 'fast-check';
import {
  updateDocumentBatch,
  updateTrigramBatch,
} from '../../../lib/Database/Search/indexing';
import {
  addPostsToCollection,
  createCollection,
  removePostsFromCollection,
} from '../../../lib/Services/Organizing/collections';
import {
  ratePosts,
  setPostNote,
} from '../../../lib/Services/Organizing/postEdits';
import {selectTagByName} from '../../../lib/Database/tags';
import {
  addTagsToPosts,
  deleteTag,
  mergeTags,
  removeTagsFromPosts,
  renameTag,
} from '../../../lib/Services/Organizing/tags';
import {
  deletePosts,
  undoDeletion,
} from '../../../lib/Services/Posts/deletePosts';
import {purgeDeletedPosts} from '../../../lib/Services/Posts/purgePosts';
import {ALL_SORTS} from '../../support/searchOracle';
import {expectOracleResults} from './oracleComparison';
import {createVaultWithPosts, storePost} from './searchScenario';

// Few words, names and dates, so that matches and ties are frequent.
const WORDS =
  'Café cafeteria ÉTÉ the THEORY 東京 京都 🌋 مَرْحَبًا a% b_ (c*)'.split(' ');
const HANDLES = ['ada', 'Adam', 'lin'];
const TAG_NAMES = ['Noël', 'noel', 'birds', '大阪'];
const DAYS = ['2026-03-07', '2026-03-08', '2026-03-09'];

const word = fc.constantFrom(...WORDS);
const text = fc.array(word, {maxLength: 5}).map(words => words.join(' '));
const postId = fc.integer({min: 1, max: 16}).map(String);
const postIds = fc.uniqueArray(postId, {minLength: 1, maxLength: 8});
const tagName = fc.constantFrom(...TAG_NAMES);
const day = fc.constantFrom(...DAYS);
const timestamp = fc
  .tuple(day, fc.constantFrom('00:00:00.000', '23:59:59.999'))
  .map(parts => new Date(parts.join('T')).toISOString());
const mediaKind = fc.constantFrom('video', 'gif', 'image');

const post = fc.record({
  id: postId,
  text,
  authorHandle: fc.constantFrom(...HANDLES),
  savedAt: timestamp,
  postedAt: fc.option(timestamp),
  contentLevel: fc.constantFrom(3, 3, 3, 0),
  media: fc.array(fc.record({kind: mediaKind, altText: word}), {maxLength: 2}),
});

const getTagId = async (vault, name) =>
  (await selectTagByName(vault.database, name))?.id ?? 'absent';

/** As the Tags screen does: a rename onto another tag merges the two. */
const renameOrMergeTag = async (vault, name, newName) => {
  const tag = await selectTagByName(vault.database, name);
  const target = await selectTagByName(vault.database, newName);
  if (tag) {
    await (target
      ? mergeTags(vault, tag.id, target.id)
      : renameTag(vault, tag.id, newName));
  }
};

const EDITS_BY_NAME = {
  store: ({vault}, values) => storePost(vault, values.post),
  rate: ({vault}, values) => ratePosts(vault, values.postIds, values.rating),
  note: ({vault}, values) => setPostNote(vault, values.postIds[0], values.text),
  tag: ({vault}, values) =>
    addTagsToPosts(vault, values.postIds, [values.name]),
  untag: async ({vault}, values) =>
    removeTagsFromPosts(vault, values.postIds, [
      await getTagId(vault, values.name),
    ]),
  renameTag: ({vault}, values) =>
    renameOrMergeTag(vault, values.name, values.newName),
  deleteTag: async ({vault}, values) =>
    deleteTag(vault, await getTagId(vault, values.name)),
  collect: ({vault, collectionId}, values) =>
    addPostsToCollection(vault, values.postIds, collectionId),
  uncollect: ({vault, collectionId}, values) =>
    removePostsFromCollection(vault, values.postIds, collectionId),
  delete: async ({vault, deletions}, values) =>
    deletions.push(
      await deletePosts(vault, values.postIds.slice(0, 2), {
        shouldKeepMedia: false,
      }),
    ),
  undo: ({vault, deletions}) =>
    deletions.length > 0 && undoDeletion(vault, deletions.pop()),
  purge: ({vault}) => purgeDeletedPosts(vault, () => []),
  updateDocuments: ({vault}) => updateDocumentBatch(vault.database),
  updateTrigrams: ({vault}) => updateTrigramBatch(vault.database),
};

const edit = fc.record({
  editName: fc.constantFrom(
    ...Object.keys(EDITS_BY_NAME),
    'tag',
    'updateTrigrams',
  ),
  post,
  postIds,
  text,
  rating: fc.integer({min: 0, max: 5}),
  name: tagName,
  newName: tagName,
});

/** Most members of a query are unset, or nearly every result would be empty. */
const setRarely = (arbitrary, unsetValue) =>
  fc.oneof(
    {arbitrary: fc.constant(unsetValue), weight: 6},
    {arbitrary, weight: 1},
  );

const term = fc
  .tuple(
    fc.array(word, {minLength: 1, maxLength: 2}),
    fc.nat(1),
    fc.integer({min: 1, max: 8}),
  )
  .map(([words, start, length]) =>
    [...words.join(' ')].slice(start, start + length).join(''),
  );

const search = fc.record({
  terms: fc.array(term, {maxLength: 2}),
  authorHandles: setRarely(fc.subarray(HANDLES), []),
  sort: fc.constantFrom(...ALL_SORTS),
  limit: fc.integer({min: 1, max: 5}),
  tagNames: setRarely(fc.subarray(TAG_NAMES, {maxLength: 2}), []),
  isUntagged: setRarely(fc.constant(true), false),
  isInCollection: setRarely(fc.constant(true), false),
  filter: fc.record({
    mediaTypes: setRarely(fc.subarray(['video', 'gif', 'image', 'text']), []),
    rating: setRarely(fc.constantFrom('unrated', 1, 3, 5), null),
    states: setRarely(fc.subarray(['saved', 'archived', 'failed']), []),
    hasMedia: setRarely(fc.constant(true), false),
    dateRange: setRarely(
      fc.record({
        field: fc.constantFrom('savedAt', 'postedAt'),
        firstDay: fc.constantFrom(DAYS[0], DAYS[1]),
        lastDay: fc.constantFrom(DAYS[1], DAYS[2]),
      }),
      null,
    ),
  }),
});

const resolveSearch = async ({vault, collectionId}, generated) => {
  const tagIds = await Promise.all(
    generated.tagNames.map(name => getTagId(vault, name)),
  );
  return {
    ...generated,
    filter: {
      ...generated.filter,
      tags: generated.isUntagged ? 'untagged' : tagIds,
      collectionId: generated.isInCollection ? collectionId : null,
    },
  };
};

/** No text holds a tag name, so these find a document that an edit to tags left outdated. */
const TAG_SEARCHES = ['noel', 'birds', '大阪'].map(name => ({
  terms: [name],
  sort: ALL_SORTS[0],
  limit: 20,
}));

const round = fc.record({
  edits: fc.array(edit, {minLength: 4, maxLength: 10}),
  searches: fc.array(search, {minLength: 3, maxLength: 4}),
});

test('every search equals the oracle after random edits, however far indexing is', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(post, {minLength: 15, maxLength: 20}),
      fc.array(round, {minLength: 4, maxLength: 6}),
      async (posts, rounds) => {
        const vault = await createVaultWithPosts(posts);
        const {id: collectionId} = await createCollection(vault, 'Trips');
        const state = {vault, collectionId, deletions: []};
        for (const {edits, searches} of rounds) {
          for (const values of edits) {
            await EDITS_BY_NAME[values.editName](state, values);
          }
          await expectOracleResults(vault, [
            ...TAG_SEARCHES,
            ...(await Promise.all(
              searches.map(item => resolveSearch(state, item)),
            )),
          ]);
        }
      },
    ),
    {seed: 1, numRuns: 25},
  );
});
