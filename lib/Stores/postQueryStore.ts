import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PostFilter, PostQuery} from '../../types/postQuery';
import {DEFAULT_QUERY, EMPTY_FILTER} from '../Helpers/defaultQuery';
import {memoizePerVault, type Vault} from '../Services/Vault/vault';

/** Its initial state is the scope of a list: the query without the user's search and filters. */
export type PostQueryStore = StoreApi<PostQuery>;

export const createPostQueryStore = (
  scope?: Partial<Pick<PostFilter, 'collectionId' | 'hasMissingMedia'>>,
): PostQueryStore =>
  createStore<PostQuery>(() => ({
    ...DEFAULT_QUERY,
    filter: {...EMPTY_FILTER, ...scope},
  }));

export const getVaultQueryStore = memoizePerVault(() => createPostQueryStore());

export const clearSearchAndFilters = (store: PostQueryStore): void =>
  store.setState({searchText: '', filter: store.getInitialState().filter});

/** Keeps the Vault's filter valid after a tag is merged into `newTagId`, or deleted (null). */
export const replaceVaultFilterTag = (
  vault: Vault,
  oldTagId: string,
  newTagId: string | null,
): void => {
  const store = getVaultQueryStore(vault);
  const {filter} = store.getState();
  if (filter.tags !== 'untagged' && filter.tags.includes(oldTagId)) {
    const tagIds = filter.tags.flatMap(id =>
      id === oldTagId ? (newTagId ?? []) : id,
    );
    store.setState({filter: {...filter, tags: [...new Set(tagIds)]}});
  }
};
