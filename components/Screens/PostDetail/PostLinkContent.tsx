import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDate, formatUrl} from '../../../lib/Helpers/formatting';
import {useNetworkType} from '../../../lib/Stores/useDownloadStatus';
import {RADII, SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {AppText} from '../../Common/AppText';
import {IconTile} from '../../Common/IconTile';
import {PostStateChip} from '../../Common/PostStateChip';
import {Skeleton} from '../../Common/Skeleton';
import {PostStatusPanel} from './PostStatusPanel';

interface PostLinkContentProps {
  post: Post;
}

/** A post of which only the URL is known. */
export const PostLinkContent = ({post}: PostLinkContentProps): ReactElement => {
  const isOnline = useNetworkType() !== 'none';
  if (post.fetchOutcome === 'pending' && post.isFetchPrioritized && isOnline) {
    return (
      <>
        <PostSkeleton />
        <AppText variant="secondary" tone="muted" numberOfLines={1}>
          {`Loading ${formatUrl(post.url)}`}
        </AppText>
      </>
    );
  }
  return (
    <>
      <View style={styles.row}>
        <IconTile icon={faLink} tint="neutral" size={44} />
        <View style={styles.texts}>
          <AppText variant="row" weight="semibold">
            Link only
          </AppText>
          <AppText variant="secondary" tone="muted">
            {`Saved ${formatDate(post.savedAt)}`}
          </AppText>
        </View>
        <PostStateChip post={post} />
      </View>
      <AppText selectable>{formatUrl(post.url)}</AppText>
      <PostStatusPanel post={post} />
    </>
  );
};

export const PostSkeleton = (): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading post"
    style={styles.skeleton}>
    <View style={styles.row}>
      <Skeleton width={44} height={44} borderRadius={RADII.round} />
      <View style={[styles.texts, styles.lines]}>
        <Skeleton width="45%" height={14} />
        <Skeleton width="30%" />
      </View>
    </View>
    <Skeleton height={14} />
    <Skeleton width="70%" height={14} />
    <Skeleton height={200} borderRadius={RADII.card} />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flex: 1},
  lines: {gap: SPACING.sm},
  skeleton: {gap: SPACING.md},
});
