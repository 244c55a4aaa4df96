import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {describeMediaItem} from '../../../lib/Helpers/mediaItems';
import type {MediaSource} from '../../../lib/Stores/useMediaSource';
import {usePlayback} from '../../../lib/Stores/usePlayback';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import type {MediaItem} from '../../../types/post';
import {IconButton} from '../IconButton';
import {MediaBadge} from '../MediaBadge';
import {Touchable} from '../Touchable';
import {VideoSurface} from './MediaSurface';
import {PlayPauseButton, VideoControls} from './VideoControls';
import {VideoOverlay} from './VideoOverlay';

interface InlineVideoProps {
  item: MediaItem;
  source: MediaSource;
  onOpen(): void;
}

/** Fills its parent. A tap on a playing video shows or hides the controls; any other tap opens the viewer. */
export const InlineVideo = ({
  item,
  source,
  onOpen,
}: InlineVideoProps): ReactElement => {
  const styles = useStyles();
  const isGif = item.kind === 'gif';
  const playback = usePlayback(item, source, {
    isActive: useIsFocused(),
    shouldAutoPlay: isGif,
  });
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const hasView = playback.viewProps !== null;
  const isVideoPlaying = !isGif && playback.isPlaying;
  const hasControls =
    hasView && !isGif && !(isVideoPlaying && areControlsHidden);

  return (
    <View style={[styles.player, hasView && styles.started]}>
      <Touchable
        label={
          isVideoPlaying
            ? `${hasControls ? 'Hide' : 'Show'} controls`
            : describeMediaItem(item)
        }
        onPress={
          isVideoPlaying ? () => setAreControlsHidden(hasControls) : onOpen
        }
        style={StyleSheet.absoluteFill}>
        <VideoSurface item={item} playback={playback} resizeMode="cover" />
      </Touchable>
      <VideoOverlay item={item} source={source} playback={playback} />
      {(isGif || !hasView) && (
        <MediaBadge kind={item.kind} durationSec={item.durationSec} />
      )}
      {isGif && hasView && (
        <View style={styles.gifControl}>
          <PlayPauseButton playback={playback} variant="scrim" />
        </View>
      )}
      {hasControls && (
        <View style={styles.controls}>
          <VideoControls playback={playback}>
            <IconButton
              icon={faExpand}
              label="Full screen"
              variant="plain"
              tone="onScrim"
              onPress={onOpen}
            />
          </VideoControls>
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  player: {flex: 1},
  started: {backgroundColor: colors.mediaBackground},
  gifControl: {position: 'absolute', right: 0, bottom: 0},
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.scrim,
  },
}));
