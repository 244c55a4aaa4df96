const NEUTRAL_TOKEN_PATTERN = /https?:\/\/\S+|@\w+/g;
const LETTER_PATTERN = /\p{L}/u;
/** Hebrew through Arabic Extended, and their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const SAMPLE_LENGTH = 500;

/** The direction of the first letter outside links and mentions, which are Latin in every language. */
export const getTextDirection = (text: string): 'ltr' | 'rtl' => {
  const firstLetter = LETTER_PATTERN.exec(
    text.slice(0, SAMPLE_LENGTH).replace(NEUTRAL_TOKEN_PATTERN, ''),
  );
  return firstLetter && RIGHT_TO_LEFT_PATTERN.test(firstLetter[0])
    ? 'rtl'
    : 'ltr';
};
