import {JobPriority} from '../../../types/jobs';
import type {Vault} from '../Vault/vault';

/** Pause stops the fetches and downloads of an import, never those that the user asked for since. */
export const getMaxUnpausedPriority = (vault: Vault): JobPriority =>
  vault.settings.getState().isBulkFetchPaused
    ? JobPriority.selection
    : JobPriority.refetch;
