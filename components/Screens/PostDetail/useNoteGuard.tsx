import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {
  discardNoteDraft,
  getNoteDraftStore,
  saveNoteDraft,
} from '../../../lib/Services/Organizing/noteDrafts';
import {useVault} from '../../../lib/Stores/vaultContext';
import {ConfirmSheet} from '../../Modals/ConfirmSheet';

interface NoteGuard {
  /** Runs `leave` once the note is saved, or once the user has agreed to discard it. */
  leaveAfterSaving(leave: () => void): Promise<void>;
  discardSheet: ReactElement | null;
}

/** Also guards every navigation that removes the screen. */
export const useNoteGuard = (postId: string): NoteGuard => {
  const vault = useVault();
  const navigation = useNavigation();
  const hasUnsavedDraft = useStore(
    getNoteDraftStore(vault),
    drafts => (drafts[postId]?.status ?? 'saved') !== 'saved',
  );
  const [blockedExit, setBlockedExit] = useState<{
    errorMessage: string;
    leave(): void;
  } | null>(null);

  const leaveAfterSaving = async (leave: () => void): Promise<void> => {
    const errorMessage = await saveNoteDraft(vault, postId);
    if (errorMessage === null) {
      leave();
    } else {
      setBlockedExit({errorMessage, leave});
    }
  };

  usePreventRemove(hasUnsavedDraft, ({data}) =>
    leaveAfterSaving(() => navigation.dispatch(data.action)),
  );

  return {
    leaveAfterSaving,
    discardSheet: blockedExit && (
      <ConfirmSheet
        isVisible
        onClose={() => setBlockedExit(null)}
        title="Your note isn't saved"
        message={blockedExit.errorMessage}
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDanger
        onConfirm={() => {
          discardNoteDraft(vault, postId);
          blockedExit.leave();
        }}
      />
    ),
  };
};
