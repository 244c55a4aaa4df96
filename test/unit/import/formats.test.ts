import {ImportDetail} from '../../../types/import';
import {createLegacyEntry, createLegacyPost} from '../apis/rawPosts';
import {
  inspectText,
  parseFirstPost,
  parseText,
  parseTexts,
  readFixture,
} from './importFiles';

const LINK_IDS = ['1841000000000000401', '1841000000000000402'];
const EXPORTER_IDS = ['1841000000000000301', '1841000000000000302'];

const buildLikes = (partIndex: number, statusId: string) =>
  `window.YTD.like.part${partIndex} = [{"like": {"tweetId": "${statusId}", "fullText": "Liked"}}]`;

describe.each([
  ['links.txt', LINK_IDS, 1],
  ['links.csv', LINK_IDS, 1],
  ['bookmarks.html', LINK_IDS, 0],
  ['like.js', ['1841000000000000101', '1841000000000000102'], 1],
  ['tweets.js', ['1841000000000000201'], 0],
  ['exporter.json', EXPORTER_IDS, 1],
  ['exporter.csv', EXPORTER_IDS, 1],
])('%s', (name, statusIds, skippedCount) => {
  const text = readFixture(name).replace(/^\uFEFF/, '');

  test.each([
    ['as written', text],
    ['with a byte order mark', `\uFEFF${text}`],
    ['with CRLF', text.replace(/\n/g, '\r\n')],
    ['with CR', text.replace(/\n/g, '\r')],
    ['with blank lines', `\n${text.replace(/\n/g, '\n \n')}`],
    ['without a final line break', text.trimEnd()],
  ])('gives its own posts in order %s', async (_, variant) => {
    expect(await inspectText(variant)).toEqual({statusIds, skippedCount});
  });
});

describe("X's data export", () => {
  test('a like keeps its text and takes its date from the id', async () => {
    const {content} = await parseFirstPost(readFixture('like.js'));

    expect(content.post).toMatchObject({
      text: 'Fog & frost, as in https://x.com/other/status/1700000000000000999',
      postedAt: '2024-10-01T06:19:38.782Z',
    });
  });

  test("X's notice about a withheld post is not kept as its text", async () => {
    const {posts} = await parseText(readFixture('like.js'));

    expect(posts[1].content).toBeNull();
  });

  test('a tweet keeps its date and media', async () => {
    const {content} = await parseFirstPost(readFixture('tweets.js'));

    expect(content).toMatchObject({
      post: {postedAt: '2024-10-01T10:00:00.000Z'},
      media: [
        {
          remoteUrl:
            'https://pbs.twimg.com/media/alpine-lake?format=jpg&name=orig',
        },
      ],
    });
  });

  test('an old tweet.js has rows without a wrapper', async () => {
    const text =
      'window.YTD.tweet.part0 = [{"id_str": "21", "full_text": "Old"}];';

    expect((await parseFirstPost(text)).content.post.text).toBe('Old');
  });

  test('account.js names the author of tweets but not of likes', async () => {
    const {posts} = await parseTexts({
      'tweets.js': readFixture('tweets.js'),
      'like.js': buildLikes(0, '21'),
      'account.js': readFixture('account.js'),
    });

    expect(posts.map(post => post.url)).toEqual([
      'https://x.com/i/status/21',
      'https://x.com/maralindqvist/status/1841000000000000201',
    ]);
  });

  test('parts are read in their numeric order', async () => {
    const {posts} = await parseTexts({
      'like-part10.js': buildLikes(10, '23'),
      'like-part2.js': buildLikes(2, '22'),
      'like.js': buildLikes(0, '21'),
    });

    expect(posts.map(post => post.statusId)).toEqual(['21', '22', '23']);
  });

  test('a post in two files keeps the fuller copy', async () => {
    const {posts} = await parseTexts({
      'like.js': buildLikes(0, '1841000000000000201'),
      'tweets.js': readFixture('tweets.js'),
    });

    expect(posts.map(post => post.detail)).toEqual([ImportDetail.media]);
  });
});

describe('twitter-web-exporter', () => {
  const buildJson = (members: object) =>
    JSON.stringify([{id: '1841000000000000301', full_text: 'Hi', ...members}]);

  test.each(['exporter.json', 'exporter.csv'])(
    '%s keeps text, author, date and media',
    async name => {
      expect((await parseFirstPost(readFixture(name))).content).toMatchObject({
        post: {
          text: 'Two lines, one "quote";\nsee https://x.com/other/status/1700000000000000999',
          authorHandle: 'trailnotes',
          authorName: 'Trail Notes',
          postedAt: '2024-10-01T10:00:00.000Z',
        },
        media: [
          {
            key: 'aurora-poster',
            kind: 'video',
            remoteUrl:
              'https://video.twimg.com/ext_tw_video/1/pu/vid/720x1280/aurora.mp4?tag=12',
            altText: 'Green light',
          },
        ],
      });
    },
  );

  test.each([
    '01/10/2024 18:00',
    '10-01-2024',
    '2024-10-01 18:00:00',
    '1 Oct 24',
    45566.75,
  ])(
    'the ambiguous date %s gives way to the time in the id',
    async dateValue => {
      const {content} = await parseFirstPost(
        buildJson({created_at: dateValue}),
      );

      expect(content.post.postedAt).toBe('2024-10-01T06:19:38.782Z');
    },
  );

  test('a row with metadata is complete', async () => {
    const metadata = createLegacyPost(
      {full_text: 'Full'},
      {rest_id: '1841000000000000301'},
    );

    expect(await parseFirstPost(buildJson({metadata}))).toMatchObject({
      detail: ImportDetail.complete,
      content: {post: {text: 'Full'}},
    });
  });

  test('the metadata of another post is disregarded', async () => {
    const metadata = createLegacyPost({full_text: 'Other'}, {rest_id: '21'});

    expect(
      (await parseFirstPost(buildJson({metadata}))).content.post.text,
    ).toBe('Hi');
  });

  test('media on another host is dropped', async () => {
    const media = [{type: 'photo', original: 'https://example.test/a.jpg'}];

    expect((await parseFirstPost(buildJson({media}))).content.media).toEqual(
      [],
    );
  });
});

test('a saved bookmarks reply gives complete posts', async () => {
  const entries = [
    createLegacyEntry('21', createLegacyPost({}, {rest_id: '21'})),
  ];
  const reply = {
    data: {bookmark_timeline_v2: {timeline: {instructions: [{entries}]}}},
  };

  expect(await parseFirstPost(JSON.stringify(reply))).toMatchObject({
    statusId: '21',
    detail: ImportDetail.complete,
  });
});

test.each([
  ['JSON without posts', '["https://x.com/a/status/21"]'],
  [
    'a chat that starts with a bracket',
    '[1/2/24, 9:00] Mara: x.com/a/status/21',
  ],
])('%s is searched for links', async (_, text) => {
  expect((await inspectText(text)).statusIds).toEqual(['21']);
});

test.each([{tweet: 'Hello'}, {like: 5}, {account: {username: 'mara'}}])(
  "a JSON row with its own id and %j is not read as a row of X's data export",
  async members => {
    const text = JSON.stringify([{tweet_id: '21', ...members}]);

    expect((await inspectText(text)).statusIds).toEqual(['21']);
  },
);
