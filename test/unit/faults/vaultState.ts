import BetterSqlite from 'better-sqlite3';
import {createHash} from 'node:crypto';
import fs from 'node:fs';

const FILE_DIRECTORIES = ['media', 'thumbnails', 'avatars'];

const POSTS_QUERY = `
  SELECT id, text, authorHandle, rating, note, updatedAt,
    (SELECT group_concat(name) FROM tags JOIN post_tags ON tagId = tags.id WHERE postId = posts.id) AS tags
  FROM posts WHERE deleted = 0 ORDER BY id`;

const MEDIA_QUERY = `
  SELECT status, localPath, bytes, thumbnailPath
  FROM media_items JOIN posts ON posts.id = postId WHERE deleted = 0 ORDER BY media_items.id`;

const listNames = (directory: string) =>
  fs.existsSync(directory) ? fs.readdirSync(directory).sort() : [];

const hashFile = (path: string) =>
  createHash('sha256').update(fs.readFileSync(path)).digest('hex');

const readJson = (path: string) => JSON.parse(fs.readFileSync(path, 'utf8'));

const readDatabase = (root: string) => {
  // Read-only, so that it checkpoints nothing before the app opens the database.
  const database = new BetterSqlite(`${root}/databases/vault.sqlite`, {
    readonly: true,
  });
  const selectRows = (sql: string) => database.prepare(sql).all();
  try {
    return {
      integrityCheck: database.pragma('integrity_check', {simple: true}),
      foreignKeyViolations: selectRows('PRAGMA foreign_key_check'),
      userData: {
        schemaVersion: database.pragma('user_version', {simple: true}),
        posts: selectRows(POSTS_QUERY),
        tags: selectRows('SELECT name FROM tags ORDER BY name'),
      },
      states: Object.fromEntries(
        selectRows('SELECT id, state FROM posts').map(row => [
          row.id,
          row.state,
        ]),
      ),
      media: selectRows(MEDIA_QUERY),
      jobs: selectRows(
        'SELECT id FROM fetch_jobs UNION ALL SELECT id FROM download_jobs',
      ),
    };
  } finally {
    database.close();
  }
};

/** A directory counts as a snapshot once it has a manifest. */
const readSnapshots = (root: string) =>
  listNames(`${root}/data/snapshots`)
    .map(name => `${root}/data/snapshots/${name}`)
    .filter(directory => fs.existsSync(`${directory}/manifest.json`))
    .map(directory => {
      const {kind, tables} = readJson(`${directory}/manifest.json`).snapshot;
      const isIntact = tables
        .flatMap(table => table.parts)
        .every(part => hashFile(`${directory}/${part.name}`) === part.sha256);
      return {kind, isIntact};
    });

/** Reads what is on disk without the app's code. It throws for a post file or a manifest that is cut short. */
export const readVaultState = (root: string) => {
  const snapshots = readSnapshots(root);
  return {
    ...readDatabase(root),
    checksumsByPath: Object.fromEntries(
      FILE_DIRECTORIES.flatMap(directory =>
        listNames(`${root}/data/${directory}`).map(name => [
          `${directory}/${name}`,
          hashFile(`${root}/data/${directory}/${name}`),
        ]),
      ),
    ),
    postFileIds: listNames(`${root}/data/posts`).map(
      name => readJson(`${root}/data/posts/${name}`).id,
    ),
    snapshotKinds: [...new Set(snapshots.map(({kind}) => kind))].sort(),
    damagedSnapshots: snapshots.filter(({isIntact}) => !isIntact),
    queueItemNames: listNames(`${root}/share-queue`),
    setAsideDatabaseNames: listNames(`${root}/databases`).filter(name =>
      name.startsWith('corrupt-'),
    ),
  };
};

export type VaultState = ReturnType<typeof readVaultState>;
