import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import {ErrorBoundary} from '../ErrorBoundary';
import {PostCardSkeleton} from '../PostCard/PostCardSkeleton';
import {Skeleton} from '../Skeleton';
import {MediaTile} from './MediaTile';
import {usePostListControls} from './postListContext';
import {SwipeableCard} from './SwipeableCard';
import {UnreadablePost} from './UnreadablePost';

/** Half the gap between two tiles. */
export const TILE_MARGIN = 3;

export const GRID_PADDING = SPACING.sm - TILE_MARGIN;

interface PostListCellProps {
  postId: string;
  isGrid: boolean;
}

/** Subscribes to its own post, so that a change to another post does not render it. */
export const PostListCell = memo(({postId, isGrid}: PostListCellProps) => {
  const {logError} = useVault();
  const post = useStore(usePostListControls().listStore, state =>
    state.postsById.get(postId),
  );
  if (!post) {
    return <CellSkeleton isGrid={isGrid} />;
  }
  return (
    <View style={isGrid ? styles.tile : styles.card}>
      <ErrorBoundary
        resetKey={post}
        onError={logError}
        fallback={<UnreadablePost post={post} isGrid={isGrid} />}>
        {isGrid ? <MediaTile post={post} /> : <SwipeableCard post={post} />}
      </ErrorBoundary>
    </View>
  );
});

interface CellSkeletonProps {
  isGrid: boolean;
  tileHeight?: number;
}

export const CellSkeleton = ({
  isGrid,
  tileHeight = 180,
}: CellSkeletonProps): ReactElement =>
  isGrid ? (
    <View style={styles.tile}>
      <Skeleton height={tileHeight} />
    </View>
  ) : (
    <View style={[styles.card, styles.inset]}>
      <PostCardSkeleton />
    </View>
  );

const styles = StyleSheet.create({
  tile: {padding: TILE_MARGIN},
  card: {paddingBottom: SPACING.cardGap},
  inset: {paddingHorizontal: SPACING.page},
});
