import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {isVideoFile} from '../../../lib/Helpers/mediaItems';
import {
  getFrameAspectRatio,
  groupMediaRows,
} from '../../../lib/Helpers/mediaLayout';
import {useMediaSource} from '../../../lib/Stores/useMediaSource';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {RADII} from '../../../styles/metrics';
import type {MediaItem, Post} from '../../../types/post';
import {Icon} from '../Icon';
import {AltTextButton} from './AltTextButton';
import {InlineImage} from './InlineImage';
import {InlineVideo} from './InlineVideo';

const TILE_GAP = 3;

interface MediaGalleryProps {
  post: Post;
  items: readonly MediaItem[];
}

/** The items of a row have one height and their own aspect ratios, so no space changes when they load. */
export const MediaGallery = ({
  post,
  items,
}: MediaGalleryProps): ReactElement | null => {
  const styles = useStyles();
  // In landscape, a gallery of the full width would be taller than the screen.
  const maxWidth = useWindowDimensions().height;
  return items.length === 0 ? null : (
    <View style={[styles.gallery, {maxWidth}]}>
      {groupMediaRows(items).map(row => (
        <View
          key={row[0].id}
          style={[
            styles.row,
            {
              aspectRatio: row.reduce(
                (sum, item) => sum + getFrameAspectRatio(item),
                0,
              ),
            },
          ]}>
          {row.map(item => (
            <MediaTile
              key={item.id}
              post={post}
              item={item}
              isCompact={row.length > 1}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

interface MediaTileProps {
  post: Post;
  item: MediaItem;
  /** True when the item shares its row. */
  isCompact: boolean;
}

const MediaTile = ({post, item, isCompact}: MediaTileProps): ReactElement => {
  const styles = useStyles();
  const navigation = useNavigation();
  const source = useMediaSource(post, item);
  const openViewer = (): void =>
    navigation.navigate('MediaViewer', {postId: post.id, mediaId: item.id});
  // Flex factors that sum to less than 1 would leave a part of the row empty.
  const flex = 100 * getFrameAspectRatio(item);
  return (
    <View style={[styles.tile, {flex}]}>
      {item.kind === 'image' && (source.uri !== null || isCompact) && (
        <View style={styles.placeholder}>
          <Icon icon={faImage} size={32} tone="inactive" />
        </View>
      )}
      {isVideoFile(item) ? (
        <InlineVideo item={item} source={source} onOpen={openViewer} />
      ) : (
        <InlineImage
          item={item}
          source={source}
          onOpen={openViewer}
          isCompact={isCompact}
        />
      )}
      {item.altText !== '' && (
        <View style={styles.altText}>
          <AltTextButton altText={item.altText} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  gallery: {gap: TILE_GAP, overflow: 'hidden', borderRadius: RADII.card},
  row: {flexDirection: 'row', gap: TILE_GAP, width: '100%'},
  tile: {overflow: 'hidden', backgroundColor: colors.surfaceMuted},
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  altText: {position: 'absolute', top: 0, right: 2},
}));
