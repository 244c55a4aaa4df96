import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePostStatus} from '../../../lib/Stores/usePostStatus';
import {SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {AppText} from '../AppText';
import {IconTile} from '../IconTile';
import {POST_STATE_APPEARANCES} from '../PostStateChip';
import {SelectionMark} from '../SelectionMark';
import type {CardTexts} from './cardTexts';
import {HighlightedText} from './HighlightedText';
import {PostExcerpt} from './PostExcerpt';

interface PostLinkSummaryProps {
  post: Post;
  isSelected?: boolean;
  texts: CardTexts;
}

/** The text column of a post of which only the URL is known. */
export const PostLinkSummary = ({
  post,
  isSelected,
  texts,
}: PostLinkSummaryProps): ReactElement => {
  const {cause} = usePostStatus(post);
  const {tint} = POST_STATE_APPEARANCES[post.state];
  return (
    <View style={styles.summary}>
      {isSelected === undefined ? (
        <IconTile
          icon={tint ? faTriangleExclamation : faLink}
          tint={tint ?? 'neutral'}
        />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
      <View style={styles.texts}>
        <AppText
          weight="semibold"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.url}>
          <HighlightedText {...texts.heading} />
        </AppText>
        {cause && (
          <AppText variant="secondary" tone="muted">
            {cause}
          </AppText>
        )}
        <PostExcerpt texts={texts} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
  url: {fontSize: 14},
});
