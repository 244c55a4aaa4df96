import {expect, test} from '../../dev/automation/fixtures';
import {getButton} from '../../dev/automation/postLists';
import {signInToX} from '../../dev/automation/signIn';

const scrollBookmarksToEnd = page =>
  page
    .frameLocator('iframe')
    .locator('article')
    .last()
    .evaluate(article => article.scrollIntoView());

test.beforeEach(async ({app, page}) => {
  await app.openSettingsRow('Connect X');
  await signInToX(page);
  await getButton(page, 'Import your bookmarks').click();
  await expect(getButton(page, 'Continue with 6 posts')).toBeVisible();
});

test('scrolling collects the bookmarks and nothing from other timelines', async ({
  page,
}) => {
  await scrollBookmarksToEnd(page);
  await expect(getButton(page, 'Continue with 12 posts')).toBeVisible();
  await expect(page.frameLocator('iframe').locator('article')).toHaveCount(12);

  await scrollBookmarksToEnd(page);

  await expect(getButton(page, 'Continue with 15 posts')).toBeVisible();
});

test('collected bookmarks are imported and archived without a second fetch', async ({
  app,
  page,
}) => {
  await getButton(page, 'Continue with 6 posts').click();
  app.takeContactedHosts();

  await getButton(page, 'Import 6 posts').click();

  await expect
    .poll(() =>
      app.executeSql(
        "SELECT count(*) AS postCount FROM posts WHERE state = 'archived'",
      ),
    )
    .toEqual([{postCount: 6}]);
  expect(app.takeContactedHosts()).toEqual([
    'pbs.twimg.com',
    'video.twimg.com',
  ]);
});

test('leaving with collected bookmarks asks first', async ({page}) => {
  await getButton(page, 'Back').click();

  await getButton(
    page.getByRole('dialog', {name: 'Discard 6 collected posts?'}),
    'Discard',
  ).click();

  await expect(page.getByRole('heading', {name: 'Connect X'})).toBeVisible();
});
