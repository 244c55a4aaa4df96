import {useEffect, useRef} from 'react';
import {
  getFileUsage,
  getMediaUsage,
  listLargestPosts,
  type LargePost,
} from '../../../lib/Services/Storage/storageUsage';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {ignoreChanges, useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import type {FileUsage, MediaUsage} from '../../../types/storage';

/** Each figure is undefined until it has loaded. */
interface StorageUsage {
  mediaUsage: MediaUsage | undefined;
  fileUsage: FileUsage | undefined;
  largestPosts: LargePost[] | undefined;
  freeBytes: number | undefined;
  hasFailed: boolean;
  reload(): void;
}

const getFreeBytes = (vault: Vault): Promise<number> =>
  vault.fileSystem.getFreeBytes();

export const useStorageUsage = (): StorageUsage => {
  const media = useVaultQuery(getMediaUsage);
  const largest = useVaultQuery(listLargestPosts);
  const freeSpace = useVaultQuery(getFreeBytes);
  // Listing directories after every download is too slow. Only a drop in the number of media files,
  // as when a post is deleted and its media kept, changes these figures noticeably.
  const files = useVaultQuery(getFileUsage, ignoreChanges);
  const fileCount = media.data?.total.fileCount ?? 0;
  const previousCountRef = useRef(fileCount);
  const reloadFiles = files.reload;
  useEffect(() => {
    if (fileCount < previousCountRef.current) {
      reloadFiles();
    }
    previousCountRef.current = fileCount;
  }, [fileCount, reloadFiles]);

  const queries = [media, largest, freeSpace, files];
  return {
    mediaUsage: media.data,
    fileUsage: files.data,
    largestPosts: largest.data,
    freeBytes: freeSpace.data,
    hasFailed: queries.some(query => query.hasFailed),
    reload: () => queries.forEach(query => query.reload()),
  };
};
