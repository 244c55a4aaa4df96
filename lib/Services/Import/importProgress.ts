import type {ImportCounts} from '../../../types/import';
import {clearImportPosts, selectImportCounts} from '../../Database/imports';
import {FETCH_INTERVAL_MS} from '../Queues/fetchQueue';
import {updateSettings} from '../settings';
import type {Vault} from '../Vault/vault';

/** Assumed, for the request that precedes each interval of the fetch queue. */
const TYPICAL_FETCH_MS = 600;

export const getImportCounts = (vault: Vault): Promise<ImportCounts> =>
  selectImportCounts(vault.database);

/** The time for `postCount` paced fetches. Downloads run beside them. */
export const estimateFetchMs = (postCount: number): number =>
  postCount * (FETCH_INTERVAL_MS + TYPICAL_FETCH_MS);

export const setImportPaused = (
  vault: Vault,
  isBulkFetchPaused: boolean,
): Promise<void> => updateSettings(vault, {isBulkFetchPaused});

/** Closes the summary of a finished import. A pause must end with it, or nothing could end it later. */
export const dismissImport = async (vault: Vault): Promise<void> => {
  await setImportPaused(vault, false);
  await clearImportPosts(vault.database);
  vault.changes.emit({postIds: []});
};
