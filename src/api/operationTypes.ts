import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];
export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type BodyInput<Op> = Op extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData | ArrayBuffer }
  : unknown;

type ParameterInput<Op> = Op extends { parameters: infer Parameters }
  ? Pick<Parameters, Extract<keyof Parameters, 'path' | 'query'>>
  : unknown;

/** The `body`, `path` parameters and `query` parameters that an operation declares. */
export type OperationInput<Op> = BodyInput<Op> & ParameterInput<Op>;

type ResponseBody<Response> = Response extends { content: infer Content }
  ? Content extends { 'application/json': infer Body }
    ? Body
    : ArrayBuffer
  : void;

/** The body of an operation's successful response. */
export type OperationOutput<Op> = Op extends { responses: infer Responses }
  ? ResponseBody<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;
