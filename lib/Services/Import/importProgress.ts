import type {ImportCounts} from '../../../types/import';
import {clearImportPosts, selectImportCounts} from '../../Database/imports';
import {isImportFinished} from '../../Helpers/importStatus';
import {FETCH_INTERVAL_MS} from '../Queues/fetchQueue';
import {updateSettings} from '../settings';
import type {Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';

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

/** Closes the summary of a finished import. */
export const dismissImport = async (vault: Vault): Promise<void> => {
  await clearImportPosts(vault.database);
  vault.changes.emit({postIds: []});
};

/**
 * Ends a pause whose import has finished or has lost its posts. No screen offers Resume then, and the
 * pause would hold the bulk jobs of a later restore or repair.
 */
export const startImportPauseMonitor = (vault: Vault): BackgroundTask =>
  startWorker(vault, {
    subscribe: wake => [vault.changes.subscribe(wake)],
    runStep: async () => {
      if (vault.settings.getState().isBulkFetchPaused) {
        const counts = await getImportCounts(vault);
        if (counts.totalCount === 0 || isImportFinished(counts)) {
          await setImportPaused(vault, false);
        }
      }
      return null;
    },
  });
