import type * as ReactNativeFs from 'react-native-fs';
import type {DownloadRequest, DownloadResponse} from '../../../types/files';

export type DownloadModule = Pick<
  typeof ReactNativeFs,
  'downloadFile' | 'stopDownload'
>;

const PROGRESS_INTERVAL_MS = 250;
// The caller detects stalls. These timeouts only end a native job that ignores `stopDownload`.
const SOCKET_TIMEOUT_MS = 60_000;
// iOS applies this to the whole transfer; the default of one hour would cut off a long video.
const TRANSFER_TIMEOUT_MS = 24 * 60 * 60 * 1000;

const findContentType = (headers: Record<string, string>): string | null =>
  Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  )?.[1] ?? null;

/** Both platforms report an absent Content-Length as -1. */
const parseLength = (length: number): number | null =>
  length < 0 ? null : length;

/** Runs one react-native-fs download, and settles in the cases in which its promise does not. */
export const runDownloadJob = (
  downloadModule: DownloadModule,
  {url, destinationPath, signal, onProgress}: DownloadRequest,
): Promise<DownloadResponse> =>
  new Promise((resolve, reject) => {
    const abortError = new Error(`Download aborted: url=${url}`);
    if (signal.aborted) {
      reject(abortError);
      return;
    }

    let contentType: string | null = null;
    let contentLength: number | null = null;
    let isSettled = false;

    const markSettled = () => {
      isSettled = true;
      signal.removeEventListener('abort', abortJob);
    };
    const rejectJob = (error: unknown) => {
      markSettled();
      reject(error);
    };
    const abortJob = () => {
      downloadModule.stopDownload(job.jobId);
      rejectJob(abortError);
    };
    const reportProgress = (receivedBytes: number) => {
      if (!isSettled) {
        onProgress(receivedBytes, contentLength);
      }
    };

    const job = downloadModule.downloadFile({
      fromUrl: url,
      toFile: destinationPath,
      connectionTimeout: SOCKET_TIMEOUT_MS,
      readTimeout: SOCKET_TIMEOUT_MS,
      backgroundTimeout: TRANSFER_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: response => {
        contentType = findContentType(response.headers);
        contentLength = parseLength(response.contentLength);
        reportProgress(0);
      },
      progress: ({bytesWritten}) => reportProgress(bytesWritten),
      // iOS calls this instead of rejecting when an interrupted transfer has resume data.
      resumable: () => rejectJob(new Error(`Download interrupted: url=${url}`)),
    });
    signal.addEventListener('abort', abortJob);

    job.promise.then(({statusCode}) => {
      markSettled();
      resolve({statusCode, contentType, contentLength});
    }, rejectJob);
  });
