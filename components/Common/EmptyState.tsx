import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import type {Tint} from '../../styles/tones';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconDefinition} from './Icon';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  icon?: IconDefinition;
  tint?: Tint;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  title: string;
  message?: string;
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
  icon,
  tint,
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement => (
  <View style={styles.container}>
    <View style={styles.picture}>
      {icon ? <IconTile icon={icon} tint={tint} size={72} /> : illustration}
    </View>
    <AppText role="heading" variant="sheetTitle" isCentered>
      {title}
    </AppText>
    {!!message && (
      <AppText tone="muted" isCentered style={styles.message}>
        {message}
      </AppText>
    )}
    <View style={styles.actions}>
      {action && <Button {...action} />}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  picture: {marginBottom: SPACING.md},
  message: {maxWidth: 320},
  actions: {
    minWidth: 200,
    maxWidth: '100%',
    gap: SPACING.xs,
    marginTop: SPACING.md,
  },
});
