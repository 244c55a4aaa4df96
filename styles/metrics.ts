export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  page: 16,
  card: 12,
  cardGap: 10,
} as const;

export const RADII = {
  chip: 8,
  thumbnail: 8,
  control: 10,
  card: 12,
  sheet: 20,
  round: 999,
} as const;

export const TOUCH_TARGET_SIZE = 44;

export const ANIMATION_DURATION_MS = 200;

/** Caps text scaling where the space is fixed: bar labels, badges and titles. */
export const COMPACT_FONT_SCALE = 1.3;
