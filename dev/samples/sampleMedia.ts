import {buildPhotoUrl, getMediaKey} from '../../lib/Helpers/mediaUrls';
import type {SourceMedia} from '../../types/postSource';

/**
 * The stand-in server reads the file name and the delivery from the last segment of a media URL:
 * `{name}--{delivery}` is the file dev/samples/media/{name}, served in that way.
 */
export const DELIVERY_SEPARATOR = '--';

type MediaDelivery =
  /** Sent in chunks over about four seconds. */
  | 'throttled'
  /** 404 in every size. */
  | 'missing'
  /** 404 for `orig` and `4096x4096`. */
  | 'no-original';

/** Width, height and alt text of each picture in dev/samples/media. */
const PHOTOS = {
  'alpine-lake': [1000, 1000, 'A green lake below snowy peaks'],
  'dawn-ridges': [1200, 800, 'Layers of ridges at dawn'],
  'desert-dunes': [900, 1200, 'Dunes under a pale sun'],
  'lake-sunset': [1200, 800, 'A purple sunset mirrored in a lake'],
  'lavender-hills': [1000, 1000, 'Lavender hills under a clear sky'],
  'misty-forest': [1200, 900, 'A pine forest in morning mist'],
  'moonlit-peaks': [900, 1200, 'Dark peaks under the moon'],
  'peak-strip': [200, 1200, 'A narrow slice of night sky and peaks'],
  'red-canyon': [1200, 675, 'Red canyon walls at sundown'],
  'ridge-panorama': [1200, 200, 'A wide panorama of ridges'],
} as const;

const VIDEOS = {
  aurora: {kind: 'video', width: 540, height: 960, durationSec: 6},
  'ripples-loop': {kind: 'gif', width: 480, height: 480, durationSec: null},
  'valley-flight': {kind: 'video', width: 960, height: 540, durationSec: 6},
} as const;

export type PhotoName = keyof typeof PHOTOS;

const buildFileKey = (name: string, delivery?: MediaDelivery): string =>
  delivery ? `${name}${DELIVERY_SEPARATOR}${delivery}` : name;

export const createPhoto = (
  name: PhotoName,
  delivery?: MediaDelivery,
): SourceMedia => {
  const [width, height, altText] = PHOTOS[name];
  const key = buildFileKey(name, delivery);
  const photoUrl = `https://pbs.twimg.com/media/${key}.jpg`;
  return {
    key,
    kind: 'image',
    remoteUrl: buildPhotoUrl(photoUrl, 'orig'),
    thumbnailUrl: buildPhotoUrl(photoUrl, 'small'),
    width,
    height,
    durationSec: null,
    altText,
  };
};

export const createVideo = (
  name: keyof typeof VIDEOS,
  delivery?: MediaDelivery,
): SourceMedia => {
  const {kind, width, height, durationSec} = VIDEOS[name];
  const fileName = `${buildFileKey(name, delivery)}.mp4`;
  const posterUrl = `https://pbs.twimg.com/amplify_video_thumb/1/img/${name}-poster.jpg`;
  return {
    key: getMediaKey(posterUrl),
    kind,
    remoteUrl:
      kind === 'gif'
        ? `https://video.twimg.com/tweet_video/${fileName}`
        : `https://video.twimg.com/amplify_video/1/vid/avc1/${width}x${height}/${fileName}?tag=29`,
    thumbnailUrl: buildPhotoUrl(posterUrl, 'small'),
    width,
    height,
    durationSec,
    altText: '',
  };
};

/** The specification's example video. The stand-in server answers its URL with aurora.mp4. */
export const EXAMPLE_VIDEO: SourceMedia = {
  ...createVideo('aurora'),
  remoteUrl: 'https://video.twimg.com/v.mp4',
  width: 720,
  height: 1280,
  durationSec: 12,
};

export const buildAvatarUrl = (name: PhotoName): string =>
  `https://pbs.twimg.com/profile_images/1/${name}_400x400.jpg`;
