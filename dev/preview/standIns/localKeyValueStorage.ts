import type {KeyValueStorage} from '../../../types/device';

export interface LocalKeyValueStorage extends KeyValueStorage {
  clear(): void;
}

/** The `localStorage` entries whose keys start with `namespace`. */
export const createLocalKeyValueStorage = (
  namespace: string,
): LocalKeyValueStorage => {
  const prefix = `${namespace}:`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    clear: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => localStorage.removeItem(key)),
  };
};
