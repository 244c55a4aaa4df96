import type {ReactElement} from 'react';
import {StyleSheet, type ViewProps} from 'react-native';
import {Card} from './Card';

interface RowGroupCellProps extends ViewProps {
  index: number;
  rowCount: number;
}

/** One row's part of a `RowGroup` frame, for virtualized lists, which have no view around all rows. */
export const RowGroupCell = ({
  index,
  rowCount,
  style,
  ...viewProps
}: RowGroupCellProps): ReactElement => (
  <Card
    {...viewProps}
    isPadded={false}
    style={[
      index > 0 && styles.joinedTop,
      index < rowCount - 1 && styles.joinedBottom,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  joinedTop: {borderTopLeftRadius: 0, borderTopRightRadius: 0},
  joinedBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
