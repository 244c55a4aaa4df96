import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState, type ReactElement} from 'react';
import {MAX_COLLECTION_NAME_LENGTH} from '../../../lib/Helpers/userText';
import {
  createCollection,
  listCollections,
} from '../../../lib/Services/Organizing/collections';
import {useFocusedVaultQuery} from '../../../lib/Stores/useFocusedVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import {EmptyState} from '../../Common/EmptyState';
import {ErrorState} from '../../Common/ErrorState';
import {IconButton} from '../../Common/IconButton';
import {Screen} from '../../Common/Screen';
import {NameSheet} from '../../Modals/NameSheet';
import {CollectionList} from './CollectionList';
import {CollectionListSkeleton} from './CollectionListSkeleton';

export const CollectionsScreen = (): ReactElement => {
  const vault = useVault();
  const {
    data: collections,
    hasFailed,
    reload,
  } = useFocusedVaultQuery(listCollections);
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = (): void => setIsCreating(true);

  const renderBody = (): ReactElement => {
    if (hasFailed) {
      return (
        <ErrorState
          title="Couldn't load your collections"
          message="Nothing was changed."
          onRetry={reload}
        />
      );
    }
    if (!collections) {
      return <CollectionListSkeleton />;
    }
    return collections.length > 0 ? (
      <CollectionList storedCollections={collections} />
    ) : (
      <EmptyState
        icon={faFolderOpen}
        title="No collections yet"
        message="Group posts by trip, topic or project. A post can be in several collections."
        action={{
          label: 'Create a collection',
          icon: faPlus,
          onPress: startCreating,
        }}
      />
    );
  };

  return (
    <>
      <Screen
        title="Collections"
        actions={
          <IconButton
            icon={faPlus}
            label="New collection"
            onPress={startCreating}
          />
        }
        isScrollable={hasFailed || !collections?.length}>
        {renderBody()}
      </Screen>
      <NameSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        title="New collection"
        label="Name"
        placeholder="Trips to take"
        characterLimit={MAX_COLLECTION_NAME_LENGTH}
        submitLabel="Create"
        onSubmit={name => createCollection(vault, name)}
      />
    </>
  );
};
