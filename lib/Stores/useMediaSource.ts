import type {MediaItem, Post} from '../../types/post';
import {getLocalMediaUri, getStreamingUri} from '../Services/Posts/readPosts';
import {useNetworkType} from './useDownloadStatus';
import {useSetting} from './useSetting';
import {useVault} from './vaultContext';

/** Why an item can be shown neither from a file nor from X. */
export type MediaUnavailability = 'offline' | 'removed_from_x' | 'no_source';

export type MediaSource =
  | {
      uri: string;
      isLocal: boolean;
      /** False when only the user's tap may start the stream: a download is due, or Wi-Fi is required. */
      canAutoLoad: boolean;
    }
  | {uri: null; unavailability: MediaUnavailability};

/** The local file when there is one, otherwise the stream. */
export const useMediaSource = (
  post: Pick<Post, 'queuedDownloads'>,
  item: MediaItem,
): MediaSource => {
  const vault = useVault();
  const networkType = useNetworkType();
  const isWifiOnly = useSetting('wifiOnly');
  const localUri = getLocalMediaUri(vault, item);
  const streamingUri = getStreamingUri(vault, item);

  if (localUri) {
    return {uri: localUri, isLocal: true, canAutoLoad: true};
  }
  if (item.errorCode === 'not_found') {
    return {uri: null, unavailability: 'removed_from_x'};
  }
  if (!streamingUri) {
    return {uri: null, unavailability: 'no_source'};
  }
  if (networkType === 'none') {
    return {uri: null, unavailability: 'offline'};
  }
  return {
    uri: streamingUri,
    isLocal: false,
    canAutoLoad:
      post.queuedDownloads === 'none' &&
      (networkType === 'wifi' || !isWifiOnly),
  };
};
