import {expect, test} from '../../dev/automation/fixtures';
import {
  dragBy,
  getButton,
  getCards,
  getSearchField,
  pressLong,
} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {onePhoto, textOnly} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

/** Two posts in "Trip ideas", two empty collections, and one tag on each post. */
const loadOrganizedPosts = async app => {
  await app.loadPosts([textOnly, onePhoto]);
  await app.executeSql(
    `INSERT INTO collections (id, name, nameKey, sortIndex)
     SELECT key, value, lower(value), key FROM json_each('["Favorites", "Trip ideas", "Read later"]')`,
  );
  await app.executeSql(
    `INSERT INTO collection_posts (postId, collectionId, addedAt) SELECT id, '1', savedAt FROM posts`,
  );
  await app.executeSql(
    `INSERT INTO tags (id, name, nameKey) VALUES ('1', 'design', 'design'), ('2', 'travel', 'travel')`,
  );
  await app.executeSql(
    `INSERT INTO post_tags (postId, tagId) SELECT id, rowId FROM posts`,
  );
};

test.describe('collections', () => {
  const getCollectionCards = page => page.getByTestId('collection-card');

  test.beforeEach(async ({app, page}) => {
    await loadOrganizedPosts(app);
    await getButton(page, 'Collections').click();
  });

  test('a duplicate name is refused and stays in the field', async ({page}) => {
    const nameField = page.getByRole('textbox', {name: 'Name'});
    await getButton(page, 'New collection').click();
    await nameField.fill('FAVORITES');
    await getButton(page, 'Create').click();
    await expect(page.getByRole('alert')).toContainText('already exists');

    await expect(nameField).toHaveValue('FAVORITES');
  });

  test('a new collection goes last', async ({page}) => {
    await getButton(page, 'New collection').click();
    await page.getByRole('textbox', {name: 'Name'}).fill('Recipes');
    await getButton(page, 'Create').click();

    await expect(getCollectionCards(page).last()).toContainText('Recipes');
  });

  test('a dragged order survives a relaunch', async ({app, page}) => {
    await dragBy(page.getByTestId('drag-handle').first(), {x: 0, y: 200});
    await expect
      .poll(() =>
        app.executeSql(
          'SELECT name FROM collections ORDER BY sortIndex LIMIT 1',
        ),
      )
      .toEqual([{name: 'Trip ideas'}]);

    await app.relaunch();
    await getButton(page, 'Collections').click();

    await expect(getCollectionCards(page)).toContainText([
      'Trip ideas',
      'Read later',
      'Favorites',
    ]);
  });

  test('a collection is renamed from its own screen', async ({page}) => {
    await getButton(page, 'Trip ideas, 2 posts').click();

    await getButton(page, 'Collection options').click();
    await getButton(page, 'Rename').click();
    await page.getByRole('textbox', {name: 'Name'}).fill('Summer');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('heading', {name: 'Summer'})).toBeVisible();
  });

  test('a post is removed from the collection', async ({page}) => {
    await getButton(page, 'Trip ideas, 2 posts').click();
    await pressLong(getCards(page, 'A nuthatch hides'));

    await getButton(page, 'More').click();
    await page
      .getByRole('button', {name: /^Remove from this collection/})
      .click();

    await expect(getCards(page)).toHaveCount(1);
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Trip ideas, 1 post')).toBeVisible();
  });

  test('deleting a collection keeps its posts', async ({page}) => {
    await getButton(page, 'Options for Trip ideas').click();
    await getButton(page, 'Delete collection').click();
    await getButton(
      page.getByRole('dialog', {name: 'Delete “Trip ideas”?'}),
      'Delete collection',
    ).click();

    await expect(getCollectionCards(page)).toHaveCount(2);
    await getButton(page, 'Back').click();
    await expect(getCards(page)).toHaveCount(2);
  });
});

test.describe('tags', () => {
  test.beforeEach(async ({app, page}) => {
    await loadOrganizedPosts(app);
    await app.openTab('Settings');
    await page.getByRole('button', {name: /^Tags/}).click();
  });

  test('a renamed tag is found, and a tap on it filters the Vault', async ({
    page,
  }) => {
    await getButton(page, 'Options for travel').click();
    await getButton(page, 'Rename').click();
    await page.getByRole('textbox', {name: 'Name'}).fill('Été');
    await getButton(page, 'Save').click();

    await getSearchField(page).fill('ete');
    await expect(
      page.getByTestId('tag-row').filter({visible: true}),
    ).toHaveCount(1);
    await getButton(page, 'Été 1 post').click();

    await expect(getButton(page, 'Remove Été')).toBeVisible();
    await expect(getCards(page)).toHaveText([/Été/]);
  });

  test('a merged tag gives its posts to the other', async ({page}) => {
    await getButton(page, 'Options for design').click();
    await getButton(page, 'Merge into another tag').click();
    await getButton(page, 'travel 1 post').click();
    await getButton(page, 'Merge tags').click();

    await expect(getButton(page, 'travel 2 posts')).toBeVisible();
    await expect(getButton(page, 'Options for design')).toHaveCount(0);
  });

  test('a deleted tag leaves the list', async ({page}) => {
    await getButton(page, 'Options for design').click();
    await getButton(page, 'Delete tag').click();
    await getButton(
      page.getByRole('dialog', {name: 'Delete “design”?'}),
      'Delete tag',
    ).click();

    await expect(getButton(page, 'Options for design')).toHaveCount(0);
  });
});
