import {
  selectExportableMedia,
  selectExportSummary,
  type ExportableMedia,
  type ExportSummary,
} from '../../Database/exportableMedia';
import {createPostSet} from '../../Database/postSet';
import {throwIfCancelled} from '../../Helpers/cancellation';
import {formatBytes} from '../../Helpers/formatting';
import {isLocalVideoFile} from '../../Helpers/mediaItems';
import {UserError} from '../../Helpers/userError';
import type {Vault} from '../Vault/vault';
import {convertToGif} from './convertToGif';

export type {ExportSummary};

/** Files and the share sheet receive all their files in one call. */
const MAX_FILE_COUNT = 500;

export interface ExportSelection {
  postIds: readonly string[];
  /** Restricts the export to one item. */
  mediaId?: string;
}

export type ExportDestination = 'photos' | 'files' | 'share';

export interface ExportProgress {
  fraction: number;
  itemNumber: number;
  itemCount: number;
  isConvertingGif: boolean;
}

export interface ExportOptions {
  signal: AbortSignal;
  onProgress(progress: ExportProgress): void;
}

export type ExportResult =
  | {outcome: 'exported'; exportedCount: number; failedCount: number}
  | {outcome: 'permission_denied' | 'dismissed'};

export const getExportSummary = (
  vault: Vault,
  {postIds, mediaId}: ExportSelection,
): Promise<ExportSummary> =>
  selectExportSummary(vault.database, createPostSet(postIds), mediaId ?? null);

/** `{authorHandle}_{postId}_{index}.{ext}`. An imported handle can hold any text. */
const buildExportFileName = (
  media: ExportableMedia,
  isGif: boolean,
): string => {
  const handle =
    media.authorHandle.replace(/\W/g, '').slice(0, 50) || 'unknown';
  const extension = isGif ? 'gif' : media.localPath.split('.').pop();
  return `${handle}_${media.postId}_${media.mediaNumber}.${extension}`;
};

/** The files of the last export stay until this one, because the receiving app can read them late. */
const prepareExportDirectory = async ({fileSystem}: Vault): Promise<string> => {
  const directory = `${fileSystem.cacheDirectory}/export`;
  await fileSystem.remove(directory);
  await fileSystem.createDirectory(directory);
  return directory;
};

const checkFileLimits = async (
  vault: Vault,
  items: readonly ExportableMedia[],
): Promise<void> => {
  if (items.length > MAX_FILE_COUNT) {
    throw new UserError(
      `You can export up to ${MAX_FILE_COUNT} files at once. Select fewer posts, or use Export vault in Settings.`,
    );
  }
  const requiredBytes = items.reduce((bytes, media) => bytes + media.bytes, 0);
  if (requiredBytes > (await vault.fileSystem.getFreeBytes())) {
    throw new UserError(
      `This export needs ${formatBytes(requiredBytes)} of free space. Free some space and try again.`,
    );
  }
};

/** Returns the paths that were exported. An item that fails is skipped, so the others still arrive. */
const exportItems = async (
  vault: Vault,
  items: readonly ExportableMedia[],
  destination: ExportDestination,
  {signal, onProgress}: ExportOptions,
): Promise<string[]> => {
  const directory = await prepareExportDirectory(vault);

  const exportItem = async (
    media: ExportableMedia,
    index: number,
  ): Promise<string> => {
    const isVideo = isLocalVideoFile(media.kind, media.localPath);
    const isConvertingGif =
      media.kind === 'gif' && isVideo && destination !== 'photos';
    const sourcePath = `${vault.directories.media}/${media.localPath}`;
    const path = `${directory}/${buildExportFileName(media, isConvertingGif)}`;
    const reportProgress = (itemProgress: number): void =>
      onProgress({
        fraction: (index + itemProgress) / items.length,
        itemNumber: index + 1,
        itemCount: items.length,
        isConvertingGif,
      });

    reportProgress(0);
    if (isConvertingGif) {
      await convertToGif(vault, {
        videoPath: sourcePath,
        gifPath: path,
        signal,
        onProgress: reportProgress,
      });
    } else {
      await vault.fileSystem.copyFile(sourcePath, path);
    }
    if (destination === 'photos') {
      await vault.photoLibrary.addFile(path, isVideo ? 'video' : 'photo');
      await vault.fileSystem.remove(path);
    }
    return path;
  };

  const paths: string[] = [];
  for (const [index, media] of items.entries()) {
    try {
      paths.push(await exportItem(media, index));
    } catch (error) {
      throwIfCancelled(signal);
      if (error instanceof UserError) {
        throw error;
      }
      vault.logError(error);
    }
    throwIfCancelled(signal);
  }
  return paths;
};

/** Exports the archived media. A GIF that is stored as MP4 goes to Photos as a video, and elsewhere as a GIF file. */
export const exportMedia = async (
  vault: Vault,
  {postIds, mediaId}: ExportSelection,
  destination: ExportDestination,
  options: ExportOptions,
): Promise<ExportResult> => {
  const items = await selectExportableMedia(
    vault.database,
    createPostSet(postIds),
    mediaId ?? null,
  );
  if (destination !== 'photos') {
    await checkFileLimits(vault, items);
  } else if (!(await vault.photoLibrary.requestAddPermission())) {
    return {outcome: 'permission_denied'};
  }

  const paths = await exportItems(vault, items, destination, options);
  if (paths.length === 0) {
    throw new UserError(
      "Couldn't export. Check that this phone has free space, or run Repair My Vault in Settings if the media doesn't open.",
    );
  }
  const isDismissed =
    (destination === 'files' && !(await vault.sharing.saveToFiles(paths))) ||
    (destination === 'share' && !(await vault.sharing.shareFiles(paths)));
  return isDismissed
    ? {outcome: 'dismissed'}
    : {
        outcome: 'exported',
        exportedCount: paths.length,
        failedCount: items.length - paths.length,
      };
};
