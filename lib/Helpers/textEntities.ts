export interface TextSegment {
  kind: 'text' | 'link' | 'mention' | 'hashtag';
  text: string;
}

/** A link ends at white space, at CJK punctuation, and at a control character that reorders text. */
const LINK =
  '[hH][tT][tT][pP][sS]?://[^\\s<>"\\u2018-\\u201f\\u2026\\u202a-\\u202e\\u2066-\\u2069\\u3001-\\u3011\\uff01\\uff08\\uff09\\uff0c]+';
const MENTION = '(?<![\\w@/.])@\\w{1,50}(?![\\w@])';
const HASHTAG = '(?<![\\p{L}\\p{N}_&/])[#\\uff03][\\p{L}\\p{M}\\p{N}_]+';
const ENTITY_PATTERN = new RegExp(`(${LINK})|(${MENTION})|${HASHTAG}`, 'gu');
const SENTENCE_PUNCTUATION = ".,;:!?']}\u060c\u061f";

/** Removes the punctuation of the surrounding sentence. A parenthesis that the link opened stays. */
const trimLink = (link: string): string => {
  let unmatchedCount = link.split(')').length - link.split('(').length;
  let endIndex = link.length;
  for (; ; endIndex -= 1) {
    const character = link[endIndex - 1];
    if (character === ')' && unmatchedCount > 0) {
      unmatchedCount -= 1;
    } else if (!SENTENCE_PUNCTUATION.includes(character)) {
      return link.slice(0, endIndex);
    }
  }
};

const parseEntity = ([text, link, mention]: RegExpMatchArray): TextSegment => {
  if (link) {
    const trimmedLink = trimLink(link);
    return {
      kind: trimmedLink.endsWith('://') ? 'text' : 'link',
      text: trimmedLink,
    };
  }
  if (mention) {
    return {kind: 'mention', text};
  }
  return {kind: /\p{L}/u.test(text) ? 'hashtag' : 'text', text};
};

/** The texts of the segments concatenate to `text`. Only http and https URLs are links. */
export const splitTextSegments = (text: string): TextSegment[] => {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(ENTITY_PATTERN)) {
    const entity = parseEntity(match);
    if (entity.kind !== 'text') {
      segments.push(
        {kind: 'text', text: text.slice(startIndex, match.index)},
        entity,
      );
      startIndex = match.index + entity.text.length;
    }
  }
  segments.push({kind: 'text', text: text.slice(startIndex)});
  return segments.filter(segment => segment.text !== '');
};

/** Without the `#`, in order of appearance. */
export const listHashtags = (text: string): string[] =>
  splitTextSegments(text)
    .filter(segment => segment.kind === 'hashtag')
    .map(segment => segment.text.slice(1));

const BLOCK = '[^]{1,2000}';
const BLOCK_PATTERN = new RegExp(
  `${BLOCK}$|${BLOCK}\\n|${BLOCK}\\s|${BLOCK}`,
  'gu',
);

/**
 * Splits at a line break, else at a space, into blocks of about 2,000 characters: iOS draws a text
 * view into one bitmap, which has a maximum height. The line break between two blocks is dropped.
 */
export const splitTextBlocks = (text: string): string[] =>
  (text.match(BLOCK_PATTERN) ?? []).map(block => block.replace(/\n$/, ''));
