import type {AxiosInstance} from 'axios';
import type {Clock} from '../../types/device';
import type {
  FetchResult,
  PostSource,
  SignedInAccess,
} from '../../types/postSource';
import {buildStatusUrl, isStatusId} from '../Helpers/statusLinks';
import {X_MEDIA_HOSTS} from './postMedia';
import {selectRefusal} from './refusals';
import {decodePostReplies, isLoggedOutPage} from './replyDecoder';
import {buildEmbedUrl, requestPost} from './xRequests';

/** Covers the page and the embed endpoint together. */
const LOGGED_OUT_TIMEOUT_MS = 20000;
const PAGE_TIMEOUT_MS = 12000;
const WEB_VIEW_TIMEOUT_MS = 20000;

interface XPostSourceOptions {
  http: AxiosInstance;
  clock: Clock;
}

/** The `timeout` of axios is an idle timeout on iOS, so it cannot limit the whole request. */
const runWithTimeout = async <Result>(
  clock: Clock,
  timeoutMs: number,
  operation: (abortController: AbortController) => Promise<Result>,
): Promise<Result> => {
  const abortController = new AbortController();
  const cancelTimer = clock.setTimer(() => abortController.abort(), timeoutMs);
  try {
    return await operation(abortController);
  } finally {
    cancelTimer();
  }
};

const requestPage = (
  {http, clock}: XPostSourceOptions,
  statusId: string,
  cookieHeader?: string,
) =>
  runWithTimeout(clock, PAGE_TIMEOUT_MS, abortController =>
    requestPost(http, {
      url: buildStatusUrl(statusId),
      statusId,
      abortController,
      cookieHeader,
    }),
  );

const fetchLoggedOut = (
  options: XPostSourceOptions,
  statusId: string,
): Promise<FetchResult> =>
  runWithTimeout(
    options.clock,
    LOGGED_OUT_TIMEOUT_MS,
    async abortController => {
      const {result: pageResult} = await requestPage(options, statusId);
      if (pageResult.outcome === 'post') {
        return pageResult;
      }
      const {result: embedResult} = await requestPost(options.http, {
        url: buildEmbedUrl(statusId),
        statusId,
        abortController,
      });
      return embedResult.outcome === 'post'
        ? embedResult
        : {outcome: selectRefusal([pageResult.outcome, embedResult.outcome])};
    },
  );

/** Resolves with null when the web view fails or times out. */
const readWebViewTexts = (
  clock: Clock,
  statusId: string,
  access: SignedInAccess,
): Promise<string[] | null> =>
  runWithTimeout(
    clock,
    WEB_VIEW_TIMEOUT_MS,
    ({signal}) =>
      new Promise<string[]>((resolve, reject) => {
        signal.addEventListener('abort', reject);
        access.readPageInWebView(statusId).then(resolve, reject);
      }),
  ).catch(() => null);

const fetchSignedIn = async (
  options: XPostSourceOptions,
  statusId: string,
  access: SignedInAccess,
): Promise<FetchResult> => {
  const page = await requestPage(options, statusId, access.cookieHeader);
  if (page.result.outcome === 'post') {
    return page.result;
  }
  const replyTexts = await readWebViewTexts(options.clock, statusId, access);
  if (replyTexts === null) {
    // A failed load says nothing about the session.
    return {outcome: 'network'};
  }
  const result = decodePostReplies(replyTexts, statusId);
  // iOS drops the Cookie header on a redirect, so a signed-in web view overrules a logged-out page.
  const isWebViewSignedIn =
    replyTexts.length > 0 && !replyTexts.some(isLoggedOutPage);
  if (page.isLoggedOut && !isWebViewSignedIn && result.outcome !== 'post') {
    access.reportExpiredSession();
  }
  return result;
};

/** Reads posts from X; docs/reading-x.md describes the steps. */
export const createXPostSource = (options: XPostSourceOptions): PostSource => ({
  mediaHosts: X_MEDIA_HOSTS,
  fetchPost: async (statusId, signedInAccess) => {
    // The id becomes part of a URL, and it can come from an imported file.
    if (!isStatusId(statusId)) {
      return {outcome: 'not_found'};
    }
    const loggedOutResult = await fetchLoggedOut(options, statusId);
    if (loggedOutResult.outcome !== 'auth_required' || !signedInAccess) {
      return loggedOutResult;
    }
    const result = await fetchSignedIn(options, statusId, signedInAccess);
    return result.outcome === 'post' ? result : loggedOutResult;
  },
});
