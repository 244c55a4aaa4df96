import {
  createSnapshot,
  removeDatabase,
  removeMediaFile,
  removePostRows,
} from '../../automation/backups';
import {getButton, getCards, getSearchField} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

const {onePhoto, twoPhotos, textOnly} = SAMPLE_POSTS;

scene.use({isAppLaunched: false});

scene('repair', async ({app, page, capture}) => {
  await app.loadPosts([onePhoto, twoPhotos, textOnly]);
  await app.openSettingsRow('Repair My Vault');
  await expect(getButton(page, 'Start repair')).toBeVisible();
  await capture('repair-start');

  await app.injectFault({method: 'fileSystem.listNames', behavior: 'fail'});
  await getButton(page, 'Start repair').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('repair-failed');

  await app.clearFaults();
  await app.injectFault({
    method: 'fileSystem.listNames',
    behavior: 'hang',
    argumentPattern: 'snapshots',
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('30%')).toBeVisible();
  await capture('repair-scanning');

  await app.clearFaults();
  await expect(page.getByText('Nothing to repair')).toBeVisible();
  await capture('repair-healthy');

  await removePostRows(app, twoPhotos);
  await removeMediaFile(app, onePhoto);
  await getButton(page, 'Scan again').click();
  await expect(page.getByText('Repair finished')).toBeVisible();
  await capture('repair-result');
});

scene('startup', async ({app, page, capture}) => {
  app.allowError(
    /Injected fault|Not enough space|newer version|update your vault/,
  );
  await app.loadPosts([onePhoto, textOnly]);
  await app.openSettingsRow('Backups');
  await createSnapshot(page);

  await app.injectFault({method: 'databaseDriver.open', behavior: 'fail'});
  await app.relaunch();
  await capture('startup-failed');

  await app.clearFaults();
  await app.injectFault({
    method: 'databaseDriver.open',
    behavior: 'fail',
    isMigrationFailure: true,
  });
  await getButton(page, 'Try again').click();
  await expect(page.getByText("The update didn't finish")).toBeVisible();
  await capture('startup-migration-failed');

  await app.clearFaults();
  await app.injectFault({method: 'databaseDriver.open', behavior: 'hang'});
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Opening your vault…')).toBeVisible();
  await capture('startup-opening');

  await app.clearFaults();
  await expect(getCards(page)).toHaveCount(2);
  await removeDatabase(app);
  await app.setFreeBytes(2e6);
  await app.launch();
  await capture('startup-disk-full');

  await app.setFreeBytes(48e9);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Your vault was recovered')).toBeVisible();
  await capture('vault-recovered');

  await app.executeSql('PRAGMA user_version = 99');
  await app.close();
  await app.evaluate(device => device.openApp());
  await expect(page.getByText('newer version of Nuthatch')).toBeVisible();
  await capture('startup-newer-database');
});

scene('recovery notices', async ({app, page, capture}) => {
  app.allowError(/Injected fault|malformed|finish the repair/);
  await app.loadPosts([onePhoto, textOnly]);
  await app.openSettingsRow('Backups');
  await createSnapshot(page);
  await removeDatabase(app);
  await app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: 'repair_candidates',
  });
  await app.launch();
  await expect(page.getByText('partly recovered')).toBeVisible();
  await capture('vault-partly-recovered');

  await app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: 'search_',
    message: 'database disk image is malformed',
  });
  await getSearchField(page).fill('lake');
  await expect(page.getByText('Your vault needs recovery')).toBeVisible();
  await capture('vault-needs-recovery');
});

scene('crash', async ({app, page, capture}) => {
  app.allowError(/Injected rendering error/);
  await app.loadPosts([]);
  await app.evaluate(({standIns}) => {
    Object.defineProperty(standIns.cloudDrive, 'kind', {
      get: () => {
        throw new Error('Injected rendering error');
      },
    });
  });
  await app.openSettingsRow('Backups');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('crash');
});
