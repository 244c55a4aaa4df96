import type {WebViewHandle} from '../../../types/views';
import {
  decodePostReply,
  isLoggedOutPage,
  isLoginUrl,
} from '../../Apis/replyDecoder';
import {
  isXPageUrl,
  PAGE_TEXT_SCRIPT,
  parseCaptureMessage,
  POST_CAPTURE_SCRIPT,
} from '../../Apis/xWebPages';
import {buildStatusUrl} from '../../Helpers/statusLinks';
import {openHiddenWebView} from '../hiddenWebViews';
import type {Vault} from '../Vault/vault';

/** Shorter than the 20 s that `PostSource` allows, so that it receives what has arrived. */
const READ_TIMEOUT_MS = 18_000;

/**
 * Resolves with the page and its replies once one holds the post or shows that the user is logged
 * out, and with no texts on a redirect to the login page. On a load error or a timeout it resolves
 * with the texts that have arrived, and rejects if there are none.
 */
export const readPostInWebView = (
  vault: Vault,
  statusId: string,
): Promise<string[]> =>
  new Promise((resolve, reject) => {
    const webViewRef: {current: WebViewHandle | null} = {current: null};
    const replyTexts: string[] = [];
    let hasReloaded = false;

    const stopReading = (): void => {
      cancelTimeout();
      closeWebView();
    };

    const finishReading = (texts: string[]): void => {
      stopReading();
      resolve(texts);
    };

    const abortReading = (): void => {
      stopReading();
      if (replyTexts.length > 0) {
        resolve(replyTexts);
      } else {
        reject(new Error(`Web view loaded no page: statusId=${statusId}`));
      }
    };

    const handleMessage = (text: string, pageUrl: string): void => {
      const message = parseCaptureMessage(text, pageUrl);
      if (message?.type === 'reply') {
        replyTexts.push(message.text);
        const result = decodePostReply(message.text, statusId);
        if (
          (result.outcome === 'post' && !result.post.isTextTruncated) ||
          isLoggedOutPage(message.text)
        ) {
          finishReading(replyTexts);
        }
      } else if (message?.type === 'late' && !hasReloaded) {
        hasReloaded = true;
        webViewRef.current?.reload();
      }
    };

    const cancelTimeout = vault.clock.setTimer(abortReading, READ_TIMEOUT_MS);
    const closeWebView = openHiddenWebView(vault, {
      ref: webViewRef,
      source: {uri: buildStatusUrl(statusId)},
      pageScript: POST_CAPTURE_SCRIPT,
      shouldLoadUrl: isXPageUrl,
      onMessage: handleMessage,
      onUrlChange: url => isLoginUrl(url) && finishReading([]),
      onLoadEnd: () => webViewRef.current?.injectScript(PAGE_TEXT_SCRIPT),
      onError: abortReading,
    });
  });
