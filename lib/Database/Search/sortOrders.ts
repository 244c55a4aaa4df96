import type {DateField, PostSort} from '../../../types/postQuery';
import {SORT_KEYS} from '../searchSchema';
import {createRawSql, type SqlFragment} from './sqlFragment';

export interface SortOrder {
  /** The posts that are not deleted, read through the index of `key`, for use after FROM. */
  indexedPosts: SqlFragment;
  key: SqlFragment;
  isDescending: boolean;
}

const getIndexName = ({field, direction}: PostSort): keyof typeof SORT_KEYS => {
  switch (field) {
    case 'savedAt':
      return 'posts_by_saved_at';
    case 'rating':
      return 'posts_by_rating';
    case 'postedAt':
      return `posts_by_posted_at_${direction}`;
  }
};

export const getSortOrder = (sort: PostSort): SortOrder => {
  const indexName = getIndexName(sort);
  return {
    indexedPosts: createRawSql(`posts INDEXED BY ${indexName}`),
    key: createRawSql(`(${SORT_KEYS[indexName]})`),
    isDescending: sort.direction === 'descending',
  };
};

/** A date's sort key starts with the date, so a range of dates is a range of this order. */
export const getDateOrder = (field: DateField): SortOrder =>
  getSortOrder({field, direction: 'ascending'});

export const getDirection = (order: SortOrder): SqlFragment =>
  createRawSql(order.isDescending ? 'DESC' : 'ASC');
