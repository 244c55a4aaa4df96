import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {getThumbnailUri} from '../../../lib/Services/Posts/readPosts';
import type {ImageLoad} from '../../../lib/Stores/useImageLoad';
import type {Playback} from '../../../lib/Stores/usePlayback';
import {useNativeViews, useVault} from '../../../lib/Stores/vaultContext';
import type {MediaItem} from '../../../types/post';

interface PosterProps {
  item: MediaItem;
  resizeMode: 'contain' | 'cover';
}

const Poster = ({item, resizeMode}: PosterProps): ReactElement | null => {
  const uri = getThumbnailUri(useVault(), item);
  return uri === null ? null : (
    <Image
      source={{uri}}
      resizeMode={resizeMode}
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
};

interface ImageSurfaceProps extends PosterProps {
  imageLoad: ImageLoad;
  isZoomable?: boolean;
}

/** Fills its parent with the image, over its thumbnail. */
export const ImageSurface = ({
  imageLoad: {uri, reportError},
  isZoomable,
  ...posterProps
}: ImageSurfaceProps): ReactElement => (
  <View aria-hidden style={styles.surface}>
    <Poster {...posterProps} />
    {uri !== null && (
      <Image
        testID="media-image"
        source={{uri}}
        resizeMode={posterProps.resizeMode}
        resizeMethod="resize"
        onError={reportError}
        style={isZoomable ? styles.zoomable : StyleSheet.absoluteFill}
      />
    )}
  </View>
);

interface VideoSurfaceProps extends PosterProps {
  playback: Playback;
}

/** Fills its parent with the video, over its poster. `resizeMode` applies until the video starts. */
export const VideoSurface = ({
  item,
  resizeMode,
  playback: {viewProps},
}: VideoSurfaceProps): ReactElement => {
  const {VideoView} = useNativeViews();
  return (
    <View aria-hidden style={styles.surface}>
      <Poster item={item} resizeMode={viewProps ? 'contain' : resizeMode} />
      {viewProps && (
        <VideoView {...viewProps} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  surface: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  // A phone decodes an image at its layout size. Twice that size keeps it sharp when zoomed.
  zoomable: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{scale: 0.5}],
  },
});
