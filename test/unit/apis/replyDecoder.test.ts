import {
  buildPage,
  buildRelayReply,
  PAGE_ENCODINGS,
} from '../../../dev/standInServer/formats/pages';
import {decodePostReply} from '../../../lib/Apis/replyDecoder';
import {
  createConversation,
  createEmbedPost,
  createLegacyEntry,
  createLegacyPost,
  createNote,
  createPhotoEntity,
  createRelayEntry,
  createRelayPost,
  createTombstone,
  STATUS_ID,
} from './rawPosts';

const decodeJson = (reply: object) =>
  decodePostReply(JSON.stringify(reply), STATUS_ID);
const createLegacyReply = (result?: object) => ({
  data: {tweetResult: {result}},
});
const DELETED = createTombstone('This Post was deleted by the Post author.');

describe('page', () => {
  test.each(PAGE_ENCODINGS)('reads encoding %s with its escapes', encoding => {
    const text = '</script> "a" \\x3C \\ value:"{\n🌄 \u2028 end';
    const page = buildPage(
      [buildRelayReply(STATUS_ID, createRelayPost(text))],
      {encoding},
    );

    expect(decodePostReply(page, STATUS_ID)).toMatchObject({post: {text}});
  });

  test('reads the post after a NUL byte and a malformed literal', () => {
    const page = buildPage([buildRelayReply(STATUS_ID, createRelayPost())], {
      bodyHtml: '<script>a="\0";b={value:"{\\"data\\":"}</script>',
    });

    expect(decodePostReply(page, STATUS_ID).outcome).toBe('post');
  });

  test('ignores a literal outside a script', () => {
    const literal = JSON.stringify(
      JSON.stringify(createLegacyReply(createLegacyPost())),
    );
    const page = buildPage([], {bodyHtml: `<p>value:${literal}</p>`});

    expect(decodePostReply(page, STATUS_ID).outcome).toBe('unsupported');
  });

  test.each([
    ['<a href="/i/flow/login">Log in</a>', 'unsupported'],
    [
      '<link rel="canonical" href="https://x.com/i/flow/login"/>',
      'auth_required',
    ],
    ['<title>Attention Required! | Cloudflare</title>', 'network'],
    ['', 'unsupported'],
  ])('%j is %s', (page, outcome) => {
    expect(decodePostReply(page, STATUS_ID)).toEqual({outcome});
  });
});

test('reads a saved reply that starts with a byte order mark', () => {
  const text = `\uFEFF${JSON.stringify(createEmbedPost())}`;

  expect(decodePostReply(text, STATUS_ID).outcome).toBe('post');
});

describe('selection by id', () => {
  test('takes the requested post from the middle of a thread', () => {
    const reply = createConversation([
      createLegacyEntry(
        '21',
        createLegacyPost({full_text: 'Parent'}, {rest_id: '21'}),
      ),
      createLegacyEntry(STATUS_ID, createLegacyPost({full_text: 'Requested'})),
      createLegacyEntry('22', DELETED),
    ]);

    expect(decodeJson(reply)).toMatchObject({post: {text: 'Requested'}});
  });

  test('takes the most complete copy', () => {
    const completeCopy = createRelayPost('Cut', {
      note_tweet: createNote('Complete'),
      media_entities2: [createPhotoEntity('A')],
    });
    const reply = {
      data: [
        {rest_id: STATUS_ID},
        createRelayPost('Cut'),
        completeCopy,
        createRelayPost('Cut'),
      ],
    };

    expect(decodeJson(reply)).toMatchObject({
      post: {text: 'Complete'},
      media: [{key: 'A'}],
    });
  });

  test('does not take a post whose author has the requested id', () => {
    const text = JSON.stringify(createLegacyReply(createLegacyPost()));

    expect(decodePostReply(text, '12').outcome).toBe('unsupported');
  });

  test('reads data that errors accompany', () => {
    const reply = {
      errors: [{code: 88}],
      ...createLegacyReply(createLegacyPost()),
    };

    expect(decodeJson(reply).outcome).toBe('post');
  });
});

describe('refusals', () => {
  const createUnavailable = (reason: string) => ({
    __typename: 'TweetUnavailable',
    reason,
  });
  const teaser = {
    __typename: 'TweetPreviewDisplay',
    tweet: {
      rest_id: STATUS_ID,
      text: 'For subscri…',
      core: createRelayPost().core,
    },
  };

  test.each([
    [undefined, 'not_found'],
    [createUnavailable('Suspended'), 'not_found'],
    [DELETED, 'not_found'],
    [createTombstone('This Post is from a suspended account.'), 'not_found'],
    [
      createTombstone('This Post is from an account that no longer exists.'),
      'not_found',
    ],
    [createUnavailable('Protected'), 'auth_required'],
    [createUnavailable('NsfwLoggedOut'), 'auth_required'],
    [createUnavailable('NsfwViewerHasNoStatedAge'), 'auth_required'],
    [{__typename: 'TweetTombstone'}, 'auth_required'],
    [
      {
        __typename: 'TweetTombstone',
        tombstone: {
          __typename: 'BlurredMediaTombstone',
          text: {text: 'Hidden'},
        },
      },
      'auth_required',
    ],
    [
      createTombstone('This account owner limits who can view their Posts.'),
      'auth_required',
    ],
    [createTombstone('Age-restricted adult content.'), 'auth_required'],
    [teaser, 'auth_required'],
    [createUnavailable('NewReason'), 'unsupported'],
    [{__typename: 'NewType'}, 'unsupported'],
  ])('the result %j is %s in every position', (result, outcome) => {
    const replies = [
      createLegacyReply(result),
      buildRelayReply(STATUS_ID, result),
      createConversation([createLegacyEntry(STATUS_ID, result)]),
      createConversation([createRelayEntry(STATUS_ID, result)]),
    ];

    expect(replies.map(decodeJson)).toEqual([
      {outcome},
      {outcome},
      {outcome},
      {outcome},
    ]);
  });

  test.each([
    [{}, 'unsupported'],
    [{__typename: 'TweetTombstone', tombstone: {}}, 'auth_required'],
    [DELETED, 'not_found'],
    [{errors: [{code: 144}]}, 'not_found'],
    [{errors: [{code: 179}]}, 'auth_required'],
    [{errors: [{code: 88}]}, 'network'],
    [
      {errors: [{message: 'Dependency: Unspecified'}], data: {tweetResult: {}}},
      'network',
    ],
  ])('the reply %j is %s', (reply, outcome) => {
    expect(decodeJson(reply)).toEqual({outcome});
  });

  test.each([
    ['root result', buildRelayReply('21')],
    [
      'thread entry',
      createConversation([createLegacyEntry(`9${STATUS_ID}`, DELETED)]),
    ],
  ])("another post's %s is no evidence", (_, reply) => {
    expect(decodeJson(reply).outcome).toBe('unsupported');
  });
});

test('survives JSON that is nested 100,000 deep', () => {
  const text = '['.repeat(100000) + ']'.repeat(100000);

  expect(decodePostReply(text, STATUS_ID).outcome).toBe('unsupported');
});
