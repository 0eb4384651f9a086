import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { StoredTokens, TokenStorage } from '@/platform/types';

import type { SessionEndReason } from '../ApiClient';
import { Emitter } from '../Emitter';
import type { AuthTokens } from '../generated/schema';
import { createTokenRefresher, readRequiredTokens } from './createTokenRefresher';
import { detectTimeouts } from './detectTimeouts';
import { parseHttpError } from './parseHttpError';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  baseUrl: string;
  tokenStorage: TokenStorage;
  timeoutMs?: number;
  /** For runtimes without a global `WebSocket`. */
  createSocket?(url: string): WebSocket;
}

/** Both axios instances reject with an `ApiError`. */
export interface HttpClient {
  anonymous: AxiosInstance;
  /** Sends the access token. After a 401 it refreshes the token and repeats the request once. */
  authenticated: AxiosInstance;
  createSocket(path: string): WebSocket;
  readAccessToken(): Promise<string>;
  refreshTokens(): Promise<StoredTokens>;
  onSessionEnded(listener: (reason: SessionEndReason) => void): () => void;
}

function formatBearerHeader(accessToken: string): string {
  return `Bearer ${accessToken}`;
}

export function createHttpClient({
  baseUrl,
  tokenStorage,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  createSocket = (url) => new WebSocket(url),
}: HttpClientOptions): HttpClient {
  const baseURL = baseUrl.replace(/\/+$/, '');
  const defaults = {
    baseURL,
    timeout: timeoutMs,
    adapter: detectTimeouts(axios.getAdapter(axios.defaults.adapter)),
    // `indexes: null` writes an array as `name=a&name=b`, the OpenAPI default.
    paramsSerializer: { indexes: null },
  };
  const sessionEnds = new Emitter<SessionEndReason>();

  function throwApiError(error: unknown): never {
    const apiError = parseHttpError(error);
    if (apiError.code === 'membership_revoked') sessionEnds.emit('membership_revoked');
    if (apiError.code === 'refresh_token_invalid') sessionEnds.emit('expired');
    throw apiError;
  }

  const anonymous = axios.create(defaults);
  anonymous.interceptors.response.use(undefined, throwApiError);

  const refreshTokens = createTokenRefresher(tokenStorage, async (refreshToken) => {
    const { data } = await anonymous.post<AuthTokens>('/auth/refresh', { refreshToken });
    return { accessToken: data.accessToken, refreshToken: data.refreshToken };
  });

  async function readAccessToken(): Promise<string> {
    return (await readRequiredTokens(tokenStorage)).accessToken;
  }

  const authenticated = axios.create(defaults);
  authenticated.interceptors.request.use(async (config) => {
    config.headers.setAuthorization(formatBearerHeader(await readAccessToken()));
    return config;
  });
  authenticated.interceptors.response.use(undefined, async (error: unknown) => {
    const config = isAxiosError(error) ? error.config : undefined;
    const { status, code } = parseHttpError(error);
    if (!config || status !== 401 || code === 'membership_revoked') throwApiError(error);

    // Another request may have refreshed the token since this one was sent.
    const storedHeader = formatBearerHeader(await readAccessToken());
    if (config.headers.Authorization === storedHeader) await refreshTokens();
    config.headers.setAuthorization(formatBearerHeader(await readAccessToken()));
    return anonymous.request(config);
  });

  return {
    anonymous,
    authenticated,
    createSocket: (path) => createSocket(baseURL.replace(/^http/, 'ws') + path),
    readAccessToken,
    refreshTokens,
    onSessionEnded: sessionEnds.subscribe,
  };
}
