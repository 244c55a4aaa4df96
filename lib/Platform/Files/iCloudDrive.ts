import type {CloudStorage} from 'react-native-cloud-storage';
import type {Clock} from '../../../types/device';
import type {CloudDrive} from '../../../types/files';
import {waitForDelay} from '../delay';
import {catchAbsentPath} from './absentPath';
import type {OnDiskDirectory} from './placeholderDirectory';
import {DOWNLOAD_TIMEOUT_MS, resolvePlaceholders} from './placeholderDirectory';

const POLL_INTERVAL_MS = 250;

/** `storage` must use the iCloud provider and the Documents scope, which the Files app shows. */
export const createICloudDrive = (
  storage: CloudStorage,
  clock: Clock,
): CloudDrive => {
  const directory: OnDiskDirectory = {
    name: 'iCloud Drive',
    listNames: path =>
      catchAbsentPath(storage.readdir(path), () => storage.exists(path), []),
    getFileSize: path =>
      catchAbsentPath<number | null>(
        storage.stat(path).then(({size}) => size),
        () => storage.exists(path),
        null,
      ),
    // The iCloud provider ignores `mimeType`.
    copyFromLocal: (localPath, path) =>
      storage.uploadFile(path, localPath, {
        mimeType: 'application/octet-stream',
      }),
    copyToLocal: (path, localPath) => storage.downloadFile(path, localPath),
    // `unlink` also removes a directory with its content.
    remove: path =>
      catchAbsentPath(
        storage.unlink(path),
        () => storage.exists(path),
        undefined,
      ),
    downloadItem: async path => {
      await storage.triggerSync(path);
      let waitedMs = 0;
      while (!(await storage.exists(path))) {
        if (waitedMs >= DOWNLOAD_TIMEOUT_MS) {
          throw new Error(
            `iCloud download timed out: path=${path}, timeoutMs=${DOWNLOAD_TIMEOUT_MS}`,
          );
        }
        await waitForDelay(clock, POLL_INTERVAL_MS);
        waitedMs += POLL_INTERVAL_MS;
      }
    },
    release: async () => {},
  };

  // An account can be signed in while the app has no container; `exists` then rejects.
  const checkAvailable = async (): Promise<boolean> =>
    (await storage.isCloudAvailable()) &&
    storage.exists('').then(
      () => true,
      () => false,
    );

  return {
    kind: 'icloud',
    requestAccess: async () => true,
    openDirectory: async () =>
      (await checkAvailable()) ? resolvePlaceholders(directory) : null,
  };
};
