import {expect, type Page} from '@playwright/test';
import {SAMPLE_LOGIN} from '../samples/sampleSession';
import {getButton} from './postLists';

/** Signs in with the test login. The Connect X screen must be on top. */
export const signInToX = async (page: Page): Promise<void> => {
  await getButton(page, 'Sign in to X').click();
  const frame = page.frameLocator('iframe');
  await frame.getByLabel('Username').fill(SAMPLE_LOGIN.username);
  await frame.getByLabel('Password').fill(SAMPLE_LOGIN.password);
  await frame.getByRole('button', {name: 'Log in'}).click();
  await expect(
    page.getByRole('heading', {name: 'Connected', exact: true}),
  ).toBeVisible();
};
