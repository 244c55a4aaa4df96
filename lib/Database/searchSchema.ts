export const SEARCH_SCHEMA_STATEMENTS = [
  'CREATE INDEX posts_by_saved_at ON posts (savedAt, rowId) WHERE deleted = 0',
];
