import {faFileExport} from '@fortawesome/free-solid-svg-icons/faFileExport';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {MAX_COLLECTION_NAME_LENGTH} from '../../lib/Helpers/userText';
import {
  deleteCollection,
  renameCollection,
} from '../../lib/Services/Organizing/collections';
import {useVault} from '../../lib/Stores/vaultContext';
import type {Collection} from '../../types/post';
import type {SheetAction} from './ActionSheet';
import {LabelMenu} from './LabelMenu';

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
  return (
    <LabelMenu
      {...sheetProps}
      kind="collection"
      name={name}
      characterLimit={MAX_COLLECTION_NAME_LENGTH}
      actions={[
        {
          title: 'Export collection',
          icon: faFileExport,
          onPress: () => navigation.navigate('VaultExport', {collectionId: id}),
        },
        ...extraActions,
      ]}
      deleteMessage="Its posts stay in your vault."
      onRename={newName => renameCollection(vault, id, newName)}
      onDelete={async () => {
        await deleteCollection(vault, id);
        onDeleted?.();
      }}
    />
  );
};
