import type {FileSystem} from '../../../types/files';
import {formatBytes} from '../../Helpers/formatting';
import {UserError} from '../../Helpers/userError';

const REFUSAL_MESSAGES = {
  absent: 'This snapshot no longer exists. Choose another one.',
  incomplete:
    'This snapshot is incomplete: a part is missing or cut short. If it is still syncing, try again later. Otherwise choose another one.',
  altered:
    'This snapshot was changed or damaged after it was made. Choose another one.',
  foreign: 'This is not a Nuthatch snapshot. Choose another one.',
  oversized:
    'This snapshot has a part over the limit of 16 MB. Choose another one.',
  newer:
    'This snapshot was made by a newer version of Nuthatch. Update the app to restore it.',
};

/** The snapshot itself cannot be used. A failure of the disk or of the cloud is another error. */
export class SnapshotRefusal extends UserError {
  constructor(
    readonly reason: keyof typeof REFUSAL_MESSAGES,
    options?: {cause: unknown},
  ) {
    super(REFUSAL_MESSAGES[reason], options);
  }
}

/** For `catch`: maps a refusal to null and rethrows every other error. */
export const ignoreRefusal = (error: unknown): null => {
  if (error instanceof SnapshotRefusal) {
    return null;
  }
  throw error;
};

/** For `catch`: gives a technical error `message`, and leaves a `UserError` as it is. */
export const rethrowAsUserError =
  (message: string) =>
  (error: unknown): never => {
    throw error instanceof UserError
      ? error
      : new UserError(message, {cause: error});
  };

export class InsufficientSpaceError extends UserError {
  constructor(
    message: string,
    readonly lackingBytes: number,
  ) {
    super(message);
  }
}

/** Left free, so that the vault can still commit. */
const RESERVED_BYTES = 10 * 1024 * 1024;

/** @param purpose Completes "Not enough space to …". */
export const requireFreeSpace = async (
  fileSystem: FileSystem,
  requiredBytes: number,
  purpose: string,
): Promise<void> => {
  const lackingBytes =
    requiredBytes + RESERVED_BYTES - (await fileSystem.getFreeBytes());
  if (lackingBytes > 0) {
    throw new InsufficientSpaceError(
      `Not enough space to ${purpose}. Free ${formatBytes(lackingBytes)} on this phone and try again.`,
      lackingBytes,
    );
  }
};
