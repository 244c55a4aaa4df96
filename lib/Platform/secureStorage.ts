import type EncryptedStorage from 'react-native-encrypted-storage';
import type {KeyValueStorage} from '../../types/device';
import {hasErrorCode} from './errorCodes';

const IS_INITIALIZED_KEY = 'platform.isSecureStorageInitialized';
/** The keychain's `errSecItemNotFound`. */
const ITEM_NOT_FOUND_CODE = '-25300';

export const createSecureStorage = (
  encryptedStorage: typeof EncryptedStorage,
  settingsStorage: KeyValueStorage,
): KeyValueStorage => {
  // Keychain items outlive an uninstall and settings do not, so a new installation clears them.
  const clearPreviousInstallation = async (): Promise<void> => {
    if ((await settingsStorage.getItem(IS_INITIALIZED_KEY)) === null) {
      await encryptedStorage.clear();
      await settingsStorage.setItem(IS_INITIALIZED_KEY, 'true');
    }
  };

  let initialization: Promise<void> | undefined;
  const initializeStorage = (): Promise<void> =>
    (initialization ??= clearPreviousInstallation().catch(error => {
      initialization = undefined;
      throw error;
    }));

  return {
    getItem: async key => {
      await initializeStorage();
      return (await encryptedStorage.getItem(key)) ?? null;
    },
    setItem: async (key, value) => {
      await initializeStorage();
      await encryptedStorage.setItem(key, value);
    },
    removeItem: async key => {
      try {
        await encryptedStorage.removeItem(key);
      } catch (error) {
        if (!hasErrorCode(error, ITEM_NOT_FOUND_CODE)) {
          throw error;
        }
      }
    },
  };
};
