import type { BuildConfig } from '@/constants/buildConfig';

/**
 * Returns the configured API origin, or else the server on Metro's host (`metroHostUri`, as
 * "host:port"), because "localhost" on a phone is the phone.
 */
export function resolveApiUrl({ apiUrl, apiPort }: BuildConfig, metroHostUri?: string): string {
  if (apiUrl) return apiUrl.replace(/\/+$/, '');
  if (!metroHostUri) throw new Error('API_URL was not set when the app was built');
  return `http://${metroHostUri.replace(/:\d+$/, '')}:${apiPort}`;
}
