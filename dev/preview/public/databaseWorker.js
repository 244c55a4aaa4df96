/* eslint-env worker */
import initializeSqlite from '/preview/sqlite/sqlite3.mjs';

const POOL_DIRECTORY = 'sqlite';
/** File slots kept free for journals, temporary files and attached databases. */
const FREE_SLOT_COUNT = 4;
const HANDLE_RETRY_DELAY_MS = 20;

const areHandlesFree = async directory => {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') {
      if (!(await areHandlesFree(entry))) {
        return false;
      }
    } else {
      const handle = await entry.createSyncAccessHandle().catch(() => null);
      if (!handle) {
        return false;
      }
      handle.close();
    }
  }
  return true;
};

/**
 * The worker of the previous page holds the pool's files for a moment after a reload, and
 * `installOpfsSAHPoolVfs` deletes the pool when it cannot acquire one of them.
 */
const waitForExclusiveAccess = async () => {
  await new Promise(resolve =>
    navigator.locks.request(POOL_DIRECTORY, () => {
      resolve();
      return new Promise(() => {});
    }),
  );
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, {
    create: true,
  });
  while (!(await areHandlesFree(directory))) {
    await new Promise(resolve => setTimeout(resolve, HANDLE_RETRY_DELAY_MS));
  }
};

let sqlite;

const openPool = async () => {
  // SQLite warns about a VFS that is not used here, and logs the errors that it also throws.
  globalThis.sqlite3ApiConfig = {warn: () => {}};
  [sqlite] = await Promise.all([initializeSqlite(), waitForExclusiveAccess()]);
  return sqlite.installOpfsSAHPoolVfs({
    directory: POOL_DIRECTORY,
    verbosity: 0,
  });
};

/** op-sqlite returns every integer as a double. */
const convertRow = row =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      typeof value === 'bigint' ? Number(value) : value,
    ]),
  );

/** op-sqlite binds whole numbers within 32 bits as INTEGER and all others as REAL. */
const bindParameter = (statement, position, value) => {
  if (typeof value === 'number' && Math.abs(value) >= 2 ** 31) {
    sqlite.capi.sqlite3_bind_double(statement, position, value);
  } else {
    statement.bind(position, value);
  }
};

const executeStatement = (database, sql, parameters) => {
  const statement = database.prepare(sql);
  try {
    parameters.forEach((value, index) =>
      bindParameter(statement, index + 1, value),
    );
    const rows = [];
    while (statement.step()) {
      rows.push(convertRow(statement.get({})));
    }
    return {rows, changedRowCount: database.changes()};
  } finally {
    statement.finalize();
  }
};

const databasesByConnectionId = new Map();

const getDatabase = connectionId => {
  const database = databasesByConnectionId.get(connectionId);
  if (!database) {
    throw new Error(`Connection is closed: connectionId=${connectionId}`);
  }
  return database;
};

const findOpenDatabase = path =>
  [...databasesByConnectionId.values()].findLast(
    database => database.dbFilename() === path,
  );

/** The pool gives the size of a file only by reading all of it, so an open database is asked instead. */
const getSize = (pool, path) =>
  findOpenDatabase(path)?.selectValue(
    'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
  ) ?? (pool.getFileNames().includes(path) ? pool.exportFile(path).length : 0);

const commands = {
  waitUntilReady: () => {},
  open: async (pool, connectionId, path) => {
    await pool.reserveMinimumCapacity(pool.getFileCount() + FREE_SLOT_COUNT);
    const database = new pool.OpfsSAHPoolDb(path);
    // The pool supports no write-ahead log, and its journal files are slow. With these settings
    // the file changes during COMMIT only, so a reload inside a transaction leaves it intact.
    database.exec('PRAGMA journal_mode = MEMORY; PRAGMA cache_spill = OFF');
    databasesByConnectionId.set(connectionId, database);
  },
  execute: (_pool, connectionId, sql, parameters) =>
    executeStatement(getDatabase(connectionId), sql, parameters),
  executeOnPath: (pool, path, sql, parameters) => {
    const openDatabase = findOpenDatabase(path);
    if (openDatabase) {
      return executeStatement(openDatabase, sql, parameters);
    }
    const database = new pool.OpfsSAHPoolDb(path);
    try {
      database.exec('PRAGMA foreign_keys = ON');
      return executeStatement(database, sql, parameters);
    } finally {
      database.close();
    }
  },
  close: (_pool, connectionId) => {
    getDatabase(connectionId).close();
    databasesByConnectionId.delete(connectionId);
  },
  listNames: pool =>
    pool
      .getFileNames()
      .filter(path => path.endsWith('.sqlite'))
      .map(path => path.slice(1)),
  getSize,
  // The pool cannot rename a file, and it imports valid databases only.
  rename: (pool, path, newPath) => {
    const bytes = pool.exportFile(path);
    if (bytes.length > 0) {
      pool.importDb(newPath, bytes);
    }
    pool.unlink(path);
  },
  remove: (pool, path) => pool.unlink(path),
  removeAll: pool => pool.getFileNames().forEach(path => pool.unlink(path)),
};

const poolPromise = openPool();
let lastCommand = Promise.resolve();

self.onmessage = ({data: {requestId, command, commandArguments}}) => {
  lastCommand = lastCommand
    .then(async () => commands[command](await poolPromise, ...commandArguments))
    .then(
      result => self.postMessage({requestId, result}),
      error => self.postMessage({requestId, errorMessage: error.message}),
    );
};
