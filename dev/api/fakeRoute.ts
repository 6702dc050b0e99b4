import type {
  ApiPath,
  HttpMethod,
  Operation,
  OperationInput,
  OperationOutput,
  Schemas,
} from '../../src/api/operationTypes';
import type { FakeApiServer } from './FakeApiServer';

/** A handler throws this to answer with an error. `code` is in the server's snake_case. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`HTTP ${status} ${code}`);
  }
}

export interface FakeRequestContext {
  server: FakeApiServer;
  /** The caller's stored account, which a handler may change. Answers 401 without a valid token. */
  getAccount(): Schemas['Account'];
  /** Like `getAccount`, and answers 403 for a user with no shop. */
  getShop(): Schemas['AccountShop'];
}

export interface FakeRoute {
  method: HttpMethod;
  pathTemplate: string;
  handleRequest(request: never): unknown;
}

/** Types `handleRequest` by the server's OpenAPI file. */
export function defineRoute<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  pathTemplate: Path,
  handleRequest: (
    request: OperationInput<Operation<Method, Path>> & FakeRequestContext,
  ) => OperationOutput<Operation<Method, Path>>,
): FakeRoute {
  return { method, pathTemplate, handleRequest };
}

/** Returns the path parameters of `url`, or null if it does not match `pathTemplate`. */
export function matchPath(pathTemplate: string, url: string): Record<string, string> | null {
  const match = new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  if (match === null) return null;
  return Object.fromEntries(
    Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]),
  );
}
