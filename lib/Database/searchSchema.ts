// Schema 1. A released schema never changes: add a migration to migrations.ts instead.

/** The fixed width makes text order equal numeric order. */
const TIE_BREAKER = `printf('%010d', rowId)`;

/**
 * The list indexes by name, each with its sort key. A key is one unique string, so a keyset
 * position is a single seek however many posts tie. An unknown date is '!' or '~', which sort
 * before and after every digit.
 */
export const SORT_KEYS = {
  posts_by_saved_at: `savedAt || ${TIE_BREAKER}`,
  posts_by_posted_at_descending: `coalesce(postedAt, '!') || ${TIE_BREAKER}`,
  posts_by_posted_at_ascending: `coalesce(postedAt, '~') || ${TIE_BREAKER}`,
  posts_by_rating: `rating || savedAt || ${TIE_BREAKER}`,
};

/** The trailing columns let a filter run without reading the wide rows of posts. */
const buildListIndex = (
  name: keyof typeof SORT_KEYS,
  otherDateColumns: string,
): string =>
  `CREATE INDEX ${name} ON posts
     (${SORT_KEYS[name]}, rating, state, mediaKindMask, contentLevel, id, ${otherDateColumns})
   WHERE deleted = 0`;

const LIST_INDEX_STATEMENTS = [
  buildListIndex('posts_by_saved_at', 'postedAt'),
  buildListIndex('posts_by_posted_at_descending', 'savedAt'),
  buildListIndex('posts_by_posted_at_ascending', 'savedAt'),
  buildListIndex('posts_by_rating', 'savedAt, postedAt'),
  'CREATE INDEX media_items_with_thumbnail ON media_items (postId, sortIndex) WHERE thumbnailPath IS NOT NULL',
];

// Tables named search_* are derived from the others, and snapshots omit them.
const SEARCH_TABLE_STATEMENTS = [
  // Posts whose document is absent, outdated or orphaned.
  'CREATE TABLE search_stale (postRowId INTEGER PRIMARY KEY) STRICT',
  `CREATE TABLE search_documents (
    postRowId INTEGER PRIMARY KEY,
    document TEXT NOT NULL
  ) STRICT`,
  // Documents whose trigrams are absent, outdated or orphaned.
  'CREATE TABLE search_unindexed (postRowId INTEGER PRIMARY KEY) STRICT',
  `CREATE VIRTUAL TABLE search_trigrams USING fts5 (
    document, tokenize = 'trigram case_sensitive 1', content = '', contentless_delete = 1
  )`,
  'CREATE VIRTUAL TABLE search_trigram_instances USING fts5vocab (search_trigrams, instance)',
];

// ON CONFLICT, because the statement that fires a trigger overrides its OR IGNORE.
const buildStaleTrigger = (
  name: string,
  event: string,
  postRowIdsSql: string,
): string =>
  `CREATE TRIGGER ${name} AFTER ${event} BEGIN
     INSERT INTO search_stale (postRowId) ${postRowIdsSql} ON CONFLICT DO NOTHING;
   END`;

const SEARCHED_COLUMNS = [
  'url',
  'authorHandle',
  'authorName',
  'note',
  'text',
  'quotedPost',
  'article',
];

const listSearchedColumns = (row: 'old' | 'new'): string =>
  SEARCHED_COLUMNS.map(column => `${row}.${column}`).join(', ');

const TRIGGER_STATEMENTS = [
  buildStaleTrigger(
    'search_post_inserted',
    'INSERT ON posts',
    'VALUES (new.rowId)',
  ),
  buildStaleTrigger(
    'search_post_updated',
    `UPDATE OF ${SEARCHED_COLUMNS.join(', ')} ON posts
     WHEN (${listSearchedColumns('old')}) IS NOT (${listSearchedColumns('new')})`,
    'VALUES (new.rowId)',
  ),
  buildStaleTrigger(
    'search_post_deleted',
    'DELETE ON posts',
    'VALUES (old.rowId)',
  ),
  buildStaleTrigger(
    'search_media_inserted',
    `INSERT ON media_items WHEN new.altText <> ''`,
    'SELECT rowId FROM posts WHERE id = new.postId',
  ),
  buildStaleTrigger(
    'search_media_updated',
    'UPDATE OF altText ON media_items WHEN old.altText <> new.altText',
    'SELECT rowId FROM posts WHERE id = new.postId',
  ),
  buildStaleTrigger(
    'search_media_deleted',
    `DELETE ON media_items WHEN old.altText <> ''`,
    'SELECT rowId FROM posts WHERE id = old.postId',
  ),
  buildStaleTrigger(
    'search_tag_attached',
    'INSERT ON post_tags',
    'SELECT rowId FROM posts WHERE id = new.postId',
  ),
  buildStaleTrigger(
    'search_tag_replaced',
    'UPDATE ON post_tags',
    'SELECT rowId FROM posts WHERE id IN (old.postId, new.postId)',
  ),
  buildStaleTrigger(
    'search_tag_detached',
    'DELETE ON post_tags',
    'SELECT rowId FROM posts WHERE id = old.postId',
  ),
  buildStaleTrigger(
    'search_tag_renamed',
    'UPDATE OF name ON tags WHEN old.name <> new.name',
    'SELECT rowId FROM posts WHERE id IN (SELECT postId FROM post_tags WHERE tagId = new.id)',
  ),
];

export const SEARCH_SCHEMA_STATEMENTS = [
  ...LIST_INDEX_STATEMENTS,
  ...SEARCH_TABLE_STATEMENTS,
  ...TRIGGER_STATEMENTS,
];
