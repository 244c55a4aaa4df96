import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {MAX_COLLECTION_NAME_LENGTH} from '../../lib/Helpers/userText';
import {
  deleteCollection,
  renameCollection,
} from '../../lib/Services/Organizing/collections';
import {showToast} from '../../lib/Stores/toastStore';
import {useAction} from '../../lib/Stores/useAction';
import {useVault} from '../../lib/Stores/vaultContext';
import type {Collection} from '../../types/post';
import {ActionSheet, type SheetAction} from './ActionSheet';
import {ConfirmSheet} from './ConfirmSheet';
import {NameSheet} from './NameSheet';

interface CollectionMenuProps {
  isVisible: boolean;
  onClose(): void;
  collection: Collection;
  /** Listed before Delete. */
  extraActions?: readonly SheetAction[];
  onDeleted?(): void;
}

/** The actions of a collection. It must stay mounted after it closes, for the sheets that follow. */
export const CollectionMenu = ({
  collection: {id, name},
  extraActions = [],
  onDeleted,
  ...sheetProps
}: CollectionMenuProps): ReactElement => {
  const vault = useVault();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deletion = useAction(async () => {
    await deleteCollection(vault, id);
    showToast({message: `Deleted “${name}”`});
    onDeleted?.();
  }, "Couldn't delete this collection. Try again.");

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={name}
        actions={[
          {title: 'Rename', icon: faPen, onPress: () => setOpenSheet('rename')},
          {
            title: 'Export collection',
            icon: faFileExport,
            onPress: () =>
              navigation.navigate('VaultExport', {collectionId: id}),
          },
          ...extraActions,
          {
            title: 'Delete collection',
            icon: faTrash,
            isDanger: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <NameSheet
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        title="Rename collection"
        label="Name"
        initialName={name}
        characterLimit={MAX_COLLECTION_NAME_LENGTH}
        submitLabel="Save"
        onSubmit={newName => renameCollection(vault, id, newName)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
        title={`Delete “${name}”?`}
        message="Its posts stay in your vault."
        confirmLabel="Delete collection"
        isDanger
        onConfirm={deletion.run}
      />
    </>
  );
};
