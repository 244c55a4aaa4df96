import fs from 'node:fs';
import path from 'node:path';
import {parseImportFiles} from '../../../lib/Services/Import/parseImport';

export const readFixture = (name: string) =>
  fs.readFileSync(path.join(__dirname, '../../fixtures/import', name), 'utf8');

/** Parses texts by file name, as if they had been picked together. */
export const parseTexts = (textsByName: Record<string, string>, control = {}) =>
  parseImportFiles(
    {
      getFileSize: async name => Buffer.byteLength(textsByName[name]),
      readText: async name => textsByName[name],
    },
    Object.keys(textsByName).map(name => ({name, path: name})),
    control,
  );

export const parseText = (text: string) => parseTexts({file: text});

export const parseFirstPost = async (text: string) =>
  (await parseText(text)).posts[0];

/** The result in the form that `inspect:import` prints. */
export const inspectText = async (text: string) => {
  const {posts, skippedCount} = await parseText(text);
  return {statusIds: posts.map(post => post.statusId), skippedCount};
};
