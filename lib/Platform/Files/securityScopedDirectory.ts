import type {ExternalDirectory, FileSystem} from '../../../types/files';
import type {Spec as FileCoordinator} from '../Specs/NativeFileCoordinatorIOS';
import {getFileName, getParentPath, joinPath, parseFileUri} from './paths';
import {DOWNLOAD_TIMEOUT_MS, resolvePlaceholders} from './placeholderDirectory';

interface SecurityScopeModules {
  fileSystem: FileSystem;
  fileCoordinator: FileCoordinator;
  releaseSecureAccess(uris: string[]): Promise<unknown>;
}

/** A directory that the user picked on iOS. Its paths are accessible to the process until `release`. */
export const openSecurityScopedDirectory = (
  {fileSystem, fileCoordinator, releaseSecureAccess}: SecurityScopeModules,
  uri: string,
): ExternalDirectory => {
  const rootPath = parseFileUri(uri);
  const resolvePath = (path: string) => joinPath(rootPath, path);

  return resolvePlaceholders({
    name: getFileName(rootPath),
    listNames: path => fileSystem.listNames(resolvePath(path)),
    getFileSize: path => fileSystem.getFileSize(resolvePath(path)),
    copyFromLocal: async (localPath, path) => {
      await fileSystem.createDirectory(resolvePath(getParentPath(path)));
      await fileSystem.remove(resolvePath(path));
      await fileSystem.copyFile(localPath, resolvePath(path));
    },
    copyToLocal: async (path, localPath) => {
      // Newer providers keep a file without content under its own name, not as a placeholder.
      await fileCoordinator.downloadItem(
        resolvePath(path),
        DOWNLOAD_TIMEOUT_MS,
      );
      await fileSystem.copyFile(resolvePath(path), localPath);
    },
    remove: path => fileSystem.remove(resolvePath(path)),
    downloadItem: path =>
      fileCoordinator.downloadItem(resolvePath(path), DOWNLOAD_TIMEOUT_MS),
    release: async () => {
      await releaseSecureAccess([uri]);
    },
  });
};
