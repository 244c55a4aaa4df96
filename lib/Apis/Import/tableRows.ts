import {parseJson} from '../../Helpers/json';
import {findStatusLink} from '../../Helpers/statusLinks';
import {readCsvRecords, type CsvRecord} from './csvRecords';
import {readExporterRow} from './exporterRow';
import {
  normalizeFieldName,
  STATUS_ID_FIELD_NAMES,
  URL_FIELD_NAMES,
  type Fields,
} from './fields';
import {
  DamagedFileError,
  IGNORED_ROW,
  SKIPPED_ROW,
  type ImportRow,
} from './importRow';

/** The header can follow title rows, within this many characters. */
const HEADER_SEARCH_LENGTH = 16 * 1024;

const JSON_OR_MARKUP_REGEXP = /^\s*[<{]|"\s*:/;
const DELIMITER_REGEXP = /[,;\t|](?: (?="))?/;

export interface TableHeader {
  /** Results of `normalizeFieldName`. */
  names: string[];
  delimiter: string;
  lineIndex: number;
}

const isPostHeader = (names: readonly string[]): boolean => {
  const hasAny = (candidates: readonly string[]): boolean =>
    names.some(name => candidates.includes(name));
  return (
    hasAny(STATUS_ID_FIELD_NAMES) ||
    (hasAny(['fulltext']) && hasAny(['id'])) ||
    (hasAny(['fulltext', 'screenname']) && hasAny(URL_FIELD_NAMES))
  );
};

/** Returns null unless `text` is a table with one post in each row. */
export const findTableHeader = (text: string): TableHeader | null => {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/\r\n?|\n/);
  for (const [lineIndex, line] of lines.entries()) {
    // The lines above a header are dropped, so no header can follow a post link.
    if (JSON_OR_MARKUP_REGEXP.test(line) || findStatusLink(line)) {
      return null;
    }
    const delimiter = DELIMITER_REGEXP.exec(line)?.[0] ?? ',';
    const names = line.split(delimiter).map(normalizeFieldName);
    if (isPostHeader(names)) {
      return {names, delimiter, lineIndex};
    }
  }
  return null;
};

/** The exporter writes `media` and `metadata` as JSON, and a line break as the two characters `\n`. */
const decodeCell = (name: string, cell: string): unknown =>
  name === 'media' || name === 'metadata'
    ? parseJson(cell)
    : cell.replace(/(?:\\r)?\\n/g, '\n');

const createCellFields = (names: string[], cells: string[]): Fields =>
  new Map(
    names.map((name, index) => [name, decodeCell(name, cells[index] ?? '')]),
  );

const isBlank = (cell: string): boolean => cell.trim() === '';

const readTableRow = (
  {names}: TableHeader,
  {cells, hasInvalidQuotes, isUnterminated}: CsvRecord,
): ImportRow => {
  const isRepeatedHeader = names.every(
    (name, index) => name === normalizeFieldName(cells[index] ?? ''),
  );
  if (cells.every(isBlank) || isRepeatedHeader) {
    return IGNORED_ROW;
  }
  // With more cells than columns, part of the text can stand in the URL column.
  if (hasInvalidQuotes || !cells.slice(names.length).every(isBlank)) {
    return SKIPPED_ROW;
  }
  const row = readExporterRow(createCellFields(names, cells), {
    isSpreadsheet: true,
  });
  if (row.kind === 'post' && isUnterminated && cells.length < names.length) {
    throw new DamagedFileError(
      `Last CSV record is cut off: cellCount=${cells.length}, columnCount=${names.length}`,
      'its last row is incomplete',
    );
  }
  return row;
};

export function* readTableRows(
  text: string,
  header: TableHeader,
): Generator<ImportRow> {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const headerEndIndex = normalizedText
    .split('\n', header.lineIndex + 1)
    .join('\n').length;
  for (const record of readCsvRecords(
    normalizedText,
    headerEndIndex + 1,
    header.delimiter,
  )) {
    yield readTableRow(header, record);
  }
}
