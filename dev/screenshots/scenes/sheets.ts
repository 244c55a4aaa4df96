import type {AppDriver} from '../../automation/appDriver';
import {
  buildLikesFile,
  chooseImportFile,
  openImportScreen,
} from '../../automation/importFiles';
import {openPost} from '../../automation/openPost';
import {getButton, getCards, pressLong} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

const {onePhoto, textOnly} = SAMPLE_POSTS;

scene.use({isAppLaunched: false});

const insertCollections = (app: AppDriver, collectionCount: number) =>
  app.executeSql(
    `WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers WHERE value < ?)
     INSERT INTO collections (id, name, nameKey, sortIndex)
     SELECT 'trip-' || value, 'Trip ' || value, 'trip ' || value, value FROM numbers`,
    [collectionCount],
  );

scene('sheets with 2,000 collections', async ({app, page, capture}) => {
  await app.loadPosts([textOnly]);
  await insertCollections(app, 2000);
  await openPost(app, textOnly);
  await getButton(page, 'Collection').click();
  await page.getByRole('checkbox', {name: /^Trip 2 /}).click();
  await capture('post-collections-2000');
  await page.getByRole('checkbox', {name: /^Trip 20 /}).click();
  await capture('post-collections-2000-scrolled');

  await app.relaunch();
  await openImportScreen(app);
  await chooseImportFile(app, buildLikesFile([onePhoto.post]));
  await page.getByRole('button', {name: /^Collection None/}).click();
  await expect(page.getByRole('radio', {name: 'No collection'})).toBeVisible();
  await capture('import-collections-2000');
});

scene('sheets that cannot load', async ({app, page, capture}) => {
  app.allowError(/Injected fault/);
  await app.loadPosts([textOnly]);
  await openPost(app, textOnly);
  await app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: 'coversJson',
  });
  await getButton(page, 'Collection').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('post-collections-error');
  await getButton(page, 'Done').click();

  await getButton(page, 'Back').click();
  await openImportScreen(app);
  await chooseImportFile(app, buildLikesFile([onePhoto.post]));
  await page.getByRole('button', {name: /^Collection None/}).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture('import-collections-error');
});

scene('sheets for a selection', async ({app, page, capture}) => {
  await app.loadSampleVault();
  await pressLong(getCards(page, 'Flew the valley'));
  await getCards(page, 'Four mornings').click();

  await getButton(page, 'Rate').click();
  await capture('selection-rating');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Tag').click();
  await capture('selection-tags');
  await getButton(page, 'Done').click();

  await getButton(page, 'Collect').click();
  await expect(page.getByText('Has 1 of the 2').first()).toBeVisible();
  await capture('selection-collections');
  await getButton(page, 'Done').click();

  await getButton(page, 'Delete').click();
  await expect(page.getByText('Keep the media')).toBeVisible();
  await capture('selection-delete');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Delete/})
    .click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await capture('selection-deleted');
});
