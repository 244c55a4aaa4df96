import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {getAuthorName} from '../../../lib/Helpers/authorName';
import {formatShortDate} from '../../../lib/Helpers/formatting';
import {buildStatusUrl} from '../../../lib/Helpers/statusLinks';
import {useOpenUrl} from '../../../lib/Stores/useOpenUrl';
import {useVault} from '../../../lib/Stores/vaultContext';
import {SPACING} from '../../../styles/metrics';
import type {Post, QuotedPost} from '../../../types/post';
import {Avatar} from '../../Common/Avatar';
import {Card} from '../../Common/Card';
import {MediaGallery} from '../../Common/Media/MediaGallery';
import {PostByline} from '../../Common/PostCard/PostByline';
import {Touchable} from '../../Common/Touchable';
import {PostText} from './PostText';

interface QuotedPostCardProps {
  post: Post;
  quotedPost: QuotedPost;
}

export const QuotedPostCard = ({
  post,
  quotedPost: {id, authorHandle, authorName, text, postedAt},
}: QuotedPostCardProps): ReactElement => {
  const {clock} = useVault();
  const openUrl = useOpenUrl();
  const name = getAuthorName({authorName, authorHandle});
  return (
    <Card style={styles.card}>
      <Touchable
        label={`Open the quoted post by ${name} on X`}
        onPress={() => openUrl(buildStatusUrl(id, authorHandle))}
        style={styles.byline}>
        <PostByline
          leading={<Avatar uri={null} name={name} size={22} />}
          name={name}
          handle={authorHandle && `@${authorHandle}`}
          dateText={postedAt && formatShortDate(postedAt, clock.now())}
        />
      </Touchable>
      <PostText text={text} variant="body" />
      <MediaGallery
        post={post}
        items={post.media.filter(item => item.isQuoted)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.card, paddingTop: 0},
  // The touch target already leaves space below the byline.
  byline: {marginBottom: -SPACING.md},
});
