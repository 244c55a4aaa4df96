import {EventEmitter, once} from 'node:events';
import type {ServerResponse} from 'node:http';
import axios from 'axios';
import {
  buildPage,
  buildRelayReply,
} from '../../../dev/standInServer/formats/pages';
import {startLoopbackServer} from '../../../dev/standInServer/loopbackServer';
import {
  sendHtml,
  sendJson,
  sendNotFound,
} from '../../../dev/standInServer/route';
import {createStandInPostSource} from '../../../dev/standInServer/standInPostSource';
import {createXPostSource} from '../../../lib/Apis/xPostSource';
import {buildEmbedUrl} from '../../../lib/Apis/xRequests';
import {FakeClock} from '../../support/fakeClock';
import {createEmbedPost, createRelayPost, STATUS_ID} from './rawPosts';

type Responder = (response: ServerResponse) => void;

const POST_PAGE = buildPage([buildRelayReply(STATUS_ID, createRelayPost())]);

const RESPONDERS = {
  post: response => sendJson(response, createEmbedPost()),
  shell: response => sendHtml(response, buildPage([])),
  empty: response => sendJson(response, {}),
  tombstone: response => sendJson(response, {__typename: 'TweetTombstone'}),
  loginRedirect: response =>
    response.writeHead(302, {Location: '/i/flow/login?to=1'}).end(),
  status403: response => sendHtml(response, 'Blocked', 403),
  status404: sendNotFound,
  status429: response => sendHtml(response, 'Rate limit', 429),
  status503: response => sendHtml(response, '{"data":{"tweetResult":{}}}', 503),
  reset: response => response.destroy(),
  oversized: response => sendHtml(response, POST_PAGE.padEnd(11 * 1024 * 1024)),
  endless: response => response.write(' '.repeat(11 * 1024 * 1024)),
} satisfies Record<string, Responder>;

let closeServer = async () => {};
afterEach(async () => {
  await closeServer();
  closeServer = async () => {};
});

/** Starts a server that emits each response as a `page` or an `embed` event and answers nothing itself. */
const startSource = async () => {
  const responses = new EventEmitter();
  const {origin, close} = await startLoopbackServer(({url = ''}, response) => {
    if (url.startsWith('/i/flow/login')) {
      return RESPONDERS.shell(response);
    }
    responses.emit(url.includes('tweet-result') ? 'embed' : 'page', response);
  });
  closeServer = close;
  const clock = new FakeClock();
  return {responses, clock, source: createStandInPostSource(origin, clock)};
};

test.each([
  ['shell', 'post', 'post'],
  ['status404', 'post', 'post'],
  ['loginRedirect', 'post', 'post'],
  ['reset', 'post', 'post'],
  ['oversized', 'post', 'post'],
  ['loginRedirect', 'status404', 'auth_required'],
  ['status404', 'tombstone', 'auth_required'],
  ['status404', 'empty', 'not_found'],
  ['status503', 'status404', 'not_found'],
  ['status403', 'empty', 'network'],
  ['status429', 'empty', 'network'],
  ['shell', 'status503', 'network'],
  ['reset', 'reset', 'network'],
  ['shell', 'empty', 'unsupported'],
  ['oversized', 'endless', 'unsupported'],
] as const)(
  'page %s and embed %s give %s',
  async (page, embed, expectedOutcome) => {
    const {responses, source} = await startSource();
    responses.on('page', RESPONDERS[page]).on('embed', RESPONDERS[embed]);

    expect((await source.fetchPost(STATUS_ID)).outcome).toBe(expectedOutcome);
  },
);

describe('timeouts', () => {
  test('the page may take just under 12 s', async () => {
    const {responses, clock, source} = await startSource();
    const result = source.fetchPost(STATUS_ID);
    const [response] = await once(responses, 'page');

    clock.advanceBy(11999);
    sendHtml(response, POST_PAGE);

    expect((await result).outcome).toBe('post');
  });

  test('after 12 s the embed endpoint gets the rest of the 20 s', async () => {
    const {responses, clock, source} = await startSource();
    const result = source.fetchPost(STATUS_ID);
    await once(responses, 'page');
    clock.advanceBy(12000);
    const [response] = await once(responses, 'embed');

    clock.advanceBy(7999);
    RESPONDERS.post(response);

    expect((await result).outcome).toBe('post');
  });

  test('20 s without a complete reply is a network failure', async () => {
    const {responses, clock, source} = await startSource();
    const result = source.fetchPost(STATUS_ID);
    await once(responses, 'page');
    clock.advanceBy(12000);
    const [response] = await once(responses, 'embed');
    response.write('{');

    clock.advanceBy(8000);

    expect(await result).toEqual({outcome: 'network'});
  });
});

describe('requests', () => {
  /** Returns the configuration of each request, and sends none. */
  const recordRequests = async (statusId: string) => {
    const adapter = jest.fn().mockRejectedValue(new Error('Offline'));
    const http = axios.create({adapter});
    await createXPostSource({http, clock: new FakeClock()}).fetchPost(statusId);
    return adapter.mock.calls.map(([config]) => config);
  };

  test("go to the page, then the embed endpoint, without the platform's cookies", async () => {
    expect(await recordRequests('20')).toMatchObject([
      {url: 'https://x.com/i/status/20', withCredentials: false},
      {
        url: 'https://cdn.syndication.twimg.com/tweet-result?id=20&lang=en&token=6dq1a2xwd93',
        withCredentials: false,
      },
    ]);
  });

  test('are not sent for a value that is not a status id', async () => {
    expect(await recordRequests('../../settings')).toEqual([]);
  });

  test('the embed token of a 19-digit id comes from its nearest double', () => {
    expect(buildEmbedUrl('1700000000000000000')).toMatch(/&token=44cpgxmyurn$/);
  });
});
