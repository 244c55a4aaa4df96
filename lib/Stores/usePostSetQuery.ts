import {useCallback} from 'react';
import type {Vault} from '../Services/Vault/vault';
import {useVaultQuery, type VaultQuery} from './useVaultQuery';

/** `useVaultQuery` for a module-level service that takes post ids. */
export const usePostSetQuery = <Data>(
  load: (vault: Vault, postIds: readonly string[]) => Promise<Data>,
  postIds: readonly string[],
): VaultQuery<Data> =>
  useVaultQuery(
    useCallback((vault: Vault) => load(vault, postIds), [load, postIds]),
  );
