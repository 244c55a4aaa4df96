import type {Page} from '@playwright/test';

const TIMEOUT_MS = 2000;
const STABLE_DURATION_MS = 150;

/**
 * Resolves once images have loaded and the document has stopped changing. A playing video or a
 * looping animation changes it forever, so reaching the timeout is no error.
 */
export const waitForStableLayout = (page: Page): Promise<void> =>
  page.evaluate(
    async ({timeoutMs, stableDurationMs}) => {
      const startedAtMs = performance.now();
      let changedAtMs = startedAtMs;
      const observer = new MutationObserver(() => {
        changedAtMs = performance.now();
      });
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });

      const isStable = () =>
        performance.now() - changedAtMs >= stableDurationMs &&
        [...document.images].every(image => image.complete) &&
        document
          .getAnimations()
          .every(
            animation =>
              animation.playState !== 'running' ||
              animation.effect?.getTiming().iterations === Infinity,
          );

      while (!isStable() && performance.now() - startedAtMs < timeoutMs) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    {timeoutMs: TIMEOUT_MS, stableDurationMs: STABLE_DURATION_MS},
  );
