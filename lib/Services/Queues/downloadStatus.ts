import {createStore} from 'zustand/vanilla';
import {dismissNotice, showNotice} from '../notices';
import {memoizePerVault, type Vault} from '../Vault/vault';

export interface DownloadStatus {
  /** From 0 to 1, for the most recent downloads. */
  progressByMediaId: Record<string, number>;
  /** Bulk downloads are paused because little space is free. */
  isStorageLow: boolean;
}

/** A finished download keeps its entry for a while, until the screens have reloaded its row. */
const PROGRESS_ENTRY_COUNT = 8;
const STORAGE_NOTICE_ID = 'storage-low';

export const getDownloadStatusStore = memoizePerVault(() =>
  createStore<DownloadStatus>(() => ({
    progressByMediaId: {},
    isStorageLow: false,
  })),
);

export const setDownloadProgress = (
  vault: Vault,
  mediaId: string,
  progress: number,
): void =>
  getDownloadStatusStore(vault).setState(({progressByMediaId}) => {
    const otherEntries = Object.entries(progressByMediaId).filter(
      ([id]) => id !== mediaId,
    );
    return {
      progressByMediaId: Object.fromEntries(
        [...otherEntries, [mediaId, progress]].slice(-PROGRESS_ENTRY_COUNT),
      ),
    };
  });

export const setStorageLow = (vault: Vault, isStorageLow: boolean): void => {
  const store = getDownloadStatusStore(vault);
  if (store.getState().isStorageLow === isStorageLow) {
    return;
  }
  store.setState({isStorageLow});
  if (isStorageLow) {
    showNotice(vault, {
      id: STORAGE_NOTICE_ID,
      tone: 'warning',
      title: 'Downloads paused',
      message: 'This phone is almost full. Free some space and they continue.',
      action: {label: 'See storage', route: 'Storage'},
    });
  } else {
    dismissNotice(vault, STORAGE_NOTICE_ID);
  }
};
