import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {RADII, SPACING} from '../../../styles/metrics';
import {MEDIA_TYPE_LABELS} from '../../../lib/Helpers/postFilters';
import type {MediaItem, Post} from '../../../types/post';
import {MediaBadge} from '../MediaBadge';
import {MediaThumbnail} from '../MediaThumbnail';
import {SelectionMark} from '../SelectionMark';
import {Touchable} from '../Touchable';
import {useIsSelected, usePostListControls} from './postListContext';
import {usePostGestures} from './usePostGestures';

const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 2;

const getAspectRatio = ({width, height}: MediaItem): number =>
  width > 0 && height > 0
    ? Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO)
    : 1;

interface MediaTileProps {
  /** Must have media. */
  post: Post;
}

/** Shows the post's first media item of a filtered type. */
export const MediaTile = ({post}: MediaTileProps): ReactElement => {
  const styles = useStyles();
  const isSelected = useIsSelected(post.id);
  const {onPress, ...gestures} = usePostGestures(post.id);
  const item = useStore(
    usePostListControls().listStore,
    ({query}) =>
      post.media.find(({kind}) => query?.filter.mediaTypes.includes(kind)) ??
      post.media[0],
  );
  const label = [
    MEDIA_TYPE_LABELS[item.kind],
    post.authorName && `by ${post.authorName}`,
    item.altText,
  ];
  return (
    <Touchable
      {...gestures}
      testID="media-tile"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(post, item)}>
      <MediaThumbnail item={item} style={{aspectRatio: getAspectRatio(item)}}>
        {(item.kind !== 'image' || post.media.length > 1) && (
          <MediaBadge
            kind={item.kind}
            durationSec={item.durationSec}
            itemCount={post.media.length}
          />
        )}
        {isSelected !== undefined && (
          <View style={[styles.selection, isSelected && styles.selected]}>
            <SelectionMark isSelected={isSelected} isOverMedia />
          </View>
        )}
      </MediaThumbnail>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: SPACING.xs,
    borderRadius: RADII.thumbnail,
    borderWidth: 3,
    borderColor: colors.transparent,
  },
  selected: {borderColor: colors.accent},
}));
