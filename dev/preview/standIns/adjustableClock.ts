import type {Clock} from '../../../types/device';

interface Timer {
  callback(): void;
  dueAtMs: number;
  timeoutId?: number;
}

export interface AdjustableClock extends Clock {
  /** Call after the offset changes: timers that became due run at once. */
  rescheduleTimers(): void;
}

/** Runs in real time, `getOffsetMs()` ahead of the system clock. */
export const createAdjustableClock = (
  getOffsetMs: () => number,
): AdjustableClock => {
  const timers = new Set<Timer>();
  const now = () => Date.now() + getOffsetMs();

  const cancelTimer = (timer: Timer) => {
    window.clearTimeout(timer.timeoutId);
    timers.delete(timer);
  };

  const scheduleTimer = (timer: Timer) => {
    window.clearTimeout(timer.timeoutId);
    timers.add(timer);
    timer.timeoutId = window.setTimeout(() => {
      timers.delete(timer);
      timer.callback();
    }, timer.dueAtMs - now());
  };

  return {
    now,
    setTimer: (callback, delayMs) => {
      const timer = {callback, dueAtMs: now() + delayMs};
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    rescheduleTimers: () =>
      [...timers]
        .sort((first, second) => first.dueAtMs - second.dueAtMs)
        .forEach(scheduleTimer),
  };
};
