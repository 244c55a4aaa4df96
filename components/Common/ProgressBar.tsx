import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {ANIMATION_DURATION_MS, RADII} from '../../styles/metrics';
import {usePulseStyle} from './usePulseStyle';

interface ProgressBarProps {
  /** From 0 to 1; null while the total is unknown. */
  fraction: number | null;
  label: string;
  /** A thin line without a track, for the edge of a card. */
  isEdge?: boolean;
}

export const ProgressBar = ({
  fraction,
  label,
  isEdge,
}: ProgressBarProps): ReactElement => {
  const styles = useStyles();
  const percent =
    fraction === null
      ? undefined
      : Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={isEdge ? styles.edge : styles.track}>
      {percent === undefined ? (
        <IndeterminateFill />
      ) : (
        <Fill percent={percent} />
      )}
    </View>
  );
};

const Fill = ({percent}: {percent: number}): ReactElement => {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {scaleX: withTiming(percent / 100, {duration: ANIMATION_DURATION_MS})},
    ],
  }));
  return <Animated.View style={[useStyles().fill, scaleStyle]} />;
};

const IndeterminateFill = (): ReactElement => (
  <Animated.View style={[useStyles().indeterminateFill, usePulseStyle()]} />
);

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: colors.accentSoft,
  },
  edge: {height: 3},
  fill: {flex: 1, transformOrigin: 'left', backgroundColor: colors.accent},
  indeterminateFill: {flex: 1, backgroundColor: colors.inactive},
}));
