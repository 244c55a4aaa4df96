import {useStore} from 'zustand';
import {
  disableCloudSync,
  enableCloudSync,
  getCloudSyncStore,
  retryCloudSync,
} from '../../../lib/Services/Backups/cloudSync';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {CloudDrive} from '../../../types/files';
import type {CloudSyncStatus} from '../../../types/snapshot';

interface CloudSync {
  status: CloudSyncStatus;
  driveKind: CloudDrive['kind'];
  /** Enabling shows the directory picker where one is needed, also while sync is on. */
  setEnabled(isEnabled: boolean): void;
  retry(): void;
}

export const useCloudSync = (): CloudSync => {
  const vault = useVault();
  const {run: setEnabled} = useAction(
    (isEnabled: boolean) =>
      isEnabled ? enableCloudSync(vault) : disableCloudSync(vault),
    "Couldn't change cloud sync. Try again.",
  );
  return {
    status: useStore(getCloudSyncStore(vault)),
    driveKind: vault.cloudDrive.kind,
    setEnabled,
    retry: () => retryCloudSync(vault),
  };
};
