import {
  findMatchRanges,
  getPostExcerpt,
} from '../../../lib/Helpers/highlighting';
import {getSearchTerms} from '../../../lib/Helpers/searchText';

const listMatches = (text: string, searchText: string) =>
  findMatchRanges(text, getSearchTerms(searchText)).map(({start, end}) =>
    text.slice(start, end),
  );

const getExcerpt = (fields, searchText: string) =>
  getPostExcerpt(
    {text: '', note: '', article: null, quotedPost: null, media: [], ...fields},
    getSearchTerms(searchText),
  );

test.each([
  ['every occurrence', 'Café or CAFE', 'cafe', ['Café', 'CAFE']],
  ['a combining accent', 'un cafe\u0301 noir', 'cafe', ['cafe\u0301']],
  ['text after a ligature', 'ﬁne ﬁsh pie', 'fish pie', ['ﬁsh', 'pie']],
  ['text after an emoji', '🌋🌋 lava', 'lava', ['lava']],
  ['a whole joined emoji', 'a 👩‍💻 b', '💻', ['👩‍💻']],
  ['half-width katakana', 'ｶﾞｲﾄﾞです', 'ガイド', ['ｶﾞｲﾄﾞ']],
  ['decomposed Hangul', '\u1112\u1161\u11AB 글', '한', ['\u1112\u1161\u11AB']],
  ['Arabic with vowel marks', 'قال مَرْحَبًا', 'مرحبا', ['مَرْحَبًا']],
  ['a phrase across a line break', 'one\n\n two', '"one two"', ['one\n\n two']],
  ['overlapping terms as one range', 'nuthatch', 'nuth that', ['nuthat']],
  ['pattern characters as text', 'a.c abc', 'a.c', ['a.c']],
  ['nothing for from:', 'ada', 'from:ada', []],
])('highlights %s', (_, text, searchText, expectedMatches) => {
  expect(listMatches(text, searchText)).toEqual(expectedMatches);
});

test('without a search the excerpt is the text as one paragraph', () => {
  expect(getExcerpt({text: ' One\n\ntwo ', note: 'A note'}, '')).toEqual({
    source: 'text',
    text: 'One two',
  });
});

test('the excerpt starts at a word shortly before a deep match', () => {
  const text = `${'filler '.repeat(100)}heron wading`;

  expect(getExcerpt({text}, 'heron').text).toBe(
    '…filler filler filler heron wading',
  );
});

test('the excerpt cuts no surrogate pair', () => {
  const text = `${'🌋'.repeat(100)}heron${'🌋'.repeat(200)}`;

  expect(getExcerpt({text}, 'heron').text).toBe(
    `…${'🌋'.repeat(12)}heron${'🌋'.repeat(135)}…`,
  );
});

test.each([
  ['note', {note: 'A heron'}],
  ['quote', {quotedPost: {text: 'A heron'}}],
  ['altText', {media: [{altText: ''}, {altText: 'A heron'}]}],
])('the excerpt shows the %s when only it matches', (source, fields) => {
  expect(getExcerpt({text: 'Look', ...fields}, 'heron')).toEqual({
    source,
    text: 'A heron',
  });
});

test('a post without text shows the title of its article', () => {
  const article = {title: 'Glaciers', previewText: 'They melt'};

  expect(getExcerpt({article}, '').text).toBe('Glaciers');
});
