import type {ExternalDirectory} from '../../../types/files';
import {UserError} from '../../Helpers/userError';
import type {Vault} from '../Vault/vault';
import {getDirectoryName, type ExportDirectory} from './exportDirectory';
import {EXPORT_FORMAT_VERSION, listMarkedDirectories} from './exportMarker';
import {readLatestRevision, type Revision} from './revisions';

export const NEWER_VERSION_MESSAGE =
  'This export was made by a newer version of Nuthatch. Update the app to import it.';

export interface FoundExport {
  directory: ExportDirectory;
  name: string;
  revision: Revision;
}

const describeAbsence = async (
  pickedDirectory: ExternalDirectory,
): Promise<string> => {
  const names = await pickedDirectory.listNames('');
  return names.some(name => /nuthatch.*\.zip$/i.test(name))
    ? `The export in “${pickedDirectory.name}” is a ZIP file. Unzip it, then choose the folder.`
    : `“${pickedDirectory.name}” isn't a Nuthatch export and has none inside. Choose the folder that Export vault made. It contains index.html and nuthatch-export.json.`;
};

/** The importable exports in or directly under `pickedDirectory`, latest first. Rejects when there is none. */
export const findExports = async (
  vault: Vault,
  pickedDirectory: ExternalDirectory,
): Promise<FoundExport[]> => {
  const directories = await listMarkedDirectories(vault, pickedDirectory);
  if (directories.length === 0) {
    throw new UserError(await describeAbsence(pickedDirectory));
  }
  const readableDirectories = directories.filter(
    ({marker}) => marker.formatVersion <= EXPORT_FORMAT_VERSION,
  );
  if (readableDirectories.length === 0) {
    throw new UserError(NEWER_VERSION_MESSAGE);
  }
  const foundExports: FoundExport[] = [];
  for (const directory of readableDirectories) {
    const revision = await readLatestRevision(vault, directory);
    if (revision) {
      foundExports.push({
        directory,
        name: getDirectoryName(directory),
        revision,
      });
    }
  }
  if (foundExports.length === 0) {
    throw new UserError(
      "This export wasn't finished. If it is still being copied or synced, wait and try again. Otherwise export again from the phone that made it.",
    );
  }
  return foundExports.sort((first, second) =>
    second.revision.createdAt.localeCompare(first.revision.createdAt),
  );
};
