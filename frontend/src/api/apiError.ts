/** The status of a request that received no response. */
export const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  /** The server's stable error code, or `network_error` or `timeout`. */
  readonly code: string;
  readonly status: number;

  constructor(code: string, status: number) {
    super(`Request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** True when the server understood the request and refused it, so that a repeat cannot succeed. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 400 && error.status < 500;
}

export function isSubscriptionError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 402 || error.status === 403);
}
