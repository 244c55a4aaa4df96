/** A hashtag starts a word, so a URL fragment or an HTML entity is none. */
const HASHTAG_PATTERN = /(?<![\w/&])[#＃]([\p{L}\p{M}\p{N}_]+)/gu;

/** The hashtags of `text` without their sign, in order. As on X, digits alone are no hashtag. */
export const findHashtags = (text: string): string[] =>
  Array.from(text.matchAll(HASHTAG_PATTERN), match => match[1]).filter(
    hashtag => !/^\d+$/.test(hashtag),
  );
