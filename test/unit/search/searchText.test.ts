import {setPostNote} from '../../../lib/Services/Organizing/postEdits';
import {addTagsToPosts} from '../../../lib/Services/Organizing/tags';
import {ContentLevel} from '../../../types/content';
import {
  createVaultWithPosts,
  indexAllPosts,
  searchPosts,
  type TestPost,
} from './searchScenario';

const POSTS: TestPost[] = [
  {id: '1', text: 'Crème brûlée at the CAFÉ\n\ntonight', authorHandle: 'Ada'},
  {id: '2', text: '東京でラーメン', authorHandle: 'adam', authorName: 'Zoë Q'},
  {id: '3', text: 'مَرْحَبًا بالعالم 🌋'},
  {id: '4', text: 'tonight the cafe says "50% off" AND don\'t (wait*) a_b'},
  {id: '5', text: 'ΟΔΟΣ @ada I ❤️ it', media: [{altText: 'A heron wading'}]},
  {
    id: '6',
    quotedPost: {
      id: '99',
      authorHandle: 'lin',
      authorName: 'Lin Okoro',
      text: 'Quoted wisdom',
      postedAt: null,
    },
    article: {title: 'Glacier report', previewText: 'Melting quickly'},
  },
  {
    id: '7',
    url: 'https://x.com/vanished/status/7',
    authorHandle: '',
    contentLevel: ContentLevel.none,
  },
  {id: '77'},
];

const CASES: [string, string, string[]][] = [
  ['part of a word', 'onigh', ['4', '1']],
  ['a word in another case and without its accent', 'cafe', ['4', '1']],
  ['a plain word typed with an accent', 'sàys', ['4']],
  ['a Greek word with a final sigma', 'οδός', ['5']],
  ['every term, in any order', 'tonight brulee', ['1']],
  ['terms in different fields', 'zoe 東京', ['2']],
  ['terms separated by a full-width space', 'ラーメン\u3000東京', ['2']],
  ['one Han character', '京', ['2']],
  ['two Han characters', '東京', ['2']],
  ['half-width katakana', 'ﾗｰﾒﾝ', ['2']],
  ['Arabic without its vowel marks', 'مرحبا', ['3']],
  ['an emoji', '🌋', ['3']],
  ['an emoji without its variation selector', '\u2764', ['5']],
  ['a handle', '@adam', ['2']],
  ['alt text', 'heron', ['5']],
  ['quoted text', 'wisdom', ['6']],
  ['the author of a quote', 'okoro', ['6']],
  ['the title of an article', 'glacier', ['6']],
  ['a note', 'souvenir', ['3']],
  ['a tag', 'ete', ['2']],
  ['a post without content by its URL', 'vanished', ['7']],
  ['a phrase', '"the cafe says"', ['4']],
  ['a phrase across a line break', '"cafe tonight"', ['1']],
  ['a phrase in curly quotes', '“tonight the”', ['4']],
  ['a phrase whose quote is not closed', '"tonight th', ['4']],
  ['no phrase across two fields', '"ラーメン zoe"', []],
  ['a curly apostrophe as a straight one', 'don’t', ['4']],
  ['only that author for from:', 'from:ada', ['1']],
  ['from: with an at sign and capitals', 'From:@ADA', ['1']],
  ['either author for two from:', 'from:ada from:adam', ['2', '1']],
  ['from: together with a term', 'cafe from:demo', ['4']],
  ['a quoted from: as text', '"from:ada"', []],
  ['a percent sign as text', '%', ['4']],
  ['an underscore as text', 'a_', ['4']],
  ['full-text operators as text', 'AND (wait*)', ['4']],
  ['OR as text', 'heron OR wisdom', []],
  ['a quote inside a word as text', 'off"', ['4']],
  ['SQL as text', "'; DROP TABLE posts; --", []],
  ['a null character as a space', 'heron\0wading', ['5']],
  ['nothing for half a surrogate pair', '\uD83C', []],
  ['the post of a pasted link', 'https://twitter.com/x/status/7?s=20', ['7']],
  ['the post of a link in text', 'See x.com/i/web/status/2/photo/1 !', ['2']],
  ['the post of an app link', 'nuthatch://post/3', ['3']],
  ['a link that is still being typed', 'x.com/demo/status/7', ['77', '7']],
  ['a megabyte of text without failing', 'heron '.repeat(200_000), ['5']],
];

describe.each([
  ['before indexing', async () => {}],
  ['after indexing', indexAllPosts],
])('search %s', (_, prepareVault) => {
  test.each(CASES)('finds %s', async (__, searchText, expectedIds) => {
    const vault = await createVaultWithPosts(POSTS);
    await setPostNote(vault, '3', 'A souvenir');
    await addTagsToPosts(vault, ['2'], ['Été']);
    await prepareVault(vault);

    expect(await searchPosts(vault, searchText)).toEqual(expectedIds);
  });
});

test('the longest text of distinct terms is searched', async () => {
  const characters = Array.from({length: 500}, (_, index) =>
    String.fromCodePoint(0x4e00 + index),
  );
  const vault = await createVaultWithPosts([
    {id: '1', text: characters.join('')},
    {id: '2', text: characters.slice(1).join('')},
  ]);

  expect(await searchPosts(vault, characters.join(' '))).toEqual(['1']);
});

test('blank search text lists every post', async () => {
  const vault = await createVaultWithPosts([{id: '1'}, {id: '2'}]);

  expect(await searchPosts(vault, '  "" ')).toEqual(['2', '1']);
});
