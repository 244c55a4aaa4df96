import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {formatCount, formatNumber} from '../../lib/Helpers/formatting';
import {MAX_COLLECTION_NAME_LENGTH} from '../../lib/Helpers/userText';
import {
  addPostsToCollection,
  countPostsByCollection,
  createCollection,
  listCollections,
  removePostsFromCollection,
} from '../../lib/Services/Organizing/collections';
import type {Vault} from '../../lib/Services/Vault/vault';
import {useAction} from '../../lib/Stores/useAction';
import {usePostSetQuery} from '../../lib/Stores/usePostSetQuery';
import {useTheme} from '../../lib/Stores/useTheme';
import {useVault} from '../../lib/Stores/vaultContext';
import type {CollectionSummary} from '../../types/organizing';
import {Button} from '../Common/Button';
import {EmptyState} from '../Common/EmptyState';
import {ErrorState} from '../Common/ErrorState';
import {IconTile} from '../Common/IconTile';
import {MediaThumbnail} from '../Common/MediaThumbnail';
import {Row} from '../Common/Row';
import {SelectionMark} from '../Common/SelectionMark';
import {RowGroupSkeleton} from '../Common/Skeleton';
import {NameSheet} from './NameSheet';
import {
  describePosts,
  type PostsFormProps,
  type PostsSheetProps,
} from './postsSheet';
import {SheetLayout} from './SheetLayout';
import {SheetPortal} from './SheetPortal';

const COVER_SIZE = 40;

interface CollectionChoice extends CollectionSummary {
  /** How many of the sheet's posts the collection holds. */
  memberCount: number;
}

const listCollectionChoices = async (
  vault: Vault,
  postIds: readonly string[],
): Promise<CollectionChoice[]> => {
  const memberCounts = await countPostsByCollection(vault, postIds);
  return (await listCollections(vault)).map(collection => ({
    ...collection,
    memberCount: memberCounts[collection.id] ?? 0,
  }));
};

export const CollectionSheet = ({
  isVisible,
  ...formProps
}: PostsSheetProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={formProps.onClose}>
    <CollectionForm {...formProps} />
  </SheetPortal>
);

const CollectionForm = ({onClose, postIds}: PostsFormProps): ReactElement => {
  const vault = useVault();
  const {
    data: choices,
    hasFailed,
    reload,
  } = usePostSetQuery(listCollectionChoices, postIds);
  const [isNaming, setIsNaming] = useState(false);
  const addPosts = useAction(
    (collectionId: string) =>
      addPostsToCollection(vault, postIds, collectionId),
    "Couldn't add to the new collection. Tap it to try again.",
  );

  return (
    <>
      <SheetLayout
        title="Collections"
        subtitle={`Choose where to keep ${describePosts(postIds)}`}
        headerAction={{label: 'Done', onPress: onClose}}
        rows={
          choices?.length
            ? {
                items: choices,
                getKey: choice => choice.id,
                renderRow: choice => (
                  <CollectionRow choice={choice} postIds={postIds} />
                ),
              }
            : undefined
        }
        footer={
          <Button
            label="New collection"
            icon={faPlus}
            variant="secondary"
            onPress={() => setIsNaming(true)}
          />
        }>
        {!choices &&
          (hasFailed ? (
            <ErrorState
              title="Couldn't load your collections"
              message="Nothing was changed."
              onRetry={reload}
            />
          ) : (
            <RowGroupSkeleton rowCount={2} />
          ))}
        {choices?.length === 0 && (
          <EmptyState
            icon={faFolder}
            title="No collections yet"
            message="Create one to keep related posts together."
          />
        )}
      </SheetLayout>
      <NameSheet
        isVisible={isNaming}
        onClose={() => setIsNaming(false)}
        title="New collection"
        label="Collection name"
        characterLimit={MAX_COLLECTION_NAME_LENGTH}
        submitLabel="Create and add"
        onSubmit={async name =>
          addPosts.run((await createCollection(vault, name)).id)
        }
      />
    </>
  );
};

interface CollectionRowProps {
  choice: CollectionChoice;
  postIds: readonly string[];
}

/** A tap adds all the posts, or removes them when the collection holds all of them. */
const CollectionRow = ({
  choice: {id, name, covers, postCount, memberCount},
  postIds,
}: CollectionRowProps): ReactElement => {
  const vault = useVault();
  const {colors} = useTheme();
  const hasAll = memberCount === postIds.length;
  const hasSome = memberCount > 0 && !hasAll;
  const toggle = useAction(
    () =>
      hasAll
        ? removePostsFromCollection(vault, postIds, id)
        : addPostsToCollection(vault, postIds, id),
    "Couldn't change this collection. Try again.",
  );
  return (
    <Row
      role="checkbox"
      aria-checked={hasSome ? 'mixed' : hasAll}
      title={name}
      subtitle={
        hasSome
          ? `Has ${formatNumber(memberCount)} of the ${formatNumber(postIds.length)} selected`
          : formatCount(postCount, 'post')
      }
      leading={
        covers.length > 0 ? (
          <MediaThumbnail item={covers[0]} style={styles.cover} />
        ) : (
          <IconTile icon={faFolder} size={COVER_SIZE} />
        )
      }
      trailing={
        toggle.isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <SelectionMark isSelected={hasAll} isMixed={hasSome} />
        )
      }
      onPress={toggle.run}
    />
  );
};

const styles = StyleSheet.create({
  cover: {width: COVER_SIZE, height: COVER_SIZE},
});
