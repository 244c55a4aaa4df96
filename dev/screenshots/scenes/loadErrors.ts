import type {AppDriver} from '../../automation/appDriver';
import {
  buildLikesFile,
  chooseImportFile,
  openImportScreen,
} from '../../automation/importFiles';
import {getButton, getCards} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

const {onePhoto, textOnly} = SAMPLE_POSTS;

scene.use({isAppLaunched: false});

const failQueries = (app: AppDriver): Promise<void> =>
  app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: 'SELECT',
  });

scene('screens that cannot load', async ({app, page, capture}) => {
  app.allowError(/Injected fault/);
  await app.loadPosts([onePhoto]);
  await expect(getCards(page)).toHaveCount(1);
  await failQueries(app);
  await getCards(page).click();
  await expect(page.getByText("Couldn't open this post")).toBeVisible();
  await capture('post-error');

  await app.clearFaults();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Export')).toBeVisible();
  await failQueries(app);
  await getButton(page, 'Export').click();
  await expect(page.getByText("Couldn't read the media")).toBeVisible();
  await capture('export-error');

  await app.clearFaults();
  await app.relaunch();
  await openImportScreen(app);
  await failQueries(app);
  await chooseImportFile(app, buildLikesFile([textOnly.post]));
  await expect(page.getByText("Couldn't check your vault")).toBeVisible();
  await capture('import-preview-error');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await app.openSettingsRow('Export vault');
  await expect(page.getByText("Couldn't read your vault")).toBeVisible();
  await capture('vault-export-error');
});
