export interface DownloadRequest {
  url: string;
  destinationPath: string;
  /** On abort the download rejects promptly. */
  signal: AbortSignal;
  /** `totalBytes` is null when the response has no Content-Length. */
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

export interface DownloadResponse {
  statusCode: number;
  contentType: string | null;
  contentLength: number | null;
}

/** The app's own files. Paths are absolute, use `/`, and are never stored: the root can change. */
export interface FileSystem {
  /** Persistent, and part of the iOS device backup. */
  readonly dataDirectory: string;
  /** The operating system may empty it while the app is not running. */
  readonly cacheDirectory: string;
  /** Creates and returns a persistent directory that device backups and transfers exclude. */
  getNoBackupDirectory(): Promise<string>;
  /** Creates and returns the directory to which the share targets write queue items. */
  getShareQueueDirectory(): Promise<string>;
  /** Creates parent directories too; resolves when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Names of the files and subdirectories, in any order; empty when the directory is absent. */
  listNames(path: string): Promise<string[]>;
  /** Null when the file is absent. */
  getFileSize(path: string): Promise<number | null>;
  /** Decodes UTF-8. iOS rejects invalid bytes and drops a byte order mark; Android keeps the mark. */
  readText(path: string): Promise<string>;
  /** Encodes UTF-8 and replaces the file, not atomically. The parent directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Creates the file when it is absent. */
  appendBase64(path: string, base64: string): Promise<void>;
  /** SHA-256 in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** `destinationPath` must not exist: iOS rejects when it does. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist: iOS rejects when it does. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its content; resolves when the path is absent. */
  remove(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** A URI that `Image` and `VideoView` can load. */
  getFileUri(path: string): string;
  /**
   * Sends no cookie and no Referer. Resolves for every HTTP status and rejects on a transport or
   * write error. It can leave a partial file in either case, so the caller validates the result.
   */
  download(request: DownloadRequest): Promise<DownloadResponse>;
}

/**
 * A directory outside the app. Paths are relative to it and use `/`; `''` is the directory itself.
 * An instance can cache listings, so open one per operation.
 */
export interface ExternalDirectory {
  /** For display. */
  readonly name: string;
  /** Names of the files and subdirectories, in any order; empty when the directory is absent. */
  listNames(relativePath: string): Promise<string[]>;
  /** Null when the file is absent. */
  getFileSize(relativePath: string): Promise<number | null>;
  /** Creates parent directories and replaces an existing file, not atomically. */
  copyFromLocal(localPath: string, relativePath: string): Promise<void>;
  /** Waits, up to a timeout, for a cloud file that is not downloaded yet. `localPath` must not exist. */
  copyToLocal(relativePath: string, localPath: string): Promise<void>;
  /** Removes a file, or a directory with its content; resolves when the path is absent. */
  remove(relativePath: string): Promise<void>;
  /** Ends the access. Call it once, after the last operation. */
  release(): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** A copy in the cache directory, which the caller removes. */
  path: string;
}

/** The system pickers. Each resolves with an empty array or null when the user cancels. */
export interface FilePicker {
  pickFiles(): Promise<PickedFile[]>;
  pickDirectory(): Promise<ExternalDirectory | null>;
}

/** The user's own cloud storage: iCloud Drive on iOS, a picked directory on Android. */
export interface CloudDrive {
  readonly kind: 'icloud' | 'directory';
  /** Shows the directory picker where one is needed; false when the user cancels. */
  requestAccess(): Promise<boolean>;
  /** Null when iCloud is unavailable, no directory was picked, or the grant was revoked. */
  openDirectory(): Promise<ExternalDirectory | null>;
}
