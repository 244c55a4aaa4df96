import {useStore} from 'zustand';
import type {NetworkType} from '../../types/device';
import type {Post} from '../../types/post';
import {getDownloadStatusStore} from '../Services/Queues/downloadStatus';
import {useSetting} from './useSetting';
import {useVault} from './vaultContext';

export const useNetworkType = (): NetworkType =>
  useStore(useVault().network, network => network.networkType);

/** From 0 to 1 in steps of 0.01; null unless the post is archiving. Other posts cause no render. */
export const useDownloadProgress = (post: Post): number | null =>
  useStore(getDownloadStatusStore(useVault()), ({progressByMediaId}) => {
    if (post.state !== 'archiving') {
      return null;
    }
    const progressSum = post.media.reduce((sum, {id, status}) => {
      if (status === 'downloading') {
        return sum + (progressByMediaId[id] ?? 0);
      }
      return status === 'pending' ? sum : sum + 1;
    }, 0);
    return Math.floor((100 * progressSum) / post.media.length) / 100;
  });

type DownloadWait = 'connection' | 'wifi' | 'storage';

/** What the post's queued downloads wait for; null when nothing but the queue delays them. */
export const useDownloadWait = ({
  queuedDownloads,
  media,
}: Post): DownloadWait | null => {
  const networkType = useNetworkType();
  const isWifiOnly = useSetting('wifiOnly') || queuedDownloads === 'wifi_only';
  const isStorageLow = useStore(
    getDownloadStatusStore(useVault()),
    status => status.isStorageLow,
  );

  if (queuedDownloads === 'none') {
    return null;
  }
  if (isWifiOnly && networkType !== 'wifi') {
    return 'wifi';
  }
  if (networkType === 'none') {
    return 'connection';
  }
  return isStorageLow && media.every(item => item.status !== 'downloading')
    ? 'storage'
    : null;
};
