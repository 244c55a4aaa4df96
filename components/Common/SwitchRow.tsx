import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles, useTheme} from '../../lib/Stores/useTheme';
import {ANIMATION_DURATION_MS, RADII} from '../../styles/metrics';
import {Row, type RowProps} from './Row';

const THUMB_SIZE = 26;
const THUMB_OFFSET = 18;
const TRACK_PADDING = 2;

interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'subtitleTone' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch, so it is one touch target and one element for screen readers. */
export const SwitchRow = ({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement => {
  const styles = useStyles();
  const {isDark} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_OFFSET : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View
            style={[
              styles.thumb,
              isDark && styles.darkThumb,
              value && styles.thumbOn,
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
    backgroundColor: colors.inactive,
  },
  trackOn: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.onScrim,
  },
  darkThumb: {backgroundColor: colors.textMuted},
  thumbOn: {backgroundColor: colors.onAccent},
}));
