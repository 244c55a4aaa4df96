import {expect, test} from '../../dev/automation/fixtures';
import {getButton, getCards} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {valleyVideo, textOnly} = SAMPLE_POSTS;
const VALLEY_APP_LINK = `nuthatch://post/${valleyVideo.statusId}`;
const VALLEY_URL = `https://x.com/i/status/${valleyVideo.statusId}`;

test.use({isAppLaunched: false});

test('acceptance check 6: a post shared while the app is closed is listed at launch', async ({
  app,
  page,
}) => {
  await app.receiveShare(`Look at this ${valleyVideo.url}?s=20`);
  await expect(
    page.getByText('Queued – will save when you open the app'),
  ).toBeVisible();
  await getButton(page, 'Done').click();

  await app.launch();

  await expect(getCards(page, 'Flew the valley')).toBeVisible();
  await expect(page.getByText('Saved 1 shared post')).toBeVisible();
});

test('acceptance check 11: a shared link opens Post Detail on the same device', async ({
  app,
  page,
}) => {
  await app.loadPosts([valleyVideo]);
  await getCards(page).click();
  await getButton(page, 'Share link').click();
  const [sharedText] = await app.evaluate(
    ({standIns}) => standIns.sharing.sharedTexts,
  );
  await app.close();

  await app.openLink(sharedText.match(/nuthatch:\S+/)[0]);

  await expect(
    page.getByRole('heading', {name: 'Post', exact: true}),
  ).toBeVisible();
  await expect(
    page.getByText('Flew the valley').filter({visible: true}),
  ).toBeVisible();
});

test('Back leads to the Vault after a link is opened from another tab', async ({
  app,
  page,
}) => {
  await app.loadPosts([valleyVideo]);
  await app.openTab('Settings');
  await app.openLink(VALLEY_APP_LINK);

  await getButton(page, 'Back').click();

  await expect(
    page.getByRole('tab', {name: 'Vault', selected: true}),
  ).toBeVisible();
});

test('a link to a post that is not saved fills Add and saves nothing', async ({
  app,
  page,
}) => {
  await app.openLink(VALLEY_APP_LINK);

  await expect(page.getByRole('textbox', {name: 'Post link'})).toHaveValue(
    VALLEY_URL,
  );
  expect(await app.executeSql('SELECT id FROM posts')).toEqual([]);
});

test('a link opens Add over an open post', async ({app, page}) => {
  await app.loadPosts([textOnly]);
  await getCards(page).click();

  await app.openLink(VALLEY_APP_LINK);

  await expect(page.getByRole('textbox', {name: 'Post link'})).toHaveValue(
    VALLEY_URL,
  );
});

test('a link that arrives while the vault opens is not lost', async ({
  app,
  page,
}) => {
  await app.injectFault({method: 'databaseDriver.open', behavior: 'hang'});
  await app.evaluate(device => device.openApp());
  await expect(page.getByText('Opening your vault')).toBeVisible();

  await app.evaluate((device, link) => device.openLink(link), VALLEY_APP_LINK);
  await app.clearFaults();

  await expect(page.getByRole('textbox', {name: 'Post link'})).toHaveValue(
    VALLEY_URL,
  );
});
