/** An error response. `userMessage` is in the user's language, when it sent one. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly userMessage?: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(`HTTP ${status} with code ${code}`);
  }
}

/** No response arrived, so the request may or may not have taken effect. */
export class NetworkError extends Error {
  constructor(readonly reason: 'timeout' | 'unreachable' | 'aborted' | 'session_changed') {
    super(`Request failed: ${reason}`);
  }
}

/** The server holds an earlier version of a create, and the user has not chosen between them. */
export class UnsavedChangesError extends Error {
  constructor() {
    super('The server replayed a create that was sent with other values');
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True if the record is gone or no longer the user's to see. */
export function isAccessError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

export function isTemporaryError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && (error.status === 429 || error.status >= 500))
  );
}
