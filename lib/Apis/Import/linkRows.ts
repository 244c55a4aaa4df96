import {findStatusLinks} from '../../Helpers/statusLinks';
import {
  createLinkRow,
  IGNORED_ROW,
  SKIPPED_ROW,
  type ImportRow,
} from './importRow';

const LINE_REGEXP = /[^\r\n]+/g;
const ESCAPED_SLASH_REGEXP = /&(?:#x0*2f|#0*47|sol);/gi;
const WORD_BREAK_REGEXP = /<wbr ?\/?>/gi;

/** Where a page shortens the label of a link, and where MHTML wraps a line. */
const CUT_POINT_REGEXP = /(?:<\/span>)?<span|&(?:hellip|#8230|#x2026);|=$/gi;

/** A web address, a broken post link, or an id that a spreadsheet rounded. */
const ATTEMPTED_LINK_REGEXP = /https?:\/\/|\/status\/|\de\+1\d/i;

export const isMarkup = (text: string): boolean => /^\s*</.test(text);

/** A cut point becomes an ellipsis, before which `findStatusLinks` rejects an incomplete id. */
const normalizeLine = (line: string): string =>
  line
    .replace(ESCAPED_SLASH_REGEXP, '/')
    .replace(WORD_BREAK_REGEXP, '')
    .replace(CUT_POINT_REGEXP, '…');

/**
 * Yields every post link in any text. A line that has another kind of link instead is skipped,
 * except in markup, where a line is no row.
 */
export function* readLinkRows(text: string): Generator<ImportRow> {
  const hasRows = !isMarkup(text);
  for (const [line] of text.matchAll(LINE_REGEXP)) {
    const links = findStatusLinks(normalizeLine(line));
    if (links.length > 0) {
      yield* links.map(createLinkRow);
    } else {
      yield hasRows && ATTEMPTED_LINK_REGEXP.test(line)
        ? SKIPPED_ROW
        : IGNORED_ROW;
    }
  }
}
