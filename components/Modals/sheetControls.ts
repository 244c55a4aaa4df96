import {createContext, useContext} from 'react';
import type {SharedValue} from 'react-native-reanimated';

export interface DismissOverride {
  onDismiss(): void;
}

interface SheetControls {
  dragOffset: SharedValue<number>;
  /** What a drag, the backdrop and Back do. Absent when the user cannot dismiss the sheet. */
  onDismiss?(): void;
  /** While it is set, `override.onDismiss` runs instead of the sheet's `onClose`. */
  setDismissOverride(override: DismissOverride | null): void;
  /** False when the footer must scroll with the body. */
  canPinFooter: boolean;
}

export const SheetControlsContext = createContext<SheetControls | null>(null);

export const useSheetControls = (): SheetControls => {
  const controls = useContext(SheetControlsContext);
  if (!controls) {
    throw new Error('useSheetControls was called outside SheetPortal');
  }
  return controls;
};
