import {normalizePost} from '../../../lib/Apis/postNormalizer';
import {
  createEmbedPost,
  createLegacyPost,
  createMp4Variant,
  createNote,
  createPhotoEntity,
  createRelayPost,
  createTombstone,
  createVideoEntity,
} from './rawPosts';

const getPost = (raw: object) => normalizePost(raw)?.post;

test.each([
  ['Relay', createRelayPost()],
  ['legacy', createLegacyPost()],
  ['embed', createEmbedPost()],
  [
    'visibility',
    {
      __typename: 'TweetWithVisibilityResults',
      tweet: createLegacyPost({}, {__typename: undefined}),
    },
  ],
])('reads the %s shape', (_, raw) => {
  expect(normalizePost(raw)).toEqual({
    post: {
      id: '1812345678901234567',
      authorHandle: 'trailnotes',
      authorName: 'Trail Notes',
      avatarUrl: null,
      text: 'Hello',
      isTextTruncated: false,
      postedAt: '2024-07-03T09:46:40.000Z',
      quotedPost: null,
      article: null,
      hasUnsupportedMedia: false,
    },
    media: [],
  });
});

test('reads a data export row, which has no author and numbers as strings', () => {
  const variants = [
    createMp4Variant('950000', 'low.mp4'),
    createMp4Variant('2176000', 'high.mp4'),
  ];
  const video = createVideoEntity(variants, {
    original_info: undefined,
    sizes: {large: {w: '640', h: '360'}},
  });
  const tweet = {
    id_str: '21',
    full_text: 'Old post',
    extended_entities: {media: [video]},
  };

  expect(normalizePost({tweet})).toMatchObject({
    post: {id: '21', authorHandle: '', text: 'Old post'},
    media: [{remoteUrl: 'https://video.twimg.com/high.mp4', width: 640}],
  });
});

describe('text', () => {
  test('decodes HTML entities once', () => {
    const raw = createRelayPost(
      'a &lt; b &amp;&amp; c &gt; d, &amp;lt; &quot;',
    );

    expect(getPost(raw)?.text).toBe('a < b && c > d, &lt; &quot;');
  });

  test('expands a link literally', () => {
    const urls = [
      {url: 'https://t.co/a1', expanded_url: 'https://example.com/?q=$&amp;'},
    ];
    const raw = createLegacyPost({
      full_text: 'See https://t.co/a1',
      entities: {urls},
    });

    expect(getPost(raw)?.text).toBe('See https://example.com/?q=$&amp;');
  });

  test('removes the media link and no other', () => {
    const raw = createEmbedPost({
      text: 'Map http://t.co/m1 https://t.co/m12',
      mediaDetails: [createPhotoEntity('A', {url: 'http://t.co/m1'})],
    });

    expect(getPost(raw)?.text).toBe('Map  https://t.co/m12');
  });

  test('counts Relay media indices in code points of the escaped text', () => {
    const raw = createRelayPost('🌄🌄 &amp; https://t.co/m1', {
      media_entities2: [createPhotoEntity('A', {indices: [9, 24]})],
    });

    expect(getPost(raw)?.text).toBe('🌄🌄 &');
  });

  test('takes a long post from its note, which is not escaped', () => {
    const raw = createRelayPost('Write &amp;amp; in…', {
      note_tweet: createNote('Write &amp; in HTML: https://t.co/n1', [
        {url: 'https://t.co/n1', expanded_url: 'https://example.com/html'},
      ]),
    });

    expect(getPost(raw)).toMatchObject({
      text: 'Write &amp; in HTML: https://example.com/html',
      isTextTruncated: false,
    });
  });

  test.each([
    [
      'an embed reply that names a note',
      createEmbedPost({note_tweet: {id: 'a'}}),
    ],
    [
      'a note without a result',
      createRelayPost('Cut', {note_tweet: {note_tweet_results: {}}}),
    ],
    [
      'a cut repost without its original',
      createLegacyPost({full_text: 'RT @looplab: A perfect…'}),
    ],
  ])('is marked as truncated in %s', (_, raw) => {
    expect(getPost(raw)?.isTextTruncated).toBe(true);
  });
});

describe('date', () => {
  test('applies the offset of a legacy date', () => {
    const raw = createLegacyPost({
      created_at: 'Sun Mar 10 02:30:00 +0900 2024',
    });

    expect(getPost(raw)?.postedAt).toBe('2024-03-09T17:30:00.000Z');
  });

  test('comes from the id when it has no time zone', () => {
    const raw = createEmbedPost({
      id_str: '1841000000000000301',
      created_at: '2024-10-01 18:00:00',
    });

    expect(getPost(raw)?.postedAt).toBe('2024-10-01T06:19:38.782Z');
  });

  test('comes from the id when it is unreadable', () => {
    const raw = createEmbedPost({
      id_str: '1700000000000000000',
      created_at: 'soon',
    });

    expect(getPost(raw)?.postedAt).toBe('2023-09-08T04:15:59.129Z');
  });

  test('is null when an old id holds no time', () => {
    expect(
      getPost(createEmbedPost({id_str: '21', created_at: null}))?.postedAt,
    ).toBeNull();
  });
});

test('asks for a large avatar', () => {
  const user = {
    screen_name: 'looplab',
    profile_image_url_https:
      'https://pbs.twimg.com/profile_images/1/a_normal.jpg',
  };

  expect(getPost(createEmbedPost({user}))?.avatarUrl).toBe(
    'https://pbs.twimg.com/profile_images/1/a_400x400.jpg',
  );
});

test("keeps a quoted post's media apart from the post's own", () => {
  const quoted = createRelayPost('Quoted', {
    rest_id: '21',
    media_entities2: [createPhotoEntity('Q')],
  });
  const raw = createRelayPost('Own', {
    quoted_tweet_results: {
      result: {__typename: 'TweetWithVisibilityResults', tweet: quoted},
    },
  });

  expect(normalizePost(raw)).toMatchObject({
    post: {
      text: 'Own',
      quotedPost: {id: '21', text: 'Quoted', media: [{key: 'Q'}]},
    },
    media: [],
  });
});

test('reads a post whose quoted post is deleted', () => {
  const result = createTombstone('This Post was deleted by the Post author.');
  const raw = createLegacyPost({}, {quoted_status_result: {result}});

  expect(getPost(raw)).toMatchObject({text: 'Hello', quotedPost: null});
});

test("a repost keeps its id and takes the original's content", () => {
  const result = createRelayPost('A perfect loop', {
    rest_id: '21',
    media_entities2: [createPhotoEntity('A')],
  });
  const raw = createRelayPost('RT @looplab: A per…', {
    legacy: {retweeted_status_results: {result}},
  });

  expect(normalizePost(raw)).toMatchObject({
    post: {
      id: '1812345678901234567',
      text: 'A perfect loop',
      isTextTruncated: false,
    },
    media: [{key: 'A'}],
  });
});

test("reads an article's title and cover", () => {
  const result = {
    title: 'Winter routes',
    preview_text: 'Start cold.',
    cover_media: {
      media_info: {original_img_url: 'https://pbs.twimg.com/media/C.jpg'},
    },
  };

  expect(
    getPost(createLegacyPost({}, {article: {article_results: {result}}}))
      ?.article,
  ).toMatchObject({
    title: 'Winter routes',
    previewText: 'Start cold.',
    cover: {remoteUrl: 'https://pbs.twimg.com/media/C?format=jpg&name=orig'},
  });
});
