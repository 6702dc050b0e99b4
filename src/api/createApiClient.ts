import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { TokenStorage } from '../platform/storageServices';
import { ApiError, convertRequestError } from './ApiError';
import { createTokenSource } from './createTokenSource';
import type {
  ApiPath,
  HttpMethod,
  Operation,
  OperationInput,
  OperationOutput,
} from './operationTypes';

export const REQUEST_TIMEOUT_MS = 10_000;
const PUBLIC_PATH_PREFIX = '/auth/';

type TransportOptions = Pick<AxiosRequestConfig, 'signal' | 'responseType' | 'timeout'> & {
  contentType?: string;
};

interface RequestInput extends TransportOptions {
  body?: unknown;
  path?: Record<string, string | number>;
  query?: Record<string, unknown>;
}

type InputArguments<Input> = Partial<Input> extends Input ? [input?: Input] : [input: Input];

type RequestMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...input: InputArguments<OperationInput<Operation<Method, Path>> & TransportOptions>
) => Promise<OperationOutput<Operation<Method, Path>>>;

/** Each request method resolves the response body, or rejects with an `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: RequestMethod<Method> } & {
  getUnexpiredAccessToken(): Promise<string>;
};

export interface ApiClientOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  /** Replaces axios's own HTTP transport. */
  httpAdapter?: AxiosAdapter;
  onSessionExpired: (errorCode: string) => void;
}

function buildUrl(pathTemplate: string, parameters: RequestInput['path'] = {}): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: options.httpAdapter,
  });
  const tokenSource = createTokenSource({
    tokenStorage: options.tokenStorage,
    onSessionExpired: options.onSessionExpired,
    requestTokens: refreshToken => client.post('/auth/refresh', { body: { refreshToken } }),
  });

  async function sendRequest(
    method: HttpMethod,
    pathTemplate: string,
    input: RequestInput,
    accessToken?: string,
  ): Promise<unknown> {
    const { body, path, query, contentType, ...transportOptions } = input;
    const headers = {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(contentType && { 'Content-Type': contentType }),
    };
    try {
      const url = buildUrl(pathTemplate, path);
      const response = await http.request({
        ...transportOptions,
        method,
        url,
        headers,
        params: query,
        data: body,
      });
      // The API never answers with text, but a proxy or a Wi-Fi sign-in page in front of it does.
      if (typeof response.data === 'string' && response.data !== '')
        throw new ApiError('serverUnreachable', response.status);
      return response.data;
    } catch (error) {
      throw convertRequestError(error);
    }
  }

  async function sendAuthorizedRequest(
    method: HttpMethod,
    pathTemplate: string,
    input: RequestInput,
  ): Promise<unknown> {
    const accessToken = await tokenSource.getAccessToken();
    try {
      return await sendRequest(method, pathTemplate, input, accessToken);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      return sendRequest(
        method,
        pathTemplate,
        input,
        await tokenSource.refreshAccessToken(accessToken),
      );
    }
  }

  function createRequestMethod<Method extends HttpMethod>(method: Method): RequestMethod<Method> {
    const request = (pathTemplate: string, input: RequestInput = {}) =>
      pathTemplate.startsWith(PUBLIC_PATH_PREFIX)
        ? sendRequest(method, pathTemplate, input)
        : sendAuthorizedRequest(method, pathTemplate, input);
    // The generated schema is the contract, so responses are not validated again at run time.
    return request as RequestMethod<Method>;
  }

  const client: ApiClient = {
    get: createRequestMethod('get'),
    post: createRequestMethod('post'),
    put: createRequestMethod('put'),
    patch: createRequestMethod('patch'),
    delete: createRequestMethod('delete'),
    getUnexpiredAccessToken: tokenSource.getUnexpiredAccessToken,
  };
  return client;
}
