import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../lib/Stores/useTheme';
import {SPACING} from '../../styles/metrics';
import {TINTS, type Tint} from '../../styles/tones';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';

interface StateChipProps {
  label: string;
  icon: IconDefinition;
  /** Without a tint the chip is muted text. */
  tint?: Tint;
}

export const StateChip = ({
  label,
  icon,
  tint,
}: StateChipProps): ReactElement => {
  const {colors} = useTheme();
  const tone = tint ? TINTS[tint].tone : 'muted';
  return (
    <View
      style={[
        styles.chip,
        tint && [
          styles.tinted,
          {backgroundColor: colors[TINTS[tint].background]},
        ],
      ]}>
      <Icon icon={icon} size={12} tone={tone} />
      <AppText
        variant="caption"
        weight={tint ? 'semibold' : 'medium'}
        tone={tone}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 22,
  },
  tinted: {paddingHorizontal: SPACING.sm, borderRadius: 6},
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
