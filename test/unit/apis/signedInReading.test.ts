import {SAMPLE_POSTS} from '../../../dev/samples/samplePosts';
import {buildPage} from '../../../dev/standInServer/formats/pages';
import {buildLegacyPost} from '../../../dev/standInServer/formats/postObjects';
import {createStandInPostSource} from '../../../dev/standInServer/standInPostSource';
import {
  startStandInServer,
  type StandInServer,
} from '../../../dev/standInServer/standInServer';
import type {PostSource} from '../../../types/postSource';
import {FakeClock} from '../../support/fakeClock';

const {deleted, needsSignIn, needsWebView, textOnly} = SAMPLE_POSTS;
const VALID_COOKIES = 'auth_token=sample-auth-token; ct0=1';
const EXPIRED_COOKIES = 'auth_token=expired';

const createAccess = (cookieHeader: string, webViewTexts: string[] = []) => ({
  cookieHeader,
  readPageInWebView: jest.fn().mockResolvedValue(webViewTexts),
  reportExpiredSession: jest.fn(),
});

let server: StandInServer;
let clock: FakeClock;
let source: PostSource;

beforeEach(async () => {
  server = await startStandInServer();
  clock = new FakeClock();
  source = createStandInPostSource(server.origin, clock);
});
afterEach(() => server.close());

test('reads a protected post from the page with the cookies', async () => {
  const result = await source.fetchPost(
    needsSignIn.statusId,
    createAccess(VALID_COOKIES),
  );

  expect(result).toMatchObject({
    post: {text: 'For followers only: the lake I never name.'},
  });
});

test('sends cookies to x.com only, after the logged-out read', async () => {
  await source.fetchPost(needsSignIn.statusId, createAccess(VALID_COOKIES));

  expect(server.requests.map(({host, cookie}) => [host, cookie])).toEqual([
    ['x.com', null],
    ['cdn.syndication.twimg.com', null],
    ['x.com', VALID_COOKIES],
  ]);
});

test.each([textOnly, deleted])(
  'sends no cookies for the sample "$label"',
  async ({statusId}) => {
    await source.fetchPost(statusId, createAccess(VALID_COOKIES));

    expect(server.requests.filter(({cookie}) => cookie)).toEqual([]);
  },
);

test('reads the replies of the web view when the page holds no post', async () => {
  const reply = {data: {tweetResult: {result: buildLegacyPost(needsWebView)}}};
  const access = createAccess(VALID_COOKIES, [
    '<html></html>',
    JSON.stringify(reply),
  ]);

  expect(await source.fetchPost(needsWebView.statusId, access)).toEqual({
    outcome: 'post',
    post: needsWebView.post,
    media: needsWebView.media,
  });
});

test('a failing web view leaves auth_required', async () => {
  const access = createAccess(VALID_COOKIES);
  access.readPageInWebView.mockRejectedValue(new Error('Load failed'));

  expect(await source.fetchPost(needsWebView.statusId, access)).toEqual({
    outcome: 'auth_required',
  });
});

test('a web view that never answers times out after 20 s', async () => {
  const access = createAccess(VALID_COOKIES);
  access.readPageInWebView.mockImplementation(
    () => new Promise(() => clock.advanceBy(20000)),
  );

  expect(await source.fetchPost(needsWebView.statusId, access)).toEqual({
    outcome: 'auth_required',
  });
});

test.each([
  ['both pages are logged out', EXPIRED_COOKIES, [buildPage([])], 1],
  [
    'the page is logged out and the web view is redirected to login',
    EXPIRED_COOKIES,
    [],
    1,
  ],
  [
    'only the web view is signed in',
    EXPIRED_COOKIES,
    [buildPage([], {isSignedIn: true})],
    0,
  ],
  ['the page is signed in', VALID_COOKIES, [], 0],
])(
  'expiry reports when %s',
  async (_, cookies, webViewTexts, expectedReportCount) => {
    const access = createAccess(cookies, webViewTexts);

    await source.fetchPost(needsWebView.statusId, access);

    expect(access.reportExpiredSession).toHaveBeenCalledTimes(
      expectedReportCount,
    );
  },
);
