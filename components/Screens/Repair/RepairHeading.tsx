import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {EmptyState} from '../../Common/EmptyState';

/** The plain parent keeps `EmptyState` from growing into the screen's free space. */
export const RepairHeading = (
  props: ComponentProps<typeof EmptyState>,
): ReactElement => (
  <View>
    <EmptyState {...props} />
  </View>
);
