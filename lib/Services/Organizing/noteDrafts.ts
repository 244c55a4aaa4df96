import {createStore} from 'zustand/vanilla';
import {reportFailure} from '../../Helpers/reportFailure';
import {memoizePerVault, type Vault} from '../Vault/vault';
import {setPostNote} from './postEdits';

export interface NoteDraft {
  text: string;
  status: 'typed' | 'saved' | 'failed';
  /** Why the last write failed. It stays until a write succeeds. */
  errorMessage: string | null;
}

/** Typed notes by post id. A draft that cannot be written outlives its screen. */
export const getNoteDraftStore = memoizePerVault(() =>
  createStore<Record<string, NoteDraft | undefined>>(() => ({})),
);

const getDraft = (vault: Vault, postId: string): NoteDraft | undefined =>
  getNoteDraftStore(vault).getState()[postId];

const setDraft = (vault: Vault, postId: string, draft?: NoteDraft): void =>
  getNoteDraftStore(vault).setState({[postId]: draft});

export const setNoteDraftText = (
  vault: Vault,
  postId: string,
  text: string,
): void =>
  setDraft(vault, postId, {
    text,
    status: 'typed',
    errorMessage: getDraft(vault, postId)?.errorMessage ?? null,
  });

export const discardNoteDraft = (vault: Vault, postId: string): void =>
  setDraft(vault, postId);

const writeNote = async (
  vault: Vault,
  postId: string,
  text: string,
): Promise<string | null> => {
  try {
    await setPostNote(vault, postId, text);
    return null;
  } catch (error) {
    return reportFailure(vault, error, "Couldn't save this note. Try again.");
  }
};

/** Never rejects. Resolves with the user's message when the draft stays unsaved, otherwise with null. */
export const saveNoteDraft = async (
  vault: Vault,
  postId: string,
): Promise<string | null> => {
  const draft = getDraft(vault, postId);
  if (!draft || draft.status === 'saved') {
    return null;
  }
  const errorMessage = await writeNote(vault, postId, draft.text);
  const latestDraft = getDraft(vault, postId);
  if (latestDraft && latestDraft.text !== draft.text) {
    return saveNoteDraft(vault, postId);
  }
  if (latestDraft) {
    setDraft(vault, postId, {
      text: draft.text,
      status: errorMessage === null ? 'saved' : 'failed',
      errorMessage,
    });
  }
  return errorMessage;
};

/** Saves the draft and removes it, so that it cannot hide a later change such as a restore. */
export const closeNoteDraft = async (
  vault: Vault,
  postId: string,
): Promise<void> => {
  await saveNoteDraft(vault, postId);
  if (getDraft(vault, postId)?.status === 'saved') {
    discardNoteDraft(vault, postId);
  }
};
