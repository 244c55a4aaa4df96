import {useCallback, useEffect} from 'react';
import {UserError} from '../../../lib/Helpers/userError';
import {getSnapshotChanges} from '../../../lib/Services/Backups/backupContext';
import {getCloudSyncStore} from '../../../lib/Services/Backups/cloudSync';
import {
  listSnapshots,
  listSnapshotsWithCloud,
} from '../../../lib/Services/Backups/snapshotList';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {useSetting} from '../../../lib/Stores/useSetting';
import {ignoreChanges, useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {SnapshotSummary} from '../../../types/snapshot';

export type CloudListing =
  | {status: 'off' | 'loading'}
  | {status: 'loaded'; snapshots: SnapshotSummary[]; unavailableCount: number}
  | {status: 'failed'};

interface SnapshotListState {
  /** Undefined until the local snapshots are loaded. */
  snapshots: SnapshotSummary[] | undefined;
  hasFailed: boolean;
  cloudListing: CloudListing;
  reload(): void;
}

const loadCloudListing = (vault: Vault): Promise<CloudListing> =>
  listSnapshotsWithCloud(vault).then(
    listing => ({status: 'loaded', ...listing}),
    error => {
      if (!(error instanceof UserError)) {
        vault.logError(error);
      }
      return {status: 'failed'};
    },
  );

/** The cloud listing is slower, so it can lack a new local snapshot or still hold a deleted one. */
const combineSnapshots = (
  localSnapshots: SnapshotSummary[],
  listedSnapshots: SnapshotSummary[],
): SnapshotSummary[] => {
  const localIds = new Set(localSnapshots.map(({id}) => id));
  const listedIds = new Set(listedSnapshots.map(({id}) => id));
  return [
    ...localSnapshots.filter(({id}) => !listedIds.has(id)),
    ...listedSnapshots.filter(({id, isLocal}) => !isLocal || localIds.has(id)),
  ];
};

/** The local snapshots at once, joined by the cloud's while sync is on. */
export const useSnapshotList = (): SnapshotListState => {
  const vault = useVault();
  const isSyncOn = useSetting('cloudSync');
  const {data, hasFailed, reload} = useVaultQuery(listSnapshots, ignoreChanges);
  const loadListing = useCallback(
    async () => (isSyncOn ? loadCloudListing(vault) : null),
    [isSyncOn, vault],
  );
  const {data: listing, reload: reloadListing} = useVaultQuery(
    loadListing,
    ignoreChanges,
  );

  useEffect(() => getSnapshotChanges(vault).subscribe(reload), [vault, reload]);
  // Every local change starts a sync, so one listing after each sync suffices.
  useEffect(
    () =>
      getCloudSyncStore(vault).subscribe(({state}) => {
        if (state !== 'syncing') {
          reloadListing();
        }
      }),
    [vault, reloadListing],
  );

  const cloudListing: CloudListing = isSyncOn
    ? (listing ?? {status: 'loading'})
    : {status: 'off'};
  return {
    snapshots:
      data && cloudListing.status === 'loaded'
        ? combineSnapshots(data, cloudListing.snapshots)
        : data,
    hasFailed,
    cloudListing,
    reload,
  };
};
