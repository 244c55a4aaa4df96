import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import {createSnapshot} from '../../../lib/Services/Backups/createSnapshot';
import {showToast} from '../../../lib/Stores/toastStore';
import {useOperation} from '../../../lib/Stores/useOperation';
import {useVault} from '../../../lib/Stores/vaultContext';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {useLeaveGuard} from '../../Common/useLeaveGuard';

interface CreateSnapshotButtonProps {
  variant: 'primary' | 'secondary';
}

export const CreateSnapshotButton = ({
  variant,
}: CreateSnapshotButtonProps): ReactElement => {
  const vault = useVault();
  const {state, start} = useOperation<number, void>(
    "Couldn't create a snapshot. Try again.",
  );
  useLeaveGuard(state.status === 'running');
  const startSnapshot = (): Promise<void> =>
    start(async ({onProgress}) => {
      const {postCount} = await createSnapshot(vault, 'manual', {onProgress});
      showToast({
        message: `Snapshot of ${formatCount(postCount, 'post')} created`,
      });
    });

  if (state.status === 'running') {
    return (
      <ProgressPanel title="Creating snapshot" fraction={state.progress} />
    );
  }
  return (
    <>
      <Button
        label="Create snapshot"
        icon={faPlus}
        variant={variant}
        onPress={startSnapshot}
      />
      {state.status === 'failed' && (
        <Banner tint="danger" message={state.message} />
      )}
    </>
  );
};
