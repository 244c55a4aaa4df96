import {getTheme} from '../../../styles/theme';
import {PALETTE_IDS} from '../../../types/settings';

const linearizeChannel = channel =>
  channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;

/** Relative luminance as WCAG 2 defines it. */
const getLuminance = hexColor => {
  const [red, green, blue] = hexColor
    .match(/[0-9a-f]{2}/g)
    .map(hex => linearizeChannel(parseInt(hex, 16) / 255));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (firstColor, secondColor) => {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accent', 'success', 'warning', 'danger'].flatMap(
    foreground =>
      ['background', 'surface', 'surfaceMuted'].map(background => [
        foreground,
        background,
      ]),
  ),
  ['onAccent', 'accent'],
  ['onAccentSoft', 'accentSoft'],
  ['success', 'successSoft'],
  ['warning', 'warningSoft'],
  ['danger', 'dangerSoft'],
];

test('black on white has a contrast ratio of 21', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
});

describe.each(
  PALETTE_IDS.flatMap(paletteId => [
    [paletteId, 'light'],
    [paletteId, 'dark'],
  ]),
)('%s in %s', (paletteId, mode) => {
  const {colors} = getTheme(paletteId, mode === 'dark');

  test('every text pair has a contrast ratio of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  test('a filled star has a contrast ratio of at least 3 on a card', () => {
    expect(
      getContrastRatio(colors.star, colors.surface),
    ).toBeGreaterThanOrEqual(3);
  });
});
