import type {ReactElement} from 'react';
import {getPostExcerpt} from '../../../lib/Helpers/highlighting';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import type {Post} from '../../../types/post';
import {AppText} from '../AppText';
import {HighlightedText} from './HighlightedText';

const SOURCE_LABELS = {
  note: 'Your note',
  quote: 'Quoted post',
  altText: 'Image description',
};

interface PostExcerptProps {
  post: Post;
  highlightTerms: readonly string[];
}

/** Three lines that show the search match, labelled when they are not from the post's own text. */
export const PostExcerpt = ({
  post,
  highlightTerms,
}: PostExcerptProps): ReactElement | null => {
  const {source, text} = getPostExcerpt(post, highlightTerms);
  if (text === '') {
    return null;
  }
  return (
    <>
      {source !== 'text' && (
        <AppText variant="caption" weight="semibold" tone="muted">
          {SOURCE_LABELS[source]}
        </AppText>
      )}
      <AppText numberOfLines={3} direction={getTextDirection(text)}>
        <HighlightedText text={text} terms={highlightTerms} />
      </AppText>
    </>
  );
};
