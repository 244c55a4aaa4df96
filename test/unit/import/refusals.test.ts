import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {CancellationError} from '../../../lib/Helpers/cancellation';
import {
  parseImportFiles,
  parseImportText,
  pickImportFiles,
} from '../../../lib/Services/Import/parseImport';
import {createTestVault} from '../../support/testVault';
import {parseText, parseTexts, readFixture} from './importFiles';

const LINK = 'https://x.com/a/status/21';
const FILE = {name: 'a.txt', path: 'a.txt'};

const buildLinks = (linkCount: number) =>
  Array.from(
    {length: linkCount},
    (_, index) => `x.com/a/status/${index + 1}`,
  ).join('\n');

test.each([
  ['twitter.zip', LINK, '“twitter.zip” is a ZIP archive. Unzip it'],
  ['download', `PK\u0003\u0004${LINK}`, '“download” is a ZIP archive'],
  [
    'links.xlsx',
    'PK\u0003\u0004',
    '“links.xlsx” is a spreadsheet. Save it as “CSV UTF-8”',
  ],
  ['links.docx', 'PK\u0003\u0004', '“links.docx” is a document. Copy its'],
  [
    'lines.jsonl',
    '{"tweet_id": "21"}\n{"tweet_id": "22"}',
    "it isn't one valid JSON document",
  ],
  [
    'utf16.txt',
    Buffer.from(LINK, 'utf16le').toString(),
    "can't be read as UTF-8 text",
  ],
  ['empty.txt', '\uFEFF\n', '“empty.txt” is empty'],
  ['notes.txt', 'https://example.com/a', 'No posts found in “notes.txt”'],
  [
    'like.js',
    readFixture('like.js').slice(0, 300),
    '“like.js” is cut off or damaged',
  ],
  [
    'cut.json',
    readFixture('exporter.json').slice(0, 300),
    '“cut.json” is cut off or damaged',
  ],
  [
    'code.js',
    `window.YTD.like.part0 = [].concat("${LINK}")`,
    '“code.js” is cut off or damaged',
  ],
  [
    'dms.js',
    `window.YTD.direct_messages.part0 = [{"dm": {"text": "${LINK}"}}]`,
    'No posts found',
  ],
])('%s is refused with its cause', async (name, text, message) => {
  await expect(parseTexts({[name]: text})).rejects.toThrow(message);
});

test('a file that the platform cannot decode is refused', async () => {
  const reader = {
    getFileSize: async () => 10,
    readText: () => Promise.reject(new Error('Invalid encoding')),
  };

  await expect(parseImportFiles(reader, [FILE])).rejects.toThrow(
    "“a.txt” can't be read as UTF-8 text",
  );
});

test('a file over 100 MB is refused', async () => {
  const reader = {
    getFileSize: async () => 100 * 1024 * 1024 + 1,
    readText: async () => LINK,
  };

  await expect(parseImportFiles(reader, [FILE])).rejects.toThrow(
    '“a.txt” is over 100 MB',
  );
});

test('more than 250,000 posts are refused', async () => {
  await expect(parseText(buildLinks(250_001))).rejects.toThrow(
    'more than 250,000 posts',
  );
});

test('pasted text over 1 MB is refused', async () => {
  await expect(parseImportText(LINK.padEnd(1024 * 1024 + 1))).rejects.toThrow(
    'over 1 MB',
  );
});

test('parsing a large file can be cancelled from a timer', async () => {
  const controller = new AbortController();
  const text = buildLinks(250_000);
  setTimeout(() => controller.abort(), 0);

  await expect(
    parseTexts({file: text}, {signal: controller.signal}),
  ).rejects.toThrow(CancellationError);
});

test("the picker's copy of a refused file is removed", async () => {
  const vault = await createTestVault();
  vault.filePicker.nextFiles = [{name: 'a.zip', base64: 'UEs='}];

  await expect(pickImportFiles(vault, {})).rejects.toThrow('ZIP');

  expect(
    await vault.fileSystem.listNames(vault.fileSystem.cacheDirectory),
  ).toEqual([]);
});

describe('inspect:import', () => {
  const inspectImport = (name: string) =>
    promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      'dev/scripts/inspectImport.ts',
      `${__dirname}/../../fixtures/import/${name}`,
    ]);

  test('prints the status ids and the skipped count', async () => {
    expect(JSON.parse((await inspectImport('links.txt')).stdout)).toEqual({
      statusIds: ['1841000000000000401', '1841000000000000402'],
      skippedCount: 1,
    });
  });

  test("exits 1 with the user's message", async () => {
    await expect(inspectImport('account.js')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No posts found in “account.js”'),
    });
  });
});
