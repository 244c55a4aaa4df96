import {expect, test} from '../../dev/automation/fixtures';
import {
  getButton,
  getCards,
  getCheckbox,
  getSearchField,
  getTiles,
  listCardTexts,
} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {
  valleyVideo,
  auroraVideo,
  loopGif,
  textOnly,
  japanese,
  arabic,
  tallPhoto,
  panorama,
} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

test('acceptance check 1: a fresh install shows the empty state with an Add button', async ({
  app,
  page,
}) => {
  await app.launch();

  await expect(page.getByText('No saved posts yet')).toBeVisible();
  await getButton(page, 'Add').click();
  await expect(page.getByRole('textbox', {name: 'Post link'})).toBeVisible();
});

test('acceptance check 7: of posts rated 2, 4 and 5, a rating of at least 4 shows two', async ({
  app,
  page,
}) => {
  await app.loadPosts([loopGif, auroraVideo, valleyVideo]);
  for (const [post, rating] of [
    [loopGif, 2],
    [auroraVideo, 4],
    [valleyVideo, 5],
  ]) {
    await app.executeSql('UPDATE posts SET rating = ? WHERE id = ?', [
      rating,
      post.statusId,
    ]);
  }

  await getButton(page, 'Filter').click();
  await page.getByRole('radio', {name: '4 stars'}).click();
  await getButton(page, 'Show 2 posts').click();

  await expect(getCards(page)).toHaveCount(2);
  await expect(getCards(page, 'A perfect loop')).toHaveCount(0);
});

test('a search highlights its matches, and can be cleared when it has none', async ({
  app,
  page,
}) => {
  await app.loadPosts([auroraVideo, textOnly]);

  await getSearchField(page).pressSequentially('FJÖRD');
  await expect(page.getByTestId('search-match')).toHaveText('fjord');
  await getSearchField(page).pressSequentially('s');
  await getButton(page, 'Clear the search').click();

  await expect(getCards(page)).toHaveCount(2);
});

test('filters combine, and a chip removes its own filter only', async ({
  app,
  page,
}) => {
  await app.loadSampleVault();
  await getButton(page, 'Videos').click();
  await getButton(page, 'Filter, 1 active').click();
  await getButton(page, 'All 6 tags…').click();
  await page.getByRole('searchbox', {name: 'Search tags'}).fill('trav');
  await page.getByRole('checkbox', {name: 'travel 3 posts'}).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Show 2 posts').click();

  await getButton(page, 'Remove Video').click();

  await expect(page.getByText('3 results')).toBeVisible();
  await expect(getButton(page, 'Remove travel')).toBeVisible();
});

test.describe(() => {
  test.use({timezoneId: 'UTC'});

  test('the calendar jumps to a month and selects a range with both ends', async ({
    app,
    page,
  }) => {
    await app.loadPosts([textOnly, japanese, arabic]);
    await getButton(page, 'Filter').click();
    await page.getByRole('radio', {name: 'Date posted'}).click();
    await page.getByRole('button', {name: /choose month and year/}).click();
    await getCheckbox(page, '2026').click();
    await getCheckbox(page, 'December').click();

    await getCheckbox(page, 'December 23, 2026, 1 post').click();
    await getCheckbox(page, 'December 14, 2026, 1 post').click();
    await getButton(page, 'Show 2 posts').click();

    await expect(getCards(page)).toHaveCount(2);
  });
});

test('the sort sheet orders the posts, and Post Detail follows that order', async ({
  app,
  page,
}) => {
  await app.loadPosts([textOnly, valleyVideo, loopGif]);

  await page.getByRole('button', {name: /^Sort/}).click();
  await page.getByRole('radio', {name: 'Date posted'}).click();
  await page.getByRole('radio', {name: 'Oldest first'}).click();
  await getButton(page, 'Done').click();

  await expect
    .poll(() => listCardTexts(page))
    .toEqual(
      ['A nuthatch hides', 'A perfect loop', 'Flew the valley'].map(text =>
        expect.stringContaining(text),
      ),
    );
  await getCards(page, 'A nuthatch hides').click();
  await page.getByRole('button', {name: /^Next/}).click();
  await expect(
    page.getByText('A perfect loop').filter({visible: true}),
  ).toBeVisible();
});

test('the grid clamps extreme shapes and omits posts without media', async ({
  app,
  page,
}) => {
  await app.loadPosts([textOnly, panorama, tallPhoto]);

  await getButton(page, 'Show as grid').click();

  await expect(page.getByText('2 with media')).toBeVisible();
  await expect
    .poll(() =>
      getTiles(page).evaluateAll(tiles =>
        tiles
          .map(tile => (tile.clientWidth / tile.clientHeight).toFixed(1))
          .sort(),
      ),
    )
    .toEqual(['0.6', '2.0']);
});

test('the grid is remembered, and a tile opens the viewer', async ({
  app,
  page,
}) => {
  await app.loadPosts([valleyVideo]);
  await getButton(page, 'Show as grid').click();
  await app.relaunch();

  await getTiles(page).click();

  await expect(page.locator('video')).toBeVisible();
});
