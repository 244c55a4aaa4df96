import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import type {Vault} from '../Services/Vault/vault';
import {useVaultQuery, type VaultQuery} from './useVaultQuery';

/**
 * A `useVaultQuery` for a screen that stays mounted under others. It runs no query while the screen
 * is hidden, which would delay the visible one, and catches up when the screen is focused again.
 */
export const useFocusedVaultQuery = <Data>(
  load: (vault: Vault) => Promise<Data>,
): VaultQuery<Data> => {
  const navigation = useNavigation();
  const isStaleRef = useRef(false);
  const shouldReload = useCallback(() => {
    isStaleRef.current = !navigation.isFocused();
    return !isStaleRef.current;
  }, [navigation]);
  const query = useVaultQuery(load, shouldReload);

  const {reload} = query;
  useFocusEffect(
    useCallback(() => {
      if (isStaleRef.current) {
        isStaleRef.current = false;
        reload();
      }
    }, [reload]),
  );
  return query;
};
