import {getButton} from '../../automation/postLists';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

scene('storage', async ({app, page, capture}) => {
  await app.loadSampleVault();
  await app.loadPosts([SAMPLE_POSTS.longName]);
  await app.openSettingsRow('Storage used');
  await expect(page.getByTestId('storage-total')).toBeVisible();
  await capture('storage');
  await getButton(page, 'Select').click();
  await page.getByTestId('large-post').nth(0).click();
  await page.getByTestId('large-post').nth(2).click();
  await page.getByTestId('large-post').nth(6).scrollIntoViewIfNeeded();
  await capture('storage-selection');
  await getButton(page, 'Remove media').click();
  await expect(page.getByText(/frees/)).toBeVisible();
  await capture('storage-remove-media');
});

scene('storage leftovers', async ({app, page, capture}) => {
  const {valleyVideo, onePhoto} = SAMPLE_POSTS;
  await app.loadPosts([valleyVideo, onePhoto]);
  await app.close();
  await app.executeSql(
    `UPDATE posts SET deleted = 1, deletionId = 'scene', isMediaKept = 1 WHERE id = ?`,
    [valleyVideo.statusId],
  );
  await app.executeSql(`VACUUM INTO '/corrupt-scene.sqlite'`);
  await app.launch();
  await app.openSettingsRow('Storage used');
  const keptRow = page.getByRole('button', {name: 'Media from deleted posts'});
  await keptRow.waitFor();
  await capture('storage-leftovers');
  await keptRow.click();
  await capture('storage-remove-kept-media');
});

scene('storage states', async ({app, page, capture}) => {
  const fault = {
    method: 'fileSystem.listNames',
    argumentPattern: 'thumbnails',
  } as const;
  await app.injectFault({...fault, behavior: 'hang'});
  await app.openSettingsRow('Storage used');
  await capture('storage-loading');
  await app.clearFaults();
  await expect(page.getByTestId('storage-total')).toBeVisible();
  await capture('storage-empty');
  await getButton(page, 'Back').click();
  app.allowError(/Injected fault/);
  await app.injectFault({...fault, behavior: 'fail'});
  await app.openSettingsRow('Storage used');
  await getButton(page, 'Try again').waitFor();
  await capture('storage-error');
});
