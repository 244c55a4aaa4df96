import {z} from 'zod';
import {parseJson} from '../Helpers/json';

export const X_URL = 'https://x.com/';
export const SIGN_IN_URL = 'https://x.com/i/flow/login';
export const BOOKMARKS_URL = 'https://x.com/i/bookmarks';

export const isXPageUrl = (url: string): boolean =>
  /^https:\/\/(?:[a-z0-9-]+\.)*(?:x|twitter)\.com(?:[/?#]|$)/i.test(url);

interface ReplyFilter {
  /** The GraphQL operations whose replies are passed to the app. */
  operationNames: string[];
  /** An inline script is passed when it contains one of these members of `data`. */
  dataMembers: string[];
}

/**
 * Returns a page script that passes the selected replies to the app. It observes what the page
 * loads and sends no request. X's older web app uses XHR; the newer one uses fetch, and embeds its
 * first replies in scripts that remove themselves.
 */
const buildCaptureScript = ({
  operationNames,
  dataMembers,
}: ReplyFilter): string => `(() => {
  if (window.isNuthatchCapturing) return;
  window.isNuthatchCapturing = true;

  const postToApp = message => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const postReply = text => postToApp({type: 'reply', text});
  const isSelectedUrl = url => ${JSON.stringify(operationNames)}.includes(String(url).split('?')[0].split('/').pop());

  const originalFetch = window.fetch;
  window.fetch = async (...parameters) => {
    const response = await originalFetch.apply(window, parameters);
    if (isSelectedUrl(response.url)) response.clone().text().then(postReply, () => {});
    return response;
  };

  const originalOpen = XMLHttpRequest.prototype.open;
  XMLHttpRequest.prototype.open = function (method, url) {
    if (isSelectedUrl(url)) {
      this.addEventListener('load', () =>
        postReply(typeof this.response === 'string' ? this.response : JSON.stringify(this.response)));
    }
    return originalOpen.apply(this, arguments);
  };

  const postedScripts = new Set();
  const postScript = node => {
    const text = node.nodeName === 'SCRIPT' ? node.textContent : '';
    if (${JSON.stringify(dataMembers)}.some(member => text.includes(member)) && !postedScripts.has(text)) {
      postedScripts.add(text);
      postReply('<script>' + text);
    }
  };
  // A script can be incomplete when it is added, so it is read again when it is removed.
  new MutationObserver(records => records.forEach(record => [...record.addedNodes, ...record.removedNodes].forEach(postScript)))
    .observe(document, {childList: true, subtree: true});
  [...document.scripts].forEach(postScript);

  if (document.body) postToApp({type: 'late'});
})();`;

export const POST_CAPTURE_SCRIPT = buildCaptureScript({
  operationNames: ['TweetDetail', 'TweetResultByRestId'],
  dataMembers: [
    'tweet_result_by_rest_id',
    'threaded_conversation_with_injections_v2',
  ],
});

export const BOOKMARK_CAPTURE_SCRIPT = buildCaptureScript({
  operationNames: ['Bookmarks', 'BookmarkTimeline'],
  dataMembers: ['bookmark_timeline_v2'],
});

/** Passes the page itself, which tells whether X treats the user as logged out. */
export const PAGE_TEXT_SCRIPT = `window.ReactNativeWebView.postMessage(JSON.stringify({type: 'reply', text: document.documentElement.outerHTML}));`;

const captureMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('reply'), text: z.string()}),
  // Android can start the script after the page's own, and earlier replies are then missed.
  z.object({type: z.literal('late')}),
]);

export type CaptureMessage = z.infer<typeof captureMessageSchema>;

/** Null for a message from another site or of another form. */
export const parseCaptureMessage = (
  text: string,
  pageUrl: string,
): CaptureMessage | null =>
  isXPageUrl(pageUrl)
    ? (captureMessageSchema.safeParse(parseJson(text)).data ?? null)
    : null;
