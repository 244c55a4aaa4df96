import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../lib/Helpers/formatting';
import {SPACING} from '../../styles/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import {ProgressBar} from './ProgressBar';

interface ProgressPanelProps {
  title: string;
  /** From 0 to 1; null while the total is unknown. */
  fraction: number | null;
  /** Such as "120 of 2,000 posts". */
  detail?: string;
  onCancel?(): void;
  /** Further controls, such as Pause. */
  children?: ReactNode;
}

export const ProgressPanel = ({
  title,
  fraction,
  detail,
  onCancel,
  children,
}: ProgressPanelProps): ReactElement => (
  <Card>
    <View style={styles.heading}>
      <AppText variant="row" weight="semibold" style={styles.title}>
        {title}
      </AppText>
      {fraction !== null && (
        <AppText weight="semibold" tone="accent" style={styles.number}>
          {`${formatNumber(Math.floor(fraction * 100))}%`}
        </AppText>
      )}
    </View>
    <ProgressBar fraction={fraction} label={title} />
    {!!detail && (
      <AppText variant="secondary" tone="muted" style={styles.number}>
        {detail}
      </AppText>
    )}
    {children}
    {onCancel && (
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1},
  number: {fontVariant: ['tabular-nums']},
});
