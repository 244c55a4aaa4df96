import {expect, test} from '../../dev/automation/fixtures';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {valleyVideo} = SAMPLE_POSTS;

test('a saved post and its video survive an offline relaunch', async ({
  app,
}) => {
  await app.saveLink(valleyVideo.url);
  await app.waitForPostState(valleyVideo.statusId, 'archived');
  await app.setNetworkType('none');

  await app.relaunch();

  expect(await app.executeSql('SELECT state FROM posts')).toEqual([
    {state: 'archived'},
  ]);
  expect(await app.listFiles('/app/data/media')).toHaveLength(1);
});

test('on a wide window the panel shares a link to the framed app', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto(new URL('/', page.url()).href);

  await page.getByRole('button', {name: 'Share to app'}).click();

  await expect(
    page
      .frameLocator('iframe')
      .getByText('Queued – will save when you open the app'),
  ).toBeVisible();
});
