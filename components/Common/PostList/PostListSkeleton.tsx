import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../styles/metrics';
import {CellSkeleton, GRID_PADDING} from './PostListCell';

/** The heights of the tiles in each column. The list uses the length of the first column only. */
const COLUMNS = [
  [260, 110, 200, 170, 220],
  [120, 180, 280, 140, 220],
];

interface PostListSkeletonProps {
  isGrid: boolean;
}

export const PostListSkeleton = ({
  isGrid,
}: PostListSkeletonProps): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading posts"
    style={[styles.columns, isGrid && styles.grid]}>
    {COLUMNS.slice(0, isGrid ? 2 : 1).map((heights, columnIndex) => (
      <View key={columnIndex} style={styles.column}>
        {heights.map((height, index) => (
          <CellSkeleton key={index} isGrid={isGrid} tileHeight={height} />
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    paddingTop: SPACING.md,
  },
  grid: {paddingTop: GRID_PADDING, paddingHorizontal: GRID_PADDING},
  column: {flex: 1},
});
