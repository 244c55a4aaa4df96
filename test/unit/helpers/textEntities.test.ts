import fc from 'fast-check';
import {
  listHashtags,
  splitTextBlocks,
  splitTextSegments,
} from '../../../lib/Helpers/textEntities';

const findSegments = (text, kind) =>
  splitTextSegments(text)
    .filter(segment => segment.kind === kind)
    .map(segment => segment.text);

test.each([
  ['See https://example.com/a.', ['https://example.com/a']],
  ['(http://example.com/a)', ['http://example.com/a']],
  ['https://example.com/Bird_(animal)!', ['https://example.com/Bird_(animal)']],
  ['https://example.com/a?b=1#c', ['https://example.com/a?b=1#c']],
  ['地図はhttps://example.com/a。', ['https://example.com/a']],
  ['https://example.com/a\u202egpj.exe', ['https://example.com/a']],
  ['tel:123 file:///a nuthatch://post/1 ftp://example.com', []],
  ['https://...', []],
])('the links in %j are %j', (text, expectedLinks) => {
  expect(findSegments(text, 'link')).toEqual(expectedLinks);
});

test.each([
  ['Thanks, @trail_notes!', ['@trail_notes']],
  ['name@example.com', []],
  ['https://example.com/@name', []],
])('the mentions in %j are %j', (text, expectedMentions) => {
  expect(findSegments(text, 'mention')).toEqual(expectedMentions);
});

test.each([
  ['#hiking, #風景写真 ＃山 #تصوير', ['hiking', '風景写真', '山', 'تصوير']],
  ['We are #1 in C#minor', []],
  ['https://example.com/a#section', []],
])('the hashtags in %j are %j', (text, expectedHashtags) => {
  expect(listHashtags(text)).toEqual(expectedHashtags);
});

test('the segments of any text concatenate to that text', () => {
  const token = fc.constantFrom('https://', 'a', '1', '.', ')', '#', '@', ' ');
  fc.assert(
    fc.property(fc.stringOf(token, {maxLength: 30}), text => {
      const segments = splitTextSegments(text);
      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
    {seed: 1},
  );
});

test('a long text splits at its last line break within the block length', () => {
  const line = 'a b'.repeat(300);

  expect(splitTextBlocks(`${line}\n${line}\n${line}`)).toEqual([
    `${line}\n${line}`,
    line,
  ]);
});

test('a long text without spaces splits between code points', () => {
  expect(splitTextBlocks(`a${'🐦'.repeat(2000)}`)).toEqual([
    `a${'🐦'.repeat(1999)}`,
    '🐦',
  ]);
});
