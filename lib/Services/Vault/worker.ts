import type {Unsubscribe} from '../../../types/device';
import type {Vault} from './vault';

const ERROR_RETRY_DELAY_MS = 5000;

/** Long-running work that starts with the vault. */
export interface BackgroundTask {
  /** Resolves when the task has no step in progress. It may still be waiting for a timer. */
  waitUntilIdle(): Promise<void>;
  stop(): Promise<void>;
}

export interface Worker extends BackgroundTask {
  /** Runs the step now, or once more after the one in progress. */
  wake(): void;
}

interface WorkerOptions {
  /** Resolves with the delay in milliseconds before the next step, or null to wait for `wake`. */
  runStep(): Promise<number | null>;
  /** Subscribes `wake` to the events after which there can be work. */
  subscribe(wake: () => void): Unsubscribe[];
}

/** Runs one step at a time, starting now. A step that throws is logged and run again later. */
export const startWorker = (
  {clock, logError}: Vault,
  {runStep, subscribe}: WorkerOptions,
): Worker => {
  let runningLoop: Promise<void> | null = null;
  let isWakeRequested = false;
  let isStopped = false;
  let cancelTimer: (() => void) | null = null;

  const runLoop = async (): Promise<void> => {
    let delayMs: number | null;
    do {
      isWakeRequested = false;
      delayMs = await runStep().catch(error => {
        logError(error);
        isWakeRequested = false;
        return ERROR_RETRY_DELAY_MS;
      });
    } while (!isStopped && (isWakeRequested || delayMs === 0));
    cancelTimer =
      isStopped || delayMs === null ? null : clock.setTimer(wake, delayMs);
    runningLoop = null;
  };

  const wake = (): void => {
    isWakeRequested = true;
    if (!isStopped && !runningLoop) {
      cancelTimer?.();
      // Deferred, so that runningLoop is assigned before a step can call wake.
      runningLoop = Promise.resolve().then(runLoop);
    }
  };

  const waitUntilIdle = async (): Promise<void> => {
    while (runningLoop) {
      await runningLoop;
    }
  };

  const subscriptions = subscribe(wake);
  wake();

  return {
    wake,
    waitUntilIdle,
    stop: async () => {
      isStopped = true;
      cancelTimer?.();
      subscriptions.forEach(unsubscribe => unsubscribe());
      await waitUntilIdle();
    },
  };
};
