import {
  buildExporterFile,
  buildLikesFile,
  chooseImportFile,
  getVisibleText,
  openImportScreen,
} from '../../automation/importFiles';
import {getButton} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

const {onePhoto, textOnly, arabic, valleyVideo, deleted, timeout} =
  SAMPLE_POSTS;

const LARGE_LIKES_FILE = buildLikesFile([
  onePhoto.post,
  arabic.post,
  textOnly.post,
  {id: 'none', text: ''},
  ...Array.from({length: 1200}, (_, index) => ({
    id: `18410000000000${10_001 + index}`,
    text: `Liked post ${index}`,
  })),
]);

scene('import sources', async ({app, page, capture}) => {
  await openImportScreen(app);
  await capture('import');

  await chooseImportFile(app, {name: 'twitter-2027-01-09.zip', content: 'PK'});
  await expect(page.getByText('is a ZIP archive')).toBeVisible();
  await capture('import refused file');

  await app.injectFault({method: 'fileSystem.readText', behavior: 'hang'});
  await chooseImportFile(app, LARGE_LIKES_FILE);
  await expect(page.getByText('Reading your files')).toBeVisible();
  await capture('import reading');
  await getButton(page, 'Cancel').click();
  await app.clearFaults();

  await page.getByText('Text', {exact: true}).click();
  await page
    .getByRole('textbox', {name: 'Text with post links'})
    .fill('Look at https://example.com/a');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('No post links found')).toBeVisible();
  await capture('import text without links');
});

scene('import preview', async ({app, page, capture}) => {
  await app.loadPosts([textOnly]);
  await app.setNetworkType('none');
  await openImportScreen(app);
  await chooseImportFile(app, buildExporterFile([textOnly]));
  await expect(getButton(page, 'Update 1 saved post')).toBeVisible();
  await capture('import preview with nothing new');
  await getButton(page, 'Back').click();

  await app.setFreeBytes(900_000_000);
  await chooseImportFile(app, LARGE_LIKES_FILE);
  await expect(page.getByText('This may not fit')).toBeVisible();
  await capture('import preview low on space');

  await page.getByRole('switch', {name: /^Archive media/}).click();
  await page.getByRole('button', {name: /^Tag/}).click();
  await getButton(page, 'New tag').click();
  await page.getByRole('textbox', {name: 'Tag name'}).fill('likes-2026');
  await getButton(page, 'Use this tag').click();
  await page.getByRole('button', {name: /^Tag/}).click();
  await expect(page.getByRole('radio', {name: 'likes-2026'})).toBeVisible();
  await capture('import tag sheet');
  await page.getByRole('radio', {name: 'likes-2026'}).click();
  await capture('import preview');

  await app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: 'INSERT INTO import_posts',
  });
  app.allowError(/database\.execute/);
  await getButton(page, 'Import 1,202 posts').click();
  await expect(page.getByText('Import stopped')).toBeVisible();
  await capture('import preview after a failure');

  await app.clearFaults();
  await app.injectFault({
    method: 'database.execute',
    behavior: 'hang',
    argumentPattern: 'INSERT INTO import_posts',
  });
  await getButton(page, 'Import 1,202 posts').click();
  await expect(page.getByText('Adding posts')).toBeVisible();
  await capture('import adding posts');

  await app.clearFaults();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await capture('import progress offline');

  await app.setNetworkType('cellular');
  await expect(page.getByLabel(/^Failed: [1-9]/)).toBeVisible();
  await capture('import progress');

  await getButton(page, 'Pause').click();
  await capture('import progress paused');

  await getButton(page, 'Go to Vault').click();
  await expect(getButton(page, 'View import')).toBeVisible();
  await capture('vault with a paused import');
});

scene('import downloads', async ({app, page, capture}) => {
  await app.setNetworkType('cellular');
  await openImportScreen(app);
  await chooseImportFile(
    app,
    buildExporterFile([valleyVideo, onePhoto, textOnly]),
  );
  await getButton(page, 'Import 3 posts').click();
  await expect(page.getByText('Media is waiting for Wi-Fi')).toBeVisible();
  await capture('import progress waiting for wi-fi');

  await app.setFreeBytes(100_000_000);
  await app.setNetworkType('wifi');
  await expect(page.getByText('Media is waiting for space')).toBeVisible();
  await capture('import progress waiting for space');

  await getButton(page, 'Go to Vault').click();
  await app.setFreeBytes(64_000_000_000);
  await openImportScreen(app);
  await app.setNetworkType('none');
  await chooseImportFile(app, buildLikesFile([deleted.post]));
  await getButton(page, 'Import 1 post').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await app.setNetworkType('wifi');
  await expect(getButton(page, 'Done')).toBeVisible();
  await capture('import finished');

  await getButton(page, "Show posts that couldn't load").click();
  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  await capture('vault with a finished import');
});

scene('import progress problems', async ({app, page, capture}) => {
  app.allowError(/Injected fault/);
  await openImportScreen(app);
  await chooseImportFile(app, buildLikesFile([timeout.post]));
  await getButton(page, 'Import 1 post').click();
  await expect(page.getByText("X didn't answer for 1 post")).toBeVisible({
    timeout: 30_000,
  });
  await capture('import progress retrying');

  await getButton(page, 'Back').click();
  await app.openTab('Vault');
  await expect(getButton(page, 'View import')).toBeVisible();
  await app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: 'AS totalCount',
  });
  await getButton(page, 'View import').click();
  await expect(page.getByText("Couldn't load the progress")).toBeVisible();
  await capture('import progress error');

  await app.clearFaults();
  await app.executeSql('DELETE FROM import_posts');
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No import is running')).toBeVisible();
  await capture('import progress empty');
});
