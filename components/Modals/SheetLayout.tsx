import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {
  ANIMATION_DURATION_MS,
  COMPACT_FONT_SCALE,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../styles/metrics';
import {AppText} from '../Common/AppText';
import {Button, type ButtonProps} from '../Common/Button';
import {useAnnouncement} from '../Common/useAnnouncement';
import {useSheetControls} from './sheetControls';
import {SheetRowList, type SheetRows} from './SheetRowList';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;
const SCROLL_EVENT_INTERVAL_MS = 16;

export interface SheetLayoutProps<Item> {
  title: string;
  subtitle?: string;
  headerAction?: Pick<
    ButtonProps,
    'label' | 'onPress' | 'isDisabled' | 'variant'
  >;
  /** False for a body that scrolls itself, such as a list. It then has no padding and needs a height. */
  isScrollable?: boolean;
  /** Buttons that stay below the body and above the keyboard. */
  footer?: ReactNode;
  /** A body of any number of rows. While it is set, it replaces `children`. */
  rows?: SheetRows<Item>;
  children?: ReactNode;
}

/** The header, body and footer inside a `SheetPortal`. Dragging the header down closes the sheet. */
export const SheetLayout = <Item,>({
  title,
  subtitle,
  headerAction,
  isScrollable = true,
  footer,
  rows,
  children,
}: SheetLayoutProps<Item>): ReactElement => {
  const styles = useStyles();
  const {dragOffset, onDismiss, canPinFooter} = useSheetControls();
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isOverflowing = bodyHeight > 0 && contentHeight - bodyHeight > 1;
  useAnnouncement(title);
  const isFooterPinned = canPinFooter || !isScrollable || rows !== undefined;

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onDismiss))
    .activeOffsetY(SPACING.sm)
    .onUpdate(event => {
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event, isSuccess) => {
      if (
        isSuccess &&
        onDismiss &&
        (event.translationY > CLOSE_DISTANCE ||
          event.velocityY > CLOSE_VELOCITY)
      ) {
        scheduleOnRN(onDismiss);
      }
      // `onDismiss` may keep the sheet open, for example to ask about unsaved text.
      dragOffset.set(withTiming(0, {duration: ANIMATION_DURATION_MS}));
    });

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    alwaysBounceVertical: false,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    onLayout: event => setBodyHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    contentContainerStyle: [styles.content, !rows && styles.spacedContent],
  };

  const renderBody = (): ReactElement => {
    if (rows) {
      return <SheetRowList {...rows} {...scrollProps} />;
    }
    return isScrollable ? (
      <ScrollView {...scrollProps}>
        {children}
        {!isFooterPinned && footer}
      </ScrollView>
    ) : (
      <View style={styles.shrinkable}>{children}</View>
    );
  };

  return (
    <View role="dialog" aria-label={title} style={styles.shrinkable}>
      <GestureDetector gesture={dragGesture}>
        <View
          collapsable={false}
          style={[
            styles.header,
            isOverflowing && isScrolled && styles.dividedHeader,
          ]}>
          <View style={[styles.handle, !onDismiss && styles.hidden]} />
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="sheetTitle"
              numberOfLines={3}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.title}>
              {title}
            </AppText>
            {headerAction && (
              <Button
                variant="quiet"
                {...headerAction}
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
      {renderBody()}
      {isFooterPinned && footer && (
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>
          {footer}
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  shrinkable: {flexShrink: 1},
  header: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.transparent,
  },
  dividedHeader: {borderBottomColor: colors.border},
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
  spacedContent: {gap: SPACING.md},
  content: {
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
