import type {DownloadErrorCode} from '../../../types/post';
import type {SqlExecutor} from '../../Database/database';
import type {DownloadJob} from '../../Database/downloadJobs';
import {delayJob, deleteJob, hasJob} from '../../Database/jobs';
import {
  hasRemoteUrl,
  setAvatarPath,
  setMediaStatus,
  setThumbnailPath,
  type MediaUpdate,
} from '../../Database/mediaWrites';
import {
  buildAvatarFileName,
  buildMediaFileName,
  buildThumbnailFileName,
} from '../../Helpers/fileNames';
import {getMediaExtension} from '../../Helpers/mediaUrls';
import {updatePosts} from '../Vault/updatePosts';
import type {Vault} from '../Vault/vault';
import {createTemporaryPath} from '../Vault/vaultFiles';
import {setDownloadProgress} from './downloadStatus';
import {transferFile, type TransferResult} from './transferFile';

export const RETRY_DELAYS_MS = [2000, 4000, 8000];

export interface DownloadControl {
  /** Aborted when the job may no longer run. It then stays queued. */
  signal: AbortSignal;
  /** True when the network changed, or the app was in the background, since the job started. */
  wasInterrupted(): boolean;
}

interface Destination {
  fileName: string;
  path: string;
}

const getDestination = (
  {directories}: Vault,
  job: DownloadJob,
): Destination => {
  const resolveIn = (directory: string, fileName: string): Destination => ({
    fileName,
    path: `${directory}/${fileName}`,
  });
  if (job.kind === 'avatar') {
    return resolveIn(directories.avatars, buildAvatarFileName(job.url));
  }
  const media = {
    id: job.mediaId,
    postId: job.postId,
    kind: job.mediaKind,
    remoteUrl: job.url,
  };
  return job.kind === 'media'
    ? resolveIn(directories.media, buildMediaFileName(media))
    : resolveIn(directories.thumbnails, buildThumbnailFileName(media));
};

/** Skips `work` when the job was cancelled, as by a purge or by Remove media. */
const updateJob = (
  vault: Vault,
  job: DownloadJob,
  work: (transaction: SqlExecutor) => Promise<void>,
): Promise<void> =>
  updatePosts(
    vault,
    job.kind === 'avatar' ? [] : [job.postId],
    async transaction => {
      if (await hasJob(transaction, 'download_jobs', job.id)) {
        await work(transaction);
      }
    },
  );

const recordMediaStatus = async (
  vault: Vault,
  job: DownloadJob,
  update: MediaUpdate,
): Promise<void> => {
  if (job.kind === 'media') {
    await updateJob(vault, job, transaction =>
      setMediaStatus(transaction, job.mediaId, update),
    );
  }
};

const recordSuccess = async (
  vault: Vault,
  job: DownloadJob,
  bytes: number,
  temporaryPath: string | null,
): Promise<void> => {
  const {fileName, path} = getDestination(vault, job);
  let avatarPostIds: string[] = [];
  await updateJob(vault, job, async transaction => {
    // Inside the transaction, so that a purge cannot run between the move and the row.
    if (temporaryPath) {
      await vault.fileSystem.remove(path);
      await vault.fileSystem.moveFile(temporaryPath, path);
    }
    if (job.kind === 'avatar') {
      avatarPostIds = await setAvatarPath(transaction, job.url, fileName);
    } else if (job.kind === 'thumbnail') {
      await setThumbnailPath(transaction, job.mediaId, fileName);
    } else {
      await setMediaStatus(transaction, job.mediaId, {
        status: 'done',
        localPath: fileName,
        bytes,
      });
    }
    await deleteJob(transaction, 'download_jobs', job.id);
  });
  if (avatarPostIds.length > 0) {
    vault.changes.emit({postIds: avatarPostIds});
  }
};

const recordFailure = (
  vault: Vault,
  job: DownloadJob,
  errorCode: DownloadErrorCode,
  wasInterrupted: boolean,
): Promise<void> =>
  updateJob(vault, job, async transaction => {
    const delayBy = (delayMs: number, attemptCount: number): Promise<void> =>
      delayJob(transaction, 'download_jobs', job.id, {
        attemptCount,
        notBeforeMs: vault.clock.now() + delayMs,
      });

    if (
      job.kind === 'media' &&
      !(await hasRemoteUrl(transaction, job.mediaId, job.url))
    ) {
      // A fetch replaced the URL during the attempt, so the job stays due.
      return;
    }
    if (errorCode === 'network' && wasInterrupted) {
      await delayBy(RETRY_DELAYS_MS[0], job.attemptCount);
    } else if (
      errorCode === 'network' &&
      job.attemptCount < RETRY_DELAYS_MS.length
    ) {
      await delayBy(RETRY_DELAYS_MS[job.attemptCount], job.attemptCount + 1);
    } else {
      await deleteJob(transaction, 'download_jobs', job.id);
      if (job.kind === 'media') {
        await setMediaStatus(transaction, job.mediaId, {
          status: 'error',
          errorCode,
        });
      }
    }
  });

const transferJobFile = async (
  vault: Vault,
  job: DownloadJob,
  temporaryPath: string,
  signal: AbortSignal,
): Promise<TransferResult> => {
  const onProgress = (progress: number): void => {
    if (job.kind === 'media') {
      setDownloadProgress(vault, job.mediaId, progress);
    }
  };
  onProgress(0);
  const mediaType =
    job.kind === 'media' && getMediaExtension(job.url, job.mediaKind) === 'mp4'
      ? 'video'
      : 'image';
  const [result] = await Promise.all([
    transferFile(vault, {
      url: job.url,
      temporaryPath,
      mediaType,
      signal,
      onProgress,
    }),
    // This status is for display only, so the transfer does not wait for its commit.
    recordMediaStatus(vault, job, {status: 'downloading'}).catch(
      vault.logError,
    ),
  ]);
  return result;
};

/** Resolves with the error code, or null when the file is stored. */
const storeJobFile = async (
  vault: Vault,
  job: DownloadJob,
  signal: AbortSignal,
): Promise<DownloadErrorCode | null> => {
  // Only validated files get their final name, so an existing one is complete.
  const existingBytes = await vault.fileSystem.getFileSize(
    getDestination(vault, job).path,
  );
  if (existingBytes) {
    await recordSuccess(vault, job, existingBytes, null);
    return null;
  }
  const temporaryPath = createTemporaryPath(vault);
  try {
    const result = await transferJobFile(vault, job, temporaryPath, signal);
    if ('errorCode' in result) {
      return result.errorCode;
    }
    await recordSuccess(vault, job, result.bytes, temporaryPath);
    return null;
  } finally {
    await vault.fileSystem.remove(temporaryPath);
  }
};

/** Makes one attempt and records its outcome. Rejects only when the outcome cannot be recorded. */
export const runDownloadJob = async (
  vault: Vault,
  job: DownloadJob,
  control: DownloadControl,
): Promise<void> => {
  const errorCode = await storeJobFile(vault, job, control.signal).catch(
    (error): DownloadErrorCode => {
      vault.logError(error);
      return 'network';
    },
  );
  if (errorCode === null) {
    return;
  }
  if (control.signal.aborted) {
    await recordMediaStatus(vault, job, {status: 'pending'});
  } else {
    await recordFailure(vault, job, errorCode, control.wasInterrupted());
  }
};
