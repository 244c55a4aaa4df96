import type {ReactElement} from 'react';
import type {RestoreCounts, RestoreMode} from '../../../types/snapshot';
import {Banner} from '../../Common/Banner';
import {Button} from '../../Common/Button';
import {SheetLayout} from '../../Modals/SheetLayout';
import {RestoreCountRows} from './RestoreCountRows';
import {MODE_LABELS} from './snapshotText';

const TITLES: Record<RestoreMode, string> = {
  merge: 'Merge into your vault?',
  overwrite: 'Overwrite your vault?',
};

interface RestoreConfirmationProps {
  mode: RestoreMode;
  counts: RestoreCounts;
  /** Set when the previous attempt failed. */
  errorMessage: string | null;
  onConfirm(): void;
  onCancel(): void;
}

export const RestoreConfirmation = ({
  mode,
  counts,
  errorMessage,
  onConfirm,
  onCancel,
}: RestoreConfirmationProps): ReactElement => (
  <SheetLayout
    title={TITLES[mode]}
    subtitle="What you have now is saved in a snapshot first."
    footer={
      <>
        <Button
          label={MODE_LABELS[mode]}
          variant={mode === 'overwrite' ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="quiet" onPress={onCancel} />
      </>
    }>
    {errorMessage !== null && <Banner tint="danger" message={errorMessage} />}
    <RestoreCountRows counts={counts} stage="planned" />
  </SheetLayout>
);
