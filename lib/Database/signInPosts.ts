import type {SqlExecutor} from './database';

export const selectSignInPostIds = async (
  executor: SqlExecutor,
): Promise<string[]> => {
  const rows = await executor.query<{id: string}>(
    `SELECT id FROM posts WHERE deleted = 0 AND state = 'failed' AND failReason = 'auth_required'`,
  );
  return rows.map(row => row.id);
};
