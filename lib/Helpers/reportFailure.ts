import {getUserMessage, UserError} from './userError';

/** Logs `error` unless it is a `UserError`, and returns the message to show for it. */
export const reportFailure = (
  {logError}: {logError(error: unknown): void},
  error: unknown,
  fallbackMessage: string,
): string => {
  if (!(error instanceof UserError)) {
    logError(error);
  }
  return getUserMessage(error, fallbackMessage);
};
