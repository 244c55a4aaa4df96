import {JobPriority} from '../../types/jobs';

// Schema 1. A released schema never changes: add a migration to migrations.ts instead.

/** Bulk jobs start at the newest post, which the user sees first. Other jobs tie, and their ids decide. */
const POST_ORDER = `iif(priority >= ${JobPriority.bulk}, -ifnull(postRowId, 0), 0)`;

export const FETCH_JOB_ORDER = `priority, ${POST_ORDER}`;

/** Within one priority, thumbnails and avatars precede media. */
export const DOWNLOAD_JOB_ORDER = `priority, kind = 'media', ${POST_ORDER}`;

/**
 * Jobs describe this phone only. `notBeforeMs` is the earliest start, in Unix milliseconds. With
 * `postRowId` in place of the status id, an import or a restore fills their indexes in key order.
 */
export const JOB_SCHEMA_STATEMENTS = [
  `CREATE TABLE fetch_jobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    postRowId INTEGER NOT NULL UNIQUE REFERENCES posts (rowId) ON DELETE CASCADE,
    priority INTEGER NOT NULL,
    isWifiOnly INTEGER NOT NULL,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    notBeforeMs INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE INDEX fetch_jobs_by_priority ON fetch_jobs (${FETCH_JOB_ORDER}, id)`,
  'CREATE INDEX fetch_jobs_delayed ON fetch_jobs (notBeforeMs) WHERE notBeforeMs > 0',
  `CREATE TABLE download_jobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL CHECK (kind IN ('thumbnail', 'avatar', 'media')),
    -- An avatar is shared by its author's posts, so its job has avatarUrl and no postRowId or mediaId.
    postRowId INTEGER REFERENCES posts (rowId) ON DELETE CASCADE,
    mediaId TEXT,
    avatarUrl TEXT UNIQUE,
    priority INTEGER NOT NULL,
    isWifiOnly INTEGER NOT NULL,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    notBeforeMs INTEGER NOT NULL DEFAULT 0,
    UNIQUE (postRowId, kind, mediaId)
  ) STRICT`,
  `CREATE INDEX download_jobs_by_priority ON download_jobs (${DOWNLOAD_JOB_ORDER}, id)`,
  `CREATE INDEX download_jobs_any_network ON download_jobs (${DOWNLOAD_JOB_ORDER}, id) WHERE NOT isWifiOnly`,
  'CREATE INDEX download_jobs_delayed ON download_jobs (notBeforeMs) WHERE notBeforeMs > 0',
];
