import {JobPriority} from '../../../types/jobs';
import {
  selectNextDownloadJobs,
  selectRunnableJobIds,
  type DownloadJob,
} from '../../Database/downloadJobs';
import {clearJobDelays, selectNextJobDelay} from '../../Database/jobs';
import {resetInterruptedMedia} from '../../Database/mediaWrites';
import {createPostSet} from '../../Database/postSet';
import {refreshPostStates} from '../../Database/postStates';
import type {Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';
import {runDownloadJob} from './downloadJob';
import {setStorageLow} from './downloadStatus';
import {getMaxUnpausedPriority} from './pause';

const MAX_CONCURRENT_DOWNLOADS = 2;

/** Below this, only the downloads of a post that the user saved or retried singly still start. */
export const LOW_STORAGE_BYTES = 500 * 1024 * 1024;
const STORAGE_RECHECK_DELAY_MS = 30_000;

interface ActiveDownload {
  controller: AbortController;
  wasInterrupted: boolean;
  completion: Promise<void>;
}

const resumeAfterLaunch = async (vault: Vault): Promise<void> => {
  const postIds = await vault.database.runTransaction(async transaction => {
    await clearJobDelays(transaction, 'download_jobs', JobPriority.refetch);
    const interruptedPostIds = await resetInterruptedMedia(transaction);
    await refreshPostStates(transaction, createPostSet(interruptedPostIds));
    return interruptedPostIds;
  });
  if (postIds.length > 0) {
    vault.changes.emit({postIds});
  }
};

/** Runs the queued downloads, two at once, and aborts those that may no longer run. */
export const startDownloadQueue = (vault: Vault): BackgroundTask => {
  const downloadsByJobId = new Map<number, ActiveDownload>();
  const unrecordedErrors: unknown[] = [];
  let hasResumed = false;

  const startDownload = (job: DownloadJob): void => {
    const controller = new AbortController();
    const download: ActiveDownload = {
      controller,
      wasInterrupted: !vault.appLifecycle.isInForeground(),
      completion: runDownloadJob(vault, job, {
        signal: controller.signal,
        wasInterrupted: () => download.wasInterrupted,
      })
        .catch(error => {
          unrecordedErrors.push(error);
        })
        .finally(() => {
          downloadsByJobId.delete(job.id);
          worker.wake();
        }),
    };
    downloadsByJobId.set(job.id, download);
  };

  const abortDownloadsExcept = (keptJobIds: readonly number[]): void =>
    downloadsByJobId.forEach((download, jobId) => {
      if (!keptJobIds.includes(jobId)) {
        download.controller.abort();
      }
    });

  const runStep = async (): Promise<number | null> => {
    if (unrecordedErrors.length > 0) {
      // The job is still due. Throwing makes the worker wait instead of repeating it at once.
      throw unrecordedErrors.splice(0)[0];
    }
    if (!hasResumed) {
      await resumeAfterLaunch(vault);
      hasResumed = true;
    }
    const {networkType} = vault.network.getState();
    const isOnWifi = networkType === 'wifi';
    if (
      networkType === 'none' ||
      (!isOnWifi && vault.settings.getState().wifiOnly)
    ) {
      abortDownloadsExcept([]);
      return null;
    }

    const conditions = {isOnWifi, maxPriority: getMaxUnpausedPriority(vault)};
    const activeJobIds = [...downloadsByJobId.keys()];
    if (activeJobIds.length > 0) {
      abortDownloadsExcept(
        await selectRunnableJobIds(vault.database, conditions, activeJobIds),
      );
    }
    const limit = MAX_CONCURRENT_DOWNLOADS - activeJobIds.length;
    if (limit === 0) {
      return null;
    }

    const nowMs = vault.clock.now();
    const jobs = await selectNextDownloadJobs(vault.database, conditions, {
      nowMs,
      excludedJobIds: activeJobIds,
      limit,
    });
    const isStorageLow =
      jobs.some(job => job.priority > JobPriority.user) &&
      (await vault.fileSystem.getFreeBytes()) < LOW_STORAGE_BYTES;
    setStorageLow(vault, isStorageLow);
    jobs
      .filter(job => !isStorageLow || job.priority === JobPriority.user)
      .forEach(startDownload);

    const retryDelayMs = await selectNextJobDelay(
      vault.database,
      'download_jobs',
      nowMs,
    );
    return retryDelayMs ?? (isStorageLow ? STORAGE_RECHECK_DELAY_MS : null);
  };

  const worker = startWorker(vault, {
    runStep,
    subscribe: wake => {
      const interruptDownloads = (): void => {
        downloadsByJobId.forEach(download => {
          download.wasInterrupted = true;
        });
        wake();
      };
      return [
        vault.changes.subscribe(wake),
        vault.settings.subscribe(wake),
        vault.network.subscribe(interruptDownloads),
        vault.appLifecycle.subscribe(interruptDownloads),
      ];
    },
  });

  const waitUntilIdle = async (): Promise<void> => {
    await worker.waitUntilIdle();
    while (downloadsByJobId.size > 0) {
      await Promise.all(
        [...downloadsByJobId.values()].map(download => download.completion),
      );
      await worker.waitUntilIdle();
    }
  };

  return {
    waitUntilIdle,
    stop: async () => {
      await worker.stop();
      abortDownloadsExcept([]);
      await waitUntilIdle();
    },
  };
};
