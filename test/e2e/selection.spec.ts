import {expect, test} from '../../dev/automation/fixtures';
import {
  dragBy,
  getButton,
  getCards,
  getTiles,
  pressLong,
  scrollPostList,
} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {valleyVideo, loopGif, onePhoto, textOnly} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

const selectAllPosts = async page => {
  await pressLong(getCards(page).first());
  await getButton(page, 'Select all').click();
};

test.describe('a selection', () => {
  test('of all posts is tagged, rated and collected, loaded or not', async ({
    app,
    page,
  }) => {
    await app.loadSyntheticPosts(200);
    await selectAllPosts(page);

    await getButton(page, 'Tag').click();
    await page.getByRole('textbox', {name: 'Tag name'}).fill('bulk');
    await getButton(page, 'Done').click();
    await getButton(page, 'Rate').click();
    await page.getByRole('radio', {name: '3 stars'}).click();
    await getButton(page, 'Collect').click();
    await getButton(page, 'New collection').click();
    await page
      .getByRole('textbox', {name: 'Collection name'})
      .fill('Everything');
    await getButton(page, 'Create and add').click();

    await expect(
      page.getByRole('checkbox', {name: 'Everything 200 posts'}),
    ).toBeChecked();
    expect(
      await app.executeSql(
        `SELECT count(*) AS postCount FROM posts JOIN post_tags ON postId = posts.id
         JOIN tags ON tags.id = tagId WHERE name = 'bulk' AND rating = 3`,
      ),
    ).toEqual([{postCount: 200}]);
  });

  test('in the grid is deleted, and Undo restores it', async ({app, page}) => {
    await app.loadPosts([valleyVideo, loopGif, onePhoto]);
    await getButton(page, 'Show as grid').click();
    await pressLong(getTiles(page).nth(0));
    await getTiles(page).nth(1).click();

    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();
    await expect(getTiles(page)).toHaveCount(1);
    await getButton(page, 'Undo').click();

    await expect(getTiles(page)).toHaveCount(3);
  });

  test('is archived', async ({app, page}) => {
    await app.loadPosts([loopGif, onePhoto], {shouldArchive: false});
    await selectAllPosts(page);

    await getButton(page, 'More').click();
    await page.getByRole('button', {name: /^Archive media/}).click();

    await expect(getCards(page, 'Archived')).toHaveCount(2);
  });

  test('loses its media and keeps its posts', async ({app, page}) => {
    await app.loadPosts([loopGif, onePhoto]);
    await selectAllPosts(page);

    await getButton(page, 'More').click();
    await page.getByRole('button', {name: /^Remove media/}).click();
    await getButton(page, 'Remove media').click();

    await expect(getCards(page, 'Saved')).toHaveCount(2);
    await expect.poll(() => app.listFiles('/app/data/media')).toEqual([]);
  });

  test('is exported to Photos', async ({app, page}) => {
    await app.loadPosts([valleyVideo, onePhoto]);
    await selectAllPosts(page);

    await getButton(page, 'More').click();
    await page.getByRole('button', {name: /^Export/}).click();
    await page.getByRole('button', {name: /^Save to Photos/}).click();

    await expect.poll(() => app.listFiles('/external/Photos')).toHaveLength(2);
  });

  test('is retried', async ({app, page}) => {
    await app.loadPosts([textOnly]);
    await app.executeSql(
      `UPDATE posts SET contentLevel = 0, text = '', fetchOutcome = 'unsupported', state = 'degraded'`,
    );
    await app.relaunch();
    await pressLong(getCards(page, 'Degraded'));

    await getButton(page, 'More').click();
    await page.getByRole('button', {name: /^Retry/}).click();

    await expect(getCards(page, 'A nuthatch hides')).toBeVisible();
  });
});

test.describe('swipe actions', () => {
  test.beforeEach(async ({app, page}) => {
    await app.loadSyntheticPosts(30);
    await dragBy(getCards(page).first(), {x: -170, y: 0});
  });

  test('act on the swiped post', async ({page}) => {
    await getButton(page, 'Rate').click();
    await page.getByRole('radio', {name: '1 star'}).click();

    await expect(
      getCards(page).first().getByLabel('Rated 1 of 5'),
    ).toBeVisible();
  });

  test('do not stay open in a recycled cell', async ({page}) => {
    await expect(getButton(page, 'Rate')).toBeVisible();

    await scrollPostList(page, 2000);

    await expect(getButton(page, 'Rate')).toHaveCount(0);
    await expect
      .poll(() =>
        getCards(page).evaluateAll(cards => [
          ...new Set(cards.map(card => card.getBoundingClientRect().left)),
        ]),
      )
      .toEqual([16]);
  });
});
