export const PALETTE_IDS = [
  'harbor',
  'forest',
  'ember',
  'orchid',
  'rose',
  'graphite',
] as const;

export type PaletteId = (typeof PALETTE_IDS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  paletteId: PaletteId;
  appearance: Appearance;
  vaultLayout: 'list' | 'grid';
  clipboardDetect: boolean;
  autoArchive: boolean;
  wifiOnly: boolean;
  cloudSync: boolean;
  xConnected: boolean;
  /** X ended the last session, and the user has neither signed in again nor disconnected. */
  isXSessionExpired: boolean;
  isBulkFetchPaused: boolean;
}
