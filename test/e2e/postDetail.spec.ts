import type {Page} from '@playwright/test';
import {expect, test} from '../../dev/automation/fixtures';
import {getButton} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {valleyVideo, textOnly} = SAMPLE_POSTS;

const getNote = (page: Page) => page.getByRole('textbox', {name: 'Note'});

test.use({isAppLaunched: false});

test.beforeEach(async ({app, page}) => {
  await app.loadPosts([textOnly, valleyVideo]);
  await page.getByTestId('post-card').first().click();
});

test('a rating and a note survive backgrounding and a kill', async ({
  app,
  page,
}) => {
  await page.getByRole('radio', {name: '4 stars'}).click();
  await getNote(page).fill('Try this in June');
  await app.moveToBackground();
  await expect
    .poll(() => app.executeSql("SELECT note FROM posts WHERE note <> ''"))
    .toEqual([{note: 'Try this in June'}]);

  await app.relaunch();
  await page.getByTestId('post-card').first().click();

  await expect(page.getByRole('radio', {name: '4 stars'})).toBeChecked();
  await expect(getNote(page)).toHaveValue('Try this in June');
});

test('Next and Previous move through the list, and a note stays with its post', async ({
  page,
}) => {
  await getNote(page).fill('About the valley');

  await getButton(page, 'Next post').click();
  await expect(page.getByTestId(`post-${textOnly.statusId}`)).toBeVisible();
  await expect(getNote(page)).toHaveValue('');
  await getButton(page, 'Previous post').click();

  await expect(getNote(page)).toHaveValue('About the valley');
});

test('a note whose write failed is saved by the next attempt', async ({
  app,
  page,
}) => {
  app.allowError(/Injected fault/);
  await app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: 'Keep this',
  });
  await getNote(page).fill('Keep this');
  await getButton(page, 'Next post').click();
  await getButton(page, 'Keep editing').click();

  await app.clearFaults();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => app.executeSql("SELECT note FROM posts WHERE note <> ''"))
    .toEqual([{note: 'Keep this'}]);
});

test('a tag from a suggested hashtag filters the Vault', async ({page}) => {
  await getButton(page, 'Add tag').click();
  await getButton(page, 'Add hiking').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Show posts tagged hiking').click();

  await expect(page.getByTestId('post-card')).toHaveText([/Flew the valley/]);
  await expect(page.getByRole('heading', {name: 'Vault'})).toBeVisible();
});

test('the author filters the Vault', async ({page}) => {
  await page
    .getByRole('button', {name: 'Trail Notes @trailnotes', exact: true})
    .click();

  await expect(page.getByRole('searchbox')).toHaveValue('from:trailnotes');
});

test('a collection that is created in the sheet holds the post until it is unchecked', async ({
  app,
  page,
}) => {
  const row = page.getByRole('checkbox', {name: 'Trips'});
  await getButton(page, 'Collection').click();
  await getButton(page, 'New collection').click();
  await page.getByLabel('Collection name').fill('Trips');
  await getButton(page, 'Create and add').click();
  await expect(row).toBeChecked();

  await row.click();

  await expect(row).not.toBeChecked();
  expect(await app.executeSql('SELECT * FROM collection_posts')).toEqual([]);
});

test.describe('Delete', () => {
  const deletePost = async (page: Page, mediaChoice: string) => {
    await getButton(page, 'Delete').click();
    await page.getByRole('radio', {name: mediaChoice}).click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(page.getByTestId('post-card')).toHaveCount(1);
  };

  test('is reverted by Undo', async ({page}) => {
    await deletePost(page, 'Remove the media');

    await getButton(page, 'Undo').click();

    await expect(page.getByTestId('post-card')).toHaveCount(2);
  });

  for (const [mediaChoice, fileCount] of [
    ['Remove the media', 0],
    ['Keep the media', 1],
  ] as const) {
    test(`with "${mediaChoice}" leaves a file count of ${fileCount}`, async ({
      app,
      page,
    }) => {
      await deletePost(page, mediaChoice);

      await app.advanceClock(5000);
      await expect
        .poll(() => app.executeSql('SELECT id FROM posts'))
        .toHaveLength(1);

      expect(await app.listFiles('/app/data/media')).toHaveLength(fileCount);
    });
  }
});
