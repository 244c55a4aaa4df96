import type {Unsubscribe} from '../../types/device';
import {memoizePerVault, type Vault} from '../Services/Vault/vault';

const getHolders = memoizePerVault(() => new Set<symbol>());

/** The platform has one flag, so the screen stays awake until every holder has called its result. */
export const acquireKeepAwake = (vault: Vault): Unsubscribe => {
  const holders = getHolders(vault);
  const holder = Symbol();
  holders.add(holder);
  vault.screenLock.setKeepAwake(true);
  return () => {
    holders.delete(holder);
    vault.screenLock.setKeepAwake(holders.size > 0);
  };
};
