import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {RADII, SPACING} from '../../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconDefinition;
  /** Makes the chip a checkbox; leave it out for a button. */
  isSelected?: boolean;
  /** Shows a cross; `onPress` removes. */
  isRemovable?: boolean;
  /** The selected look on a button. */
  isTinted?: boolean;
  accessibilityLabel?: string;
}

export const Chip = ({
  label,
  onPress,
  icon,
  isSelected,
  isRemovable,
  isTinted = isSelected || isRemovable,
  accessibilityLabel = isRemovable ? `Remove ${label}` : label,
}: ChipProps): ReactElement => {
  const styles = useStyles();
  const tone = isTinted ? 'onAccentSoft' : 'default';
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isTinted && styles.tinted]}>
        {icon && <Icon icon={icon} size={13} tone={tone} />}
        <AppText
          variant="secondary"
          weight={isTinted ? 'semibold' : 'medium'}
          tone={tone}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {isRemovable && <Icon icon={faXmark} size={12} tone={tone} />}
      </View>
    </Touchable>
  );
};

interface ChipGroupProps {
  children: ReactNode;
}

/** Wraps chips onto several lines. Their touch targets provide the vertical gap. */
export const ChipGroup = ({children}: ChipGroupProps): ReactElement => (
  <View style={useStyles().group}>{children}</View>
);

const useStyles = createThemedStyles(colors => ({
  target: {maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tinted: {borderColor: colors.accentSoft, backgroundColor: colors.accentSoft},
  label: {flexShrink: 1},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
}));
