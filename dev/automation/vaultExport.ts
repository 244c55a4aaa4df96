import fs from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import type {AppDriver} from './appDriver';
import {getButton} from './postLists';

/** The export inside the directory that the preview's picker returns. */
export const EXPORT_PATH = '/external/Documents/Nuthatch vault';

/** The browser's file system takes long over each of an export's files. */
export const EXPORT_TIMEOUT_MS = 45_000;

export const exportWholeVault = async (app: AppDriver): Promise<void> => {
  await app.openSettingsRow('Export vault');
  await getButton(app.page, 'Choose a folder').click();
  await expect(app.page.getByText('Export finished')).toBeVisible({
    timeout: EXPORT_TIMEOUT_MS,
  });
};

export const pickExportToImport = async (app: AppDriver): Promise<void> => {
  await app.openSettingsRow('Import');
  await app.page.getByRole('button', {name: 'A Nuthatch export'}).click();
};

/** Copies a directory of the preview's phone to this machine. A name with a dot is a file. */
export const copyDirectoryToDisk = async (
  app: AppDriver,
  sourcePath: string,
  outputDirectory: string,
): Promise<void> => {
  fs.mkdirSync(outputDirectory, {recursive: true});
  for (const name of await app.listFiles(sourcePath)) {
    const outputPath = path.join(outputDirectory, name);
    if (name.includes('.')) {
      fs.writeFileSync(outputPath, await app.readFile(`${sourcePath}/${name}`));
    } else {
      await copyDirectoryToDisk(app, `${sourcePath}/${name}`, outputPath);
    }
  }
};
