import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {getCardFrame} from '../../styles/cardFrame';
import {SPACING} from '../../styles/metrics';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export const Card = ({
  isPadded = true,
  style,
  ...viewProps
}: CardProps): ReactElement => {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  card: getCardFrame(colors),
  padded: {gap: SPACING.md, padding: SPACING.lg},
}));
