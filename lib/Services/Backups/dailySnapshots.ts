import type {SnapshotManifest} from '../../../types/snapshot';
import {isVaultEmpty} from '../../Database/Backups/snapshotParts';
import {createEmitter} from '../../Helpers/emitter';
import {getLocalDay} from '../../Helpers/localDays';
import {getUserMessage} from '../../Helpers/userError';
import {dismissNotice, showNotice} from '../notices';
import {requestPostFileBackfill} from '../Repair/postFileBackfill';
import {getCurrentTimestamp, memoizePerVault, type Vault} from '../Vault/vault';
import {startWorker, type BackgroundTask} from '../Vault/worker';
import {runBackupOperation} from './backupContext';
import {
  listLocalSnapshots,
  removeLocalSnapshot,
  writeLocalSnapshot,
} from './localSnapshots';
import {listParts} from './manifest';
import {pruneLocalSnapshots} from './retention';

/** After the launch or the return to the foreground, so that the first screen is not delayed. */
export const DAILY_SNAPSHOT_DELAY_MS = 30_000;

const CHECK_INTERVAL_MS = 60 * 60_000;
const LAST_DAY_KEY = 'lastDailySnapshotDay';
const FAILURE_NOTICE_ID = 'daily-snapshot-failure';

const getRequests = memoizePerVault(() => createEmitter<void>());

/**
 * Makes today's snapshot due again, so that a rebuild does not return to the state before a restore
 * or an import. It never rejects, because that change is already committed.
 */
export const requestDailySnapshot = async (vault: Vault): Promise<void> => {
  await vault.settingsStorage.removeItem(LAST_DAY_KEY).catch(vault.logError);
  getRequests(vault).emit();
};

const joinChecksums = (manifest: SnapshotManifest): string =>
  listParts(manifest)
    .map(part => part.sha256)
    .join();

/** Equal checksums prove that nothing changed, whichever code wrote to the database and whenever the app ended. */
const writeSnapshotIfChanged = async (vault: Vault): Promise<void> => {
  const [previous] = await listLocalSnapshots(vault);
  const manifest = await writeLocalSnapshot(vault, 'daily');
  if (
    previous?.isComplete &&
    joinChecksums(previous.manifest) === joinChecksums(manifest)
  ) {
    await removeLocalSnapshot(vault, manifest.id);
  } else {
    requestPostFileBackfill(vault);
  }
  await pruneLocalSnapshots(vault);
};

const takeDailySnapshot = async (vault: Vault): Promise<void> => {
  const today = getLocalDay(getCurrentTimestamp(vault));
  const lastDay = await vault.settingsStorage.getItem(LAST_DAY_KEY);
  if (lastDay !== today && !(await isVaultEmpty(vault.database))) {
    await runBackupOperation(vault, () => writeSnapshotIfChanged(vault));
    await vault.settingsStorage.setItem(LAST_DAY_KEY, today);
    dismissNotice(vault, FAILURE_NOTICE_ID);
  }
};

const showFailureNotice = (vault: Vault, error: unknown): void => {
  vault.logError(error);
  showNotice(vault, {
    id: FAILURE_NOTICE_ID,
    tone: 'warning',
    title: "Today's snapshot wasn't made",
    message: getUserMessage(error, 'Open Backups to make one now.'),
    action: {label: 'Open Backups', route: 'Backups'},
  });
};

/** Takes a snapshot once a day and on request, and keeps it only when it differs from the previous one. */
export const startDailySnapshots = (vault: Vault): BackgroundTask => {
  let shouldWait = true;
  return startWorker(vault, {
    subscribe: wake => {
      const restartDelay = (): void => {
        shouldWait = true;
        wake();
      };
      return [
        getRequests(vault).subscribe(restartDelay),
        vault.appLifecycle.subscribe(isInForeground => {
          if (isInForeground) {
            restartDelay();
          }
        }),
      ];
    },
    runStep: async () => {
      if (shouldWait) {
        shouldWait = false;
        return DAILY_SNAPSHOT_DELAY_MS;
      }
      await takeDailySnapshot(vault).catch(error =>
        showFailureNotice(vault, error),
      );
      return CHECK_INTERVAL_MS;
    },
  });
};
