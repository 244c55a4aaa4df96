import {ImportDetail} from '../../../types/import';
import {parseJson} from '../../Helpers/json';
import {normalizePost} from '../postNormalizer';
import {decodeTimelinePosts} from '../timelines';
import {readAccountRow, readLikeRow, readTweetRow} from './dataExportRow';
import {readExporterRow} from './exporterRow';
import {createFields} from './fields';
import {createContentPost, DamagedFileError, type ImportRow} from './importRow';
import {readRowLink} from './rowLink';

const ASSIGNMENT_REGEXP = /^\s*window\.YTD\.[\w.]+\s*=/i;

/** A member that only a file of posts has. Other JSON is searched for links like any text. */
const POST_MEMBER_REGEXP = /"(?:full[_ -]?text|tweet_?id|id_str|rest_id)"\s*:/i;

const BOOKMARKS_MEMBER = 'bookmark_timeline_v2';

export const isBookmarksReply = (text: string): boolean =>
  text.includes(BOOKMARKS_MEMBER);

export const isPostJson = (text: string): boolean =>
  ASSIGNMENT_REGEXP.test(text) || POST_MEMBER_REGEXP.test(text);

export const readBookmarkRows = (text: string): ImportRow[] =>
  decodeTimelinePosts(text).map(content => ({
    kind: 'post',
    post: createContentPost(content, ImportDetail.complete),
  }));

/** A row of X's data export holds its data under one of these members. */
const WRAPPED_ROW_READERS = Object.entries({
  like: readLikeRow,
  tweet: readTweetRow,
  account: readAccountRow,
});

const readJsonRow = (row: unknown): ImportRow => {
  const fields = createFields(row);
  for (const [name, readWrappedRow] of WRAPPED_ROW_READERS) {
    // In a row that has its own id or link, a member of that name is an ordinary field.
    if (fields.has(name) && !readRowLink(fields, {isSpreadsheet: false})) {
      return readWrappedRow(fields.get(name));
    }
  }
  // The rows of tweet.js had no wrapper before 2020.
  return normalizePost(row)
    ? readTweetRow(row)
    : readExporterRow(fields, {isSpreadsheet: false});
};

/** The script of X's data export is never evaluated: its assignment and semicolon are cut off. */
const parseDocument = (text: string): unknown =>
  parseJson(text.replace(ASSIGNMENT_REGEXP, '').trim().replace(/;$/, ''));

/** The rows are an array, the array in a wrapper such as `{"tweets": […]}`, or one object. */
const listDocumentRows = (document: unknown): unknown[] => {
  if (Array.isArray(document)) {
    return document;
  }
  return readJsonRow(document).kind === 'skipped'
    ? [...createFields(document).values()].filter(Array.isArray).flat()
    : [document];
};

export function* readJsonRows(text: string): Generator<ImportRow> {
  const document = parseDocument(text);
  if (document === undefined) {
    throw new DamagedFileError(
      `Invalid JSON: length=${text.length}`,
      "it isn't one valid JSON document",
    );
  }
  for (const row of listDocumentRows(document)) {
    yield readJsonRow(row);
  }
}
