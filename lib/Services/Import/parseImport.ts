import type {PickedFile} from '../../../types/files';
import {ImportDetail, type ImportDraft} from '../../../types/import';
import type {PostContent} from '../../../types/postSource';
import {
  createImportCollector,
  type ImportCollector,
} from '../../Apis/Import/importCollector';
import {readImportRows} from '../../Apis/Import/importFormats';
import {createContentPost, DamagedFileError} from '../../Apis/Import/importRow';
import {throwIfCancelled} from '../../Helpers/cancellation';
import {formatCount} from '../../Helpers/formatting';
import {MAX_LINK_TEXT_LENGTH} from '../../Helpers/statusLinks';
import {UserError} from '../../Helpers/userError';
import type {Vault} from '../Vault/vault';
import {readImportFile, type TextFileReader} from './readImportFile';

/** Parsing yields to the event loop after this long, so that the screen draws and takes taps. */
const TIME_SLICE_MS = 40;

const PART_NAME_REGEXP = /^(.*?)(?:-part(\d+))?\.\w+$/;

export interface ParseControl {
  signal?: AbortSignal;
  onProgress?(postCount: number): void;
}

const collectRows = async (
  collector: ImportCollector,
  text: string,
  subject: string,
  {signal, onProgress}: ParseControl,
): Promise<void> => {
  let sliceStartMs = Date.now();
  try {
    for (const row of readImportRows(text)) {
      collector.addRow(row);
      if (Date.now() - sliceStartMs > TIME_SLICE_MS) {
        onProgress?.(collector.getPostCount());
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        throwIfCancelled(signal);
        sliceStartMs = Date.now();
      }
    }
  } catch (error) {
    throw error instanceof DamagedFileError
      ? new UserError(
          `${subject} is cut off or damaged: ${error.userCause}. Nothing was imported. Correct it, or export it again and import the new file unchanged.`,
          {cause: error},
        )
      : error;
  }
};

const describeSkippedRows = (skippedCount: number): string =>
  `${formatCount(skippedCount, 'row was', 'rows were')} skipped: other links, t.co included, and ids that a spreadsheet rounded can't be used.`;

const createDraft = (
  collector: ImportCollector,
  sourceName: string,
  noPostsMessage: {summary: string; nextStep: string},
): ImportDraft => {
  const {posts, skippedCount} = collector.getResult();
  if (posts.length === 0) {
    const sentences = [
      noPostsMessage.summary,
      skippedCount > 0 && describeSkippedRows(skippedCount),
      noPostsMessage.nextStep,
    ];
    throw new UserError(sentences.filter(Boolean).join(' '));
  }
  return {posts, skippedCount, sourceName};
};

/** Pickers return files in any order, but `like-part2.js` continues `like-part1.js` and `like.js`. */
const compareFileParts = (first: PickedFile, second: PickedFile): number => {
  const [, firstBase = '', firstPart = 0] =
    PART_NAME_REGEXP.exec(first.name) ?? [];
  const [, secondBase = '', secondPart = 0] =
    PART_NAME_REGEXP.exec(second.name) ?? [];
  return (
    firstBase.localeCompare(secondBase) ||
    Number(firstPart) - Number(secondPart)
  );
};

/** Reads the files as one import. One unreadable file rejects all of them, with a `UserError`. */
export const parseImportFiles = async (
  reader: TextFileReader,
  files: readonly PickedFile[],
  control: ParseControl = {},
): Promise<ImportDraft> => {
  const collector = createImportCollector();
  for (const file of [...files].sort(compareFileParts)) {
    const text = await readImportFile(reader, file);
    await collectRows(collector, text, `“${file.name}”`, control);
  }
  const sourceName =
    files.length === 1 ? files[0].name : formatCount(files.length, 'file');
  return createDraft(collector, sourceName, {
    summary: `No posts found in ${files.length === 1 ? `“${sourceName}”` : 'these files'}.`,
    nextStep:
      'Choose like.js, tweets.js, a twitter-web-exporter file, or a file with post links.',
  });
};

/** Shows the system picker and parses the picked files. Null when the user picks none. */
export const pickImportFiles = async (
  {filePicker, fileSystem, logError}: Vault,
  control: ParseControl,
): Promise<ImportDraft | null> => {
  const files = await filePicker.pickFiles();
  try {
    const draft =
      files.length === 0
        ? null
        : await parseImportFiles(fileSystem, files, control);
    // A small file is parsed in one time slice, which does not look at the signal.
    throwIfCancelled(control.signal);
    return draft;
  } finally {
    for (const {path} of files) {
      await fileSystem.remove(path).catch(logError);
    }
  }
};

export const parseImportText = async (text: string): Promise<ImportDraft> => {
  if (text.length > MAX_LINK_TEXT_LENGTH) {
    throw new UserError(
      'That text is over 1 MB. Save it as a file, then choose the file.',
    );
  }
  const collector = createImportCollector();
  await collectRows(collector, text, 'That text', {});
  return createDraft(collector, 'Pasted text', {
    summary: 'No post links found.',
    nextStep: 'Paste links like x.com/name/status/123.',
  });
};

/** For posts that were read from X itself, and so need no fetch. */
export const createCompleteDraft = (
  contents: readonly PostContent[],
  sourceName: string,
): ImportDraft => {
  const collector = createImportCollector();
  for (const content of contents) {
    const post = createContentPost(content, ImportDetail.complete);
    collector.addRow({kind: 'post', post});
  }
  return {...collector.getResult(), sourceName};
};
