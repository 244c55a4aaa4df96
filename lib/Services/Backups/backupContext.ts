import {Mutex} from 'async-mutex';
import {createEmitter} from '../../Helpers/emitter';
import {memoizePerVault, type Vault} from '../Vault/vault';

/** The part of a vault that exists before its database is migrated. */
export type BackupContext = Pick<
  Vault,
  'clock' | 'database' | 'directories' | 'fileSystem' | 'migrations'
>;

const getMutex = memoizePerVault(() => new Mutex());

/** Serializes the operations that use the snapshot directory or the temporary database. Not reentrant. */
export const runBackupOperation = <Result>(
  vault: Vault,
  operation: () => Promise<Result>,
): Promise<Result> => getMutex(vault).runExclusive(operation);

/** Emits after a snapshot was created, deleted or uploaded. */
export const getSnapshotChanges = memoizePerVault(() =>
  createEmitter<'local' | 'cloud'>(),
);
