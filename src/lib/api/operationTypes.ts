import type { paths } from './schema.gen';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths in openapi.yaml that have an operation for method `M`. */
type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type ContentOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : Message extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : Message extends { content: { 'text/csv': unknown } }
      ? string
      : undefined;

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? { body: ContentOf<Body> }
  : Operation extends { requestBody?: infer Body }
    ? { body?: ContentOf<Body> }
    : never;

export interface TransportOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives the uploaded share of the body, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Authenticates with this token instead of the session's. */
  token?: string;
}

type Options<Operation> = ParameterOptions<Operation> & BodyOption<Operation> & TransportOptions;

/** The options argument, which is optional when the operation requires no parameter or body. */
type OptionsArgument<Operation> =
  object extends Options<Operation>
    ? [options?: Options<Operation>]
    : [options: Options<Operation>];

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? ContentOf<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;

export type RequestFunction<M extends Method> = <P extends PathFor<M>>(
  template: P,
  ...options: OptionsArgument<paths[P][M]>
) => Promise<SuccessBody<paths[P][M]>>;
