import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatRelativeDate, formatUrl} from '../../../lib/Helpers/formatting';
import {getAvatarUri} from '../../../lib/Services/Posts/readPosts';
import {usePostStatus} from '../../../lib/Stores/usePostStatus';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import type {Post} from '../../../types/post';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Icon} from '../Icon';
import {SelectionMark} from '../SelectionMark';
import type {CardTexts} from './cardTexts';
import {HighlightedText} from './HighlightedText';
import {PostByline} from './PostByline';
import {PostExcerpt} from './PostExcerpt';

interface PostContentSummaryProps {
  post: Post;
  isSelected?: boolean;
  texts: CardTexts;
}

/** The text column of a post with content. */
export const PostContentSummary = ({
  post,
  isSelected,
  texts,
}: PostContentSummaryProps): ReactElement => {
  const vault = useVault();
  return (
    <>
      <PostByline
        leading={
          isSelected === undefined ? (
            <Avatar
              uri={getAvatarUri(vault, post)}
              name={texts.heading.text}
              size={22}
            />
          ) : (
            <SelectionMark isSelected={isSelected} />
          )
        }
        name={<HighlightedText {...texts.heading} />}
        handle={texts.handle && <HighlightedText {...texts.handle} />}
        dateText={
          post.postedAt && formatRelativeDate(post.postedAt, vault.clock.now())
        }
      />
      <PostExcerpt texts={texts} />
      {(post.state === 'degraded' || post.state === 'failed') && (
        <PostWarning post={post} />
      )}
    </>
  );
};

const PostWarning = ({post}: {post: Post}): ReactElement => {
  const {cause} = usePostStatus(post);
  const tone = post.state === 'failed' ? 'danger' : 'warning';
  return (
    <View style={styles.warning}>
      <View style={styles.warningIcon}>
        <Icon icon={faTriangleExclamation} size={13} tone={tone} />
      </View>
      <View style={styles.warningTexts}>
        <AppText variant="secondary" tone={tone}>
          {cause}
        </AppText>
        <AppText variant="secondary" tone="muted" numberOfLines={1}>
          {formatUrl(post.url)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  warning: {flexDirection: 'row', gap: 6, marginTop: SPACING.xs},
  warningIcon: {paddingTop: 2},
  warningTexts: {flex: 1},
});
