import { resolveApiPath } from '@/lib/api/client';

export type ImageSize = 'thumbnail' | 'full';
type ImageSource = { uri: string; headers?: Record<string, string> };

const MEDIA_PATH_PATTERN = /^\/media\/[\w-]+$/;

/** Returns undefined for a blank `url`. Only a media path of our own API receives `token`. */
export function createImageSource(
  url: string | null | undefined,
  size: ImageSize,
  token: string | null | undefined,
): ImageSource | undefined {
  const trimmedUrl = url?.trim();
  if (!trimmedUrl) return undefined;
  if (!MEDIA_PATH_PATTERN.test(trimmedUrl)) return { uri: trimmedUrl };

  const uri = resolveApiPath(size === 'thumbnail' ? `${trimmedUrl}?size=thumbnail` : trimmedUrl);
  return token ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri };
}
