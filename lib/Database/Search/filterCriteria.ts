import {ContentLevel} from '../../../types/content';
import type {DateRange, PostFilter, PostSort} from '../../../types/postQuery';
import {getDayInterval} from '../../Helpers/localDays';
import {MEDIA_KIND_BITS} from '../postStates';
import {getSortOrder} from './sortOrders';
import {
  buildValueList,
  createRawSql,
  joinWithOr,
  sql,
  type SqlFragment,
} from './sqlFragment';

export interface Criterion {
  /** True for the rows of `posts` that match. */
  condition: SqlFragment;
  /** A SELECT of `postRowId`, through an index, that includes every match. It can repeat a row. */
  candidates?: SqlFragment;
}

const buildMediaTypeCriterion = (
  mediaTypes: PostFilter['mediaTypes'],
): Criterion => ({
  condition: joinWithOr(
    mediaTypes.map(mediaType =>
      mediaType === 'text'
        ? sql`(mediaKindMask = 0 AND contentLevel > ${ContentLevel.none})`
        : sql`mediaKindMask & ${MEDIA_KIND_BITS[mediaType]}`,
    ),
  ),
});

/** The posts that have a row in `table` for which `rowCondition` holds. */
const buildRelationCriterion = (
  table: SqlFragment,
  rowCondition: SqlFragment,
): Criterion => ({
  condition: sql`EXISTS (SELECT 1 FROM ${table} WHERE postId = posts.id AND ${rowCondition})`,
  candidates: sql`SELECT posts.rowId AS postRowId FROM ${table} CROSS JOIN posts ON posts.id = postId WHERE ${rowCondition}`,
});

const buildDateCriterion = (
  {field, firstDay, lastDay}: DateRange,
  sort: PostSort,
): Criterion => {
  const {start, end} = getDayInterval(firstDay, lastDay);
  const {indexedPosts, key} = getSortOrder({field, direction: sort.direction});
  const isInRange = (value: SqlFragment): SqlFragment =>
    sql`${value} >= ${start} AND ${value} < ${end}`;
  if (sort.field === field) {
    // The key starts with the date, so the scan of the list index seeks to the range.
    return {condition: isInRange(key)};
  }
  return {
    condition: isInRange(createRawSql(field)),
    candidates: sql`SELECT rowId AS postRowId FROM ${indexedPosts} WHERE deleted = 0 AND ${isInRange(key)}`,
  };
};

/** The conditions suit the index of `sort`. */
export const buildFilterCriteria = (
  filter: PostFilter,
  sort: PostSort,
): Criterion[] => {
  const {mediaTypes, rating, tags, states, dateRange, collectionId} = filter;
  const criteria: Criterion[] = [];
  if (rating !== null) {
    criteria.push({
      condition:
        rating === 'unrated' ? sql`rating = 0` : sql`rating >= ${rating}`,
    });
  }
  if (states.length > 0) {
    criteria.push({condition: sql`state IN ${buildValueList(states)}`});
  }
  if (filter.hasMedia) {
    criteria.push({condition: sql`mediaKindMask <> 0`});
  }
  if (mediaTypes.length > 0) {
    criteria.push(buildMediaTypeCriterion(mediaTypes));
  }
  if (dateRange) {
    criteria.push(buildDateCriterion(dateRange, sort));
  }
  if (filter.hasMissingMedia) {
    criteria.push(
      buildRelationCriterion(sql`media_items`, sql`status = 'missing'`),
    );
  }
  if (collectionId !== null) {
    criteria.push(
      buildRelationCriterion(
        sql`collection_posts`,
        sql`collectionId = ${collectionId}`,
      ),
    );
  }
  if (tags === 'untagged') {
    criteria.push({
      condition: sql`NOT EXISTS (SELECT 1 FROM post_tags WHERE postId = posts.id)`,
    });
  } else {
    for (const tagId of tags) {
      criteria.push(
        buildRelationCriterion(sql`post_tags`, sql`tagId = ${tagId}`),
      );
    }
  }
  return criteria;
};
