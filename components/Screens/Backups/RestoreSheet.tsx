import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {formatShortDate} from '../../../lib/Helpers/formatting';
import {
  previewRestore,
  restoreSnapshot,
} from '../../../lib/Services/Backups/restoreSnapshot';
import {useOperation} from '../../../lib/Stores/useOperation';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {
  RestoreMode,
  RestorePreview,
  RestoreResult,
  SnapshotSummary,
} from '../../../types/snapshot';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {useLeaveGuard} from '../../Common/useLeaveGuard';
import {SheetLayout} from '../../Modals/SheetLayout';
import {SheetPortal} from '../../Modals/SheetPortal';
import {RestoreChoice} from './RestoreChoice';
import {RestoreConfirmation} from './RestoreConfirmation';
import {RestoreSummary} from './RestoreSummary';

interface RestoreSheetProps {
  snapshot: SnapshotSummary;
  onDelete(): void;
  onClose(): void;
}

/** One sheet through all steps: choose a mode, confirm, wait, see the result. */
export const RestoreSheet = ({
  snapshot: {id, createdAt},
  onDelete,
  onClose,
}: RestoreSheetProps): ReactElement => {
  const vault = useVault();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [isConfirming, setIsConfirming] = useState(false);
  const {state: preview, start: startPreview} = useOperation<
    number,
    RestorePreview
  >("Couldn't open this snapshot. Try again.");
  const {state: restore, start: startRestore} = useOperation<
    number,
    RestoreResult
  >("Couldn't restore this snapshot. Try again.");

  const loadPreview = useCallback(() => {
    startPreview(({onProgress}) => previewRestore(vault, id, {onProgress}));
  }, [id, startPreview, vault]);
  useEffect(loadPreview, [loadPreview]);

  const isRestoring = restore.status === 'running';
  useLeaveGuard(isRestoring);

  const renderStep = (): ReactElement => {
    if (restore.status === 'running') {
      return (
        <SheetLayout
          title="Restoring your vault"
          subtitle="Keep Nuthatch open until it finishes.">
          <ProgressPanel
            title={mode === 'merge' ? 'Merging' : 'Overwriting'}
            fraction={restore.progress}
            detail="If it is interrupted, your vault stays as it was."
          />
        </SheetLayout>
      );
    }
    if (restore.status === 'succeeded') {
      return <RestoreSummary result={restore.result} onClose={onClose} />;
    }
    if (isConfirming && preview.status === 'succeeded') {
      return (
        <RestoreConfirmation
          mode={mode}
          counts={preview.result[mode]}
          errorMessage={restore.status === 'failed' ? restore.message : null}
          onConfirm={() =>
            startRestore(({onProgress}) =>
              restoreSnapshot(vault, id, mode, {onProgress}),
            )
          }
          onCancel={onClose}
        />
      );
    }
    return (
      <RestoreChoice
        title={`Restore ${formatShortDate(createdAt, vault.clock.now())} snapshot`}
        preview={preview}
        mode={mode}
        onModeChange={setMode}
        onContinue={() => setIsConfirming(true)}
        onRetry={loadPreview}
        onDelete={onDelete}
      />
    );
  };

  return (
    <SheetPortal isVisible onClose={isRestoring ? undefined : onClose}>
      {renderStep()}
    </SheetPortal>
  );
};
