import {pathToFileURL} from 'node:url';
import {getButton} from '../../automation/postLists';
import {
  copyDirectoryToDisk,
  EXPORT_PATH,
  EXPORT_TIMEOUT_MS,
  exportWholeVault,
  pickExportToImport,
} from '../../automation/vaultExport';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

scene('vault export', async ({app, page, capture}) => {
  await app.openSettingsRow('Export vault');
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await capture('vault-export-empty');
  await app.loadSampleVault();
  await app.openSettingsRow('Export vault');
  await expect(page.getByText('Pages for any browser')).toBeVisible();
  await capture('vault-export');
  await page.getByRole('button', {name: 'Whole vault'}).click();
  await capture('vault-export-scope');
  await page.getByRole('radio', {name: 'Whole vault'}).click();

  app.allowError(/Injected fault/);
  const fault = {
    method: 'fileSystem.writeText',
    argumentPattern: 'doctype',
  } as const;
  await app.injectFault({...fault, behavior: 'fail'});
  await getButton(page, 'Choose a folder').click();
  await page.getByText('Not exported').waitFor({timeout: EXPORT_TIMEOUT_MS});
  await capture('vault-export-failed');
  await app.clearFaults();
  await app.injectFault({...fault, behavior: 'hang'});
  await getButton(page, 'Choose a folder').click();
  await page
    .getByText('Writing the pages')
    .waitFor({timeout: EXPORT_TIMEOUT_MS});
  await capture('vault-export-progress');
  await getButton(page, 'Back').click();
  await capture('vault-export-leaving');
  await getButton(page, 'Keep exporting').click();
  await app.clearFaults();
  await page.getByText('Export finished').waitFor();
  await capture('vault-export-finished');
});

scene('export import', async ({app, page, capture}) => {
  await pickExportToImport(app);
  await getButton(page, 'Choose another folder').waitFor();
  await capture('export-import-unrelated');
  await app.loadPosts([SAMPLE_POSTS.valleyVideo, SAMPLE_POSTS.fourPhotos]);
  await exportWholeVault(app);
  await app.wipe();
  await pickExportToImport(app);
  const importButton = getButton(page.getByRole('dialog'), 'Import');
  await importButton.waitFor();
  await capture('export-import-confirm');
  await app.setFreeBytes(1_000_000);
  await importButton.click();
  await page.getByText('Not imported').waitFor();
  await capture('export-import-failed');
  await app.setFreeBytes(10_000_000_000);
  await app.injectFault({method: 'fileSystem.hashFile', behavior: 'hang'});
  await importButton.click();
  await capture('export-import-progress');
  const [shard] = await app.listFiles(`${EXPORT_PATH}/media`);
  await app.removeFile(`${EXPORT_PATH}/media/${shard}`);
  await app.clearFaults();
  await getButton(page, 'Go to Vault').waitFor();
  await capture('export-import-finished');
});

scene('exported pages', async ({app, browser}, testInfo) => {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
  await app.loadSampleVault();
  await exportWholeVault(app);
  const directory = testInfo.outputPath('export');
  await copyDirectoryToDisk(app, EXPORT_PATH, directory);
  for (const width of [390, 1280]) {
    for (const colorScheme of ['light', 'dark'] as const) {
      const page = await browser.newPage({
        viewport: {width, height: 844},
        colorScheme,
      });
      const capturePage = (name: string) =>
        page.screenshot({
          path: `${outputDirectory}/${name}-${width}-${colorScheme}.png`,
        });
      await page.goto(pathToFileURL(`${directory}/index.html`).href);
      await capturePage('exported-posts');
      await page.getByRole('link', {name: 'Collections'}).click();
      await page.waitForLoadState();
      await capturePage('exported-collections');
      await page.close();
    }
  }
});
