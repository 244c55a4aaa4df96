import type {MediaKind, PostState} from './post';

export type SortField = 'savedAt' | 'postedAt' | 'rating';

export interface PostSort {
  field: SortField;
  direction: 'ascending' | 'descending';
}

export type DateField = 'savedAt' | 'postedAt';

/** Days are `YYYY-MM-DD` in the phone's time zone, and both are included. */
export interface DateRange {
  field: DateField;
  firstDay: string;
  lastDay: string;
}

/** A post must satisfy every member. An empty array or null places no restriction. */
export interface PostFilter {
  /** Any of these. `text` selects posts that have content and no media. */
  mediaTypes: readonly (MediaKind | 'text')[];
  /** A minimum of 1 to 5, or only posts rated 0. */
  rating: number | 'unrated' | null;
  /** All of these tag ids, or only posts without tags. */
  tags: readonly string[] | 'untagged';
  /** Any of these. */
  states: readonly PostState[];
  dateRange: DateRange | null;
  collectionId: string | null;
  /** Only posts with at least one media item, as the grid lists. */
  hasMedia: boolean;
  /** Only posts with a media file whose status is `missing`. */
  hasMissingMedia: boolean;
}

export interface PostQuery {
  /** As typed: terms, "quoted phrases", `from:handle`, or a post link. */
  searchText: string;
  filter: PostFilter;
  sort: PostSort;
}

/** The keyset position after the last post of a page. */
export type PageCursor = readonly (string | number)[];

export interface PostIdPage {
  postIds: string[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}
