import {createStore} from 'zustand/vanilla';
import type {ServiceDependencies} from '../../../types/dependencies';
import {openDatabase} from '../../Database/database';
import {
  migrateDatabase,
  MIGRATIONS,
  type Migration,
} from '../../Database/migrations';
import {createEmitter} from '../../Helpers/emitter';
import type {Vault} from './vault';
import {prepareVaultDirectories} from './vaultFiles';

export const DATABASE_NAME = 'vault.sqlite';

export const openVault = async (
  dependencies: ServiceDependencies,
  settings: Vault['settings'],
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Vault> => {
  const directories = await prepareVaultDirectories(dependencies.fileSystem);
  const database = await openDatabase(
    dependencies.databaseDriver,
    DATABASE_NAME,
  );
  await migrateDatabase(database, migrations);

  const initialNetworkType = await dependencies.networkMonitor.getNetworkType();
  const network = createStore(() => ({networkType: initialNetworkType}));
  const unsubscribe = dependencies.networkMonitor.subscribe(networkType =>
    network.setState({networkType}),
  );

  return {
    ...dependencies,
    database,
    directories,
    settings,
    network,
    changes: createEmitter(),
    close: async () => {
      unsubscribe();
      await database.close();
    },
  };
};
