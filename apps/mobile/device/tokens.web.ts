import { COOKIE_SESSION_HEADER } from '@habit/contract/web-client';
import type { Tokens, TokenStorage } from './tokens';

let held: Tokens = {};

/** The access token lives as long as the page. The refresh token is in a cookie that only the server reads. */
export const tokenStorage: TokenStorage = {
  headers: { [COOKIE_SESSION_HEADER]: '1' },
  mayHoldSignIn: async () => true,
  read: async () => held,
  write: async (tokens) => void (held = tokens),
  clear: async () => void (held = {}),
};
