import type {Collection, MediaItem, Tag} from './post';

export interface TagSummary extends Tag {
  postCount: number;
}

export interface CollectionSummary extends Collection {
  postCount: number;
  /** Up to four, one per post, the most recently added first. */
  covers: Pick<MediaItem, 'kind' | 'thumbnailPath'>[];
}
