import {getButton, getCards} from '../../automation/postLists';
import {signInToX} from '../../automation/signIn';
import {SAMPLE_POSTS} from '../../samples/samplePosts';
import {expect, scene} from '../scene';

const {loopGif, needsSignIn, needsWebView, oneFailingFile, valleyVideo} =
  SAMPLE_POSTS;

scene('connect X', async ({app, page, capture}) => {
  await app.loadPosts([needsSignIn, needsWebView]);
  await app.openSettingsRow('Connect X');
  await capture('connect-x');
  await getButton(page, 'Sign in to X').click();
  await expect(
    page.frameLocator('iframe').getByLabel('Username'),
  ).toBeVisible();
  await capture('connect-x-sign-in');
  await getButton(page, 'Cancel sign-in').click();
  await signInToX(page);
  await capture('connect-x-connected');
  await getButton(page, 'Disconnect').click();
  await capture('connect-x-disconnect');
  await page.context().clearCookies();
  await app.loadSettings({xConnected: false, isXSessionExpired: true});
  await app.openSettingsRow('Connect X');
  await capture('connect-x-expired');
  await app.setNetworkType('none');
  await getButton(page, 'Sign in to X').click();
  await expect(page.getByText("Couldn't load X")).toBeVisible();
  await capture('connect-x-offline');
});

scene('media export', async ({app, page, capture}) => {
  await app.loadPosts([oneFailingFile, loopGif]);
  await getCards(page, loopGif.post.authorName).click();
  await getButton(page, 'Export').click();
  await capture('export');
  await app.evaluate(({standIns}) => {
    standIns.photoLibrary.isPermissionGranted = false;
  });
  await page.getByRole('button', {name: 'Save to Photos'}).click();
  await capture('export-permission-denied');
  await app.injectFault({method: 'fileSystem.readBase64', behavior: 'hang'});
  await page.getByRole('button', {name: 'Save to Files'}).click();
  await capture('export-converting-gif');
  await app.close();
  await app.openLink(`nuthatch://post/${oneFailingFile.statusId}`);
  await getButton(page, 'Export').click();
  await app.setFreeBytes(1000);
  await page.getByRole('button', {name: 'Save to Files'}).click();
  await capture('export-failed');
});

scene('shared post', async ({app, page, capture}) => {
  await app.close();
  await app.receiveShare(valleyVideo.url);
  await getButton(page, 'Done').click();
  await app.launch();
  await app.waitForPostState(valleyVideo.statusId, 'archived');
  await capture('vault-shared-post-notice');
});

scene('bookmark capture', async ({app, page, capture}) => {
  await app.openTab('Add');
  await page.getByRole('button', {name: 'Import many posts'}).click();
  await page.getByRole('button', {name: 'X bookmarks'}).click();
  await capture('bookmarks-not-connected');
  await getButton(page, 'Connect X').click();
  await signInToX(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Continue with 6 posts')).toBeVisible();
  await capture('bookmarks-collecting');
  await getButton(page, 'Back').click();
  await capture('bookmarks-leaving');
});

scene('bookmark capture error', async ({app, page, capture}) => {
  app.allowError(/Injected fault/);
  await app.openSettingsRow('Connect X');
  await signInToX(page);
  await getButton(page, 'Back').click();
  await app.injectFault({method: 'cookieStore.getCookies', behavior: 'fail'});
  await app.openTab('Add');
  await page.getByRole('button', {name: 'Import many posts'}).click();
  await page.getByRole('button', {name: 'X bookmarks'}).click();
  await expect(page.getByText("Couldn't read your sign-in")).toBeVisible();
  await capture('bookmarks-sign-in-error');
});
