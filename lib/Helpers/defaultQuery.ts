import type {PostFilter, PostQuery} from '../../types/postQuery';

export const EMPTY_FILTER: PostFilter = {
  mediaTypes: [],
  rating: null,
  tags: [],
  states: [],
  dateRange: null,
  collectionId: null,
  hasMedia: false,
  hasMissingMedia: false,
};

export const DEFAULT_QUERY: PostQuery = {
  searchText: '',
  filter: EMPTY_FILTER,
  sort: {field: 'savedAt', direction: 'descending'},
};
