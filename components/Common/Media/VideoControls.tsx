import {faPause} from '@fortawesome/free-solid-svg-icons/faPause';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faVolumeHigh} from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import {faVolumeXmark} from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDuration} from '../../../lib/Helpers/formatting';
import type {Playback} from '../../../lib/Stores/usePlayback';
import {COMPACT_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {SeekSlider} from './SeekSlider';

interface PlayPauseButtonProps {
  playback: Playback;
  variant: 'plain' | 'scrim';
}

export const PlayPauseButton = ({
  playback: {isPlaying, play, pause},
  variant,
}: PlayPauseButtonProps): ReactElement => (
  <IconButton
    icon={isPlaying ? faPause : faPlay}
    label={isPlaying ? 'Pause' : 'Play'}
    variant={variant}
    tone="onScrim"
    onPress={isPlaying ? pause : play}
  />
);

interface VideoControlsProps {
  playback: Playback;
  /** A further button at the right edge. */
  children?: ReactNode;
}

/** One row of controls, for a dark background. */
export const VideoControls = ({
  playback,
  children,
}: VideoControlsProps): ReactElement => (
  <View style={styles.controls}>
    <PlayPauseButton playback={playback} variant="plain" />
    <SeekSlider playback={playback} />
    <AppText
      variant="caption"
      tone="onScrim"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.time}>
      {`${formatDuration(playback.positionSec)} / ${formatDuration(playback.durationSec)}`}
    </AppText>
    <IconButton
      icon={playback.isMuted ? faVolumeXmark : faVolumeHigh}
      label={playback.isMuted ? 'Unmute' : 'Mute'}
      variant="plain"
      tone="onScrim"
      onPress={playback.toggleMute}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center'},
  time: {marginLeft: SPACING.xs, fontVariant: ['tabular-nums']},
});
