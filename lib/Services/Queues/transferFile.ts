import type {DownloadResponse} from '../../../types/files';
import type {DownloadErrorCode} from '../../../types/post';
import {getFallbackUrls, isAllowedMediaUrl} from '../../Helpers/mediaUrls';
import type {Vault} from '../Vault/vault';

export const STALL_TIMEOUT_MS = 30_000;

/** A download that fails with less free space than this failed because the disk is full. */
const FULL_DISK_BYTES = 10 * 1024 * 1024;

const FINAL_STATUS_CODES = [403, 404, 410];

export interface Transfer {
  url: string;
  temporaryPath: string;
  mediaType: 'image' | 'video';
  signal: AbortSignal;
  onProgress(progress: number): void;
}

export type TransferResult = {bytes: number} | {errorCode: DownloadErrorCode};

const downloadWithStallTimeout = async (
  vault: Vault,
  transfer: Transfer,
  url: string,
): Promise<DownloadResponse> => {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  let cancelStallTimer = vault.clock.setTimer(abortDownload, STALL_TIMEOUT_MS);
  transfer.signal.addEventListener('abort', abortDownload);
  try {
    return await vault.fileSystem.download({
      url,
      destinationPath: transfer.temporaryPath,
      signal: controller.signal,
      onProgress: (receivedBytes, totalBytes) => {
        cancelStallTimer();
        cancelStallTimer = vault.clock.setTimer(
          abortDownload,
          STALL_TIMEOUT_MS,
        );
        if (totalBytes) {
          transfer.onProgress(Math.min(receivedBytes / totalBytes, 1));
        }
      },
    });
  } finally {
    cancelStallTimer();
    transfer.signal.removeEventListener('abort', abortDownload);
  }
};

const hasMediaType = (
  {contentType}: DownloadResponse,
  mediaType: Transfer['mediaType'],
): boolean =>
  contentType === null ||
  [`${mediaType}/`, 'application/octet-stream'].some(prefix =>
    contentType.toLowerCase().startsWith(prefix),
  );

const classifyFailure = async (vault: Vault): Promise<TransferResult> => ({
  errorCode:
    (await vault.fileSystem.getFreeBytes()) < FULL_DISK_BYTES
      ? 'storage_full'
      : 'network',
});

const transferUrl = async (
  vault: Vault,
  transfer: Transfer,
  url: string,
): Promise<TransferResult> => {
  const response = transfer.signal.aborted
    ? null
    : await downloadWithStallTimeout(vault, transfer, url).catch(() => null);
  if (response && FINAL_STATUS_CODES.includes(response.statusCode)) {
    await vault.fileSystem.remove(transfer.temporaryPath);
    return {errorCode: 'not_found'};
  }
  if (
    response?.statusCode === 200 &&
    hasMediaType(response, transfer.mediaType)
  ) {
    const bytes = await vault.fileSystem.getFileSize(transfer.temporaryPath);
    if (bytes && bytes === (response.contentLength ?? bytes)) {
      return {bytes};
    }
  }
  return classifyFailure(vault);
};

/** Downloads to `temporaryPath` and validates the file. A photo falls back to smaller sizes. */
export const transferFile = async (
  vault: Vault,
  transfer: Transfer,
): Promise<TransferResult> => {
  if (isAllowedMediaUrl(transfer.url, vault.postSource.mediaHosts)) {
    for (const url of [transfer.url, ...getFallbackUrls(transfer.url)]) {
      const result = await transferUrl(vault, transfer, url);
      if ('bytes' in result || result.errorCode !== 'not_found') {
        return result;
      }
    }
  }
  return {errorCode: 'not_found'};
};
