import {expect, test} from '../../dev/automation/fixtures';
import {getButton} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const FOREST_ACCENT = 'rgb(20, 108, 67)';

test('acceptance check 12: a picked palette persists after a relaunch', async ({
  app,
  page,
}) => {
  await app.openTab('Settings');
  await expect(page.getByRole('radio', {name: 'Harbor'})).toBeChecked();

  await page.getByRole('radio', {name: 'Forest'}).click();
  await app.relaunch();

  await expect(
    page.getByRole('tab', {name: 'Vault'}).getByText('Vault'),
  ).toHaveCSS('color', FOREST_ACCENT);
  await app.openTab('Settings');
  await expect(page.getByRole('radio', {name: 'Forest'})).toBeChecked();
});

test.describe('the storage total', () => {
  test.beforeEach(async ({app, page}) => {
    await app.openTab('Settings');
    await expect(page.getByText('No media yet')).toBeVisible();
  });

  test('does not delay the screen that opens over Settings', async ({
    app,
    page,
  }) => {
    await app.injectFault({
      method: 'database.execute',
      behavior: 'hang',
      argumentPattern: 'media_items_done',
    });

    await page.getByRole('button', {name: /^Tags/}).click();

    await expect(page.getByText('No tags yet')).toBeVisible();
  });

  test('includes media that was archived while Settings was hidden', async ({
    app,
    page,
  }) => {
    await app.saveLink(SAMPLE_POSTS.onePhoto.url);
    await app.waitForPostState(SAMPLE_POSTS.onePhoto.statusId, 'archived');
    await getButton(page, 'Back').click();

    await app.openTab('Settings');

    await expect(page.getByText('in 1 media file')).toBeVisible();
  });
});
