import type {RestoreCounts} from '../../../types/snapshot';
import type {SqlExecutor} from '../database';
import {deletePostRows} from '../deletions';
import type {PostSet} from '../postSet';
import {
  buildGainingPostsSelect,
  buildStaleLinksClause,
  LABEL_SCHEMAS,
  type LabelSchema,
} from './restoreLabels';
import {buildActionCondition, createPlannedPostSet} from './restorePlan';
import {buildColumnList, selectColumnNames} from './tableSchemas';

/** These columns describe one phone, so restored rows take their defaults. */
const DEVICE_COLUMNS = {
  posts: ['rowId', 'avatarPath', 'deleted', 'deletionId', 'isMediaKept'],
  media_items: ['status', 'errorCode', 'bytes', 'localPath', 'thumbnailPath'],
};

const PLANNED_PAIRS = `
  temp.restore_plan NOT INDEXED
  CROSS JOIN main.posts AS local ON local.rowId = localRowId
  CROSS JOIN snapshot.posts AS incoming ON incoming.rowId = incomingRowId`;

const POSTS_WITH_NEW_MEDIA_SELECT = `
  SELECT postId FROM snapshot.media_items AS item WHERE NOT EXISTS (
    SELECT 1 FROM main.media_items WHERE id = item.id AND (remoteUrl <> '' OR item.remoteUrl = ''))`;

const FULLER_CONTENT_SELECT = `
  SELECT postId FROM ${PLANNED_PAIRS}
  WHERE incoming.contentLevel > local.contentLevel OR (incoming.contentLevel = local.contentLevel AND (
    octet_length(incoming.text) > octet_length(local.text)
    OR ${['postedAt', 'avatarUrl', 'quotedPost', 'article']
      .map(
        column =>
          `(local.${column} IS NULL AND incoming.${column} IS NOT NULL)`,
      )
      .join(' OR ')}
    OR postId IN (${POSTS_WITH_NEW_MEDIA_SELECT})))`;

/** The existing posts of which the snapshot has content that the vault lacks. */
export const selectFullerPostIds = async (
  executor: SqlExecutor,
): Promise<string[]> => {
  const rows = await executor.query<{postId: string}>(FULLER_CONTENT_SELECT);
  return rows.map(row => row.postId);
};

/** Call it before the plan is applied. `replacedLabels` are those whose stale links are dropped. */
export const countPlannedChanges = async (
  executor: SqlExecutor,
  replacedLabels: readonly LabelSchema[],
  fullerPosts: PostSet,
): Promise<RestoreCounts> => {
  const changeSelects = [
    `SELECT postId FROM ${PLANNED_PAIRS}
     WHERE ${buildActionCondition(['replace', 'adopt'])} AND (local.rating, local.note) <> (incoming.rating, incoming.note)`,
    fullerPosts.sql,
    ...LABEL_SCHEMAS.map(buildGainingPostsSelect),
    ...replacedLabels.map(
      schema => `SELECT postId ${buildStaleLinksClause(schema)}`,
    ),
  ];
  const [{postCount, ...counts}] = await executor.query<
    Omit<RestoreCounts, 'keptCount'> & {postCount: number}
  >(
    `SELECT
       (SELECT count(*) FROM (${createPlannedPostSet(['add']).sql})) AS addedCount,
       (SELECT count(*) FROM (${changeSelects.join(' UNION ')})) AS changedCount,
       (SELECT count(*) FROM (${createPlannedPostSet(['remove']).sql})) AS removedCount,
       (SELECT count(*) FROM main.posts WHERE deleted = 0) AS postCount`,
    fullerPosts.parameters,
  );
  return {
    ...counts,
    keptCount: postCount - counts.changedCount - counts.removedCount,
  };
};

/** `source` is the FROM, WHERE and ORDER BY of the snapshot's rows. */
const copyRows = async (
  transaction: SqlExecutor,
  table: keyof typeof DEVICE_COLUMNS,
  source: string,
): Promise<void> => {
  const columns = await selectColumnNames(transaction, table);
  const columnList = buildColumnList(
    columns.filter(column => !DEVICE_COLUMNS[table].includes(column)),
  );
  await transaction.run(
    `INSERT INTO main.${table} (${columnList}) SELECT ${columnList} ${source} ON CONFLICT DO NOTHING`,
  );
};

export const insertPlannedPosts = async (
  transaction: SqlExecutor,
): Promise<void> => {
  await copyRows(
    transaction,
    'posts',
    `FROM temp.restore_plan AS plan CROSS JOIN snapshot.posts ON posts.rowId = incomingRowId
     WHERE action = 'add' ORDER BY plan.rowid`,
  );
  await copyRows(
    transaction,
    'media_items',
    `FROM snapshot.media_items AS item
     WHERE (SELECT action FROM temp.restore_plan WHERE postId = item.postId) = 'add' ORDER BY rowid`,
  );
  await transaction.run(
    `DELETE FROM main.tombstones WHERE EXISTS (SELECT 1 FROM main.posts WHERE id = tombstones.postId)`,
  );
};

export const updatePlannedEdits = async (
  transaction: SqlExecutor,
  {shouldReplaceSavedAt}: {shouldReplaceSavedAt: boolean},
): Promise<void> => {
  const savedAt = shouldReplaceSavedAt
    ? `iif(action = 'replace', incoming.savedAt, local.savedAt)`
    : 'local.savedAt';
  await transaction.run(
    `UPDATE main.posts SET (rating, note, updatedAt, savedAt) = (edit.rating, edit.note, edit.updatedAt, edit.savedAt)
     FROM (
       SELECT localRowId, incoming.rating, incoming.note, incoming.updatedAt, ${savedAt} AS savedAt
       FROM ${PLANNED_PAIRS}
       WHERE ${buildActionCondition(['replace', 'adopt'])}
         AND (local.rating, local.note, local.updatedAt, local.savedAt)
           <> (incoming.rating, incoming.note, incoming.updatedAt, ${savedAt})
     ) AS edit
     WHERE posts.rowId = localRowId`,
  );
};

/** No file is removed, so the tombstones say that the files remain. */
export const deletePlannedPosts = async (
  transaction: SqlExecutor,
  deletedAt: string,
): Promise<void> => {
  const posts = createPlannedPostSet(['remove']);
  await transaction.run(
    `UPDATE main.posts SET isMediaKept = 1 WHERE id IN (${posts.sql})`,
  );
  await deletePostRows(transaction, posts, deletedAt);
};
