import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  formatBytes,
  formatDate,
  formatDateTime,
} from '../../../lib/Helpers/formatting';
import {getTextDirection} from '../../../lib/Helpers/textDirection';
import {SPACING} from '../../../styles/metrics';
import type {Article, Post} from '../../../types/post';
import {AppText} from '../../Common/AppText';
import {MediaGallery} from '../../Common/Media/MediaGallery';
import {AuthorRow} from './AuthorRow';
import {PostStatusPanel, TruncationNotice} from './PostStatusPanel';
import {PostText} from './PostText';
import {QuotedPostCard} from './QuotedPostCard';

const formatPostFacts = ({postedAt, savedAt, media}: Post): string => {
  const dateText = postedAt
    ? `Posted ${formatDateTime(postedAt)}`
    : `Saved ${formatDate(savedAt)}`;
  const localBytes = media
    .filter(item => item.status === 'done')
    .reduce((sum, item) => sum + item.bytes, 0);
  return localBytes > 0
    ? `${dateText} · ${formatBytes(localBytes)} on this phone`
    : dateText;
};

interface PostContentProps {
  post: Post;
}

/** A post whose content is stored. */
export const PostContent = ({post}: PostContentProps): ReactElement => {
  // A problem shows above the media. Progress shows below it, so that its end does not move a player.
  const hasProblem = post.state === 'degraded' || post.state === 'failed';
  return (
    <>
      <AuthorRow post={post} />
      <PostText
        text={post.isTextTruncated ? `${post.text}…` : post.text}
        variant="post"
      />
      {post.isTextTruncated && <TruncationNotice post={post} />}
      {hasProblem && <PostStatusPanel post={post} />}
      {post.article && <ArticleSummary article={post.article} />}
      <MediaGallery
        post={post}
        items={post.media.filter(item => !item.isQuoted)}
      />
      {post.quotedPost && (
        <QuotedPostCard post={post} quotedPost={post.quotedPost} />
      )}
      {!hasProblem && <PostStatusPanel post={post} />}
      <AppText variant="secondary" tone="muted">
        {formatPostFacts(post)}
      </AppText>
    </>
  );
};

interface ArticleSummaryProps {
  article: Article;
}

const ArticleSummary = ({
  article: {title, previewText},
}: ArticleSummaryProps): ReactElement => (
  <View style={styles.article}>
    <AppText variant="caption" weight="semibold" tone="accent">
      Article
    </AppText>
    <AppText
      role="heading"
      variant="sheetTitle"
      selectable
      direction={getTextDirection(title)}>
      {title}
    </AppText>
    <PostText text={previewText} variant="body" />
  </View>
);

const styles = StyleSheet.create({
  article: {gap: SPACING.xs},
});
