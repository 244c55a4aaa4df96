/** An expected failure whose `message` is written for the user and is shown unchanged. */
export class UserError extends Error {
  name = 'UserError';
}

/** Technical messages never reach the screen: every other error maps to `fallbackMessage`. */
export const getUserMessage = (
  error: unknown,
  fallbackMessage: string,
): string => (error instanceof UserError ? error.message : fallbackMessage);
