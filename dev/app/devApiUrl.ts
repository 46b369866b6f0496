const API_PORT = String(process.env.EXPO_PUBLIC_API_PORT ?? 8000);

/** Returns the URL of the development API, which runs on the same host as the bundler. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${API_PORT}`;
}
