import {getArray, getInteger, getString, getValue} from './jsonAccess';

const SHORT_LINK_REGEXP = /https?:\/\/t\.co\/[A-Za-z0-9]+/g;

const HTML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&gt;': '>',
  '&lt;': '<',
};

/** Decodes in one pass, so `&amp;lt;` becomes `&lt;`. X escapes no other character. */
const decodeHtmlEntities = (text: string): string =>
  text.replace(/&(?:amp|gt|lt);/g, entity => HTML_ENTITIES[entity]);

/** The Relay schema gives only `indices`, which count code points of the escaped text. */
const getMediaLink = (mediaEntity: unknown, codePoints: string[]): string => {
  const startIndex = getInteger(mediaEntity, 'indices.0') ?? 0;
  const endIndex = getInteger(mediaEntity, 'indices.1') ?? 0;
  return (
    getString(mediaEntity, 'url') ??
    codePoints.slice(startIndex, endIndex).join('')
  );
};

export const getNote = (tweet: unknown): unknown => {
  const note = getValue(tweet, 'note_tweet.note_tweet_results.result');
  return getString(note, 'text') ? note : undefined;
};

/**
 * Returns the text outside a note: escaped, with t.co links, and cut when the post is long. Only the
 * flat shapes have `id_str`; the teaser of a subscriber-only post has a `text` too, but no `id_str`.
 */
export const getShortText = (tweet: unknown): string | undefined =>
  getString(tweet, 'id_str') === undefined
    ? getString(tweet, 'details.full_text', 'legacy.full_text')
    : getString(tweet, 'full_text', 'text');

/** Returns the full text with links expanded and the link to the post's own media removed. */
export const readPostText = (
  tweet: unknown,
  mediaEntities: unknown[],
): string => {
  const shortText = getShortText(tweet) ?? '';
  const note = getNote(tweet);
  const linkEntities = [
    ...getArray(tweet, 'url_entities', 'legacy.entities.urls', 'entities.urls'),
    ...getArray(note, 'entity_set.urls'),
  ];

  const replacements = new Map<string | undefined, string | undefined>();
  for (const entity of linkEntities) {
    replacements.set(
      getString(entity, 'url'),
      getString(entity, 'expanded_url'),
    );
  }
  const codePoints = Array.from(shortText);
  for (const entity of mediaEntities) {
    replacements.set(getMediaLink(entity, codePoints), '');
  }

  // Note text is not escaped.
  return (getString(note, 'text') ?? decodeHtmlEntities(shortText))
    .replace(SHORT_LINK_REGEXP, link => replacements.get(link) ?? link)
    .trim();
};

/** True when the reply names a note without its text, or has only the cut copy of a repost. */
export const isTextTruncated = (tweet: unknown): boolean =>
  getNote(tweet) === undefined &&
  (getValue(tweet, 'note_tweet') !== undefined ||
    getValue(tweet, 'truncated') === true ||
    /^RT @\w+: [\s\S]*…$/.test(getShortText(tweet) ?? ''));
