import {IMPORT_SCHEMA_STATEMENTS} from './importSchema';
import {JOB_SCHEMA_STATEMENTS} from './jobSchema';
import {STORAGE_SCHEMA_STATEMENTS} from './storageSchema';

// Schema 1. A released schema never changes: add a migration to migrations.ts instead.

const POSTS_TABLE = `
  CREATE TABLE posts (
    -- AUTOINCREMENT: a restore relies on row ids never being reused.
    rowId INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE CHECK (id <> '' AND id NOT GLOB '*[^0-9]*'),
    savedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL DEFAULT '1970-01-01T00:00:00.000Z',
    postedAt TEXT,
    rating INTEGER NOT NULL DEFAULT 0 CHECK (rating BETWEEN 0 AND 5),
    -- state, failReason and mediaKindMask are derived by refreshPostStates.
    state TEXT NOT NULL DEFAULT 'saved'
      CHECK (state IN ('saved', 'archiving', 'archived', 'degraded', 'failed')),
    failReason TEXT NOT NULL DEFAULT 'none'
      CHECK (failReason IN ('none', 'not_found', 'auth_required', 'network', 'unsupported')),
    mediaKindMask INTEGER NOT NULL DEFAULT 0,
    fetchOutcome TEXT NOT NULL DEFAULT 'pending'
      CHECK (fetchOutcome IN ('pending', 'fetched', 'not_found', 'auth_required', 'network', 'unsupported')),
    contentLevel INTEGER NOT NULL DEFAULT 0 CHECK (contentLevel BETWEEN 0 AND 3),
    isArchiveRequested INTEGER NOT NULL DEFAULT 0 CHECK (isArchiveRequested IN (0, 1)),
    hasUnsupportedMedia INTEGER NOT NULL DEFAULT 0 CHECK (hasUnsupportedMedia IN (0, 1)),
    deleted INTEGER NOT NULL DEFAULT 0 CHECK (deleted IN (0, 1)),
    -- Identifies the delete operation that Undo or the purge completes.
    deletionId TEXT CHECK ((deletionId IS NOT NULL) = deleted),
    isMediaKept INTEGER NOT NULL DEFAULT 0 CHECK (isMediaKept IN (0, 1)),
    url TEXT NOT NULL,
    authorHandle TEXT NOT NULL DEFAULT '',
    authorName TEXT NOT NULL DEFAULT '',
    avatarUrl TEXT,
    avatarPath TEXT CHECK (avatarPath NOT GLOB '*[^0-9a-z_.-]*'),
    note TEXT NOT NULL DEFAULT '' CHECK (length(note) <= 2000),
    text TEXT NOT NULL DEFAULT '',
    quotedPost TEXT CHECK (json_type(quotedPost) = 'object'),
    article TEXT CHECK (json_type(article) = 'object')
  ) STRICT`;

// The checks on id and on the paths keep a file name from a snapshot inside its directory.
const MEDIA_ITEMS_TABLE = `
  CREATE TABLE media_items (
    id TEXT NOT NULL PRIMARY KEY CHECK (length(id) = 36 AND id NOT GLOB '*[^0-9a-f-]*'),
    postId TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('video', 'gif', 'image')),
    isQuoted INTEGER NOT NULL DEFAULT 0 CHECK (isQuoted IN (0, 1)),
    status TEXT NOT NULL DEFAULT 'pending'
      CHECK (status IN ('pending', 'downloading', 'done', 'missing', 'error')),
    errorCode TEXT CHECK (errorCode IN ('network', 'not_found', 'storage_full')),
    bytes INTEGER NOT NULL DEFAULT 0 CHECK (bytes >= 0),
    width INTEGER NOT NULL DEFAULT 0,
    height INTEGER NOT NULL DEFAULT 0,
    durationSec REAL,
    localPath TEXT CHECK (localPath NOT GLOB '*[^0-9a-z_.-]*'),
    thumbnailPath TEXT CHECK (thumbnailPath NOT GLOB '*[^0-9a-z_.-]*'),
    remoteUrl TEXT NOT NULL,
    thumbnailUrl TEXT,
    altText TEXT NOT NULL DEFAULT '',
    CHECK ((localPath IS NOT NULL) = (status = 'done')),
    CHECK ((errorCode IS NOT NULL) = (status = 'error'))
  ) STRICT`;

const POST_STATEMENTS = [
  POSTS_TABLE,
  'CREATE INDEX posts_by_deletion ON posts (deletionId) WHERE deletionId IS NOT NULL',
  'CREATE INDEX posts_by_avatar ON posts (avatarUrl) WHERE avatarUrl IS NOT NULL',
  MEDIA_ITEMS_TABLE,
  'CREATE INDEX media_items_by_post ON media_items (postId, sortIndex)',
  `CREATE INDEX media_items_downloading ON media_items (postId) WHERE status = 'downloading'`,
  `CREATE INDEX media_items_missing ON media_items (postId) WHERE status = 'missing'`,
  `CREATE TABLE tombstones (
    postId TEXT NOT NULL PRIMARY KEY,
    deletedAt TEXT NOT NULL,
    isMediaKept INTEGER NOT NULL CHECK (isMediaKept IN (0, 1))
  ) STRICT, WITHOUT ROWID`,
];

const ORGANIZING_STATEMENTS = [
  `CREATE TABLE tags (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    -- The case-folded name. COLLATE NOCASE folds ASCII only.
    nameKey TEXT NOT NULL UNIQUE
  ) STRICT`,
  `CREATE TABLE post_tags (
    postId TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (postId, tagId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX post_tags_by_tag ON post_tags (tagId)',
  `CREATE TABLE collections (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 50),
    nameKey TEXT NOT NULL UNIQUE,
    sortIndex INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE collection_posts (
    postId TEXT NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    addedAt TEXT NOT NULL,
    PRIMARY KEY (postId, collectionId)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX collection_posts_by_collection ON collection_posts (collectionId, addedAt)',
];

export const SCHEMA_STATEMENTS = [
  ...POST_STATEMENTS,
  ...ORGANIZING_STATEMENTS,
  ...JOB_SCHEMA_STATEMENTS,
  ...IMPORT_SCHEMA_STATEMENTS,
  ...STORAGE_SCHEMA_STATEMENTS,
];
