import { refresh } from '@habit/contract/client';
import { http } from '@habit/contract/send';
import { CanceledError, type AxiosError } from 'axios';
import { serverUrl } from '@/device/server-url';
import { tokenStorage } from '@/device/tokens';
import { refusalOf } from './api-errors';
import { endSession, useSession } from './session';

const TIMEOUT_MS = 30_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** For routes that need no sign-in: no token is sent, and a 401 is just an answer. */
    anonymous?: boolean;
    /** The user who made the request. It is never sent as anyone else. */
    userId?: string;
    retried?: boolean;
  }
}

let refreshing: Promise<string> | undefined;

function currentUserId(): string | undefined {
  return useSession.getState().user?.id;
}

async function endRefusedSession(error: unknown): Promise<void> {
  await tokenStorage.clear();
  await endSession(refusalOf(error)?.code === 'account_deleted' ? 'remove' : 'keep');
}

async function renewTokens(): Promise<string> {
  const userId = currentUserId();
  try {
    const { refreshToken } = await tokenStorage.read();
    const answer = await refresh({ refreshToken }, { anonymous: true });
    // Tabs share the cookie, and another may have signed in as someone else.
    if (answer.user.id !== currentUserId()) throw new CanceledError();
    await tokenStorage.write(answer);
    return answer.accessToken;
  } catch (error) {
    if (refusalOf(error)?.status === 401 && userId === currentUserId())
      await endRefusedSession(error);
    throw error;
  }
}

function freshAccessToken(): Promise<string> {
  return (refreshing ??= renewTokens().finally(() => (refreshing = undefined)));
}

/** Gives the generated client its address and tokens. A 401 brings one refresh, then Welcome. */
export function connectApi(): void {
  http.defaults.baseURL = `${serverUrl}/api`;
  http.defaults.timeout = TIMEOUT_MS;
  Object.assign(http.defaults.headers.common, tokenStorage.headers);

  http.interceptors.request.use(async (config) => {
    if (config.anonymous) return config;
    config.userId ??= currentUserId();
    const { accessToken, user } = await tokenStorage.read();
    const own = user?.id === config.userId ? accessToken : undefined;
    config.headers.Authorization = `Bearer ${own ?? (await freshAccessToken())}`;
    if (config.userId !== currentUserId()) throw new CanceledError();
    return config;
  });

  http.interceptors.response.use(undefined, async (error: AxiosError) => {
    const { config } = error;
    if (!config || config.anonymous || config.retried || error.response?.status !== 401)
      throw error;
    await freshAccessToken();
    return http.request({ ...config, retried: true });
  });
}
