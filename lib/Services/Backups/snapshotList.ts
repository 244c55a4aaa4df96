import type {
  SnapshotManifest,
  SnapshotSummary,
  StoredSnapshot,
} from '../../../types/snapshot';
import type {Vault} from '../Vault/vault';
import {getSnapshotChanges, runBackupOperation} from './backupContext';
import {createCloudStore} from './cloudStore';
import {getCloudMutex} from './cloudSync';
import {loadInstallationId} from './installation';
import {
  compareLatestFirst,
  listLocalSnapshots,
  removeLocalSnapshot,
} from './localSnapshots';
import {getSnapshotBytes} from './manifest';
import {rethrowAsUserError} from './snapshotErrors';

/** By date, except that the snapshots of one installation keep the order of their sequence numbers. */
const sortLatestFirst = (
  manifests: readonly SnapshotManifest[],
): SnapshotManifest[] => {
  const remaining = [...manifests].sort(compareLatestFirst);
  return [...manifests]
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    )
    .flatMap(({installationId}) =>
      remaining.splice(
        remaining.findIndex(other => other.installationId === installationId),
        1,
      ),
    );
};

const summarizeSnapshots = async (
  vault: Vault,
  cloudSnapshots: readonly StoredSnapshot[],
): Promise<SnapshotSummary[]> => {
  const localSnapshots = await listLocalSnapshots(vault);
  const installationId = await loadInstallationId(vault);
  const manifestsById = new Map(
    [...cloudSnapshots, ...localSnapshots].map(({manifest}) => [
      manifest.id,
      manifest,
    ]),
  );
  return sortLatestFirst([...manifestsById.values()]).map(manifest => {
    const {id, createdAt, kind, postCount} = manifest;
    const local = localSnapshots.find(snapshot => snapshot.manifest.id === id);
    const cloud = cloudSnapshots.find(snapshot => snapshot.manifest.id === id);
    const getProblem = (): SnapshotSummary['problem'] => {
      if (manifest.schemaVersion > vault.migrations.length) {
        return 'newerVersion';
      }
      if (local?.isComplete || cloud?.isComplete) {
        return null;
      }
      return local ? 'damaged' : 'stillSyncing';
    };
    return {
      id,
      createdAt,
      kind,
      postCount,
      bytes: getSnapshotBytes(manifest),
      isLocal: local !== undefined,
      isInCloud: cloud !== undefined,
      isFromThisInstallation: manifest.installationId === installationId,
      problem: getProblem(),
    };
  });
};

/** The local snapshots, latest first. It is quick and needs no network. */
export const listSnapshots = (vault: Vault): Promise<SnapshotSummary[]> =>
  summarizeSnapshots(vault, []);

/** The local and the cloud snapshots, latest first. It can be slow, and rejects when the cloud is unavailable. */
export const listSnapshotsWithCloud = async (
  vault: Vault,
): Promise<{snapshots: SnapshotSummary[]; unavailableCount: number}> => {
  const {snapshots, unavailableCount} = await createCloudStore(vault).list();
  return {
    snapshots: await summarizeSnapshots(vault, snapshots),
    unavailableCount,
  };
};

/** Deletes both copies. The cloud's goes first: when that fails, the snapshot is still listed. */
export const deleteSnapshot = (
  vault: Vault,
  {id, isInCloud}: Pick<SnapshotSummary, 'id' | 'isInCloud'>,
): Promise<void> =>
  getCloudMutex(vault)
    .runExclusive(async () => {
      const store = createCloudStore(vault);
      if (isInCloud) {
        await store.remove(id);
      } else if (vault.settings.getState().cloudSync) {
        // It can have been uploaded since it was listed. An unreachable cloud must not prevent the deletion.
        await store.remove(id).catch(() => undefined);
      }
      await runBackupOperation(vault, () => removeLocalSnapshot(vault, id));
      getSnapshotChanges(vault).emit('local');
    })
    .catch(rethrowAsUserError("Couldn't delete this snapshot. Try again."));
