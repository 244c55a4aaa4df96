import {
  ContentLevel,
  type ContentRecord,
  type MediaRecord,
} from '../../types/content';
import type {PostContent, SourceMedia} from '../../types/postSource';
import {buildMediaId} from './fileNames';
import {buildStatusUrl} from './statusLinks';

/** Own media, then an article's cover, then quoted media. A file that occurs twice is listed once. */
const listMediaRecords = ({post, media}: PostContent): MediaRecord[] => {
  const recordsByKey = new Map<string, MediaRecord>();
  const addRecords = (
    items: readonly SourceMedia[],
    isQuoted: boolean,
  ): void => {
    for (const {key, ...fields} of items) {
      if (!recordsByKey.has(key)) {
        recordsByKey.set(key, {
          ...fields,
          id: buildMediaId(post.id, key),
          isQuoted,
        });
      }
    }
  };
  addRecords(media, false);
  addRecords(post.article?.cover ? [post.article.cover] : [], false);
  addRecords(post.quotedPost?.media ?? [], true);
  return [...recordsByKey.values()];
};

export const buildContentRecord = (content: PostContent): ContentRecord => {
  const {post} = content;
  const {quotedPost, article} = post;
  return {
    id: post.id,
    url: buildStatusUrl(post.id, post.authorHandle || undefined),
    contentLevel: post.isTextTruncated
      ? ContentLevel.truncated
      : ContentLevel.complete,
    authorHandle: post.authorHandle,
    authorName: post.authorName,
    avatarUrl: post.avatarUrl,
    text: post.text,
    postedAt: post.postedAt,
    quotedPost: quotedPost && {
      id: quotedPost.id,
      authorHandle: quotedPost.authorHandle,
      authorName: quotedPost.authorName,
      text: quotedPost.text,
      postedAt: quotedPost.postedAt,
    },
    article: article && {
      title: article.title,
      previewText: article.previewText,
    },
    hasUnsupportedMedia: post.hasUnsupportedMedia,
    media: listMediaRecords(content),
  };
};
