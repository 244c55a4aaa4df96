import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ServiceDependencies} from '../../types/dependencies';
import {APPEARANCES, PALETTE_IDS, type Settings} from '../../types/settings';
import {UserError} from '../Helpers/userError';
import type {Vault} from './Vault/vault';

const STORAGE_KEY = 'settings';

// An absent or invalid member takes its default and leaves the others intact.
const settingsSchema = z.object({
  paletteId: z.enum(PALETTE_IDS).catch('harbor'),
  appearance: z.enum(APPEARANCES).catch('system'),
  vaultLayout: z.enum(['list', 'grid']).catch('list'),
  clipboardDetect: z.boolean().catch(true),
  autoArchive: z.boolean().catch(true),
  wifiOnly: z.boolean().catch(false),
  cloudSync: z.boolean().catch(false),
  xConnected: z.boolean().catch(false),
  isXSessionExpired: z.boolean().catch(false),
  isBulkFetchPaused: z.boolean().catch(false),
});

/** Never rejects: unreadable settings must not keep the vault from opening. */
export const loadSettings = async ({
  settingsStorage,
  logError,
}: ServiceDependencies): Promise<StoreApi<Settings>> => {
  const store = createStore<Settings>(() => settingsSchema.parse({}));
  try {
    const json = await settingsStorage.getItem(STORAGE_KEY);
    store.setState(settingsSchema.parse(JSON.parse(json ?? '{}')));
  } catch (error) {
    logError(error);
  }
  return store;
};

/** Applies `changes` at once, and reverts them when they cannot be stored. */
export const updateSettings = async (
  vault: Vault,
  changes: Partial<Settings>,
): Promise<void> => {
  const previousSettings = vault.settings.getState();
  vault.settings.setState(changes);
  try {
    await vault.settingsStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(vault.settings.getState()),
    );
  } catch (error) {
    vault.settings.setState(previousSettings);
    throw new UserError(
      "Couldn't save this setting. Free some space if this phone is full, then try again.",
      {cause: error},
    );
  }
};
