import isEqual from 'fast-deep-equal';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {PostListState} from '../../../lib/Stores/postListStore';
import type {Post} from '../../../types/post';
import {getCardTexts, type CardTexts} from '../PostCard/cardTexts';
import {usePostListControls} from './postListContext';

const createTextsSelector = (
  post: Post,
): ((state: PostListState) => CardTexts) => {
  let cached: {terms: readonly string[]; texts: CardTexts} | undefined;
  return ({highlightTerms}) => {
    if (cached?.terms !== highlightTerms) {
      const texts = getCardTexts(post, highlightTerms);
      cached = {
        terms: highlightTerms,
        texts: cached && isEqual(cached.texts, texts) ? cached.texts : texts,
      };
    }
    return cached.texts;
  };
};

/** New search terms cause a render only when they change what the card of `post` shows. */
export const useCardTexts = (post: Post): CardTexts =>
  useStore(
    usePostListControls().listStore,
    useMemo(() => createTextsSelector(post), [post]),
  );
