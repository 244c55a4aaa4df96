import type {Post} from '../../types/post';
import {collapseWhitespace, foldText} from './folding';

/** UTF-16 offsets; `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

export interface PostExcerpt {
  source: 'text' | 'note' | 'quote' | 'altText';
  text: string;
}

const EXCERPT_LENGTH = 300;

/** A match that starts within this many characters is visible without cutting the start. */
const VISIBLE_PREFIX_LENGTH = 50;
const CONTEXT_LENGTH = 25;

/** A character with all that folds or renders together with it: marks, jamo, skin tones, joined emoji. */
const CLUSTER_PATTERN =
  /\s+|\S(?:\p{M}|\p{Emoji_Modifier}|[\u1160-\u11FF\uFF9E\uFF9F]|\u200D\S)*/gu;

// Normalizing is a native call on the phone, and a vault has few distinct clusters.
const foldedClusters = new Map<string, string>();

const foldCluster = (cluster: string): string => {
  const foldedCluster = foldedClusters.get(cluster) ?? foldText(cluster);
  foldedClusters.set(cluster, foldedCluster);
  return foldedCluster;
};

/** `sourceRanges[i]` is the cluster of `text` from which `foldedText[i]` came. */
const foldWithRanges = (
  text: string,
): {foldedText: string; sourceRanges: MatchRange[]} => {
  let foldedText = '';
  const sourceRanges: MatchRange[] = [];
  let start = 0;
  for (const cluster of text.match(CLUSTER_PATTERN) ?? []) {
    const range = {start, end: start + cluster.length};
    foldedText += foldCluster(cluster);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push(range);
    }
    start = range.end;
  }
  return {foldedText, sourceRanges};
};

const mergeRanges = (ranges: MatchRange[]): MatchRange[] => {
  const mergedRanges: MatchRange[] = [];
  for (const range of ranges.sort((a, b) => a.start - b.start)) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && range.start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
};

const containsAnyTerm = (text: string, terms: readonly string[]): boolean => {
  const foldedText = terms.length > 0 ? foldText(text) : '';
  return terms.some(term => foldedText.includes(term));
};

/** Where the terms of `getSearchTerms` occur in the original `text`, sorted and merged. */
export const findMatchRanges = (
  text: string,
  terms: readonly string[],
): MatchRange[] => {
  if (!containsAnyTerm(text, terms)) {
    return [];
  }
  const {foldedText, sourceRanges} = foldWithRanges(text);
  const ranges: MatchRange[] = [];
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      ranges.push({
        start: sourceRanges[index].start,
        end: sourceRanges[index + term.length - 1].end,
      });
      index = foldedText.indexOf(term, index + 1);
    }
  }
  return mergeRanges(ranges);
};

/** Removes the halves of surrogate pairs that a slice left at either end. */
const trimSurrogates = (text: string): string =>
  text.replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');

const cutExcerpt = (text: string, terms: readonly string[]): string => {
  const matchStart = findMatchRanges(text, terms)[0]?.start ?? 0;
  let start = 0;
  if (matchStart > VISIBLE_PREFIX_LENGTH) {
    const contextStart = matchStart - CONTEXT_LENGTH;
    const spaceIndex = text.slice(contextStart, matchStart).indexOf(' ');
    start = contextStart + spaceIndex + 1;
  }
  const end = start + EXCERPT_LENGTH;
  const prefix = start > 0 ? '…' : '';
  const suffix = end < text.length ? '…' : '';
  return prefix + trimSurrogates(text.slice(start, end)) + suffix;
};

/** One paragraph that shows the first match, or else the start of the post. */
export const getPostExcerpt = (
  post: Pick<Post, 'text' | 'article' | 'quotedPost' | 'note' | 'media'>,
  terms: readonly string[],
): PostExcerpt => {
  const contents: PostExcerpt[] = [
    {source: 'text', text: post.text},
    {source: 'text', text: post.article?.title ?? ''},
    {source: 'text', text: post.article?.previewText ?? ''},
    {source: 'quote', text: post.quotedPost?.text ?? ''},
  ];
  const annotations: PostExcerpt[] = [
    {source: 'note', text: post.note},
    ...post.media.map(({altText}) => ({
      source: 'altText' as const,
      text: altText,
    })),
  ];
  const {source, text} =
    [...contents, ...annotations].find(field =>
      containsAnyTerm(field.text, terms),
    ) ??
    contents.find(field => field.text.trim() !== '') ??
    contents[0];
  return {source, text: cutExcerpt(collapseWhitespace(text).trim(), terms)};
};
