import type {FileSystem} from '../../../types/files';

/**
 * Empty files that carry a recovery over the end of the app.
 * - `suspected-corruption`: a statement reported corruption, so the next launch checks the database.
 * - `pending-rebuild`: the database was replaced, and no repair has completed since.
 */
type RecoveryMarker = 'suspected-corruption' | 'pending-rebuild';

const getMarkerPath = (
  fileSystem: FileSystem,
  marker: RecoveryMarker,
): string => `${fileSystem.dataDirectory}/${marker}`;

export const hasMarker = async (
  fileSystem: FileSystem,
  marker: RecoveryMarker,
): Promise<boolean> =>
  (await fileSystem.getFileSize(getMarkerPath(fileSystem, marker))) !== null;

export const writeMarker = (
  fileSystem: FileSystem,
  marker: RecoveryMarker,
): Promise<void> => fileSystem.writeText(getMarkerPath(fileSystem, marker), '');

export const removeMarker = (
  fileSystem: FileSystem,
  marker: RecoveryMarker,
): Promise<void> => fileSystem.remove(getMarkerPath(fileSystem, marker));
