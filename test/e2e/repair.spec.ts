import type {AppDriver} from '../../dev/automation/appDriver';
import {
  createSnapshot,
  removeDatabase,
  removeMediaFile,
  removePostRows,
  SNAPSHOTS_DIRECTORY,
} from '../../dev/automation/backups';
import {expect, test} from '../../dev/automation/fixtures';
import {getButton, getCards} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {onePhoto, textOnly} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

const runRepair = async (app: AppDriver) => {
  await app.openSettingsRow('Repair My Vault');
  await getButton(app.page, 'Start repair').click();
};

/** Offline, so that neither the text nor the media can come from X. */
const expectRepairOfLostPost = async (app: AppDriver) => {
  const {page} = app;
  await removePostRows(app, onePhoto);
  await app.setNetworkType('none');
  await app.relaunch();
  await expect(page.getByText('No saved posts yet')).toBeVisible();

  await runRepair(app);

  await expect(
    page.getByText(
      '1 entry restored, 1 media file reconnected, 0 still missing',
    ),
  ).toBeVisible();
  await getButton(page, 'Go to Vault').click();
  await expect(getCards(page, onePhoto.post.text)).toContainText('Archived');
};

test('acceptance check 10: Repair restores a lost post and reconnects its media', async ({
  app,
  page,
}) => {
  await app.loadPosts([onePhoto]);
  await app.openSettingsRow('Backups');
  await createSnapshot(page);

  await expectRepairOfLostPost(app);
});

test('acceptance check 10: Repair does so with no snapshot at all', async ({
  app,
}) => {
  await app.loadPosts([onePhoto]);

  await expectRepairOfLostPost(app);

  expect(await app.listFiles(SNAPSHOTS_DIRECTORY)).toEqual([]);
});

test('the summary leads to the posts whose media is missing', async ({
  app,
  page,
}) => {
  await app.loadPosts([onePhoto, textOnly]);
  await removeMediaFile(app, onePhoto);

  await runRepair(app);
  await expect(page.getByText('1 still missing')).toBeVisible();
  await page.getByRole('button', {name: /^See missing media/}).click();

  await expect(getCards(page)).toHaveText([/Took the long way home/]);
});

test('a lost database is rebuilt at launch, with a notice', async ({
  app,
  page,
}) => {
  await app.loadPosts([onePhoto, textOnly]);
  await removeDatabase(app);

  await app.launch();

  await expect(page.getByText('Your vault was recovered')).toBeVisible();
  await expect(getCards(page)).toHaveCount(2);
});
