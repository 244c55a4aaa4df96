/** Path lookups in the origin private file system (OPFS). */

const getSegments = (path: string): string[] => path.split('/').filter(Boolean);

export const getBaseName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const getDirectoryHandle = async (
  path: string,
  options?: {create: boolean},
): Promise<FileSystemDirectoryHandle> => {
  let directory = await navigator.storage.getDirectory();
  for (const segment of getSegments(path)) {
    directory = await directory.getDirectoryHandle(segment, options);
  }
  return directory;
};

/** Each segment of a lookup is a message to the browser process. A handle stands for a path, so it outlives a removal. */
const parentHandlesByPath = new Map<string, FileSystemDirectoryHandle>();

export const getParentHandle = async (
  path: string,
): Promise<FileSystemDirectoryHandle> => {
  const parentPath = path.slice(0, path.lastIndexOf('/'));
  const handle =
    parentHandlesByPath.get(parentPath) ??
    (await getDirectoryHandle(parentPath));
  parentHandlesByPath.set(parentPath, handle);
  return handle;
};

/** `create` applies to the file only: its directory must exist. */
export const getFileHandle = async (
  path: string,
  options?: {create: boolean},
): Promise<FileSystemFileHandle> =>
  (await getParentHandle(path)).getFileHandle(getBaseName(path), options);

export const getFile = async (path: string): Promise<File> =>
  (await getFileHandle(path)).getFile();

/** Resolves with null when `lookup` finds no entry of the kind that it asks for. */
export const getOrNull = async <Result>(
  lookup: Promise<Result>,
): Promise<Result | null> => {
  try {
    return await lookup;
  } catch (error) {
    if (
      error instanceof DOMException &&
      ['NotFoundError', 'TypeMismatchError'].includes(error.name)
    ) {
      return null;
    }
    throw error;
  }
};
