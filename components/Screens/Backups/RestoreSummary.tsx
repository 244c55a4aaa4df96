import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import type {ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import {downloadMissingMedia} from '../../../lib/Services/Repair/missingMedia';
import {showToast} from '../../../lib/Stores/toastStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {RestoreResult} from '../../../types/snapshot';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {SheetLayout} from '../../Modals/SheetLayout';
import {RestoreCountRows} from './RestoreCountRows';

interface RestoreSummaryProps {
  result: RestoreResult;
  onClose(): void;
}

export const RestoreSummary = ({
  result,
  onClose,
}: RestoreSummaryProps): ReactElement => {
  const vault = useVault();
  const {searchVault} = useVaultFilters();
  const openVault = (): void => {
    onClose();
    // An earlier search or filter would hide the restored posts.
    searchVault('');
  };
  const download = useAction(async () => {
    const queuedCount = await downloadMissingMedia(vault);
    openVault();
    showToast({message: `Queued ${formatCount(queuedCount, 'media file')}`});
  }, "Couldn't start the downloads. Try again.");
  const hasMissingMedia = result.missingCount > 0;

  return (
    <SheetLayout
      title="Vault restored"
      headerAction={{label: 'Done', onPress: onClose}}
      footer={
        <>
          {hasMissingMedia && (
            <Button
              label="Download missing media"
              icon={faDownload}
              isBusy={download.isBusy}
              onPress={download.run}
            />
          )}
          <Button
            label="Go to Vault"
            variant={hasMissingMedia ? 'quiet' : 'primary'}
            onPress={openVault}
          />
        </>
      }>
      {hasMissingMedia && (
        <Banner
          title={`${formatCount(result.missingCount, 'media file')} not on this phone`}
          message="Snapshots hold no videos or photos. Download them again while X still has them."
        />
      )}
      <RestoreCountRows counts={result} stage="done" />
    </SheetLayout>
  );
};
