import type {PaletteId} from '../types/settings';
import {PALETTES, type PaletteColors} from './palettes';

const STATUS_COLORS = {
  light: {
    success: '#166534',
    successSoft: '#d4edda',
    warning: '#854d0e',
    warningSoft: '#fef3c7',
    danger: '#b01c1c',
    dangerSoft: '#f8d7da',
    star: '#c77700',
  },
  dark: {
    success: '#86efac',
    successSoft: '#12341f',
    warning: '#fcd34d',
    warningSoft: '#3d2e08',
    danger: '#fca5a5',
    dangerSoft: '#451a1a',
    star: '#fbbf24',
  },
};

/** Colors over media and behind sheets, which no palette or appearance changes. */
const OVERLAY_COLORS = {
  backdrop: 'rgba(0, 0, 0, 0.55)',
  scrim: 'rgba(0, 0, 0, 0.68)',
  onScrim: '#ffffff',
  shadow: 'rgba(0, 0, 0, 0.16)',
  mediaBackground: '#000000',
  transparent: 'transparent',
};

/** Hexadecimal alpha that turns `textMuted` into `inactive`: empty stars and the track of a switch that is off. */
const INACTIVE_ALPHA = '4d';

export type ThemeColors = PaletteColors &
  typeof STATUS_COLORS.light &
  typeof OVERLAY_COLORS & {inactive: string};

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const themesByKey = new Map<string, Theme>();

/** Equal arguments return the same object, so a theme can be a context value or a cache key. */
export const getTheme = (paletteId: PaletteId, isDark: boolean): Theme => {
  const mode = isDark ? 'dark' : 'light';
  const key = `${paletteId}-${mode}`;
  const palette = PALETTES[paletteId];
  const theme = themesByKey.get(key) ?? {
    colors: {
      ...palette[mode],
      ...STATUS_COLORS[mode],
      ...OVERLAY_COLORS,
      inactive: palette[mode].textMuted + INACTIVE_ALPHA,
    },
    isDark,
  };
  themesByKey.set(key, theme);
  return theme;
};
