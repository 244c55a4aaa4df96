import {openMissingMedia} from '../../automation/openMissingMedia';
import {getButton, getCards, getSearchField} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

scene('collections', async ({app, page, capture}) => {
  await getButton(page, 'Collections').click();
  await expect(page.getByText('No collections yet')).toBeVisible();
  await capture('collections-empty');

  await app.loadSampleVault();
  await getButton(page, 'Collections').click();
  await getButton(page, 'New collection').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('favorites');
  await getButton(page, 'Create').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('collections-duplicate-name');
  await page
    .getByRole('textbox', {name: 'Name'})
    .fill('Long walks to take when the days are longer again');
  await getButton(page, 'Create').click();
  await expect(page.getByTestId('collection-card')).toHaveCount(4);
  await capture('collections');

  await getButton(page, 'Options for Trip ideas').click();
  await capture('collections-menu');
  await getButton(page, 'Delete collection').click();
  await capture('collections-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Trip ideas, 3 posts').click();
  await expect(getCards(page)).toHaveCount(3);
  await capture('collection-posts');
  await getButton(page, 'Back').click();
  await page.getByRole('button', {name: /^Long walks/}).click();
  await expect(page.getByText('This collection is empty')).toBeVisible();
  await capture('collection-posts-empty');
});

scene('tags', async ({app, page, capture}) => {
  const openTags = async () => {
    await app.openTab('Settings');
    await page.getByRole('button', {name: /^Tags/}).click();
  };
  await openTags();
  await expect(page.getByText('No tags yet')).toBeVisible();
  await capture('tags-empty');

  await app.loadSampleVault();
  await openTags();
  await expect(page.getByText('6 tags')).toBeVisible();
  await capture('tags');
  await getSearchField(page).fill('zeppelin');
  await capture('tags-no-results');
  await getButton(page, 'Clear the search').click();

  await getButton(page, 'Options for drone').click();
  await capture('tags-menu');
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('drones');
  await capture('tags-rename');
  await page
    .getByLabel('Close', {exact: true})
    .last()
    .click({position: {x: 9, y: 99}});
  await capture('tags-rename-discard');
  await page.getByRole('button', {name: /^Discard/}).click();

  await getButton(page, 'Options for drone').click();
  await getButton(page, 'Merge into another tag').click();
  await capture('tags-merge');
  await page.getByRole('button', {name: /^travel/}).click();
  await capture('tags-merge-confirmation');
});

scene('missing media list', async ({app, page, capture}) => {
  await app.loadPosts([SAMPLE_POSTS.fourPhotos, SAMPLE_POSTS.auroraVideo]);
  await openMissingMedia(app);
  await expect(getCards(page)).toHaveCount(2);
  await capture('missing-media-list');
  await getButton(page, 'Download again').click();
  await expect(page.getByText('No missing media')).toBeVisible();
  await capture('missing-media-list-empty');
});

scene('collections and tags unavailable', async ({app, page, capture}) => {
  const fault = {
    method: 'database.execute',
    argumentPattern: 'FROM (collections|tags)',
  } as const;
  app.allowError(/Injected fault/);
  await app.injectFault({...fault, behavior: 'hang'});
  await getButton(page, 'Collections').click();
  await capture('collections-loading');
  await app.clearFaults();
  await getButton(page, 'Back').click();

  await app.injectFault({...fault, behavior: 'fail'});
  await getButton(page, 'Collections').click();
  await expect(page.getByText("Couldn't load your collections")).toBeVisible();
  await capture('collections-error');
  await getButton(page, 'Back').click();

  await app.openTab('Settings');
  await page.getByRole('button', {name: /^Tags/}).click();
  await expect(page.getByText("Couldn't load your tags")).toBeVisible();
  await capture('tags-error');
});
