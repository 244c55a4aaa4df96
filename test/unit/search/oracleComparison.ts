import {
  countPosts,
  getAdjacentPostIds,
  listAllPostIds,
} from '../../../lib/Services/Search/searchPosts';
import type {Vault} from '../../../lib/Services/Vault/vault';
import type {PostFilter, PostSort} from '../../../types/postQuery';
import {
  filterByText,
  loadOraclePosts,
  matchesFilter,
  sortPosts,
} from '../../support/searchOracle';
import {buildQuery, readAllPages} from './searchScenario';

interface Search {
  /** Words or phrases. */
  terms: string[];
  authorHandles?: string[];
  filter?: Partial<PostFilter>;
  sort: PostSort;
  /** The page size. */
  limit: number;
}

/** Compares the pages, Select all, the count and the neighbors of each search with the oracle. */
export const expectOracleResults = async (vault: Vault, searches: Search[]) => {
  const posts = await loadOraclePosts(vault);
  for (const {terms, authorHandles = [], filter, sort, limit} of searches) {
    const searchText = [
      ...terms.map(term => `"${term}"`),
      ...authorHandles.map(handle => `from:${handle}`),
    ].join(' ');
    const query = buildQuery({searchText, filter, sort});
    const matches = filterByText(posts, terms, authorHandles).filter(post =>
      matchesFilter(post, query.filter),
    );
    const expectedIds = sortPosts(matches, sort).map(post => post.id);

    expect(await readAllPages(vault, query, limit)).toEqual(expectedIds);
    expect(await listAllPostIds(vault, query)).toEqual(expectedIds);
    expect(await countPosts(vault, query)).toBe(expectedIds.length);
    expect(
      await getAdjacentPostIds(vault, query, expectedIds[1] ?? '0'),
    ).toEqual({
      previousPostId: expectedIds[1] ? expectedIds[0] : null,
      nextPostId: expectedIds[2] ?? null,
    });
  }
};
