/** The user cancelled a long operation. It is no failure, so nothing is shown. */
export class CancellationError extends Error {
  name = 'CancellationError';
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export const throwIfCancelled = (signal: AbortSignal | undefined): void => {
  if (signal?.aborted) {
    throw new CancellationError('The operation was cancelled');
  }
};
