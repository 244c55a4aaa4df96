import {z} from 'zod';
import type {ExternalDirectory} from '../../../types/files';
import type {VaultFiles} from '../Vault/vaultFiles';
import {
  readExportJson,
  writeExportText,
  type ExportDirectory,
} from './exportDirectory';

const MARKER_NAME = 'nuthatch-export.json';

export const EXPORT_FORMAT_VERSION = 1;

/** Only such children are opened: opening one downloads it from iCloud. */
const EXPORT_NAME_REGEXP = /nuthatch/i;

const markerSchema = z.object({
  formatVersion: z.int(),
  installationId: z.string(),
  collectionId: z.string().nullable(),
});

/** Identifies a directory as an export, and says whose it is. It is written first, and only once. */
export type ExportMarker = z.infer<typeof markerSchema>;

export interface MarkedDirectory extends ExportDirectory {
  marker: ExportMarker;
}

export const writeExportMarker = (
  files: VaultFiles,
  directory: ExportDirectory,
  marker: ExportMarker,
): Promise<void> =>
  writeExportText(files, directory, MARKER_NAME, JSON.stringify(marker));

/** The picked directory if it is an export, then the exports directly inside it, by name. */
export const listMarkedDirectories = async (
  files: VaultFiles,
  pickedDirectory: ExternalDirectory,
): Promise<MarkedDirectory[]> => {
  const childNames = (await pickedDirectory.listNames(''))
    .filter(name => EXPORT_NAME_REGEXP.test(name) && !/\.[a-z]+$/i.test(name))
    .sort();
  const directories: MarkedDirectory[] = [];
  for (const rootName of ['', ...childNames]) {
    const directory = {pickedDirectory, rootName};
    // Listing a child rejects when it is a file.
    const names = await pickedDirectory
      .listNames(rootName)
      .catch((): string[] => []);
    const marker =
      names.includes(MARKER_NAME) &&
      (await readExportJson(files, directory, MARKER_NAME, markerSchema));
    if (marker) {
      directories.push({...directory, marker});
    }
  }
  return directories;
};
