import {expect, test} from '../../dev/automation/fixtures';
import {getButton} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {valleyVideo, onePhoto, loopGif} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

test('Remove media for a selection frees its files after a warning', async ({
  app,
  page,
}) => {
  await app.loadPosts([valleyVideo, onePhoto, loopGif]);
  await app.openSettingsRow('Storage used');
  const dialog = page.getByRole('dialog');

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', {name: /· Video$/}).click();
  await page.getByRole('checkbox', {name: /· GIF$/}).click();
  await getButton(page, 'Remove media').click();
  await expect(dialog).toContainText('X may no longer have it');
  await getButton(dialog, 'Remove media').click();

  await expect(page.getByText(/^Media removed/)).toBeVisible();
  await expect(page.getByLabel('Videos: 0 B, 0 items')).toBeVisible();
  expect(await app.listFiles('/app/data/media')).toEqual([
    expect.stringContaining(onePhoto.statusId),
  ]);
});

test('the media kept from a deleted post is listed and can be removed', async ({
  app,
  page,
}) => {
  await app.loadPosts([valleyVideo]);
  await app.openSettingsRow('Storage used');
  await page.getByTestId('large-post').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('radio', {name: 'Keep the media'}).click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await getButton(page, 'Undo').waitFor();
  await app.advanceClock(5000);
  const keptRow = page.getByRole('button', {name: 'Media from deleted posts'});

  await keptRow.click();
  await getButton(page, 'Remove for good').click();

  await expect(keptRow).toBeHidden();
  expect(await app.listFiles('/app/data/media')).toEqual([]);
});
