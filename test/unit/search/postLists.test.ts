import {ratePosts} from '../../../lib/Services/Organizing/postEdits';
import {deletePosts} from '../../../lib/Services/Posts/deletePosts';
import {
  countPostsByDay,
  getDateBounds,
} from '../../../lib/Services/Search/calendarCounts';
import {
  getAdjacentPostIds,
  listPostIds,
} from '../../../lib/Services/Search/searchPosts';
import {
  buildQuery,
  createVaultWithIds,
  createVaultWithPosts,
  readAllPages,
  storePost,
} from './searchScenario';

const getLocalNoon = (day: string) => new Date(`${day}T12:00`).toISOString();

const createDatedVault = async () => {
  const vault = await createVaultWithPosts([
    {
      id: '1',
      savedAt: getLocalNoon('2026-05-03'),
      postedAt: getLocalNoon('2024-02-29'),
    },
    {id: '2', savedAt: getLocalNoon('2026-05-01'), postedAt: null},
    {
      id: '3',
      savedAt: getLocalNoon('2026-05-02'),
      postedAt: getLocalNoon('2024-02-01'),
    },
    {
      id: '4',
      savedAt: getLocalNoon('2026-05-03'),
      postedAt: getLocalNoon('2024-03-01'),
    },
  ]);
  await ratePosts(vault, ['1', '3'], 5);
  return vault;
};

test.each([
  ['savedAt', 'descending', ['4', '1', '3', '2']],
  ['savedAt', 'ascending', ['2', '3', '1', '4']],
  ['postedAt', 'descending', ['4', '1', '3', '2']],
  ['postedAt', 'ascending', ['3', '1', '4', '2']],
  ['rating', 'descending', ['1', '3', '4', '2']],
  ['rating', 'ascending', ['2', '4', '3', '1']],
] as const)('sorts by %s, %s', async (field, direction, expectedIds) => {
  const vault = await createDatedVault();
  const query = buildQuery({sort: {field, direction}});

  expect(await readAllPages(vault, query, 1)).toEqual(expectedIds);
});

test('a last page that is full has no cursor', async () => {
  const vault = await createVaultWithIds('1', '2');

  expect(await listPostIds(vault, buildQuery({}), {limit: 2})).toEqual({
    postIds: ['2', '1'],
    nextCursor: null,
  });
});

test('a post saved between two pages repeats no post', async () => {
  const vault = await createVaultWithIds('1', '2', '3');
  const query = buildQuery({});
  const {nextCursor: cursor} = await listPostIds(vault, query, {limit: 2});

  await storePost(vault, {id: '4'});

  const page = await listPostIds(vault, query, {cursor, limit: 2});
  expect(page.postIds).toEqual(['1']);
});

describe('getAdjacentPostIds', () => {
  test('gives no previous post at the start of the list', async () => {
    const vault = await createVaultWithIds('1', '2');

    expect(await getAdjacentPostIds(vault, buildQuery({}), '2')).toEqual({
      previousPostId: null,
      nextPostId: '1',
    });
  });

  test('works from a post that no longer matches', async () => {
    const vault = await createVaultWithIds('1', '2', '3', '4');
    const query = buildQuery({filter: {rating: 'unrated'}});

    await ratePosts(vault, ['2', '3'], 5);

    expect(await getAdjacentPostIds(vault, query, '3')).toEqual({
      previousPostId: '4',
      nextPostId: '1',
    });
  });

  test('gives none for an unknown post', async () => {
    const vault = await createVaultWithIds('1');

    expect(await getAdjacentPostIds(vault, buildQuery({}), '9')).toEqual({
      previousPostId: null,
      nextPostId: null,
    });
  });
});

describe('countPostsByDay', () => {
  const MAY = {field: 'savedAt', month: '2026-05'} as const;

  test('counts only the days of the month', async () => {
    const vault = await createDatedVault();
    const february = {field: 'postedAt', month: '2024-02'} as const;

    expect(await countPostsByDay(vault, buildQuery({}), february)).toEqual({
      '2024-02-01': 1,
      '2024-02-29': 1,
    });
  });

  test('applies the filter', async () => {
    const vault = await createDatedVault();
    const query = buildQuery({filter: {rating: 5}});

    expect(await countPostsByDay(vault, query, MAY)).toEqual({
      '2026-05-02': 1,
      '2026-05-03': 1,
    });
  });

  test('ignores the date range that is being chosen', async () => {
    const vault = await createDatedVault();
    const dateRange = {...MAY, firstDay: '2026-05-01', lastDay: '2026-05-01'};
    const query = buildQuery({filter: {dateRange}});

    expect(await countPostsByDay(vault, query, MAY)).toEqual({
      '2026-05-01': 1,
      '2026-05-02': 1,
      '2026-05-03': 2,
    });
  });
});

describe('getDateBounds', () => {
  test('omits unknown dates and deleted posts', async () => {
    const vault = await createDatedVault();
    await deletePosts(vault, ['4'], {shouldKeepMedia: false});

    expect(await getDateBounds(vault, 'postedAt')).toEqual({
      firstDay: '2024-02-01',
      lastDay: '2024-02-29',
    });
  });

  test('is null when no date is known', async () => {
    const vault = await createVaultWithIds('1');

    expect(await getDateBounds(vault, 'postedAt')).toBeNull();
  });
});
