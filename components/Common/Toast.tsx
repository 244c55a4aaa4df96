import {useEffect, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {dismissToast, type ToastEntry} from '../../lib/Stores/toastStore';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {ANIMATION_DURATION_MS, RADII, SPACING} from '../../styles/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const SLIDE_DISTANCE = 12;

interface ToastProps {
  toast: ToastEntry;
}

export const Toast = ({
  toast: {id, message, action, durationMs},
}: ToastProps): ReactElement => {
  const styles = useStyles();
  const visibility = useSharedValue(0);
  useAnnouncement(action ? `${message}. ${action.label} available.` : message);

  useEffect(() => {
    const timing = {duration: ANIMATION_DURATION_MS};
    visibility.set(withTiming(1, timing));
    const fadeTimer = setTimeout(
      () => visibility.set(withTiming(0, timing)),
      durationMs - ANIMATION_DURATION_MS,
    );
    const dismissTimer = setTimeout(() => dismissToast(id), durationMs);
    return () => {
      clearTimeout(fadeTimer);
      clearTimeout(dismissTimer);
    };
  }, [id, durationMs, visibility]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{translateY: (1 - visibility.get()) * SLIDE_DISTANCE}],
  }));

  return (
    // A toast without an action lets touches through to the control below it.
    <Animated.View
      role="status"
      style={[styles.toast, !action && styles.untouchable, animatedStyle]}>
      <AppText tone="inverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
          style={styles.action}>
          <AppText tone="inverse" weight="bold">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
  },
  untouchable: {pointerEvents: 'none'},
  message: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  action: {
    alignSelf: 'stretch',
    maxWidth: '50%',
    paddingHorizontal: SPACING.lg,
  },
}));
