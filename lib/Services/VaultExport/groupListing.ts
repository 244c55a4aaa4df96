import {selectExpectedNames, type FileGroup} from '../../Database/vaultExport';
import type {Vault} from '../Vault/vault';
import {resolvePath, type ExportDirectory} from './exportDirectory';
import {getGroupPath, getStem, isGroupFileName} from './fileGroups';

export interface GroupListing {
  /** See `selectExpectedNames`. */
  expectedNames: string[];
  /** The app's files in the export's directory, complete or not. */
  presentNames: string[];
  /** Those of `presentNames` that belong to no exported post. */
  staleNames: string[];
}

/** Compares one group of an export's directory with the posts that are to be exported. */
export const listGroup = async (
  vault: Vault,
  directory: ExportDirectory,
  collectionId: string | null,
  group: FileGroup,
): Promise<GroupListing> => {
  const expectedNames = await selectExpectedNames(
    vault.database,
    collectionId,
    group,
  );
  const names = await directory.pickedDirectory.listNames(
    resolvePath(directory, getGroupPath(group)),
  );
  const presentNames = names.filter(name => isGroupFileName(group, name));
  const expectedStems = new Set(expectedNames.map(getStem));
  return {
    expectedNames,
    presentNames,
    staleNames: presentNames.filter(name => !expectedStems.has(getStem(name))),
  };
};
