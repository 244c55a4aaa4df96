import {throwIfCancelled} from '../../Helpers/cancellation';

/** `merge` is the last step of an import, and the only one that cannot be cancelled. */
export type TransferStep = 'snapshot' | 'files' | 'pages' | 'merge';

export interface TransferProgress {
  step: TransferStep;
  /** Of the whole export or import. */
  fraction: number;
}

export interface TransferControl {
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
}

const MIN_REPORTED_CHANGE = 0.002;

/**
 * The listener of a step that covers `start` to `end`. It throws once the transfer is cancelled, so
 * each report is a point at which the work stops. It drops changes too small to see.
 */
export const createStepListener = (
  {signal, onProgress}: TransferControl,
  step: TransferStep,
  [start, end]: readonly [number, number],
): ((stepFraction: number) => void) => {
  let reportedFraction = -1;
  return stepFraction => {
    if (signal && step !== 'merge') {
      throwIfCancelled(signal);
    }
    const fraction = start + stepFraction * (end - start);
    if (fraction - reportedFraction >= MIN_REPORTED_CHANGE) {
      reportedFraction = fraction;
      onProgress?.({step, fraction});
    }
  };
};
