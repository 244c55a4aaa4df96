import {inspectText} from './importFiles';

const FIRST_ID = '1841000000000000301';
const SECOND_ID = '1841000000000000302';
const FIRST_URL = `https://x.com/a/status/${FIRST_ID}`;
const SECOND_URL = `https://x.com/a/status/${SECOND_ID}`;

test.each([
  ['a list', `${FIRST_URL}\nTweet ID\n${SECOND_URL}`],
  ['a CSV file', `title,url\nFog,${FIRST_URL}\nStatus ID,${SECOND_URL}`],
])('a column name after the first link of %s is no header', async (_, text) => {
  expect((await inspectText(text)).statusIds).toEqual([FIRST_ID, SECOND_ID]);
});

test('a table without a known id or URL column is searched for links', async () => {
  const text = `id,screen_name,Link to post\n1,mara,${FIRST_URL}\n`;

  expect((await inspectText(text)).statusIds).toEqual([FIRST_ID]);
});

test.each([
  ['an ellipsis entity', 'x.com/a/status/18410&hellip;'],
  ['a numeric ellipsis entity', 'x.com/a/status/18410&#8230;'],
  ['a nested span', 'x.com/a/status/18410<span>00000000000301</span>'],
  ['two spans', '<span>x.com/a/status/18410</span><span>00000000000301</span>'],
  ['the line wrapping of MHTML', 'x.com/a/status/18410=\r\n00000000000301'],
])('an id that is cut by %s names no other post', async (_, label) => {
  const text = `<a href="${FIRST_URL}">${label}</a>`;

  expect((await inspectText(text)).statusIds).toEqual([FIRST_ID]);
});

test('an id with a word break tag is read whole', async () => {
  const text = '<p>x.com/a/status/18410<wbr>00000000000301</p>';

  expect((await inspectText(text)).statusIds).toEqual([FIRST_ID]);
});
