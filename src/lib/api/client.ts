import { create as createHttpClient, isAxiosError, isCancel } from 'axios';

import { i18n } from '@/locales/i18n';
import { useGuestTerms } from '@/state/guestTerms';
import { expireSession, useSession } from '@/state/session';

import { createApi, type ApiRequest } from './createApi';
import { ApiError, convertAxiosError, createNetworkError } from './errors';
import type { components } from './schema.gen';

export type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15_000;

// Arrays are sent as repeated keys (a=1&a=2), OpenAPI's default style.
const httpClient = createHttpClient({ paramsSerializer: { indexes: null } });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function getApiUrl(): string {
  return httpClient.defaults.baseURL ?? '';
}

/** Returns the absolute URL of a server path such as "/media/{id}". */
export function resolveApiPath(path: string): string {
  return getApiUrl() + path;
}

function buildHeaders(token: string | null, idempotencyKey?: string) {
  return {
    'Accept-Language': i18n.language,
    Authorization: token ? `Bearer ${token}` : undefined,
    'X-Terms-Version': token ? undefined : useGuestTerms.getState().acceptance?.version,
    'Idempotency-Key': idempotencyKey,
  };
}

async function sendRequest(request: ApiRequest): Promise<unknown> {
  const { onProgress } = request;
  const session = useSession.getState();
  const token = request.token ?? session.token;
  try {
    const response = await httpClient.request<unknown>({
      method: request.method,
      url: request.url,
      params: request.query,
      data: request.body,
      headers: buildHeaders(token, request.idempotencyKey),
      timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
      signal: request.signal,
      onUploadProgress: onProgress && ((event) => onProgress(event.progress ?? 0)),
    });
    // A Wi-Fi login page answers every request with HTML and status 200.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw createNetworkError();
    }
    const currentUser = useSession.getState().user;
    if (session.user && currentUser && session.user.id !== currentUser.id) {
      throw new ApiError({ code: 'account_changed', message: i18n.t('app:sessionExpired') });
    }
    return response.status === 204 ? undefined : response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    // A late 401 for an earlier session's token must not end the current session.
    if (error.response?.status === 401 && token && token === useSession.getState().token) {
      expireSession();
    }
    throw convertAxiosError(error);
  }
}

export const api = createApi(sendRequest);
