import type {AppDriver} from '../../dev/automation/appDriver';
import {
  CLOUD_SNAPSHOTS_DIRECTORY,
  createSnapshot,
  getManualSnapshots,
  getPartPath,
  getSyncSwitch,
  SNAPSHOTS_DIRECTORY,
  startRestore,
  turnOnSync,
} from '../../dev/automation/backups';
import {expect, test} from '../../dev/automation/fixtures';
import {openPost} from '../../dev/automation/openPost';
import {getButton, getCards} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {article, arabic, japanese, longPost, onePhoto, textOnly} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

const deletePost = async (app: AppDriver, sample) => {
  await openPost(app, sample);
  await getButton(app.page, 'Delete').click();
  await getButton(app.page.getByRole('dialog'), 'Delete').click();
  await expect(app.page.getByTestId(`post-${sample.statusId}`)).toBeHidden();
};

const startWithSnapshot = async (app: AppDriver, samples) => {
  await app.loadPosts(samples);
  await app.openSettingsRow('Backups');
  await createSnapshot(app.page);
};

test('acceptance check 9: Overwrite brings back deleted posts and keeps a newer one', async ({
  app,
  page,
}) => {
  await startWithSnapshot(app, [textOnly, longPost, japanese, arabic, article]);
  await getButton(page, 'Back').click();
  await deletePost(app, textOnly);
  await deletePost(app, longPost);
  await app.saveLink(onePhoto.url);
  await app.waitForPostState(onePhoto.statusId, 'archived');
  await getButton(page, 'Back').click();
  await app.openSettingsRow('Backups');

  await startRestore(page, 'Overwrite');

  await expect(
    page.getByRole('dialog', {name: 'Vault restored'}),
  ).toContainText(/Added2 posts.*Changed0 posts.*Removed0 posts.*Kept4 posts/);
  await getButton(page, 'Go to Vault').click();
  await expect(page.getByText('6 posts', {exact: true})).toBeVisible();
  await expect(getCards(page, onePhoto.post.text)).toContainText('Archived');
});

test('a fresh installation restores from the cloud and downloads the media in one tap', async ({
  app,
  page,
}) => {
  await startWithSnapshot(app, [onePhoto, textOnly]);
  await turnOnSync(page);
  await app.wipe();

  await getButton(page, 'Restore from a backup').click();
  await getButton(page, 'Find my snapshots').click();
  await expect(getManualSnapshots(page)).toContainText('from another phone');
  await startRestore(page, 'Merge');
  await getButton(page, 'Download missing media').click();

  await expect(getCards(page)).toHaveCount(2);
  await expect(getCards(page, onePhoto.post.text)).toContainText('Archived');
  expect(await app.listFiles('/app/data/media')).toHaveLength(1);
});

test('an unreachable cloud shows on the toggle, and the next launch uploads', async ({
  app,
  page,
}) => {
  await startWithSnapshot(app, [textOnly]);
  await app.injectFault({method: 'cloudDrive.openDirectory', behavior: 'fail'});

  await getSyncSwitch(page).click();
  await expect(getSyncSwitch(page)).toContainText("couldn't sync");
  await expect(page.getByText('Sign in to iCloud')).toBeVisible();
  await expect(getManualSnapshots(page)).toContainText(/On this phone$/);
  await app.clearFaults();
  await app.relaunch();
  await app.openSettingsRow('Backups');

  await expect(getManualSnapshots(page)).toContainText('and in the cloud');
});

test('an altered snapshot is refused with its cause', async ({app, page}) => {
  await startWithSnapshot(app, [textOnly]);
  const path = await getPartPath(app, SNAPSHOTS_DIRECTORY);
  await app.writeFile(path, ' '.repeat((await app.readFile(path)).length));

  await getManualSnapshots(page).click();

  await expect(page.getByRole('dialog')).toContainText(
    'This snapshot was changed or damaged after it was made.',
  );
  await expect(getButton(page, 'Continue')).toBeHidden();
});

test('a restore in progress cannot be dismissed', async ({app, page}) => {
  await startWithSnapshot(app, [textOnly]);
  await app.injectFault({method: 'fileSystem.writeText', behavior: 'hang'});
  await startRestore(page, 'Merge');
  const dialog = page.getByRole('dialog', {name: 'Restoring your vault'});
  await expect(dialog.getByRole('progressbar')).toBeVisible();

  await page.mouse.click(30, 75);
  await app.clearFaults();

  await expect(
    page.getByRole('dialog', {name: 'Vault restored'}),
  ).toBeVisible();
});

test('deleting a synced snapshot removes both copies', async ({app, page}) => {
  await startWithSnapshot(app, [textOnly]);
  await turnOnSync(page);
  await expect(getManualSnapshots(page)).toContainText('and in the cloud');

  await getManualSnapshots(page).click();
  await getButton(page, 'Delete').click();
  const confirmation = page.getByRole('dialog', {
    name: 'Delete this snapshot?',
  });
  await getButton(confirmation, 'Delete').click();

  await expect(page.getByText('No snapshots yet').last()).toBeVisible();
  expect(await app.listFiles(SNAPSHOTS_DIRECTORY)).toEqual([]);
  expect(await app.listFiles(CLOUD_SNAPSHOTS_DIRECTORY)).toEqual([]);
});
