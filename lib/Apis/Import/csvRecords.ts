import Papa from 'papaparse';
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

const parseWindow = (
  windowText: string,
  delimiter: string,
): Papa.ParseStepResult<string[]>[] => {
  const results: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(windowText, {
    delimiter,
    newline: '\n',
    step: result => {
      results.push(result);
    },
  });
  return results;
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
    if (
      !lastResult ||
      lastResult.errors.some(({code}) => code === 'MissingQuotes')
    ) {
      throw new DamagedFileError(
        `Unterminated CSV record: windowIndex=${windowIndex}`,
      );
    }
    for (const result of wholeResults) {
      yield {
        cells: result.data,
        hasInvalidQuotes: result.errors.length > 0,
        isUnterminated: isLastWindow && result === lastResult,
      };
    }
    windowIndex = isLastWindow
      ? text.length
      : windowIndex + lastResult.meta.cursor;
  }
}
