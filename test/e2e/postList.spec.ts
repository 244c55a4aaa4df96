import {expect, test} from '../../dev/automation/fixtures';
import {openMissingMedia} from '../../dev/automation/openMissingMedia';
import {
  getButton,
  getCards,
  getSearchField,
  listCardTexts,
  scrollPostList,
} from '../../dev/automation/postLists';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';

const {onePhoto, textOnly} = SAMPLE_POSTS;

test.use({isAppLaunched: false});

test('a new post appears at the top of the visible list', async ({
  app,
  page,
}) => {
  await app.loadSyntheticPosts(30);
  await expect(page.getByText('30 posts')).toBeVisible();

  await app.saveLink(textOnly.url);
  await getButton(page, 'Back').click();

  await expect(getCards(page, 'A nuthatch hides')).toBeInViewport({ratio: 1});
});

test('a list that fails to load offers another try', async ({app, page}) => {
  app.allowError(/Injected fault/);
  await app.injectFault({
    method: 'database.execute',
    behavior: 'fail',
    argumentPattern: 'AS postJson',
  });
  await app.loadPosts([textOnly]);
  await expect(page.getByText("Couldn't load your posts")).toBeVisible();
  await app.clearFaults();

  await getButton(page, 'Try again').click();

  await expect(getCards(page)).toHaveCount(1);
});

test('missing media is listed and downloaded again', async ({app, page}) => {
  await app.loadPosts([textOnly, onePhoto]);
  await openMissingMedia(app);
  await expect(getCards(page)).toHaveText([/Took the long way/]);

  await getButton(page, 'Download again').click();

  await expect(page.getByText('No missing media')).toBeVisible();
  await app.waitForPostState(onePhoto.statusId, 'archived');
});

test.describe('a long list', () => {
  const scrollThroughPages = (page, offset: number) =>
    expect
      .poll(() => scrollPostList(page, offset), {intervals: [50]})
      .toBe(offset);

  test.beforeEach(async ({app, page}) => {
    await app.loadSyntheticPosts(400);
    await expect(page.getByText('400 posts')).toBeVisible();
  });

  test('mounts few cards at any depth', async ({page}) => {
    await scrollThroughPages(page, 40_000);

    await expect(getCards(page).first()).toBeVisible();
    expect(await page.getByTestId('post-card').count()).toBeLessThan(40);
  });

  test('keeps its visible posts when a post is saved meanwhile', async ({
    app,
    page,
  }) => {
    await scrollThroughPages(page, 12_000);
    const [, visibleText] = await listCardTexts(page);

    await app.saveLink(textOnly.url);
    await getButton(page, 'Back').click();

    await expect(page.getByText('401 posts')).toBeVisible();
    expect(await listCardTexts(page)).toContain(visibleText);
  });

  test('keeps its visible posts after Post Detail', async ({page}) => {
    await scrollThroughPages(page, 12_000);
    const earlierTexts = await listCardTexts(page);

    await getCards(page, earlierTexts[1]).click();
    await getButton(page, 'Back').click();

    await expect.poll(() => listCardTexts(page)).toEqual(earlierTexts);
  });

  test('returns to the top for a new query', async ({page}) => {
    await scrollThroughPages(page, 3000);

    await getSearchField(page).fill('e');

    await expect(page.getByText(/\d+ results/)).toBeVisible();
    await expect(page.getByTestId('post-list')).toHaveJSProperty(
      'scrollTop',
      0,
    );
  });
});
