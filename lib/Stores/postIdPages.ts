import type {PostIdPage, PostQuery} from '../../types/postQuery';
import {countPosts, listPostIds} from '../Services/Search/searchPosts';
import type {Vault} from '../Services/Vault/vault';

export const PAGE_SIZE = 60;

/** The ids of all loaded pages, and the cursor after the last. */
export interface LoadedPages extends PostIdPage {
  /** Null until it is counted. */
  totalCount: number | null;
}

export const appendPage = async (
  vault: Vault,
  query: PostQuery,
  {postIds, nextCursor}: PostIdPage,
  limit = PAGE_SIZE,
): Promise<PostIdPage> => {
  const page = await listPostIds(vault, query, {cursor: nextCursor, limit});
  // A post whose sort key changed between the two reads can be in both.
  return {
    postIds: [...new Set([...postIds, ...page.postIds])],
    nextCursor: page.nextCursor,
  };
};

/** Reads the order and the count again: to the depth of `previous`, or one page without it. */
export const reloadPages = async (
  vault: Vault,
  query: PostQuery,
  previous: LoadedPages | null,
): Promise<LoadedPages> => {
  const limit = Math.max(previous?.postIds.length ?? 0, PAGE_SIZE);
  const page = await listPostIds(vault, query, {limit});
  if (!page.nextCursor) {
    return {...page, totalCount: page.postIds.length};
  }
  const totalCount = await countPosts(vault, query);
  // Posts added above the viewport must not push the visible ones out of the loaded pages.
  const addedCount = totalCount - (previous?.totalCount ?? totalCount);
  return {
    ...(addedCount > 0
      ? await appendPage(vault, query, page, addedCount)
      : page),
    totalCount,
  };
};

/** Follows the post at `index` into `nextIds`. The top stays the top. */
export const translateIndex = (
  index: number,
  previousIds: readonly string[],
  nextIds: readonly string[],
): number => {
  const nextIndex = index > 0 ? nextIds.indexOf(previousIds[index]) : 0;
  return nextIndex >= 0 ? nextIndex : Math.min(index, nextIds.length);
};
