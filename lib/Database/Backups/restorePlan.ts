import type {SnapshotManifest} from '../../../types/snapshot';
import type {SqlExecutor} from '../database';
import type {PostSet} from '../postSet';

/**
 * What a restore does with a post's row and its edits. Content merges apart from this.
 * - `add`: inserts the snapshot's post.
 * - `replace`: takes the snapshot's rating, note, tags and collections.
 * - `adopt`: the same, but the local tags and collections stay too.
 * - `extend`: joins the snapshot's collections.
 */
export type RestoreAction =
  'add' | 'replace' | 'adopt' | 'extend' | 'keep' | 'remove';

const NEVER_EDITED_AT = new Date(0).toISOString();

/** A post in its undo time counts as absent, because the restore purges it first. */
const INCOMING_POSTS = `
  snapshot.posts AS incoming LEFT JOIN main.posts AS local ON local.id = incoming.id AND local.deleted = 0`;

export const buildActionCondition = (
  actions: readonly RestoreAction[],
): string => `action IN (${actions.map(action => `'${action}'`).join(', ')})`;

export const createPlannedPostSet = (
  actions: readonly RestoreAction[],
): PostSet => ({
  sql: `SELECT postId FROM temp.restore_plan WHERE ${buildActionCondition(actions)}`,
  parameters: [],
});

/** The plan lists the posts in the snapshot's storage order, so that a join by row id reads sequentially. */
export const createPlanTables = async (
  transaction: SqlExecutor,
): Promise<void> => {
  await transaction.run(
    `CREATE TEMP TABLE restore_plan (
       postId TEXT NOT NULL, incomingRowId INTEGER, localRowId INTEGER, action TEXT NOT NULL)`,
  );
  await transaction.run(
    `CREATE TEMP TABLE restore_labels (
       tableName TEXT, snapshotId TEXT, localId TEXT NOT NULL, PRIMARY KEY (tableName, snapshotId)) WITHOUT ROWID`,
  );
};

/** Call it when the plan is complete. */
export const indexPlan = async (transaction: SqlExecutor): Promise<void> => {
  await transaction.run(
    'CREATE INDEX temp.restore_plan_by_post ON restore_plan (postId, action)',
  );
};

/** Call it before the commit. A rollback drops the tables too. */
export const dropPlanTables = async (
  transaction: SqlExecutor,
): Promise<void> => {
  await transaction.run('DROP TABLE temp.restore_plan');
  await transaction.run('DROP TABLE temp.restore_labels');
};

/** Equal `updatedAt` gives `extend`, because a copy from an exported collection lacks its other collections. */
export const planMerge = async (transaction: SqlExecutor): Promise<void> => {
  await transaction.run(
    `INSERT INTO temp.restore_plan
     SELECT incoming.id, incoming.rowId, local.rowId, CASE
       WHEN local.id IS NULL THEN 'add'
       WHEN incoming.updatedAt > local.updatedAt THEN 'replace'
       WHEN incoming.updatedAt = local.updatedAt THEN 'extend'
       ELSE 'keep' END
     FROM ${INCOMING_POSTS} ORDER BY incoming.rowId`,
  );
};

/** Row ids say which posts were inserted later only when the snapshot is of this installation. */
export const planOverwrite = async (
  transaction: SqlExecutor,
  manifest: SnapshotManifest,
  installationId: string,
): Promise<void> => {
  const isNewer = '(local.savedAt > ? OR (? AND local.rowId > ?))';
  const parameters = [
    manifest.createdAt,
    Number(manifest.installationId === installationId),
    manifest.maxRowId,
  ];
  // Equal savedAt identifies the snapshot's own post, to which an earlier restore gave a new row id.
  await transaction.run(
    `INSERT INTO temp.restore_plan
     SELECT incoming.id, incoming.rowId, local.rowId, CASE
       WHEN local.id IS NULL THEN 'add'
       WHEN local.savedAt = incoming.savedAt OR NOT ${isNewer} THEN 'replace'
       WHEN local.updatedAt = '${NEVER_EDITED_AT}' THEN 'adopt'
       ELSE 'keep' END
     FROM ${INCOMING_POSTS} ORDER BY incoming.rowId`,
    parameters,
  );
  await transaction.run(
    `INSERT INTO temp.restore_plan
     SELECT id, NULL, rowId, 'remove' FROM main.posts AS local NOT INDEXED
     WHERE deleted = 0 AND NOT ${isNewer}
       AND rowId NOT IN (SELECT localRowId FROM temp.restore_plan WHERE localRowId IS NOT NULL)`,
    parameters,
  );
};

/** Plans to add those of `posts` that the snapshot holds, and nothing else. */
export const planAdditions = async (
  transaction: SqlExecutor,
  posts: PostSet,
): Promise<void> => {
  await transaction.run(
    `INSERT INTO temp.restore_plan
     SELECT id, rowId, NULL, 'add' FROM snapshot.posts WHERE id IN (${posts.sql}) ORDER BY rowId`,
    posts.parameters,
  );
};
