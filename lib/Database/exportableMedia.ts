import type {MediaKind} from '../../types/post';
import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';

export interface ExportableMedia {
  postId: string;
  authorHandle: string;
  /** From 1, among all the media of the post, archived or not. */
  mediaNumber: number;
  kind: MediaKind;
  localPath: string;
  bytes: number;
}

export interface ExportSummary {
  archivedCount: number;
  archivedBytes: number;
  archivedGifCount: number;
  unarchivedCount: number;
}

const buildMediaSelect = (posts: PostSet): string => `
  SELECT * FROM (
    SELECT media_items.id, postId, authorHandle, kind, localPath, bytes,
      row_number() OVER (PARTITION BY postId ORDER BY isQuoted, sortIndex) AS mediaNumber
    FROM posts JOIN media_items ON postId = posts.id
    WHERE posts.id IN (${posts.sql}) AND deleted = 0)
  WHERE id = coalesce(?, id)`;

/** The archived media of `posts`, or only the item with `mediaId` when that is not null. */
export const selectExportableMedia = (
  executor: SqlExecutor,
  posts: PostSet,
  mediaId: string | null,
): Promise<ExportableMedia[]> =>
  executor.query<ExportableMedia>(
    `${buildMediaSelect(posts)} AND localPath IS NOT NULL ORDER BY postId, mediaNumber`,
    [...posts.parameters, mediaId],
  );

export const selectExportSummary = async (
  executor: SqlExecutor,
  posts: PostSet,
  mediaId: string | null,
): Promise<ExportSummary> => {
  const [summary] = await executor.query<ExportSummary>(
    `SELECT count(localPath) AS archivedCount,
       total(bytes) FILTER (WHERE localPath IS NOT NULL) AS archivedBytes,
       count(localPath) FILTER (WHERE kind = 'gif') AS archivedGifCount,
       count(*) - count(localPath) AS unarchivedCount
     FROM (${buildMediaSelect(posts)})`,
    [...posts.parameters, mediaId],
  );
  return summary;
};
