import type {DateField, PostFilter} from '../../../types/postQuery';
import {getDayInterval} from '../../Helpers/localDays';
import {ContentLevel} from '../../../types/content';
import {MEDIA_KIND_BITS} from '../postStates';
import {getDateOrder} from './sortOrders';
import {buildValueList, joinWithOr, sql, type SqlFragment} from './sqlFragment';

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
export const buildRelationCriterion = (
  table: SqlFragment,
  rowCondition: SqlFragment,
): Required<Criterion> => ({
  condition: sql`EXISTS (SELECT 1 FROM ${table} WHERE postId = posts.id AND ${rowCondition})`,
  candidates: sql`SELECT posts.rowId AS postRowId FROM ${table} CROSS JOIN posts ON posts.id = postId WHERE ${rowCondition}`,
});

/** `start` and `end` (exclusive) are SQL expressions for timestamps. */
export const buildDateCriterion = (
  field: DateField,
  start: SqlFragment,
  end: SqlFragment,
): Required<Criterion> => {
  const {indexedPosts, key} = getDateOrder(field);
  const condition = sql`${key} >= ${start} AND ${key} < ${end}`;
  return {
    condition,
    candidates: sql`SELECT rowId AS postRowId FROM ${indexedPosts} WHERE deleted = 0 AND ${condition}`,
  };
};

export const buildFilterCriteria = (filter: PostFilter): Criterion[] => {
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
    const {start, end} = getDayInterval(dateRange.firstDay, dateRange.lastDay);
    criteria.push(
      buildDateCriterion(dateRange.field, sql`${start}`, sql`${end}`),
    );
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
