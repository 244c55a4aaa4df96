import {faFolder} from '@fortawesome/free-solid-svg-icons/faFolder';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {reportFailure} from '../../../lib/Helpers/reportFailure';
import {getCollection} from '../../../lib/Services/Organizing/collections';
import {ratePosts} from '../../../lib/Services/Organizing/postEdits';
import type {Vault} from '../../../lib/Services/Vault/vault';
import {showToast} from '../../../lib/Stores/toastStore';
import {useVaultFilters} from '../../../lib/Stores/useVaultFilters';
import {useVaultQuery} from '../../../lib/Stores/useVaultQuery';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {AppText} from '../../Common/AppText';
import {Chip, ChipGroup} from '../../Common/Chip';
import {RowGroup} from '../../Common/RowGroup';
import {StarRatingInput} from '../../Common/StarRating';
import {NoteField} from './NoteField';

interface OrganizeCardProps {
  post: Post;
  onEditTags(): void;
  onRevealNote(): void;
}

/** The user's own data on a post: rating, tags, collections and note. */
export const OrganizeCard = ({
  post,
  onEditTags,
  onRevealNote,
}: OrganizeCardProps): ReactElement => {
  const vault = useVault();
  const {filterByTag} = useVaultFilters();
  const hasTags = post.tags.length > 0;
  // Not `useAction`, which would drop a correction that is tapped during the write.
  const rate = (rating: number): Promise<void> =>
    ratePosts(vault, [post.id], rating).catch(error =>
      showToast({
        message: reportFailure(
          vault,
          error,
          "Couldn't save the rating. Try again.",
        ),
      }),
    );

  return (
    <RowGroup>
      <View style={styles.rating}>
        <AppText variant="row">Rating</AppText>
        <StarRatingInput rating={post.rating} onChange={rate} />
      </View>
      <View style={styles.chips}>
        <ChipGroup>
          {post.tags.map(tag => (
            <Chip
              key={tag.id}
              label={tag.name}
              accessibilityLabel={`Show posts tagged ${tag.name}`}
              isTinted
              onPress={() => filterByTag(tag.id)}
            />
          ))}
          <Chip
            label={hasTags ? 'Edit tags' : 'Add tag'}
            icon={hasTags ? faPen : faPlus}
            onPress={onEditTags}
          />
        </ChipGroup>
      </View>
      {post.collectionIds.length > 0 && (
        <View style={styles.chips}>
          <ChipGroup>
            {post.collectionIds.map(id => (
              <CollectionChip key={id} collectionId={id} />
            ))}
          </ChipGroup>
        </View>
      )}
      <NoteField post={post} onReveal={onRevealNote} />
    </RowGroup>
  );
};

interface CollectionChipProps {
  collectionId: string;
}

const CollectionChip = ({
  collectionId,
}: CollectionChipProps): ReactElement | null => {
  const navigation = useNavigation();
  const {data: collection} = useVaultQuery(
    useCallback(
      (vault: Vault) => getCollection(vault, collectionId),
      [collectionId],
    ),
  );
  return collection ? (
    <Chip
      label={collection.name}
      accessibilityLabel={`Open collection ${collection.name}`}
      icon={faFolder}
      onPress={() => navigation.navigate('CollectionPosts', {collectionId})}
    />
  ) : null;
};

const styles = StyleSheet.create({
  rating: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: 2,
    paddingVertical: SPACING.xs,
  },
  chips: {paddingHorizontal: 14, paddingVertical: SPACING.xs},
});
