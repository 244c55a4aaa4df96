import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {RADII, SPACING} from '../../styles/metrics';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string; icon?: IconDefinition}[];
  value: Value;
  onChange(value: Value): void;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onAccentSoft' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={14} tone={tone} />}
              <AppText
                variant="secondary"
                weight="semibold"
                tone={tone}
                isCentered
                style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: {flex: 1, padding: SPACING.xs},
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: SPACING.xs,
    borderRadius: RADII.chip,
  },
  selected: {backgroundColor: colors.accentSoft},
  label: {flexShrink: 1},
}));
