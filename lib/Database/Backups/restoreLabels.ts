import type {SqlExecutor} from '../database';
import {
  buildActionCondition,
  createPlannedPostSet,
  type RestoreAction,
} from './restorePlan';

/** Tags and collections are both labels: named rows that a link table joins to posts. */
export interface LabelSchema {
  table: 'tags' | 'collections';
  columns: string[];
  linkTable: string;
  idColumn: string;
  /** The link table's columns besides `postId` and `idColumn`. */
  linkColumns: string[];
  /** The actions under which a post gets the snapshot's links. */
  linkingActions: RestoreAction[];
}

export const LABEL_SCHEMAS: readonly LabelSchema[] = [
  {
    table: 'tags',
    columns: ['id', 'name', 'nameKey'],
    linkTable: 'post_tags',
    idColumn: 'tagId',
    linkColumns: [],
    linkingActions: ['add', 'replace', 'adopt'],
  },
  {
    table: 'collections',
    columns: ['id', 'name', 'nameKey', 'sortIndex'],
    linkTable: 'collection_posts',
    idColumn: 'collectionId',
    linkColumns: ['addedAt'],
    linkingActions: ['add', 'replace', 'adopt', 'extend'],
  },
];

export interface Label {
  id: string;
  name: string;
  nameKey: string;
  /** Collections only. */
  sortIndex?: number;
  /** 1 when a link to it exists after the restore. */
  isUsed: number;
  /** 1 when it has no link at all. */
  isEmpty: number;
}

export interface LabelChanges {
  /** The local label that each restored label of the snapshot becomes. */
  mappings: {snapshotId: string; localId: string}[];
  upserts: Label[];
  /** The links of a removed label move to `replacementId` when it is set. */
  removals: {id: string; replacementId: string | null}[];
}

const selectLabels = (
  executor: SqlExecutor,
  {table, columns, linkTable, idColumn}: LabelSchema,
  schemaName: string,
  linkCondition: string,
): Promise<Label[]> => {
  const links = `SELECT 1 FROM ${schemaName}.${linkTable} AS link WHERE ${idColumn} = label.id`;
  return executor.query<Label>(
    `SELECT ${columns.join(', ')}, NOT EXISTS (${links}) AS isEmpty, EXISTS (${links} AND ${linkCondition}) AS isUsed
     FROM ${schemaName}.${table} AS label ORDER BY rowid`,
  );
};

const buildLinkActionCondition = (actions: readonly RestoreAction[]): string =>
  `EXISTS (SELECT 1 FROM temp.restore_plan WHERE postId = link.postId AND ${buildActionCondition(actions)})`;

export const selectSnapshotLabels = (
  executor: SqlExecutor,
  schema: LabelSchema,
): Promise<Label[]> =>
  selectLabels(
    executor,
    schema,
    'snapshot',
    buildLinkActionCondition(schema.linkingActions),
  );

export const selectLocalLabels = (
  executor: SqlExecutor,
  schema: LabelSchema,
): Promise<Label[]> =>
  selectLabels(
    executor,
    schema,
    'main',
    `NOT ${buildLinkActionCondition(['replace', 'remove'])}`,
  );

export const insertLabelMappings = async (
  transaction: SqlExecutor,
  {table}: LabelSchema,
  mappings: LabelChanges['mappings'],
): Promise<void> => {
  await transaction.run(
    `INSERT INTO temp.restore_labels SELECT ?, value ->> 'snapshotId', value ->> 'localId' FROM json_each(?)`,
    [table, JSON.stringify(mappings)],
  );
};

export const applyLabelChanges = async (
  transaction: SqlExecutor,
  {table, columns, linkTable, idColumn}: LabelSchema,
  {upserts, removals}: LabelChanges,
): Promise<void> => {
  const removalsJson = JSON.stringify(removals);
  const upsertsJson = JSON.stringify(upserts);
  const listedIds = `SELECT value ->> 'id' FROM json_each(?)`;
  await transaction.run(
    `UPDATE OR IGNORE main.${linkTable} SET ${idColumn} = value ->> 'replacementId' FROM json_each(?)
     WHERE ${idColumn} = value ->> 'id' AND value ->> 'replacementId' IS NOT NULL`,
    [removalsJson],
  );
  await transaction.run(
    `DELETE FROM main.${table} WHERE id IN (${listedIds})`,
    [removalsJson],
  );
  // Frees the unique names first, because two labels can swap theirs. No real key starts with a space.
  await transaction.run(
    `UPDATE main.${table} SET nameKey = ' ' || id WHERE id IN (${listedIds})`,
    [upsertsJson],
  );
  await transaction.run(
    `INSERT INTO main.${table} (${columns.join(', ')})
     SELECT ${columns.map(column => `value ->> '${column}'`).join(', ')} FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET ${columns
       .filter(column => column !== 'id')
       .map(column => `${column} = excluded.${column}`)
       .join(', ')}`,
    [upsertsJson],
  );
};

/** The snapshot's links as `incoming`, each with the `localId` of its label. */
const buildIncomingLinks = ({
  table,
  linkTable,
  idColumn,
}: LabelSchema): string =>
  `snapshot.${linkTable} AS incoming
   CROSS JOIN temp.restore_labels ON tableName = '${table}' AND snapshotId = incoming.${idColumn}`;

/** FROM and WHERE of the local links that `replace` drops. */
export const buildStaleLinksClause = (
  schema: LabelSchema,
  comparedColumns: readonly string[] = [],
): string => `
  FROM main.${schema.linkTable} AS link
  WHERE postId IN (${createPlannedPostSet(['replace']).sql}) AND NOT EXISTS (
    SELECT 1 FROM ${buildIncomingLinks(schema)}
    WHERE localId = link.${schema.idColumn} AND ${['postId', ...comparedColumns]
      .map(column => `incoming.${column} = link.${column}`)
      .join(' AND ')})`;

/** SELECT of the existing posts that gain a link. */
export const buildGainingPostsSelect = (schema: LabelSchema): string => `
  SELECT postId FROM ${buildIncomingLinks(schema)}
  WHERE postId IN (${createPlannedPostSet(schema.linkingActions.filter(action => action !== 'add')).sql})
    AND NOT EXISTS (
      SELECT 1 FROM main.${schema.linkTable} WHERE postId = incoming.postId AND ${schema.idColumn} = localId)`;

export const deleteStaleLinks = async (
  transaction: SqlExecutor,
  schema: LabelSchema,
): Promise<void> => {
  await transaction.run(
    `DELETE ${buildStaleLinksClause(schema, schema.linkColumns)}`,
  );
};

export const insertPlannedLinks = async (
  transaction: SqlExecutor,
  schema: LabelSchema,
): Promise<void> => {
  const {linkTable, idColumn, linkColumns, linkingActions} = schema;
  await transaction.run(
    `INSERT INTO main.${linkTable} (${['postId', idColumn, ...linkColumns].join(', ')})
     SELECT ${['incoming.postId', 'localId', ...linkColumns].join(', ')}
     FROM ${buildIncomingLinks(schema)}
       CROSS JOIN temp.restore_plan AS plan ON plan.postId = incoming.postId
     WHERE ${buildActionCondition(linkingActions)} ORDER BY incoming.postId
     ON CONFLICT DO NOTHING`,
  );
};
