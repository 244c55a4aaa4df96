import type {FileSystem, PickedFile} from '../../../types/files';
import {UserError} from '../../Helpers/userError';

const MAX_FILE_BYTES = 100 * 1024 * 1024;

const ZIP_SIGNATURE = 'PK\u0003\u0004';
const SPREADSHEET_NAME_REGEXP = /\.(?:xlsx?|ods|numbers)$/i;
const DOCUMENT_NAME_REGEXP = /\.(?:docx?|odt|pages|pdf)$/i;

export type TextFileReader = Pick<FileSystem, 'getFileSize' | 'readText'>;

const createZipError = (name: string): UserError =>
  new UserError(
    `“${name}” is a ZIP archive. Unzip it in the Files app, then choose like.js or tweets.js from its data folder.`,
  );

const createNotTextError = (name: string, cause?: unknown): UserError =>
  new UserError(
    `“${name}” can't be read as UTF-8 text. If it's a list of posts, save it again as UTF-8 text or “CSV UTF-8”.`,
    {cause},
  );

/**
 * Rejects with a `UserError` unless the file is text within the limit. iOS refuses to decode
 * other bytes, whereas Android decodes them, and then UTF-16 and binary data contain U+0000.
 */
export const readImportFile = async (
  reader: TextFileReader,
  {name, path}: PickedFile,
): Promise<string> => {
  if (/\.zip$/i.test(name)) {
    throw createZipError(name);
  }
  if (SPREADSHEET_NAME_REGEXP.test(name)) {
    throw new UserError(
      `“${name}” is a spreadsheet. Save it as “CSV UTF-8”, then choose that file.`,
    );
  }
  if (DOCUMENT_NAME_REGEXP.test(name)) {
    throw new UserError(
      `“${name}” is a document. Copy its links and paste them here, or save it as plain text.`,
    );
  }
  const byteCount = await reader.getFileSize(path);
  if (byteCount === null) {
    throw new UserError(`“${name}” couldn't be opened. Choose it again.`);
  }
  if (byteCount > MAX_FILE_BYTES) {
    throw new UserError(
      `“${name}” is over 100 MB, the limit for one file. Split it into smaller files.`,
    );
  }
  const text = await reader.readText(path).catch(error => {
    throw createNotTextError(name, error);
  });
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw createZipError(name);
  }
  if (text.includes('\0')) {
    throw createNotTextError(name);
  }
  if (!/\S/.test(text)) {
    throw new UserError(
      `“${name}” is empty. Export it again, or choose another file.`,
    );
  }
  return text;
};
