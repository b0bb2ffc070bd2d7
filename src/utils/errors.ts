/** An error whose message is written for the flyer and is shown unchanged. */
export class UserFacingError extends Error {}

/** Returns the message of a UserFacingError, or `fallbackMessage` for any other error. */
export const getUserMessage = (
  error: unknown,
  fallbackMessage: string,
): string =>
  error instanceof UserFacingError ? error.message : fallbackMessage;
