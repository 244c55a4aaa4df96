import type {PostContent} from './postSource';

/** How much an import source says about a post. Only `complete` needs no fetch. */
export const ImportDetail = {
  link: 0,
  /** Text without author or media, as in like.js. */
  text: 1,
  /** Text and the list of media, but no quoted post, and a long text can be cut. */
  media: 2,
  complete: 3,
} as const;

export type ImportDetail = (typeof ImportDetail)[keyof typeof ImportDetail];

export interface ImportedPost {
  statusId: string;
  url: string;
  detail: ImportDetail;
  /** Null when `detail` is `link`. */
  content: PostContent | null;
}

export interface ParsedImport {
  /** In the order of the source, each status id once. */
  posts: ImportedPost[];
  /** The rows that name no usable post. A repeated post is not counted. */
  skippedCount: number;
}

export interface ImportDraft extends ParsedImport {
  /** For display, such as `like.js` or `Pasted text`. */
  sourceName: string;
}

export interface ImportOptions {
  /** Applies to the posts that are new to the vault. */
  shouldArchive: boolean;
  isWifiOnly: boolean;
  /** The tag and the collection are created when absent, and apply to every post of the import. */
  tagName: string | null;
  collectionName: string | null;
}

export interface ImportCounts {
  totalCount: number;
  /** The posts that await their first fetch. */
  remainingCount: number;
  /** The posts for which X did not answer. They are retried without limit, so no import waits for them. */
  retryingCount: number;
  /** The posts that X refused, or whose media failed. They keep their link and any text. */
  failedCount: number;
  /** The media files that are queued or downloading. */
  downloadCount: number;
  areDownloadsWifiOnly: boolean;
}
