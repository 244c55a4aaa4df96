import type {DownloadErrorCode} from '../../types/post';
import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';

export type MediaUpdate =
  | {status: 'pending' | 'downloading'}
  | {status: 'done'; localPath: string; bytes: number}
  | {status: 'error'; errorCode: DownloadErrorCode};

export const setMediaStatus = async (
  transaction: SqlExecutor,
  mediaId: string,
  update: MediaUpdate,
): Promise<void> => {
  const {status, localPath, bytes, errorCode} = {
    localPath: null,
    bytes: 0,
    errorCode: null,
    ...update,
  };
  await transaction.run(
    // A repair can reconnect the file while its download runs.
    `UPDATE media_items SET (status, localPath, bytes, errorCode) = (?, ?, ?, ?) WHERE id = ? AND status <> 'done'`,
    [status, localPath, bytes, errorCode, mediaId],
  );
};

export const setThumbnailPath = async (
  transaction: SqlExecutor,
  mediaId: string,
  thumbnailPath: string,
): Promise<void> => {
  await transaction.run(
    'UPDATE media_items SET thumbnailPath = ? WHERE id = ?',
    [thumbnailPath, mediaId],
  );
};

/** Returns the ids of the posts that use `avatarUrl` and had no avatar file. */
export const setAvatarPath = async (
  transaction: SqlExecutor,
  avatarUrl: string,
  avatarPath: string,
): Promise<string[]> => {
  const rows = await transaction.query<{id: string}>(
    'UPDATE posts SET avatarPath = ? WHERE avatarUrl = ? AND avatarPath IS NULL RETURNING id',
    [avatarPath, avatarUrl],
  );
  return rows.map(row => row.id);
};

/** Makes failed and missing media eligible for a download again. */
export const resetUnavailableMedia = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  await transaction.run(
    `UPDATE media_items SET status = 'pending', errorCode = NULL, bytes = 0
     WHERE postId IN (${posts.sql}) AND status IN ('error', 'missing') AND remoteUrl <> ''`,
    posts.parameters,
  );
};

/** Returns the ids of the posts whose downloads were running when the app ended. */
export const resetInterruptedMedia = async (
  transaction: SqlExecutor,
): Promise<string[]> => {
  const rows = await transaction.query<{postId: string}>(
    `UPDATE media_items SET status = 'pending' WHERE status = 'downloading' RETURNING postId`,
  );
  return rows.map(row => row.postId);
};

export const hasRemoteUrl = async (
  executor: SqlExecutor,
  mediaId: string,
  remoteUrl: string,
): Promise<boolean> => {
  const rows = await executor.query(
    'SELECT 1 FROM media_items WHERE id = ? AND remoteUrl = ?',
    [mediaId, remoteUrl],
  );
  return rows.length > 0;
};
