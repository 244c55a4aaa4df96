import type {FileTotals} from '../../../types/storage';
import type {Vault} from '../Vault/vault';
import {sumTotals} from './measureFiles';

/** The databases that recovery renamed instead of removing them. */
const listCorruptDatabases = async (vault: Vault): Promise<string[]> =>
  (await vault.databaseDriver.listNames()).filter(name =>
    name.startsWith('corrupt-'),
  );

export const measureCorruptDatabases = async (
  vault: Vault,
): Promise<FileTotals> => {
  const names = await listCorruptDatabases(vault);
  const sizes = await Promise.all(
    names.map(name => vault.databaseDriver.getSize(name)),
  );
  return sumTotals(sizes.map(bytes => ({fileCount: 1, bytes})));
};

export const removeCorruptDatabases = async (vault: Vault): Promise<void> => {
  for (const name of await listCorruptDatabases(vault)) {
    await vault.databaseDriver.remove(name);
  }
  vault.changes.emit({postIds: []});
};
