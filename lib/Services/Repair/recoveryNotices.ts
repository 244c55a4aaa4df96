import type {DatabaseDriver} from '../../../types/database';
import {isCorruptionError} from '../../Database/Backups/sqliteErrors';
import {showNotice, type Notice} from '../notices';
import type {Vault} from '../Vault/vault';
import {hasMarker, removeMarker, writeMarker} from './recoveryMarkers';
import {repairVault} from './repairVault';

const NOTICE_ID = 'recovery';

const REBUILT_NOTICE: Notice = {
  id: NOTICE_ID,
  tone: 'warning',
  title: 'Your vault was recovered',
  message:
    'Its database was damaged or lost, so Nuthatch rebuilt it from your latest snapshot and saved files. Ratings, notes and tags changed since that snapshot may be missing.',
  action: {label: 'Open Backups', route: 'Backups'},
};

const UNFINISHED_NOTICE: Notice = {
  id: NOTICE_ID,
  tone: 'warning',
  title: 'Your vault is partly recovered',
  message:
    'Its database was damaged or lost, and some posts may not be back yet. Free some space if this phone is full, then run a repair.',
  action: {label: 'Repair My Vault', route: 'Repair'},
};

const DAMAGE_NOTICE: Notice = {
  id: NOTICE_ID,
  tone: 'warning',
  title: 'Your vault needs recovery',
  message:
    'Its database looks damaged. Close Nuthatch completely and open it again, and it will recover your posts.',
};

/** A driver whose connections call `onCorruption` before they reject with a corruption error. */
export const monitorCorruption = (
  driver: DatabaseDriver,
  onCorruption: () => Promise<void>,
): DatabaseDriver => ({
  ...driver,
  open: async name => {
    const connection = await driver.open(name);
    return {
      close: () => connection.close(),
      execute: (sql, parameters) =>
        connection.execute(sql, parameters).catch(async error => {
          if (isCorruptionError(error)) {
            await onCorruption();
          }
          throw error;
        }),
    };
  },
});

/** The database cannot be replaced while it is in use, so the next launch checks it in full. */
export const reportCorruption = async (vault: Vault): Promise<void> => {
  showNotice(vault, DAMAGE_NOTICE);
  await writeMarker(vault.fileSystem, 'suspected-corruption').catch(
    vault.logError,
  );
};

const notifyUser = async (vault: Vault, notice: Notice): Promise<void> => {
  showNotice(vault, notice);
  if ((await vault.notifications.getPermission()) === 'granted') {
    await vault.notifications.showNotification(notice.title, notice.message);
  }
};

/** Completes a rebuild with a repair. When that fails, the vault opens and the next launch tries again. */
export const finishRebuild = async (vault: Vault): Promise<void> => {
  if (await hasMarker(vault.fileSystem, 'pending-rebuild')) {
    const notice = await repairVault(vault)
      .then(() => removeMarker(vault.fileSystem, 'pending-rebuild'))
      .then(
        () => REBUILT_NOTICE,
        error => {
          vault.logError(error);
          return UNFINISHED_NOTICE;
        },
      );
    await notifyUser(vault, notice).catch(vault.logError);
  }
};
