import {createPostSet} from '../../../lib/Database/postSet';
import {DEFAULT_QUERY} from '../../../lib/Helpers/defaultQuery';
import {ratePosts} from '../../../lib/Services/Organizing/postEdits';
import {
  deletePosts,
  undoDeletion,
} from '../../../lib/Services/Posts/deletePosts';
import {listAllPostIds} from '../../../lib/Services/Search/searchPosts';
import {waitUntil, type TestVault} from '../../support/testVault';
import {createSearch, loadPages, openList} from './listScenario';

/** Commits `postCount` posts that sort above all others, as an import does. */
const insertNewestPosts = async (vault: TestVault, postCount: number) => {
  const postIds = Array.from({length: postCount}, (_, index) =>
    String(index + 1),
  );
  const posts = createPostSet(postIds);
  await vault.database.run(
    `INSERT INTO posts (id, url, savedAt)
     SELECT value, 'https://x.com/i/status/' || value, '2099-01-01T00:00:00.000Z' FROM (${posts.sql})`,
    posts.parameters,
  );
  vault.changes.emit({postIds});
};

describe('paging', () => {
  test('the pages add up to every post, in order', async () => {
    const {vault, list} = await openList(150);

    await loadPages(list, 150);

    expect(list.getState().postIds).toEqual(
      await listAllPostIds(vault, DEFAULT_QUERY),
    );
  });

  test('the total count arrives after the page', async () => {
    const {list} = await openList(150);
    const updates = [];
    list.subscribe(({postIds, totalCount}) =>
      updates.push([postIds.length, totalCount]),
    );

    list.setQuery({
      ...DEFAULT_QUERY,
      sort: {field: 'rating', direction: 'descending'},
    });
    await waitUntil(() => updates.length === 2);

    expect(updates).toEqual([
      [60, null],
      [60, 150],
    ]);
  });
});

describe('typing', () => {
  test('a result for an earlier keystroke is never shown', async () => {
    const {list} = await openList(150);
    const shownTexts = new Set();
    list.subscribe(({query}) => shownTexts.add(query.searchText));

    list.setQuery(createSearch('t'));
    list.setQuery(createSearch('the'));
    await waitUntil(() => shownTexts.has('the'));

    expect([...shownTexts]).toEqual(['the']);
  });

  test('keystrokes during a query start no query of their own', async () => {
    const {list, query} = await openList(150);

    ['zzz1', 'zzz12', 'zzz123', 'zzz1234'].forEach(text =>
      list.setQuery(createSearch(text)),
    );
    await waitUntil(() => list.getState().query.searchText === 'zzz1234');

    const searchedTexts = JSON.stringify(query.mock.calls).match(/zzz\d+/g);
    expect([...new Set(searchedTexts)]).toEqual(['zzz1', 'zzz1234']);
  });

  test('a search without results is not an empty list', async () => {
    const {list} = await openList(5);

    list.setQuery(createSearch('zzz1'));
    await waitUntil(() => list.getState().totalCount === 0);

    expect(list.getState().isScopeEmpty).toBe(false);
  });
});

describe('changes to the vault', () => {
  test('only the changed post is read again', async () => {
    const {vault, list, listReadPostIds} = await openList(600);
    await loadPages(list, 600);
    const [postId] = list.getState().postIds;
    const earlierReadCount = listReadPostIds().length;
    const {postsById} = list.getState();

    await ratePosts(vault, [postId], (postsById.get(postId).rating + 1) % 6);
    await waitUntil(() => list.getState().postsById !== postsById);

    expect(listReadPostIds().slice(earlierReadCount)).toEqual([postId]);
  });

  test('a change to all posts reads only those near the viewport', async () => {
    const {vault, list, query, listReadPostIds} = await openList(600);
    await loadPages(list, 600);
    list.setFirstVisibleIndex(500);
    query.mockClear();

    vault.changes.emit({postIds: 'all'});
    await waitUntil(() => listReadPostIds().length > 0);

    expect(listReadPostIds()).toHaveLength(90);
  });

  test('a post that changed far from the viewport is current once it is near', async () => {
    const {vault, list} = await openList(300);
    await loadPages(list, 300);
    list.setFirstVisibleIndex(250);
    const [postId] = list.getState().postIds;
    const {updatedAt, rating} = list.getState().postsById.get(postId);
    await ratePosts(vault, [postId], (rating + 1) % 6);

    list.setFirstVisibleIndex(0);
    await waitUntil(
      () => list.getState().postsById.get(postId).updatedAt !== updatedAt,
    );

    expect(list.getState().postsById.get(postId).rating).toBe((rating + 1) % 6);
  });

  test('a new post is first in a list that is at the top', async () => {
    const {vault, list} = await openList(150);

    await insertNewestPosts(vault, 1);
    await waitUntil(() => list.getState().totalCount === 151);

    expect(list.getState().postIds[0]).toBe('1');
  });

  test('an import above the viewport keeps the visible post in the list', async () => {
    const {vault, list} = await openList(300);
    list.setFirstVisibleIndex(50);
    const visibleId = list.getState().postIds[50];

    await insertNewestPosts(vault, 1000);
    await waitUntil(() => list.getState().totalCount === 1300);

    expect(list.getState().postIds.indexOf(visibleId)).toBe(1050);
  });

  test('an import above the viewport reads none of its posts', async () => {
    const {vault, list, listReadPostIds} = await openList(300);
    list.setFirstVisibleIndex(50);

    await insertNewestPosts(vault, 1000);
    await waitUntil(() => list.getState().totalCount === 1300);

    expect(listReadPostIds().filter(id => id.length <= 4)).toEqual([]);
  });

  test('Undo puts a deleted post back at its index', async () => {
    const {vault, list} = await openList(5);
    const {postIds} = list.getState();
    const deletion = await deletePosts(vault, [postIds[2]], {
      shouldKeepMedia: true,
    });
    await waitUntil(() => list.getState().totalCount === 4);

    await undoDeletion(vault, deletion);
    await waitUntil(() => list.getState().totalCount === 5);

    expect(list.getState().postIds).toEqual(postIds);
  });
});

describe('an inactive list', () => {
  test('runs no query', async () => {
    const {vault, list, query} = await openList(5);
    list.setActive(false);

    await insertNewestPosts(vault, 1);
    await vault.waitUntilIdle();

    expect(query).toHaveBeenCalledTimes(0);
  });

  test('catches up when it becomes active', async () => {
    const {vault, list} = await openList(5);
    list.setActive(false);
    await insertNewestPosts(vault, 1);

    list.setActive(true);
    await waitUntil(() => list.getState().totalCount === 6);

    expect(list.getState().postIds[0]).toBe('1');
  });
});

describe('a failed query', () => {
  const failNextRefresh = async ({vault, list, query}) => {
    query.mockRejectedValueOnce(new Error('disk I/O error'));
    await insertNewestPosts(vault, 1);
    await waitUntil(() => list.getState().hasFailed);
    vault.loggedErrors.splice(0);
  };

  test('keeps the posts that are shown', async () => {
    const scenario = await openList(5);

    await failNextRefresh(scenario);

    expect(scenario.list.getState().postIds).toHaveLength(5);
  });

  test('runs again on retry', async () => {
    const scenario = await openList(5);
    await failNextRefresh(scenario);

    scenario.list.retry();
    await waitUntil(() => scenario.list.getState().totalCount === 6);

    expect(scenario.list.getState().hasFailed).toBe(false);
  });
});
