import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatBytes, formatCount} from '../../lib/Helpers/formatting';
import {
  deletePosts,
  UNDO_DURATION_MS,
  undoDeletion,
  type Deletion,
} from '../../lib/Services/Posts/deletePosts';
import {getLocalMediaTotals} from '../../lib/Services/Posts/mediaTotals';
import type {Vault} from '../../lib/Services/Vault/vault';
import {showToast} from '../../lib/Stores/toastStore';
import {useAction} from '../../lib/Stores/useAction';
import {usePostSetQuery} from '../../lib/Stores/usePostSetQuery';
import {useVault} from '../../lib/Stores/vaultContext';
import {SPACING} from '../../styles/metrics';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {RadioCard} from '../Common/RadioCard';
import {
  describePosts,
  type PostsFormProps,
  type PostsSheetProps,
} from './postsSheet';
import {SheetLayout} from './SheetLayout';
import {SheetPortal} from './SheetPortal';

interface DeleteFormProps extends PostsFormProps {
  /** Called after `onClose`, once the posts are deleted. */
  onDeleted?(): void;
}

const showUndoToast = (vault: Vault, deletion: Deletion): void => {
  const postCount = deletion.postIds.length;
  const subject = postCount === 1 ? 'Post' : formatCount(postCount, 'post');
  const undo = async (): Promise<void> => {
    try {
      if (!(await undoDeletion(vault, deletion))) {
        showToast({message: 'Too late to undo. The delete has finished.'});
      }
    } catch (error) {
      vault.logError(error);
      showToast({
        message: "Couldn't undo the delete.",
        action: {label: 'Try again', onPress: undo},
      });
    }
  };
  showToast({
    message: `${subject} deleted`,
    action: {label: 'Undo', onPress: undo},
    durationMs: UNDO_DURATION_MS,
  });
};

export const DeleteSheet = ({
  isVisible,
  ...formProps
}: PostsSheetProps & DeleteFormProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={formProps.onClose}>
    <DeleteForm {...formProps} />
  </SheetPortal>
);

const DeleteForm = ({
  onClose,
  onDeleted,
  postIds,
}: DeleteFormProps): ReactElement => {
  const vault = useVault();
  const {
    data: totals,
    hasFailed,
    reload,
  } = usePostSetQuery(getLocalMediaTotals, postIds);
  const [shouldKeepMedia, setShouldKeepMedia] = useState(false);
  const confirm = useAction(async () => {
    const deletion = await deletePosts(vault, postIds, {shouldKeepMedia});
    onClose();
    onDeleted?.();
    showUndoToast(vault, deletion);
  }, "Couldn't delete. Nothing was changed. Try again.");

  return (
    <SheetLayout
      title={`Delete ${describePosts(postIds)}?`}
      footer={
        <>
          <Button
            label="Delete"
            variant="danger"
            isDisabled={!totals}
            isBusy={confirm.isBusy}
            onPress={confirm.run}
          />
          <Button label="Cancel" variant="quiet" onPress={onClose} />
        </>
      }>
      <AppText tone="muted">
        {`${postIds.length === 1 ? 'Its rating, tags and note' : 'Their ratings, tags and notes'} go too. You can undo for ${UNDO_DURATION_MS / 1000} seconds.`}
      </AppText>
      {hasFailed && !totals && (
        <Banner
          tint="danger"
          message="Couldn't check for media on this phone."
          action={{label: 'Try again', onPress: reload}}
        />
      )}
      {totals && totals.fileCount > 0 && (
        <View role="radiogroup" aria-label="Media" style={styles.choices}>
          <RadioCard
            title="Remove the media"
            description={`Deletes ${formatCount(totals.fileCount, 'file')} and frees ${formatBytes(totals.bytes)}.`}
            isSelected={!shouldKeepMedia}
            onPress={() => setShouldKeepMedia(false)}
          />
          <RadioCard
            title="Keep the media"
            description="The files stay on this phone, and Repair My Vault can bring them back."
            isSelected={shouldKeepMedia}
            onPress={() => setShouldKeepMedia(true)}
          />
        </View>
      )}
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  choices: {gap: SPACING.sm},
});
