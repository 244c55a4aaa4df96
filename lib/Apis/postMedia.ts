import type {MediaKind} from '../../types/post';
import type {SourceMedia} from '../../types/postSource';
import {
  buildPhotoUrl,
  getMediaKey,
  isAllowedMediaUrl,
} from '../Helpers/mediaUrls';
import {getArray, getInteger, getString} from './jsonAccess';

export const X_MEDIA_HOSTS = ['pbs.twimg.com', 'video.twimg.com'];

const MEDIA_KINDS = new Map<string | undefined, MediaKind>([
  ['photo', 'image'],
  ['video', 'video'],
  ['animated_gif', 'gif'],
]);

const isXMediaUrl = (url: string | undefined): url is string =>
  url !== undefined && isAllowedMediaUrl(url, X_MEDIA_HOSTS);

const findBestMp4Url = (entity: unknown): string | undefined =>
  getArray(entity, 'video_info.variants')
    .filter(variant => getString(variant, 'content_type') === 'video/mp4')
    .sort(
      (first, second) =>
        (getInteger(second, 'bitrate') ?? 0) -
        (getInteger(first, 'bitrate') ?? 0),
    )
    .map(variant => getString(variant, 'url'))
    .find(isXMediaUrl);

/** The size in the path of an MP4 is the file's own, which can be smaller than `original_info`. */
const readSize = (
  entity: unknown,
  remoteUrl: string,
): {width: number; height: number} => {
  const pathSize = /\/(\d{1,5})x(\d{1,5})\//.exec(remoteUrl);
  return pathSize
    ? {width: Number(pathSize[1]), height: Number(pathSize[2])}
    : {
        width: getInteger(entity, 'original_info.width', 'sizes.large.w') ?? 0,
        height:
          getInteger(entity, 'original_info.height', 'sizes.large.h') ?? 0,
      };
};

/** Returns null when the entity has no file to download from X's media hosts. */
export const normalizeMedia = (entity: unknown): SourceMedia | null => {
  const kind = MEDIA_KINDS.get(getString(entity, 'type'));
  const entityUrl = getString(entity, 'media_url_https');
  const imageUrl = isXMediaUrl(entityUrl) ? entityUrl : undefined;
  const remoteUrl =
    kind === 'image'
      ? imageUrl && buildPhotoUrl(imageUrl, 'orig')
      : findBestMp4Url(entity);
  if (!kind || !remoteUrl) {
    return null;
  }
  const durationMs = getInteger(entity, 'video_info.duration_millis');
  return {
    key: getMediaKey(imageUrl ?? remoteUrl),
    kind,
    remoteUrl,
    thumbnailUrl: imageUrl ? buildPhotoUrl(imageUrl, 'small') : null,
    ...readSize(entity, remoteUrl),
    durationSec: durationMs ? durationMs / 1000 : null,
    altText: getString(entity, 'ext_alt_text') ?? '',
  };
};

export const normalizeArticleCover = (article: unknown): SourceMedia | null => {
  const path = 'cover_media.media_info';
  return normalizeMedia({
    type: 'photo',
    media_url_https: getString(article, `${path}.original_img_url`),
    ext_alt_text: getString(article, `${path}.alt_text`),
    original_info: {
      width: getInteger(article, `${path}.original_img_width`),
      height: getInteger(article, `${path}.original_img_height`),
    },
  });
};

/** Replies name the 48-pixel avatar, which is too small for a phone. Default avatars are on another host. */
export const normalizeAvatarUrl = (url: string | undefined): string | null =>
  isXMediaUrl(url) ? url.replace(/_normal(\.\w+)?$/, '_400x400$1') : null;

/** Returns the post's own media entities. `entities.media` comes last: it can hold the first item only. */
export const getMediaEntities = (tweet: unknown): unknown[] =>
  [
    'media_entities2',
    'legacy.extended_entities.media',
    'mediaDetails',
    'extended_entities.media',
    'legacy.entities.media',
    'entities.media',
  ]
    .map(path => getArray(tweet, path))
    .find(entities => entities.length > 0) ?? [];
