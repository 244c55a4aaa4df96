import type {PostContent, SourcePost} from '../../types/postSource';
import {isStatusId} from '../Helpers/statusLinks';
import {getString, getValue} from './jsonAccess';
import {getCardMediaEntities, hasStreamCard} from './postCard';
import {readPostedAt} from './postDate';
import {
  getMediaEntities,
  normalizeArticleCover,
  normalizeAvatarUrl,
  normalizeMedia,
} from './postMedia';
import {getShortText, isTextTruncated, readPostText} from './postText';

const HANDLE_REGEXP = /^\w{1,50}$/;

/** `TweetWithVisibilityResults` and a row of X's data export hold the post under `tweet`. */
export const unwrapTweet = (result: unknown): unknown =>
  getString(result, '__typename') === 'TweetPreviewDisplay'
    ? result
    : (getValue(result, 'tweet') ?? result);

export const getStatusId = (tweet: unknown): string | undefined =>
  getString(tweet, 'rest_id', 'id_str', 'legacy.id_str');

const readAuthor = (
  tweet: unknown,
): Pick<SourcePost, 'authorHandle' | 'authorName' | 'avatarUrl'> => {
  const user = getValue(tweet, 'core.user_results.result', 'user');
  const handle =
    getString(user, 'core.screen_name', 'legacy.screen_name', 'screen_name') ??
    '';
  return {
    authorHandle: HANDLE_REGEXP.test(handle) ? handle : '',
    authorName: getString(user, 'core.name', 'legacy.name', 'name') ?? '',
    avatarUrl: normalizeAvatarUrl(
      getString(
        user,
        'avatar.image_url',
        'legacy.profile_image_url_https',
        'profile_image_url_https',
      ),
    ),
  };
};

const readArticle = (tweet: unknown): SourcePost['article'] => {
  const article = getValue(tweet, 'article.article_results.result', 'article');
  const title = getString(article, 'title');
  return title === undefined
    ? null
    : {
        title,
        previewText: getString(article, 'preview_text') ?? '',
        cover: normalizeArticleCover(article),
      };
};

/** Reads one post without following a repost or a quote. Returns null for a stub or a tombstone. */
const readOwnContent = (tweet: unknown): PostContent | null => {
  const id = getStatusId(tweet) ?? '';
  if (!isStatusId(id) || getShortText(tweet) === undefined) {
    return null;
  }
  const ownEntities = getMediaEntities(tweet);
  const entities =
    ownEntities.length > 0 ? ownEntities : getCardMediaEntities(tweet);
  const media = entities.map(normalizeMedia).filter(item => item !== null);
  return {
    post: {
      id,
      ...readAuthor(tweet),
      text: readPostText(tweet, ownEntities),
      isTextTruncated: isTextTruncated(tweet),
      postedAt: readPostedAt(tweet, id),
      quotedPost: null,
      article: readArticle(tweet),
      hasUnsupportedMedia:
        media.length < entities.length || hasStreamCard(tweet),
    },
    media,
  };
};

const readContentWithQuote = (tweet: unknown): PostContent | null => {
  const content = readOwnContent(tweet);
  const quote = readOwnContent(
    unwrapTweet(
      getValue(
        tweet,
        'quoted_tweet_results.result',
        'quoted_status_result.result',
        'quoted_tweet',
      ),
    ),
  );
  if (!content || !quote) {
    return content;
  }
  const {id, authorHandle, authorName, text, postedAt} = quote.post;
  return {
    post: {
      ...content.post,
      quotedPost: {
        id,
        authorHandle,
        authorName,
        text,
        postedAt,
        media: quote.media,
      },
      hasUnsupportedMedia:
        content.post.hasUnsupportedMedia || quote.post.hasUnsupportedMedia,
    },
    media: content.media,
  };
};

/**
 * Normalizes one post in the Relay, legacy, embed or data export shape, and returns null for any
 * other value. The author is empty when the object names none. A repost keeps its own id and takes
 * the original's content.
 */
export const normalizePost = (result: unknown): PostContent | null => {
  const tweet = unwrapTweet(result);
  const content = readContentWithQuote(tweet);
  const original = readContentWithQuote(
    unwrapTweet(
      getValue(
        tweet,
        'legacy.retweeted_status_results.result',
        'legacy.retweeted_status_result.result',
        'retweeted_status',
      ),
    ),
  );
  return content && original
    ? {post: {...original.post, id: content.post.id}, media: original.media}
    : content;
};
