import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useLayoutEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import type {PostQuery} from '../../types/postQuery';
import {createPostListStore, type PostListStore} from './postListStore';
import type {PostQueryStore} from './postQueryStore';
import {useSetting} from './useSetting';
import {useVault} from './vaultContext';

/** The user's query as the layout needs it: the grid lists only posts that have media. */
export const useLayoutQuery = (queryStore: PostQueryStore): PostQuery => {
  const query = useStore(queryStore);
  const hasMedia = useSetting('vaultLayout') === 'grid';
  return useMemo(
    () => ({...query, filter: {...query.filter, hasMedia}}),
    [query, hasMedia],
  );
};

/** A list that follows `queryStore` and the vault while the calling screen is focused. */
export const usePostList = (queryStore: PostQueryStore): PostListStore => {
  const vault = useVault();
  const query = useLayoutQuery(queryStore);
  const listStore = useMemo(
    () => createPostListStore(vault, queryStore.getInitialState()),
    [vault, queryStore],
  );

  useLayoutEffect(() => listStore.setQuery(query), [listStore, query]);
  useEffect(() => listStore.watchChanges(), [listStore]);
  useFocusEffect(
    useCallback(() => {
      listStore.setActive(true);
      return () => listStore.setActive(false);
    }, [listStore]),
  );

  return listStore;
};
