import {useContext, useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {
  ANIMATION_DURATION_MS,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../styles/metrics';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {useAnnouncement} from '../Common/useAnnouncement';
import {SheetControlsContext} from './SheetFrame';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export interface SheetLayoutProps {
  title: string;
  subtitle?: string;
  headerAction?: {label: string; onPress(): void; isDisabled?: boolean};
  /** False for a body that scrolls itself, such as a list. It then has no padding and needs a height. */
  isScrollable?: boolean;
  /** Buttons that stay below the body and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The header, body and footer inside a `SheetPortal`. Dragging the header down closes the sheet. */
export const SheetLayout = ({
  title,
  subtitle,
  headerAction,
  isScrollable = true,
  footer,
  children,
}: SheetLayoutProps): ReactElement => {
  const styles = useStyles();
  const controls = useContext(SheetControlsContext);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = bodyHeight > 0 && contentHeight - bodyHeight > 1;
  useAnnouncement(title);
  if (!controls) {
    throw new Error(
      `SheetLayout requires a SheetPortal ancestor: title=${title}`,
    );
  }
  const {dragOffset, onClose} = controls;

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onClose))
    .activeOffsetY(SPACING.sm)
    .onUpdate(event => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd(event => {
      if (
        onClose &&
        (event.translationY > CLOSE_DISTANCE ||
          event.velocityY > CLOSE_VELOCITY)
      ) {
        scheduleOnRN(onClose);
      }
      // `onClose` may keep the sheet open, for example to ask about unsaved text.
      dragOffset.set(withTiming(0, {duration: ANIMATION_DURATION_MS}));
    });

  return (
    <View role="dialog" aria-label={title} style={styles.shrinkable}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, !onClose && styles.hidden]} />
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="sheetTitle"
              numberOfLines={3}
              style={styles.title}>
              {title}
            </AppText>
            {headerAction && (
              <Button
                {...headerAction}
                variant="quiet"
                isCompact
                style={styles.headerAction}
              />
            )}
          </View>
          {!!subtitle && (
            <AppText variant="secondary" tone="muted" style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.shrinkable}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>
          {footer}
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  shrinkable: {flexShrink: 1},
  header: {paddingTop: SPACING.sm, paddingHorizontal: SPACING.page},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.inactive,
  },
  hidden: {opacity: 0},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  title: {flex: 1, paddingVertical: SPACING.sm},
  headerAction: {marginRight: -SPACING.md},
  subtitle: {marginTop: -SPACING.xs, marginBottom: SPACING.sm},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  dividedFooter: {borderTopColor: colors.border},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.sm,
  },
}));
