import type {SqlValue} from '../../types/database';

/** A SELECT of status ids, for use as `id IN (${sql})`, so that one statement serves any number of posts. */
export interface PostSet {
  sql: string;
  parameters: readonly SqlValue[];
  /** The same set as a condition on a row of `posts`, with the same parameters. */
  scanCondition?: string;
}

export const ALL_POSTS: PostSet = {
  sql: 'SELECT id FROM posts',
  parameters: [],
  scanCondition: 'TRUE',
};

export const createPostSet = (postIds: readonly string[]): PostSet => ({
  sql: 'SELECT value FROM json_each(?)',
  parameters: [JSON.stringify(postIds)],
});

/** For a large set, one scan in storage order is several times faster than a lookup of each id. */
export const buildMembershipCondition = ({
  sql,
  scanCondition,
}: PostSet): string => scanCondition ?? `posts.id IN (${sql})`;

/** For a scan of a table that has a `postId` column. */
export const buildChildCondition = (posts: PostSet): string =>
  posts === ALL_POSTS ? 'TRUE' : `+postId IN (${posts.sql})`;

/** The posts that satisfy `scanCondition`. */
export const createScannedPostSet = (
  scanCondition: string,
  parameters: readonly SqlValue[] = [],
): PostSet => ({
  sql: `SELECT id FROM main.posts WHERE ${scanCondition}`,
  parameters,
  scanCondition,
});
