import {GifReader} from 'omggif';
import {expect, test} from '../../dev/automation/fixtures';
import {getButton, getCards} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {specExample, loopGif} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

const exportPost = async (page, destination) => {
  await getCards(page).click();
  await getButton(page, 'Export').click();
  await page.getByRole('button', {name: destination}).click();
};

const decodeGif = bytes => {
  const reader = new GifReader(bytes);
  const frameIndexes = [...Array(reader.numFrames()).keys()];
  const frames = frameIndexes.map(index => {
    const pixels = Buffer.alloc(reader.width * reader.height * 4);
    reader.decodeAndBlitFrameRGBA(index, pixels);
    return pixels.toString('base64');
  });
  return {
    width: reader.width,
    height: reader.height,
    loopCount: reader.loopCount(),
    durationMs: frameIndexes.reduce(
      (sum, index) => sum + 10 * reader.frameInfo(index).delay,
      0,
    ),
    distinctFrameCount: new Set(frames).size,
  };
};

test('acceptance check 8: a denied Photos permission offers the system settings', async ({
  app,
  page,
}) => {
  await app.loadPosts([specExample]);
  await app.evaluate(({standIns}) => {
    standIns.photoLibrary.isPermissionGranted = false;
  });

  await exportPost(page, 'Save to Photos');

  await expect(page.getByText('Allow Photos access in Settings')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  expect(
    await app.evaluate(({standIns}) => standIns.links.settingsOpenCount),
  ).toBe(1);
});

test('a video is saved to Photos', async ({app, page}) => {
  await app.loadPosts([specExample]);

  await exportPost(page, 'Save to Photos');

  await expect(page.getByText('Saved 1 item to Photos')).toBeVisible();
  expect(await app.listFiles('/external/Photos')).toEqual([
    'demo_1700000000000000000_1.mp4',
  ]);
});

test('a GIF is saved to Files as an animated GIF of its size and duration', async ({
  app,
  page,
}) => {
  await app.loadPosts([loopGif]);

  await exportPost(page, 'Save to Files');

  await expect(page.getByText('Saved 1 item to Files')).toBeVisible({
    timeout: 45_000,
  });
  const gif = decodeGif(
    await app.readFile(`/external/Files/looplab_${loopGif.statusId}_1.gif`),
  );
  expect(gif).toEqual({
    width: 480,
    height: 480,
    loopCount: 0,
    durationMs: 2000,
    distinctFrameCount: 40,
  });
});

test('cancelling a GIF conversion exports nothing', async ({app, page}) => {
  await app.loadPosts([loopGif]);
  await app.injectFault({method: 'fileSystem.readBase64', behavior: 'hang'});
  await exportPost(page, 'Save to Files');

  await getButton(page, 'Cancel').click();
  await app.clearFaults();

  await expect(page.getByRole('button', {name: 'Save to Files'})).toBeVisible();
  expect(await app.listFiles('/external/Files')).toEqual([]);
});
