import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {describeMediaItem} from '../../../lib/Helpers/mediaItems';
import {useImageLoad} from '../../../lib/Stores/useImageLoad';
import type {MediaSource} from '../../../lib/Stores/useMediaSource';
import type {MediaItem} from '../../../types/post';
import {Touchable} from '../Touchable';
import {MediaErrorNotice} from './MediaNotice';
import {ImageSurface} from './MediaSurface';

interface InlineImageProps {
  item: MediaItem;
  source: MediaSource;
  onOpen(): void;
  isCompact: boolean;
}

/** Fills its parent. */
export const InlineImage = ({
  item,
  source,
  onOpen,
  isCompact,
}: InlineImageProps): ReactElement => {
  const imageLoad = useImageLoad(source);
  return (
    <>
      <Touchable
        label={describeMediaItem(item)}
        onPress={onOpen}
        style={StyleSheet.absoluteFill}>
        <ImageSurface item={item} imageLoad={imageLoad} resizeMode="cover" />
      </Touchable>
      <MediaErrorNotice
        source={source}
        hasFailed={imageLoad.hasFailed}
        onRetry={imageLoad.load}
        isCompact={isCompact}
      />
    </>
  );
};
