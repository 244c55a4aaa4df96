import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {formatDuration} from '../../../lib/Helpers/formatting';
import type {Playback} from '../../../lib/Stores/usePlayback';
import {createThemedStyles} from '../../../lib/Stores/useTheme';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../../styles/metrics';

const THUMB_SIZE = 12;
/** A screen reader moves the position by this fraction of the duration. */
const STEP_FRACTION = 0.1;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

const clampFraction = (fraction: number): number =>
  Math.min(Math.max(fraction, 0), 1);

interface SeekSliderProps {
  playback: Playback;
}

export const SeekSlider = ({
  playback: {positionSec, durationSec, seek, setIsScrubbing},
}: SeekSliderProps): ReactElement => {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const fraction = durationSec && clampFraction(positionSec / durationSec);
  const seekToFraction = (newFraction: number): void =>
    seek(clampFraction(newFraction) * durationSec);
  const seekToTouch = ({x}: {x: number}): void => seekToFraction(x / width);

  // Seeking is a call into the player, so these callbacks run on the JavaScript thread.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SPACING.xs, SPACING.xs])
      .onStart(() => setIsScrubbing(true))
      .onUpdate(seekToTouch)
      .onFinalize(() => setIsScrubbing(false)),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives the adjustable trait from this name only, not from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          seekToFraction(
            fraction + (actionName === 'increment' ? 1 : -1) * STEP_FRACTION,
          )
        }
        collapsable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}>
        <View style={styles.track} />
        <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
        <View style={[styles.thumb, {left: `${fraction * 100}%`}]} />
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(colors => {
  const bar = {
    position: 'absolute',
    height: 4,
    borderRadius: RADII.round,
    backgroundColor: colors.onScrim,
  } as const;
  return {
    slider: {
      flex: 1,
      minWidth: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      justifyContent: 'center',
      marginHorizontal: THUMB_SIZE / 2,
    },
    track: {...bar, width: '100%', opacity: 0.35},
    fill: bar,
    thumb: {
      ...bar,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      marginLeft: -THUMB_SIZE / 2,
    },
  };
});
