import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {OperationState} from '../../../lib/Stores/useOperation';
import {SPACING} from '../../../styles/metrics';
import type {RestoreMode, RestorePreview} from '../../../types/snapshot';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {ProgressPanel} from '../../Common/ProgressPanel';
import {RadioCard} from '../../Common/RadioCard';
import {SheetLayout} from '../../Modals/SheetLayout';
import {describeRestore, MODE_LABELS} from './snapshotText';

const MODES = ['merge', 'overwrite'] as const;

const MODE_RULES: Record<RestoreMode, string> = {
  merge: 'The latest edit of each post wins.',
  overwrite: 'The snapshot wins over later edits.',
};

interface RestoreChoiceProps {
  title: string;
  preview: OperationState<number, RestorePreview>;
  mode: RestoreMode;
  onModeChange(mode: RestoreMode): void;
  onContinue(): void;
  onRetry(): void;
  onDelete(): void;
}

export const RestoreChoice = ({
  title,
  preview,
  mode,
  onModeChange,
  onContinue,
  onRetry,
  onDelete,
}: RestoreChoiceProps): ReactElement => (
  <SheetLayout
    title={title}
    subtitle="Your media files and newer posts are always kept."
    headerAction={{label: 'Delete', variant: 'quietDanger', onPress: onDelete}}
    footer={
      preview.status === 'failed' ? (
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      ) : (
        <Button
          label="Continue"
          isDisabled={preview.status !== 'succeeded'}
          onPress={onContinue}
        />
      )
    }>
    {preview.status === 'running' && (
      <ProgressPanel
        title="Checking the snapshot"
        fraction={preview.progress}
        detail="Nothing changes until you confirm."
      />
    )}
    {preview.status === 'failed' && (
      <Banner
        tint="danger"
        title="Your vault is unchanged"
        message={preview.message}
      />
    )}
    {preview.status === 'succeeded' && (
      <View role="radiogroup" aria-label="How to restore" style={styles.modes}>
        {MODES.map(option => (
          <RadioCard
            key={option}
            title={MODE_LABELS[option]}
            description={`${MODE_RULES[option]}\n${describeRestore(option, preview.result[option])}`}
            isSelected={option === mode}
            onPress={() => onModeChange(option)}
          />
        ))}
      </View>
    )}
  </SheetLayout>
);

const styles = StyleSheet.create({
  modes: {gap: SPACING.cardGap},
});
