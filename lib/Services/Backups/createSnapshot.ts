import type {SnapshotKind, SnapshotManifest} from '../../../types/snapshot';
import {isVaultEmpty} from '../../Database/Backups/snapshotParts';
import type {Vault} from '../Vault/vault';
import {getSnapshotChanges, runBackupOperation} from './backupContext';
import {requestDailySnapshot} from './dailySnapshots';
import {writeLocalSnapshot} from './localSnapshots';
import type {ProgressOptions} from './progress';
import {pruneLocalSnapshots} from './retention';
import {rethrowAsUserError} from './snapshotErrors';

const FAILURE_MESSAGE =
  "Couldn't make a snapshot of your vault. Free some space if this phone is full, then try again.";

export const createSnapshot = (
  vault: Vault,
  kind: SnapshotKind = 'manual',
  options?: ProgressOptions,
): Promise<SnapshotManifest> =>
  runBackupOperation(vault, async () => {
    const manifest = await writeLocalSnapshot(vault, kind, options).catch(
      rethrowAsUserError(FAILURE_MESSAGE),
    );
    await pruneLocalSnapshots(vault);
    return manifest;
  });

/**
 * Takes the snapshot that precedes a restore or an import, unless the vault is empty. Call it in a
 * backup operation. It prunes nothing, because the change that follows can still fail.
 */
export const writeSafetySnapshot = async (
  vault: Vault,
  kind: 'beforeRestore' | 'beforeImport',
  options?: ProgressOptions,
): Promise<void> => {
  if (!(await isVaultEmpty(vault.database))) {
    await writeLocalSnapshot(vault, kind, options).catch(
      rethrowAsUserError(FAILURE_MESSAGE),
    );
    getSnapshotChanges(vault).emit('local');
  }
};

/** Takes a snapshot, runs `importPosts`, and prunes when it succeeds. It must start no backup operation. */
export const runWithImportSnapshot = <Result>(
  vault: Vault,
  importPosts: () => Promise<Result>,
  options?: ProgressOptions,
): Promise<Result> =>
  runBackupOperation(vault, async () => {
    await writeSafetySnapshot(vault, 'beforeImport', options);
    const result = await importPosts();
    await requestDailySnapshot(vault);
    await pruneLocalSnapshots(vault);
    return result;
  });
