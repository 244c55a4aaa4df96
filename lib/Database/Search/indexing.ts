import type {Database, SqlExecutor} from '../database';
import {buildDocument} from './documents';

// Each batch holds the only connection for about 20 ms.
const DOCUMENT_BATCH_SIZE = 300;
const TRIGRAM_BATCH_SIZE = 100;

type QueueTable = 'search_stale' | 'search_unindexed';

const BATCH_SQL = 'SELECT value FROM json_each(?)';

/** Runs `work` on the first row ids of `queueTable` and removes them. False when it was empty. */
const processBatch = async (
  database: Database,
  queueTable: QueueTable,
  batchSize: number,
  work: (transaction: SqlExecutor, rowIdsJson: string) => Promise<void>,
): Promise<boolean> => {
  // A read first, because a transaction would wait for a running snapshot.
  const queuedRows = await database.query(
    `SELECT 1 FROM ${queueTable} LIMIT 1`,
  );
  if (queuedRows.length === 0) {
    return false;
  }
  await database.runTransaction(async transaction => {
    const rows = await transaction.query<{postRowId: number}>(
      `DELETE FROM ${queueTable}
       WHERE postRowId IN (SELECT postRowId FROM ${queueTable} ORDER BY postRowId LIMIT ?)
       RETURNING postRowId`,
      [batchSize],
    );
    await work(transaction, JSON.stringify(rows.map(row => row.postRowId)));
  });
  return true;
};

interface FieldsRow {
  postRowId: number;
  authorHandle: string;
  url: string;
  textsJson: string;
  altTextsJson: string;
  tagNamesJson: string;
}

const selectDocumentFields = (
  executor: SqlExecutor,
  rowIdsJson: string,
): Promise<FieldsRow[]> =>
  executor.query<FieldsRow>(
    `SELECT rowId AS postRowId, authorHandle, url,
       json_array(text, authorName, note, article ->> 'title', article ->> 'previewText',
         quotedPost ->> 'text', quotedPost ->> 'authorName', '@' || nullif(quotedPost ->> 'authorHandle', '')) AS textsJson,
       (SELECT json_group_array(altText) FROM media_items WHERE postId = posts.id) AS altTextsJson,
       (SELECT json_group_array(name) FROM post_tags JOIN tags ON tags.id = tagId WHERE postId = posts.id) AS tagNamesJson
     FROM posts WHERE rowId IN (${BATCH_SQL})`,
    [rowIdsJson],
  );

const convertRowToDocument = (row: FieldsRow): string => {
  const values: unknown[] = [
    ...JSON.parse(row.textsJson),
    ...JSON.parse(row.altTextsJson),
    ...JSON.parse(row.tagNamesJson),
  ];
  const texts = values.filter(value => typeof value === 'string');
  return buildDocument({authorHandle: row.authorHandle, url: row.url, texts});
};

/** Rewrites a batch of stale documents. False when none was stale. */
export const updateDocumentBatch = (database: Database): Promise<boolean> =>
  processBatch(
    database,
    'search_stale',
    DOCUMENT_BATCH_SIZE,
    async (transaction, rowIdsJson) => {
      const rows = await selectDocumentFields(transaction, rowIdsJson);
      const documentsByRowId = Object.fromEntries(
        rows.map(row => [row.postRowId, convertRowToDocument(row)]),
      );
      await transaction.run(
        `DELETE FROM search_documents WHERE postRowId IN (${BATCH_SQL})`,
        [rowIdsJson],
      );
      await transaction.run(
        'INSERT INTO search_documents SELECT CAST(key AS INTEGER), value FROM json_each(?)',
        [JSON.stringify(documentsByRowId)],
      );
      await transaction.run(
        `INSERT OR IGNORE INTO search_unindexed ${BATCH_SQL}`,
        [rowIdsJson],
      );
    },
  );

/** Indexes a batch of documents. False when all were indexed. */
export const updateTrigramBatch = (database: Database): Promise<boolean> =>
  processBatch(
    database,
    'search_unindexed',
    TRIGRAM_BATCH_SIZE,
    async (transaction, rowIdsJson) => {
      await transaction.run(
        `DELETE FROM search_trigrams WHERE rowid IN (${BATCH_SQL})`,
        [rowIdsJson],
      );
      await transaction.run(
        `INSERT INTO search_trigrams (rowid, document)
         SELECT postRowId, document FROM search_documents WHERE postRowId IN (${BATCH_SQL})`,
        [rowIdsJson],
      );
    },
  );

/** A search needs current documents. It does not need their trigrams, which take far longer. */
export const updateAllDocuments = async (database: Database): Promise<void> => {
  let hasUpdated = true;
  while (hasUpdated) {
    hasUpdated = await updateDocumentBatch(database);
  }
};
