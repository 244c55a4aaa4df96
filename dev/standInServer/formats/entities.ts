import type {SourceMedia} from '../../../types/postSource';

/** X cuts the text of a long post at about this many characters outside its note. */
export const SHORT_TEXT_LENGTH = 280;

const MEDIA_LINK = 'https://t.co/sampleMedia';

const MEDIA_TYPES = {image: 'photo', video: 'video', gif: 'animated_gif'};

interface ShortenedText {
  text: string;
  urls: {url: string; expanded_url: string}[];
}

/** Replaces each link with a t.co link and returns the entities that undo it. */
export const shortenLinks = (text: string): ShortenedText => {
  const urls: ShortenedText['urls'] = [];
  const shortenedText = text.replace(/https:\/\/\S+/g, expandedUrl => {
    const url = `https://t.co/sample${urls.length}`;
    urls.push({url, expanded_url: expandedUrl});
    return url;
  });
  return {text: shortenedText, urls};
};

const buildVideoInfo = ({kind, remoteUrl, durationSec}: SourceMedia) => {
  const buildVariant = (bitrate: number, url: string) => ({
    bitrate,
    content_type: 'video/mp4',
    url,
  });
  if (kind === 'gif') {
    return {variants: [buildVariant(0, remoteUrl)]};
  }
  return {
    duration_millis: (durationSec ?? 0) * 1000,
    variants: [
      {
        content_type: 'application/x-mpegURL',
        url: remoteUrl.replace('.mp4', '.m3u8'),
      },
      buildVariant(2176000, remoteUrl),
      buildVariant(256000, remoteUrl.replace('.mp4', '-low.mp4')),
    ],
  };
};

/** Returns the `{key}.jpg` form in which replies name a photo or a poster frame. */
export const buildImageUrl = ({thumbnailUrl}: SourceMedia): string =>
  `${thumbnailUrl?.split('?')[0]}.jpg`;

export const buildMediaEntity = (media: SourceMedia): object => ({
  type: MEDIA_TYPES[media.kind],
  media_url_https: buildImageUrl(media),
  original_info: {width: media.width, height: media.height},
  ext_alt_text: media.altText || undefined,
  video_info: media.kind === 'image' ? undefined : buildVideoInfo(media),
});

interface ShortText extends ShortenedText {
  /** The members that tie a media entity to the link at the end of `text`. */
  mediaLink: {url: string; indices: number[]};
}

/** Returns the text as X sends it outside a note: cut, escaped, and followed by the media link. */
export const buildShortText = (
  fullText: string,
  hasMedia: boolean,
): ShortText => {
  const {text, urls} = shortenLinks(fullText);
  const escapedText = text
    .slice(0, SHORT_TEXT_LENGTH)
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
  const startIndex = Array.from(escapedText).length + 1;
  return {
    text: hasMedia ? `${escapedText} ${MEDIA_LINK}` : escapedText,
    urls,
    mediaLink: {
      url: MEDIA_LINK,
      indices: [startIndex, startIndex + MEDIA_LINK.length],
    },
  };
};

export const buildNormalAvatarUrl = (
  avatarUrl: string | null,
): string | undefined => avatarUrl?.replace('_400x400', '_normal');
