import {memo, type ReactElement} from 'react';
import {View, type AccessibilityProps} from 'react-native';
import {useDownloadProgress} from '../../../lib/Stores/useDownloadStatus';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {getCardFrame} from '../../../styles/cardFrame';
import type {Post} from '../../../types/post';
import {MediaBadge} from '../MediaBadge';
import {MediaThumbnail} from '../MediaThumbnail';
import {PostStateChip} from '../PostStateChip';
import {ProgressBar} from '../ProgressBar';
import {Touchable} from '../Touchable';
import type {CardTexts} from './cardTexts';
import {PostCardLayout, THUMBNAIL_SIZE} from './PostCardLayout';
import {PostContentSummary} from './PostContentSummary';
import {PostLinkSummary} from './PostLinkSummary';

interface PostCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  post: Post;
  onPress(post: Post): void;
  onLongPress?(post: Post): void;
  /** Undefined outside the selection mode. */
  isSelected?: boolean;
  texts: CardTexts;
}

/** Memoized: every prop must keep its identity while the post is unchanged. */
export const PostCard = memo(
  ({
    post,
    onPress,
    onLongPress,
    isSelected,
    texts,
    accessibilityActions,
    onAccessibilityAction,
  }: PostCardProps) => {
    const styles = useStyles();
    const [firstItem] = post.media;
    const Summary = post.hasContent ? PostContentSummary : PostLinkSummary;
    return (
      <Touchable
        testID="post-card"
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={onAccessibilityAction}
        feedback="highlight"
        onPress={() => onPress(post)}
        onLongPress={onLongPress && (() => onLongPress(post))}
        style={[styles.card, isSelected && styles.selected]}>
        <PostCardLayout
          thumbnail={
            firstItem && (
              <MediaThumbnail item={firstItem} style={styles.thumbnail}>
                <MediaBadge
                  kind={firstItem.kind}
                  durationSec={firstItem.durationSec}
                  itemCount={post.media.length}
                />
              </MediaThumbnail>
            )
          }
          rating={post.rating}
          tagNames={post.tags.map(tag => tag.name)}
          matchingTagNames={texts.matchingTagNames}
          stateChip={<PostStateChip post={post} />}>
          <Summary post={post} isSelected={isSelected} texts={texts} />
        </PostCardLayout>
        {post.state === 'archiving' && (
          <DownloadProgress key={post.id} post={post} />
        )}
      </Touchable>
    );
  },
);

/** Hidden from screen readers, because the state chip gives the percentage. */
const DownloadProgress = ({post}: {post: Post}): ReactElement => (
  <View aria-hidden style={useStyles().progress}>
    <ProgressBar
      isEdge
      fraction={useDownloadProgress(post)}
      label="Download progress"
    />
  </View>
);

const useStyles = createThemedStyles(colors => ({
  card: getCardFrame(colors),
  selected: {borderColor: colors.accent},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE},
  progress: {position: 'absolute', left: 0, right: 0, bottom: 0},
}));
