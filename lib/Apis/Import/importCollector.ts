import type {ImportedPost, ParsedImport} from '../../../types/import';
import {formatNumber} from '../../Helpers/formatting';
import {UserError} from '../../Helpers/userError';
import {
  createContentPost,
  type AccountAuthor,
  type ImportRow,
} from './importRow';

const MAX_IMPORT_POST_COUNT = 250_000;

export interface ImportCollector {
  addRow(row: ImportRow): void;
  getPostCount(): number;
  getResult(): ParsedImport;
}

const applyAuthor = (
  post: ImportedPost,
  author: AccountAuthor,
): ImportedPost =>
  post.content && post.content.post.authorHandle === ''
    ? createContentPost(
        {...post.content, post: {...post.content.post, ...author}},
        post.detail,
      )
    : post;

/** Joins the rows of any number of files. A repeated post keeps its first position and its fullest copy. */
export const createImportCollector = (): ImportCollector => {
  const rowsByStatusId = new Map<string, Extract<ImportRow, {post: unknown}>>();
  const authorsByHandle = new Map<string, AccountAuthor>();
  let skippedCount = 0;

  return {
    addRow: row => {
      if (row.kind === 'skipped') {
        skippedCount += 1;
      } else if (row.kind === 'account') {
        authorsByHandle.set(row.author.authorHandle, row.author);
      } else if ('post' in row) {
        const earlierRow = rowsByStatusId.get(row.post.statusId);
        if (!earlierRow || earlierRow.post.detail < row.post.detail) {
          rowsByStatusId.set(row.post.statusId, row);
        }
      }
      if (rowsByStatusId.size > MAX_IMPORT_POST_COUNT) {
        throw new UserError(
          `That's more than ${formatNumber(MAX_IMPORT_POST_COUNT)} posts, the limit for one import. Import them in smaller parts.`,
        );
      }
    },
    getPostCount: () => rowsByStatusId.size,
    getResult: () => {
      // With the files of two accounts, nothing tells which account wrote a post.
      const [author] =
        authorsByHandle.size === 1 ? authorsByHandle.values() : [];
      return {
        posts: Array.from(rowsByStatusId.values(), ({kind, post}) =>
          kind === 'ownPost' && author ? applyAuthor(post, author) : post,
        ),
        skippedCount,
      };
    },
  };
};
