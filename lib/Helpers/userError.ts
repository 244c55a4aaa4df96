/** An expected failure whose `message` is written for the user and is shown unchanged. */
export class UserError extends Error {
  name = 'UserError';
  readonly cause: unknown;

  constructor(message: string, options?: {cause: unknown}) {
    super(message);
    this.cause = options?.cause;
  }
}

/** Technical messages never reach the screen: every other error maps to `fallbackMessage`. */
export const getUserMessage = (
  error: unknown,
  fallbackMessage: string,
): string => (error instanceof UserError ? error.message : fallbackMessage);
