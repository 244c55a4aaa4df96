/** Combining accents, Arabic vowel marks and the emoji variation selector. */
const IGNORED_MARKS = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\uFE0F/g;

/** SQLite ends a string at U+0000 and reads U+FFFE and U+FFFF as U+FFFD. */
const SEPARATORS = /[\s\0\uFFFE\uFFFF]+/g;

const NON_ASCII = /[\u0080-\uFFFF]/;

const foldUnicode = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .normalize('NFC');

export const collapseWhitespace = (text: string): string =>
  text.replace(SEPARATORS, ' ');

/**
 * The form in which search compares text: no case, accents, width variants or curly quotes, and
 * one space for each run of whitespace. A change here needs a migration that marks every post stale.
 */
export const foldText = (text: string): string =>
  collapseWhitespace(
    NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase(),
  );
