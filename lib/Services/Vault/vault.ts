import type {StoreApi} from 'zustand/vanilla';
import type {ServiceDependencies} from '../../../types/dependencies';
import type {NetworkType} from '../../../types/device';
import type {Settings} from '../../../types/settings';
import type {Database} from '../../Database/database';
import type {Migration} from '../../Database/migrations';
import type {Emitter} from '../../Helpers/emitter';
import type {VaultDirectories} from './vaultFiles';

export interface VaultChange {
  /** Empty when only tags or collections changed. */
  postIds: readonly string[] | 'all';
}

/** An open vault: the first parameter of every service. */
export interface Vault extends ServiceDependencies {
  database: Database;
  directories: VaultDirectories;
  /** Also applied to an older snapshot before it is restored. */
  migrations: readonly Migration[];
  settings: StoreApi<Settings>;
  network: StoreApi<{networkType: NetworkType}>;
  /** Emits after each commit. Screens reload and the queues look for jobs. */
  changes: Emitter<VaultChange>;
  close(): Promise<void>;
}

/** Returns a getter that calls `create` once per vault, for a feature's in-memory state. */
export const memoizePerVault = <Value>(
  create: (vault: Vault) => Value,
): ((vault: Vault) => Value) => {
  const valuesByVault = new WeakMap<Vault, Value>();
  return vault => {
    if (!valuesByVault.has(vault)) {
      valuesByVault.set(vault, create(vault));
    }
    return valuesByVault.get(vault) as Value;
  };
};

export const getCurrentTimestamp = ({clock}: Pick<Vault, 'clock'>): string =>
  new Date(clock.now()).toISOString();

export const isOnline = (vault: Vault): boolean =>
  vault.network.getState().networkType !== 'none';
