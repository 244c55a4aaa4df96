import Papa from 'papaparse';
import {formatNumber} from '../../Helpers/formatting';
import {DamagedFileError} from './importRow';

/** The characters that one synchronous Papa.parse call reads. No real record is this long. */
const WINDOW_LENGTH = 1024 * 1024;

export interface CsvRecord {
  cells: string[];
  /** A quote inside a quoted cell is not doubled, so the cell boundaries are uncertain. */
  hasInvalidQuotes: boolean;
  /** No line break follows the record, so the text can have been cut inside it. */
  isUnterminated: boolean;
}

type ParsedRecord = Papa.ParseStepResult<string[]>;

const parseWindow = (windowText: string, delimiter: string): ParsedRecord[] => {
  const results: ParsedRecord[] = [];
  Papa.parse<string[]>(windowText, {
    delimiter,
    newline: '\n',
    step: result => {
      results.push(result);
    },
  });
  return results;
};

/** A stray quote can also be closed by one in a later record, which joins the records between them. */
const hasUnclosedQuote = ({data, errors}: ParsedRecord): boolean =>
  errors.some(({code}) => code === 'MissingQuotes') ||
  (errors.length > 0 && data.some(cell => cell.includes('\n')));

const createUnclosedQuoteError = (
  text: string,
  recordIndex: number,
): DamagedFileError => {
  const lineNumber = text.slice(0, recordIndex).split('\n').length;
  return new DamagedFileError(
    `Unclosed quote in CSV record: recordIndex=${recordIndex}`,
    `the row on line ${formatNumber(lineNumber)} has a quote that isn't closed`,
  );
};

/** Yields the records from `startIndex` on, one window at a time. Lines end in `\n`. */
export function* readCsvRecords(
  text: string,
  startIndex: number,
  delimiter: string,
): Generator<CsvRecord> {
  let windowIndex = startIndex;
  while (windowIndex < text.length) {
    const windowEndIndex = windowIndex + WINDOW_LENGTH;
    const isLastWindow = windowEndIndex >= text.length;
    const results = parseWindow(
      text.slice(windowIndex, windowEndIndex),
      delimiter,
    );
    // The window can end inside its last record, which the next window then reads again.
    const wholeResults = isLastWindow ? results : results.slice(0, -1);
    const lastResult = wholeResults[wholeResults.length - 1];
    if (!lastResult) {
      throw createUnclosedQuoteError(text, windowIndex);
    }
    let recordIndex = windowIndex;
    for (const result of wholeResults) {
      if (hasUnclosedQuote(result)) {
        throw createUnclosedQuoteError(text, recordIndex);
      }
      yield {
        cells: result.data,
        hasInvalidQuotes: result.errors.length > 0,
        isUnterminated: isLastWindow && result === lastResult,
      };
      recordIndex = windowIndex + result.meta.cursor;
    }
    windowIndex = isLastWindow ? text.length : recordIndex;
  }
}
