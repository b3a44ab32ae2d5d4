export const DEFAULT_API_PORT = '8000';

/** The development API runs on the machine that serves the bundle. */
export function buildDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
