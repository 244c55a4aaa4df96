import {
  addPostsToCollection,
  createCollection,
  deleteCollection,
  removePostsFromCollection,
  renameCollection,
} from '../../../lib/Services/Organizing/collections';
import {
  ratePosts,
  setPostNote,
} from '../../../lib/Services/Organizing/postEdits';
import {
  addTagsToPosts,
  deleteTag,
  listTags,
  mergeTags,
  removeTagsFromPosts,
  renameTag,
} from '../../../lib/Services/Organizing/tags';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {createVaultWithIds} from '../search/searchScenario';

const EDIT_TIME = '2027-02-01T00:00:00.000Z';

/** Post 1 has the tag art and is in the collection Trips. Post 2 has the tag birds. */
const createScenario = async () => {
  const vault = await createVaultWithIds('1', '2');
  await addTagsToPosts(vault, ['1'], ['art']);
  await addTagsToPosts(vault, ['2'], ['birds']);
  const [artId, birdsId] = (await listTags(vault)).map(tag => tag.id);
  const {id: tripsId} = await createCollection(vault, 'Trips');
  await addPostsToCollection(vault, ['1'], tripsId);
  vault.clock.setDate(EDIT_TIME);
  return {vault, artId, birdsId, tripsId};
};

const BOTH = ['1', '2'];

test.each([
  ['a rating', ['2'], s => ratePosts(s.vault, ['2'], 3)],
  ['the same rating', [], s => ratePosts(s.vault, BOTH, 0)],
  ['a note', ['1'], s => setPostNote(s.vault, '1', 'Hello')],
  ['the same note', [], s => setPostNote(s.vault, '1', ' ')],
  ['adding a tag', ['2'], s => addTagsToPosts(s.vault, BOTH, ['ART'])],
  ['removing a tag', ['1'], s => removeTagsFromPosts(s.vault, BOTH, [s.artId])],
  ['renaming a tag', ['1'], s => renameTag(s.vault, s.artId, 'design')],
  ["changing a tag's case", [], s => renameTag(s.vault, s.artId, 'Art')],
  ['merging tags', ['1'], s => mergeTags(s.vault, s.artId, s.birdsId)],
  ['deleting a tag', ['1'], s => deleteTag(s.vault, s.artId)],
  ['collecting', ['2'], s => addPostsToCollection(s.vault, BOTH, s.tripsId)],
  [
    'uncollecting',
    ['1'],
    s => removePostsFromCollection(s.vault, BOTH, s.tripsId),
  ],
  ['renaming a collection', [], s => renameCollection(s.vault, s.tripsId, 'A')],
  ['deleting a collection', ['1'], s => deleteCollection(s.vault, s.tripsId)],
])('%s advances updatedAt of posts %j', async (_, expectedIds, edit) => {
  const scenario = await createScenario();

  await edit(scenario);

  const rows = await scenario.vault.database.query<{id: string}>(
    'SELECT id FROM posts WHERE updatedAt = ?',
    [EDIT_TIME],
  );
  expect(rows.map(row => row.id)).toEqual(expectedIds);
});

test('updatedAt advances by 1 ms when the clock went back', async () => {
  const vault = await createVaultWithIds('1');
  vault.clock.setDate('2027-12-31T23:59:59.999Z');
  await ratePosts(vault, ['1'], 1);
  vault.clock.setDate('2020-01-01T00:00:00.000Z');

  await ratePosts(vault, ['1'], 2);

  expect(await getPost(vault, '1')).toMatchObject({
    updatedAt: '2028-01-01T00:00:00.000Z',
  });
});
