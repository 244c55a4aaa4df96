import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useState, type ReactElement} from 'react';
import {showToast} from '../../lib/Stores/toastStore';
import {useAction} from '../../lib/Stores/useAction';
import {ActionSheet, type SheetAction} from './ActionSheet';
import {ConfirmSheet} from './ConfirmSheet';
import {NameSheet} from './NameSheet';

interface LabelMenuProps {
  isVisible: boolean;
  onClose(): void;
  kind: 'tag' | 'collection';
  name: string;
  subtitle?: string;
  characterLimit: number;
  /** Listed between Rename and Delete. */
  actions: readonly SheetAction[];
  deleteMessage: string;
  onRename(name: string): Promise<unknown>;
  onDelete(): Promise<void>;
}

/** The menu of a tag or a collection. It must stay mounted after it closes, for the sheets that follow. */
export const LabelMenu = ({
  kind,
  name,
  characterLimit,
  actions,
  deleteMessage,
  onRename,
  onDelete,
  ...sheetProps
}: LabelMenuProps): ReactElement => {
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deletion = useAction(async () => {
    await onDelete();
    showToast({message: `Deleted “${name}”`});
  }, `Couldn't delete this ${kind}. Try again.`);

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={name}
        actions={[
          {title: 'Rename', icon: faPen, onPress: () => setOpenSheet('rename')},
          ...actions,
          {
            title: `Delete ${kind}`,
            icon: faTrash,
            isDanger: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <NameSheet
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        title={`Rename ${kind}`}
        label="Name"
        initialName={name}
        characterLimit={characterLimit}
        submitLabel="Save"
        onSubmit={onRename}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete “${name}”?`}
        message={deleteMessage}
        confirmLabel={`Delete ${kind}`}
        isDanger
        onConfirm={deletion.run}
      />
    </>
  );
};
