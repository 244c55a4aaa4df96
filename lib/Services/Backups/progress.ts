import type {ProgressListener} from '../../../types/snapshot';

export interface ProgressOptions {
  /** Receives rising fractions from 0 to 1. */
  onProgress?: ProgressListener;
}

/** The listener of a step that covers `start` to `end` of the whole operation. */
export const scaleProgress =
  (
    onProgress: ProgressListener | undefined,
    start: number,
    end: number,
  ): ProgressListener =>
  fraction =>
    onProgress?.(Math.min(start + fraction * (end - start), end));
