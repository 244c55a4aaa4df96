import {validate as isUuid} from 'uuid';
import type {ExternalDirectory} from '../../../types/files';
import type {
  CloudListing,
  CloudStore,
  StoredSnapshot,
} from '../../../types/snapshot';
import {UserError} from '../../Helpers/userError';
import type {Vault} from '../Vault/vault';
import {runWithTemporaryPath} from '../Vault/vaultFiles';
import {
  copyManifestToLocal,
  copySnapshotToExternal,
  copySnapshotToLocal,
  removeExternalSnapshot,
} from './externalSnapshots';
import {joinSnapshotPath} from './localSnapshots';
import {listParts, MANIFEST_NAME} from './manifest';
import {rethrowAsUserError, SnapshotRefusal} from './snapshotErrors';

const ROOT_NAME = 'Nuthatch Snapshots';

const MESSAGES = {
  icloud: {
    unavailable:
      'iCloud Drive is not available. Sign in to iCloud and turn on iCloud Drive for Nuthatch in Settings.',
    read: "Couldn't download from iCloud Drive. Check your connection and try again.",
    write:
      "Couldn't save to iCloud Drive. Check that it has free space, then try again.",
  },
  directory: {
    unavailable:
      "Nuthatch can't open your sync folder. Choose the folder again.",
    read: "Couldn't read your sync folder. Check your connection and try again.",
    write:
      "Couldn't save to your sync folder. Check your connection and its free space, then try again.",
  },
};

const getRelativePath = (snapshotId: string): string =>
  joinSnapshotPath(ROOT_NAME, snapshotId);

/** Null when the directory is no snapshot, or none yet. Parts are compared by name: a size needs a download. */
const readCloudSnapshot = async (
  vault: Vault,
  externalDirectory: ExternalDirectory,
  snapshotId: string,
): Promise<StoredSnapshot | null> => {
  const relativePath = getRelativePath(snapshotId);
  const names = new Set(await externalDirectory.listNames(relativePath));
  if (!names.has(MANIFEST_NAME)) {
    return null;
  }
  return runWithTemporaryPath(vault, async localDirectory => {
    const manifest = await copyManifestToLocal(vault.fileSystem, {
      externalDirectory,
      relativePath,
      localDirectory,
    });
    const isComplete = listParts(manifest).every(part => names.has(part.name));
    return manifest.id === snapshotId && manifest.scope === 'vault'
      ? {manifest, isComplete}
      : null;
  });
};

const listCloudSnapshots = async (
  vault: Vault,
  externalDirectory: ExternalDirectory,
): Promise<CloudListing> => {
  const names = await externalDirectory.listNames(ROOT_NAME);
  // In parallel, because each manifest that is not downloaded yet can take until the timeout.
  const results = await Promise.allSettled(
    names
      .filter(isUuid)
      .map(snapshotId =>
        readCloudSnapshot(vault, externalDirectory, snapshotId),
      ),
  );
  return {
    snapshots: results.flatMap(result =>
      result.status === 'fulfilled' && result.value ? [result.value] : [],
    ),
    unavailableCount: results.filter(result => result.status === 'rejected')
      .length,
  };
};

/** The same store serves iCloud Drive, a picked Android directory and the local fake. */
export const createCloudStore = (vault: Vault): CloudStore => {
  const messages = MESSAGES[vault.cloudDrive.kind];

  const runWithDirectory = async <Result>(
    failureMessage: string,
    work: (directory: ExternalDirectory) => Promise<Result>,
  ): Promise<Result> => {
    const directory = await vault.cloudDrive
      .openDirectory()
      .catch(rethrowAsUserError(messages.unavailable));
    if (!directory) {
      throw new UserError(messages.unavailable);
    }
    try {
      return await work(directory).catch(rethrowAsUserError(failureMessage));
    } finally {
      await directory.release().catch(vault.logError);
    }
  };

  return {
    list: () =>
      runWithDirectory(messages.read, directory =>
        listCloudSnapshots(vault, directory),
      ),
    put: (localDirectory, manifest) =>
      runWithDirectory(messages.write, externalDirectory =>
        copySnapshotToExternal(manifest, {
          externalDirectory,
          relativePath: getRelativePath(manifest.id),
          localDirectory,
        }),
      ),
    get: (snapshotId, localDirectory, onProgress) =>
      runWithDirectory(messages.read, async externalDirectory => {
        const relativePath = getRelativePath(snapshotId);
        if ((await externalDirectory.listNames(relativePath)).length === 0) {
          throw new SnapshotRefusal('absent');
        }
        await copySnapshotToLocal(vault.fileSystem, {
          externalDirectory,
          relativePath,
          localDirectory,
          onProgress,
        });
      }),
    remove: snapshotId =>
      runWithDirectory(messages.write, directory =>
        removeExternalSnapshot(directory, getRelativePath(snapshotId)),
      ),
  };
};
