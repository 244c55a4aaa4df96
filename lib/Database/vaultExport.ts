import type {SqlExecutor} from './database';
import {DELETED_POST_IDS_SQL} from './memberships';

/** The vault's directories that an export copies. It uses the same names. */
export type FileDirectory = 'media' | 'thumbnails' | 'avatars';

/** The files of `directory` in whose name the UUID starts with the hexadecimal digit `shard`. */
export interface FileGroup {
  directory: FileDirectory;
  shard: string;
}

/** A condition on a column of post ids. Its one parameter is the collection id, or null for the vault. */
const buildScopeCondition = (column: string): string =>
  `${column} NOT IN (${DELETED_POST_IDS_SQL}) AND (scope.collectionId IS NULL OR EXISTS (
     SELECT 1 FROM collection_posts AS member
     WHERE member.postId = ${column} AND member.collectionId = scope.collectionId))`;

const SCOPE = '(SELECT ? AS collectionId) AS scope';

const buildMediaSelect = (pathColumn: string): string =>
  `SELECT ifnull(${pathColumn}, postId || '_' || id) AS name FROM ${SCOPE}, media_items AS item
   WHERE id >= ? AND id < ? AND ${buildScopeCondition('item.postId')}`;

const EXPECTED_NAME_SELECTS: Record<FileDirectory, string> = {
  media: buildMediaSelect('localPath'),
  thumbnails: buildMediaSelect('thumbnailPath'),
  avatars: `SELECT DISTINCT avatarPath AS name FROM ${SCOPE}, posts
            WHERE avatarPath >= ? AND avatarPath < ? AND ${buildScopeCondition('posts.id')}`,
};

/** The files of `group` that belong to the exported posts. The name of one that is not on this phone has no extension. */
export const selectExpectedNames = async (
  executor: SqlExecutor,
  collectionId: string | null,
  {directory, shard}: FileGroup,
): Promise<string[]> => {
  const [{namesJson}] = await executor.query<{namesJson: string}>(
    `SELECT json_group_array(name) AS namesJson FROM (${EXPECTED_NAME_SELECTS[directory]})`,
    // `~` sorts after every character of a UUID.
    [collectionId, shard, `${shard}~`],
  );
  return JSON.parse(namesJson);
};

export interface ExportedMediaTotals {
  fileCount: number;
  bytes: number;
  /** Media items with no file on this phone. */
  unarchivedCount: number;
}

export const selectExportedMediaTotals = async (
  executor: SqlExecutor,
  collectionId: string | null,
): Promise<ExportedMediaTotals> => {
  const [totals] = await executor.query<ExportedMediaTotals>(
    `SELECT count(localPath) AS fileCount, total(bytes) AS bytes, count(*) - count(localPath) AS unarchivedCount
     FROM ${SCOPE}, media_items AS item WHERE ${buildScopeCondition('item.postId')}`,
    [collectionId],
  );
  return totals;
};

export const dropExportedFileTable = async (
  executor: SqlExecutor,
): Promise<void> => {
  await executor.run('DROP TABLE IF EXISTS temp.exported_files');
};

/** The complete files of the running export, so that its pages refer to no other. */
export const createExportedFileTable = async (
  executor: SqlExecutor,
): Promise<void> => {
  await dropExportedFileTable(executor);
  await executor.run(
    'CREATE TEMP TABLE exported_files (fileKey TEXT PRIMARY KEY, extension TEXT NOT NULL) WITHOUT ROWID',
  );
};

export const insertExportedFiles = async (
  executor: SqlExecutor,
  directory: FileDirectory,
  names: readonly string[],
): Promise<void> => {
  await executor.run(
    `INSERT OR IGNORE INTO temp.exported_files
     SELECT ? || '/' || substr(value, 1, instr(value, '.') - 1), substr(value, instr(value, '.')) FROM json_each(?)`,
    [directory, JSON.stringify(names)],
  );
};

/** Maps each exported one of `fileKeys`, which are `{directory}/{stem}`, to its extension with the dot. */
export const selectExportedExtensions = async (
  executor: SqlExecutor,
  fileKeys: readonly string[],
): Promise<Map<string, string>> => {
  const rows = await executor.query<{fileKey: string; extension: string}>(
    'SELECT fileKey, extension FROM temp.exported_files WHERE fileKey IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileKeys)],
  );
  return new Map(rows.map(row => [row.fileKey, row.extension]));
};
