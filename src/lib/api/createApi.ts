import type {
  Method,
  OptionsArgument,
  PathFor,
  SuccessBody,
  TransportOptions,
} from './operationTypes';
import type { paths } from './schema.gen';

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
    return <P extends PathFor<M>>(template: P, ...[options]: OptionsArgument<paths[P][M]>) => {
      const { path, ...request } = (options ?? {}) as UntypedOptions;
      const response = sendRequest({ ...request, method, url: expandPath(template, path) });
      return response as Promise<SuccessBody<paths[P][M]>>;
    };
  }
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  };
}
