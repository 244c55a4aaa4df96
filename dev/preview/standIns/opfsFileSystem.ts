import type {FileSystem} from '../../../types/files';
import {
  getBaseName,
  getDirectoryHandle,
  getFile,
  getFileHandle,
  getOrNull,
  getParentHandle,
} from './opfsHandles';

declare global {
  /** Chromium implements these; TypeScript's libraries do not declare them yet. */
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
  interface Uint8Array {
    toBase64(): string;
    toHex(): string;
  }
  interface Uint8ArrayConstructor {
    fromBase64(base64: string): Uint8Array<ArrayBuffer>;
  }
}

/** Holds everything that uninstalling the app removes, except the databases. */
export const APP_DIRECTORY = '/app';

/** Chromium lists the temporary file behind an open writable stream. */
const SWAP_FILE_SUFFIX = '.crswap';

interface OpfsFileSystemOptions {
  getFreeBytes(): number;
  fetchUrl(url: string, signal: AbortSignal): Promise<Response>;
}

const createDirectory = async (path: string): Promise<void> => {
  await getDirectoryHandle(path, {create: true});
};

const ensureDirectory = async (path: string): Promise<string> => {
  await createDirectory(path);
  return path;
};

const getFileSize = async (path: string): Promise<number | null> =>
  (await getOrNull(getFile(path)))?.size ?? null;

const readBytes = async (path: string) =>
  new Uint8Array(await (await getFile(path)).arrayBuffer());

const openWritable = async (path: string, keepExistingData = false) =>
  (await getFileHandle(path, {create: true})).createWritable({
    keepExistingData,
  });

const assertAbsent = async (destinationPath: string): Promise<void> => {
  if ((await getFileSize(destinationPath)) !== null) {
    throw new Error(`EEXIST: file exists: destinationPath=${destinationPath}`);
  }
};

const listNames = async (path: string): Promise<string[]> => {
  const directory = await getOrNull(getDirectoryHandle(path));
  const names = directory ? await Array.fromAsync(directory.keys()) : [];
  return names.filter(name => !name.endsWith(SWAP_FILE_SUFFIX));
};

const remove = async (path: string): Promise<void> => {
  await getOrNull(
    getParentHandle(path).then(parent =>
      parent.removeEntry(getBaseName(path), {recursive: true}),
    ),
  );
};

export const createOpfsFileSystem = async ({
  getFreeBytes,
  fetchUrl,
}: OpfsFileSystemOptions): Promise<FileSystem> => {
  const assertFreeSpace = (path: string, byteCount: number) => {
    if (byteCount > getFreeBytes()) {
      throw new Error(`ENOSPC: No space left on device: path=${path}`);
    }
  };

  const writeAt = async (path: string, blob: Blob, position: number) => {
    assertFreeSpace(path, blob.size);
    const writable = await openWritable(path, position > 0);
    await writable.write({type: 'write', position, data: blob});
    await writable.close();
  };

  const writeBlob = (path: string, blob: Blob) => writeAt(path, blob, 0);

  return {
    dataDirectory: await ensureDirectory(`${APP_DIRECTORY}/data`),
    cacheDirectory: await ensureDirectory(`${APP_DIRECTORY}/cache`),
    getNoBackupDirectory: () => ensureDirectory(`${APP_DIRECTORY}/noBackup`),
    getShareQueueDirectory: () =>
      ensureDirectory(`${APP_DIRECTORY}/shareQueue`),
    createDirectory,
    listNames,
    getFileSize,
    remove,
    readText: async path => (await getFile(path)).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    readBase64: async path => (await readBytes(path)).toBase64(),
    appendBase64: async (path, base64) =>
      writeAt(
        path,
        new Blob([Uint8Array.fromBase64(base64)]),
        (await getFileSize(path)) ?? 0,
      ),
    hashFile: async path =>
      new Uint8Array(
        await crypto.subtle.digest('SHA-256', await readBytes(path)),
      ).toHex(),
    moveFile: async (sourcePath, destinationPath) => {
      await assertAbsent(destinationPath);
      const source = await getFileHandle(sourcePath);
      await source.move(
        await getParentHandle(destinationPath),
        getBaseName(destinationPath),
      );
    },
    copyFile: async (sourcePath, destinationPath) => {
      await assertAbsent(destinationPath);
      await writeBlob(destinationPath, await getFile(sourcePath));
    },
    getFreeBytes: async () => getFreeBytes(),
    // serviceWorker.js serves these URIs.
    getFileUri: path =>
      `${location.origin}/preview/files${path.split('/').map(encodeURIComponent).join('/')}`,
    download: async ({url, destinationPath, signal, onProgress}) => {
      const response = await fetchUrl(url, signal);
      const lengthHeader = response.headers.get('Content-Length');
      const contentLength = lengthHeader === null ? null : Number(lengthHeader);
      let receivedBytes = 0;
      await response.body
        ?.pipeThrough(
          new TransformStream<Uint8Array, Uint8Array>({
            transform: (chunk, controller) => {
              receivedBytes += chunk.length;
              assertFreeSpace(destinationPath, receivedBytes);
              controller.enqueue(chunk);
              onProgress(receivedBytes, contentLength);
            },
          }),
        )
        .pipeTo(await openWritable(destinationPath));
      return {
        statusCode: response.status,
        contentType: response.headers.get('Content-Type'),
        contentLength,
      };
    },
  };
};
