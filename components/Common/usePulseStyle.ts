import {useEffect} from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** An opacity that pulses for as long as the component is mounted, except under Reduce Motion. */
export const usePulseStyle = (): ReturnType<
  typeof useAnimatedStyle<{opacity: number}>
> => {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}));
};
