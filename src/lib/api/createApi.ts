import type { Method, RequestFunction, TransportOptions } from './operationTypes';

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export interface ApiRequest extends Omit<UntypedOptions, 'path'> {
  method: Method;
  url: string;
}

function expandPath(template: string, parameters: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

/** Wraps `sendRequest` in one function per HTTP method, typed from openapi.yaml. */
export function createApi(sendRequest: (request: ApiRequest) => Promise<unknown>) {
  function bindMethod<M extends Method>(method: M) {
    const sendUntyped = (template: string, { path, ...request }: UntypedOptions = {}) =>
      sendRequest({ ...request, method, url: expandPath(template, path) });
    return sendUntyped as unknown as RequestFunction<M>;
  }
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
