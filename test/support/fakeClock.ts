import type {Clock} from '../../types/device';

interface Timer {
  dueElapsedMs: number;
  callback(): void;
}

/** Time passes only in `advanceBy`. As on a phone, setting the date does not affect timers. */
export class FakeClock implements Clock {
  private nowMs = Date.parse('2027-01-10T12:00:00.000Z');
  private elapsedMs = 0;
  private timers = new Set<Timer>();

  now = () => this.nowMs;

  setTimer = (callback: () => void, delayMs: number) => {
    const timer = {dueElapsedMs: this.elapsedMs + delayMs, callback};
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  };

  setDate(isoDate: string) {
    this.nowMs = Date.parse(isoDate);
  }

  advanceBy(durationMs: number) {
    this.nowMs += durationMs;
    this.elapsedMs += durationMs;
    const dueTimers = [...this.timers]
      .filter(timer => timer.dueElapsedMs <= this.elapsedMs)
      .sort((first, second) => first.dueElapsedMs - second.dueElapsedMs);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }
}
