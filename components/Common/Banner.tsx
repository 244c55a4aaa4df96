import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../lib/Stores/useTheme';
import {RADII, SPACING} from '../../styles/metrics';
import {TINTS, type Tint} from '../../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const DEFAULT_ICONS: Record<Tint, IconDefinition> = {
  info: faCircleInfo,
  neutral: faCircleInfo,
  success: faCircleCheck,
  warning: faTriangleExclamation,
  danger: faCircleExclamation,
};

interface BannerProps {
  tint?: Tint;
  icon?: IconDefinition;
  title?: string;
  message?: string;
  /** Truncates `message`, for a URL. */
  messageLineCount?: number;
  action?: {label: string; onPress(): void; accessibilityLabel?: string};
  onDismiss?(): void;
}

export const Banner = ({
  tint = 'info',
  icon = DEFAULT_ICONS[tint],
  title,
  message,
  messageLineCount,
  action,
  onDismiss,
}: BannerProps): ReactElement => {
  const {colors} = useTheme();
  const {background, tone} = TINTS[tint];
  // `role="status"` is not a live region on a phone.
  useAnnouncement(
    tint === 'danger' ? [title, message].filter(Boolean).join('. ') : null,
  );
  const minTextWidth =
    (messageLineCount ? 100 : 200) * useWindowDimensions().fontScale;
  const actionColor =
    colors[tint === 'info' || tint === 'neutral' ? 'accent' : tint];
  return (
    <View
      role="status"
      style={[
        styles.banner,
        onDismiss && styles.dismissible,
        {backgroundColor: colors[background]},
      ]}>
      <View style={styles.icon}>
        <Icon icon={icon} tone={tone} />
      </View>
      <View style={styles.content}>
        <View style={[styles.texts, {flexBasis: minTextWidth}]}>
          {!!title && (
            <AppText
              weight="semibold"
              tone={tone === 'muted' ? 'default' : tone}>
              {title}
            </AppText>
          )}
          {!!message && (
            <AppText
              variant="secondary"
              tone={tone}
              numberOfLines={messageLineCount}>
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            label={action.accessibilityLabel ?? action.label}
            onPress={action.onPress}
            style={styles.actionTarget}>
            <View style={[styles.action, {backgroundColor: actionColor}]}>
              <AppText variant="secondary" weight="semibold" tone="inverse">
                {action.label}
              </AppText>
            </View>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={faXmark}
          label="Dismiss"
          variant="plain"
          tone={tone}
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  dismissible: {paddingRight: 0},
  icon: {height: 44, justifyContent: 'center', marginRight: SPACING.md},
  // The action wraps below the text when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  actionTarget: {maxWidth: '100%'},
  action: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.control,
  },
});
