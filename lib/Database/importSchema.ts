// Schema 1. A released schema never changes: add a migration to migrations.ts instead.

/** The value of `import_posts.status` for the posts row named `row`. */
export const buildImportStatus = (row: string): string => `
  CASE WHEN ${row}.fetchOutcome = 'pending' THEN 'pending'
    WHEN ${row}.fetchOutcome = 'network' THEN 'retrying'
    WHEN ${row}.state IN ('degraded', 'failed') THEN 'failed'
    ELSE 'loaded' END`;

/**
 * The posts of the current import. They describe this phone only, and snapshots omit them. The
 * derived status lets progress be counted from one narrow index instead of the posts rows.
 */
export const IMPORT_SCHEMA_STATEMENTS = [
  `CREATE TABLE import_posts (
    postRowId INTEGER PRIMARY KEY REFERENCES posts (rowId) ON DELETE CASCADE,
    status TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX import_posts_by_status ON import_posts (status)',
  `CREATE TRIGGER import_status_updated AFTER UPDATE OF fetchOutcome, state ON posts
   WHEN (old.fetchOutcome, old.state) <> (new.fetchOutcome, new.state) BEGIN
     UPDATE import_posts SET status = ${buildImportStatus('new')} WHERE postRowId = new.rowId;
   END`,
];
