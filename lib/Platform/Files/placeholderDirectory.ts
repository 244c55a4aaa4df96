import type {ExternalDirectory} from '../../../types/files';
import {getFileName, getParentPath, joinPath} from './paths';

export const DOWNLOAD_TIMEOUT_MS = 120_000;

/** An iOS directory as it is on disk, where `.name.icloud` stands for an item that is not downloaded. */
export interface OnDiskDirectory extends ExternalDirectory {
  /** Resolves when the item has replaced its placeholder; rejects after `DOWNLOAD_TIMEOUT_MS`. */
  downloadItem(relativePath: string): Promise<void>;
}

const PLACEHOLDER_NAME_PATTERN = /^\.(.+)\.icloud$/;

const getPlaceholderPath = (path: string): string =>
  joinPath(getParentPath(path), `.${getFileName(path)}.icloud`);

/** Presents each placeholder as the item that it stands for, and downloads it on first access. */
export const resolvePlaceholders = (
  directory: OnDiskDirectory,
): ExternalDirectory => {
  const checkExists = async (path: string): Promise<boolean> =>
    (await directory.getFileSize(path)) !== null;

  const ensureDownloaded = async (path: string): Promise<void> => {
    if (path === '' || (await checkExists(path))) {
      return;
    }
    await ensureDownloaded(getParentPath(path));
    if (await checkExists(getPlaceholderPath(path))) {
      await directory.downloadItem(path);
    }
  };

  const removePlaceholder = async (path: string): Promise<void> => {
    await ensureDownloaded(getParentPath(path));
    await directory.remove(getPlaceholderPath(path));
  };

  return {
    name: directory.name,
    listNames: async path => {
      await ensureDownloaded(path);
      const names = (await directory.listNames(path)).map(name =>
        name.replace(PLACEHOLDER_NAME_PATTERN, '$1'),
      );
      return Array.from(new Set(names));
    },
    getFileSize: async path => {
      await ensureDownloaded(path);
      return directory.getFileSize(path);
    },
    copyFromLocal: async (localPath, path) => {
      await removePlaceholder(path);
      await directory.copyFromLocal(localPath, path);
    },
    copyToLocal: async (path, localPath) => {
      await ensureDownloaded(path);
      await directory.copyToLocal(path, localPath);
    },
    remove: async path => {
      await removePlaceholder(path);
      await directory.remove(path);
    },
    release: () => directory.release(),
  };
};
