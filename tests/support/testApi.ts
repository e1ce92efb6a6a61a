import { randomInt } from 'node:crypto';

import { create as createHttpClient, type AxiosRequestConfig } from 'axios';

import { createApi } from '@/lib/api/createApi';
import type { components } from '@/lib/api/schema.gen';

type Schemas = components['schemas'];

export type TestApi = ReturnType<typeof createApi>;

export interface TestUser {
  token: string;
  user: Schemas['Account'];
  /** Calls the server as this user, outside the app. */
  api: TestApi;
}

interface UserOptions {
  /** A seeded or earlier user's phone signs that user in; by default the user is new. */
  phone?: string;
  nickname?: string;
  roles?: Schemas['Role'][];
  /** True by default. */
  termsAccepted?: boolean;
}

/** In an Accept header, this exempts a request from the failures that a test injects. */
export const PASSTHROUGH_MEDIA_TYPE = 'msw/passthrough';

export function getTestApiUrl(): string {
  const apiUrl = process.env.TEST_API_URL;
  if (!apiUrl) throw new Error('TEST_API_URL is unset; the global setup did not run');
  return apiUrl;
}

const httpClient = createHttpClient({
  proxy: false,
  validateStatus: null,
  paramsSerializer: { indexes: null },
  headers: { Accept: `application/json, ${PASSTHROUGH_MEDIA_TYPE}`, 'Accept-Language': 'en' },
});

/** Rejects a refusal with an error that has the response's `status` and `code`. */
async function sendTestRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const { status, data } = await httpClient.request({ ...config, baseURL: getTestApiUrl() });
  if (status < 400) return data;
  const message = `${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
  throw Object.assign(new Error(message), { status, code: data?.code });
}

function createTestApi(token?: string): TestApi {
  return createApi(({ method, url, query, body, idempotencyKey }) =>
    sendTestRequest({
      method,
      url,
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}`, 'Idempotency-Key': idempotencyKey },
    }),
  );
}

export const guestApi = createTestApi();

export function createRandomPhone(): string {
  return String(randomInt(14_000_000_000, 20_000_000_000));
}

/** Creates a signed-in user without SMS. */
export async function createUser(options: UserOptions = {}): Promise<TestUser> {
  const { token, user } = await sendTestRequest<Omit<TestUser, 'api'>>({
    method: 'post',
    url: '/dev/sessions',
    data: { phone: createRandomPhone(), termsAccepted: true, ...options },
  });
  return { token, user, api: createTestApi(token) };
}

/** Returns the last code that the fake SMS gateway received for `phone`. */
export async function getSmsCode(phone: string): Promise<string> {
  const config = { method: 'get', url: '/dev/sms', params: { phone } };
  return (await sendTestRequest<{ code: string }>(config)).code;
}
