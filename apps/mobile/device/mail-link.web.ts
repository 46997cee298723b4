import { appLinkFor } from '@habit/core';
import { useEffect, useState } from 'react';

const readToken = (): string => location.hash.slice(1);

export function useMailToken(): string {
  const [token, setToken] = useState(readToken);
  // A second link in the same tab changes the fragment alone.
  useEffect(() => {
    const follow = (): void => setToken(readToken());
    addEventListener('hashchange', follow);
    return () => removeEventListener('hashchange', follow);
  }, []);
  return token;
}

export function forgetMailToken(): void {
  history.replaceState(history.state, '', location.pathname);
}

export const openInApp = /Android|iPhone|iPad/.test(navigator.userAgent)
  ? (token: string): void => location.assign(appLinkFor(token))
  : undefined;
