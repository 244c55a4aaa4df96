import {seedSyntheticVault} from '../../../dev/syntheticVault/seedSyntheticVault';
import {DEFAULT_QUERY, EMPTY_FILTER} from '../../../lib/Helpers/defaultQuery';
import {ratePosts} from '../../../lib/Services/Organizing/postEdits';
import {
  clearSelection,
  createSelectionStore,
  pruneSelection,
  selectAllPosts,
  toggleSelection,
} from '../../../lib/Stores/selectionStore';
import {createTestVault} from '../../support/testVault';

const createSelection = (postIds: string[]) => {
  const store = createSelectionStore();
  postIds.forEach(postId => toggleSelection(store, postId));
  return store;
};

test('toggling a selected post deselects it', () => {
  const store = createSelection(['1', '2', '1']);

  expect([...store.getState().selectedIds]).toEqual(['2']);
});

test('Select all includes the posts beyond the first page', async () => {
  const vault = await createTestVault();
  await seedSyntheticVault(vault, {postCount: 500, seed: 1});
  const store = createSelection(['1']);

  await selectAllPosts(vault, store, DEFAULT_QUERY);

  expect(store.getState().selectedIds.size).toBe(500);
});

test('Select all does not restart a selection that was cancelled meanwhile', async () => {
  const vault = await createTestVault({postIds: ['1', '2']});
  const store = createSelection(['1']);

  const selecting = selectAllPosts(vault, store, DEFAULT_QUERY);
  clearSelection(store);
  await selecting;

  expect(store.getState().selectedIds.size).toBe(0);
});

test('a post that no longer matches the query leaves the selection', async () => {
  const vault = await createTestVault({postIds: ['1', '2', '3']});
  const store = createSelection(['1', '2']);
  await ratePosts(vault, ['1'], 5);

  await pruneSelection(vault, store, {
    ...DEFAULT_QUERY,
    filter: {...EMPTY_FILTER, rating: 'unrated'},
  });

  expect([...store.getState().selectedIds]).toEqual(['2']);
});
