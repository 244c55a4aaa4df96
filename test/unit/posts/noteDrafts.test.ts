import {
  closeNoteDraft,
  getNoteDraftStore,
  saveNoteDraft,
  setNoteDraftText,
} from '../../../lib/Services/Organizing/noteDrafts';
import {getPost} from '../../../lib/Services/Posts/readPosts';
import {createTestVault} from '../../support/testVault';

const POST_ID = '1';

const createVaultWithDraft = async text => {
  const vault = await createTestVault({postIds: [POST_ID]});
  setNoteDraftText(vault, POST_ID, text);
  return vault;
};
const getDraft = vault => getNoteDraftStore(vault).getState()[POST_ID];

test('text that is typed during a write is written too', async () => {
  const vault = await createVaultWithDraft('First');

  const saving = saveNoteDraft(vault, POST_ID);
  setNoteDraftText(vault, POST_ID, 'First and second');
  await saving;

  expect((await getPost(vault, POST_ID)).note).toBe('First and second');
});

test('closing removes a draft that was saved', async () => {
  const vault = await createVaultWithDraft('Saved');

  await closeNoteDraft(vault, POST_ID);

  expect(getDraft(vault)).toBeUndefined();
});

test('closing keeps a draft whose write fails', async () => {
  const vault = await createVaultWithDraft('Unsaved');
  await vault.database.run(
    "CREATE TRIGGER reject_notes BEFORE UPDATE OF note ON posts BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END",
  );

  await closeNoteDraft(vault, POST_ID);

  expect(getDraft(vault)).toEqual({
    text: 'Unsaved',
    status: 'failed',
    errorMessage: "Couldn't save this note. Try again.",
  });
  expect(vault.loggedErrors.splice(0)).toHaveLength(1);
});
