import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../lib/Helpers/formatting';
import {ratePosts} from '../../lib/Services/Organizing/postEdits';
import {getPost} from '../../lib/Services/Posts/readPosts';
import type {Vault} from '../../lib/Services/Vault/vault';
import {showToast} from '../../lib/Stores/toastStore';
import {useAction} from '../../lib/Stores/useAction';
import {usePostSetQuery} from '../../lib/Stores/usePostSetQuery';
import {useVault} from '../../lib/Stores/vaultContext';
import {Button} from '../Common/Button';
import {ProgressBar} from '../Common/ProgressBar';
import {StarRatingInput} from '../Common/StarRating';
import {
  describePosts,
  type PostsFormProps,
  type PostsSheetProps,
} from './postsSheet';
import {SheetLayout} from './SheetLayout';
import {SheetPortal} from './SheetPortal';

/** A selection starts with no star marked. */
const getShownRating = async (
  vault: Vault,
  postIds: readonly string[],
): Promise<number> =>
  postIds.length === 1 ? ((await getPost(vault, postIds[0]))?.rating ?? 0) : 0;

export const RatingSheet = ({
  isVisible,
  ...formProps
}: PostsSheetProps): ReactElement => (
  <SheetPortal isVisible={isVisible} onClose={formProps.onClose}>
    <RatingForm {...formProps} />
  </SheetPortal>
);

const RatingForm = ({onClose, postIds}: PostsFormProps): ReactElement => {
  const vault = useVault();
  const {data: shownRating = 0} = usePostSetQuery(getShownRating, postIds);
  const rate = useAction(async (rating: number) => {
    await ratePosts(vault, postIds, rating);
    onClose();
    showToast({
      message:
        rating === 0
          ? 'Rating cleared'
          : `Rated ${formatCount(rating, 'star')}`,
    });
  }, "Couldn't save the rating. Try again.");

  return (
    <SheetLayout
      title={`Rate ${describePosts(postIds)}`}
      headerAction={{label: 'Cancel', onPress: onClose}}
      footer={
        <Button
          label="Clear rating"
          variant="secondary"
          onPress={() => rate.run(0)}
        />
      }>
      <View style={styles.stars}>
        {rate.isBusy ? (
          <ProgressBar fraction={null} label="Saving the rating" />
        ) : (
          <View style={styles.centered}>
            <StarRatingInput rating={shownRating} onChange={rate.run} isLarge />
          </View>
        )}
      </View>
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  stars: {minHeight: 64, justifyContent: 'center'},
  centered: {alignItems: 'center'},
});
