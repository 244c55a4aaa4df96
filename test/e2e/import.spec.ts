import {expect, test} from '../../dev/automation/fixtures';
import {
  buildExporterFile,
  buildLikesFile,
  chooseImportFile,
  getVisibleText,
  openImportScreen,
} from '../../dev/automation/importFiles';
import {getButton, getCards} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {onePhoto, textOnly, twoPhotos} = SAMPLE_POSTS;
const DELETED_POST = {id: '1841000000000000101', text: 'Since deleted from X'};

const isKeptAwake = app =>
  app.evaluate(({standIns}) => standIns.screenLock.isKeptAwake);

test('an import is previewed, paused, and resumed after a relaunch', async ({
  app,
  page,
}) => {
  await app.loadPosts([textOnly]);
  await app.setNetworkType('none');
  await openImportScreen(app);

  await chooseImportFile(
    app,
    buildLikesFile([
      onePhoto.post,
      textOnly.post,
      DELETED_POST,
      {id: '1.84E+18', text: ''},
    ]),
  );
  await expect(page.getByLabel('New: 2')).toBeVisible();
  await expect(page.getByLabel('Already saved: 1')).toBeVisible();
  await expect(page.getByLabel('Skipped: 1')).toBeVisible();
  await getButton(page, 'Import 2 posts').click();
  await expect(page.getByText('Waiting for a connection').last()).toBeVisible();
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();

  await app.setNetworkType('wifi');
  await app.relaunch();
  await expect(getVisibleText(page, 'Import paused')).toBeVisible();
  await expect(getVisibleText(page, '1 of 3 posts')).toBeVisible();
  await getButton(page, 'View import').click();
  await getButton(page, 'Resume').click();

  await expect(
    page.getByRole('heading', {name: 'Import finished'}),
  ).toBeVisible();
  await expect(page.getByLabel('Failed: 1')).toBeVisible();
  await app.waitForPostState(onePhoto.statusId, 'archived');
  await getButton(page, 'Done').click();
  await expect(getCards(page, DELETED_POST.text)).toBeVisible();
  await expect(getButton(page, 'View import')).toBeHidden();
});

test('links from Add are imported with a new tag', async ({app, page}) => {
  await app.openTab('Add');
  await page
    .getByRole('textbox', {name: 'Post link'})
    .fill(`${textOnly.url} ${twoPhotos.url}`);
  await getButton(page, 'Import all').click();
  await getButton(page, 'Continue').click();

  await page.getByRole('button', {name: /^Tag/}).click();
  await getButton(page, 'New tag').click();
  await page.getByRole('textbox', {name: 'Tag name'}).fill('from-notes');
  await getButton(page, 'Use this tag').click();
  await getButton(page, 'Import 2 posts').click();
  await getButton(page, 'Done').click();

  await expect(getCards(page, 'from-notes')).toHaveCount(2);
});

test('the progress screen keeps the phone awake only while it works', async ({
  app,
  page,
}) => {
  await app.injectFault({method: 'fileSystem.download', behavior: 'hang'});
  await openImportScreen(app);
  await chooseImportFile(app, buildExporterFile([onePhoto]));
  await getButton(page, 'Import 1 post').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect.poll(() => isKeptAwake(app)).toBe(true);

  await getButton(page, 'Go to Vault').click();

  await expect.poll(() => isKeptAwake(app)).toBe(false);
});

test('a ZIP is refused with the next step, and nothing is saved', async ({
  app,
  page,
}) => {
  await openImportScreen(app);

  await chooseImportFile(app, {
    name: 'twitter.zip',
    content: `PK\u0003\u0004${onePhoto.url}`,
  });

  await expect(
    page.getByText('“twitter.zip” is a ZIP archive. Unzip it'),
  ).toBeVisible();
  expect(await app.executeSql('SELECT id FROM posts')).toEqual([]);
});
