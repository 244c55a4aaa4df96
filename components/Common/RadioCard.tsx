import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {RADII, SPACING} from '../../styles/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface RadioCardProps {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
  isDisabled?: boolean;
}

export const RadioCard = ({
  title,
  description,
  isSelected,
  ...touchableProps
}: RadioCardProps): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.texts}>
        <AppText variant="row" tone={isSelected ? 'onAccentSoft' : 'default'}>
          {title}
        </AppText>
        {!!description && (
          <AppText
            variant="secondary"
            tone={isSelected ? 'onAccentSoft' : 'muted'}>
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  radio: {
    width: 20,
    height: 20,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  selectedRadio: {
    borderWidth: 6,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent,
  },
  texts: {flex: 1, gap: 2},
}));
