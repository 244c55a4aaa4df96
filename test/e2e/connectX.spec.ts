import {expect, test} from '../../dev/automation/fixtures';
import {getButton, getCards} from '../../dev/automation/postLists';
import {signInToX} from '../../dev/automation/signIn';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {needsSignIn, needsWebView} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

test('a post that needs sign-in is archived after connecting, and the sign-in survives a relaunch', async ({
  app,
  page,
}) => {
  await app.loadPosts([needsSignIn]);
  await getCards(page).click();
  await getButton(page, 'Connect X').click();
  await signInToX(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Retry').click();
  await app.waitForPostState(needsSignIn.statusId, 'archived');
  await app.relaunch();

  await app.openSettingsRow('Connect X');
  await expect(
    page.getByRole('heading', {name: 'Connected', exact: true}),
  ).toBeVisible();
});

test('Retry all also reads a post that only the hidden web view can reach', async ({
  app,
  page,
}) => {
  await app.loadPosts([needsSignIn, needsWebView]);
  await app.openSettingsRow('Connect X');
  await signInToX(page);

  await getButton(page, 'Retry all').click();

  await app.waitForPostState(needsSignIn.statusId, 'archived');
  await app.waitForPostState(needsWebView.statusId, 'archived');
});

test('the sign-in page does not leave X', async ({app, page}) => {
  await app.launch();
  await app.openSettingsRow('Connect X');
  await getButton(page, 'Sign in to X').click();

  await page
    .frameLocator('iframe')
    .getByRole('link', {name: 'another provider'})
    .click();

  await expect(page.getByText("Only X's own pages open here.")).toBeVisible();
});

test('Disconnect removes the cookies of the web view', async ({app, page}) => {
  await app.launch();
  await app.openSettingsRow('Connect X');
  await signInToX(page);

  await getButton(page, 'Disconnect').click();
  await getButton(page.getByRole('dialog'), 'Disconnect').click();

  await expect(
    page.getByRole('heading', {name: 'Not connected'}),
  ).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

test('a session that X has revoked shows as expired', async ({app, page}) => {
  await app.launch();
  await app.openSettingsRow('Connect X');
  await signInToX(page);
  await getButton(page, 'Back').click();
  await page.evaluate(() => {
    document.cookie = 'auth_token=revoked; Path=/';
  });

  await app.saveLink(needsSignIn.url);
  await getButton(page, 'Connect X').click();

  await expect(
    page.getByRole('heading', {name: 'Sign-in expired'}),
  ).toBeVisible();
});
