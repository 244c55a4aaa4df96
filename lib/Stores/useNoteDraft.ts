import {useCallback, useEffect} from 'react';
import {useStore} from 'zustand';
import {
  closeNoteDraft,
  getNoteDraftStore,
  saveNoteDraft,
  setNoteDraftText,
  type NoteDraft,
} from '../Services/Organizing/noteDrafts';
import {useVault} from './vaultContext';

const SAVE_DELAY_MS = 400;

interface NoteEditor {
  /** Undefined until the user types. */
  draft: NoteDraft | undefined;
  setText(text: string): void;
  save(): void;
}

/** Saves after a pause in typing, when the app leaves the foreground, and on unmount. */
export const useNoteDraft = (postId: string): NoteEditor => {
  const vault = useVault();
  const draft = useStore(getNoteDraftStore(vault), drafts => drafts[postId]);
  const save = useCallback(() => saveNoteDraft(vault, postId), [vault, postId]);

  useEffect(() => {
    if (draft?.status === 'typed') {
      return vault.clock.setTimer(save, SAVE_DELAY_MS);
    }
  }, [vault, save, draft]);

  useEffect(() => {
    const unsubscribe = vault.appLifecycle.subscribe(save);
    return () => {
      unsubscribe();
      closeNoteDraft(vault, postId);
    };
  }, [vault, postId, save]);

  return {draft, setText: text => setNoteDraftText(vault, postId, text), save};
};
