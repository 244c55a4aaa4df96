import type {MediaKind} from './post';

export interface FileTotals {
  fileCount: number;
  bytes: number;
  /** `bytes` is extrapolated from a sample of the files. */
  isEstimate?: boolean;
}

export interface MediaUsage {
  totalsByKind: Record<MediaKind, FileTotals>;
  total: FileTotals;
}

export interface PostUsage extends FileTotals {
  postId: string;
}

/** The media files of posts that were deleted, or removed by Overwrite, with their files kept. */
export interface KeptMedia extends FileTotals {
  postIds: string[];
}

/** Everything besides the media of saved posts. */
export interface FileUsage {
  /** With the avatars. */
  thumbnails: FileTotals;
  snapshots: FileTotals;
  /** With the post files. */
  database: FileTotals;
  corruptDatabases: FileTotals;
  keptMedia: KeptMedia;
}
