import type {MediaItem, Post} from '../../../../types/post';
import {getAuthorName} from '../../../Helpers/authorName';
import {formatDate, formatUrl} from '../../../Helpers/formatting';
import {
  describeMediaItem,
  MEDIA_KIND_LABELS,
} from '../../../Helpers/mediaItems';
import {buildStatusUrl} from '../../../Helpers/statusLinks';
import {getTextDirection} from '../../../Helpers/textDirection';
import {splitTextSegments} from '../../../Helpers/textEntities';
import {getStem} from '../fileGroups';
import {buildHtml, type Html} from './html';
import {getInitial} from './pageLayout';

const MAX_RATING = 5;

export interface PostContext {
  /** Null when the export has no such file. */
  getFileUrl(fileKey: string): string | null;
  /** The collections that have pages in this export. */
  collectionLinks: readonly {id: string; name: string; url: string}[];
}

const getMediaFileKey = (item: MediaItem): string =>
  `media/${item.postId}_${item.id}`;

const getThumbnailFileKey = (item: MediaItem): string =>
  `thumbnails/${item.postId}_${item.id}`;

const getAvatarFileKey = (post: Post): string =>
  `avatars/${getStem(post.avatarPath ?? '')}`;

/** The keys of the files that `renderPost` can refer to. */
export const listFileKeys = (post: Post): string[] => [
  getAvatarFileKey(post),
  ...post.media.flatMap(item => [
    getMediaFileKey(item),
    getThumbnailFileKey(item),
  ]),
];

const renderText = (text: string): Html | false =>
  text !== '' &&
  buildHtml`<p class="text" dir="${getTextDirection(text)}">${splitTextSegments(
    text,
  ).map(segment =>
    segment.kind === 'link'
      ? buildHtml`<a href="${segment.text}" dir="ltr">${segment.text}</a>`
      : segment.text,
  )}</p>`;

const renderMediaItem = (item: MediaItem, {getFileUrl}: PostContext): Html => {
  const url = getFileUrl(getMediaFileKey(item));
  const thumbnailUrl = getFileUrl(getThumbnailFileKey(item));
  const description = describeMediaItem(item);
  const size =
    item.width > 0 &&
    item.height > 0 &&
    buildHtml` width="${item.width}" height="${item.height}" style="--ratio:${item.width}/${item.height}"`;
  const renderImage = (imageUrl: string): Html =>
    buildHtml`<img loading="lazy" decoding="async" src="${imageUrl}" alt="${description}"${size}>`;

  if (!url) {
    return buildHtml`<figure>${thumbnailUrl ? renderImage(thumbnailUrl) : buildHtml`<div class="blank"></div>`}<figcaption>${MEDIA_KIND_LABELS[item.kind]} not archived</figcaption></figure>`;
  }
  if (!url.endsWith('.mp4')) {
    return buildHtml`<figure><a href="${url}">${renderImage(url)}</a></figure>`;
  }
  const poster = thumbnailUrl !== null && buildHtml` poster="${thumbnailUrl}"`;
  const isGif = item.kind === 'gif';
  return buildHtml`<figure><video controls playsinline preload="none" src="${url}" aria-label="${description}"${poster}${size}${isGif && buildHtml` loop muted`}></video>${isGif && buildHtml`<figcaption>GIF</figcaption>`}</figure>`;
};

const renderGallery = (
  items: readonly MediaItem[],
  context: PostContext,
): Html | false =>
  items.length > 0 &&
  buildHtml`<div class="${items.length > 1 ? 'gallery several' : 'gallery'}">${items.map(item => renderMediaItem(item, context))}</div>`;

const renderAuthor = (post: Post, {getFileUrl}: PostContext): Html => {
  const avatarUrl = getFileUrl(getAvatarFileKey(post));
  const name = post.authorName || post.authorHandle;
  const details = [
    post.authorHandle && `@${post.authorHandle}`,
    post.postedAt && formatDate(post.postedAt),
    !post.hasContent && formatUrl(post.url),
  ];
  const avatar = avatarUrl
    ? buildHtml`<img class="avatar" loading="lazy" src="${avatarUrl}" alt="">`
    : buildHtml`<span class="avatar" aria-hidden="true">${getInitial(name)}</span>`;
  return buildHtml`<header class="author">${avatar}<div><h2><bdi>${name || post.hasContent ? getAuthorName(post) : 'Only the link was saved'}</bdi></h2><p class="muted">${details.filter(Boolean).join(' · ')}</p></div></header>`;
};

const renderQuote = (post: Post, context: PostContext): Html | false => {
  const {quotedPost} = post;
  const gallery = renderGallery(
    post.media.filter(item => item.isQuoted),
    context,
  );
  return quotedPost
    ? buildHtml`<blockquote><p><strong><bdi>${quotedPost.authorName}</bdi></strong> <span class="muted">@${quotedPost.authorHandle}</span></p>${renderText(quotedPost.text)}${gallery}</blockquote>`
    : gallery;
};

const renderLabels = (post: Post, context: PostContext): Html | false => {
  const labels = [
    ...post.tags.map(tag => buildHtml`<bdi class="chip">${tag.name}</bdi>`),
    ...context.collectionLinks
      .filter(({id}) => post.collectionIds.includes(id))
      .map(
        ({name, url}) => buildHtml`<a class="chip" href="${url}">${name}</a>`,
      ),
  ];
  const stars =
    post.rating > 0 &&
    buildHtml`<span class="stars" role="img" aria-label="Rated ${post.rating} of ${MAX_RATING}">${'★'.repeat(post.rating)}<span>${'★'.repeat(MAX_RATING - post.rating)}</span></span>`;
  return (
    (stars || labels.length > 0) &&
    buildHtml`<div class="labels">${stars}${labels}</div>`
  );
};

export const renderPost = (post: Post, context: PostContext): Html =>
  buildHtml`<article class="post" id="${post.id}">${[
    renderAuthor(post, context),
    renderText(post.text),
    post.isTextTruncated &&
      buildHtml`<p class="muted">X sent only the start of this text.</p>`,
    renderGallery(
      post.media.filter(item => !item.isQuoted),
      context,
    ),
    post.article &&
      buildHtml`<blockquote><p class="muted">Article</p><strong dir="auto">${post.article.title}</strong>${renderText(post.article.previewText)}</blockquote>`,
    renderQuote(post, context),
    post.note !== '' &&
      buildHtml`<div class="note"><p class="muted">Note</p>${renderText(post.note)}</div>`,
    renderLabels(post, context),
    buildHtml`<p class="details muted"><span>Saved ${formatDate(post.savedAt)}</span><a href="${buildStatusUrl(post.id)}">Open on X</a></p>`,
  ]}</article>
`;
