import {seedSyntheticVault} from '../../../dev/syntheticVault/seedSyntheticVault';
import {DEFAULT_QUERY} from '../../../lib/Helpers/defaultQuery';
import {
  createPostListStore,
  type PostListStore,
} from '../../../lib/Stores/postListStore';
import {
  createTestVault,
  registerCleanup,
  waitUntil,
} from '../../support/testVault';

const POST_READ_PATTERN = /AS postJson/;

/** An active list over `postCount` invented posts, with its first page and its count loaded. */
export const openList = async (postCount: number) => {
  const vault = await createTestVault();
  await seedSyntheticVault(vault, {postCount, seed: 1});
  await vault.waitUntilIdle();

  // The list gets its own handle, so that the queries of the background tasks are not recorded.
  const query = jest.fn(vault.database.query);
  const list = createPostListStore(
    {...vault, database: {...vault.database, query}},
    DEFAULT_QUERY,
  );
  registerCleanup(list.watchChanges());
  registerCleanup(() => list.setActive(false));
  list.setActive(true);
  await waitUntil(() => list.getState().totalCount !== null);
  query.mockClear();

  const listReadPostIds = () =>
    query.mock.calls
      .filter(([sql]) => POST_READ_PATTERN.test(sql))
      .flatMap(([, parameters]) => JSON.parse(parameters[0]));
  return {vault, list, query, listReadPostIds};
};

export const loadPages = async (list: PostListStore, postCount: number) => {
  while (list.getState().postIds.length < postCount) {
    const {postIds} = list.getState();
    list.loadMore();
    await waitUntil(() => list.getState().postIds !== postIds);
  }
};

export const createSearch = (searchText: string) => ({
  ...DEFAULT_QUERY,
  searchText,
});
