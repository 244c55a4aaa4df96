import type {open} from '@op-engineering/op-sqlite';
import type {DatabaseDriver, SqlResult} from '../../types/database';
import type {FileSystem} from '../../types/files';

// The main file is last, so an interrupted rename never leaves it at the new name without its log.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export const createDatabaseDriver = (
  openDatabase: typeof open,
  fileSystem: FileSystem,
): DatabaseDriver => {
  // op-sqlite creates this directory on open.
  const location = `${fileSystem.dataDirectory}/database`;
  const getPath = (name: string) => `${location}/${name}`;

  const removeDatabase = async (name: string): Promise<void> => {
    for (const suffix of FILE_SUFFIXES) {
      await fileSystem.remove(getPath(name + suffix));
    }
  };

  return {
    open: async name => {
      const database = openDatabase({name, location});
      return {
        // `execute` bypasses op-sqlite's transaction queue, so the caller's BEGIN and COMMIT apply.
        execute: async (sql, parameters = []) => {
          const result = await database.execute(sql, parameters.slice());
          return {
            // op-sqlite returns other types for BLOB columns only, which the app does not select.
            rows: result.rows as SqlResult['rows'],
            changedRowCount: result.rowsAffected,
          };
        },
        close: () => database.closeAsync(),
      };
    },
    listNames: async () =>
      (await fileSystem.listNames(location)).filter(name =>
        name.endsWith('.sqlite'),
      ),
    getAttachPath: getPath,
    getSize: async name =>
      ((await fileSystem.getFileSize(getPath(name))) ?? 0) +
      ((await fileSystem.getFileSize(getPath(`${name}-wal`))) ?? 0),
    rename: async (name, newName) => {
      // Android would replace the existing database.
      if ((await fileSystem.getFileSize(getPath(newName))) !== null) {
        throw new Error(`Database already exists: newName=${newName}`);
      }
      for (const suffix of FILE_SUFFIXES) {
        const path = getPath(name + suffix);
        if ((await fileSystem.getFileSize(path)) !== null) {
          await fileSystem.moveFile(path, getPath(newName + suffix));
        }
      }
    },
    remove: removeDatabase,
  };
};
