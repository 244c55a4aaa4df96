import BetterSqlite from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';
import type {DatabaseDriver} from '../../types/database';

const FILE_SUFFIXES = ['', '-wal', '-shm'];

/** As op-sqlite does, binds whole numbers within 32 bits as INTEGER and all others as REAL. */
const toBoundValue = value =>
  Number.isInteger(value) && Math.abs(value) < 2 ** 31 ? BigInt(value) : value;

export const createNodeDatabaseDriver = (directory: string): DatabaseDriver => {
  const getPath = (name: string) => path.join(directory, name);
  const listSuffixes = (name: string) =>
    FILE_SUFFIXES.filter(suffix => fs.existsSync(getPath(name + suffix)));

  return {
    open: async name => {
      fs.mkdirSync(directory, {recursive: true});
      const connection = new BetterSqlite(getPath(name));
      // better-sqlite3 enables foreign keys by default; SQLite on the phone does not.
      connection.pragma('foreign_keys = OFF');
      return {
        execute: async (sql, parameters = []) => {
          // op-sqlite answers from another thread, so timers and I/O run between statements.
          await new Promise(setImmediate);
          try {
            const statement = connection.prepare(sql);
            const values = parameters.map(toBoundValue);
            return statement.reader
              ? {rows: statement.all(values), changedRowCount: 0}
              : {rows: [], changedRowCount: statement.run(values).changes};
          } catch (error) {
            // As on the phone, the error carries SQLite's message and no code.
            throw new Error(error.message);
          }
        },
        close: async () => {
          connection.close();
        },
      };
    },
    listNames: async () =>
      fs.readdirSync(directory).filter(name => name.endsWith('.sqlite')),
    getAttachPath: getPath,
    getSize: async name =>
      listSuffixes(name).reduce(
        (bytes, suffix) => bytes + fs.statSync(getPath(name + suffix)).size,
        0,
      ),
    rename: async (name, newName) =>
      listSuffixes(name).forEach(suffix =>
        fs.renameSync(getPath(name + suffix), getPath(newName + suffix)),
      ),
    remove: async name =>
      listSuffixes(name).forEach(suffix => fs.rmSync(getPath(name + suffix))),
  };
};
