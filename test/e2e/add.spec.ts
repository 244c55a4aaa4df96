import {expect, test} from '../../dev/automation/fixtures';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {specExample} = SAMPLE_POSTS;
const SELECT_POST_IDS = 'SELECT id FROM posts';

const getDetailHeading = page =>
  page.getByRole('heading', {name: 'Post', exact: true});

test('acceptance check 4: another link shows "Not a post link" and saves nothing', async ({
  app,
  page,
}) => {
  await app.setClipboard('https://example.com/a');
  await app.openTab('Add');

  await page.getByRole('button', {name: 'Paste'}).click();
  await expect(page.getByRole('textbox', {name: 'Post link'})).toHaveValue(
    'https://example.com/a',
  );
  await page.getByRole('button', {name: 'Save', exact: true}).click();

  await expect(page.getByText('Not a post link')).toBeVisible();
  expect(await app.executeSql(SELECT_POST_IDS)).toEqual([]);
});

test('acceptance check 5: a saved link with ?s=20 opens the existing post', async ({
  app,
  page,
}) => {
  await app.loadPosts([specExample]);

  await app.saveLink(`${specExample.url}?s=20`);

  await expect(getDetailHeading(page)).toBeVisible();
  await expect(
    page.getByText('Hello', {exact: true}).filter({visible: true}),
  ).toBeVisible();
  await expect(page.getByText('Already in your vault')).toBeVisible();
  expect(await app.executeSql(SELECT_POST_IDS)).toEqual([
    {id: '1700000000000000000'},
  ]);
});

test('the clipboard banner saves the copied link', async ({app, page}) => {
  await app.setClipboard(specExample.url);
  await app.openTab('Add');
  await expect(page.getByText('Save copied link?')).toBeVisible();

  await page.getByRole('button', {name: 'Save copied link'}).click();

  await expect(getDetailHeading(page)).toBeVisible();
  expect(await app.executeSql(SELECT_POST_IDS)).toEqual([
    {id: '1700000000000000000'},
  ]);
});
