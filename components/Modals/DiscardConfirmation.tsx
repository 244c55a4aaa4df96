import {useLayoutEffect, useState, type ReactElement} from 'react';
import {ConfirmSheet} from './ConfirmSheet';
import {useSheetControls} from './sheetControls';

interface DiscardConfirmationProps {
  onDiscard(): void;
}

/** While it is mounted in a sheet, a drag, the backdrop and Back ask before they discard typed text. */
export const DiscardConfirmation = ({
  onDiscard,
}: DiscardConfirmationProps): ReactElement => {
  const {setDismissOverride} = useSheetControls();
  const [isVisible, setIsVisible] = useState(false);

  useLayoutEffect(() => {
    setDismissOverride({onDismiss: () => setIsVisible(true)});
    return () => setDismissOverride(null);
  }, [setDismissOverride]);

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      title="Discard what you typed?"
      message="It hasn't been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDanger
      onConfirm={onDiscard}
    />
  );
};
