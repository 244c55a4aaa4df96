import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {RADII, SPACING, TOUCH_TARGET_SIZE} from '../../styles/metrics';
import type {Tone} from '../../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress(): void;
  /** `square` stands beside a field, `scrim` over media; `plain` has no background. */
  variant?: 'round' | 'square' | 'plain' | 'scrim';
  tone?: Tone;
  badgeCount?: number;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'round',
  tone = variant === 'scrim' ? 'onScrim' : 'default',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={styles.target}>
      <View style={[styles.shape, styles[variant]]}>
        <Icon icon={icon} tone={tone} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText
            variant="tab"
            weight="bold"
            tone="onAccent"
            maxFontSizeMultiplier={1}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  target: {alignItems: 'center'},
  shape: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  round: {backgroundColor: colors.surfaceMuted},
  square: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  plain: {backgroundColor: colors.transparent},
  scrim: {backgroundColor: colors.scrim},
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
