import type {SamplePost} from '../../samples/createSamplePost';
import {findSamplePost} from '../../samples/samplePosts';
import {hasSampleSession} from '../../samples/sampleSession';
import {buildPage, buildRelayReply, PAGE_ENCODINGS} from '../formats/pages';
import {buildLegacyPost, buildRelayPost} from '../formats/postObjects';
import {sendHtml, sendJson, sendNotFound, type Route} from '../route';
import {mapToStandInUrl} from '../standInUrl';

const PROTECTED_RESULT = {__typename: 'TweetUnavailable', reason: 'Protected'};

/** The page of X's older web app: no data, and a script that requests the post. */
const buildLegacyShell = (statusId: string): string => {
  const variables = encodeURIComponent(JSON.stringify({tweetId: statusId}));
  const queryUrl = mapToStandInUrl(
    `https://x.com/i/api/graphql/sample/TweetResultByRestId?variables=${variables}`,
    '',
  );
  return `<!DOCTYPE html><title>X</title><div id="react-root"></div><script>addEventListener('load', () => {const request = new XMLHttpRequest(); request.open('GET', '${queryUrl}'); request.send();});</script>`;
};

const buildPostPage = (sample: SamplePost, isSignedIn: boolean): string => {
  const {statusId, access} = sample;
  // The last digit of the id selects the encoding, so that the samples cover all of them.
  const encoding =
    PAGE_ENCODINGS[Number(statusId.slice(-1)) % PAGE_ENCODINGS.length];
  const buildResultPage = (result?: object): string =>
    buildPage([buildRelayReply(statusId, result)], {encoding, isSignedIn});

  switch (access) {
    case 'public':
      return buildResultPage(buildRelayPost(sample));
    case 'signed_in':
      return buildResultPage(
        isSignedIn ? buildRelayPost(sample) : PROTECTED_RESULT,
      );
    case 'signed_in_web_view':
      return isSignedIn
        ? buildLegacyShell(statusId)
        : buildResultPage(PROTECTED_RESULT);
    case 'deleted':
      return buildResultPage();
    default:
      return buildPage([], {isSignedIn});
  }
};

export const postPageRoute: Route = {
  hosts: ['x.com'],
  pathPattern: /^\/(?:i\/web|\w+)\/status\/(\d+)$/,
  respond: (request, response, [statusId]) => {
    const sample = findSamplePost(statusId);
    if (!sample) {
      sendNotFound(response);
    } else if (sample.access !== 'timeout') {
      sendHtml(
        response,
        buildPostPage(sample, hasSampleSession(request.cookie)),
      );
    }
  },
};

/** The request that the script of the legacy shell makes. */
export const postQueryRoute: Route = {
  hosts: ['x.com'],
  pathPattern: /^\/i\/api\/graphql\/\w+\/TweetResultByRestId$/,
  respond: (request, response) => {
    const sample = findSamplePost(JSON.parse(request.query.variables).tweetId);
    const result = hasSampleSession(request.cookie)
      ? sample && buildLegacyPost(sample)
      : PROTECTED_RESULT;
    sendJson(response, {data: {tweetResult: {result}}});
  },
};
