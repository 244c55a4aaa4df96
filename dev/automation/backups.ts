import {expect, type Locator, type Page} from '@playwright/test';
import type {AppDriver} from './appDriver';
import {getButton} from './postLists';

export const SNAPSHOTS_DIRECTORY = '/app/data/snapshots';
export const CLOUD_SNAPSHOTS_DIRECTORY = '/external/Cloud/Nuthatch Snapshots';

export const getManualSnapshots = (page: Page): Locator =>
  page.getByRole('button', {name: /· Manual/});

export const getSyncSwitch = (page: Page): Locator =>
  page.getByRole('switch', {name: /^Sync to cloud/});

/** Creates the first manual snapshot. The Backups screen must be open. */
export const createSnapshot = async (page: Page): Promise<void> => {
  await getButton(page, 'Create snapshot').click();
  await expect(getManualSnapshots(page)).toHaveCount(1);
};

export const turnOnSync = async (page: Page): Promise<void> => {
  await getSyncSwitch(page).click();
  await expect(getSyncSwitch(page)).toContainText('up to date');
};

/** Goes from the Backups screen to the end of the confirmation. */
export const startRestore = async (
  page: Page,
  mode: 'Merge' | 'Overwrite',
): Promise<void> => {
  await getManualSnapshots(page).click();
  await page.getByRole('radio', {name: new RegExp(`^${mode}`)}).click();
  await getButton(page, 'Continue').click();
  await getButton(page, mode).click();
};

/** The path of the first part of the only snapshot in `directory`. */
export const getPartPath = async (
  app: AppDriver,
  directory: string,
): Promise<string> => {
  const [snapshotId] = await app.listFiles(directory);
  return `${directory}/${snapshotId}/part-00001.json`;
};

/** Removes a post's rows as damage does: with no tombstone, and leaving its files. */
export const removePostRows = async (
  app: AppDriver,
  {statusId}: {statusId: string},
): Promise<void> => {
  await app.executeSql('DELETE FROM media_items WHERE postId = ?', [statusId]);
  await app.executeSql('DELETE FROM posts WHERE id = ?', [statusId]);
};

export const removeMediaFile = async (
  app: AppDriver,
  {statusId}: {statusId: string},
): Promise<void> => {
  const names = await app.listFiles('/app/data/media');
  const name = names.find(candidate => candidate.startsWith(statusId));
  await app.removeFile(`/app/data/media/${name}`);
};

/** Closes the app and removes its database, leaving every other file. */
export const removeDatabase = async (app: AppDriver): Promise<void> => {
  await app.close();
  await app.evaluate(({standIns}) => standIns.databaseDriver.removeAll());
};
