import {createHash} from 'node:crypto';
import {
  createWriteStream,
  existsSync,
  readdirSync,
  readFileSync,
} from 'node:fs';
import fs from 'node:fs/promises';
import http from 'node:http';
import {pipeline} from 'node:stream/promises';
import {pathToFileURL} from 'node:url';
import type {DownloadRequest, FileSystem} from '../../types/files';

const FREE_BYTES = 50 * 1024 ** 3;

const recoverFromAbsence = fallback => error => {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return fallback;
};

const ensureDirectory = async (path: string) => {
  await fs.mkdir(path, {recursive: true});
  return path;
};

/** Reuses one small buffer, so that hashing adds nothing to the memory that the benchmarks measure. */
const hashFile = async (path: string) => {
  const hash = createHash('sha256');
  const buffer = Buffer.allocUnsafe(16 * 1024);
  const file = await fs.open(path);
  try {
    let bytesRead;
    while (({bytesRead} = await file.read(buffer)).bytesRead > 0) {
      hash.update(buffer.subarray(0, bytesRead));
    }
  } finally {
    await file.close();
  }
  return hash.digest('hex');
};

const downloadFile = async (
  loopbackUrl: string,
  {destinationPath, signal, onProgress}: DownloadRequest,
) => {
  const response = await new Promise<http.IncomingMessage>(
    (resolve, reject) => {
      http.get(loopbackUrl, {signal}, resolve).on('error', reject);
    },
  );
  const contentLength = Number(response.headers['content-length']) || null;
  let receivedBytes = 0;
  response.on('data', chunk => {
    receivedBytes += chunk.length;
    onProgress(receivedBytes, contentLength);
  });
  await pipeline(response, createWriteStream(destinationPath));
  return {
    statusCode: response.statusCode,
    contentType: response.headers['content-type'] ?? null,
    contentLength,
  };
};

/** Real files under `root`. `mapUrl` maps a media URL to the loopback server that serves it. */
export const createNodeFileSystem = (
  root: string,
  mapUrl: (url: string) => string,
): FileSystem => ({
  dataDirectory: `${root}/data`,
  cacheDirectory: `${root}/cache`,
  getNoBackupDirectory: () => ensureDirectory(`${root}/no-backup`),
  getShareQueueDirectory: () => ensureDirectory(`${root}/share-queue`),
  createDirectory: async path => {
    await ensureDirectory(path);
  },
  // Each thread of Node's pool would keep the native memory of a large listing, which the benchmarks measure.
  listNames: async path => (existsSync(path) ? readdirSync(path) : []),
  getFileSize: path =>
    fs.stat(path).then(stats => stats.size, recoverFromAbsence(null)),
  // One string and no Buffer, as the phone's native read gives. The promise API joins decoded chunks.
  readText: async path => readFileSync(path, 'utf8'),
  writeText: (path, text) => fs.writeFile(path, text),
  readBase64: path => fs.readFile(path, 'base64'),
  appendBase64: (path, base64) => fs.appendFile(path, base64, 'base64'),
  hashFile,
  moveFile: async (sourcePath, destinationPath) => {
    if (existsSync(destinationPath)) {
      throw new Error(`Destination exists: destinationPath=${destinationPath}`);
    }
    await fs.rename(sourcePath, destinationPath);
  },
  copyFile: (sourcePath, destinationPath) =>
    fs.copyFile(sourcePath, destinationPath, fs.constants.COPYFILE_EXCL),
  remove: path => fs.rm(path, {recursive: true, force: true}),
  getFreeBytes: async () => FREE_BYTES,
  getFileUri: path => pathToFileURL(path).href,
  download: request => downloadFile(mapUrl(request.url), request),
});
