import {useState, type ReactElement} from 'react';
import {formatCount, formatDateTime} from '../../../lib/Helpers/formatting';
import {deleteSnapshot} from '../../../lib/Services/Backups/snapshotList';
import {showToast} from '../../../lib/Stores/toastStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {SnapshotSummary} from '../../../types/snapshot';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {ConfirmSheet} from '../../Modals/ConfirmSheet';
import {Sheet} from '../../Modals/Sheet';
import {RestoreSheet} from './RestoreSheet';
import {PROBLEM_TEXTS} from './snapshotText';
import {useCloudSync} from './useCloudSync';

interface SnapshotSheetsProps {
  snapshot: SnapshotSummary;
  onClose(): void;
}

const describeDeletion = ({
  createdAt,
  postCount,
  isInCloud,
}: SnapshotSummary): string =>
  `The snapshot of ${formatCount(postCount, 'post')} from ${formatDateTime(createdAt)} will be deleted for good${
    isInCloud ? ', from the cloud too' : ''
  }. Your posts and media stay.`;

/** What a tap on a snapshot opens: its restore, or the reason why it has none, and its deletion. */
export const SnapshotSheets = ({
  snapshot,
  onClose,
}: SnapshotSheetsProps): ReactElement => {
  const vault = useVault();
  const cloudSync = useCloudSync();
  const [isDeleting, setIsDeleting] = useState(false);
  const deletion = useAction(async () => {
    await deleteSnapshot(vault, snapshot);
    showToast({message: 'Snapshot deleted'});
  });
  const askToDelete = (): void => setIsDeleting(true);
  const checkAgain = (): void => {
    onClose();
    cloudSync.retry();
  };

  if (isDeleting) {
    return (
      <ConfirmSheet
        isVisible
        isDanger
        title="Delete this snapshot?"
        message={describeDeletion(snapshot)}
        confirmLabel="Delete"
        onConfirm={deletion.run}
        onClose={onClose}
      />
    );
  }
  if (!snapshot.problem) {
    return (
      <RestoreSheet
        snapshot={snapshot}
        onDelete={askToDelete}
        onClose={onClose}
      />
    );
  }
  const {title, explanation} = PROBLEM_TEXTS[snapshot.problem];
  return (
    <Sheet
      isVisible
      title={title}
      subtitle={formatDateTime(snapshot.createdAt)}
      onClose={onClose}
      footer={
        <>
          {snapshot.problem === 'stillSyncing' ? (
            <Button label="Check again" onPress={checkAgain} />
          ) : (
            <Button label="OK" onPress={onClose} />
          )}
          <Button label="Delete" variant="quietDanger" onPress={askToDelete} />
        </>
      }>
      <AppText tone="muted">{explanation}</AppText>
    </Sheet>
  );
};
