import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';
import type {CloudSyncStatus} from '../../../types/snapshot';
import {createEmitter} from '../../Helpers/emitter';
import {getUserMessage} from '../../Helpers/userError';
import {updateSettings} from '../settings';
import {memoizePerVault, type Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';
import {getSnapshotChanges} from './backupContext';
import {createCloudStore} from './cloudStore';
import {loadInstallationId} from './installation';
import {getSnapshotDirectory, listLocalSnapshots} from './localSnapshots';
import {verifyParts} from './manifest';
import {selectExpiredSnapshots} from './retention';
import {ignoreRefusal, rethrowAsUserError} from './snapshotErrors';

const isSyncOn = (vault: Vault): boolean => vault.settings.getState().cloudSync;

export const getCloudSyncStore = memoizePerVault(vault =>
  createStore<CloudSyncStatus>(() => ({
    state: isSyncOn(vault) ? 'syncing' : 'off',
  })),
);

/** Held by a sync, so that a deletion cannot be undone by an upload in progress. */
export const getCloudMutex = memoizePerVault(() => new Mutex());

const getSyncRequests = memoizePerVault(() => createEmitter<void>());

export const retryCloudSync = (vault: Vault): void =>
  getSyncRequests(vault).emit();

/** Asks for the directory where one is needed, also after a revoked grant. False when the user cancels. */
export const enableCloudSync = async (vault: Vault): Promise<boolean> => {
  const hasAccess = await vault.cloudDrive
    .requestAccess()
    .catch(rethrowAsUserError("Couldn't use that folder. Choose another one."));
  if (hasAccess) {
    await updateSettings(vault, {cloudSync: true});
    retryCloudSync(vault);
  }
  return hasAccess;
};

/** The snapshots in the cloud stay there. */
export const disableCloudSync = (vault: Vault): Promise<void> =>
  updateSettings(vault, {cloudSync: false});

const syncSnapshots = async (
  vault: Vault,
  shouldContinue: () => boolean,
): Promise<void> => {
  const store = createCloudStore(vault);
  const installationId = await loadInstallationId(vault);
  const localSnapshots = await listLocalSnapshots(vault);
  const {snapshots: cloudSnapshots} = await store.list();
  const uploadedIds = new Set(
    cloudSnapshots
      .filter(snapshot => snapshot.isComplete)
      .map(snapshot => snapshot.manifest.id),
  );
  const localIds = new Set(localSnapshots.map(({manifest}) => manifest.id));

  // An automatic snapshot of an earlier installation would never expire in the cloud.
  const pendingSnapshots = localSnapshots.filter(
    ({manifest}) =>
      !uploadedIds.has(manifest.id) &&
      (manifest.installationId === installationId ||
        manifest.kind === 'manual'),
  );
  for (const snapshot of pendingSnapshots) {
    if (!shouldContinue()) {
      return;
    }
    const directory = getSnapshotDirectory(vault, snapshot.manifest.id);
    const isIntact = await verifyParts(
      vault.fileSystem,
      directory,
      snapshot.manifest,
    ).then(() => true, ignoreRefusal);
    if (isIntact) {
      await store.put(directory, snapshot.manifest);
      cloudSnapshots.push(snapshot);
      getSnapshotChanges(vault).emit('cloud');
    }
  }

  const ownSnapshots = cloudSnapshots.filter(
    ({manifest}) => manifest.installationId === installationId,
  );
  for (const {id} of selectExpiredSnapshots(vault, ownSnapshots)) {
    if (!localIds.has(id) && shouldContinue()) {
      await store.remove(id);
      getSnapshotChanges(vault).emit('cloud');
    }
  }
};

/** Syncs at launch and after each local change. After an error it also retries on reconnect and in the foreground. */
export const startCloudSync = (vault: Vault): BackgroundTask => {
  const store = getCloudSyncStore(vault);
  let isStopped = false;
  const shouldContinue = (): boolean => !isStopped && isSyncOn(vault);
  const setStatus = (status: CloudSyncStatus): void =>
    store.setState(isSyncOn(vault) ? status : {state: 'off'}, true);

  const runStep = async (): Promise<null> => {
    if (isSyncOn(vault)) {
      setStatus({state: 'syncing'});
      try {
        await getCloudMutex(vault).runExclusive(() =>
          syncSnapshots(vault, shouldContinue),
        );
        setStatus({state: 'upToDate'});
      } catch (error) {
        const message = getUserMessage(error, "Couldn't sync. Try again.");
        setStatus({state: 'error', message});
      }
    }
    return null;
  };

  const worker = startWorker(vault, {
    runStep,
    subscribe: wake => {
      const wakeAfterError = (isRetryDue: boolean): void => {
        if (isRetryDue && store.getState().state === 'error') {
          wake();
        }
      };
      return [
        getSyncRequests(vault).subscribe(wake),
        getSnapshotChanges(vault).subscribe(location => {
          if (location === 'local') {
            wake();
          }
        }),
        vault.settings.subscribe((current, previous) => {
          if (current.cloudSync !== previous.cloudSync) {
            setStatus({state: 'syncing'});
            wake();
          }
        }),
        vault.appLifecycle.subscribe(wakeAfterError),
        vault.network.subscribe(({networkType}) =>
          wakeAfterError(networkType !== 'none'),
        ),
      ];
    },
  });

  return {
    waitUntilIdle: worker.waitUntilIdle,
    stop: () => {
      isStopped = true;
      return worker.stop();
    },
  };
};
