import {foldText} from './folding';
import {findStatusLinks} from './statusLinks';

/** In UTF-16 code units. Further text is ignored, so that a huge paste stays a small query. */
export const MAX_SEARCH_TEXT_LENGTH = 1000;

/** All strings are folded. */
export interface ParsedSearchText {
  /** A post must contain every one. */
  terms: string[];
  /** A post must be by one of these authors. */
  authorHandles: string[];
  /** The posts that the text links to. They match even if they lack `terms`. */
  statusIds: string[];
}

/** Group 1 is a phrase, whose closing quote is optional; group 2 is a handle. */
const TOKEN_PATTERN = /"([^"]*)"?|from:@?(\w+)(?= |$)|[^ ]+/g;

const removeDuplicates = (values: readonly string[]): string[] => [
  ...new Set(values.filter(value => value !== '')),
];

export const parseSearchText = (searchText: string): ParsedSearchText => {
  const text = searchText.slice(0, MAX_SEARCH_TEXT_LENGTH);
  const foldedText = foldText(text).trim();
  const statusIds = findStatusLinks(text).map(link => link.statusId);
  if (statusIds.length > 0) {
    // A link that is still being typed has a partial id, so the text also matches literally.
    return {terms: [foldedText], authorHandles: [], statusIds};
  }

  const terms: string[] = [];
  const authorHandles: string[] = [];
  for (const [token, phrase, handle] of foldedText.matchAll(TOKEN_PATTERN)) {
    if (handle) {
      authorHandles.push(handle);
    } else {
      terms.push((phrase ?? token).trim());
    }
  }
  return {
    terms: removeDuplicates(terms),
    authorHandles: removeDuplicates(authorHandles),
    statusIds,
  };
};

/** The folded terms to highlight. */
export const getSearchTerms = (searchText: string): string[] =>
  parseSearchText(searchText).terms;

export const buildAuthorSearchText = (handle: string): string =>
  `from:${handle}`;
