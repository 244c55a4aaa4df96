import {v5 as createNameBasedUuid} from 'uuid';
import type {MediaItem} from '../../types/post';
import {getMediaExtension} from './mediaUrls';

/** Part of the storage format: another value would change every media id and file name. */
const UUID_NAMESPACE = '6f1c7f0e-5b0a-4c53-9a54-2d8e3f6b7a10';

/** The same on every phone and after every refetch. */
export const buildMediaId = (postId: string, mediaKey: string): string =>
  createNameBasedUuid(`${postId}/${mediaKey}`, UUID_NAMESPACE);

export const buildMediaFileName = (
  media: Pick<MediaItem, 'id' | 'postId' | 'kind' | 'remoteUrl'>,
): string =>
  `${media.postId}_${media.id}.${getMediaExtension(media.remoteUrl, media.kind)}`;

export const buildThumbnailFileName = (
  media: Pick<MediaItem, 'id' | 'postId'>,
): string => `${media.postId}_${media.id}.jpg`;

export const buildAvatarFileName = (avatarUrl: string): string =>
  `${createNameBasedUuid(avatarUrl, UUID_NAMESPACE)}.jpg`;
