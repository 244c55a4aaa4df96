import type {Page} from '@playwright/test';
import {
  CLOUD_SNAPSHOTS_DIRECTORY,
  createSnapshot,
  getManualSnapshots,
  getPartPath,
  getSyncSwitch,
  removePostRows,
  SNAPSHOTS_DIRECTORY,
  startRestore,
  turnOnSync,
} from '../../automation/backups';
import {getButton} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

const {onePhoto, twoPhotos, textOnly, japanese} = SAMPLE_POSTS;

scene.use({isAppLaunched: false});

const waitForText = (page: Page, text: string | RegExp): Promise<void> =>
  expect(page.getByText(text).last()).toBeVisible();

scene('backups', async ({app, page, capture}) => {
  // In a slow run, the daily snapshot meets the full disk too.
  app.allowError(/Not enough space/);
  await app.loadPosts([onePhoto, textOnly]);
  await app.openSettingsRow('Backups');
  await waitForText(page, 'Create one now');
  await capture('backups-empty');

  await app.setFreeBytes(2e6);
  await getButton(page, 'Create snapshot').click();
  await waitForText(page, 'Not enough space');
  await capture('backups-disk-full');

  await app.setFreeBytes(48e9);
  await app.injectFault({
    method: 'fileSystem.writeText',
    behavior: 'hang',
    argumentPattern: 'part-00002',
  });
  await getButton(page, 'Create snapshot').click();
  await waitForText(page, /^\d+%$/);
  await capture('backups-creating');

  await app.clearFaults();
  await turnOnSync(page);
  await waitForText(page, 'and in the cloud');
  await capture('backups-synced');

  await app.evaluate(({standIns}) => {
    standIns.cloudDrive.kind = 'directory';
    standIns.cloudDrive.isAvailable = false;
  });
  await app.relaunch();
  await app.openSettingsRow('Backups');
  await expect(getSyncSwitch(page)).toContainText("couldn't sync");
  await capture('backups-sync-error');

  await app.writeFile(await getPartPath(app, SNAPSHOTS_DIRECTORY), '[');
  await getButton(page, 'Back').click();
  await app.openSettingsRow('Backups');
  await getManualSnapshots(page).click();
  await waitForText(page, 'This snapshot is damaged');
  await capture('backups-damaged');

  await getButton(page, 'Delete').click();
  await waitForText(page, 'Delete this snapshot?');
  await capture('backups-delete');
});

scene('restore', async ({app, page, capture}) => {
  // In a slow run, the daily snapshot meets an injected fault too.
  app.allowError(/Injected fault/);
  await app.loadPosts([onePhoto, twoPhotos, textOnly]);
  await app.openSettingsRow('Backups');
  await createSnapshot(page);
  await removePostRows(app, textOnly);
  await app.executeSql(
    "UPDATE posts SET rating = 5, updatedAt = '2030-01-01T00:00:00.000Z'",
  );
  await app.loadPosts([japanese]);
  await app.openSettingsRow('Backups');

  await app.injectFault({method: 'databaseDriver.open', behavior: 'hang'});
  await getManualSnapshots(page).click();
  await waitForText(page, 'Checking the snapshot');
  await capture('restore-checking');

  await app.clearFaults();
  await waitForText(page, 'The latest edit');
  await capture('restore-choice');

  await page.getByRole('radio', {name: /^Overwrite/}).click();
  await getButton(page, 'Continue').click();
  await waitForText(page, 'Overwrite your vault?');
  await capture('restore-confirmation');

  await app.injectFault({method: 'fileSystem.writeText', behavior: 'fail'});
  await getButton(page, 'Overwrite').click();
  await waitForText(page, 'Free some space');
  await capture('restore-failed');

  await app.clearFaults();
  // The pattern exempts the daily snapshot, which the restore would wait for.
  await app.injectFault({
    method: 'fileSystem.writeText',
    behavior: 'hang',
    argumentPattern: 'beforeRestore',
  });
  await getButton(page, 'Overwrite').click();
  await waitForText(page, '60%');
  await capture('restore-running');

  await app.clearFaults();
  await waitForText(page, 'Vault restored');
  await capture('restore-result');

  await getButton(page, 'Done').click();
  await waitForText(page, 'Before a restore');
  await capture('backups-list');

  await app.injectFault({method: 'fileSystem.hashFile', behavior: 'fail'});
  await getManualSnapshots(page).click();
  await waitForText(page, 'Your vault is unchanged');
  await capture('restore-refused');
});

scene('new phone', async ({app, page, capture}) => {
  await app.loadPosts([onePhoto, twoPhotos, textOnly]);
  await app.openSettingsRow('Backups');
  await createSnapshot(page);
  await turnOnSync(page);
  await app.wipe();
  await getButton(page, 'Restore from a backup').click();
  await waitForText(page, 'Moving to this phone?');
  await capture('backups-new-phone');

  await app.injectFault({method: 'cloudDrive.openDirectory', behavior: 'hang'});
  await getButton(page, 'Find my snapshots').click();
  await waitForText(page, 'Looking in the cloud');
  await capture('backups-cloud-loading');

  await app.clearFaults();
  await startRestore(page, 'Merge');
  await waitForText(page, 'Download missing media');
  await capture('restore-missing-media');

  const partPath = await getPartPath(app, CLOUD_SNAPSHOTS_DIRECTORY);
  await app.removeFile(partPath);
  await app.relaunch();
  await app.openSettingsRow('Backups');
  await getManualSnapshots(page).click();
  await waitForText(page, 'This snapshot is still syncing');
  await capture('backups-still-syncing');

  await app.writeFile(partPath.replace('part-00001', 'manifest'), '');
  await getButton(page, 'Check again').click();
  await waitForText(page, '1 cloud snapshot not listed yet');
  await capture('backups-not-downloaded');
});
