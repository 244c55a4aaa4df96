import {openPost} from '../../automation/openPost';
import {getButton} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

scene.use({isAppLaunched: false});

scene('post editing', async ({app, page, capture}) => {
  await app.loadSampleVault();
  await page.getByTestId('post-card').first().click();
  await expect(page.getByRole('button', {name: 'Next post'})).toBeEnabled();
  await capture('post-detail');

  await getButton(page, 'Play video').click();
  await getButton(page, 'Pause').click();
  await capture('post-player');

  await getButton(page, 'Edit tags').click();
  await expect(page.getByRole('button', {name: 'Add hiking'})).toBeVisible();
  await capture('post-tags');
  await page.getByLabel('Tag name').fill('a tag name that is much too long');
  await getButton(page, 'Add').click();
  await capture('post-tags-error');
  await page.getByLabel('Tag name').fill('');
  await getButton(page, 'Done').click();

  await getButton(page, 'Collection').click();
  await expect(page.getByRole('checkbox', {name: 'Favorites'})).toBeVisible();
  await capture('post-collections');
  await getButton(page, 'Done').click();

  await getButton(page, 'More actions').click();
  await capture('post-more-actions');
  await page
    .getByLabel('Close', {exact: true})
    .click({position: {x: 9, y: 99}});

  await getButton(page, 'Delete').click();
  await expect(page.getByText('Keep the media')).toBeVisible();
  await capture('post-delete');
  await getButton(page, 'Cancel').click();

  await page
    .getByLabel('Note', {exact: true})
    .fill('Bring a map. '.repeat(160));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('post-note-too-long');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('post-note-discard');
});

scene(
  'post that was deleted on another screen',
  async ({app, page, capture}) => {
    await app.loadSampleVault();
    await page.getByTestId('post-card').first().click();
    await getButton(page, 'Open collection Favorites').click();
    await page.getByRole('button', {name: /Flew the valley/}).click();
    await getButton(page, 'Delete').click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Delete'})
      .click();
    await expect(page.getByText('Post deleted')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByText('no longer in your vault')).toBeVisible();
    await capture('post-not-in-vault');
  },
);

scene('post with 30 tags', async ({app, page, capture}) => {
  await app.loadPosts([SAMPLE_POSTS.textOnly]);
  await openPost(app, SAMPLE_POSTS.textOnly);
  await page.getByRole('button', {name: 'Collection'}).last().click();
  await expect(page.getByText('No collections yet')).toBeVisible();
  await capture('post-collections-empty');
  await page.getByRole('button', {name: 'Done'}).click();

  await page.getByRole('button', {name: 'Add tag'}).click();
  const field = page.getByLabel('Tag name');
  for (let index = 1; index <= 30; index++) {
    await field.fill(`${'bird'.repeat(1 + (index % 3))} ${index}`);
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
  await capture('post-tags-30-sheet');
  await page.getByRole('button', {name: 'Done'}).click();
  await capture('post-tags-30');
});

scene('media viewer', async ({app, page, capture}) => {
  const {mixedMedia, auroraVideo} = SAMPLE_POSTS;
  await app.loadPosts([mixedMedia]);
  await app.loadPosts([auroraVideo], {shouldArchive: false});
  await openPost(app, mixedMedia);
  await page.getByRole('button', {name: /^Image/}).click();
  await capture('viewer-image');
  await getButton(page, 'Zoom in').click();
  await capture('viewer-zoomed');
  await getButton(page, 'Show description').click();
  await capture('viewer-description');
  await getButton(page, 'Done').click();
  await getButton(page, 'Next item').click();
  await getButton(page, 'Pause').click();
  await capture('viewer-video');
  await getButton(page, 'Next item').click();
  await capture('viewer-gif');

  await app.setNetworkType('none');
  await openPost(app, auroraVideo);
  await page
    .getByRole('button', {name: /^Video/})
    .click({position: {x: 20, y: 20}});
  await capture('viewer-offline');
});
