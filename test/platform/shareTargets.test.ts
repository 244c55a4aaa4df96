import fs from 'node:fs';
import {STATUS_LINK_PATTERN} from '../../lib/Helpers/statusLinks';
import {drainShareQueue} from '../../lib/Services/shareQueue';
import linkCases from '../fixtures/linkCases.json';
import {createTestVault, listPostIds} from '../support/testVault';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/nuthatch/vault/share';

const extractLiteral = (path: string, pattern: RegExp) =>
  pattern.exec(fs.readFileSync(path, 'utf8'))[1];

const EMBEDDED_PATTERNS = {
  // The literal uses only the escapes that Swift shares with JSON.
  Swift: JSON.parse(
    extractLiteral(
      'ios/ShareExtension/StatusLinks.swift',
      /statusLinkPattern =\s+(".+")/,
    ),
  ),
  Kotlin: extractLiteral(`${KOTLIN_DIRECTORY}/StatusLinks.kt`, /"""(.+)"""/),
};

describe.each(Object.entries(EMBEDDED_PATTERNS))(
  'the %s link pattern',
  (_language, pattern) => {
    test("equals the app's", () => {
      expect(pattern).toBe(STATUS_LINK_PATTERN);
    });

    test('finds the expected status id in every link case', () => {
      const results = linkCases.map(({text}) => ({
        text,
        expectedStatusId: new RegExp(pattern).exec(text)?.[2] ?? null,
      }));

      expect(results).toEqual(linkCases);
    });
  },
);

const ITEM_VALUES = {
  id: '42004be0-b067-48ff-86b2-4622529cb439',
  url: 'https://x.com/demo/status/1700000000000000000',
  createdAt: '2027-01-10T11:27:44.567Z',
};

/** Each target's item literal, with its variables replaced by `ITEM_VALUES`. */
const QUEUE_ITEMS = {
  Swift: `{${extractLiteral(
    'ios/ShareExtension/ShareQueue.swift',
    /let item = \[(.+)\]/,
  ).replace(/: (\w+)/g, (_, name) => `: "${ITEM_VALUES[name]}"`)}}`,
  Kotlin: extractLiteral(
    `${KOTLIN_DIRECTORY}/ShareQueue.kt`,
    /val json = """(.+)"""/,
  ).replace(/\$(\w+)/g, (_, name) => ITEM_VALUES[name]),
};

test.each(Object.entries(QUEUE_ITEMS))(
  'the app saves the queue item that the %s target writes',
  async (_language, json) => {
    const vault = await createTestVault();
    const directory = await vault.fileSystem.getShareQueueDirectory();
    fs.writeFileSync(`${directory}/${ITEM_VALUES.id}.json`, json);

    await drainShareQueue(vault);

    expect(await listPostIds(vault)).toEqual(['1700000000000000000']);
  },
);
