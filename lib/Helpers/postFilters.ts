import {parseISO} from 'date-fns/parseISO';
import type {Tag} from '../../types/post';
import type {
  DateField,
  DateRange,
  PostFilter,
  SortField,
} from '../../types/postQuery';
import {foldText} from './folding';
import {formatCount, formatShortDate} from './formatting';
import {POST_STATE_LABELS} from './postStatus';

export type MediaType = PostFilter['mediaTypes'][number];

export const MEDIA_TYPE_LABELS: Record<MediaType, string> = {
  video: 'Video',
  gif: 'GIF',
  image: 'Image',
  text: 'Text only',
};

export const SORT_FIELD_LABELS: Record<SortField, string> = {
  savedAt: 'Date saved',
  postedAt: 'Date posted',
  rating: 'Rating',
};

const DATE_FIELD_PREFIXES: Record<DateField, string> = {
  savedAt: 'Saved',
  postedAt: 'Posted',
};

export const toggleValue = <Value>(
  values: readonly Value[],
  value: Value,
): Value[] =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];

export const getFilterTagIds = ({
  tags,
}: Pick<PostFilter, 'tags'>): readonly string[] =>
  tags === 'untagged' ? [] : tags;

/** The tags whose name contains `searchText`, ignoring case and accents. */
export const filterTagsByName = <Item extends Tag>(
  tags: readonly Item[],
  searchText: string,
): Item[] => {
  const foldedText = foldText(searchText).trim();
  return tags.filter(tag => foldText(tag.name).includes(foldedText));
};

/** A press on `day` starts a range, extends a one-day range in either direction, or clears that day. */
export const selectRangeDay = (
  range: DateRange | null,
  field: DateField,
  day: string,
): DateRange | null => {
  if (!range || range.firstDay !== range.lastDay) {
    return {field, firstDay: day, lastDay: day};
  }
  const [firstDay, lastDay] = [range.firstDay, day].sort();
  return firstDay === lastDay ? null : {field, firstDay, lastDay};
};

/** `Saved Jan 4 – Jan 9` */
export const formatDateRange = (
  {field, firstDay, lastDay}: DateRange,
  nowMs: number,
): string => {
  const days = [...new Set([firstDay, lastDay])].map(day =>
    formatShortDate(parseISO(day).getTime(), nowMs),
  );
  return `${DATE_FIELD_PREFIXES[field]} ${days.join(' – ')}`;
};

const formatMinimumRating = (rating: number): string =>
  rating === 5 ? '5 stars' : `${formatCount(rating, 'star')} and up`;

interface ActiveFilter {
  key: string;
  label: string;
  /** The changes to the filter that remove this part of it. */
  removal: Partial<PostFilter>;
}

/** One entry for each restriction that the user chose. `tags` provides the names. */
export const listActiveFilters = (
  filter: PostFilter,
  tags: readonly Tag[],
  nowMs: number,
): ActiveFilter[] => {
  const {mediaTypes, rating, states, dateRange} = filter;
  const tagIds = getFilterTagIds(filter);
  const entries: (ActiveFilter | false)[] = [
    ...mediaTypes.map(type => ({
      key: type,
      label: MEDIA_TYPE_LABELS[type],
      removal: {mediaTypes: toggleValue(mediaTypes, type)},
    })),
    rating !== null && {
      key: 'rating',
      label: rating === 'unrated' ? 'Unrated' : formatMinimumRating(rating),
      removal: {rating: null},
    },
    filter.tags === 'untagged' && {
      key: 'untagged',
      label: 'Untagged',
      removal: {tags: []},
    },
    ...tagIds.map(tagId => ({
      key: tagId,
      label: tags.find(tag => tag.id === tagId)?.name ?? 'Tag',
      removal: {tags: toggleValue(tagIds, tagId)},
    })),
    ...states.map(state => ({
      key: state,
      label: POST_STATE_LABELS[state],
      removal: {states: toggleValue(states, state)},
    })),
    dateRange !== null && {
      key: 'dateRange',
      label: formatDateRange(dateRange, nowMs),
      removal: {dateRange: null},
    },
  ];
  return entries.filter(entry => entry !== false);
};

export const countActiveFilters = (filter: PostFilter): number =>
  listActiveFilters(filter, [], 0).length;
