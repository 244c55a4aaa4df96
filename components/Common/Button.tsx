import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, useTheme} from '../../lib/Stores/useTheme';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../styles/metrics';
import {getToneColor} from '../../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

const VARIANT_TONES = {
  primary: 'onAccent',
  secondary: 'onAccentSoft',
  danger: 'inverse',
  quiet: 'accent',
  quietDanger: 'danger',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_TONES;
  icon?: IconDefinition;
  isBusy?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled,
  isCompact,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement => {
  const styles = useStyles();
  const {colors} = useTheme();
  const tone = VARIANT_TONES[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}>
      {isBusy && (
        <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />
      )}
      {!isBusy && icon && <Icon icon={icon} size={16} tone={tone} />}
      <AppText
        variant={isCompact ? 'body' : 'row'}
        weight="semibold"
        tone={tone}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: {minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md},
  primary: {backgroundColor: colors.accent},
  secondary: {backgroundColor: colors.accentSoft},
  danger: {backgroundColor: colors.danger},
  quiet: {backgroundColor: colors.transparent},
  quietDanger: {backgroundColor: colors.transparent},
  label: {flexShrink: 1},
}));
