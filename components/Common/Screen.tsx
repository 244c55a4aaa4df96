import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {SPACING} from '../../styles/metrics';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {useBottomBarReport} from './toastClearance';
import {useKeyboardLayout} from './useKeyboardLayout';

interface ScreenProps extends ScreenHeaderProps {
  /** False for a body that scrolls itself, such as a list. It then fills the screen without padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  /** Buttons that stay below the body and above the keyboard. */
  footer?: ReactNode;
  /** An `ActionBar`. */
  actionBar?: ReactNode;
  children: ReactNode;
}

export const Screen = ({
  isScrollable = true,
  scrollRef,
  contentStyle,
  footer,
  actionBar,
  children,
  ...headerProps
}: ScreenProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const keyboardLayout = useKeyboardLayout();
  // The tab bar covers the bottom inset, unless an action bar replaces it.
  const bottomInset = isTab && !actionBar ? 0 : keyboardLayout.bottomInset;
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  const isBottomBarPinned = keyboardLayout.canPinFooter || !isScrollable;
  const hasBottomBar = isBottomBarPinned && Boolean(footer || actionBar);
  useBottomBarReport(isTab || hasBottomBar);
  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <View style={[styles.body, sideInsets]}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              !hasBottomBar && {paddingBottom: SPACING.page + bottomInset},
              contentStyle,
            ]}>
            {children}
            {!isBottomBarPinned && footer}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {hasBottomBar && (
        <View
          style={[styles.bottomBar, sideInsets, {paddingBottom: bottomInset}]}>
          {footer && <View style={styles.footer}>{footer}</View>}
          {actionBar}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.page},
  bottomBar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.md,
  },
}));
