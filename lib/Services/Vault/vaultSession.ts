import type {ServiceDependencies} from '../../../types/dependencies';
import {startBackgroundTasks} from './backgroundTasks';
import {openVault} from './openVault';
import type {Vault} from './vault';

/** An open vault whose background tasks run. */
export interface VaultSession {
  vault: Vault;
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

export const startVaultSession = async (
  dependencies: ServiceDependencies,
  settings: Vault['settings'],
  migrations?: Vault['migrations'],
): Promise<VaultSession> => {
  const vault = await openVault(dependencies, settings, migrations);
  const tasks = startBackgroundTasks(vault);
  return {
    vault,
    waitUntilIdle: tasks.waitUntilIdle,
    close: async () => {
      await tasks.stop();
      await vault.close();
    },
  };
};
