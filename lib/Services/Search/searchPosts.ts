import type {
  PageCursor,
  PostIdPage,
  PostQuery,
  PostSort,
} from '../../../types/postQuery';
import {countMatches} from '../../Database/Search/postCounts';
import {
  selectAllPostIds,
  selectSortedPosts,
  selectSortKey,
} from '../../Database/Search/postLists';
import {planQuery} from '../../Database/Search/queryPlan';
import type {Vault} from '../Vault/vault';

export const listPostIds = async (
  {database}: Vault,
  query: PostQuery,
  {cursor, limit}: {cursor?: PageCursor | null; limit: number},
): Promise<PostIdPage> => {
  const plan = await planQuery(database, query);
  const posts = await selectSortedPosts(database, plan, {
    afterKey: cursor ? String(cursor[0]) : null,
    // The extra post shows whether another page follows.
    limit: limit + 1,
  });
  return {
    postIds: posts.slice(0, limit).map(post => post.id),
    nextCursor: posts.length > limit ? [posts[limit - 1].sortKey] : null,
  };
};

export const listAllPostIds = async (
  {database}: Vault,
  query: PostQuery,
): Promise<string[]> =>
  selectAllPostIds(database, await planQuery(database, query));

export const countPosts = async (
  {database}: Vault,
  query: PostQuery,
): Promise<number> => {
  // Any order gives the same count. This one reads the fewest pages.
  const field = query.filter.dateRange?.field ?? 'savedAt';
  const sort: PostSort = {field, direction: 'ascending'};
  return countMatches(database, await planQuery(database, {...query, sort}));
};

export interface AdjacentPostIds {
  previousPostId: string | null;
  nextPostId: string | null;
}

/** The matches on either side of the post's sort position. The post itself need not match. */
export const getAdjacentPostIds = async (
  {database}: Vault,
  query: PostQuery,
  postId: string,
): Promise<AdjacentPostIds> => {
  const plan = await planQuery(database, query);
  const {order} = plan;
  const afterKey = await selectSortKey(database, order, postId);
  if (afterKey === null) {
    return {previousPostId: null, nextPostId: null};
  }
  const findNeighborId = async (
    isDescending: boolean,
  ): Promise<string | null> => {
    const [post] = await selectSortedPosts(
      database,
      {...plan, order: {...order, isDescending}},
      {afterKey, limit: 1},
    );
    return post?.id ?? null;
  };
  return {
    previousPostId: await findNeighborId(!order.isDescending),
    nextPostId: await findNeighborId(order.isDescending),
  };
};
