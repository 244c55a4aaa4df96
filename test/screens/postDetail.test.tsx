import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {SAMPLE_POSTS} from '../../dev/samples/samplePosts';
import {setPostNote} from '../../lib/Services/Organizing/postEdits';
import {addTagsToPosts} from '../../lib/Services/Organizing/tags';
import {getPost} from '../../lib/Services/Posts/readPosts';
import {updatePosts} from '../../lib/Services/Vault/updatePosts';
import {launchTestVault, waitUntil} from '../support/testVault';
import {pressControl} from './support/pressControl';
import {renderPost} from './support/renderPost';

const {valleyVideo, textOnly, longestPost, onePhoto} = SAMPLE_POSTS;

const listMediaFiles = ({fileSystem}) =>
  fileSystem.listNames(`${fileSystem.dataDirectory}/media`);

test.each([
  ['deleted', /was deleted or isn't available/, 'Retry'],
  ['needsSignIn', /only when you sign in/, 'Connect X'],
  ['malformed', /format Nuthatch can't read/, 'View on X'],
  ['oneFailingFile', /X no longer has 1 file/, 'Retry'],
  ['truncated', /only the start of this post/, 'Get full text'],
])('the post "%s" shows its cause and next step', async (key, cause, name) => {
  await renderPost(SAMPLE_POSTS[key]);

  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('Retry downloads a file that is missing', async () => {
  await renderPost(onePhoto, {
    prepareVault: vault =>
      updatePosts(vault, [onePhoto.statusId], transaction =>
        transaction.run(
          "UPDATE media_items SET status = 'missing', localPath = NULL",
        ),
      ),
  });

  await pressControl('Retry');

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

test('Load now fetches a post that no prioritized fetch is queued for', async () => {
  await renderPost(SAMPLE_POSTS.deleted, {
    prepareVault: vault =>
      updatePosts(vault, [SAMPLE_POSTS.deleted.statusId], transaction =>
        transaction.run("UPDATE posts SET fetchOutcome = 'pending'"),
      ),
  });

  await pressControl('Load now');

  expect(await screen.findByText(/was deleted/)).toBeOnTheScreen();
});

test('a hashtag searches the Vault', async () => {
  await renderPost(valleyVideo);

  await pressControl('#hiking', 'link');

  expect(await screen.findByDisplayValue('#hiking')).toBeOnTheScreen();
});

test('a link in the text opens with its scheme', async () => {
  const {links} = await renderPost(valleyVideo);

  await pressControl('example.com/valley', 'link');

  expect(links.openedUrls).toEqual(['https://example.com/valley']);
});

test('Open original opens the post on X', async () => {
  const {links} = await renderPost(textOnly);

  await pressControl('Open original');

  expect(links.openedUrls).toEqual([
    'https://x.com/fieldguide/status/2140000000000000009',
  ]);
});

test('a very long post shows its end only after Show more', async () => {
  await renderPost(longestPost);
  expect(screen.queryByText(/Day 150\./)).toBeNull();

  await pressControl('Show more');

  expect(screen.getByText(/Day 150\./)).toBeOnTheScreen();
});

test('Share link sends the two links, and neither the note nor the tags', async () => {
  const {sharing} = await renderPost(textOnly, {
    prepareVault: async vault => {
      await setPostNote(vault, textOnly.statusId, 'Private note');
      await addTagsToPosts(vault, [textOnly.statusId], ['private']);
    },
  });

  await pressControl('Share link');

  expect(sharing.sharedTexts).toEqual([
    'nuthatch://post/2140000000000000009\nhttps://x.com/fieldguide/status/2140000000000000009',
  ]);
});

test('a too long tag gets its message and stays typed', async () => {
  await renderPost(textOnly);
  await pressControl('Add tag');

  fireEvent.changeText(screen.getByLabelText('Tag name'), 'a'.repeat(31));
  await pressControl('Add');

  expect(await screen.findByText(/up to 30 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('a'.repeat(31));
});

test('Done adds the tag that is still typed', async () => {
  await renderPost(textOnly);
  await pressControl('Add tag');

  fireEvent.changeText(screen.getByLabelText('Tag name'), 'birds');
  await pressControl('Done');
  await waitForElementToBeRemoved(() =>
    screen.queryByText('Suggestions', {includeHiddenElements: true}),
  );

  expect(
    await screen.findByRole('button', {name: 'Show posts tagged birds'}),
  ).toBeOnTheScreen();
});

test('a tag is removed with a tap in the sheet', async () => {
  await renderPost(textOnly, {
    prepareVault: vault =>
      addTagsToPosts(vault, [textOnly.statusId], ['birds']),
  });
  await pressControl('Edit tags');

  await pressControl('Remove birds');

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('Remove media leaves the post, ready to be archived again', async () => {
  await renderPost(onePhoto);

  await pressControl('More actions');
  await pressControl(/^Remove media/);
  await pressControl('Remove media');

  expect(await screen.findByText('Archive media')).toBeOnTheScreen();
});

test('Delete does not ask about media when none is on the phone', async () => {
  await renderPost(valleyVideo, {shouldArchive: false});

  await pressControl('Delete');
  await screen.findByRole('button', {name: 'Delete', disabled: false});

  expect(screen.queryByText('Keep the media')).toBeNull();
});

test('Undo after the purge says that it came too late', async () => {
  const app = await renderPost(onePhoto);
  await pressControl('Delete');
  await pressControl('Delete');
  await screen.findByText('Post deleted');

  await act(async () => {
    app.clock.advanceBy(5000);
    await waitUntil(async () => (await listMediaFiles(app)).length === 0);
  });
  await pressControl('Undo');

  expect(await screen.findByText(/Too late to undo/)).toBeOnTheScreen();
});

describe('the note', () => {
  const typeNote = text =>
    fireEvent.changeText(screen.getByLabelText('Note'), text);

  const readNoteAfterClosing = async app => {
    await app.closeApp();
    return (await getPost(await launchTestVault(app), textOnly.statusId)).note;
  };

  test('is saved by Back before the typing pause has passed', async () => {
    const app = await renderPost(textOnly);

    typeNote('Read again');
    await pressControl('Back');
    await screen.findByRole('tab', {name: 'Vault'});

    expect(await readNoteAfterClosing(app)).toBe('Read again');
  });

  test('that is too long gets its message after the typing pause', async () => {
    const {clock} = await renderPost(textOnly);

    typeNote('a'.repeat(2001));
    await act(async () => clock.advanceBy(400));

    expect(await screen.findByText(/up to 2,000 characters/)).toBeOnTheScreen();
  });

  test('that is too long stays typed after Back and Keep editing', async () => {
    await renderPost(textOnly);
    typeNote('a'.repeat(2001));

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(2001));
  });

  test('keeps its saved text after Discard changes', async () => {
    const app = await renderPost(textOnly, {
      prepareVault: vault => setPostNote(vault, textOnly.statusId, 'Earlier'),
    });
    typeNote('a'.repeat(2001));

    await pressControl('Back');
    await pressControl('Discard changes');
    await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());

    expect(await readNoteAfterClosing(app)).toBe('Earlier');
  });
});
