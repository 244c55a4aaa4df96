import {FakePostSource} from '../../../dev/samples/fakePostSource';
import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {createStandInPostSource} from '../../../dev/standInServer/standInPostSource';
import {
  startStandInServer,
  type StandInServer,
} from '../../../dev/standInServer/standInServer';
import {
  mapFromStandInUrl,
  mapToStandInUrl,
} from '../../../dev/standInServer/standInUrl';
import {FakeClock} from '../../support/fakeClock';

const readableSamples = Object.values(SAMPLE_POSTS).filter(({access}) =>
  ['public', 'embed_only'].includes(access),
);

let server: StandInServer;
beforeAll(async () => {
  server = await startStandInServer();
});
afterAll(() => server.close());

const fetchPost = (statusId: string) =>
  createStandInPostSource(server.origin, new FakeClock()).fetchPost(statusId);

const fetchMedia = (url: string, init?: RequestInit) =>
  fetch(mapToStandInUrl(url, server.origin), init);

test.each(readableSamples)(
  'the real source reads the sample "$label" unchanged',
  async ({statusId, post, media}) => {
    expect(await fetchPost(statusId)).toEqual({outcome: 'post', post, media});
  },
);

test.each([
  ['deleted', 'not_found'],
  ['needsSignIn', 'auth_required'],
  ['needsWebView', 'auth_required'],
  ['malformed', 'unsupported'],
] as const)(
  'both sources refuse the sample %s with %s',
  async (key, outcome) => {
    const {statusId} = SAMPLE_POSTS[key];

    expect([
      await fetchPost(statusId),
      await new FakePostSource().fetchPost(statusId),
    ]).toEqual([{outcome}, {outcome}]);
  },
);

test("the fake source serves the specification's example record", async () => {
  expect(
    await new FakePostSource().fetchPost('1700000000000000000'),
  ).toMatchObject({
    post: {id: '1700000000000000000', authorHandle: 'demo', text: 'Hello'},
    media: [
      {
        kind: 'video',
        remoteUrl: 'https://example.test/v.mp4',
        width: 720,
        height: 1280,
        durationSec: 12,
      },
    ],
  });
});

test('serves every sample file except the ones that fail on purpose', async () => {
  const urls = Object.values(SAMPLE_POSTS)
    .flatMap(({post, media}) => [
      post.avatarUrl,
      ...media.flatMap(item => [item.remoteUrl, item.thumbnailUrl]),
    ])
    .filter(url => !/--missing|--no-original/.test(url));

  const responses = await Promise.all(
    [...new Set(urls)].map(url => fetchMedia(url, {method: 'HEAD'})),
  );

  expect(responses.filter(({ok}) => !ok).map(({url}) => url)).toEqual([]);
});

test.each([
  ['orig', 404],
  ['large', 200],
])(
  'a photo without an original answers size %s with %i',
  async (size, expectedStatus) => {
    const {remoteUrl} = SAMPLE_POSTS.noOriginalSize.media[0];

    const response = await fetchMedia(remoteUrl.replace(/orig$/, size), {
      method: 'HEAD',
    });

    expect(response.status).toBe(expectedStatus);
  },
);

test('serves a byte range', async () => {
  const {remoteUrl} = SAMPLE_POSTS.valleyVideo.media[0];

  const response = await fetchMedia(remoteUrl, {headers: {Range: 'bytes=4-7'}});

  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test('a mapped URL maps back', () => {
  const mappedUrl = mapToStandInUrl(
    'https://x.com/a/status/1?s=20',
    server.origin,
  );

  expect(mapFromStandInUrl(mappedUrl)).toBe('https://x.com/a/status/1?s=20');
});

test.each(['https://example.com/a', 'http://x.com/a'])(
  '%s cannot be mapped',
  url => {
    expect(() => mapToStandInUrl(url, server.origin)).toThrow('host of X');
  },
);
