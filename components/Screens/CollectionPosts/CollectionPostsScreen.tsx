import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faFolderOpen} from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {getCollection} from '../../../lib/Services/Organizing/collections';
import type {Vault, VaultChange} from '../../../lib/Services/Vault/vault';
import {createPostQueryStore} from '../../../lib/Stores/postQueryStore';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import type {RootStackParamList} from '../../../types/navigation';
import {EmptyState} from '../../Common/EmptyState';
import {IconButton} from '../../Common/IconButton';
import {PostListScreen} from '../../Common/PostList/PostListScreen';
import {CollectionMenu} from '../../Modals/CollectionMenu';

const canChangeCollections = ({postIds}: VaultChange): boolean =>
  postIds === 'all' || postIds.length === 0;

export const CollectionPostsScreen = ({
  route,
  navigation,
}: NativeStackScreenProps<
  RootStackParamList,
  'CollectionPosts'
>): ReactElement => {
  const {collectionId} = route.params;
  const queryStore = useMemo(
    () => createPostQueryStore({collectionId}),
    [collectionId],
  );
  const {data: collection} = useVaultQuery(
    useCallback(
      (vault: Vault) => getCollection(vault, collectionId),
      [collectionId],
    ),
    canChangeCollections,
  );
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <>
      <PostListScreen
        title={collection?.name ?? 'Collection'}
        queryStore={queryStore}
        headerAction={
          collection && (
            <IconButton
              icon={faEllipsis}
              label="Collection options"
              onPress={() => setIsMenuVisible(true)}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={faFolderOpen}
            title="This collection is empty"
            message="In the Vault, touch and hold a post, select as many as you like, then tap Collect."
            action={{
              label: 'Go to Vault',
              onPress: () => navigation.popTo('Tabs', {screen: 'Vault'}),
            }}
          />
        }
      />
      {collection && (
        <CollectionMenu
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
          collection={collection}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
};
