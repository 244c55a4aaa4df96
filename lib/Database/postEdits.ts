import type {SqlExecutor} from './database';
import type {PostSet} from './postSet';

/** The parameter is the current time. The result exceeds the old value even if the clock went back. */
const NEXT_UPDATED_AT = `max(?, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))`;

/** Records an edit by the user, which decides a later merge. */
export const advanceUpdatedAt = async (
  transaction: SqlExecutor,
  posts: PostSet,
  now: string,
): Promise<void> => {
  await transaction.run(
    `UPDATE posts SET updatedAt = ${NEXT_UPDATED_AT} WHERE id IN (${posts.sql})`,
    [now, ...posts.parameters],
  );
};

/** A post that already has `value` keeps its `updatedAt`. */
export const setEditedColumn = async (
  transaction: SqlExecutor,
  posts: PostSet,
  edit: {column: 'rating'; value: number} | {column: 'note'; value: string},
  now: string,
): Promise<void> => {
  await transaction.run(
    `UPDATE posts SET ${edit.column} = ?, updatedAt = ${NEXT_UPDATED_AT}
     WHERE id IN (${posts.sql}) AND ${edit.column} <> ?`,
    [edit.value, now, ...posts.parameters, edit.value],
  );
};
