import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {removeSheet, type SheetEntry} from '../../lib/Stores/sheetStore';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {ANIMATION_DURATION_MS, RADII, SPACING} from '../../styles/metrics';
import {useBackButton} from '../Common/useBackButton';
import {useKeyboardLayout} from '../Common/useKeyboardLayout';
import {SheetControlsContext, type DismissOverride} from './sheetControls';

interface SheetFrameProps {
  sheet: SheetEntry;
  isTopmost: boolean;
}

/** The backdrop and the sliding panel of one sheet. */
export const SheetFrame = ({
  sheet: {id, content, onClose, isClosing},
  isTopmost,
}: SheetFrameProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(useWindowDimensions().height);
  const visibility = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const {bottomInset, canPinFooter} = useKeyboardLayout();
  const [dismissOverride, setDismissOverride] =
    useState<DismissOverride | null>(null);
  const onDismiss = dismissOverride?.onDismiss ?? onClose;
  // A sheet inside this one renders the host again. A new value would render that sheet in a loop.
  const controls = useMemo(
    () => ({dragOffset, onDismiss, setDismissOverride, canPinFooter}),
    [dragOffset, onDismiss, canPinFooter],
  );

  useEffect(() => {
    visibility.set(
      withTiming(isClosing ? 0 : 1, {duration: ANIMATION_DURATION_MS}),
    );
    if (isClosing) {
      const timer = setTimeout(() => removeSheet(id), ANIMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [id, isClosing, visibility]);

  useBackButton(isTopmost, onDismiss);

  const backdropStyle = useAnimatedStyle(() => ({opacity: visibility.get()}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (1 - visibility.get()) * panelHeight + dragOffset.get()},
    ],
  }));

  return (
    <View
      aria-hidden={!isTopmost}
      accessibilityViewIsModal={isTopmost}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          disabled={!onDismiss}
          onPress={() => onDismiss?.()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          {
            paddingTop: insets.top + SPACING.xl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <Animated.View
          onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
          style={[
            styles.panel,
            {paddingBottom: Math.max(bottomInset, SPACING.sm)},
            panelStyle,
          ]}>
          <SheetControlsContext value={controls}>
            {content}
          </SheetControlsContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  closing: {pointerEvents: 'box-only'},
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
