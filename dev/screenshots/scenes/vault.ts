import {PALETTE_IDS} from '../../../types/settings';
import {
  dragBy,
  getButton,
  getCards,
  getCheckbox,
  getSearchField,
  getTiles,
  pressLong,
  scrollPostList,
} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

const LIST_QUERY_PATTERN = 'AS requested';

scene('vault states', async ({app, page, capture}) => {
  await expect(page.getByText('No saved posts yet')).toBeVisible();
  await capture('vault-empty');

  await app.loadPosts([SAMPLE_POSTS.textOnly]);
  await getButton(page, 'Show as grid').click();
  await expect(page.getByText('No media to show')).toBeVisible();
  await capture('vault-grid-no-media');
  await getButton(page, 'Show all posts').click();

  await app.injectFault({
    method: 'database.execute',
    behavior: 'hang',
    argumentPattern: LIST_QUERY_PATTERN,
  });
  await app.relaunch();
  await expect(
    page.getByRole('progressbar', {name: 'Loading posts'}),
  ).toBeVisible();
  await capture('vault-loading');
  await app.clearFaults();

  app.allowError(/Injected/i);
  await app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: LIST_QUERY_PATTERN,
  });
  await app.relaunch();
  await expect(page.getByText("Couldn't load your posts")).toBeVisible();
  await capture('vault-error');
});

scene('vault browsing', async ({app, page, capture}) => {
  await app.loadSampleVault();
  await expect(page.getByText('16 posts')).toBeVisible();
  await capture('vault-list');
  await scrollPostList(page, 560);
  await capture('vault-list-post-states');

  await getSearchField(page).fill('light');
  await expect(page.getByText('3 results')).toBeVisible();
  await capture('vault-search');
  await getSearchField(page).fill('zeppelin');
  await expect(page.getByText('No matching posts')).toBeVisible();
  await capture('vault-no-results');
  await getButton(page, 'Clear the search').click();

  await app.setNetworkType('none');
  await capture('vault-offline');
  await app.setNetworkType('wifi');

  await dragBy(getCards(page, 'Four mornings'), {x: -170, y: 0});
  await capture('vault-swipe-actions');

  await getButton(page, 'Show as grid').click();
  await expect(getTiles(page).first()).toBeVisible();
  await capture('vault-grid');
  await pressLong(getTiles(page).first());
  await capture('vault-grid-selection');
});

scene('vault selection and filters', async ({app, page, capture}) => {
  await app.loadSampleVault();
  await pressLong(getCards(page, 'Flew the valley'));
  await getCards(page, 'Four mornings').click();
  await capture('vault-selection');
  await getButton(page, 'More').click();
  await capture('vault-selection-more');
  await page
    .getByRole('button', {name: 'Close'})
    .click({position: {x: 10, y: 10}});
  await getButton(page, 'Cancel selection').click();

  await page.getByRole('button', {name: /^Sort/}).click();
  await page.getByRole('radio', {name: 'Rating'}).click();
  await capture('vault-sort');
  await getButton(page, 'Done').click();

  await getButton(page, 'Filter').click();
  await getCheckbox(page, 'Video').click();
  await page.getByRole('radio', {name: '4 stars'}).click();
  await expect(getButton(page, 'Show 2 posts')).toBeVisible();
  await capture('vault-filter');

  await getButton(page, 'All 6 tags…').click();
  await page
    .getByRole('dialog', {name: 'Filter by tags'})
    .getByRole('checkbox', {name: 'travel'})
    .click();
  await capture('vault-filter-tags');
  await getButton(page, 'Done').click();

  await getButton(page, 'Reset').click();
  await page.getByRole('radio', {name: 'Date posted'}).click();
  await page.getByRole('button', {name: /choose month and year/}).click();
  await getCheckbox(page, '2027').click();
  await getCheckbox(page, 'December').scrollIntoViewIfNeeded();
  await capture('vault-filter-months');
  await getCheckbox(page, 'January').click();
  await page.getByRole('checkbox', {name: 'January 5, 2027'}).click();
  await page.getByRole('checkbox', {name: 'January 9, 2027'}).click();
  await page
    .getByRole('button', {name: /^Remove Posted/})
    .scrollIntoViewIfNeeded();
  await capture('vault-filter-calendar');

  await page.getByRole('radio', {name: '4 stars'}).click();
  await getButton(page, 'Show 4 posts').click();
  await capture('vault-filtered');
});

scene('vault extreme content', async ({app, page, capture}) => {
  const {longName, longestPost, panorama, tallPhoto, arabic, japanese} =
    SAMPLE_POSTS;
  await app.loadPosts([
    tallPhoto,
    panorama,
    japanese,
    longestPost,
    arabic,
    longName,
  ]);
  await expect(page.getByText('6 posts')).toBeVisible();
  await capture('vault-extreme-text');
  await getButton(page, 'Show as grid').click();
  await expect(getTiles(page).first()).toBeVisible();
  await capture('vault-extreme-shapes');
});

scene('vault unreadable post', async ({app, page, capture}) => {
  const {textOnly, onePhoto} = SAMPLE_POSTS;
  app.allowError(/TypeError|is not a function/);
  await app.loadPosts([textOnly, onePhoto]);
  await app.executeSql(
    `UPDATE posts SET text = '', article = '{"title": {}}' WHERE id = ?`,
    [onePhoto.statusId],
  );
  await app.relaunch();
  await expect(page.getByText("Couldn't show this post")).toBeVisible();
  await capture('vault-unreadable-post');
});

scene('vault palettes', async ({app, page, capture}) => {
  await app.loadSampleVault();
  for (const paletteId of PALETTE_IDS) {
    await app.openTab('Settings');
    await page.getByRole('radio', {name: paletteId}).click();
    await app.openTab('Vault');
    await capture(`vault-palette-${paletteId}`);
  }
});
