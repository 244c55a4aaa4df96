import {createContext, useContext} from 'react';
import type {NativeViews} from '../../types/views';
import type {Vault} from '../Services/Vault/vault';

export const VaultContext = createContext<Vault | null>(null);

export const NativeViewsContext = createContext<NativeViews | null>(null);

export const useVault = (): Vault => {
  const vault = useContext(VaultContext);
  if (!vault) {
    throw new Error('useVault was called outside VaultContext');
  }
  return vault;
};

export const useNativeViews = (): NativeViews => {
  const views = useContext(NativeViewsContext);
  if (!views) {
    throw new Error('useNativeViews was called outside NativeViewsContext');
  }
  return views;
};
