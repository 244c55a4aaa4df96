import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';

/** A table that links posts to groups, which are tags or collections. */
export interface MembershipTable {
  name: string;
  groupColumn: string;
}

export const TAG_MEMBERSHIPS: MembershipTable = {
  name: 'post_tags',
  groupColumn: 'tagId',
};

export const COLLECTION_MEMBERSHIPS: MembershipTable = {
  name: 'collection_posts',
  groupColumn: 'collectionId',
};

/** Every post of the group, deleted ones included. */
export const createGroupPostSet = (
  table: MembershipTable,
  groupId: string,
): PostSet => ({
  sql: `SELECT postId FROM ${table.name} WHERE ${table.groupColumn} = ?`,
  parameters: [groupId],
});

/** Those of `posts` that are in the group, or with `isMember` false those that are not. */
export const filterByMembership = (
  table: MembershipTable,
  posts: PostSet,
  groupId: string,
  isMember: boolean,
): PostSet => ({
  sql: `WITH given (givenId) AS (${posts.sql})
    SELECT givenId FROM given WHERE ${isMember ? '' : 'NOT'} EXISTS (
      SELECT 1 FROM ${table.name} WHERE postId = givenId AND ${table.groupColumn} = ?)`,
  parameters: [...posts.parameters, groupId],
});

export const deleteMemberships = async (
  transaction: SqlExecutor,
  table: MembershipTable,
  posts: PostSet,
  groupId: string,
): Promise<void> => {
  await transaction.run(
    `DELETE FROM ${table.name} WHERE ${table.groupColumn} = ? AND postId IN (${posts.sql})`,
    [groupId, ...posts.parameters],
  );
};

/** Few posts are deleted at any time, so this is cheaper than a join with `posts`. */
export const DELETED_POST_IDS_SQL =
  'SELECT id FROM posts INDEXED BY posts_by_deletion WHERE deletionId IS NOT NULL';

/** Post counts by group id, without deleted posts. A group with no post is omitted. */
export const countMemberships = async (
  executor: SqlExecutor,
  table: MembershipTable,
  posts?: PostSet,
): Promise<Record<string, number>> => {
  const rows = await executor.query<{groupId: string; postCount: number}>(
    `SELECT ${table.groupColumn} AS groupId, count(*) AS postCount FROM ${table.name}
     WHERE postId NOT IN (${DELETED_POST_IDS_SQL}) ${posts ? `AND postId IN (${posts.sql})` : ''}
     GROUP BY 1`,
    posts?.parameters,
  );
  return Object.fromEntries(rows.map(row => [row.groupId, row.postCount]));
};
