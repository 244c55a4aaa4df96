import {
  updateDocumentBatch,
  updateTrigramBatch,
} from '../../Database/Search/indexing';
import type {Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';

/** Works off what the triggers queued, documents first, because a search waits for those. */
export const startSearchIndexing = (vault: Vault): BackgroundTask =>
  startWorker(vault, {
    subscribe: wake => [vault.changes.subscribe(wake)],
    runStep: async () => {
      const hasWorked =
        (await updateDocumentBatch(vault.database)) ||
        (await updateTrigramBatch(vault.database));
      return hasWorked ? 0 : null;
    },
  });
