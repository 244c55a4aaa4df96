import type {Page} from '@playwright/test';
import {expect, test} from '../../dev/automation/fixtures';
import {openPost} from '../../dev/automation/openPost';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {slowVideo, valleyVideo, mixedMedia} = SAMPLE_POSTS;

const getPositionSec = (page: Page) =>
  page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);

test('acceptance check 2: a saved link moves through Archiving to Archived, and its video plays', async ({
  app,
  page,
}) => {
  const post = page.getByTestId(`post-${slowVideo.statusId}`);

  await app.saveLink(slowVideo.url);

  await expect(post.getByText(/^Archiving \d+%$/)).toBeVisible();
  await expect(post.getByText('Archived', {exact: true})).toBeVisible();
  await page.getByRole('button', {name: 'Play video'}).click();
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0.3);
});

test('saving contacts the hosts of X only', async ({app}) => {
  await app.saveLink(mixedMedia.url);
  await app.waitForPostState(mixedMedia.statusId, 'archived');

  expect(app.takeContactedHosts()).toEqual([
    'pbs.twimg.com',
    'video.twimg.com',
    'x.com',
  ]);
});

test.describe('with saved posts', () => {
  test.use({isAppLaunched: false});

  test('acceptance check 3: an archived post shows its text and plays with the network off, after a relaunch', async ({
    app,
    page,
  }) => {
    await app.loadPosts([valleyVideo]);
    await app.setNetworkType('none');
    await app.relaunch();

    await page.getByTestId('post-card').click();
    await page.getByRole('button', {name: 'Play video'}).click();

    await expect(
      page.getByTestId(`post-${valleyVideo.statusId}`),
    ).toContainText('Flew the valley at first light.');
    await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0.5);
  });

  test('browsing archived posts contacts no host', async ({app, page}) => {
    await app.loadPosts([mixedMedia]);
    app.takeContactedHosts();

    await page.getByTestId('post-card').click();
    await page.getByRole('button', {name: /^Image/}).click();
    await page.getByRole('button', {name: 'Next item'}).click();
    await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);

    expect(app.takeContactedHosts()).toEqual([]);
  });

  test('a video without a file streams from X', async ({app, page}) => {
    await app.loadPosts([valleyVideo], {shouldArchive: false});
    await openPost(app, valleyVideo);
    app.takeContactedHosts();

    await page.getByRole('button', {name: 'Play video'}).click();

    await expect.poll(() => getPositionSec(page)).toBeGreaterThan(0);
    expect(app.takeContactedHosts()).toEqual(['video.twimg.com']);
  });

  test('dragging the slider seeks', async ({app, page}) => {
    await app.loadPosts([valleyVideo]);
    await openPost(app, valleyVideo);
    await page.getByRole('button', {name: 'Play video'}).click();
    await page.getByRole('button', {name: 'Pause'}).click();
    const {x, y, width} = await page.getByRole('slider').boundingBox();

    await page.mouse.move(x + 5, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width * (2 / 3), y + 20, {steps: 5});
    await page.mouse.up();

    await expect.poll(() => getPositionSec(page)).toBeCloseTo(4, 0);
  });

  test('a GIF waits for a tap under Reduce Motion', async ({app, page}) => {
    await page.emulateMedia({reducedMotion: 'reduce'});
    await app.close();
    await app.loadPosts([SAMPLE_POSTS.loopGif]);

    await openPost(app, SAMPLE_POSTS.loopGif);

    await expect(page.getByRole('button', {name: 'Play GIF'})).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
  });
});
