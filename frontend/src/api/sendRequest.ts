import { ApiError, NO_RESPONSE_STATUS } from './apiError';

const REQUEST_TIMEOUT_MS = 30_000;

export type RequestStarter<Body> = (
  signal: AbortSignal,
) => Promise<{ data?: Body; error?: unknown; response: Response }>;

// A proxy in front of the server can answer with a body that is not the server's error shape.
function readErrorCode(body: unknown): string {
  const hasCode = typeof body === 'object' && body !== null && 'code' in body;
  return hasCode ? String(body.code) : 'unexpected_response';
}

/** Returns the response body. Every failure, including the timeout, throws an ApiError. */
export async function sendRequest<Body>(startRequest: RequestStarter<Body>): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => {
    controller.abort();
  }, REQUEST_TIMEOUT_MS);

  const { data, error, response } = await startRequest(controller.signal)
    .catch(() => {
      const code = controller.signal.aborted ? 'timeout' : 'network_error';
      throw new ApiError(code, NO_RESPONSE_STATUS);
    })
    .finally(() => {
      clearTimeout(timer);
    });
  if (!response.ok) throw new ApiError(readErrorCode(error), response.status);
  return data as Body;
}
