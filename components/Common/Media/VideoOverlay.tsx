import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {MediaSource} from '../../../lib/Stores/useMediaSource';
import type {Playback} from '../../../lib/Stores/usePlayback';
import {createThemedStyles, useTheme} from '../../../lib/Stores/useTheme';
import {RADII} from '../../../styles/metrics';
import type {MediaItem} from '../../../types/post';
import {Touchable} from '../Touchable';
import {MediaErrorNotice} from './MediaNotice';

interface VideoOverlayProps {
  item: MediaItem;
  source: MediaSource;
  playback: Playback;
}

/** The center of a player: an error, the play button of a poster, or the buffering indicator. */
export const VideoOverlay = ({
  item,
  source,
  playback,
}: VideoOverlayProps): ReactElement => {
  const styles = useStyles();
  const {colors} = useTheme();
  const isPosterShown = playback.viewProps === null;

  if (isPosterShown && (source.uri === null || playback.hasFailed)) {
    return (
      <MediaErrorNotice
        source={source}
        hasFailed={playback.hasFailed}
        onRetry={playback.play}
      />
    );
  }
  return (
    <View style={styles.overlay}>
      {isPosterShown && (
        <Touchable
          label={item.kind === 'gif' ? 'Play GIF' : 'Play video'}
          onPress={playback.play}
          style={[styles.circle, styles.playButton]}>
          <FontAwesomeIcon
            icon={faPlay}
            size={22}
            color={colors.mediaBackground}
          />
        </Touchable>
      )}
      {playback.isBuffering && (
        <View style={[styles.circle, styles.buffering]}>
          <ActivityIndicator aria-label="Loading" color={colors.onScrim} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  playButton: {
    paddingLeft: 2,
    borderWidth: 1,
    borderColor: colors.shadow,
    backgroundColor: colors.onScrim,
  },
  buffering: {backgroundColor: colors.scrim, pointerEvents: 'none'},
}));
