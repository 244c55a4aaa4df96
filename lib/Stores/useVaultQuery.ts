import isEqual from 'fast-deep-equal';
import {useCallback, useEffect, useState} from 'react';
import type {Vault, VaultChange} from '../Services/Vault/vault';
import {useVault} from './vaultContext';

const RELOAD_PAUSE_FACTOR = 4;
const MAX_RELOAD_PAUSE_MS = 1000;

/** The pause before a load is repeated is a multiple of its duration, so slow queries stay rare. */
export const getReloadPauseMs = (startMs: number): number =>
  Math.min(RELOAD_PAUSE_FACTOR * (Date.now() - startMs), MAX_RELOAD_PAUSE_MS);

export interface VaultQuery<Data> {
  /** Undefined until the first load ends. It keeps the previous value while another `load` runs. */
  data: Data | undefined;
  hasFailed: boolean;
  reload(): void;
}

/**
 * Runs `load`, and again after each change to the vault that `shouldReload` accepts. Both functions
 * must be stable (module-level or `useCallback`). A stale result never replaces a newer one, and an
 * equal result causes no render.
 */
export const useVaultQuery = <Data>(
  load: (vault: Vault) => Promise<Data>,
  shouldReload?: (change: VaultChange) => boolean,
): VaultQuery<Data> => {
  const vault = useVault();
  const [data, setData] = useState<Data>();
  const [hasFailed, setHasFailed] = useState(false);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    let isBusy = false;
    let isStale = false;
    let pauseTimer: ReturnType<typeof setTimeout> | undefined;

    const runLoad = async (): Promise<void> => {
      isBusy = true;
      isStale = false;
      const startMs = Date.now();
      try {
        const result = await load(vault);
        if (!isCancelled) {
          setData(previous => (isEqual(previous, result) ? previous : result));
          setHasFailed(false);
        }
      } catch (error) {
        if (!isCancelled) {
          vault.logError(error);
          setHasFailed(true);
        }
      }
      isBusy = isStale && !isCancelled;
      if (isBusy) {
        pauseTimer = setTimeout(runLoad, getReloadPauseMs(startMs));
      }
    };

    const unsubscribe = vault.changes.subscribe(change => {
      if (shouldReload?.(change) ?? true) {
        isStale = true;
        if (!isBusy) {
          runLoad();
        }
      }
    });
    runLoad();

    return () => {
      isCancelled = true;
      clearTimeout(pauseTimer);
      unsubscribe();
    };
  }, [vault, load, shouldReload, reloadCount]);

  const reload = useCallback(() => setReloadCount(count => count + 1), []);
  return {data, hasFailed, reload};
};

/** A `shouldReload` for a query that runs once. */
export const ignoreChanges = (): boolean => false;
