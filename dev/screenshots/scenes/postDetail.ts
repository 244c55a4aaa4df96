import {openPost} from '../../automation/openPost';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

scene.use({isAppLaunched: false});

const CONTENT_KEYS = [
  'auroraVideo',
  'loopGif',
  'threePhotos',
  'fourPhotos',
  'mixedMedia',
  'quotePost',
  'article',
  'arabic',
  'longName',
  'longestPost',
  'panorama',
  'tallPhoto',
] as const;

const PROBLEM_KEYS = [
  'deleted',
  'needsSignIn',
  'malformed',
  'truncated',
  'unsupportedMedia',
  'oneFailingFile',
  'allFilesFailing',
] as const;

for (const [name, keys] of [
  ['post content', CONTENT_KEYS],
  ['post problems', PROBLEM_KEYS],
] as const) {
  scene(name, async ({app, capture}) => {
    await app.loadPosts(keys.map(key => SAMPLE_POSTS[key]));
    for (const key of keys) {
      await openPost(app, SAMPLE_POSTS[key]);
      await capture(`post-${SAMPLE_POSTS[key].label}`);
    }
  });
}

scene('post downloads', async ({app, page, capture}) => {
  const {valleyVideo, twoPhotos, onePhoto, loopGif} = SAMPLE_POSTS;
  const archiveButton = page.getByRole('button', {name: 'Archive media'});
  await app.loadPosts([valleyVideo, twoPhotos, onePhoto, loopGif], {
    shouldArchive: false,
  });
  await openPost(app, valleyVideo);
  await capture('post-not-archived');

  await app.setNetworkType('none');
  await capture('post-not-archived-offline');
  await openPost(app, twoPhotos);
  await archiveButton.click();
  await expect(page.getByText('back online').last()).toBeVisible();
  await capture('post-waiting-for-network');

  await app.injectFault({method: 'fileSystem.download', behavior: 'hang'});
  await app.setNetworkType('wifi');
  await expect(page.getByText('0 of 2 files downloaded')).toBeVisible();
  await capture('post-archiving');
  await app.clearFaults();
  await app.waitForPostState(twoPhotos.statusId, 'archived');

  // The daily snapshot can fall due while the phone is full.
  app.allowError(/Not enough space to make a snapshot/);
  await app.setFreeBytes(10);
  await openPost(app, loopGif);
  await archiveButton.click();
  await expect(page.getByRole('button', {name: 'See storage'})).toBeVisible();
  await capture('post-phone-full');

  await app.loadSettings({wifiOnly: true});
  await app.setNetworkType('cellular');
  await openPost(app, onePhoto);
  await archiveButton.click();
  await expect(page.getByText('on Wi-Fi').last()).toBeVisible();
  await capture('post-waiting-for-wifi');
});

scene('post without files', async ({app, page, capture}) => {
  const {valleyVideo, onePhoto, textOnly, timeout} = SAMPLE_POSTS;
  app.allowError(/404/);
  await app.loadPosts([valleyVideo, onePhoto]);
  await app.removeFile('/app/data/media');
  await openPost(app, valleyVideo);
  await page.getByRole('button', {name: 'Play video'}).click();
  await expect(page.getByText("Couldn't open this file")).toBeVisible();
  await capture('post-file-unreadable');

  await app.executeSql(
    "UPDATE media_items SET status = 'missing', localPath = NULL",
  );
  await app.executeSql("UPDATE posts SET state = 'degraded'");
  await openPost(app, onePhoto);
  await capture('post-files-missing');

  await page.getByRole('button', {name: 'Back'}).click();
  await app.setNetworkType('none');
  await app.saveLink(textOnly.url);
  await expect(page.getByText('Link only')).toBeVisible();
  await capture('post-saved-offline');

  await page.getByRole('button', {name: 'Back'}).click();
  await app.setNetworkType('wifi');
  await app.saveLink(timeout.url);
  await expect(page.getByText(/^Loading x\.com/)).toBeVisible();
  await capture('post-fetching');
});

scene('post with four images offline', async ({app, capture}) => {
  await app.loadPosts([SAMPLE_POSTS.fourPhotos], {shouldArchive: false});
  await app.setNetworkType('none');
  await openPost(app, SAMPLE_POSTS.fourPhotos);
  await capture('post-four-images-offline');
});
