import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

scene('post cards', async ({app, page, capture}) => {
  const {
    deleted,
    needsSignIn,
    oneFailingFile,
    unsupportedMedia,
    longName,
    arabic,
    longestPost,
    article,
    onePhoto,
  } = SAMPLE_POSTS;
  await app.loadPosts([unsupportedMedia, needsSignIn, deleted, oneFailingFile]);
  await expect(page.getByTestId('post-card')).toHaveCount(4);
  await capture('post cards with problems');

  await app.loadPosts([article, longestPost, arabic, longName]);
  await expect(page.getByTestId('post-card').first()).toBeVisible();
  await capture('post cards with long text');

  await app.loadSettings({wifiOnly: true});
  await app.setNetworkType('cellular');
  await app.saveLink(onePhoto.url);
  await page.getByRole('button', {name: 'Back'}).click();
  await app.setNetworkType('none');
  await app.saveLink(SAMPLE_POSTS.textOnly.url);
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await capture('post cards waiting');
});
