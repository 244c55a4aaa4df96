import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatUrl} from '../../../lib/Helpers/formatting';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import type {MediaPage} from '../../../lib/Services/Posts/mediaPages';
import {COMPACT_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {AppText} from '../../Common/AppText';
import {Icon} from '../../Common/Icon';
import {Touchable} from '../../Common/Touchable';

/** More than two lines can hold. */
const EXCERPT_LENGTH = 400;

interface ViewerCaptionProps {
  page: MediaPage;
  onPress(): void;
}

/** The author and the start of the post that the item comes from. */
export const ViewerCaption = ({
  page: {post, item},
  onPress,
}: ViewerCaptionProps): ReactElement => {
  const {authorName, authorHandle, text} =
    (item.isQuoted && post.quotedPost) || post;
  const author = authorName || authorHandle || formatUrl(post.url);
  const excerpt = (post.article?.title ?? text).slice(0, EXCERPT_LENGTH);
  return (
    <Touchable
      label={`Open post by ${author}`}
      onPress={onPress}
      style={styles.caption}>
      <View style={styles.author}>
        <AppText
          weight="semibold"
          tone="onScrim"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}>
          {author}
        </AppText>
        <Icon icon={faChevronRight} size={11} tone="onScrim" />
      </View>
      {excerpt !== '' && (
        <AppText
          variant="secondary"
          tone="onScrim"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          direction={getTextDirection(excerpt)}>
          {excerpt}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  caption: {flex: 1, gap: 2, padding: SPACING.sm, paddingLeft: SPACING.md},
  author: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {flexShrink: 1},
});
