import {UserError} from '../../../lib/Helpers/userError';
import {
  ratePosts,
  setPostNote,
} from '../../../lib/Services/Organizing/postEdits';
import {
  deletePosts,
  undoDeletion,
} from '../../../lib/Services/Posts/deletePosts';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {createVaultWithIds} from '../search/searchScenario';

const getNote = async vault => (await getPost(vault, '1'))?.note;

test('a note of 2,000 emoji is stored', async () => {
  const vault = await createVaultWithIds('1');

  await setPostNote(vault, '1', '🌋'.repeat(2000));

  expect(await getNote(vault)).toBe('🌋'.repeat(2000));
});

test('a note that is too long is rejected and the old one stays', async () => {
  const vault = await createVaultWithIds('1');
  await setPostNote(vault, '1', 'Old');

  await expect(setPostNote(vault, '1', 'a'.repeat(2003))).rejects.toEqual(
    new UserError('A note can have up to 2,000 characters. Remove 3.'),
  );

  expect(await getNote(vault)).toBe('Old');
});

test('a note is trimmed and keeps its line breaks', async () => {
  const vault = await createVaultWithIds('1');

  await setPostNote(vault, '1', ' One\n\nTwo\n');

  expect(await getNote(vault)).toBe('One\n\nTwo');
});

test('Undo restores a note that was saved after the deletion', async () => {
  const vault = await createVaultWithIds('1');
  const deletion = await deletePosts(vault, ['1'], {shouldKeepMedia: false});

  await setPostNote(vault, '1', 'Late');
  await undoDeletion(vault, deletion);

  expect(await getNote(vault)).toBe('Late');
});

test('an edit announces its posts', async () => {
  const vault = await createVaultWithIds('1', '2');
  const listener = jest.fn();
  vault.changes.subscribe(listener);

  await ratePosts(vault, ['2'], 4);

  expect(listener.mock.calls).toEqual([[{postIds: ['2']}]]);
});

test('one edit takes 100,000 ids', async () => {
  const vault = await createVaultWithIds('100000');
  const postIds = Array.from({length: 100_000}, (_, index) => `${index + 1}`);

  await ratePosts(vault, postIds, 4);

  expect(await getPost(vault, '100000')).toMatchObject({rating: 4});
});
