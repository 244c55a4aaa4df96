import type {AxiosInstance, AxiosResponse} from 'axios';
import type {FetchResult} from '../../types/postSource';
import {getString} from './jsonAccess';
import {
  decodePostReply,
  isLoggedOutPage,
  isLoginUrl,
  MAX_REPLY_BYTES,
} from './replyDecoder';

const REQUEST_HEADERS = {
  Accept: 'text/html,application/json',
  // Tombstones are classified by their English text.
  'Accept-Language': 'en',
  // X refuses the user agents of some HTTP clients and crawlers, and accepts this one.
  'User-Agent': 'Mozilla/5.0',
};

interface PostRequest {
  url: string;
  statusId: string;
  abortController: AbortController;
  cookieHeader?: string;
}

interface PostResponse {
  result: FetchResult;
  /** X treated the request as one without a session. */
  isLoggedOut: boolean;
}

/** The token is derived from the id as a double; X expects the loss of precision. */
export const buildEmbedUrl = (statusId: string): string => {
  const token = ((Number(statusId) / 1e15) * Math.PI)
    .toString(36)
    .replace(/[0.]/g, '');
  return `https://cdn.syndication.twimg.com/tweet-result?id=${statusId}&lang=en&token=${token}`;
};

/** The URL after redirects is `responseURL` under XHR and `res.responseUrl` under Node. */
const isLoginWall = ({status, request}: AxiosResponse<string>): boolean =>
  status === 401 ||
  isLoginUrl(getString(request, 'responseURL', 'res.responseUrl') ?? '');

const classifyResponse = (
  response: AxiosResponse<string>,
  statusId: string,
): FetchResult => {
  const {status, data} = response;
  if (isLoginWall(response)) {
    return {outcome: 'auth_required'};
  }
  if (status === 429 || status >= 500) {
    return {outcome: 'network'};
  }
  const result = decodePostReply(data, statusId);
  if (status === 200 || result.outcome !== 'unsupported') {
    return result;
  }
  // An unexplained 403 is a block page, which says nothing about the post.
  return {outcome: status === 404 ? 'not_found' : 'network'};
};

/** Sends one GET request and decodes the response. Never rejects. */
export const requestPost = async (
  http: AxiosInstance,
  {url, statusId, abortController, cookieHeader}: PostRequest,
): Promise<PostResponse> => {
  let isOversized = false;
  try {
    const response = await http.get<string>(url, {
      headers: {...REQUEST_HEADERS, Cookie: cookieHeader},
      responseType: 'text',
      signal: abortController.signal,
      validateStatus: null,
      // With the default, React Native adds the cookies of the sign-in web view to every request.
      withCredentials: false,
      // The XHR adapter ignores `maxContentLength`.
      onDownloadProgress: ({loaded, total = 0}) => {
        if (Math.max(loaded, total) > MAX_REPLY_BYTES) {
          isOversized = true;
          abortController.abort();
        }
      },
    });
    return {
      result: classifyResponse(response, statusId),
      isLoggedOut: isLoginWall(response) || isLoggedOutPage(response.data),
    };
  } catch {
    return {
      result: {outcome: isOversized ? 'unsupported' : 'network'},
      isLoggedOut: false,
    };
  }
};
