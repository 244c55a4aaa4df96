import type {ThemeColors} from './theme';

/** The theme color of text and icons in each tone. */
const TONE_COLOR_NAMES = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accent',
  onAccent: 'onAccent',
  onAccentSoft: 'onAccentSoft',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  star: 'star',
  inactive: 'inactive',
  inverse: 'surface',
  onScrim: 'onScrim',
} as const satisfies Record<string, keyof ThemeColors>;

export type Tone = keyof typeof TONE_COLOR_NAMES;

export const getToneColor = (colors: ThemeColors, tone: Tone): string =>
  colors[TONE_COLOR_NAMES[tone]];

/** Soft backgrounds, each with the tone that is readable on it. */
export const TINTS = {
  info: {background: 'accentSoft', tone: 'onAccentSoft'},
  success: {background: 'successSoft', tone: 'success'},
  warning: {background: 'warningSoft', tone: 'warning'},
  danger: {background: 'dangerSoft', tone: 'danger'},
  neutral: {background: 'surfaceMuted', tone: 'muted'},
} as const satisfies Record<
  string,
  {background: keyof ThemeColors; tone: Tone}
>;

export type Tint = keyof typeof TINTS;
