import type {Page} from '@playwright/test';
import {expect, test} from '../../dev/automation/fixtures';
import {waitForStableLayout} from '../../dev/automation/waitForStableLayout';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {onePhoto, textOnly, twoPhotos} = SAMPLE_POSTS;
const STEP_COUNT = 8;

type Point = [x: number, y: number];

/** Moves one finger along each of `paths` at the same time. */
const dragFingers = async (page: Page, ...paths: [Point, Point][]) => {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([[startX, startY], [endX, endY]], id) => ({
        id,
        x: startX + ((endX - startX) * step) / STEP_COUNT,
        y: startY + ((endY - startY) * step) / STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await waitForStableLayout(page);
};

const swipeLeft = (page: Page) =>
  dragFingers(page, [
    [340, 400],
    [40, 400],
  ]);

const getContentBox = (page: Page) =>
  page
    .getByRole('img', {name: /^Image/})
    .getByTestId('viewer-content')
    .boundingBox();

test.use({isAppLaunched: false});

test.beforeEach(async ({app, page}) => {
  await app.loadPosts([onePhoto, textOnly, twoPhotos]);
  await page.getByRole('button', {name: 'Show as grid'}).click();
  await page.getByTestId('media-tile').first().click();
  await expect(page.getByRole('heading', {name: '1 of 2'})).toBeVisible();
  await waitForStableLayout(page);
});

test('swiping moves through the items and on to the next post, which the caption opens', async ({
  page,
}) => {
  await swipeLeft(page);
  await expect(page.getByRole('heading', {name: '2 of 2'})).toBeVisible();
  await swipeLeft(page);
  await page.getByRole('button', {name: 'Open post by Inès Moreau'}).click();

  await expect(page.getByTestId(`post-${onePhoto.statusId}`)).toBeVisible();
});

test('swiping down closes the viewer', async ({page}) => {
  await dragFingers(page, [
    [200, 300],
    [200, 600],
  ]);

  await expect(page.getByTestId('media-viewer')).toHaveCount(0);
});

test('pinching zooms in', async ({page}) => {
  await dragFingers(
    page,
    [
      [170, 400],
      [40, 400],
    ],
    [
      [220, 400],
      [350, 400],
    ],
  );

  expect((await getContentBox(page)).width).toBeGreaterThan(600);
});

test('after a double tap, drags pan to the edge and turn no page', async ({
  page,
}) => {
  await page.mouse.dblclick(195, 422);
  await expect(page.getByRole('button', {name: 'Zoom out'})).toBeVisible();
  await waitForStableLayout(page);

  await swipeLeft(page);
  await swipeLeft(page);

  await expect
    .poll(async () => (await getContentBox(page)).x)
    .toBeCloseTo(-585, 0);
  await expect(page.getByRole('heading', {name: '1 of 2'})).toBeVisible();
});
