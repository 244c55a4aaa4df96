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

/** The title has its own line, and the text of an article's post is often only the article's URL. */
const omitArticleHeading = (post: Post): Post =>
  post.article
    ? {
        ...post,
        text: post.text.replace(/^https:\S+$/, ''),
        article: {...post.article, title: ''},
      }
    : post;

interface PostExcerptProps {
  post: Post;
  highlightTerms: readonly string[];
}

/** Three lines that show the search match, labelled when they are not from the post's own text. */
export const PostExcerpt = ({
  post,
  highlightTerms,
}: PostExcerptProps): ReactElement => {
  const {source, text} = getPostExcerpt(
    omitArticleHeading(post),
    highlightTerms,
  );
  return (
    <>
      {post.article && (
        <AppText
          weight="semibold"
          numberOfLines={2}
          direction={getTextDirection(post.article.title)}>
          <HighlightedText text={post.article.title} terms={highlightTerms} />
        </AppText>
      )}
      {source !== 'text' && (
        <AppText variant="caption" weight="semibold" tone="muted">
          {SOURCE_LABELS[source]}
        </AppText>
      )}
      {text !== '' && (
        <AppText
          numberOfLines={post.article ? 2 : 3}
          direction={getTextDirection(text)}>
          <HighlightedText text={text} terms={highlightTerms} />
        </AppText>
      )}
    </>
  );
};
