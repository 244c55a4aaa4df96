import {getAuthorName} from '../../../lib/Helpers/authorName';
import {formatUrl} from '../../../lib/Helpers/formatting';
import {
  findMatchRanges,
  getPostExcerpt,
  type MatchRange,
  type PostExcerpt,
} from '../../../lib/Helpers/highlighting';
import type {Post} from '../../../types/post';

export interface MatchedText {
  text: string;
  ranges: readonly MatchRange[];
}

/** All of a card that depends on the search. While it stays equal, the card needs no render. */
export interface CardTexts {
  /** The author's name, or the URL of a post without content. */
  heading: MatchedText;
  handle: MatchedText | null;
  articleTitle: MatchedText | null;
  excerpt: MatchedText;
  excerptSource: PostExcerpt['source'];
  matchingTagNames: readonly string[];
}

/** The title has its own line, and the text of an article's post is often only the article's URL. */
const omitArticleHeading = (post: Post): Post =>
  post.article
    ? {
        ...post,
        text: post.text.replace(/^https:\S+$/, ''),
        article: {...post.article, title: ''},
      }
    : post;

/** Shortens links as Post Detail does, except where a search term matches the scheme. */
const omitUrlSchemes = (text: string, terms: readonly string[]): string => {
  const ranges = findMatchRanges(text, terms);
  return text.replace(/https?:\/\/(?=\S)/g, (scheme, index: number) =>
    ranges.some(({start, end}) => start < index + scheme.length && end > index)
      ? scheme
      : '',
  );
};

/** `terms` is a result of `getSearchTerms`. */
export const getCardTexts = (
  post: Post,
  terms: readonly string[],
): CardTexts => {
  const matchText = (text: string): MatchedText => ({
    text,
    ranges: findMatchRanges(text, terms),
  });
  const excerpt = getPostExcerpt(omitArticleHeading(post), terms);
  return {
    heading: matchText(
      post.hasContent ? getAuthorName(post) : formatUrl(post.url),
    ),
    handle:
      post.hasContent && post.authorHandle !== ''
        ? matchText(`@${post.authorHandle}`)
        : null,
    articleTitle: post.article && matchText(post.article.title),
    excerpt: matchText(omitUrlSchemes(excerpt.text, terms)),
    excerptSource: excerpt.source,
    matchingTagNames: post.tags
      .map(tag => tag.name)
      .filter(name => findMatchRanges(name, terms).length > 0),
  };
};
