import type {Article, MediaKind, QuotedPost, RefusalReason} from './post';

export interface SourceMedia {
  /** File name of `media_url_https` without its extension. It determines the media id. */
  key: string;
  kind: MediaKind;
  /** The MP4 with the highest bitrate, or the photo at its original size. */
  remoteUrl: string;
  /** A small version of the photo or of the poster frame. */
  thumbnailUrl: string | null;
  /** 0 when unknown, as is `height`. */
  width: number;
  height: number;
  durationSec: number | null;
  altText: string;
}

export interface SourcePost {
  id: string;
  authorHandle: string;
  authorName: string;
  avatarUrl: string | null;
  text: string;
  isTextTruncated: boolean;
  postedAt: string | null;
  quotedPost: (QuotedPost & {media: SourceMedia[]}) | null;
  article: (Article & {cover: SourceMedia | null}) | null;
  hasUnsupportedMedia: boolean;
}

export interface PostContent {
  post: SourcePost;
  /** The post's own media or its card's, in display order. */
  media: SourceMedia[];
}

export type FetchResult =
  ({outcome: 'post'} & PostContent) | {outcome: RefusalReason};

/** What `PostSource` needs to read a post as the connected user. */
export interface SignedInAccess {
  cookieHeader: string;
  /**
   * Loads the post page in a hidden web view. Resolves with the page text and the replies it loaded,
   * or with no texts when X redirects to its login page. Rejects when nothing loads.
   */
  readPageInWebView(statusId: string): Promise<string[]>;
  reportExpiredSession(): void;
}

export interface PostSource {
  /** The hosts from which media, thumbnails and avatars may be downloaded. */
  readonly mediaHosts: readonly string[];
  /** Never rejects. `signedInAccess` is used only after a logged-out read ends in `auth_required`. */
  fetchPost(
    statusId: string,
    signedInAccess?: SignedInAccess | null,
  ): Promise<FetchResult>;
}
