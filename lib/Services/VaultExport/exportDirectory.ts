import type {z} from 'zod';
import type {ExternalDirectory} from '../../../types/files';
import {readJsonFile} from '../Backups/jsonFiles';
import {MAX_FILE_BYTES} from '../Backups/manifest';
import type {Vault} from '../Vault/vault';
import {runWithTemporaryPath, type VaultFiles} from '../Vault/vaultFiles';

/** An export's root inside a picked directory. */
export interface ExportDirectory {
  pickedDirectory: ExternalDirectory;
  /** The name of the subdirectory; empty when the user picked the export itself. */
  rootName: string;
}

export const resolvePath = (
  {rootName}: ExportDirectory,
  path: string,
): string => (rootName ? `${rootName}/${path}` : path);

export const getDirectoryName = (directory: ExportDirectory): string =>
  directory.rootName || directory.pickedDirectory.name;

export const writeExportText = (
  files: VaultFiles,
  directory: ExportDirectory,
  path: string,
  text: string,
): Promise<void> =>
  runWithTemporaryPath(files, async temporaryPath => {
    await files.fileSystem.writeText(temporaryPath, text);
    await directory.pickedDirectory.copyFromLocal(
      temporaryPath,
      resolvePath(directory, path),
    );
  });

/** Null when the file is absent, over the size limit, or does not match `schema`. */
export const readExportJson = async <Value>(
  files: VaultFiles,
  directory: ExportDirectory,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> => {
  const {pickedDirectory} = directory;
  const bytes = await pickedDirectory.getFileSize(resolvePath(directory, path));
  if (!bytes || bytes > MAX_FILE_BYTES) {
    return null;
  }
  return runWithTemporaryPath(files, async temporaryPath => {
    await pickedDirectory.copyToLocal(
      resolvePath(directory, path),
      temporaryPath,
    );
    const json = await readJsonFile(files.fileSystem, temporaryPath);
    return schema.safeParse(json).data ?? null;
  });
};

/** Shows the system picker, and keeps access to the directory until `work` ends. Null when the user cancels it. */
export const runWithPickedDirectory = async <Result>(
  {filePicker, logError}: Vault,
  work: (pickedDirectory: ExternalDirectory) => Promise<Result>,
): Promise<Result | null> => {
  const pickedDirectory = await filePicker.pickDirectory();
  try {
    return pickedDirectory && (await work(pickedDirectory));
  } finally {
    await pickedDirectory?.release().catch(logError);
  }
};
