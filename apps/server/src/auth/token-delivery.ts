import type { SignedIn } from '@habit/contract/operations/auth';
import { COOKIE_SESSION_HEADER } from '@habit/contract/web-client';
import { parse } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import type { Context } from '../context';
import { issueAccessToken } from './access-tokens';
import { loadAccount, toUser } from './accounts';
import { SESSION_LIFETIME_MS, type Session } from './sessions';

const COOKIE = 'habit_refresh';

function usesCookie(request: Request): boolean {
  return COOKIE_SESSION_HEADER in request.headers;
}

function cookieOptions({ url }: Context): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    path: '/api/auth',
    secure: url.startsWith('https:'),
  };
}

export function presentedRefreshToken(request: Request, fromBody: string | undefined): string {
  return (usesCookie(request) ? parse(request.headers.cookie ?? '')[COOKIE] : fromBody) ?? '';
}

/** Browsers have no keychain, so their refresh token goes where scripts can't read it. */
export async function answerSignedIn(
  context: Context,
  response: Response,
  { userId, refreshToken }: Session,
): Promise<SignedIn> {
  const answer = {
    accessToken: await issueAccessToken(context, userId),
    user: toUser(await loadAccount(context, userId)),
  };
  if (!usesCookie(response.req)) return { ...answer, refreshToken };
  response.cookie(COOKIE, refreshToken, { ...cookieOptions(context), maxAge: SESSION_LIFETIME_MS });
  return answer;
}

export function clearRefreshCookie(context: Context, response: Response): void {
  // Without one, the answer could clear a cookie that another tab has been given since.
  if (presentedRefreshToken(response.req, undefined))
    response.clearCookie(COOKIE, cookieOptions(context));
}
