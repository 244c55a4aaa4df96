import {createStore} from 'zustand/vanilla';
import type {ServiceDependencies} from '../../../types/dependencies';
import {MIGRATIONS, type Migration} from '../../Database/migrations';
import {createEmitter} from '../../Helpers/emitter';
import {
  finishRebuild,
  monitorCorruption,
  reportCorruption,
} from '../Repair/recoveryNotices';
import {openCurrentDatabase} from '../Repair/upgradeDatabase';
import type {Vault} from './vault';
import {prepareVaultDirectories} from './vaultFiles';

export const DATABASE_NAME = 'vault.sqlite';

/** Migrates the database, or rebuilds it when it is corrupt or lost. After a rejection nothing stays open. */
export const openVault = async (
  dependencies: ServiceDependencies,
  settings: Vault['settings'],
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Vault> => {
  const {databaseDriver, fileSystem, networkMonitor} = dependencies;
  const directories = await prepareVaultDirectories(fileSystem);
  let vault: Vault | null = null;
  const database = await openCurrentDatabase({
    ...dependencies,
    directories,
    migrations,
    databaseName: DATABASE_NAME,
    databaseDriver: monitorCorruption(databaseDriver, async () => {
      if (vault) {
        await reportCorruption(vault);
      }
    }),
  });

  try {
    const initialNetworkType = await networkMonitor.getNetworkType();
    const network = createStore(() => ({networkType: initialNetworkType}));
    const unsubscribe = networkMonitor.subscribe(networkType =>
      network.setState({networkType}),
    );
    vault = {
      ...dependencies,
      database,
      directories,
      migrations,
      settings,
      network,
      changes: createEmitter(),
      close: async () => {
        unsubscribe();
        await database.close();
      },
    };
    await finishRebuild(vault);
    return vault;
  } catch (error) {
    await (vault ?? database).close().catch(dependencies.logError);
    throw error;
  }
};
