import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {PostState} from '../../types/post';
import type {PostQuery} from '../../types/postQuery';
import {buildAuthorSearchText} from '../Helpers/searchText';
import {getVaultQueryStore} from './postQueryStore';
import {useVault} from './vaultContext';

interface VaultFilters {
  searchVault(searchText: string): void;
  filterByAuthor(authorHandle: string): void;
  filterByTag(tagId: string): void;
  filterByStates(states: readonly PostState[]): void;
}

/** Each function replaces the Vault's search and filter, keeps its sort, and opens the Vault tab. */
export const useVaultFilters = (): VaultFilters => {
  const store = getVaultQueryStore(useVault());
  const navigation = useNavigation();
  return useMemo(() => {
    const {filter} = store.getInitialState();
    const openVault = (query: Omit<PostQuery, 'sort'>): void => {
      store.setState(query);
      navigation.navigate('Tabs', {screen: 'Vault'}, {pop: true});
    };
    return {
      searchVault: searchText => openVault({searchText, filter}),
      filterByAuthor: authorHandle =>
        openVault({searchText: buildAuthorSearchText(authorHandle), filter}),
      filterByStates: states =>
        openVault({searchText: '', filter: {...filter, states}}),
      filterByTag: tagId =>
        openVault({searchText: '', filter: {...filter, tags: [tagId]}}),
    };
  }, [store, navigation]);
};
