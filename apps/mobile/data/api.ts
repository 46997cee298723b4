import { http } from '@habit/contract/send';
import type { AxiosError, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { serverUrl } from '@/device/server-url';
import { tokenStorage } from '@/device/tokens';
import { refusalOf } from './api-errors';
import { currentUserId } from './session';
import { accessTokenOf, endRefusedSession, ensureSignedInAs, revokeWhenSignedOut } from './sign-in';

const TIMEOUT_MS = 30_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** For routes that need no sign-in: no token is sent, and a 401 is just an answer. */
    anonymous?: boolean;
    /** The user who made the request. It is never sent as anyone else, nor answered to them. */
    userId?: string;
    /** On a second try, the access token that the first was refused with. */
    refusedToken?: string;
  }
}

async function authorize(config: InternalAxiosRequestConfig): Promise<InternalAxiosRequestConfig> {
  if (config.anonymous) return config;
  const userId = (config.userId ??= currentUserId());
  ensureSignedInAs(userId);
  config.headers.Authorization = `Bearer ${await accessTokenOf(userId, config.refusedToken)}`;
  ensureSignedInAs(userId);
  return config;
}

function deliver(response: AxiosResponse): AxiosResponse {
  if (!response.config.anonymous) ensureSignedInAs(response.config.userId);
  return response;
}

async function retryOnce(error: AxiosError): Promise<AxiosResponse> {
  const { config, response } = error;
  if (!config?.userId || config.anonymous || response?.status !== 401) throw error;
  if (!config.refusedToken) {
    const refusedToken = String(config.headers.Authorization).replace('Bearer ', '');
    return http.request({ ...config, refusedToken });
  }
  // A 401 that isn't the server's own, such as a proxy's, signs nobody out.
  if (refusalOf(error)) await endRefusedSession(config.userId, error);
  throw error;
}

/** Gives the generated client its address and tokens. A 401 brings one refresh, then Welcome. */
export function connectApi(): void {
  http.defaults.baseURL = `${serverUrl}/api`;
  http.defaults.timeout = TIMEOUT_MS;
  Object.assign(http.defaults.headers.common, tokenStorage.headers);
  http.interceptors.request.use(authorize);
  http.interceptors.response.use(deliver, retryOnce);
  revokeWhenSignedOut();
}
