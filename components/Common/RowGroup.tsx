import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {Card} from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between its children. */
export const RowGroup = ({children}: RowGroupProps): ReactElement => {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
}));
