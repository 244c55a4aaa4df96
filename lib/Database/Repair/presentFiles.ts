import {JobPriority} from '../../../types/jobs';
import type {MediaKind} from '../../../types/post';
import type {SqlExecutor} from '../database';
import {
  buildChildCondition,
  buildMembershipCondition,
  type PostSet,
} from '../postSet';

/** A file named `{postId}_{mediaId}.{extension}`. */
export interface MediaFile {
  name: string;
  postId: string;
  mediaId: string;
  /** As far as the extension tells. */
  kind: MediaKind;
}

export interface MediaFileSize {
  file: MediaFile;
  bytes: number;
}

/** Temporary tables that list a directory for the length of one transaction. */
export type FileTable = 'present_media' | 'present_thumbnails';

const FILE_TABLES: FileTable[] = ['present_media', 'present_thumbnails'];

export const createFileTables = async (
  transaction: SqlExecutor,
): Promise<void> => {
  for (const table of FILE_TABLES) {
    await transaction.run(
      `CREATE TEMP TABLE ${table} (
         postId TEXT, mediaId TEXT, name TEXT, kind TEXT, PRIMARY KEY (postId, mediaId, name)) WITHOUT ROWID`,
    );
  }
};

export const dropFileTables = async (
  transaction: SqlExecutor,
): Promise<void> => {
  for (const table of FILE_TABLES) {
    await transaction.run(`DROP TABLE temp.${table}`);
  }
};

export const insertPresentFiles = async (
  transaction: SqlExecutor,
  table: FileTable,
  files: readonly MediaFile[],
): Promise<void> => {
  await transaction.run(
    `INSERT INTO temp.${table}
     SELECT value ->> 'postId', value ->> 'mediaId', value ->> 'name', value ->> 'kind' FROM json_each(?)`,
    [JSON.stringify(files)],
  );
};

/** Makes the media whose file is absent `pending`; `markUnqueuedMediaMissing` decides what is missing. */
export const disconnectAbsentMedia = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  await transaction.run(
    `UPDATE main.media_items AS item SET status = 'pending', localPath = NULL, bytes = 0
     WHERE status = 'done' AND ${buildChildCondition(posts)} AND NOT EXISTS (
       SELECT 1 FROM temp.present_media WHERE (postId, mediaId, name) = (item.postId, item.id, item.localPath))`,
    posts.parameters,
  );
};

/** The next files, after `previousFile`, that belong to one of `posts` and to no `done` media row. */
export const selectUnconnectedFiles = (
  executor: SqlExecutor,
  posts: PostSet,
  previousFile: MediaFile | undefined,
  limit: number,
): Promise<MediaFile[]> =>
  executor.query<MediaFile>(
    `SELECT name, postId, mediaId, kind FROM temp.present_media AS file
     WHERE (postId, mediaId) > (?, ?)
       AND NOT EXISTS (SELECT 1 FROM main.media_items WHERE id = mediaId AND status = 'done')
       AND EXISTS (SELECT 1 FROM main.posts WHERE id = postId) AND ${buildChildCondition(posts)}
     ORDER BY postId, mediaId LIMIT ?`,
    [
      previousFile?.postId ?? '',
      previousFile?.mediaId ?? '',
      ...posts.parameters,
      limit,
    ],
  );

/** Marks the files' rows `done`, creating those that are absent. Resolves with the number of rows. */
export const connectMediaFiles = (
  transaction: SqlExecutor,
  sizes: readonly MediaFileSize[],
): Promise<number> =>
  transaction.run(
    `INSERT INTO main.media_items (id, postId, sortIndex, kind, remoteUrl, status, localPath, bytes)
     SELECT value ->> '$.file.mediaId', value ->> '$.file.postId',
       (SELECT count(*) FROM main.media_items WHERE postId = value ->> '$.file.postId'),
       value ->> '$.file.kind', '', 'done', value ->> '$.file.name', value ->> 'bytes'
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET
       status = 'done', errorCode = NULL, localPath = excluded.localPath, bytes = excluded.bytes
     WHERE postId = excluded.postId AND status <> 'done'`,
    [JSON.stringify(sizes)],
  );

/** Cancels the downloads of the media that is `done`. */
export const deleteNeedlessMediaJobs = async (
  transaction: SqlExecutor,
): Promise<void> => {
  await transaction.run(
    `DELETE FROM main.download_jobs
     WHERE kind = 'media' AND (SELECT status FROM main.media_items WHERE id = mediaId) = 'done'`,
  );
};

/** A post keeps its queued fetch when a restore supplies its content first. */
const IS_FETCH_DUE = `(fetchOutcome IN ('pending', 'network') OR EXISTS (
  SELECT 1 FROM main.fetch_jobs WHERE postRowId = posts.rowId AND priority < ${JobPriority.refetch}))`;

/** Requested media is missing when no download, and no fetch that would start one, is due. */
export const markUnqueuedMediaMissing = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  await transaction.run(
    `UPDATE main.media_items SET status = 'missing' WHERE rowid IN (
       SELECT item.rowid FROM main.posts CROSS JOIN main.media_items AS item ON postId = posts.id
       WHERE ${buildMembershipCondition(posts)} AND isArchiveRequested AND status IN ('pending', 'downloading')
         AND (remoteUrl = '' OR NOT ${IS_FETCH_DUE})
         AND NOT EXISTS (
           SELECT 1 FROM main.download_jobs WHERE (postRowId, kind, mediaId) = (posts.rowId, 'media', item.id)))`,
    posts.parameters,
  );
};

export const reconnectThumbnails = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  const presentName = `(SELECT min(name) FROM temp.present_thumbnails WHERE postId = item.postId AND mediaId = item.id)`;
  await transaction.run(
    `UPDATE main.media_items AS item SET thumbnailPath = ${presentName}
     WHERE thumbnailPath IS NOT ${presentName} AND ${buildChildCondition(posts)}`,
    posts.parameters,
  );
};

export const selectAvatarUrls = async (
  executor: SqlExecutor,
  posts: PostSet,
): Promise<string[]> => {
  const rows = await executor.query<{avatarUrl: string}>(
    `SELECT DISTINCT avatarUrl FROM main.posts WHERE ${buildMembershipCondition(posts)} AND +avatarUrl IS NOT NULL`,
    posts.parameters,
  );
  return rows.map(row => row.avatarUrl);
};

export const setAvatarPaths = async (
  transaction: SqlExecutor,
  avatars: readonly {url: string; path: string | null}[],
): Promise<void> => {
  await transaction.run(
    `UPDATE main.posts SET avatarPath = avatar.value ->> 'path' FROM json_each(?) AS avatar
     WHERE avatarUrl = avatar.value ->> 'url' AND avatarPath IS NOT avatar.value ->> 'path'`,
    [JSON.stringify(avatars)],
  );
};
