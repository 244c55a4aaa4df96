import type {ReactElement} from 'react';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  /** Also called before `onConfirm`. */
  onClose(): void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDanger?: boolean;
}

export const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDanger,
  ...sheetProps
}: ConfirmSheetProps): ReactElement => (
  <Sheet
    {...sheetProps}
    footer={
      <>
        <Button
          label={confirmLabel}
          variant={isDanger ? 'danger' : 'primary'}
          onPress={() => {
            sheetProps.onClose();
            onConfirm();
          }}
        />
        <Button
          label={cancelLabel}
          variant="quiet"
          onPress={sheetProps.onClose}
        />
      </>
    }>
    <AppText tone="muted">{message}</AppText>
  </Sheet>
);
