import {z} from 'zod';
import type {WebViewHandle} from '../../../types/views';
import {CancellationError, throwIfCancelled} from '../../Helpers/cancellation';
import {parseJson} from '../../Helpers/json';
import {UserError} from '../../Helpers/userError';
import {openHiddenWebView} from '../hiddenWebViews';
import type {Vault} from '../Vault/vault';
import {GIF_ENCODER_PAGE, MAX_GIF_DURATION_SEC} from './gifEncoderPage';

/** A multiple of 4, so that each part is valid base64. */
const VIDEO_PART_LENGTH = 512 * 1024;
const STALL_TIMEOUT_MS = 30_000;

const messageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('frame'),
    base64: z.string(),
    progress: z.number(),
  }),
  z.object({type: z.literal('done')}),
  z.object({type: z.literal('too_long')}),
  z.object({type: z.literal('error'), message: z.string()}),
]);

export interface GifConversion {
  videoPath: string;
  /** Must not exist. After a rejection it can hold a partial file. */
  gifPath: string;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

const sendVideo = (webView: WebViewHandle, videoBase64: string): void => {
  for (
    let offset = 0;
    offset < videoBase64.length;
    offset += VIDEO_PART_LENGTH
  ) {
    webView.injectScript(
      `appendVideoPart(${JSON.stringify(videoBase64.slice(offset, offset + VIDEO_PART_LENGTH))});`,
    );
  }
  // iOS reports an error for a script whose value is a promise.
  webView.injectScript('void encodeVideo();');
};

/** Decodes and encodes in a hidden web view, so the app's JavaScript thread only passes text along. */
export const convertToGif = async (
  vault: Vault,
  {videoPath, gifPath, signal, onProgress}: GifConversion,
): Promise<void> => {
  const videoBase64 = await vault.fileSystem.readBase64(videoPath);
  throwIfCancelled(signal);

  const webViewRef: {current: WebViewHandle | null} = {current: null};
  let hasSentVideo = false;
  let lastWrite = Promise.resolve();
  let cancelStallTimer: (() => void) | undefined;
  let closeWebView: (() => void) | undefined;

  const encoding = new Promise<void>((resolve, reject) => {
    const restartStallTimer = (): void => {
      cancelStallTimer?.();
      cancelStallTimer = vault.clock.setTimer(
        () =>
          reject(
            new Error(`GIF encoder stalled: timeoutMs=${STALL_TIMEOUT_MS}`),
          ),
        STALL_TIMEOUT_MS,
      );
    };

    const handleMessage = (text: string): void => {
      const message = messageSchema.safeParse(parseJson(text)).data;
      if (message?.type === 'frame') {
        restartStallTimer();
        onProgress(message.progress);
        lastWrite = lastWrite.then(() =>
          vault.fileSystem.appendBase64(gifPath, message.base64),
        );
        lastWrite.catch(reject);
      } else if (message?.type === 'done') {
        resolve(lastWrite);
      } else if (message?.type === 'too_long') {
        reject(
          new UserError(
            `A GIF file can be ${MAX_GIF_DURATION_SEC} seconds at most, and this one is longer. Save it to Photos as a video instead.`,
          ),
        );
      } else {
        reject(new Error(`GIF encoder failed: message=${text}`));
      }
    };

    restartStallTimer();
    signal.addEventListener('abort', () =>
      reject(new CancellationError('GIF conversion was cancelled')),
    );
    closeWebView = openHiddenWebView(vault, {
      ref: webViewRef,
      source: {html: GIF_ENCODER_PAGE},
      shouldLoadUrl: url => url.startsWith('about:'),
      onLoadEnd: () => {
        if (webViewRef.current && !hasSentVideo) {
          hasSentVideo = true;
          sendVideo(webViewRef.current, videoBase64);
        }
      },
      onMessage: handleMessage,
      onError: () =>
        reject(new Error('The web view of the GIF encoder failed')),
    });
  });

  try {
    await encoding;
  } finally {
    closeWebView?.();
    cancelStallTimer?.();
    await Promise.allSettled([lastWrite]);
  }
};
