import type {FileSystem as FileAccess} from 'react-native-file-access';
import type * as ReactNativeFs from 'react-native-fs';
import type {FileSystem} from '../../../types/files';
import {catchAbsentPath} from './absentPath';
import {createDownloader} from './downloader';
import {getFileUri} from './paths';

/** The share targets use the same two values; `npm run check:native` compares them. */
const APP_GROUP_ID = 'group.com.nuthatch.vault';
const SHARE_QUEUE_DIRECTORY_NAME = 'share-queue';
/** Android's data_extraction_rules.xml excludes this name. */
const NO_BACKUP_DIRECTORY_NAME = 'no-backup';

interface FileSystemModules {
  isIos: boolean;
  reactNativeFs: typeof ReactNativeFs;
  fileAccess: typeof FileAccess;
}

/**
 * react-native-file-access reads, writes and lists: react-native-fs converts text in JavaScript
 * and stats every entry of a listing. react-native-fs does the rest, because the other library's
 * `mkdir` rejects for an existing directory on Android, and on iOS its `mv` deletes the
 * destination and its `appendFile` crashes on a full disk.
 */
export const createFileSystem = ({
  isIos,
  reactNativeFs,
  fileAccess,
}: FileSystemModules): FileSystem => {
  // Not Application Support on iOS: react-native-video cannot play a path with a space.
  const dataDirectory = reactNativeFs.DocumentDirectoryPath;

  const files: Omit<FileSystem, 'download'> = {
    dataDirectory,
    cacheDirectory: reactNativeFs.CachesDirectoryPath,
    getNoBackupDirectory: async () => {
      const path = `${dataDirectory}/${NO_BACKUP_DIRECTORY_NAME}`;
      await reactNativeFs.mkdir(path, {NSURLIsExcludedFromBackupKey: true});
      return path;
    },
    getShareQueueDirectory: async () => {
      // `pathForGroup` never settles on Android.
      const parentPath = isIos
        ? await reactNativeFs.pathForGroup(APP_GROUP_ID)
        : dataDirectory;
      const path = `${parentPath}/${SHARE_QUEUE_DIRECTORY_NAME}`;
      await reactNativeFs.mkdir(path);
      return path;
    },
    createDirectory: path => reactNativeFs.mkdir(path),
    listNames: path =>
      catchAbsentPath(fileAccess.ls(path), () => fileAccess.exists(path), []),
    getFileSize: path =>
      catchAbsentPath<number | null>(
        fileAccess.stat(path).then(({size}) => size),
        () => fileAccess.exists(path),
        null,
      ),
    readText: path => fileAccess.readFile(path, 'utf8'),
    writeText: (path, text) => fileAccess.writeFile(path, text, 'utf8'),
    readBase64: path => fileAccess.readFile(path, 'base64'),
    appendBase64: (path, base64) =>
      reactNativeFs.appendFile(path, base64, 'base64'),
    hashFile: path => fileAccess.hash(path, 'SHA-256'),
    moveFile: (sourcePath, destinationPath) =>
      reactNativeFs.moveFile(sourcePath, destinationPath),
    copyFile: (sourcePath, destinationPath) =>
      fileAccess.cp(sourcePath, destinationPath),
    remove: path =>
      catchAbsentPath(
        fileAccess.unlink(path),
        () => fileAccess.exists(path),
        undefined,
      ),
    getFreeBytes: async () => (await fileAccess.df()).internal_free,
    getFileUri,
  };

  return {...files, download: createDownloader(reactNativeFs, files)};
};
