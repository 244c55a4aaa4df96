export type PostState =
  'saved' | 'archiving' | 'archived' | 'degraded' | 'failed';

/** The reasons for which `PostSource` returns no post. */
export type RefusalReason =
  'not_found' | 'auth_required' | 'network' | 'unsupported';

export type FailReason = 'none' | RefusalReason;

/** `fetched` is permanent: a later refusal never replaces it. */
export type FetchOutcome = 'pending' | 'fetched' | RefusalReason;

export type MediaKind = 'video' | 'gif' | 'image';

export type MediaStatus =
  'pending' | 'downloading' | 'done' | 'missing' | 'error';

export type DownloadErrorCode = 'network' | 'not_found' | 'storage_full';

export interface QuotedPost {
  id: string;
  authorHandle: string;
  authorName: string;
  text: string;
  postedAt: string | null;
}

export interface Article {
  title: string;
  previewText: string;
}

export interface MediaItem {
  id: string;
  postId: string;
  kind: MediaKind;
  /** Empty when the item was rebuilt from a file name. */
  remoteUrl: string;
  /** File name in the media directory; null unless `status` is `done`. */
  localPath: string | null;
  /** File name in the thumbnail directory; null until it is downloaded. */
  thumbnailPath: string | null;
  bytes: number;
  /** 0 when unknown, as is `height`. */
  width: number;
  height: number;
  durationSec: number | null;
  altText: string;
  isQuoted: boolean;
  status: MediaStatus;
  errorCode: DownloadErrorCode | null;
}

export interface Tag {
  id: string;
  name: string;
}

export interface Collection {
  id: string;
  name: string;
  sortIndex: number;
}

/** A stored post with everything that a card or Post Detail shows. Dates are ISO 8601 in UTC. */
export interface Post {
  /** The X status id. It exceeds 2^53, so it is never converted to a number. */
  id: string;
  url: string;
  /** Empty until content is stored, as are `authorName` and `text`. */
  authorHandle: string;
  authorName: string;
  /** File name in the avatar directory; null until it is downloaded. */
  avatarPath: string | null;
  text: string;
  isTextTruncated: boolean;
  quotedPost: QuotedPost | null;
  article: Article | null;
  postedAt: string | null;
  savedAt: string;
  updatedAt: string;
  rating: number;
  note: string;
  state: PostState;
  failReason: FailReason;
  fetchOutcome: FetchOutcome;
  /** False while only the URL is known. */
  hasContent: boolean;
  /** The post has a broadcast, a Space or a stream with no downloadable file. */
  hasUnsupportedMedia: boolean;
  isArchiveRequested: boolean;
  /** A fetch is queued or running. */
  isFetchQueued: boolean;
  /** The user started that fetch for this post alone, so it does not wait behind an import. */
  isFetchPrioritized: boolean;
  /** `wifi_only`: the queued downloads wait for Wi-Fi whatever the Wi-Fi-only setting says. */
  queuedDownloads: 'none' | 'any_network' | 'wifi_only';
  /** Own media first, then quoted media. */
  media: MediaItem[];
  tags: Tag[];
  collectionIds: string[];
}
