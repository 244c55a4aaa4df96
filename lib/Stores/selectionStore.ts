import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PostQuery} from '../../types/postQuery';
import {listAllPostIds} from '../Services/Search/searchPosts';
import type {Vault} from '../Services/Vault/vault';

interface SelectionState {
  /** Empty outside the selection mode. */
  selectedIds: ReadonlySet<string>;
  /** The post whose swipe actions are open. */
  swipedPostId: string | null;
}

export type SelectionStore = StoreApi<SelectionState>;

export const createSelectionStore = (): SelectionStore =>
  createStore<SelectionState>(() => ({
    selectedIds: new Set(),
    swipedPostId: null,
  }));

export const clearSelection = (store: SelectionStore): void =>
  store.setState(store.getInitialState());

export const toggleSelection = (
  store: SelectionStore,
  postId: string,
): void => {
  const selectedIds = new Set(store.getState().selectedIds);
  if (!selectedIds.delete(postId)) {
    selectedIds.add(postId);
  }
  store.setState({selectedIds, swipedPostId: null});
};

/** Selects every post that matches `query`, loaded or not, unless the selection ended meanwhile. */
export const selectAllPosts = async (
  vault: Vault,
  store: SelectionStore,
  query: PostQuery,
): Promise<void> => {
  const postIds = await listAllPostIds(vault, query);
  if (store.getState().selectedIds.size > 0) {
    store.setState({selectedIds: new Set(postIds)});
  }
};

/** Deselects the posts that no longer match `query`, so that no action reaches a hidden post. */
export const pruneSelection = async (
  vault: Vault,
  store: SelectionStore,
  query: PostQuery,
): Promise<void> => {
  if (store.getState().selectedIds.size > 0) {
    const postIds = await listAllPostIds(vault, query);
    store.setState(({selectedIds}) => ({
      selectedIds: new Set(postIds.filter(id => selectedIds.has(id))),
    }));
  }
};
