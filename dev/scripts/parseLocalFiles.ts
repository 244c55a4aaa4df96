import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {parseImportFiles} from '../../lib/Services/Import/parseImport';
import type {TextFileReader} from '../../lib/Services/Import/readImportFile';
import type {ImportDraft} from '../../types/import';

/** Decodes as Android does: invalid bytes become U+FFFD, and a byte order mark stays. */
const nodeReader: TextFileReader = {
  getFileSize: filePath =>
    stat(filePath).then(
      ({size}) => size,
      () => null,
    ),
  readText: filePath => readFile(filePath, 'utf8'),
};

/** Runs the app's import parser on files of this computer. */
export const parseLocalFiles = (
  filePaths: readonly string[],
): Promise<ImportDraft> =>
  parseImportFiles(
    nodeReader,
    filePaths.map(filePath => ({
      name: path.basename(filePath),
      path: filePath,
    })),
  );
