import {NavigationContainer} from '@react-navigation/native';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {RootNavigator} from '../../components/App/RootNavigator';
import {OverlayHost} from '../../components/Modals/OverlayHost';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';
import {showNotice} from '../../lib/Services/notices';
import {
  createCollection,
  listCollections,
} from '../../lib/Services/Organizing/collections';
import {ratePosts} from '../../lib/Services/Organizing/postEdits';
import {getPost} from '../../lib/Services/Posts/readPosts';
import {setDownloadProgress} from '../../lib/Services/Queues/downloadStatus';
import {NativeViewsContext, VaultContext} from '../../lib/Stores/vaultContext';
import {createTestVault, registerCleanup} from '../support/testVault';
import {disableActEnvironment} from './support/actEnvironment';
import {pressControl} from './support/pressControl';
import {createTestViews} from './support/testViews';

configure({asyncUtilTimeout: 20_000});

const {valleyVideo, fourPhotos, loopGif} = SAMPLE_POSTS;
const POST_IDS = [loopGif.statusId, fourPhotos.statusId, valleyVideo.statusId];

/** Renders the navigator on a vault that the test can also change. */
const renderVault = async (prepareVault?) => {
  const vault = await createTestVault({postIds: POST_IDS});
  await prepareVault?.(vault);
  disableActEnvironment();
  const {unmount} = render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <NativeViewsContext value={createTestViews().views}>
          <VaultContext value={vault}>
            <NavigationContainer>
              <OverlayHost>
                <RootNavigator />
              </OverlayHost>
            </NavigationContainer>
          </VaultContext>
        </NativeViewsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  registerCleanup(unmount);
  await screen.findByText('3 posts');
  return vault;
};

const getCard = (text: RegExp) => screen.getByRole('button', {name: text});

/** Returns a function that counts the cards in which anything has rendered since: a render makes new props. */
const watchCardRenders = () => {
  const listProps = card => card.findAll(() => true).map(node => node.props);
  const earlierProps = new Set(
    screen.getAllByTestId('post-card').flatMap(listProps),
  );
  return () =>
    screen
      .getAllByTestId('post-card')
      .filter(card => listProps(card).some(props => !earlierProps.has(props)))
      .length;
};

const performAccessibilityAction = (element, actionName: string) =>
  fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});

afterEach(() => jest.restoreAllMocks());

describe('render counts', () => {
  test('a keystroke re-renders no unchanged card', async () => {
    await renderVault();
    const countRenderedCards = watchCardRenders();

    fireEvent.changeText(screen.getByRole('searchbox'), 'from:trailnotes');
    await screen.findByText('2 results');

    expect(countRenderedCards()).toBe(0);
  });

  test('a keystroke re-renders no card whose highlights are unchanged', async () => {
    await renderVault();
    const countRenderedCards = watchCardRenders();

    // All three posts match through their URL, which their cards do not show.
    fireEvent.changeText(screen.getByRole('searchbox'), 'x.com/');
    await screen.findByText('3 results');

    expect(countRenderedCards()).toBe(0);
  });

  test('a keystroke re-renders the card that gains a highlight', async () => {
    await renderVault();
    const countRenderedCards = watchCardRenders();

    fireEvent.changeText(screen.getByRole('searchbox'), 'perfect');
    await screen.findByTestId('search-match');

    expect(countRenderedCards()).toBe(1);
  });

  test('an edit re-renders its own card only', async () => {
    const vault = await renderVault();
    const countRenderedCards = watchCardRenders();

    await act(() => ratePosts(vault, [loopGif.statusId], 3));
    await screen.findByLabelText('Rated 3 of 5');

    expect(countRenderedCards()).toBe(1);
  });

  test("a download's progress re-renders its own card only", async () => {
    const vault = await renderVault();
    const {id: postId, media} = await getPost(vault, loopGif.statusId);
    await vault.database.run(
      `UPDATE media_items SET status = 'downloading', localPath = NULL WHERE postId = ?`,
      [postId],
    );
    await vault.database.run(
      `UPDATE posts SET state = 'archiving' WHERE id = ?`,
      [postId],
    );
    act(() => vault.changes.emit({postIds: [postId]}));
    await screen.findByText(/Archiving/);
    const countRenderedCards = watchCardRenders();

    act(() => setDownloadProgress(vault, media[0].id, 0.5));
    await screen.findByText('Archiving 50%');

    expect(countRenderedCards()).toBe(1);
  });

  test('adding to a selection re-renders one card', async () => {
    await renderVault();
    fireEvent(getCard(/perfect loop/), 'longPress');
    const countRenderedCards = watchCardRenders();

    fireEvent.press(screen.getByRole('checkbox', {name: /Four mornings/}));

    expect(countRenderedCards()).toBe(1);
  });
});

describe('states', () => {
  const renderUnreadablePost = async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const vault = await renderVault(({database}) =>
      database.run(
        `UPDATE posts SET text = '', article = '{"title": {}}' WHERE id = ?`,
        [loopGif.statusId],
      ),
    );
    vault.loggedErrors.splice(0);
  };

  test('a post that cannot be rendered leaves the other cards', async () => {
    await renderUnreadablePost();

    expect(screen.getByText("Couldn't show this post")).toBeOnTheScreen();
    expect(screen.getAllByTestId('post-card')).toHaveLength(2);
  });

  test('a post that cannot be rendered can be deleted', async () => {
    await renderUnreadablePost();

    await pressControl("Delete the post that can't be shown");
    await pressControl('Delete');

    expect(await screen.findByText('2 posts')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't show this post")).toBeNull();
  });

  test('a notice shows until it is dismissed', async () => {
    const vault = await renderVault();
    act(() =>
      showNotice(vault, {
        id: 'test',
        tone: 'info',
        title: 'Vault recovered',
        message: 'All posts are back.',
      }),
    );
    expect(screen.getByText('Vault recovered')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));

    expect(screen.queryByText('Vault recovered')).toBeNull();
  });
});

describe('phone controls', () => {
  test("Android's back button ends the selection", async () => {
    await renderVault();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    fireEvent(getCard(/perfect loop/), 'longPress');
    const [, pressBackButton] = addListener.mock.lastCall;

    act(() => {
      pressBackButton();
    });

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  test('a screen reader reaches the swipe actions', async () => {
    await renderVault();

    performAccessibilityAction(getCard(/perfect loop/), 'delete');

    expect(await screen.findByText('Delete this post?')).toBeOnTheScreen();
  });

  test('a screen reader moves a collection', async () => {
    const vault = await renderVault();
    await act(() => createCollection(vault, 'First'));
    await act(() => createCollection(vault, 'Second'));
    fireEvent.press(screen.getByRole('button', {name: 'Collections'}));

    performAccessibilityAction(
      await screen.findByRole('button', {name: 'First, 0 posts'}),
      'Move down',
    );

    await waitFor(async () =>
      expect(await listCollections(vault)).toMatchObject([
        {name: 'Second'},
        {name: 'First'},
      ]),
    );
  });
});
