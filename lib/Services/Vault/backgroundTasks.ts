import {startCloudSync} from '../Backups/cloudSync';
import {startDailySnapshots} from '../Backups/dailySnapshots';
import {startImportPauseMonitor} from '../Import/importProgress';
import {startPurging} from '../Posts/deletePosts';
import {startDownloadQueue} from '../Queues/downloadQueue';
import {startFetchQueue} from '../Queues/fetchQueue';
import {startPostFileBackfill} from '../Repair/postFileBackfill';
import {startSearchIndexing} from '../Search/searchIndexing';
import {startShareQueue} from '../shareQueue';
import {startMediaRemoval} from '../Storage/removeMedia';
import type {Vault} from './vault';
import type {BackgroundTask} from './worker';

const TASK_STARTERS: ((vault: Vault) => BackgroundTask)[] = [
  startPurging,
  startMediaRemoval,
  startShareQueue,
  startFetchQueue,
  startDownloadQueue,
  startImportPauseMonitor,
  startSearchIndexing,
  startDailySnapshots,
  startCloudSync,
  startPostFileBackfill,
];

/** Starts everything that runs for as long as the vault is open. */
export const startBackgroundTasks = (vault: Vault): BackgroundTask => {
  const tasks = TASK_STARTERS.map(startTask => startTask(vault));
  return {
    waitUntilIdle: async () => {
      // A commit by one task can wake another, so repeat until a pass sees no commit.
      let hasChanged = true;
      const unsubscribe = vault.changes.subscribe(() => {
        hasChanged = true;
      });
      while (hasChanged) {
        hasChanged = false;
        await Promise.all(tasks.map(task => task.waitUntilIdle()));
      }
      unsubscribe();
    },
    stop: async () => {
      await Promise.all(tasks.map(task => task.stop()));
    },
  };
};
