import type {PhotoLibrary, Sharing} from '../../types/device';
import type {
  CloudDrive,
  ExternalDirectory,
  FilePicker,
  FileSystem,
  PickedFile,
} from '../../types/files';

// Stand-ins for what lies outside the app. Each keeps real files in a directory of `fileSystem`.

const getFileName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

const replaceFile = async (
  fileSystem: FileSystem,
  sourcePath: string,
  destinationPath: string,
): Promise<void> => {
  await fileSystem.createDirectory(
    destinationPath.slice(0, destinationPath.lastIndexOf('/')),
  );
  await fileSystem.remove(destinationPath);
  await fileSystem.copyFile(sourcePath, destinationPath);
};

export const createLocalDirectory = (
  fileSystem: FileSystem,
  root: string,
): ExternalDirectory => {
  const resolvePath = (relativePath: string): string =>
    relativePath ? `${root}/${relativePath}` : root;
  return {
    name: getFileName(root),
    listNames: relativePath => fileSystem.listNames(resolvePath(relativePath)),
    getFileSize: relativePath =>
      fileSystem.getFileSize(resolvePath(relativePath)),
    copyFromLocal: (localPath, relativePath) =>
      replaceFile(fileSystem, localPath, resolvePath(relativePath)),
    copyToLocal: (relativePath, localPath) =>
      fileSystem.copyFile(resolvePath(relativePath), localPath),
    remove: relativePath => fileSystem.remove(resolvePath(relativePath)),
    release: async () => undefined,
  };
};

export class FakeCloudDrive implements CloudDrive {
  kind: CloudDrive['kind'] = 'icloud';
  isAvailable = true;

  constructor(public directory: ExternalDirectory) {}

  async requestAccess(): Promise<boolean> {
    return true;
  }

  async openDirectory(): Promise<ExternalDirectory | null> {
    return this.isAvailable ? this.directory : null;
  }
}

export class FakeFilePicker implements FilePicker {
  /** What the user picks next; empty to cancel. */
  nextFiles: {name: string; base64: string}[] = [];

  /** @param nextDirectory What the user picks next; null to cancel. */
  constructor(
    private fileSystem: FileSystem,
    public nextDirectory: ExternalDirectory | null,
  ) {}

  async pickFiles(): Promise<PickedFile[]> {
    await this.fileSystem.createDirectory(this.fileSystem.cacheDirectory);
    return Promise.all(
      this.nextFiles.map(async ({name, base64}, index) => {
        const path = `${this.fileSystem.cacheDirectory}/picked-${index}`;
        await this.fileSystem.remove(path);
        await this.fileSystem.appendBase64(path, base64);
        return {name, path};
      }),
    );
  }

  async pickDirectory(): Promise<ExternalDirectory | null> {
    return this.nextDirectory;
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  isPermissionGranted = true;
  addedFiles: {name: string; type: 'photo' | 'video'}[] = [];

  constructor(private directory: ExternalDirectory) {}

  async requestAddPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async addFile(path: string, type: 'photo' | 'video'): Promise<void> {
    if (!this.isPermissionGranted) {
      throw new Error(`Photo library access denied: path=${path}`);
    }
    await this.directory.copyFromLocal(path, getFileName(path));
    this.addedFiles.push({name: getFileName(path), type});
  }
}

export class FakeSharing implements Sharing {
  /** Whether the user cancels the system sheet. */
  isCancelled = false;
  sharedTexts: string[] = [];
  sharedFileNames: string[] = [];
  savedFileNames: string[] = [];

  constructor(private directory: ExternalDirectory) {}

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  shareFiles(paths: readonly string[]): Promise<boolean> {
    return this.receiveFiles(paths, this.sharedFileNames);
  }

  saveToFiles(paths: readonly string[]): Promise<boolean> {
    return this.receiveFiles(paths, this.savedFileNames);
  }

  private async receiveFiles(
    paths: readonly string[],
    receivedNames: string[],
  ): Promise<boolean> {
    for (const path of this.isCancelled ? [] : paths) {
      await this.directory.copyFromLocal(path, getFileName(path));
      receivedNames.push(getFileName(path));
    }
    return !this.isCancelled;
  }
}
