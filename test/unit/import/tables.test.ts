import {inspectText, parseFirstPost, readFixture} from './importFiles';

const STATUS_ID = '1841000000000000301';
const STATUS_URL = `https://x.com/a/status/${STATUS_ID}`;
const MENTION = 'see https://x.com/other/status/999';
const HEADER = 'id,full_text,url';
const GOOD_ROW = '21,Hello,https://x.com/a/status/21';

const inspectRows = (...rows: string[]) =>
  inspectText(`${[HEADER, ...rows].join('\n')}\n`);

test.each([
  ['semicolons', `id;full_text;url\n${STATUS_ID};${MENTION};${STATUS_URL}\n`],
  ['tabs', `id\tfull_text\turl\n${STATUS_ID}\t${MENTION}\t${STATUS_URL}\n`],
  [
    'spaces before quotes',
    `"id", "full_text", "url"\n"${STATUS_ID}", "a, ${MENTION}", "${STATUS_URL}"\n`,
  ],
  [
    'title rows',
    `sep=,\nMy bookmarks, 2024\n\n${HEADER}\n${STATUS_ID},${MENTION},${STATUS_URL}\n`,
  ],
  [
    'other header spelling',
    `ID,Full Text,URL\n${STATUS_ID},${MENTION},${STATUS_URL}\n`,
  ],
  [
    'other column order',
    `url,id,full_text\n${STATUS_URL},${STATUS_ID},${MENTION}\n`,
  ],
  [
    'rows of empty cells',
    `${HEADER}\n,,\n${STATUS_ID},${MENTION},${STATUS_URL},\n`,
  ],
  [
    'a repeated header',
    `${HEADER}\n${STATUS_ID},${MENTION},${STATUS_URL}\n${HEADER}\n`,
  ],
  ['an id that is marked as text', `tweet_id,text\n'${STATUS_ID},${MENTION}\n`],
])('a table with %s gives its own post', async (_, text) => {
  expect(await inspectText(text)).toEqual({
    statusIds: [STATUS_ID],
    skippedCount: 0,
  });
});

describe.each(['1.84E+18', '"1,841E+18"', '2E+18', '1841000000000000000'])(
  'the rounded id %s',
  idCell => {
    test("gives way to the row's URL", async () => {
      expect(
        (await inspectRows(`${idCell},Hi,${STATUS_URL}`)).statusIds,
      ).toEqual([STATUS_ID]);
    });

    test('is skipped without a URL', async () => {
      expect(await inspectRows(`${idCell},${MENTION},`, GOOD_ROW)).toEqual({
        statusIds: ['21'],
        skippedCount: 1,
      });
    });
  },
);

test('a link that was built from a rounded id is skipped', async () => {
  expect(
    await inspectText('x.com/a/status/1.84E+18\nx.com/a/status/21'),
  ).toEqual({
    statusIds: ['21'],
    skippedCount: 1,
  });
});

test('a JSON number too large to be exact is skipped', async () => {
  const text = `[{"id": ${STATUS_ID}, "full_text": "a"}, {"id": 21, "full_text": "b"}]`;

  expect(await inspectText(text)).toEqual({statusIds: ['21'], skippedCount: 1});
});

test('a URL that lost digits gives way to the id', async () => {
  const {statusIds} = await inspectRows(
    `${STATUS_ID},Hi,${STATUS_URL.slice(0, -3)}`,
  );

  expect(statusIds).toEqual([STATUS_ID]);
});

test('a row whose cells are shifted is skipped', async () => {
  expect(await inspectRows(`22,Hi,${MENTION},${STATUS_URL}`, GOOD_ROW)).toEqual(
    {
      statusIds: ['21'],
      skippedCount: 1,
    },
  );
});

test('the ids in an export of users are not posts', async () => {
  await expect(
    inspectText('id,screen_name,url\n12,mara,https://x.com/mara\n'),
  ).rejects.toThrow('No posts found');
});

test('a table of several megabytes loses no row', async () => {
  const statusIds = Array.from({length: 3000}, (_, index) => `${index + 1}`);
  const rows = statusIds.map(id => `${id},"${'a ""b""\n'.repeat(100)}",`);

  expect(await inspectRows(...rows)).toEqual({statusIds, skippedCount: 0});
});

test('a line break inside a quoted cell stays in the text', async () => {
  const {content} = await parseFirstPost(`${HEADER}\r\n21,"One\r\nTwo",\r\n`);

  expect(content.post.text).toBe('One\nTwo');
});

test.each([
  ['inside a quoted cell', readFixture('exporter.csv').slice(0, 260)],
  ['inside an id', `${HEADER}\n${GOOD_ROW}\n18410000`],
])('a table that is cut off %s is refused', async (_, text) => {
  await expect(inspectText(text)).rejects.toThrow('is cut off or damaged');
});

test.each([
  ['a later URL column', `screen_name,url,tweet_url\na,x.com/a,${STATUS_URL}`],
  ["X Analytics' column", `Tweet id,Tweet permalink\n1.84E+18,${STATUS_URL}`],
])('the post link is read from %s', async (_, text) => {
  expect((await inspectText(text)).statusIds).toEqual([STATUS_ID]);
});

test.each([
  ['no later quote', '23,Plain,'],
  ['a later quote', '23,Said "no",'],
])(
  'an unclosed quote with %s is refused with its line number',
  async (_, laterRow) => {
    await expect(
      inspectRows(GOOD_ROW, '22,"Best" post,', laterRow),
    ).rejects.toThrow("the row on line 3 has a quote that isn't closed");
  },
);

test('a table of only rounded ids is refused with that cause', async () => {
  await expect(inspectText('tweet_id\n1.84E+18\n1.85E+18\n')).rejects.toThrow(
    /2 rows were skipped.*a spreadsheet rounded/,
  );
});
