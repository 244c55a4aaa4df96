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

/** The members of `posts` that satisfy `condition`, found by a scan. */
export const filterPosts = (posts: PostSet, condition: string): PostSet => {
  const scanCondition = `(${condition}) AND ${posts.scanCondition ?? `+posts.id IN (${posts.sql})`}`;
  return {
    sql: `SELECT id FROM main.posts NOT INDEXED WHERE ${scanCondition}`,
    parameters: posts.parameters,
    scanCondition,
  };
};
