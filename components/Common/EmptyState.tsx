import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {Button} from './Button';
import type {IconDefinition} from './Icon';
import {StatusHeading, type StatusHeadingProps} from './StatusHeading';

interface EmptyStateProps extends StatusHeadingProps {
  action?: {
    label: string;
    onPress(): void;
    icon?: IconDefinition;
    isBusy?: boolean;
  };
  /** Secondary buttons below `action`. */
  children?: ReactNode;
}

export const EmptyState = ({
  action,
  children,
  ...headingProps
}: EmptyStateProps): ReactElement => (
  <View style={styles.container}>
    <StatusHeading {...headingProps} />
    <View style={styles.actions}>
      {action && <Button {...action} />}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  actions: {
    alignSelf: 'center',
    minWidth: 200,
    maxWidth: '100%',
    gap: SPACING.xs,
  },
});
