import type {MediaKind} from '../../types/post';

/** The sizes in which X serves a photo, largest first. */
const PHOTO_SIZES = ['orig', '4096x4096', 'large', 'medium', 'small'] as const;

type PhotoSize = (typeof PHOTO_SIZES)[number];

const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'gif'];

// The path allows printable ASCII except a backslash, which URL parsers read in different ways.
const HTTPS_URL_REGEXP = /^https:\/\/([A-Za-z0-9.-]+)\/[!-[\]-~]*$/;

/** Matches `{base}.{extension}`, with an optional `:large` suffix of old links, and a bare `{base}`. */
const FILE_PATH_REGEXP = /^(.*\/([^/]*?))(?:\.([A-Za-z0-9]+))?(?::\w+)?$/;

interface MediaUrlParts {
  /** The URL up to the extension. */
  baseUrl: string;
  key: string;
  /** From the `format` parameter or the path. */
  extension: string | undefined;
}

const parseMediaUrl = (url: string): MediaUrlParts => {
  const [path] = url.split(/[?#]/, 1);
  const [, baseUrl = path, key = '', pathExtension] =
    FILE_PATH_REGEXP.exec(path) ?? [];
  const format = /[?&]format=([A-Za-z0-9]+)/.exec(url)?.[1];
  return {baseUrl, key, extension: (format ?? pathExtension)?.toLowerCase()};
};

/** True for an https URL on one of `hosts`, with no port and no user name. */
export const isAllowedMediaUrl = (
  url: string,
  hosts: readonly string[],
): boolean => {
  const host = HTTPS_URL_REGEXP.exec(url)?.[1];
  return host !== undefined && hosts.includes(host.toLowerCase());
};

/** Returns the file name in `url` without its extension. */
export const getMediaKey = (url: string): string => parseMediaUrl(url).key;

/** `photoUrl` may be in the `{key}.{extension}` or the `{key}?format={extension}` form. */
export const buildPhotoUrl = (photoUrl: string, size: PhotoSize): string => {
  const {baseUrl, extension = 'jpg'} = parseMediaUrl(photoUrl);
  return `${baseUrl}?format=${extension}&name=${size}`;
};

/** Returns the smaller sizes to try, in order, when X refuses a photo's original size. */
export const getFallbackUrls = (remoteUrl: string): string[] =>
  /[?&]name=orig(?:&|$)/.test(remoteUrl)
    ? PHOTO_SIZES.slice(1).map(size => buildPhotoUrl(remoteUrl, size))
    : [];

/** Returns an extension without the dot. X stores a GIF as an MP4. */
export const getMediaExtension = (
  remoteUrl: string,
  kind: MediaKind,
): string => {
  const {extension = ''} = parseMediaUrl(remoteUrl);
  if (kind === 'image') {
    return IMAGE_EXTENSIONS.includes(extension) ? extension : 'jpg';
  }
  return kind === 'gif' && extension === 'gif' ? 'gif' : 'mp4';
};
