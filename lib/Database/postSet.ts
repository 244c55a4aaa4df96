import type {SqlValue} from '../../types/database';

/** A SELECT of status ids, for use as `id IN (${sql})`, so that one statement serves any number of posts. */
export interface PostSet {
  sql: string;
  parameters: readonly SqlValue[];
}

export const ALL_POSTS: PostSet = {sql: 'SELECT id FROM posts', parameters: []};

export const createPostSet = (postIds: readonly string[]): PostSet => ({
  sql: 'SELECT value FROM json_each(?)',
  parameters: [JSON.stringify(postIds)],
});
