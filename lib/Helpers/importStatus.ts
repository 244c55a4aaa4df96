import type {NetworkType} from '../../types/device';
import type {ImportCounts} from '../../types/import';
import {formatCount, formatNumber} from './formatting';

export type ImportWait = 'connection' | 'wifi' | 'storage';

interface ImportStatus {
  /** `downloading`: every fetch has ended. `waiting`: nothing can run until `wait` ends. */
  phase: 'fetching' | 'downloading' | 'waiting' | 'paused' | 'finished';
  /** Fetches continue while downloads wait for Wi-Fi or for space. */
  wait: ImportWait | null;
}

export interface ImportProgress extends ImportCounts, ImportStatus {
  /** Estimated, for the remaining fetches. */
  remainingMs: number;
}

interface ImportConditions {
  isPaused: boolean;
  /** The Wi-Fi-only setting. */
  isWifiOnly: boolean;
  networkType: NetworkType;
  isStorageLow: boolean;
}

export const isImportFinished = (counts: ImportCounts): boolean =>
  counts.remainingCount === 0 && counts.downloadCount === 0;

const getWait = (
  counts: ImportCounts,
  {isWifiOnly, networkType, isStorageLow}: ImportConditions,
): ImportWait | null => {
  if (networkType === 'none') {
    return 'connection';
  }
  if (counts.downloadCount === 0) {
    return null;
  }
  if (networkType !== 'wifi' && (isWifiOnly || counts.areDownloadsWifiOnly)) {
    return 'wifi';
  }
  return isStorageLow ? 'storage' : null;
};

export const getImportStatus = (
  counts: ImportCounts,
  conditions: ImportConditions,
): ImportStatus => {
  if (isImportFinished(counts)) {
    return {phase: 'finished', wait: null};
  }
  if (conditions.isPaused) {
    return {phase: 'paused', wait: null};
  }
  const wait = getWait(counts, conditions);
  if (counts.remainingCount > 0 && wait !== 'connection') {
    return {phase: 'fetching', wait};
  }
  return {phase: wait ? 'waiting' : 'downloading', wait};
};

const PHASE_TITLES: Record<ImportStatus['phase'], string> = {
  fetching: 'Loading posts',
  downloading: 'Downloading media',
  waiting: 'Import is waiting',
  paused: 'Import paused',
  finished: 'Import finished',
};

export const getImportTitle = ({phase}: ImportProgress): string =>
  PHASE_TITLES[phase];

/** `120 of 2,000 posts`; after the last fetch, `36 media files left`; at the end, `2,000 posts`. */
export const describeImportCounts = ({
  totalCount,
  remainingCount,
  downloadCount,
}: ImportCounts): string => {
  const totalText = formatCount(totalCount, 'post');
  if (remainingCount > 0) {
    return `${formatNumber(totalCount - remainingCount)} of ${totalText}`;
  }
  return downloadCount > 0
    ? `${formatCount(downloadCount, 'media file')} left`
    : totalText;
};
