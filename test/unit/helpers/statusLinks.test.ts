import fc from 'fast-check';
import {
  buildAppLink,
  findStatusLink,
  findStatusLinks,
  isStatusId,
  parseAppLink,
  STATUS_LINK_PATTERN,
} from '../../../lib/Helpers/statusLinks';
import linkCases from '../../fixtures/linkCases.json';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 1000};
const statusIds = fc.bigInt({min: 1n, max: 2n ** 64n - 1n}).map(String);
const surroundingText = fc.string({unit: 'binary'});

test.each(linkCases)(
  'finds $expectedStatusId in $text',
  ({text, expectedStatusId}) => {
    expect(findStatusLink(text)?.statusId ?? null).toBe(expectedStatusId);
  },
);

test.each([
  [
    'http://mobile.twitter.com/LoopLab/status/7/photo/1?s=20',
    'https://x.com/LoopLab/status/7',
  ],
  ['https://twitter.com/i/web/status/7', 'https://x.com/i/status/7'],
  ['Open nuthatch://post/7 on your phone', 'https://x.com/i/status/7'],
])('normalizes the link in %s', (text, expectedUrl) => {
  expect(findStatusLink(text)).toEqual({statusId: '7', url: expectedUrl});
});

test('lists the first link to each post in order', () => {
  const text = 'x.com/a/status/3,nuthatch://post/1\ntwitter.com/b/status/03';

  expect(findStatusLinks(text)).toEqual([
    {statusId: '3', url: 'https://x.com/a/status/3'},
    {statusId: '1', url: 'https://x.com/i/status/1'},
  ]);
});

test('lists links that were pasted with no separator', () => {
  const text = 'https://x.com/a/status/3https://x.com/b/status/1';

  expect(findStatusLinks(text).map(link => link.statusId)).toEqual(['3', '1']);
});

test('finds a link after megabytes of unfinished links', () => {
  const text = `${'https://x.com/a/status/'.repeat(200000)} x.com/a/status/5`;

  expect(findStatusLinks(text)).toHaveLength(1);
});

test('builds an app link', () => {
  expect(buildAppLink('20')).toBe('nuthatch://post/20');
});

test.each([
  ['nuthatch://post/20', '20'],
  ['NUTHATCH://post/20/?from=chat', '20'],
  ['nuthatch://post/20abc', null],
  ['nuthatch://post/20/../21', null],
  ['nuthatch://settings/20', null],
  ['https://example.test/nuthatch://post/20', null],
])('parses the app link %s as %s', (url, expectedStatusId) => {
  expect(parseAppLink(url)).toBe(expectedStatusId);
});

test.each(['', '0', '020', '20\n', '1.84E+18', '../20', '1'.repeat(21)])(
  '%j is not a status id',
  text => {
    expect(isStatusId(text)).toBe(false);
  },
);

test('the shared pattern has no class that Java or ICU extends to Unicode', () => {
  expect(STATUS_LINK_PATTERN).not.toMatch(/\\[dDwWsSbB]/);
});

test('finds the exact id inside any text', () => {
  fc.assert(
    fc.property(
      surroundingText,
      statusIds,
      surroundingText,
      (before, id, after) => {
        const text = `${before} https://x.com/a/status/${id} ${after}`;

        expect(findStatusLink(text)?.statusId).toBe(id);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a link with one inserted character gives its own id or none', () => {
  const characters = fc.constantFrom(...'aZ_\u200B\u200F\u00AD\u2026');
  fc.assert(
    fc.property(statusIds, fc.nat(), characters, (id, position, character) => {
      const url = `https://x.com/a/status/${id}`;
      const index = position % url.length;
      const text = url.slice(0, index) + character + url.slice(index);

      expect([id, undefined]).toContain(findStatusLink(text)?.statusId);
    }),
    {...PROPERTY_OPTIONS, examples: [['1812345678901234567', 30, '\u200B']]},
  );
});

test('finds no link on a host that only ends in x.com', () => {
  fc.assert(
    fc.property(
      fc.domain(),
      fc.constantFrom('', '.', '-', '@', '/'),
      (domain, separator) => {
        const text = `https://${domain}${separator}x.com/a/status/20`;

        expect(findStatusLink(text)).toBeNull();
      },
    ),
    PROPERTY_OPTIONS,
  );
});
