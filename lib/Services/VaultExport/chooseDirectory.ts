import isEqual from 'fast-deep-equal';
import type {ExternalDirectory} from '../../../types/files';
import type {Collection} from '../../../types/post';
import {selectPurgedPostIds} from '../../Database/deletions';
import {createPostSet} from '../../Database/postSet';
import {loadInstallationId} from '../Backups/installation';
import {parseMediaFileNames} from '../Repair/mediaFileNames';
import type {Vault} from '../Vault/vault';
import type {ExportDirectory} from './exportDirectory';
import {
  EXPORT_FORMAT_VERSION,
  listMarkedDirectories,
  writeExportMarker,
} from './exportMarker';
import {FILE_GROUPS} from './fileGroups';
import {listGroup} from './groupListing';

/** True when an update would remove a media file that is not on this phone and that the user did not delete. */
const wouldLoseMedia = async (
  vault: Vault,
  directory: ExportDirectory,
  collectionId: string | null,
): Promise<boolean> => {
  for (const group of FILE_GROUPS.filter(item => item.directory === 'media')) {
    const {staleNames} = await listGroup(vault, directory, collectionId, group);
    const staleFiles = parseMediaFileNames(staleNames);
    const discardedIds = new Set(
      await selectPurgedPostIds(
        vault.database,
        createPostSet(staleFiles.map(file => file.postId)),
        {isMediaKept: false},
      ),
    );
    for (const {postId, name} of staleFiles) {
      const localPath = `${vault.directories.media}/${name}`;
      if (
        !discardedIds.has(postId) &&
        !(await vault.fileSystem.getFileSize(localPath))
      ) {
        return true;
      }
    }
  }
  return false;
};

/** Letters, digits and spaces are valid on every file system. */
const buildBaseName = (collection: Collection | null): string => {
  const words = collection?.name.match(/[\p{L}\p{M}\p{N}]+/gu);
  return collection
    ? `Nuthatch collection ${words?.join(' ') ?? ''}`.trim()
    : 'Nuthatch vault';
};

/** File systems can ignore letter case and Unicode normalization. */
const foldName = (name: string): string => name.normalize().toLowerCase();

const findUnusedName = async (
  pickedDirectory: ExternalDirectory,
  baseName: string,
): Promise<string> => {
  const usedNames = new Set(
    (await pickedDirectory.listNames('')).map(foldName),
  );
  let name = baseName;
  for (let number = 2; usedNames.has(foldName(name)); number += 1) {
    name = `${baseName} ${number}`;
  }
  return name;
};

/**
 * Resolves with the earlier export of the same installation and scope, unless updating it would lose
 * media, and otherwise creates a new directory. So no export changes another's files.
 */
export const chooseExportDirectory = async (
  vault: Vault,
  pickedDirectory: ExternalDirectory,
  collection: Collection | null,
): Promise<ExportDirectory> => {
  const marker = {
    formatVersion: EXPORT_FORMAT_VERSION,
    installationId: await loadInstallationId(vault),
    collectionId: collection?.id ?? null,
  };
  for (const directory of await listMarkedDirectories(vault, pickedDirectory)) {
    if (
      isEqual(directory.marker, marker) &&
      !(await wouldLoseMedia(vault, directory, marker.collectionId))
    ) {
      return directory;
    }
  }
  const directory = {
    pickedDirectory,
    rootName: await findUnusedName(pickedDirectory, buildBaseName(collection)),
  };
  await writeExportMarker(vault, directory, marker);
  return directory;
};
