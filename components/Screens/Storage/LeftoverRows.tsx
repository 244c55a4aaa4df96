import {faBoxArchive} from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import {faDatabase} from '@fortawesome/free-solid-svg-icons/faDatabase';
import {useState, type ReactElement} from 'react';
import {formatCount} from '../../../lib/Helpers/formatting';
import {removeCorruptDatabases} from '../../../lib/Services/Storage/corruptDatabases';
import {removeKeptMedia} from '../../../lib/Services/Storage/keptMedia';
import {showToast} from '../../../lib/Stores/toastStore';
import {useAction} from '../../../lib/Stores/useAction';
import {useVault} from '../../../lib/Stores/vaultContext';
import type {FileUsage} from '../../../types/storage';
import type {IconDefinition} from '../../Common/Icon';
import {Row} from '../../Common/Row';
import {RowGroup} from '../../Common/RowGroup';
import {SectionTitle} from '../../Common/SectionTitle';
import {ConfirmSheet} from '../../Modals/ConfirmSheet';
import {formatTotalBytes} from './formatTotals';

interface LeftoverRowsProps {
  usage: FileUsage;
  onChanged(): void;
}

/** The files that the vault no longer uses, and that only the user may remove. */
export const LeftoverRows = ({
  usage: {keptMedia, corruptDatabases},
  onChanged,
}: LeftoverRowsProps): ReactElement | null => {
  const vault = useVault();
  if (keptMedia.fileCount + corruptDatabases.fileCount === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>Free up space</SectionTitle>
      <RowGroup>
        {keptMedia.fileCount > 0 && (
          <LeftoverRow
            icon={faBoxArchive}
            title="Media from deleted posts"
            subtitle={`${formatTotalBytes(keptMedia)} · ${formatCount(keptMedia.fileCount, 'file')} from ${formatCount(keptMedia.postIds.length, 'post')}`}
            question="Remove the media from deleted posts?"
            warning="These files stayed when their posts were deleted, or when a restore overwrote them. Without them, Repair My Vault can't bring those posts back, and X may no longer have the media."
            remove={() =>
              removeKeptMedia(vault, keptMedia.postIds).finally(onChanged)
            }
          />
        )}
        {corruptDatabases.fileCount > 0 && (
          <LeftoverRow
            icon={faDatabase}
            title="Damaged databases"
            subtitle={`${formatTotalBytes(corruptDatabases)} · set aside by a recovery`}
            question="Remove the damaged databases?"
            warning="Nuthatch rebuilt your vault and no longer reads them. They may hold the only trace of edits that the recovery couldn't restore."
            remove={() => removeCorruptDatabases(vault).finally(onChanged)}
          />
        )}
      </RowGroup>
    </>
  );
};

interface LeftoverRowProps {
  icon: IconDefinition;
  title: string;
  subtitle: string;
  question: string;
  warning: string;
  remove(): Promise<void>;
}

const LeftoverRow = ({
  icon,
  title,
  subtitle,
  question,
  warning,
  remove,
}: LeftoverRowProps): ReactElement => {
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(async () => {
    await remove();
    showToast({message: `${title} removed`});
  }, "Couldn't remove all the files. Try again.");
  return (
    <>
      <Row
        icon={icon}
        iconTint="warning"
        title={title}
        subtitle={removal.isBusy ? 'Removing…' : subtitle}
        isDisabled={removal.isBusy}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={question}
        message={warning}
        confirmLabel="Remove for good"
        isDanger
        onConfirm={removal.run}
      />
    </>
  );
};
