import type {MediaItem, MediaKind} from '../../types/post';
import {getMediaExtension} from './mediaUrls';

export const MEDIA_KIND_LABELS: Record<MediaKind, string> = {
  video: 'Video',
  gif: 'GIF',
  image: 'Image',
};

/** X stores a GIF as MP4. An imported post can hold a real GIF file, which no video player opens. */
export const isLocalVideoFile = (kind: MediaKind, localPath: string): boolean =>
  kind !== 'image' && !localPath.endsWith('.gif');

/** For the local file or, with none, the remote one. */
export const isVideoFile = ({
  kind,
  localPath,
  remoteUrl,
}: MediaItem): boolean =>
  localPath === null
    ? getMediaExtension(remoteUrl, kind) === 'mp4'
    : isLocalVideoFile(kind, localPath);

/** The accessible name: `Image`, or `Image: ` and the alt text. */
export const describeMediaItem = ({kind, altText}: MediaItem): string =>
  [MEDIA_KIND_LABELS[kind], altText].filter(Boolean).join(': ');
