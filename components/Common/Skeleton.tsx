import type {ReactElement} from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {createThemedStyles} from '../../lib/Stores/useTheme';
import {RADII, SPACING} from '../../styles/metrics';
import {RowGroup} from './RowGroup';
import {usePulseStyle} from './usePulseStyle';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

export const Skeleton = ({
  width = '100%',
  height = 12,
  borderRadius = RADII.chip,
  style,
}: SkeletonProps): ReactElement => (
  <Animated.View
    style={[
      useStyles().block,
      {width, height, borderRadius},
      style,
      usePulseStyle(),
    ]}
  />
);

interface RowGroupSkeletonProps {
  rowCount?: number;
}

export const RowGroupSkeleton = ({
  rowCount = 3,
}: RowGroupSkeletonProps): ReactElement => {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={32} height={32} />
            <View style={styles.lines}>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  block: {backgroundColor: colors.border},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
  },
  lines: {flex: 1, gap: SPACING.sm},
}));
