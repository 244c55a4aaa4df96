// Schema 1. A released schema never changes: add a migration to migrations.ts instead.

export const STORAGE_SCHEMA_STATEMENTS = [
  `CREATE INDEX media_items_done ON media_items (postId, kind, bytes) WHERE status = 'done'`,
  // The files that Remove media has disconnected and not yet removed. Snapshots omit them.
  'CREATE TABLE media_removals (fileName TEXT NOT NULL PRIMARY KEY, mediaId TEXT NOT NULL) STRICT, WITHOUT ROWID',
];
