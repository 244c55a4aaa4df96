import {pathToFileURL} from 'node:url';
import {expect, test} from '../../dev/automation/fixtures';
import {getButton, getCards} from '../../dev/automation/postLists';
import {
  copyDirectoryToDisk,
  EXPORT_PATH,
  exportWholeVault,
  pickExportToImport,
} from '../../dev/automation/vaultExport';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {valleyVideo, onePhoto} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

test('a video plays offline after export, wipe and import', async ({
  app,
  page,
}) => {
  await app.loadPosts([valleyVideo]);
  await exportWholeVault(app);
  await app.wipe();
  await app.setNetworkType('none');

  await pickExportToImport(app);
  await getButton(page.getByRole('dialog'), 'Import').click();
  await getButton(page, 'Go to Vault').click();
  await getCards(page, valleyVideo.post.authorName).click();
  await getButton(page, 'Play video').click();

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0.3);
});

test('the pages open from disk, show and play their media, and request nothing else', async ({
  app,
  browser,
}, testInfo) => {
  await app.loadPosts([onePhoto, valleyVideo]);
  await exportWholeVault(app);
  const directory = testInfo.outputPath('export');
  await copyDirectoryToDisk(app, EXPORT_PATH, directory);
  const page = await browser.newPage();
  const protocols = new Set();
  const errors = [];
  page.on('request', request => protocols.add(new URL(request.url()).protocol));
  page.on('console', message => errors.push(message.text()));

  await page.goto(pathToFileURL(`${directory}/index.html`).href);
  await page.locator('video').evaluate(video => video.play());

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0.3);
  await expect(page.locator('figure img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  expect([...protocols]).toEqual(['file:']);
  expect(errors).toEqual([]);
  await page.close();
});

test('a cancelled export is not offered for import', async ({app, page}) => {
  await app.loadPosts([onePhoto]);
  await app.injectFault({
    method: 'fileSystem.writeText',
    behavior: 'hang',
    argumentPattern: 'part-00001',
  });
  await app.openSettingsRow('Export vault');
  await getButton(page, 'Choose a folder').click();

  await getButton(page, 'Cancel').click();
  await app.clearFaults();
  await getButton(page, 'Choose a folder').waitFor();
  await getButton(page, 'Back').click();
  await pickExportToImport(app);

  await expect(page.getByRole('dialog')).toContainText(
    "This export wasn't finished.",
  );
});
