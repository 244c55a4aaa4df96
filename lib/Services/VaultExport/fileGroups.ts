import type {FileDirectory, FileGroup} from '../../Database/vaultExport';
import {parseMediaFileNames} from '../Repair/mediaFileNames';

const FILE_DIRECTORIES: FileDirectory[] = ['media', 'thumbnails', 'avatars'];

const AVATAR_NAME_REGEXP = /^[0-9a-f-]{36}\.jpg$/;

/**
 * An export is written and read one group at a time, which bounds the memory in use. It also keeps
 * a directory of 100,000 posts under the 10,000 such names that a FAT32 directory holds.
 */
export const FILE_GROUPS: FileGroup[] = FILE_DIRECTORIES.flatMap(directory =>
  [...'0123456789abcdef'].map(shard => ({directory, shard})),
);

export const getGroupPath = ({directory, shard}: FileGroup): string =>
  `${directory}/${shard}`;

export const getStem = (name: string): string => name.split('.', 1)[0];

/** Also for a stem. */
export const getShard = (name: string): string =>
  name.charAt(name.indexOf('_') + 1);

/** True for the names that the app gives its files. No other name is copied or removed. */
export const isGroupFileName = (
  {directory, shard}: FileGroup,
  name: string,
): boolean =>
  getShard(name) === shard &&
  (directory === 'avatars'
    ? AVATAR_NAME_REGEXP.test(name)
    : parseMediaFileNames([name]).length > 0);
