import type {WebViewProps} from '../../../types/views';

/**
 * The address of an `{html}` source; nothing is requested from it. Without one the page has an
 * opaque origin, and a video from its own blob URL would taint a canvas.
 */
export const HTML_BASE_URL = 'https://localhost/';

/** `fail` refuses a navigation that leaves the page blank, which the user must be told. */
type NavigationDecision = 'allow' | 'refuse' | 'fail';

export interface NavigationRequest {
  url: string;
  /** Absent on Android, although the library's type requires it. */
  isTopFrame?: boolean;
}

/** Android asks about a subframe only when its URL is not an http, https or about URL. */
const isSubframeRequest = ({url, isTopFrame}: NavigationRequest): boolean =>
  isTopFrame === undefined ? /^(?:blob|data):/.test(url) : !isTopFrame;

export const decideNavigation = (
  request: NavigationRequest,
  {source, shouldLoadUrl}: Pick<WebViewProps, 'source' | 'shouldLoadUrl'>,
): NavigationDecision => {
  const {url} = request;
  // X redirects to this scheme to leave a web view that it does not recognize.
  if (url.startsWith('x-safari-')) {
    return 'fail';
  }
  const isOwnPage =
    url === 'about:blank' || ('html' in source && url === HTML_BASE_URL);
  // The sign-in page loads its challenge in a frame from another host.
  return isOwnPage || isSubframeRequest(request) || shouldLoadUrl(url)
    ? 'allow'
    : 'refuse';
};

/** X sends the default WKWebView user agent to Safari. */
export const getSafariUserAgent = (iosVersion: string): string => {
  const [major, minor = '0'] = iosVersion.split('.');
  // From iOS 26 on, Safari reports a frozen system version.
  const systemVersion = Number(major) >= 26 ? '18_6' : `${major}_${minor}`;
  return `Mozilla/5.0 (iPhone; CPU iPhone OS ${systemVersion} like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/${major}.${minor} Mobile/15E148 Safari/604.1`;
};

/** Android reports the sender of a message as an origin, without a path. */
export const normalizePageUrl = (url: string): string =>
  /^https?:\/\/[^/]+$/.test(url) ? `${url}/` : url;
