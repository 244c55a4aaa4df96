import type {SqlExecutor} from '../../Database/database';
import {
  getCurrentTimestamp,
  type Vault,
  type VaultChange,
} from '../Vault/vault';

/** Runs an edit by the user in one transaction, and announces the commit for `postIds`. */
export const runEdit = async <Result>(
  vault: Vault,
  postIds: VaultChange['postIds'],
  edit: (transaction: SqlExecutor, now: string) => Promise<Result>,
): Promise<Result> => {
  const result = await vault.database.runTransaction(transaction =>
    edit(transaction, getCurrentTimestamp(vault)),
  );
  vault.changes.emit({postIds});
  return result;
};
