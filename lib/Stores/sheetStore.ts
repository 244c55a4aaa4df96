import type {ReactNode} from 'react';
import {create} from 'zustand';

export interface SheetEntry {
  id: string;
  content: ReactNode;
  /** Absent when the user cannot dismiss the sheet. */
  onClose?(): void;
  /** True during the exit animation, which shows the last `content`. */
  isClosing: boolean;
}

/** The sheets that `OverlayHost` renders, bottommost first. */
export const useSheetStore = create<{sheets: SheetEntry[]}>(() => ({
  sheets: [],
}));

const updateSheets = (update: (sheets: SheetEntry[]) => SheetEntry[]): void =>
  useSheetStore.setState(({sheets}) => ({sheets: update(sheets)}));

export const upsertSheet = (entry: SheetEntry): void =>
  updateSheets(sheets =>
    sheets.some(sheet => sheet.id === entry.id)
      ? sheets.map(sheet => (sheet.id === entry.id ? entry : sheet))
      : [...sheets, entry],
  );

export const markSheetClosing = (id: string): void =>
  updateSheets(sheets =>
    sheets.map(sheet =>
      sheet.id === id ? {...sheet, isClosing: true} : sheet,
    ),
  );

export const removeSheet = (id: string): void =>
  updateSheets(sheets => sheets.filter(sheet => sheet.id !== id));

export const clearSheets = (): void => updateSheets(() => []);
