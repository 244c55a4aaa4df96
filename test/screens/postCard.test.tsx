import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {getCardTexts} from '../../components/Common/PostCard/cardTexts';
import {PostCard} from '../../components/Common/PostCard/PostCard';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';
import {getPost} from '../../lib/Services/Posts/readPosts';
import {VaultContext} from '../../lib/Stores/vaultContext';
import {createTestVault} from '../support/testVault';

const renderCard = async (sample, postChanges = {}, terms = []) => {
  const vault = await createTestVault({postIds: [sample.statusId]});
  const post = {...(await getPost(vault, sample.statusId)), ...postChanges};
  render(
    <VaultContext value={vault}>
      <PostCard
        post={post}
        onPress={() => {}}
        texts={getCardTexts(post, terms)}
      />
    </VaultContext>,
  );
};

const createTags = names => names.map(name => ({id: name, name}));

test('a post without content shows its URL and the cause', async () => {
  await renderCard(SAMPLE_POSTS.deleted, {url: 'https://x.com/demo/status/7'});

  expect(screen.getByText('x.com/demo/status/7')).toBeOnTheScreen();
  expect(
    screen.getByText("This post was deleted or isn't available on X"),
  ).toBeOnTheScreen();
  expect(screen.getByText('Degraded')).toBeOnTheScreen();
});

test('a match in the note replaces the excerpt and is highlighted', async () => {
  await renderCard(SAMPLE_POSTS.textOnly, {note: 'Try the Café in June'}, [
    'cafe',
  ]);

  expect(screen.getByText('Your note')).toBeOnTheScreen();
  expect(screen.getByText('Try the Café in June')).toBeOnTheScreen();
  expect(screen.getByTestId('search-match')).toHaveTextContent('Café');
});

test('an article shows its title and preview instead of its URL', async () => {
  await renderCard(SAMPLE_POSTS.textOnly, {
    text: 'https://x.com/i/article/1',
    article: {title: 'Dark skies', previewText: 'Where to go.'},
  });

  expect(screen.getByText('Dark skies')).toBeOnTheScreen();
  expect(screen.getByText('Where to go.')).toBeOnTheScreen();
});

test.each([
  [[], 'See example.test/a'],
  [['example'], 'See example.test/a'],
  [['https://ex'], 'See https://example.test/a'],
])('with the terms %j, a link shows as "%s"', async (terms, expectedText) => {
  await renderCard(
    SAMPLE_POSTS.textOnly,
    {text: 'See https://example.test/a'},
    terms,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('right-to-left text is aligned to the right', async () => {
  await renderCard(SAMPLE_POSTS.textOnly, {text: 'مرحبا'});

  expect(screen.getByText('مرحبا')).toHaveStyle({
    textAlign: 'right',
    writingDirection: 'rtl',
  });
});

test('tags that do not fit are counted', async () => {
  await renderCard(SAMPLE_POSTS.textOnly, {
    tags: createTags(['aurora', 'norway', 'winter', 'night']),
  });

  // Jest's window has a font scale of 2.
  act(() =>
    fireEvent(screen.getByText('aurora'), 'layout', {
      nativeEvent: {layout: {width: 320}},
    }),
  );

  expect(screen.getByText('norway')).toBeOnTheScreen();
  expect(screen.getByText('+2')).toBeOnTheScreen();
});

test('a tag that matches the search is never among the hidden ones', async () => {
  await renderCard(
    SAMPLE_POSTS.textOnly,
    {tags: createTags(['aurora', 'norway', 'winter'])},
    ['winter'],
  );

  expect(screen.getByText('winter')).toBeOnTheScreen();
});
