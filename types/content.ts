import type {Article, MediaItem, QuotedPost} from './post';

/** How much of a post is stored. Content never replaces content of a higher level. */
export const ContentLevel = {
  none: 0,
  /** From an import file that omits fields. A fetch is still needed. */
  partial: 1,
  /** Fetched, but X cut the text. */
  truncated: 2,
  complete: 3,
} as const;

export type ContentLevel = (typeof ContentLevel)[keyof typeof ContentLevel];

export interface MediaRecord extends Pick<
  MediaItem,
  | 'id'
  | 'kind'
  | 'remoteUrl'
  | 'width'
  | 'height'
  | 'durationSec'
  | 'altText'
  | 'isQuoted'
> {
  thumbnailUrl: string | null;
}

/** What X says about a post, in the form in which it is stored. It holds none of the user's edits. */
export interface ContentRecord {
  id: string;
  url: string;
  contentLevel: ContentLevel;
  authorHandle: string;
  authorName: string;
  avatarUrl: string | null;
  text: string;
  postedAt: string | null;
  quotedPost: QuotedPost | null;
  article: Article | null;
  hasUnsupportedMedia: boolean;
  media: MediaRecord[];
}
