import isEqual from 'fast-deep-equal';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '../../types/device';
import type {PostIdPage, PostQuery} from '../../types/postQuery';
import {getSearchTerms} from '../Helpers/searchText';
import {countPosts, listPostIds} from '../Services/Search/searchPosts';
import type {Vault} from '../Services/Vault/vault';
import {createPostCache, type PostsById} from './postCache';
import {
  appendPage,
  PAGE_SIZE,
  reloadPages,
  translateIndex,
  type LoadedPages,
} from './postIdPages';
import {getReloadPauseMs} from './useVaultQuery';

/** After a new query, the count waits this long, so that it does not delay the next keystroke. */
const COUNT_DELAY_MS = 200;

export interface PostListState extends LoadedPages {
  /** The query that `postIds` answers; null until the first page is loaded. */
  query: PostQuery | null;
  highlightTerms: readonly string[];
  /** Current near the viewport. Elsewhere a post can be absent or out of date. */
  postsById: PostsById;

  /** No post matches even without the search and the filters. */
  isScopeEmpty: boolean;
  hasFailed: boolean;
}

export interface PostListStore extends StoreApi<PostListState> {
  /** Records the vault's changes until the result is called. */
  watchChanges(): Unsubscribe;
  /** An inactive list runs no query. */
  setActive(isActive: boolean): void;
  setQuery(query: PostQuery): void;
  setFirstVisibleIndex(index: number): void;
  loadMore(): void;
  retry(): void;
}

const reuseIfEqual = <Value>(previous: Value, next: Value): Value =>
  isEqual(previous, next) ? previous : next;

/**
 * A live list that runs one query at a time. It holds the ids of all loaded pages, which are cheap
 * to read again after a change, and reads whole posts only near the viewport.
 */
export const createPostListStore = (
  vault: Vault,
  scope: PostQuery,
): PostListStore => {
  const store = createStore<PostListState>(() => ({
    query: null,
    highlightTerms: [],
    postIds: [],
    nextCursor: null,
    postsById: new Map(),
    totalCount: null,
    isScopeEmpty: false,
    hasFailed: false,
  }));
  const cache = createPostCache(vault);
  let requestedQuery = scope;
  let firstVisibleIndex = 0;
  let isActive = false;
  let isRunning = false;
  let isStale = false;
  let isMoreRequested = false;
  let hasViewportMoved = false;
  let pauseTimer: ReturnType<typeof setTimeout> | null = null;

  const loadPostsNear = (
    postIds: readonly string[],
    index: number,
  ): Promise<PostsById> =>
    cache.load(
      postIds.slice(Math.max(0, index - PAGE_SIZE / 2), index + PAGE_SIZE),
    );

  const checkScopeEmpty = async ({postIds}: PostIdPage): Promise<boolean> =>
    postIds.length === 0 &&
    (await listPostIds(vault, scope, {limit: 1})).postIds.length === 0;

  /** Delays the count and the refresh. */
  const pause = (durationMs: number): void => {
    clearTimeout(pauseTimer ?? undefined);
    pauseTimer = setTimeout(() => {
      pauseTimer = null;
      runSteps();
    }, durationMs);
  };

  const loadFirstPage = async (query: PostQuery): Promise<void> => {
    isStale = false;
    const page = await listPostIds(vault, query, {limit: PAGE_SIZE});
    if (query !== requestedQuery) {
      return;
    }
    const postsById = await cache.load(page.postIds);
    const isScopeEmpty = await checkScopeEmpty(page);
    cache.retain(page.postIds);
    firstVisibleIndex = 0;
    isMoreRequested = false;
    store.setState(({highlightTerms}) => ({
      ...page,
      query,
      postsById,
      isScopeEmpty,
      highlightTerms: reuseIfEqual(
        highlightTerms,
        getSearchTerms(query.searchText),
      ),
      totalCount: page.nextCursor ? null : page.postIds.length,
    }));
    if (page.nextCursor) {
      pause(COUNT_DELAY_MS);
    }
  };

  const loadVisiblePosts = async (): Promise<void> => {
    hasViewportMoved = false;
    store.setState({
      postsById: await loadPostsNear(
        store.getState().postIds,
        firstVisibleIndex,
      ),
    });
  };

  const loadNextPage = async (query: PostQuery): Promise<void> => {
    const previous = store.getState();
    const page = await appendPage(vault, query, previous);
    const postsById = await cache.load(
      page.postIds.slice(previous.postIds.length),
    );
    isMoreRequested = false;
    store.setState({...page, postsById});
  };

  const refresh = async (query: PostQuery): Promise<void> => {
    isStale = false;
    const startMs = Date.now();
    const previous = store.getState();
    const page = await reloadPages(
      vault,
      query,
      firstVisibleIndex > 0 ? previous : null,
    );
    const getNextVisibleIndex = (): number =>
      translateIndex(firstVisibleIndex, previous.postIds, page.postIds);
    const postsById = await loadPostsNear(page.postIds, getNextVisibleIndex());
    const isScopeEmpty = await checkScopeEmpty(page);
    // Computed again, because the user can scroll during the reads.
    firstVisibleIndex = getNextVisibleIndex();
    store.setState({
      ...page,
      postIds: reuseIfEqual(previous.postIds, page.postIds),
      postsById,
      isScopeEmpty,
    });
    pause(getReloadPauseMs(startMs));
  };

  /** Starts the most urgent pending work; null when there is none. */
  const startNextStep = (): Promise<void> | null => {
    const {query, nextCursor, totalCount, hasFailed} = store.getState();
    if (!isActive || hasFailed) {
      return null;
    }
    if (query !== requestedQuery) {
      return loadFirstPage(requestedQuery);
    }
    if (hasViewportMoved) {
      return loadVisiblePosts();
    }
    if (isMoreRequested && nextCursor) {
      return loadNextPage(query);
    }
    if (pauseTimer !== null) {
      return null;
    }
    if (isStale) {
      return refresh(query);
    }
    return totalCount === null
      ? countPosts(vault, query).then(count =>
          store.setState({totalCount: count}),
        )
      : null;
  };

  const runSteps = async (): Promise<void> => {
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      for (let step = startNextStep(); step; step = startNextStep()) {
        await step;
      }
    } catch (error) {
      cache.invalidate('all');
      isStale = true;
      // The vault closes under a list that is being unmounted.
      if (isActive) {
        vault.logError(error);
        store.setState(({query, postIds}) => ({
          hasFailed: true,
          postIds: query === requestedQuery ? postIds : [],
        }));
      }
    }
    isRunning = false;
  };

  const retry = (): void => {
    if (store.getState().hasFailed) {
      store.setState(({query, postIds}) => ({
        hasFailed: false,
        query: postIds.length > 0 ? query : null,
      }));
    }
    runSteps();
  };

  return {
    ...store,
    retry,
    watchChanges: () =>
      vault.changes.subscribe(({postIds}) => {
        cache.invalidate(postIds);
        isStale = true;
        runSteps();
      }),
    setActive: value => {
      isActive = value;
      clearTimeout(pauseTimer ?? undefined);
      pauseTimer = null;
      retry();
    },
    setQuery: query => {
      requestedQuery = reuseIfEqual(requestedQuery, query);
      retry();
    },
    setFirstVisibleIndex: index => {
      firstVisibleIndex = index;
      hasViewportMoved = true;
      runSteps();
    },
    loadMore: () => {
      isMoreRequested = store.getState().nextCursor !== null;
      runSteps();
    },
  };
};
