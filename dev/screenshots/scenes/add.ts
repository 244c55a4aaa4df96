import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

scene('add', async ({app, page, capture}) => {
  const field = page.getByRole('textbox', {name: 'Post link'});
  await app.openTab('Add');
  await capture('add');

  await app.openTab('Settings');
  await app.setClipboard(SAMPLE_POSTS.loopGif.url);
  await app.saveLink('https://example.com/a');
  await expect(page.getByText('Not a post link')).toBeVisible();
  await capture('add with a copied link and an error');

  await page.getByRole('button', {name: 'Dismiss'}).click();
  await field.fill(
    `${SAMPLE_POSTS.onePhoto.url} ${SAMPLE_POSTS.twoPhotos.url}`,
  );
  await capture('add with several links');

  await app.openLink(`nuthatch://post/${SAMPLE_POSTS.onePhoto.statusId}`);
  await expect(
    page.getByText("This post isn't in your vault yet"),
  ).toBeVisible();
  await capture('add from an app link');

  await field.clear();
  await app.setNetworkType('none');
  await capture('add offline');
});
