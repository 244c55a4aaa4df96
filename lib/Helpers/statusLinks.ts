export interface StatusLink {
  statusId: string;
  /** `https://x.com/{handle}/status/{statusId}`, with no query. */
  url: string;
}

/** The limit for shared or pasted text, in UTF-16 code units. */
export const MAX_LINK_TEXT_LENGTH = 1024 * 1024;

/** Replaces the `i` flag, under which ICU also matches non-ASCII letters such as U+017F. */
const ignoreCase = (pattern: string): string =>
  pattern.replace(/[a-z]/g, letter => `[${letter}${letter.toUpperCase()}]`);

/** JSON text can escape a slash. */
const SLASH = '\\\\?/';

/** The lookbehinds reject a link that is a path segment or a query value of another URL. */
const SCHEME = `(?<![A-Za-z0-9_]/)(?<![?&][A-Za-z0-9_]{1,32}=)${ignoreCase('https?')}:${SLASH}${SLASH}`;

/** Without a scheme, the host must not continue another host, a user name or a path. */
const HOST_BOUNDARY =
  '(?<![A-Za-z0-9_.@/=?#%&\\-\\u00C0-\\u024F\\u0370-\\u052F])';

const HOST = ignoreCase('(?:www\\.)?(?:x|(?:mobile\\.)?twitter)\\.com');

const HANDLE = `(?:${ignoreCase(`i${SLASH}web`)}|([A-Za-z0-9_]{1,50}))`;

/** Any letter but the start of another link. An underscore alone is Markdown's emphasis. */
const ID_SUFFIX = '_{0,8}(?!https?:)[A-Za-z]';

/** The underscore, invisible formatting characters and the ellipsis. */
const ID_INTERRUPTION =
  '[_\\u00AD\\u061C\\u200B-\\u200F\\u2026\\u202A-\\u202E\\u2060-\\u2069\\uFEFF]';

/**
 * At most 20 digits (64 bits), captured without leading zeros so that a post has one id. A prefix
 * of an id names another post, so an id is rejected when it is shorter than current ids and ends
 * in an ellipsis, when its digits continue after an interruption, or when a spreadsheet rounded it.
 */
const STATUS_ID =
  '0{0,20}([1-9][0-9]{18,19}|[1-9][0-9]{0,17}(?!\\u2026|\\.\\.\\.))' +
  `(?!${ID_SUFFIX}|${ID_INTERRUPTION}{0,8}[0-9]|[.,][0-9]{1,18}[Ee]\\+[0-9])`;

/**
 * Matches a link to a post on X. Group 1 is the handle (unset for `/i/web/`), group 2 the status id.
 * The share targets embed this source, so it takes no flags and uses only syntax that means the
 * same in JavaScript, Java and ICU: no `\d`, `\w` or `\b`, and only bounded lookbehinds.
 */
export const STATUS_LINK_PATTERN = `(?:${SCHEME}|${HOST_BOUNDARY})${HOST}${SLASH}${HANDLE}${SLASH}${ignoreCase('status')}${SLASH}${STATUS_ID}`;

const APP_LINK_PREFIX = 'nuthatch://post/';
const APP_LINK_PATTERN = `${ignoreCase(APP_LINK_PREFIX)}${STATUS_ID}`;
const APP_LINK_REGEXP = new RegExp(`^${APP_LINK_PATTERN}/?(?:[?#].*)?$`);
const ANY_LINK_PATTERN = `${STATUS_LINK_PATTERN}|${APP_LINK_PATTERN}`;
const FIRST_LINK_REGEXP = new RegExp(ANY_LINK_PATTERN);
const ALL_LINKS_REGEXP = new RegExp(ANY_LINK_PATTERN, 'g');

export const isStatusId = (text: string): boolean =>
  /^[1-9][0-9]{0,19}$/.test(text);

/** X resolves `/i/status/{statusId}` without the author's handle. */
export const buildStatusUrl = (statusId: string, handle?: string): string =>
  `https://x.com/${handle || 'i'}/status/${statusId}`;

export const buildAppLink = (statusId: string): string =>
  `${APP_LINK_PREFIX}${statusId}`;

/** Returns the status id when all of `url` is an app link. */
export const parseAppLink = (url: string): string | null =>
  APP_LINK_REGEXP.exec(url)?.[1] ?? null;

const convertMatchToLink = (match: RegExpMatchArray): StatusLink => {
  const [, handle, xStatusId, appStatusId] = match;
  const statusId = xStatusId ?? appStatusId;
  return {statusId, url: buildStatusUrl(statusId, handle)};
};

/** Returns the first X link or app link in `text`. */
export const findStatusLink = (text: string): StatusLink | null => {
  const match = FIRST_LINK_REGEXP.exec(text);
  return match && convertMatchToLink(match);
};

/** Returns the first link to each post, in order. Every quantifier is bounded, so the time is linear. */
export const findStatusLinks = (text: string): StatusLink[] => {
  const linksByStatusId = new Map<string, StatusLink>();
  for (const match of text.matchAll(ALL_LINKS_REGEXP)) {
    const link = convertMatchToLink(match);
    if (!linksByStatusId.has(link.statusId)) {
      linksByStatusId.set(link.statusId, link);
    }
  }
  return Array.from(linksByStatusId.values());
};
