import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {NavigationContext} from '@react-navigation/native';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {COMPACT_FONT_SCALE, SPACING} from '../../styles/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** Muted text beside the title, such as a count. */
  subtitle?: string;
  /** Buttons at the right edge. */
  actions?: ReactNode;
  /** Content below the title, such as a search field. It has no horizontal padding. */
  headerContent?: ReactNode;
  /** Replaces the back button with a cross, as in a selection mode. */
  closeAction?: {label: string; onPress(): void};
}

/** A pushed screen gets a back button; a tab, or a screen outside the navigator, gets the large title. */
export const ScreenHeader = ({
  title,
  subtitle,
  actions,
  headerContent,
  closeAction,
}: ScreenHeaderProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const leadingButton = closeAction ? (
    <IconButton icon={faXmark} {...closeAction} />
  ) : (
    navigation &&
    !isTab && (
      <IconButton
        icon={faChevronLeft}
        label="Back"
        onPress={() => navigation.goBack()}
      />
    )
  );
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <View style={styles.bar}>
        {leadingButton}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={leadingButton ? 'header' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="secondary"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {headerContent}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.md,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: {flexShrink: 1},
  subtitle: {maxWidth: '60%'},
}));
