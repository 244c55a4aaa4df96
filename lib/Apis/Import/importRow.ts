import {ImportDetail, type ImportedPost} from '../../../types/import';
import type {PostContent, SourcePost} from '../../../types/postSource';
import {buildStatusUrl, type StatusLink} from '../../Helpers/statusLinks';

export type AccountAuthor = Pick<SourcePost, 'authorHandle' | 'authorName'>;

/** What a parser yields for one row or line of its input. */
export type ImportRow =
  /** `ownPost` is a row of tweets.js, whose author is in account.js. */
  | {kind: 'post' | 'ownPost'; post: ImportedPost}
  | {kind: 'account'; author: AccountAuthor}
  /** `skipped` is a bad row. `ignored` was never meant as a post, as a blank line or a title. */
  | {kind: 'skipped' | 'ignored'};

export const SKIPPED_ROW: ImportRow = {kind: 'skipped'};
export const IGNORED_ROW: ImportRow = {kind: 'ignored'};

export const createLinkRow = (link: StatusLink): ImportRow => ({
  kind: 'post',
  post: {...link, detail: ImportDetail.link, content: null},
});

export const createContentPost = (
  content: PostContent,
  detail: ImportDetail,
  url = buildStatusUrl(content.post.id, content.post.authorHandle),
): ImportedPost => ({statusId: content.post.id, url, detail, content});

/** A structured file cannot be read to its end. Searching it for links would import mentioned posts. */
export class DamagedFileError extends Error {
  name = 'DamagedFileError';
  /** A clause for the user that names the damage. */
  readonly userCause: string;

  constructor(message: string, userCause: string) {
    super(message);
    this.userCause = userCause;
  }
}
