import {v4 as createUuid} from 'uuid';
import type {FileSystem} from '../../../types/files';

export interface VaultDirectories {
  media: string;
  thumbnails: string;
  avatars: string;
  posts: string;
  snapshots: string;
  /** Emptied at each launch. It shares a volume with the others, so a move out of it is atomic. */
  temporary: string;
}

export const prepareVaultDirectories = async (
  fileSystem: FileSystem,
): Promise<VaultDirectories> => {
  const root = fileSystem.dataDirectory;
  const directories = {
    media: `${root}/media`,
    thumbnails: `${root}/thumbnails`,
    avatars: `${root}/avatars`,
    posts: `${root}/posts`,
    snapshots: `${root}/snapshots`,
    temporary: `${root}/temporary`,
  };
  await fileSystem.remove(directories.temporary);
  for (const directory of Object.values(directories)) {
    await fileSystem.createDirectory(directory);
  }
  return directories;
};

export interface VaultFiles {
  fileSystem: FileSystem;
  directories: VaultDirectories;
}

export const createTemporaryPath = ({directories}: VaultFiles): string =>
  `${directories.temporary}/${createUuid()}.part`;

/** Passes a path in the temporary directory to `work`, and removes it afterwards. */
export const runWithTemporaryPath = async <Result>(
  files: VaultFiles,
  work: (temporaryPath: string) => Promise<Result>,
): Promise<Result> => {
  const temporaryPath = createTemporaryPath(files);
  try {
    return await work(temporaryPath);
  } finally {
    // The next launch empties the temporary directory.
    await files.fileSystem.remove(temporaryPath).catch(() => undefined);
  }
};

/** After a failure or a kill, `path` is the old file, the new file or absent, but never partial. */
export const writeTextAtomically = async (
  files: VaultFiles,
  path: string,
  text: string,
): Promise<void> => {
  const temporaryPath = createTemporaryPath(files);
  await files.fileSystem.writeText(temporaryPath, text);
  await files.fileSystem.remove(path);
  await files.fileSystem.moveFile(temporaryPath, path);
};
