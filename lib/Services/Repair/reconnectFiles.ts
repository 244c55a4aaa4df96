import type {SqlExecutor} from '../../Database/database';
import type {PostSet} from '../../Database/postSet';
import {
  connectMediaFiles,
  createFileTables,
  deleteNeedlessMediaJobs,
  disconnectAbsentMedia,
  dropFileTables,
  insertPresentFiles,
  markUnqueuedMediaMissing,
  reconnectThumbnails,
  selectAvatarUrls,
  selectUnconnectedFiles,
  setAvatarPaths,
  type FileTable,
  type MediaFile,
  type MediaFileSize,
} from '../../Database/Repair/presentFiles';
import {splitIntoBatches} from '../../Helpers/batches';
import {buildAvatarFileName} from '../../Helpers/fileNames';
import type {Vault} from '../Vault/vault';
import {parseMediaFileNames} from './mediaFileNames';

export const NAME_BATCH_SIZE = 2000;
export const FILE_BATCH_SIZE = 250;

export interface ReconnectOptions {
  /** Media files that count as absent although they exist. */
  emptyFileNames?: ReadonlySet<string>;
}

const loadDirectoryListing = async (
  vault: Vault,
  transaction: SqlExecutor,
  table: FileTable,
  directory: string,
  {emptyFileNames}: ReconnectOptions = {},
): Promise<void> => {
  const names = await vault.fileSystem.listNames(directory);
  for (const batch of splitIntoBatches(names, NAME_BATCH_SIZE)) {
    await insertPresentFiles(
      transaction,
      table,
      parseMediaFileNames(batch.filter(name => !emptyFileNames?.has(name))),
    );
  }
};

/** An absent file gets 0 bytes. */
export const readMediaFileSizes = (
  {fileSystem, directories}: Vault,
  files: readonly MediaFile[],
): Promise<MediaFileSize[]> =>
  Promise.all(
    files.map(async file => ({
      file,
      bytes:
        (await fileSystem.getFileSize(`${directories.media}/${file.name}`)) ??
        0,
    })),
  );

const connectPresentMedia = async (
  vault: Vault,
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<number> => {
  let reconnectedCount = 0;
  let files: MediaFile[] = [];
  do {
    files = await selectUnconnectedFiles(
      transaction,
      posts,
      files[files.length - 1],
      FILE_BATCH_SIZE,
    );
    const sizes = await readMediaFileSizes(vault, files);
    reconnectedCount += await connectMediaFiles(
      transaction,
      sizes.filter(({bytes}) => bytes > 0),
    );
  } while (files.length === FILE_BATCH_SIZE);
  return reconnectedCount;
};

const reconnectAvatars = async (
  vault: Vault,
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  const names = new Set(
    await vault.fileSystem.listNames(vault.directories.avatars),
  );
  const urls = await selectAvatarUrls(transaction, posts);
  for (const batch of splitIntoBatches(urls, FILE_BATCH_SIZE)) {
    await setAvatarPaths(
      transaction,
      batch.map(url => {
        const name = buildAvatarFileName(url);
        return {url, path: names.has(name) ? name : null};
      }),
    );
  }
};

/**
 * Sets the media statuses and the file paths of `posts`, which must have rows, from the files that are
 * present, and resolves with the number of reconnected media files. The directories are listed inside
 * the transaction, so no download or purge comes between a listing and its use.
 */
export const reconnectFiles = async (
  vault: Vault,
  transaction: SqlExecutor,
  posts: PostSet,
  options: ReconnectOptions = {},
): Promise<number> => {
  const {media, thumbnails} = vault.directories;
  await createFileTables(transaction);
  await loadDirectoryListing(
    vault,
    transaction,
    'present_media',
    media,
    options,
  );
  await loadDirectoryListing(
    vault,
    transaction,
    'present_thumbnails',
    thumbnails,
  );
  await disconnectAbsentMedia(transaction, posts);
  const reconnectedCount = await connectPresentMedia(vault, transaction, posts);
  await deleteNeedlessMediaJobs(transaction);
  await markUnqueuedMediaMissing(transaction, posts);
  await reconnectThumbnails(transaction, posts);
  await dropFileTables(transaction);
  await reconnectAvatars(vault, transaction, posts);
  return reconnectedCount;
};
