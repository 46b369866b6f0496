export interface DownloadRequest {
  url: string;
  /** The session token, sent as a bearer header. */
  token: string;
  fileName: string;
}

/** The server answered a download with a status outside 200-299. */
export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  readonly status: number;

  constructor(status: number) {
    super(`Download failed with HTTP status ${status}`);
    this.status = status;
  }
}

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Resolves to the response body. Rejects with DownloadError on an HTTP failure. */
export async function downloadBytes({ url, token }: DownloadRequest): Promise<ArrayBuffer> {
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new DownloadError(response.status);
  }
  return response.arrayBuffer();
}
