import { http, HttpResponse, type HttpResponseResolver, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

import { getTestApiUrl, PASSTHROUGH_MEDIA_TYPE } from './testApi';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete' | 'all';

/** Passes every request to the real server, except those that a test intercepts. */
export const mockServer = setupServer();

/** The app's requests in this test, as "GET /news". */
export const sentRequests: string[] = [];

mockServer.events.on('request:start', ({ request }) => {
  if (request.headers.get('Accept')?.includes(PASSTHROUGH_MEDIA_TYPE)) return;
  sentRequests.push(`${request.method} ${new URL(request.url).pathname}`);
});

/** Answers the app's requests to `path` (such as "/news/:id") until the result is called. */
export function interceptRequests(method: Method, path: string, resolver: HttpResponseResolver) {
  let isActive = true;
  mockServer.use(
    http[method](getTestApiUrl() + path, (info) => (isActive ? resolver(info) : undefined)),
  );
  return function restoreRequests() {
    isActive = false;
  };
}

/** Answers with an error response, by default 503, until the result is called. */
export function failRequests(
  method: Method,
  path: string,
  status = 503,
  body: JsonBodyType = { code: 'unavailable', message: 'The service is unavailable.' },
) {
  return interceptRequests(method, path, () => HttpResponse.json(body, { status }));
}
