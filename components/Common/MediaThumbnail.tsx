import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import type {ReactElement, ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {getThumbnailUri} from '../../lib/Services/Posts/readPosts';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {useVault} from '../../lib/Stores/vaultContext';
import {RADII} from '../../styles/metrics';
import type {MediaItem} from '../../types/post';
import {Icon} from './Icon';

interface MediaThumbnailProps {
  item: Pick<MediaItem, 'kind' | 'thumbnailPath'>;
  /** Must give it a size. */
  style: StyleProp<ViewStyle>;
  /** Overlays, such as a `MediaBadge`. */
  children?: ReactNode;
}

/** Shows the local thumbnail file only. The icon beneath it remains visible when there is none. */
export const MediaThumbnail = ({
  item,
  style,
  children,
}: MediaThumbnailProps): ReactElement => {
  const styles = useStyles();
  const uri = getThumbnailUri(useVault(), item);
  return (
    <View style={[styles.thumbnail, style]}>
      <Icon
        icon={item.kind === 'image' ? faImage : faFilm}
        size={24}
        tone="inactive"
      />
      {/* The key keeps a reused list cell from showing its previous picture. */}
      {uri && (
        <Image
          key={uri}
          aria-hidden
          source={{uri}}
          fadeDuration={0}
          style={styles.image}
        />
      )}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  image: {...StyleSheet.absoluteFill},
}));
