import type {ImportRow} from './importRow';
import {
  isBookmarksReply,
  isPostJson,
  readBookmarkRows,
  readJsonRows,
} from './jsonRows';
import {isMarkup, readLinkRows} from './linkRows';
import {findTableHeader, readTableRows} from './tableRows';

/** Recognizes the format by content, never by file name. The iterator can throw `DamagedFileError`. */
export function* readImportRows(rawText: string): Generator<ImportRow> {
  // Android keeps a byte order mark.
  const text = rawText.replace(/^\uFEFF/, '');
  const header = findTableHeader(text);
  const bookmarkRows = isBookmarksReply(text) ? readBookmarkRows(text) : [];
  if (bookmarkRows.length > 0) {
    yield* bookmarkRows;
  } else if (header) {
    yield* readTableRows(text, header);
  } else if (!isMarkup(text) && isPostJson(text)) {
    yield* readJsonRows(text);
  } else {
    yield* readLinkRows(text);
  }
}
