import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Schemas } from '../../src/api/operationTypes';
import { createEmitter } from '../../src/platform/createEmitter';
import type { NetworkService } from '../../src/platform/deviceServices';
import { FakeHttpError, type FakeRoute, matchPath } from './fakeRoute';
import { authRoutes } from './routes/authRoutes';
import { billingRoutes } from './routes/billingRoutes';
import { lookupRoutes } from './routes/lookupRoutes';
import { printRoutes } from './routes/printRoutes';
import { shopRoutes } from './routes/shopRoutes';
import { staffRoutes } from './routes/staffRoutes';
import { storefrontRoutes } from './routes/storefrontRoutes';
import { syncRoutes } from './routes/syncRoutes';

const ROUTES: FakeRoute[] = [
  // One entry per area.
  ...authRoutes,
  ...storefrontRoutes,
  ...staffRoutes,
  ...billingRoutes,
  ...printRoutes,
  ...lookupRoutes,
  ...syncRoutes,
  ...shopRoutes,
];

/** Plain JSON, so that the preview can store it. */
export interface FakeApiState {
  accountsByAddress: Record<string, Schemas['Account']>;
  addressesByToken: Record<string, string>;
  sentCodes: { address: string; code: string }[];
  areas: Record<string, unknown>;
}

export interface RecordedRequest {
  method: string;
  url: string;
  body: unknown;
}

interface FakeApiOptions {
  state?: FakeApiState;
  /** Requests fail while this network is offline. */
  network?: Pick<NetworkService, 'isOnline'>;
}

/** An in-memory API that stores and returns records, with no merging and no permissions. */
export class FakeApiServer {
  readonly state: FakeApiState;
  /** The requests that reached the server, oldest first. */
  readonly requests: RecordedRequest[] = [];
  private readonly network: FakeApiOptions['network'];
  private readonly failuresByUrl = new Map<string, FakeHttpError>();
  private readonly changes = createEmitter();
  readonly onChange = this.changes.subscribe;

  constructor(options: FakeApiOptions = {}) {
    this.state = options.state ?? {
      accountsByAddress: {},
      addressesByToken: {},
      sentCodes: [],
      areas: {},
    };
    this.network = options.network;
  }

  get sentCodes(): FakeApiState['sentCodes'] {
    return this.state.sentCodes;
  }

  /** The mutable state of one area's routes. Put the shop's id in `key`. */
  getAreaState<State>(key: string, initialState: State): State {
    return (this.state.areas[key] ??= initialState) as State;
  }

  /** Answers every request to `url` with this error, until the returned function is called. */
  failRequests(url: string, status: number, code: string): () => void {
    this.failuresByUrl.set(url, new FakeHttpError(status, code));
    return () => void this.failuresByUrl.delete(url);
  }

  readonly adapter: AxiosAdapter = async config => {
    if ((await this.network?.isOnline()) === false)
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const createResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      statusText: '',
      headers: {},
      config,
      // Serializing keeps the app from holding references into the server's state.
      data: data instanceof ArrayBuffer ? data : JSON.stringify(data),
    });
    try {
      return createResponse(200, this.handleRequest(config));
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      throw new AxiosError(
        error.message,
        undefined,
        config,
        undefined,
        createResponse(error.status, { code: error.code }),
      );
    } finally {
      this.changes.emit();
    }
  };

  private handleRequest({
    method = 'get',
    url = '',
    data,
    params,
    headers,
  }: InternalAxiosRequestConfig): unknown {
    const body: unknown = typeof data === 'string' ? JSON.parse(data) : data;
    this.requests.push({ method, url, body });
    const failure = this.failuresByUrl.get(url);
    if (failure) throw failure;

    const route = ROUTES.find(
      candidate => candidate.method === method && matchPath(candidate.pathTemplate, url),
    );
    if (!route) throw new Error(`FakeApiServer has no route for ${method} ${url}`);

    const getAccount = () => this.getAccount(String(headers.Authorization).replace('Bearer ', ''));
    function getShop(): Schemas['AccountShop'] {
      const { shop } = getAccount();
      if (shop === null) throw new FakeHttpError(403, 'permission_denied');
      return shop;
    }
    const request = {
      body,
      query: params,
      path: matchPath(route.pathTemplate, url),
      server: this,
      getAccount,
      getShop,
    };
    // `defineRoute` typed the handler by the same schema that typed the app's request.
    return route.handleRequest(request as never);
  }

  private getAccount(token: string): Schemas['Account'] {
    const account = this.state.accountsByAddress[this.state.addressesByToken[token] ?? ''];
    if (!account) throw new FakeHttpError(401, 'invalid_token');
    account.serverTime = Date.now();
    return account;
  }
}
