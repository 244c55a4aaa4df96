import type {ReactElement} from 'react';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import {AppText} from '../AppText';
import type {CardTexts} from './cardTexts';
import {HighlightedText} from './HighlightedText';

const SOURCE_LABELS = {
  note: 'Your note',
  quote: 'Quoted post',
  altText: 'Image description',
};

interface PostExcerptProps {
  texts: CardTexts;
}

/** Three lines that show the search match, labelled when they are not from the post's own text. */
export const PostExcerpt = ({
  texts: {articleTitle, excerpt, excerptSource},
}: PostExcerptProps): ReactElement => (
  <>
    {articleTitle && (
      <AppText
        weight="semibold"
        numberOfLines={2}
        direction={getTextDirection(articleTitle.text)}>
        <HighlightedText {...articleTitle} />
      </AppText>
    )}
    {excerptSource !== 'text' && (
      <AppText variant="caption" weight="semibold" tone="muted">
        {SOURCE_LABELS[excerptSource]}
      </AppText>
    )}
    {excerpt.text !== '' && (
      <AppText
        numberOfLines={articleTitle ? 2 : 3}
        direction={getTextDirection(excerpt.text)}>
        <HighlightedText {...excerpt} />
      </AppText>
    )}
  </>
);
