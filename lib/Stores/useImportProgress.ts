import {useStore} from 'zustand';
import {getImportStatus, type ImportProgress} from '../Helpers/importStatus';
import {
  estimateFetchMs,
  getImportCounts,
} from '../Services/Import/importProgress';
import {getDownloadStatusStore} from '../Services/Queues/downloadStatus';
import {useNetworkType} from './useDownloadStatus';
import {useSetting} from './useSetting';
import {useVaultQuery, type VaultQuery} from './useVaultQuery';
import {useVault} from './vaultContext';

/** `data` is null when there is no import to show. */
export const useImportProgress = (): VaultQuery<ImportProgress | null> => {
  const {data: counts, ...query} = useVaultQuery(getImportCounts);
  const conditions = {
    isPaused: useSetting('isBulkFetchPaused'),
    isWifiOnly: useSetting('wifiOnly'),
    networkType: useNetworkType(),
    isStorageLow: useStore(
      getDownloadStatusStore(useVault()),
      status => status.isStorageLow,
    ),
  };
  if (!counts) {
    return {...query, data: undefined};
  }
  if (counts.totalCount === 0) {
    return {...query, data: null};
  }
  return {
    ...query,
    data: {
      ...counts,
      ...getImportStatus(counts, conditions),
      remainingMs: estimateFetchMs(counts.remainingCount),
    },
  };
};
